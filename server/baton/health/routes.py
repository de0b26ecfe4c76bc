from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from baton.businesses.models import Business
from baton.core.database import db
from baton.core.settings import get_settings
from baton.core.timeouts import REDIS_TIMEOUT_OPTIONS

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    """Report that the web process is running."""
    return {"status": "ok"}


@blueprint.get("/health/ready")
def get_readiness() -> tuple[dict[str, bool], int]:
    """Report whether the process can use PostgreSQL and Redis."""
    checks = {"database": check_database(), "redis": check_redis()}
    return checks, 200 if all(checks.values()) else 503


def check_database() -> bool:
    try:
        # Reading a table also detects a database that was never migrated.
        db.session.execute(select(Business.id).limit(1))
    except SQLAlchemyError:
        return False
    return True


def check_redis() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as client:
            client.ping()
    except RedisError:
        return False
    return True

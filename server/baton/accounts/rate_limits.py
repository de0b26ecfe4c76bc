"""Fixed-window rate limits. They are counted in PostgreSQL, so they hold while Redis is down."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from baton.accounts.models import RateLimitCounter
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.encryption import hash_token


@dataclass(frozen=True)
class RateLimit:
    max_attempt_count: int
    window_minutes: int

    def __str__(self) -> str:
        return f"{self.max_attempt_count} per {self.window_minutes} minutes"


def acquire_attempt(limit: RateLimit, key: str) -> bool:
    """Count one attempt of `key`, or return False if `key` has reached `limit`.

    The counter is locked until the transaction ends, and a rollback discards the attempt.
    """
    now = get_current_time()
    key_hash = hash_token(key)
    is_expired = RateLimitCounter.expires_at <= now
    db.session.execute(delete(RateLimitCounter).filter_by(key_hash=key_hash).where(is_expired))

    expires_at = now + timedelta(minutes=limit.window_minutes)
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={"attempt_count": RateLimitCounter.attempt_count + 1},
            where=RateLimitCounter.attempt_count < limit.max_attempt_count,
        )
        .returning(RateLimitCounter.attempt_count)
    )
    return db.session.scalar(statement) is not None


def clear_attempts(key: str) -> None:
    db.session.execute(delete(RateLimitCounter).filter_by(key_hash=hash_token(key)))

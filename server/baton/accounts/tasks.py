from celery import shared_task
from sqlalchemy import delete

from baton.accounts.actions import revoke_sessions
from baton.accounts.models import PasswordLink, RateLimitCounter, UserSession
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.hosted_login.models import AuthorizationCode


@shared_task(name="accounts.delete_expired_sessions")
def delete_expired_sessions() -> None:
    revoke_sessions(UserSession.expires_at < get_current_time())


@shared_task(name="accounts.delete_expired_links_and_codes")
def delete_expired_links_and_codes() -> None:
    now = get_current_time()
    db.session.execute(delete(PasswordLink).where(PasswordLink.expires_at < now))
    db.session.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at < now))


@shared_task(name="accounts.delete_expired_rate_limit_counters")
def delete_expired_rate_limit_counters() -> None:
    now = get_current_time()
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < now))

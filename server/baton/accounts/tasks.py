from celery import shared_task

from baton.accounts.actions import revoke_sessions
from baton.accounts.models import UserSession
from baton.core.clock import get_current_time


@shared_task(name="accounts.delete_expired_sessions")
def delete_expired_sessions() -> None:
    revoke_sessions(UserSession.expires_at < get_current_time())

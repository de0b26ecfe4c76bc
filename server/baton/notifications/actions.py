"""What a user does: registers a device, changes preferences, acknowledges a notification."""

from uuid import UUID

from sqlalchemy import func, select, update

from baton.accounts.models import User, UserSession
from baton.accounts.queries import get_user_business
from baton.core.database import db, get_business_entity
from baton.core.errors import NotFoundError
from baton.core.i18n import Language
from baton.notifications.models import Notification
from baton.notifications.schemas import NotificationPreferenceChanges


def register_device(user_session: UserSession, token: str, language: Language) -> None:
    # The lock serializes concurrent registrations of `token`, which is unique.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    # After an offline sign-out, the device's previous session still holds `token`.
    db.session.execute(
        update(UserSession)
        .where(UserSession.push_token == token, UserSession.id != user_session.id)
        .values(push_token=None)
    )
    user_session.push_token = token
    user_session.user.language = language


def update_preferences(user: User, changes: NotificationPreferenceChanges) -> None:
    if changes.waiting is not None:
        user.notify_waiting = changes.waiting
    if changes.agent_booking is not None:
        user.notify_agent_booking = changes.agent_booking
    if changes.summary is not None:
        user.notify_summary = changes.summary
    if changes.summary_time is not None:
        user.summary_time = changes.summary_time


def acknowledge_notification(user_session: UserSession, notification_id: UUID) -> None:
    business = get_user_business(user_session.user)
    notification = get_business_entity(Notification, business.id, notification_id, for_update=True)
    if notification.user_id != user_session.user_id:
        raise NotFoundError("Notification", notification_id)
    session_ids = {*notification.acknowledged_session_ids, user_session.id}
    notification.acknowledged_session_ids = sorted(session_ids)

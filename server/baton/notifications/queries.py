from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from baton.accounts.models import User, UserSession
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.notifications.models import Notification, NotificationKind
from baton.notifications.schemas import NotificationUpdate, PushNotificationSchema

HAS_ACCEPTED_INVITATION = User.password_hash.is_not(None)


def is_kind_enabled(user: User, kind: NotificationKind) -> bool:
    return {
        NotificationKind.CLIENT_WAITING: user.notify_waiting,
        NotificationKind.CLIENT_MESSAGE: user.notify_waiting,
        NotificationKind.AGENT_BOOKING: user.notify_agent_booking,
        NotificationKind.MORNING_SUMMARY: user.notify_summary,
    }[kind]


def get_active_users(business_id: UUID) -> Sequence[User]:
    statement = select(User).where(User.business_id == business_id, HAS_ACCEPTED_INVITATION)
    return db.session.scalars(statement).all()


def is_acknowledged_by(user_session: UserSession) -> ColumnElement[bool]:
    return Notification.acknowledged_session_ids.contains([user_session.id])


def is_wait_acknowledged(notification: Notification) -> bool:
    """Return whether any user's device has acknowledged the wait that `notification` reports."""
    condition = exists().where(
        Notification.conversation_id == notification.conversation_id,
        Notification.kind == NotificationKind.CLIENT_WAITING,
        ~Notification.is_withdrawn,
        func.cardinality(Notification.acknowledged_session_ids) > 0,
    )
    return db.session.scalars(select(condition)).one()


def get_missed_update(user_session: UserSession) -> NotificationUpdate:
    """Return what the session's device may have missed since its sign-in."""
    user = user_session.user
    pending_notifications = db.session.scalars(
        select(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.business_id == user.business_id,
            Notification.created_at >= user_session.created_at,
            Notification.expires_at > get_current_time(),
            ~Notification.is_withdrawn,
            ~is_acknowledged_by(user_session),
        )
        .order_by(Notification.created_at, Notification.sequence_number)
    )
    withdrawn_ids = db.session.scalars(
        select(Notification.id).where(
            Notification.user_id == user.id,
            Notification.is_withdrawn,
            is_acknowledged_by(user_session),
        )
    )
    return NotificationUpdate(
        notifications=[
            PushNotificationSchema.model_validate(notification)
            for notification in pending_notifications
            if is_kind_enabled(user, notification.kind)
        ],
        withdrawn_ids=list(withdrawn_ids),
    )

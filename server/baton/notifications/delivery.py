"""Stores and withdraws notifications, and pushes both changes after the commit."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from baton.accounts.models import UserSession
from baton.core.database import db
from baton.core.transactions import run_after_commit
from baton.gateways import get_gateways
from baton.gateways.push import PushMessage
from baton.notifications.models import Notification
from baton.notifications.queries import get_missed_update, is_kind_enabled
from baton.notifications.schemas import NotificationUpdate, PushNotificationSchema


def send_notifications(notifications: Iterable[Notification]) -> None:
    """Send those of `notifications` whose kind their user has enabled."""
    enabled_rows = [row for row in notifications if is_kind_enabled(row.user, row.kind)]
    db.session.add_all(enabled_rows)
    db.session.flush()

    updates: defaultdict[UUID, NotificationUpdate] = defaultdict(NotificationUpdate)
    for row in enabled_rows:
        updates[row.user_id].notifications.append(PushNotificationSchema.model_validate(row))
    push_to_users(updates)


def withdraw_notifications(*conditions: ColumnElement[bool]) -> None:
    statement = (
        update(Notification)
        .where(~Notification.is_withdrawn, *conditions)
        .values(is_withdrawn=True, email_due_at=None)
        .returning(Notification.user_id, Notification.id)
    )
    updates: defaultdict[UUID, NotificationUpdate] = defaultdict(NotificationUpdate)
    for user_id, notification_id in db.session.execute(statement):
        updates[user_id].withdrawn_ids.append(notification_id)
    push_to_users(updates)


def push_missed_update(user_session: UserSession) -> None:
    missed_update = get_missed_update(user_session)
    if missed_update.notifications or missed_update.withdrawn_ids:
        push_to_device(user_session, missed_update)


def push_to_users(updates_by_user_id: Mapping[UUID, NotificationUpdate]) -> None:
    if not updates_by_user_id:
        return
    statement = select(UserSession).where(UserSession.user_id.in_(list(updates_by_user_id)))
    for user_session in db.session.scalars(statement):
        push_to_device(user_session, updates_by_user_id[user_session.user_id])


def push_to_device(user_session: UserSession, notification_update: NotificationUpdate) -> None:
    if user_session.push_token is None:
        return
    payload = notification_update.model_dump(mode="json")
    message = PushMessage(user_session.push_token, user_session.id, payload)
    run_after_commit(partial(get_gateways().push.send_message, message))

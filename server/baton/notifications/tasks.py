from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.notifications.conversation_alerts import email_unacknowledged_wait
from baton.notifications.models import Notification
from baton.notifications.summaries import iterate_due_user_ids, send_due_summary

EMAIL_BATCH_SIZE = 200
# A device that reconnects within this time still learns of a withdrawal.
EXPIRED_NOTIFICATION_RETENTION = timedelta(days=2)


@shared_task(name="notifications.email_unacknowledged_waits")
def email_unacknowledged_waits() -> None:
    statement = (
        select(Notification)
        .where(Notification.email_due_at <= get_current_time())
        .order_by(Notification.email_due_at)
        .limit(EMAIL_BATCH_SIZE)
        .options(selectinload(Notification.user))
        .with_for_update(skip_locked=True)
    )
    for notification in db.session.scalars(statement).all():
        email_unacknowledged_wait(notification)


@shared_task(name="notifications.enqueue_due_summaries")
def enqueue_due_summaries() -> None:
    for user_id in iterate_due_user_ids():
        enqueue_task("notifications.send_summary", user_id)


@shared_task(name="notifications.send_summary")
def send_summary(user_id: str) -> None:
    send_due_summary(UUID(user_id))


@shared_task(name="notifications.delete_expired_notifications")
def delete_expired_notifications() -> None:
    cutoff = get_current_time() - EXPIRED_NOTIFICATION_RETENTION
    db.session.execute(delete(Notification).where(Notification.expires_at <= cutoff))

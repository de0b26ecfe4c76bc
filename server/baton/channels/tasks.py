from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select, update

from baton.channels import profiles
from baton.channels.webhooks.actions import PROCESS_TASK_NAME
from baton.channels.webhooks.models import WebhookEvent, WebhookEventState
from baton.channels.webhooks.processing import process_event_in_order
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import LOW_PRIORITY, enqueue_task

STALE_EVENT_AGE = timedelta(seconds=30)
REQUEUE_BATCH_SIZE = 5000
# WhatsApp redelivers a webhook for up to 7 days.
PROCESSED_EVENT_RETENTION = timedelta(days=8)


@shared_task(name=PROCESS_TASK_NAME)
def process_webhook_event(event_id: str) -> None:
    process_event_in_order(UUID(event_id))


@shared_task(name="channels.requeue_stale_webhook_events")
def requeue_stale_webhook_events() -> None:
    """Recover the events whose task was lost with Redis or with a worker."""
    now = get_current_time()
    stale_ids = (
        select(WebhookEvent.id)
        .where(
            WebhookEvent.state == WebhookEventState.PENDING,
            WebhookEvent.next_attempt_at <= now - STALE_EVENT_AGE,
        )
        .order_by(WebhookEvent.next_attempt_at)
        .limit(REQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = update(WebhookEvent).where(WebhookEvent.id.in_(stale_ids))
    statement = statement.values(next_attempt_at=now)
    for event_id in db.session.scalars(statement.returning(WebhookEvent.id)):
        # A flood also makes events stale, and they must not overtake other accounts' events.
        enqueue_task(PROCESS_TASK_NAME, event_id, priority=LOW_PRIORITY)


@shared_task(name="channels.delete_processed_webhook_events")
def delete_processed_webhook_events() -> None:
    db.session.execute(
        delete(WebhookEvent).where(
            WebhookEvent.state == WebhookEventState.PROCESSED,
            WebhookEvent.next_attempt_at < get_current_time() - PROCESSED_EVENT_RETENTION,
        )
    )


@shared_task(name=profiles.FETCH_TASK_NAME)
def fetch_profile_name(conversation_id: str) -> None:
    profiles.fetch_profile_name(UUID(conversation_id))

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.media import cleanup, processing
from baton.media.actions import PROCESS_TASK_NAME
from baton.media.models import Media, MediaState

STALE_MEDIA_AGE = timedelta(seconds=30)
BATCH_SIZE = 500


@shared_task(name=PROCESS_TASK_NAME, time_limit=processing.ATTEMPT_TIMEOUT.seconds)
def process_media(media_id: str) -> None:
    processing.process_media(UUID(media_id))


@shared_task(name="media.requeue_stale_media")
def requeue_stale_media() -> None:
    """Recover the conversions whose task was lost with Redis or with a worker."""
    statement = select(Media.id).where(
        Media.state == MediaState.PROCESSING,
        Media.next_attempt_at <= get_current_time() - STALE_MEDIA_AGE,
    )
    for media_id in db.session.scalars(statement.order_by(Media.next_attempt_at).limit(BATCH_SIZE)):
        enqueue_task(PROCESS_TASK_NAME, media_id)


@shared_task(name=cleanup.CLEANUP_TASK_NAME)
def delete_unused_media(media_id: str) -> None:
    cleanup.delete_unused_media(UUID(media_id))


@shared_task(name="media.enqueue_due_cleanups")
def enqueue_due_cleanups() -> None:
    statement = select(Media.id).where(Media.cleanup_at <= get_current_time())
    for media_id in db.session.scalars(statement.order_by(Media.cleanup_at).limit(BATCH_SIZE)):
        enqueue_task(cleanup.CLEANUP_TASK_NAME, media_id)

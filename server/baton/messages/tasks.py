from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, select

from baton.core.clock import get_current_time
from baton.core.database import db
from baton.messages import delivery, dispatch
from baton.messages.models import Message
from baton.messages.queries import IS_PENDING

STALE_MESSAGE_AGE = timedelta(seconds=15)


@shared_task(name="messages.dispatch_next_message")
def dispatch_next_message(conversation_id: str) -> None:
    dispatch.dispatch_next_message(UUID(conversation_id))


@shared_task(name="messages.requeue_stale_messages")
def requeue_stale_messages() -> None:
    """Resume every send queue whose task was lost with a worker or with Redis."""
    due_at = func.coalesce(Message.next_attempt_at, Message.sent_at)
    statement = select(Message.conversation_id).where(
        IS_PENDING, due_at <= get_current_time() - STALE_MESSAGE_AGE
    )
    for conversation_id in db.session.scalars(statement.distinct()):
        delivery.enqueue_dispatch(conversation_id)

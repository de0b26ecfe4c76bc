"""Delivery states of outbound messages. Callers hold the conversation's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from baton.conversations.lookup import get_conversation_for_update
from baton.conversations.models import Conversation
from baton.conversations.reply_timeout import recompute_unanswered
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.media.models import Media
from baton.messages.events import publish_message_state
from baton.messages.models import DeliveryState, FailureReason, Message
from baton.messages.queries import get_pending_messages, select_messages

# A channel can accept a message and report its failure later. Proof of delivery is final.
STATE_ORDER = [
    DeliveryState.PENDING,
    DeliveryState.SENT,
    DeliveryState.FAILED,
    DeliveryState.DELIVERED,
]


def enqueue_dispatch(conversation_id: UUID, *, delay: timedelta | None = None) -> None:
    enqueue_task("messages.dispatch_next_message", conversation_id, delay=delay)


def advance_delivery_state(
    message: Message, state: DeliveryState, failure_reason: FailureReason | None = None
) -> None:
    """Apply `state`, unless that would move the message backwards."""
    if not is_forward_transition(message, state):
        return
    changes_failure = DeliveryState.FAILED in (message.delivery_state, state)
    message.delivery_state = state
    message.failure_reason = failure_reason
    if changes_failure and not message.is_automated:
        recompute_unanswered(message.conversation)
    publish_message_state(message)


def is_forward_transition(message: Message, state: DeliveryState) -> bool:
    if message.failure_reason == FailureReason.OUTCOME_UNKNOWN:
        # Any report from the channel settles an unknown outcome.
        return state != DeliveryState.PENDING
    return STATE_ORDER.index(state) > STATE_ORDER.index(message.delivery_state)


def fail_message(message: Message, failure_reason: FailureReason) -> None:
    advance_delivery_state(message, DeliveryState.FAILED, failure_reason)


def mark_delivered_until(conversation: Conversation, watermark: datetime) -> None:
    """Mark as delivered every message that was sent to the channel at or before `watermark`."""
    statement = select_messages(
        conversation,
        Message.delivery_state == DeliveryState.SENT,
        func.coalesce(Message.dispatch_started_at, Message.sent_at) <= watermark,
    )
    for message in db.session.scalars(statement).all():
        advance_delivery_state(message, DeliveryState.DELIVERED)


def fail_queued_agent_replies(conversation: Conversation) -> None:
    for message in get_pending_messages(conversation):
        if message.is_agent_reply and message.dispatch_started_at is None:
            fail_message(message, FailureReason.TAKEN_OVER)


def handle_media_finished(media: Media) -> None:
    """Publish the messages that show `media` and resume their dispatch. Takes the row locks."""
    statement = select(Message).filter_by(media_id=media.id).order_by(Message.conversation_id)
    for message in db.session.scalars(statement).all():
        conversation = get_conversation_for_update(message.business_id, message.conversation_id)
        db.session.refresh(message)
        publish_message_state(message)
        if message.delivery_state == DeliveryState.PENDING:
            enqueue_dispatch(conversation.id)

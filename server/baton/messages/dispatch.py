"""Sends a conversation's pending messages to its channel: in order, and each at most once."""

from datetime import timedelta
from uuid import UUID

from baton.channels.errors import SendError
from baton.channels.sending import send_channel_message
from baton.conversations.lookup import get_conversation_for_update, select_conversations_for_update
from baton.conversations.models import Conversation, ConversationHandler
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.transactions import commit_transaction
from baton.gateways.graph_api import MAX_CALL_DURATION
from baton.media.models import MediaState
from baton.messages.delivery import advance_delivery_state, enqueue_dispatch, fail_message
from baton.messages.models import DeliveryState, FailureReason, Message
from baton.messages.outbound import is_within_reply_window
from baton.messages.queries import get_pending_messages, select_messages

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (4, 16, 64)]
# How long an attempt blocks the later messages. The last `MAX_CALL_DURATION` is for the send call.
TEXT_ATTEMPT_LEASE = timedelta(seconds=90)
MEDIA_ATTEMPT_LEASE = timedelta(minutes=3)
# Bounds how long an unfinished conversion blocks the conversation's later messages.
MEDIA_WAIT_TIMEOUT = timedelta(minutes=5)


def dispatch_next_message(conversation_id: UUID) -> None:
    """Process the oldest pending message. The newer ones wait for its outcome."""
    conversation = db.session.scalar(
        select_conversations_for_update(Conversation.id == conversation_id)
    )
    if conversation is None or not (pending_messages := get_pending_messages(conversation)):
        return

    message = pending_messages[0]
    if failure_reason := find_failure_reason(message):
        fail_message(message, failure_reason)
    elif is_ready_to_send(message):
        attempt_send(message)
    else:
        return

    pending_messages = get_pending_messages(conversation)
    if pending_messages and pending_messages[0] != message:
        enqueue_dispatch(conversation.id)


def find_failure_reason(message: Message) -> FailureReason | None:
    """Return why the pending `message` must fail without a further attempt, if it must."""
    if message.dispatch_started_at is not None:
        # The worker was lost mid-send. The Graph API has no idempotency key to resend with.
        is_abandoned = message.dispatch_started_at + get_lease(message) <= get_current_time()
        return FailureReason.OUTCOME_UNKNOWN if is_abandoned else None
    if message.is_agent_reply and message.conversation.handler == ConversationHandler.HUMAN:
        return FailureReason.TAKEN_OVER
    if message.booking is not None and message.id not in message.booking.current_message_ids:
        return FailureReason.BOOKING_CHANGED
    if not is_within_reply_window(message):
        return FailureReason.REPLY_WINDOW_CLOSED
    return find_media_failure_reason(message)


def get_lease(message: Message) -> timedelta:
    return TEXT_ATTEMPT_LEASE if message.media is None else MEDIA_ATTEMPT_LEASE


def find_media_failure_reason(message: Message) -> FailureReason | None:
    if message.media is None or message.media.state == MediaState.READY:
        return None
    if message.media.state == MediaState.FAILED:
        return FailureReason.MEDIA_REJECTED
    has_timed_out = message.sent_at <= get_current_time() - MEDIA_WAIT_TIMEOUT
    return FailureReason.MEDIA_NOT_READY if has_timed_out else None


def is_ready_to_send(message: Message) -> bool:
    return (
        message.dispatch_started_at is None
        and (message.next_attempt_at is None or message.next_attempt_at <= get_current_time())
        and (message.media is None or message.media.state == MediaState.READY)
    )


def attempt_send(message: Message) -> None:
    message.dispatch_started_at = get_current_time()
    message.attempt_count += 1
    # A call that started later could outlast the lease, and arrive after the next message.
    start_deadline = message.dispatch_started_at + get_lease(message) - MAX_CALL_DURATION
    try:
        # Commits `dispatch_started_at` and releases the row lock before it calls the channel.
        channel_message_id = send_channel_message(message, start_deadline=start_deadline)
    except SendError as error:
        if lock_attempt(message):
            record_send_error(message, error)
    else:
        if lock_attempt(message):
            message.channel_message_id = channel_message_id
            advance_delivery_state(message, DeliveryState.SENT)


def lock_attempt(message: Message) -> bool:
    """Lock and reload `message`. Return False if staff retried or deleted it during the send."""
    # The send may have updated the channel link, whose lock must not be held with this one.
    commit_transaction()
    is_same_attempt = Message.dispatch_started_at == message.dispatch_started_at
    conversation = get_conversation_for_update(message.business_id, message.conversation_id)
    statement = select_messages(conversation, Message.id == message.id, is_same_attempt)
    return db.session.scalar(statement) is not None


def record_send_error(message: Message, error: SendError) -> None:
    if not error.is_retryable or message.attempt_count > len(RETRY_DELAYS):
        fail_message(message, error.reason)
        return
    delay = RETRY_DELAYS[message.attempt_count - 1]
    message.dispatch_started_at = None
    message.next_attempt_at = get_current_time() + delay
    enqueue_dispatch(message.conversation_id, delay=delay)

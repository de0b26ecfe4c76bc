"""Advances the delivery state of messages from receipts and from echoes of Baton's own sends."""

from datetime import timedelta

from baton.channels import lookup
from baton.channels.inbound_events import Echo, MessageReceipt, ThreadReceipt
from baton.channels.models import ChannelLink
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.messages.delivery import advance_delivery_state, mark_delivered_until
from baton.messages.models import DeliveryState, FailureReason, Message
from baton.messages.queries import find_channel_message, select_messages

ECHO_MATCH_PERIOD = timedelta(minutes=10)


def apply_message_receipt(link: ChannelLink, receipt: MessageReceipt) -> None:
    message = lookup.find_referenced_message(link, receipt.contact_id, receipt.channel_message_id)
    if message is None:
        message = lookup.find_callback_message(link, receipt.callback_data)
        if message is not None:
            lookup.require_settled_sends(message.conversation)
        if message is None or message.failure_reason is not FailureReason.OUTCOME_UNKNOWN:
            raise lookup.UnknownMessageError
        message.channel_message_id = receipt.channel_message_id
    advance_delivery_state(message, receipt.state, receipt.failure_reason)


def apply_thread_receipt(link: ChannelLink, receipt: ThreadReceipt) -> None:
    conversation = lookup.find_contact_conversation(link, receipt.contact_id)
    if conversation is None:
        return
    lookup.require_settled_sends(conversation)
    watermarks = [receipt.watermark] if receipt.watermark else []
    for channel_message_id in receipt.channel_message_ids:
        if message := find_channel_message(conversation, channel_message_id):
            watermarks.append(message.dispatch_started_at or message.sent_at)
    if watermarks:
        mark_delivered_until(conversation, max(watermarks))


def confirm_own_echo(conversation: Conversation, echo: Echo) -> bool:
    """Return True if Baton sent the echoed message, and settle its outcome if that is unknown."""
    if find_channel_message(conversation, echo.channel_message_id):
        return True
    lookup.require_settled_sends(conversation)
    message = lookup.find_callback_message(conversation.channel_link, echo.callback_data)
    message = message or find_unconfirmed_message(conversation, echo)
    if message is None:
        return False
    if message.failure_reason is FailureReason.OUTCOME_UNKNOWN:
        message.channel_message_id = echo.channel_message_id
        advance_delivery_state(message, DeliveryState.SENT)
    return True


def find_unconfirmed_message(conversation: Conversation, echo: Echo) -> Message | None:
    """Match by content, because Instagram's echoes carry no callback data."""
    earliest_dispatch = (echo.sent_at or get_current_time()) - ECHO_MATCH_PERIOD
    statement = select_messages(
        conversation,
        Message.failure_reason == FailureReason.OUTCOME_UNKNOWN,
        Message.dispatch_started_at >= earliest_dispatch,
        Message.kind == echo.parts[0].kind,
        Message.text == echo.parts[0].text,
    )
    return db.session.scalar(statement.order_by(Message.sent_at, Message.sequence_number).limit(1))

"""Finds what an inbound event refers to, and locks its conversation."""

from uuid import UUID

from sqlalchemy import select

from baton.channels.models import ChannelLink
from baton.clients.identities import find_identity
from baton.clients.models import ClientIdentity
from baton.conversations.lookup import find_conversation_for_update, get_conversation_for_update
from baton.conversations.models import Conversation
from baton.core.database import db
from baton.messages.models import Message
from baton.messages.queries import has_in_flight_message


class SendInFlightError(Exception):
    """The event may refer to a message whose send response has not been recorded yet."""

    def __init__(self) -> None:
        super().__init__("a message of the conversation is being sent")


class UnknownMessageError(Exception):
    """The event refers to a message that is not stored. It may still arrive."""

    def __init__(self) -> None:
        super().__init__("the referenced message does not exist")


def require_settled_sends(conversation: Conversation) -> None:
    if has_in_flight_message(conversation):
        raise SendInFlightError


def find_contact_conversation(link: ChannelLink, contact_id: str) -> Conversation | None:
    identity = find_identity(link.business_id, link.channel, contact_id)
    return None if identity is None else find_conversation_for_update(identity, link)


def find_referenced_message(
    link: ChannelLink, contact_id: str | None, channel_message_id: str
) -> Message | None:
    """Search the whole link, because an event can name its contact in another form."""
    statement = (
        select(Message)
        .join(Message.conversation)
        .join(Conversation.client_identity)
        .where(Message.channel_message_id == channel_message_id, Conversation.channel_link == link)
        .order_by((ClientIdentity.external_id == contact_id).desc())
        .limit(1)
    )
    return lock_message(db.session.scalar(statement))


def get_referenced_message(
    link: ChannelLink, contact_id: str | None, channel_message_id: str
) -> Message:
    message = find_referenced_message(link, contact_id, channel_message_id)
    if message is None:
        raise UnknownMessageError
    return message


def find_callback_message(link: ChannelLink, callback_data: str | None) -> Message | None:
    """Return the message whose id Baton attached to a send request."""
    try:
        message_id = UUID(callback_data or "")
    except ValueError:
        return None
    statement = select(Message).filter_by(business_id=link.business_id, id=message_id)
    return lock_message(db.session.scalar(statement))


def lock_message(message: Message | None) -> Message | None:
    """Lock the message's conversation, and reload the message under that lock."""
    if message is None:
        return None
    get_conversation_for_update(message.business_id, message.conversation_id)
    return db.session.get(Message, message.id, populate_existing=True)

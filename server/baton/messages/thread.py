"""Adds messages to a locked conversation and keeps its last message current."""

from sqlalchemy.orm.attributes import set_committed_value

from baton.core.database import db
from baton.messages.events import publish_message_created
from baton.messages.models import Message


def append_message(message: Message) -> None:
    db.session.add(message)
    db.session.flush()
    update_last_message(message)
    publish_message_created(message)


def update_last_message(message: Message) -> None:
    """Make `message` the conversation's last one, unless it arrived after a newer message."""
    conversation = message.conversation
    if conversation.last_message_id is None or message.sent_at >= conversation.last_message_at:
        conversation.last_message_id = message.id
        conversation.last_message_at = message.sent_at
        # An assignment to this `post_update` relationship would cost a second UPDATE.
        set_committed_value(conversation, "last_message", message)

from baton.conversations.events import publish_conversation_updated
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.realtime import publish_event
from baton.messages.models import Message
from baton.messages.schemas import MessageSchema


def publish_message_created(message: Message) -> None:
    publish_event(message.business_id, "message.created", MessageSchema.model_validate(message))


def publish_message_state(message: Message) -> None:
    """Publish a change to the message, and to the conversation if it previews that message."""
    # A change to the media alone would leave `updated_at` as it was.
    message.updated_at = get_current_time()
    db.session.flush()
    publish_event(message.business_id, "message.state", MessageSchema.model_validate(message))
    if message.conversation.last_message_id == message.id:
        publish_conversation_updated(message.conversation)

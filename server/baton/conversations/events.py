from baton.conversations.models import Conversation, ConversationEvent
from baton.conversations.schemas import ConversationEventSchema, ConversationSchema
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.realtime import publish_event


def publish_conversation_updated(conversation: Conversation) -> None:
    # A change to the last message alone would leave `updated_at` as it was.
    conversation.updated_at = get_current_time()
    db.session.flush()
    payload = ConversationSchema.model_validate(conversation)
    publish_event(conversation.business_id, "conversation.updated", payload)


def publish_conversation_event(event: ConversationEvent) -> None:
    db.session.flush()
    payload = ConversationEventSchema.model_validate(event)
    publish_event(event.business_id, "conversation.event", payload)

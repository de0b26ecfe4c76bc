"""What a message says, independent of its channel and direction."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import JsonValue

from baton.conversations.models import Conversation
from baton.media.models import Media
from baton.messages.errors import TextTooLongError
from baton.messages.models import DeliveryState, Message, MessageKind, MessageSender
from baton.messages.text_limits import TextLimits


@dataclass(frozen=True)
class MessageContent:
    kind: MessageKind
    text: str | None = None
    media: Media | None = None
    latitude: float | None = None
    longitude: float | None = None
    template: dict[str, JsonValue] | None = None
    quoted_message_id: UUID | None = None
    story_url: str | None = None


def validate_text_length(content: MessageContent, limits: TextLimits) -> None:
    limit = limits.text if content.kind == MessageKind.TEXT else limits.caption
    length = limits.measure_length(content.text or "")
    if length > limit:
        raise TextTooLongError(length, limit, limits.unit)


def build_message(
    conversation: Conversation,
    sender: MessageSender,
    content: MessageContent,
    delivery_state: DeliveryState,
) -> Message:
    return Message(
        business_id=conversation.business_id,
        conversation=conversation,
        sender=sender,
        delivery_state=delivery_state,
        kind=content.kind,
        text=content.text,
        media=content.media,
        latitude=content.latitude,
        longitude=content.longitude,
        template=content.template,
        quoted_message_id=content.quoted_message_id,
        story_url=content.story_url,
    )

from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import AliasPath, Field, model_validator

from baton.conversations.schemas import ConversationEventSchema, IdempotencyKey, PreviewText
from baton.core.schemas import RequestSchema, ResponseSchema
from baton.media.schemas import MediaSchema
from baton.messages.models import DeliveryState, FailureReason, MessageKind, MessageSender


class NewMessage(RequestSchema):
    idempotency_key: IdempotencyKey
    kind: Literal["text", "audio", "image", "video"]
    text: str | None = None
    media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.kind == "text" and (not self.text or self.media_id):
            raise ValueError("kind text requires a non-empty text and no mediaId")
        if self.kind != "text" and self.media_id is None:
            raise ValueError(f"kind {self.kind} requires mediaId")
        if self.kind == "audio" and self.text:
            raise ValueError("kind audio does not accept text")
        return self


class QuotedMessage(ResponseSchema):
    id: UUID
    sender: MessageSender
    kind: MessageKind
    text: PreviewText | None
    is_automated: bool
    deleted_at: datetime | None


class BaseMessageSchema(ResponseSchema):
    """The fields that both staff and the agent can read."""

    id: UUID
    conversation_id: UUID
    sender: MessageSender
    kind: MessageKind
    text: str | None
    media: MediaSchema | None
    latitude: float | None
    longitude: float | None
    reaction: str | None
    quoted_message: QuotedMessage | None
    story_url: str | None = Field(description="A photo or video that expires after 24 hours.")
    is_automated: bool
    sent_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None
    delivery_state: DeliveryState
    failure_reason: FailureReason | None


class MessageSchema(BaseMessageSchema):
    user_id: UUID | None
    user_name: str | None = Field(default=None, validation_alias=AliasPath("user", "name"))
    media_url: str | None = None
    duration_sec: int | None
    idempotency_key: str | None
    sequence_number: int
    updated_at: datetime

    @model_validator(mode="after")
    def copy_media_url(self) -> Self:
        if self.media is not None:
            self.media_url = self.media.url
        return self


class MessagePage(ResponseSchema):
    """`items` and `events` are newest first. Each event is on exactly one page."""

    items: list[MessageSchema]
    events: list[ConversationEventSchema]
    next_cursor: str | None

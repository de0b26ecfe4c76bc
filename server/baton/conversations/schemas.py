from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasPath, Field, field_validator

from baton.bookings.models import BookingStatus
from baton.channels.models import Channel
from baton.clients.schemas import ClientSummarySchema
from baton.conversations.models import (
    ConversationEventKind,
    ConversationHandler,
    ConversationStatus,
    EscalationCause,
)
from baton.core.pagination import PageQuery
from baton.core.schemas import RequestSchema, ResponseSchema
from baton.messages.models import DeliveryState, MessageKind, MessageSender
from baton.messages.text_limits import TextLengthUnit

PREVIEW_LENGTH = 160

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=100)]
PreviewText = Annotated[str, AfterValidator(lambda text: text[:PREVIEW_LENGTH])]


class ConversationFilter(StrEnum):
    ALL = "all"
    WAITING = "waiting"
    HUMAN = "human"
    AGENT = "agent"
    CLOSED = "closed"


class ConversationListQuery(PageQuery):
    filter: ConversationFilter = ConversationFilter.ALL
    search: str = Field(default="", max_length=100)

    @field_validator("filter", mode="before")
    @classmethod
    def replace_empty_filter(cls, value: object) -> object:
        return value or ConversationFilter.ALL


class TakeOverRequest(RequestSchema):
    force: bool = False


class ReturnToAgentRequest(RequestSchema):
    force: bool = False
    instruction: str | None = Field(default=None, max_length=1000)


class NewNote(RequestSchema):
    idempotency_key: IdempotencyKey | None = None
    text: str = Field(min_length=1, max_length=4000)


class MessagePreview(ResponseSchema):
    id: UUID
    sender: MessageSender
    user_id: UUID | None
    kind: MessageKind
    text: PreviewText | None
    duration_sec: int | None
    delivery_state: DeliveryState
    deleted_at: datetime | None


class ConversationSchema(ResponseSchema):
    id: UUID
    business_id: UUID
    client_id: UUID
    client: ClientSummarySchema
    channel: Channel
    handler: ConversationHandler
    assigned_user_id: UUID | None
    assigned_user_name: str | None
    status: ConversationStatus
    needs_attention: bool
    is_missed: bool
    waiting_since: datetime | None
    escalation_cause: EscalationCause | None
    escalation_reason: str | None
    escalation_summary: str | None
    last_message: MessagePreview | None
    last_message_at: datetime
    unread_count: int
    reply_window_ends_at: datetime | None = Field(validation_alias="staff_reply_window_end")
    text_limit: int = Field(validation_alias=AliasPath("text_limits", "text"))
    text_limit_unit: TextLengthUnit = Field(validation_alias=AliasPath("text_limits", "unit"))
    caption_limit: int = Field(validation_alias=AliasPath("text_limits", "caption"))
    updated_at: datetime


class ConversationDetail(ConversationSchema):
    next_booking_start: datetime | None = None


class ConversationPage(ResponseSchema):
    items: list[ConversationSchema]
    next_cursor: str | None
    waiting_count: int


class ConversationBooking(ResponseSchema):
    id: UUID
    service: str | None
    start: datetime
    status: BookingStatus
    professional_name: str = Field(validation_alias=AliasPath("professional", "name"))


class ConversationEventSchema(ResponseSchema):
    id: UUID
    conversation_id: UUID
    kind: ConversationEventKind
    user_id: UUID | None
    user_name: str | None = Field(default=None, validation_alias=AliasPath("user", "name"))
    text: str | None
    escalation_cause: EscalationCause | None
    booking: ConversationBooking | None
    created_at: datetime

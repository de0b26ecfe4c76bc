from datetime import date, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baton.bookings.models import (
    MAX_BOOKING_DURATION,
    ActorKind,
    BookingChangeKind,
    BookingStatus,
)
from baton.channels.models import Channel
from baton.clients.schemas import (
    ClientConversationSchema,
    ClientName,
    ClientSummarySchema,
    TypedPhone,
)
from baton.core.pagination import PAGE_SIZE
from baton.core.schemas import LocalDate, LocalTime, RequestSchema, ResponseSchema
from baton.professionals.schemas import ProfessionalSummarySchema

DurationMinutes = Annotated[int, Field(ge=1, le=MAX_BOOKING_DURATION // timedelta(minutes=1))]


class BaseBookingInput(RequestSchema):
    idempotency_key: str = Field(min_length=1, max_length=100)
    client_name: ClientName | None = None
    professional_id: UUID
    service: str | None = Field(default=None, max_length=200)
    date: LocalDate
    start_time: LocalTime
    duration_minutes: DurationMinutes


class BookingInput(BaseBookingInput):
    """`conversationId` names the conversation booked from, and implies its `clientId`."""

    client_name: ClientName
    client_phone: TypedPhone
    client_id: UUID | None = None
    conversation_id: UUID | None = None
    allow_outside_hours: bool = False


class AgentBookingInput(BaseBookingInput):
    """`clientPhone` is required only if the conversation's client has no phone."""

    client_phone: TypedPhone | None = None


class SlotInput(RequestSchema):
    """An absent `professionalId` or `durationMinutes` keeps the booking's value."""

    date: LocalDate
    start_time: LocalTime
    professional_id: UUID | None = None
    duration_minutes: DurationMinutes | None = None


class RescheduleInput(SlotInput):
    allow_outside_hours: bool = False


class CancelInput(RequestSchema):
    reason: str | None = Field(default=None, max_length=500)


class UpcomingBookingsQuery(RequestSchema):
    limit: int = Field(default=PAGE_SIZE, ge=1, le=PAGE_SIZE)


class BookingSchema(ResponseSchema):
    id: UUID
    business_id: UUID
    professional_id: UUID
    professional: ProfessionalSummarySchema
    client_id: UUID
    client: ClientSummarySchema
    attendee_name: str | None
    service: str | None
    start: datetime
    end: datetime
    duration_minutes: int
    status: BookingStatus
    created_by: ActorKind
    created_by_user_id: UUID | None
    cancel_reason: str | None
    rescheduled_from: datetime | None
    created_at: datetime
    updated_at: datetime


class BookingList(ResponseSchema):
    items: list[BookingSchema]
    next_cursor: str | None = None


class BookingChangeSchema(ResponseSchema):
    id: UUID
    kind: BookingChangeKind
    actor: ActorKind
    user_name: str | None
    channel: Channel | None
    previous_start: datetime | None
    previous_professional_name: str | None
    previous_duration_minutes: int | None
    created_at: datetime


class BookingDetailSchema(BookingSchema):
    """`history` is ordered newest first. `conversation` is the client's most recent one."""

    history: list[BookingChangeSchema]
    conversation: ClientConversationSchema | None


class AgentBookingSchema(ResponseSchema):
    """Omits what staff wrote for each other. `date` and `startTime` are local."""

    id: UUID
    professional: ProfessionalSummarySchema
    attendee_name: str | None
    service: str | None
    status: BookingStatus
    start: datetime
    date: date
    start_time: LocalTime
    duration_minutes: int


class AgentBookingList(ResponseSchema):
    items: list[AgentBookingSchema]
    next_cursor: str | None = None

from datetime import datetime
from uuid import UUID

from pydantic import Field

from baton.bookings.schemas import BookingSchema
from baton.channels.models import Channel
from baton.conversations.schemas import ConversationSchema
from baton.core.schemas import RequestSchema, ResponseSchema


class TodayView(RequestSchema):
    # Chosen by the app, which alone knows how long it was in the background.
    visit_id: str = Field(min_length=1, max_length=100)


class NewLead(ResponseSchema):
    client_id: UUID
    name: str
    channel: Channel | None
    conversation_id: UUID | None
    created_at: datetime


class VisitActivity(ResponseSchema):
    """What happened after `since`. A count can exceed the length of its list."""

    since: datetime
    lead_count: int
    leads: list[NewLead]
    agent_booking_count: int
    agent_bookings: list[BookingSchema]
    flagged_conversation_count: int
    flagged_conversations: list[ConversationSchema]


class TodaySchema(ResponseSchema):
    conversation_count: int
    agent_handled_count: int
    waiting_count: int
    waiting_conversations: list[ConversationSchema]
    missed_count: int
    missed_conversations: list[ConversationSchema]
    since_last_visit: VisitActivity
    unmarked_bookings: list[BookingSchema]
    upcoming_bookings: list[BookingSchema]
    disconnected_channels: list[Channel]

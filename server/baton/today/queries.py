from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from baton.bookings.models import ActorKind, Booking, BookingStatus
from baton.bookings.queries import get_unmarked_bookings, get_upcoming_bookings, select_bookings
from baton.bookings.schemas import BookingSchema
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.conversations.models import (
    Conversation,
    ConversationEvent,
    ConversationEventKind,
    ConversationStatus,
)
from baton.conversations.queries import count_waiting_conversations, select_conversations
from baton.conversations.schemas import ConversationSchema
from baton.core.clock import get_current_date
from baton.core.database import db
from baton.metrics.periods import Interval, Period
from baton.metrics.queries import count_metric, measure_metric
from baton.metrics.types import Dimension, Metric
from baton.today.schemas import NewLead, TodaySchema, VisitActivity

WAITING_LIST_LIMIT = 50
SECTION_LIST_LIMIT = 20
UPCOMING_BOOKING_LIMIT = 5


def get_today(business: Business, visit_baseline: datetime) -> TodaySchema:
    current_date = get_current_date(business.zone_info)
    current_day = Period(current_date, current_date).to_interval(business.zone_info)
    agent_resolution = measure_metric(business, Metric.AGENT_RESOLUTION_RATE, current_day)
    return TodaySchema(
        conversation_count=agent_resolution.denominator,
        agent_handled_count=int(agent_resolution.numerator),
        waiting_count=count_waiting_conversations(business.id),
        waiting_conversations=get_waiting_conversations(business.id),
        missed_count=count_missed_conversations(business.id),
        missed_conversations=get_missed_conversations(business.id),
        since_last_visit=get_visit_activity(business, Interval(visit_baseline, current_day.end)),
        unmarked_bookings=serialize_bookings(
            get_unmarked_bookings(business.id, SECTION_LIST_LIMIT)
        ),
        upcoming_bookings=serialize_bookings(
            get_upcoming_bookings(business.id, UPCOMING_BOOKING_LIMIT)
        ),
        disconnected_channels=sorted(
            {link.channel for link in business.channel_links if not link.is_connected}
        ),
    )


def get_waiting_conversations(business_id: UUID) -> list[ConversationSchema]:
    return fetch_conversations(
        select_conversations(business_id)
        .where(Conversation.status == ConversationStatus.WAITING)
        .order_by(Conversation.waiting_since, Conversation.id)
        .limit(WAITING_LIST_LIMIT)
    )


def count_missed_conversations(business_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(Conversation.business_id == business_id, Conversation.is_missed)
    ).one()


def get_missed_conversations(business_id: UUID) -> list[ConversationSchema]:
    return fetch_conversations(
        select_conversations(business_id)
        .where(Conversation.is_missed)
        .order_by(Conversation.last_message_at.desc(), Conversation.id)
        .limit(SECTION_LIST_LIMIT)
    )


def get_visit_activity(business: Business, interval: Interval) -> VisitActivity:
    flagged_ids = select_flagged_conversation_ids(business.id, interval.start)
    return VisitActivity(
        since=interval.start,
        lead_count=count_metric(business, Metric.LEAD_COUNT, interval),
        leads=get_new_leads(business.id, interval.start),
        agent_booking_count=count_metric(
            business,
            Metric.CREATED_BOOKING_COUNT,
            interval,
            {Dimension.CREATOR: (ActorKind.AGENT,)},
        ),
        agent_bookings=get_agent_bookings(business.id, interval.start),
        flagged_conversation_count=db.session.scalars(
            select(func.count()).select_from(flagged_ids.subquery())
        ).one(),
        flagged_conversations=fetch_conversations(
            select_conversations(business.id)
            .where(Conversation.id.in_(flagged_ids.limit(SECTION_LIST_LIMIT)))
            .order_by(Conversation.last_message_at.desc(), Conversation.id)
        ),
    )


def select_flagged_conversation_ids(business_id: UUID, since: datetime) -> Select[UUID]:
    """Select each conversation escalated after `since` once, latest escalation first."""
    return (
        select(ConversationEvent.conversation_id)
        .where(
            ConversationEvent.business_id == business_id,
            ConversationEvent.kind == ConversationEventKind.ESCALATED,
            ConversationEvent.created_at >= since,
        )
        .group_by(ConversationEvent.conversation_id)
        .order_by(func.max(ConversationEvent.created_at).desc(), ConversationEvent.conversation_id)
    )


def get_new_leads(business_id: UUID, since: datetime) -> list[NewLead]:
    latest_conversation_id = (
        select(Conversation.id)
        .where(Conversation.client_id == Client.id)
        .order_by(Conversation.last_message_at.desc(), Conversation.id)
        .limit(1)
    )
    rows = db.session.execute(
        select(
            Client.id.label("client_id"),
            Client.name,
            Client.source_channel.label("channel"),
            latest_conversation_id.label("conversation_id"),
            Client.created_at,
        )
        .where(Client.business_id == business_id, Client.is_lead, Client.created_at >= since)
        .order_by(Client.created_at.desc(), Client.id)
        .limit(SECTION_LIST_LIMIT)
    )
    return [NewLead.model_validate(row) for row in rows]


def get_agent_bookings(business_id: UUID, since: datetime) -> list[BookingSchema]:
    statement = select_bookings(
        Booking.business_id == business_id,
        Booking.created_by == ActorKind.AGENT,
        Booking.status != BookingStatus.CANCELLED,
        Booking.created_at >= since,
    )
    newest_first = statement.order_by(None).order_by(Booking.created_at.desc(), Booking.id)
    return serialize_bookings(db.session.scalars(newest_first.limit(SECTION_LIST_LIMIT)))


def fetch_conversations(statement: Select[Conversation]) -> list[ConversationSchema]:
    return [ConversationSchema.model_validate(row) for row in db.session.scalars(statement)]


def serialize_bookings(bookings: Iterable[Booking]) -> list[BookingSchema]:
    return [BookingSchema.model_validate(booking) for booking in bookings]

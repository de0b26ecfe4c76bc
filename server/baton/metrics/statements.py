"""One SQL statement per metric. Each selects a numerator and a denominator."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import TypeAlias

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    distinct,
    exists,
    extract,
    func,
    select,
    tuple_,
)

from baton.ads.models import Ad, AdSpendDay
from baton.bookings.models import Booking, BookingStatus
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.conversations.models import Conversation, ConversationEvent, ConversationEventKind
from baton.messages.models import DeliveryState, Message, MessageSender
from baton.metrics import dimensions
from baton.metrics.periods import Interval
from baton.metrics.types import Dimension, Filters

Statement: TypeAlias = Select[*tuple[object, ...]]
Timestamp: TypeAlias = SQLColumnExpression[datetime | None]

IS_NOT_CANCELLED = Booking.status != BookingStatus.CANCELLED
IS_NO_SHOW = Booking.status == BookingStatus.NO_SHOW
IS_ATTENDED = Booking.status == BookingStatus.ATTENDED
IS_CLIENT_AD = and_(Ad.business_id == Client.business_id, Ad.ad_id == Client.ad_id)
HANDOFF_KINDS = [ConversationEventKind.ESCALATED, ConversationEventKind.TAKEN_OVER]


@dataclass(frozen=True)
class Scope:
    """The rows that a statement aggregates, and how it groups them."""

    business: Business
    interval: Interval
    filters: Filters
    group_by: Dimension | None

    def contains(self, timestamp: Timestamp) -> ColumnElement[bool]:
        return and_(timestamp >= self.interval.start, timestamp < self.interval.end)

    def to_local_time(self, timestamp: Timestamp) -> SQLColumnExpression[datetime]:
        return func.timezone(self.business.timezone, timestamp)

    def apply_dimensions(
        self,
        statement: Statement,
        keys: dimensions.DimensionKeys,
        local_time: SQLColumnExpression[date],
    ) -> Statement:
        def get_key(dimension: Dimension) -> ColumnElement[str]:
            if dimension in dimensions.TIME_DIMENSIONS:
                return dimensions.build_time_key(dimension, local_time)
            return cast(keys[dimension], Text)

        for dimension, values in self.filters.items():
            statement = statement.where(get_key(dimension).in_(values))
        if self.group_by is None:
            return statement
        group_key = get_key(self.group_by).label("group_key")
        return statement.add_columns(group_key).group_by(group_key)


def select_lead_count(scope: Scope) -> Statement:
    return _select_leads(scope, func.count())


def select_booked_lead_count(scope: Scope) -> Statement:
    return _select_leads_with_booking(scope, IS_NOT_CANCELLED)


def select_attended_lead_count(scope: Scope) -> Statement:
    return _select_leads_with_booking(scope, IS_ATTENDED)


def select_created_booking_count(scope: Scope) -> Statement:
    return _select_bookings(scope, func.count(), Booking.created_at).where(IS_NOT_CANCELLED)


def select_scheduled_booking_count(scope: Scope) -> Statement:
    return _select_bookings(scope, func.count(), Booking.start).where(IS_NOT_CANCELLED)


def select_attended_booking_count(scope: Scope) -> Statement:
    return _select_bookings(scope, func.count(), Booking.start).where(IS_ATTENDED)


def select_no_show_count(scope: Scope) -> Statement:
    statement = _select_bookings(scope, func.count().filter(IS_NO_SHOW), Booking.start)
    return statement.where(IS_ATTENDED | IS_NO_SHOW)


def select_cancellation_count(scope: Scope) -> Statement:
    return _select_bookings(scope, func.count(), Booking.cancelled_at)


def select_conversation_count(scope: Scope) -> Statement:
    return _select_client_messages(scope, func.count(distinct(Message.conversation_id)))


def select_resolved_conversation_count(scope: Scope) -> Statement:
    # A hand-off counts against the conversation only in the time group in which it happened.
    time_dimensions = sorted(dimensions.TIME_DIMENSIONS & {scope.group_by, *scope.filters})

    def get_time_keys(timestamp: Timestamp) -> list[ColumnElement[str]]:
        local_time = scope.to_local_time(timestamp)
        return [dimensions.build_time_key(dimension, local_time) for dimension in time_dimensions]

    handoffs = select(
        ConversationEvent.conversation_id, *get_time_keys(ConversationEvent.created_at)
    ).where(
        ConversationEvent.business_id == scope.business.id,
        ConversationEvent.kind.in_(HANDOFF_KINDS),
        scope.contains(ConversationEvent.created_at),
    )
    is_resolved = tuple_(Message.conversation_id, *get_time_keys(Message.sent_at)).not_in(handoffs)
    resolved_count = func.count(distinct(Message.conversation_id)).filter(is_resolved)
    return _select_client_messages(scope, resolved_count)


def select_escalation_count(scope: Scope) -> Statement:
    return _select_escalations(scope, func.count(), func.count())


def select_median_response_time(scope: Scope) -> Statement:
    first_reply_time = (
        select(func.min(Message.sent_at))
        .where(
            Message.conversation_id == ConversationEvent.conversation_id,
            Message.sent_at >= ConversationEvent.created_at,
            Message.sender == MessageSender.STAFF,
            Message.delivery_state != DeliveryState.FAILED,
            ~Message.is_automated,
        )
        .scalar_subquery()
    )
    seconds = extract("epoch", first_reply_time - ConversationEvent.created_at)
    median = func.percentile_cont(0.5).within_group(seconds)
    return _select_escalations(scope, median, func.count(seconds))


def select_ad_spend(scope: Scope) -> Statement:
    timezone = scope.business.zone_info
    first_day = scope.interval.start.astimezone(timezone).date()
    last_day = (scope.interval.end - timedelta.resolution).astimezone(timezone).date()
    statement = select(func.sum(AdSpendDay.spend), func.count()).where(
        AdSpendDay.business_id == scope.business.id, AdSpendDay.date.between(first_day, last_day)
    )
    return scope.apply_dimensions(statement, dimensions.SPEND_KEYS, AdSpendDay.date)


def _select_leads(scope: Scope, numerator: SQLColumnExpression[int]) -> Statement:
    statement = (
        select(numerator, func.count())
        .outerjoin_from(Client, Ad, IS_CLIENT_AD)
        .where(Client.business_id == scope.business.id, Client.is_lead)
        .where(scope.contains(Client.created_at))
    )
    local_time = scope.to_local_time(Client.created_at)
    return scope.apply_dimensions(statement, dimensions.CLIENT_KEYS, local_time)


def _select_leads_with_booking(scope: Scope, booking_condition: ColumnElement[bool]) -> Statement:
    has_booking = exists().where(Booking.client_id == Client.id, booking_condition)
    return _select_leads(scope, func.count().filter(has_booking))


def _select_bookings(
    scope: Scope, numerator: SQLColumnExpression[int], timestamp: Timestamp
) -> Statement:
    # PostgreSQL removes these outer joins when no dimension uses them.
    statement = (
        select(numerator, func.count())
        .outerjoin_from(Booking, Client, Client.id == Booking.client_id)
        .outerjoin(Ad, IS_CLIENT_AD)
        .where(Booking.business_id == scope.business.id, scope.contains(timestamp))
    )
    local_time = scope.to_local_time(timestamp)
    return scope.apply_dimensions(statement, dimensions.BOOKING_KEYS, local_time)


def _select_client_messages(scope: Scope, numerator: SQLColumnExpression[int]) -> Statement:
    statement = (
        select(numerator, func.count(distinct(Message.conversation_id)))
        .outerjoin_from(Message, Conversation, Conversation.id == Message.conversation_id)
        .where(Message.business_id == scope.business.id, Message.sender == MessageSender.CLIENT)
    )
    return _apply_conversation_scope(scope, statement, Message.sent_at)


def _select_escalations(
    scope: Scope, numerator: SQLColumnExpression[object], denominator: SQLColumnExpression[int]
) -> Statement:
    statement = (
        select(numerator, denominator)
        .outerjoin_from(ConversationEvent, ConversationEvent.conversation)
        .where(ConversationEvent.business_id == scope.business.id)
        .where(ConversationEvent.kind == ConversationEventKind.ESCALATED)
    )
    return _apply_conversation_scope(scope, statement, ConversationEvent.created_at)


def _apply_conversation_scope(
    scope: Scope, statement: Statement, timestamp: Timestamp
) -> Statement:
    statement = (
        statement.outerjoin(Client, Client.id == Conversation.client_id)
        .outerjoin(Ad, IS_CLIENT_AD)
        .where(scope.contains(timestamp))
    )
    local_time = scope.to_local_time(timestamp)
    return scope.apply_dimensions(statement, dimensions.CONVERSATION_KEYS, local_time)

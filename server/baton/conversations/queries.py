from functools import cache
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.orm import contains_eager, joinedload

from baton.accounts.models import User
from baton.bookings.models import Booking, BookingStatus
from baton.businesses.models import Business
from baton.channels.models import ChannelLink
from baton.clients.models import Client
from baton.clients.search import (
    build_client_search_condition,
    build_name_condition,
    disable_generic_plans,
)
from baton.conversations.models import Conversation, ConversationHandler, ConversationStatus
from baton.conversations.schemas import (
    ConversationDetail,
    ConversationFilter,
    ConversationListQuery,
    ConversationPage,
    ConversationSchema,
)
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.errors import NotFoundError
from baton.core.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from baton.media.models import Media
from baton.messages.models import Message

SORT_KEY_TYPE = TypeAdapter(tuple[AwareDatetime, UUID])

# A literal, because a prepared statement's generic plan cannot match a bound parameter to the
# predicate of a partial index.
IS_NOT_CLOSED = Conversation.status != literal_column("'closed'")

FILTER_CONDITIONS: dict[ConversationFilter, ColumnElement[bool]] = {
    ConversationFilter.ALL: true(),
    ConversationFilter.WAITING: Conversation.status == ConversationStatus.WAITING,
    ConversationFilter.HUMAN: IS_NOT_CLOSED & (Conversation.handler == ConversationHandler.HUMAN),
    ConversationFilter.AGENT: IS_NOT_CLOSED & (Conversation.handler == ConversationHandler.AGENT),
    ConversationFilter.CLOSED: Conversation.status == ConversationStatus.CLOSED,
}


def select_conversations(business_id: UUID | BindParameter[UUID]) -> Select[Conversation]:
    """Select the business's conversations with everything that `ConversationSchema` reads."""
    return (
        select(Conversation)
        .join(Conversation.client)
        .where(Conversation.business_id == business_id)
        .options(
            contains_eager(Conversation.client).load_only(Client.name, Client.phone),
            joinedload(Conversation.assigned_user).load_only(User.name),
            joinedload(Conversation.channel_link).load_only(ChannelLink.is_human_agent_approved),
            joinedload(Conversation.last_message)
            .load_only(
                Message.sender,
                Message.user_id,
                Message.kind,
                Message.text,
                Message.delivery_state,
                Message.deleted_at,
            )
            .joinedload(Message.media)
            .load_only(Media.duration_sec),
        )
    )


def build_search_condition(search: str, country: str) -> ColumnElement[bool]:
    if any(character.isdigit() for character in search):
        return build_client_search_condition(search, country)
    return build_name_condition(Conversation.client_search_name, search)


@cache
def select_conversation_page(conversation_filter: ConversationFilter) -> Select[Conversation]:
    return (
        select_conversations(bindparam("business_id"))
        .where(FILTER_CONDITIONS[conversation_filter])
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
        .limit(PAGE_SIZE + 1)
    )


def list_conversations(business: Business, query: ConversationListQuery) -> ConversationPage:
    statement = select_conversation_page(query.filter)
    if query.search:
        disable_generic_plans()
        statement = statement.where(build_search_condition(query.search, business.country))
    if query.cursor:
        sort_key = tuple_(Conversation.last_message_at, Conversation.id)
        statement = statement.where(sort_key < decode_cursor(query.cursor, SORT_KEY_TYPE))

    rows = db.session.scalars(statement, {"business_id": business.id}).all()
    items = [ConversationSchema.model_validate(row) for row in rows[:PAGE_SIZE]]
    has_more = len(rows) > PAGE_SIZE
    return ConversationPage(
        items=items,
        next_cursor=encode_cursor(items[-1].last_message_at, items[-1].id) if has_more else None,
        waiting_count=count_waiting_conversations(business.id),
    )


def count_waiting_conversations(business_id: UUID) -> int:
    return db.session.scalars(select_waiting_count(), {"business_id": business_id}).one()


@cache
def select_waiting_count() -> Select[int]:
    return select(func.count()).where(
        Conversation.business_id == bindparam("business_id"),
        Conversation.status == ConversationStatus.WAITING,
    )


def get_conversation_detail(business_id: UUID, conversation_id: UUID) -> ConversationDetail:
    conversation = db.session.scalar(
        select_conversations(business_id).where(Conversation.id == conversation_id)
    )
    if conversation is None:
        raise NotFoundError("Conversation", conversation_id)

    detail = ConversationDetail.model_validate(conversation)
    detail.next_booking_start = db.session.scalar(
        select(func.min(Booking.start)).where(
            Booking.client_id == conversation.client_id,
            Booking.status == BookingStatus.SCHEDULED,
            Booking.start >= get_current_time(),
        )
    )
    return detail

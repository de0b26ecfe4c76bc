from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, bindparam, exists, literal_column, select, tuple_
from sqlalchemy.orm import joinedload

from baton.accounts.models import User
from baton.bookings.models import Booking
from baton.conversations.models import Conversation, ConversationEvent
from baton.conversations.schemas import ConversationEventSchema
from baton.core.database import db, get_business_entity
from baton.core.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from baton.messages.models import DeliveryState, Message, MessageSender
from baton.messages.schemas import MessagePage, MessageSchema

SORT_KEY_TYPE = TypeAdapter(tuple[AwareDatetime, Annotated[int, Field(ge=0, lt=2**63)]])
NEWEST_FIRST = (Message.sent_at.desc(), Message.sequence_number.desc())
MIN_TIMESTAMP = datetime.min.replace(tzinfo=UTC)
MAX_TIMESTAMP = datetime.max.replace(tzinfo=UTC)

# A literal, so that a generic plan can use the partial index ix_messages_pending.
IS_PENDING = Message.delivery_state == literal_column("'pending'")


class MessageRows(NamedTuple):
    messages: Sequence[Message]
    next_cursor: str | None


def select_messages(
    conversation: Conversation, *conditions: ColumnElement[bool]
) -> Select[Message]:
    # Rows that the session loaded before it took the conversation's lock may be outdated.
    return (
        select(Message)
        .where(Message.conversation_id == conversation.id, *conditions)
        .execution_options(populate_existing=True)
    )


def has_message(conversation: Conversation, *conditions: ColumnElement[bool]) -> bool:
    statement = select(exists().where(Message.conversation_id == conversation.id, *conditions))
    return db.session.scalars(statement).one()


def find_channel_message(conversation: Conversation, channel_message_id: str) -> Message | None:
    parameters = {"conversation_id": conversation.id, "channel_message_id": channel_message_id}
    return db.session.scalar(select_channel_message(), parameters)


@cache
def select_channel_message() -> Select[Message]:
    return (
        select(Message)
        .where(Message.conversation_id == bindparam("conversation_id"))
        .where(Message.channel_message_id == bindparam("channel_message_id"))
        .execution_options(populate_existing=True)
    )


def find_message_by_key(conversation: Conversation, idempotency_key: str) -> Message | None:
    return db.session.scalar(
        select_messages(conversation, Message.idempotency_key == idempotency_key)
    )


def find_newest_message(conversation: Conversation) -> Message | None:
    return db.session.scalar(select_messages(conversation).order_by(*NEWEST_FIRST).limit(1))


def get_pending_messages(conversation: Conversation) -> Sequence[Message]:
    """Return the conversation's send queue, in the order of dispatch."""
    statement = select_messages(conversation, IS_PENDING)
    return db.session.scalars(statement.order_by(Message.sent_at, Message.sequence_number)).all()


def has_in_flight_message(conversation: Conversation) -> bool:
    """Check for a send request whose response has not been recorded."""
    return has_message(conversation, IS_PENDING, Message.dispatch_started_at.is_not(None))


def has_answer_since(conversation: Conversation, start: datetime) -> bool:
    return has_message(
        conversation,
        Message.sent_at >= start,
        Message.sender != MessageSender.CLIENT,
        Message.delivery_state != DeliveryState.FAILED,
        ~Message.is_automated,
    )


@cache
def select_message_page() -> Select[Message]:
    return (
        select(Message)
        .where(Message.conversation_id == bindparam("conversation_id"))
        .options(
            joinedload(Message.user).load_only(User.name),
            joinedload(Message.media),
            joinedload(Message.quoted_message).load_only(
                Message.sender, Message.kind, Message.text, Message.is_automated, Message.deleted_at
            ),
        )
        .order_by(*NEWEST_FIRST)
        .limit(PAGE_SIZE + 1)
    )


def get_message_rows(conversation: Conversation, cursor: str | None) -> MessageRows:
    statement = select_message_page()
    if cursor:
        sort_key = tuple_(Message.sent_at, Message.sequence_number)
        statement = statement.where(sort_key < decode_cursor(cursor, SORT_KEY_TYPE))

    rows = db.session.scalars(statement, {"conversation_id": conversation.id}).all()
    if len(rows) <= PAGE_SIZE:
        return MessageRows(rows, next_cursor=None)
    last_row = rows[PAGE_SIZE - 1]
    return MessageRows(rows[:PAGE_SIZE], encode_cursor(last_row.sent_at, last_row.sequence_number))


@cache
def select_events_in_range() -> Select[ConversationEvent]:
    return (
        select(ConversationEvent)
        .where(
            ConversationEvent.conversation_id == bindparam("conversation_id"),
            ConversationEvent.created_at >= bindparam("start"),
            ConversationEvent.created_at < bindparam("end"),
        )
        .options(
            joinedload(ConversationEvent.user).load_only(User.name),
            joinedload(ConversationEvent.booking).joinedload(Booking.professional),
        )
        .order_by(ConversationEvent.created_at.desc(), ConversationEvent.sequence_number.desc())
    )


def get_page_events(
    conversation: Conversation, cursor: str | None, next_cursor: str | None
) -> Sequence[ConversationEvent]:
    """Return the events in the time range between two message cursors."""
    parameters = {
        "conversation_id": conversation.id,
        "start": decode_cursor(next_cursor, SORT_KEY_TYPE)[0] if next_cursor else MIN_TIMESTAMP,
        "end": decode_cursor(cursor, SORT_KEY_TYPE)[0] if cursor else MAX_TIMESTAMP,
    }
    return db.session.scalars(select_events_in_range(), parameters).all()


def list_messages(business_id: UUID, conversation_id: UUID, cursor: str | None) -> MessagePage:
    conversation = get_business_entity(Conversation, business_id, conversation_id)
    messages, next_cursor = get_message_rows(conversation, cursor)
    events = get_page_events(conversation, cursor, next_cursor)
    return MessagePage(
        items=[MessageSchema.model_validate(message) for message in messages],
        events=[ConversationEventSchema.model_validate(event) for event in events],
        next_cursor=next_cursor,
    )

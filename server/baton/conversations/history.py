"""The events shown between a thread's messages. Only staff can read them."""

from uuid import UUID

from sqlalchemy import select

from baton.accounts.models import User
from baton.accounts.queries import get_user_business
from baton.bookings.models import Booking
from baton.conversations.events import publish_conversation_event
from baton.conversations.lookup import get_conversation_for_update
from baton.conversations.models import Conversation, ConversationEvent, ConversationEventKind
from baton.core.database import db


def record_event(conversation: Conversation, event: ConversationEvent) -> ConversationEvent:
    event.business_id = conversation.business_id
    event.conversation_id = conversation.id
    db.session.add(event)
    publish_conversation_event(event)
    return event


def record_booking_event(
    conversation: Conversation,
    booking: Booking,
    user: User | None,
    kind: ConversationEventKind = ConversationEventKind.BOOKED,
) -> None:
    """Show a change to `booking` in the thread. `user` is None if the agent made it."""
    record_event(conversation, ConversationEvent(kind=kind, booking=booking, user=user))


def add_note(
    user: User, conversation_id: UUID, text: str, idempotency_key: str | None
) -> ConversationEvent:
    conversation = get_conversation_for_update(get_user_business(user).id, conversation_id)
    if idempotency_key and (existing_note := find_note(conversation, idempotency_key)):
        return existing_note
    note = ConversationEvent(
        kind=ConversationEventKind.NOTE, user=user, text=text, idempotency_key=idempotency_key
    )
    return record_event(conversation, note)


def find_note(conversation: Conversation, idempotency_key: str) -> ConversationEvent | None:
    return db.session.scalar(
        select(ConversationEvent).filter_by(
            conversation_id=conversation.id, idempotency_key=idempotency_key
        )
    )

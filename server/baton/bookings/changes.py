"""The side effects that every change of a booking has, whether staff or the agent made it."""

from baton.bookings.actor import Actor
from baton.bookings.events import publish_booking_updated
from baton.bookings.models import Booking, BookingChange, BookingChangeKind
from baton.conversations.history import record_booking_event
from baton.conversations.models import ConversationEventKind
from baton.core.database import db
from baton.notifications.booking_alerts import notify_booking_change

# The changes that can be made from a conversation.
CONVERSATION_EVENT_KINDS = {
    BookingChangeKind.CREATED: ConversationEventKind.BOOKED,
    BookingChangeKind.RESCHEDULED: ConversationEventKind.RESCHEDULED,
    BookingChangeKind.CANCELLED: ConversationEventKind.CANCELLED,
}


def record_booking_change(actor: Actor, booking: Booking, change: BookingChange) -> None:
    """Add `change` to the history of the already updated `booking`, and publish it."""
    conversation = actor.conversation
    change.booking = booking
    change.actor = actor.kind
    change.user = actor.user
    change.channel = conversation.channel if conversation else None
    db.session.add(change)
    publish_booking_updated(booking)
    notify_booking_change(booking, change)
    if conversation is not None:
        event_kind = CONVERSATION_EVENT_KINDS[change.kind]
        record_booking_event(conversation, booking, actor.user, event_kind)

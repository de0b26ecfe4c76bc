"""The side effects that every change of a booking has, whether staff or the agent made it."""

from baton.bookings.actor import Actor
from baton.bookings.events import publish_booking_updated
from baton.bookings.models import Booking, BookingChange
from baton.core.database import db


def record_booking_change(actor: Actor, booking: Booking, change: BookingChange) -> None:
    """Add `change` to the history of the already updated `booking`, and publish it."""
    change.booking = booking
    change.actor = actor.kind
    change.user = actor.user
    change.channel = actor.conversation.channel if actor.conversation else None
    db.session.add(change)
    publish_booking_updated(booking)

from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from baton.bookings.models import Booking, BookingChange, BookingStatus
from baton.clients.models import Client
from baton.core.clock import get_current_time
from baton.core.database import db

UNMARKED_BOOKING_MAX_AGE = timedelta(days=7)

# The relationships that BookingSchema reads.
BOOKING_LOAD_OPTIONS = (
    joinedload(Booking.client, innerjoin=True),
    joinedload(Booking.professional, innerjoin=True),
)


def select_bookings(*conditions: ColumnElement[bool]) -> Select[Booking]:
    """Select bookings in chronological order, loaded for BookingSchema."""
    return (
        select(Booking)
        .where(*conditions)
        .options(*BOOKING_LOAD_OPTIONS)
        .order_by(Booking.start, Booking.id)
    )


def select_upcoming_bookings(condition: ColumnElement[bool]) -> Select[Booking]:
    return select_bookings(
        condition, Booking.status == BookingStatus.SCHEDULED, Booking.start > get_current_time()
    )


def get_upcoming_bookings(business_id: UUID, limit: int) -> Sequence[Booking]:
    """Return the next scheduled bookings, soonest first."""
    statement = select_upcoming_bookings(Booking.business_id == business_id)
    return db.session.scalars(statement.limit(limit)).all()


def get_unmarked_bookings(business_id: UUID, limit: int) -> Sequence[Booking]:
    """Return recently started bookings that are neither attended nor no-show, latest first."""
    now = get_current_time()
    return db.session.scalars(
        select(Booking)
        .where(
            Booking.business_id == business_id,
            Booking.status == BookingStatus.SCHEDULED,
            Booking.start.between(now - UNMARKED_BOOKING_MAX_AGE, now),
        )
        .options(*BOOKING_LOAD_OPTIONS)
        .order_by(Booking.start.desc(), Booking.id)
        .limit(limit)
    ).all()


def get_client_bookings(client: Client) -> Sequence[Booking]:
    """Return the client's bookings of every status, latest first."""
    return db.session.scalars(select_bookings(Booking.client_id == client.id)).all()[::-1]


def get_upcoming_client_bookings(client_id: UUID) -> Sequence[Booking]:
    return db.session.scalars(select_upcoming_bookings(Booking.client_id == client_id)).all()


def get_next_booking_by_client(clients: Sequence[Client]) -> dict[UUID, Booking]:
    statement = select_upcoming_bookings(Booking.client_id.in_([client.id for client in clients]))
    next_bookings: dict[UUID, Booking] = {}
    for booking in db.session.scalars(statement):
        next_bookings.setdefault(booking.client_id, booking)
    return next_bookings


def count_client_bookings_by_status(client: Client) -> Counter[BookingStatus]:
    return Counter(db.session.scalars(select(Booking.status).where(Booking.client_id == client.id)))


def get_booking_history(booking: Booking) -> Sequence[BookingChange]:
    return db.session.scalars(
        select(BookingChange)
        .where(BookingChange.booking_id == booking.id)
        .options(joinedload(BookingChange.user))
        .order_by(BookingChange.sequence_number.desc())
    ).all()

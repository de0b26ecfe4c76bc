"""Changes to an existing booking."""

from typing import Literal
from uuid import UUID

from baton.bookings.actor import Actor
from baton.bookings.changes import record_booking_change
from baton.bookings.errors import (
    BookingAlreadyStartedError,
    BookingNotStartedError,
    InvalidBookingStatusError,
)
from baton.bookings.models import (
    ActorKind,
    Booking,
    BookingChange,
    BookingChangeKind,
    BookingStatus,
)
from baton.bookings.schemas import SlotInput
from baton.bookings.slots import build_slot, validate_slot
from baton.calendar.intervals import Interval
from baton.core.clock import get_current_time
from baton.core.database import get_business_entity
from baton.core.errors import NotFoundError
from baton.professionals.models import Professional

Attendance = Literal[BookingStatus.ATTENDED, BookingStatus.NO_SHOW]


def get_editable_booking(actor: Actor, booking_id: UUID, *, for_update: bool) -> Booking:
    """Return the booking. The agent can edit only future ones of its conversation's client."""
    booking = get_business_entity(Booking, actor.business.id, booking_id, for_update=for_update)
    if actor.kind == ActorKind.AGENT:
        if actor.conversation is None or actor.conversation.client_id != booking.client_id:
            raise NotFoundError(Booking.__name__, booking_id)
        if booking.start <= get_current_time():
            raise BookingAlreadyStartedError(booking)
    return booking


def require_status(booking: Booking, *allowed_statuses: BookingStatus) -> None:
    if booking.status not in allowed_statuses:
        raise InvalidBookingStatusError(booking)


def mark_attendance(actor: Actor, booking_id: UUID, attendance: Attendance) -> Booking:
    booking = get_editable_booking(actor, booking_id, for_update=True)
    require_status(booking, BookingStatus.SCHEDULED)
    if booking.start > get_current_time():
        raise BookingNotStartedError(booking)
    booking.status = attendance
    record_booking_change(actor, booking, BookingChange(kind=BookingChangeKind(attendance)))
    return booking


def undo_attendance(actor: Actor, booking_id: UUID) -> Booking:
    booking = get_editable_booking(actor, booking_id, for_update=True)
    require_status(booking, BookingStatus.ATTENDED, BookingStatus.NO_SHOW)
    booking.status = BookingStatus.SCHEDULED
    record_booking_change(actor, booking, BookingChange(kind=BookingChangeKind.ATTENDANCE_UNDONE))
    return booking


def cancel_booking(actor: Actor, booking_id: UUID, reason: str | None) -> Booking:
    booking = get_editable_booking(actor, booking_id, for_update=True)
    require_status(booking, BookingStatus.SCHEDULED)
    booking.status = BookingStatus.CANCELLED
    booking.cancel_reason = reason or None
    booking.cancelled_at = get_current_time()
    booking.notice_message_id = None
    booking.reminder_message_id = None
    record_booking_change(actor, booking, BookingChange(kind=BookingChangeKind.CANCELLED))
    return booking


def reschedule_booking(
    actor: Actor, booking_id: UUID, slot_input: SlotInput, *, allow_outside_hours: bool
) -> Booking:
    """Move the booking. A request for its current slot, such as a retry, changes nothing."""
    business = actor.business
    # The professional is locked before the booking, so the first read takes no lock.
    booking = get_editable_booking(actor, booking_id, for_update=False)
    professional_id = slot_input.professional_id or booking.professional_id
    professional = get_business_entity(Professional, business.id, professional_id, for_update=True)
    booking = get_editable_booking(actor, booking_id, for_update=True)
    require_status(booking, BookingStatus.SCHEDULED)

    duration_minutes = slot_input.duration_minutes or booking.duration_minutes
    slot = build_slot(slot_input.date, slot_input.start_time, duration_minutes, business.zone_info)
    if professional == booking.professional and slot == Interval(booking.start, booking.end):
        return booking
    validate_slot(
        professional, slot, allow_outside_hours=allow_outside_hours, rescheduled_booking=booking
    )
    record_booking_change(actor, booking, move_booking(booking, professional, slot))
    return booking


def move_booking(booking: Booking, professional: Professional, slot: Interval) -> BookingChange:
    """Assign `professional` and `slot`, and return a history entry with the replaced values."""
    change = BookingChange(kind=BookingChangeKind.RESCHEDULED)
    if slot.start != booking.start:
        change.previous_start = booking.start
        booking.rescheduled_from = booking.start
        booking.reminder_message_id = None
    if slot.duration != booking.end - booking.start:
        change.previous_duration_minutes = booking.duration_minutes
    if professional != booking.professional:
        change.previous_professional_name = booking.professional.name
    booking.professional = professional
    booking.start = slot.start
    booking.end = slot.end
    booking.notice_message_id = None
    return change

"""Reminders on the day before a booking."""

from datetime import time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from baton.bookings.models import Booking, BookingChange, BookingStatus
from baton.businesses.events import publish_business_updated
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.core.clock import convert_local_time, get_current_time, get_day_end, get_day_start
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.reminders.drafts import MessageDraft, draft_booking_message
from baton.reminders.sending import lock_booking_for_sending, send_draft
from baton.templates.models import TemplatePurpose

# Local times. A reminder that cannot be sent at the first one is retried until the second.
REMINDER_DUE_TIME = time(10)
REMINDER_DEADLINE_TIME = time(20)


def set_reminders_enabled(business: Business, *, is_enabled: bool) -> Business:
    business.reminders_enabled = is_enabled
    publish_business_updated(business)
    return business


def get_due_booking_ids(business: Business, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Return the ids of the bookings that match `conditions` and need a reminder now."""
    timezone = business.zone_info
    now = get_current_time().astimezone(timezone)
    is_sending_period = REMINDER_DUE_TIME <= now.time() < REMINDER_DEADLINE_TIME
    if not (business.reminders_enabled and is_sending_period):
        return []

    tomorrow = now.date() + timedelta(days=1)
    due_at = convert_local_time(now.date(), REMINDER_DUE_TIME, timezone)
    moves_since_due = select(BookingChange).where(
        BookingChange.booking_id == Booking.id,
        BookingChange.previous_start.is_not(None),
        BookingChange.created_at >= due_at,
    )
    statement = (
        select(Booking.id)
        .join(Booking.client)
        .where(
            Booking.business_id == business.id,
            Booking.start >= get_day_start(tomorrow, timezone),
            Booking.start < get_day_end(tomorrow, timezone),
            Booking.status == BookingStatus.SCHEDULED,
            Booking.reminder_message_id.is_(None),
            ~Client.reminders_opted_out,
            # A client who agreed on the time after the reminder was due does not need one.
            Booking.created_at < due_at,
            ~moves_since_due.exists(),
            *conditions,
        )
    )
    return list(db.session.scalars(statement))


def enqueue_due_reminders(business: Business) -> None:
    for booking_id in get_due_booking_ids(business):
        enqueue_task("reminders.send_reminder", booking_id)


def send_reminder(booking_id: UUID) -> None:
    """Send the reminder if it is still due. The booking may have changed since it was enqueued."""
    booking = db.session.get(Booking, booking_id)
    if booking is None:
        return
    booking = lock_booking_for_sending(booking)
    if not get_due_booking_ids(booking.business, Booking.id == booking.id):
        return

    draft = draft_booking_message(booking, TemplatePurpose.BOOKING_REMINDER)
    if isinstance(draft, MessageDraft):
        booking.reminder_message_id = send_draft(booking, draft).id

"""The rules that decide whether an interval of a professional's calendar can be booked."""

from datetime import date, time, timedelta
from zoneinfo import ZoneInfo

from baton.bookings.errors import (
    OutsideWorkingHoursError,
    ProfessionalInactiveError,
    SlotTakenError,
    StartInPastError,
)
from baton.bookings.models import Booking
from baton.calendar.availability import get_nearest_free_times, is_within_work_hours
from baton.calendar.intervals import Interval
from baton.calendar.queries import get_busy_intervals
from baton.core.clock import convert_local_time, get_current_time
from baton.professionals.models import Professional

PAST_START_TOLERANCE = timedelta(minutes=15)


def build_slot(
    local_date: date, start_time: time, duration_minutes: int, timezone: ZoneInfo
) -> Interval:
    start = convert_local_time(local_date, start_time, timezone)
    return Interval(start, start + timedelta(minutes=duration_minutes))


def validate_slot(
    professional: Professional,
    slot: Interval,
    *,
    allow_outside_hours: bool,
    rescheduled_booking: Booking | None = None,
) -> None:
    """Raise unless `slot` can be booked. The caller holds the row lock of `professional`."""
    if not professional.active:
        raise ProfessionalInactiveError(professional)

    # A booking in progress can still get another duration or professional.
    keeps_start = rescheduled_booking is not None and rescheduled_booking.start == slot.start
    earliest_start = get_current_time() - PAST_START_TOLERANCE
    if slot.start < earliest_start and not keeps_start:
        raise StartInPastError(slot.start, earliest_start)

    excluded_booking_id = rescheduled_booking.id if rescheduled_booking else None
    if get_busy_intervals(professional, slot, excluded_booking_id):
        raise SlotTakenError(get_nearest_free_times(professional, slot, excluded_booking_id))

    # Checked last, so that staff confirm the warning only for a slot that is otherwise valid.
    if not allow_outside_hours and not is_within_work_hours(professional, slot):
        raise OutsideWorkingHoursError(slot)

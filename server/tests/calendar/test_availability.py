from datetime import time, timedelta

import pytest

from baton.bookings.models import BookingStatus
from baton.professionals.models import WorkInterval
from tests.support.bookings import TimeBlockFactory, get_free_start_times
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import BookingFactory, ProfessionalFactory

ALL_START_TIMES = ["09:00", "09:15", "09:30"]


@pytest.fixture
def professional(business):
    """Works only on today's weekday, from 09:00 to 10:00."""
    work_interval = WorkInterval(weekday=TODAY.isoweekday(), start=time(9), end=time(10))
    return ProfessionalFactory(business=business, work_hours=[work_interval])


def test_free_times_end_within_working_hours(staff_client, professional):
    assert get_free_start_times(staff_client, professional) == ALL_START_TIMES


def test_day_off_has_no_free_times(staff_client, professional):
    assert get_free_start_times(staff_client, professional, date=TODAY + timedelta(days=1)) == []


def test_free_times_cover_the_date_range(staff_client, professional):
    next_week = TODAY + timedelta(days=7)

    start_times = get_free_start_times(staff_client, professional, endDate=next_week)

    assert start_times == ALL_START_TIMES * 2


def test_free_times_include_the_end_of_a_booking(staff_client, professional):
    BookingFactory(professional=professional, start=parse_local_time("09:00"), duration_minutes=20)

    assert get_free_start_times(staff_client, professional) == ["09:20", "09:30"]


def test_free_times_exclude_blocked_time(staff_client, professional):
    TimeBlockFactory(
        professional=professional, start=parse_local_time("09:30"), end=parse_local_time("12:00")
    )

    assert get_free_start_times(staff_client, professional) == ["09:00"]


def test_free_times_ignore_cancelled_bookings(staff_client, professional):
    BookingFactory(
        professional=professional, start=parse_local_time("09:00"), status=BookingStatus.CANCELLED
    )

    assert get_free_start_times(staff_client, professional) == ALL_START_TIMES


def test_free_times_ignore_the_booking_being_rescheduled(staff_client, professional):
    booking = BookingFactory(professional=professional, start=parse_local_time("09:00"))

    start_times = get_free_start_times(staff_client, professional, excludedBookingId=booking.id)

    assert start_times == ALL_START_TIMES


def test_free_times_start_at_the_current_time(staff_client, professional):
    professional.work_hours[0].start = time(7)

    assert get_free_start_times(staff_client, professional)[0] == "08:00"


def test_inactive_professional_has_no_free_times(staff_client, professional):
    professional.active = False

    assert get_free_start_times(staff_client, professional) == []

"""New York skips 02:00 to 03:00 on 2027-03-14, and repeats 01:00 to 02:00 on 2027-11-07."""

from datetime import datetime, time, timedelta

import pytest

from baton.professionals.models import WorkInterval
from tests.support.bookings import get_free_start_times, post_booking, post_time_block
from tests.support.factories import BusinessFactory, ProfessionalFactory

DST_START_DATE = "2027-03-14"
DST_END_DATE = "2027-11-07"
SUNDAY = 7


@pytest.fixture
def business():
    return BusinessFactory(timezone="America/New_York")


@pytest.fixture
def professional(business):
    work_interval = WorkInterval(weekday=SUNDAY, start=time(1), end=time(12))
    return ProfessionalFactory(business=business, work_hours=[work_interval])


def test_nonexistent_local_time_is_rejected(staff_client, professional):
    response = post_booking(staff_client, professional, "02:30", date=DST_START_DATE)

    assert (response.status_code, response.json["code"]) == (422, "nonexistent_local_time")


def test_repeated_local_time_takes_its_first_occurrence(staff_client, professional):
    response = post_booking(staff_client, professional, "01:30", date=DST_END_DATE)

    assert response.json["start"] == "2027-11-07T05:30:00Z"


def test_booking_uses_the_offset_of_its_own_date(staff_client, professional):
    response = post_booking(staff_client, professional, "10:00", date=DST_START_DATE)

    assert response.json["start"] == "2027-03-14T14:00:00Z"


def test_duration_across_a_transition_is_elapsed_time(staff_client, professional):
    booking = post_booking(staff_client, professional, "01:45", date=DST_END_DATE).json

    assert (booking["start"], booking["end"]) == ("2027-11-07T05:45:00Z", "2027-11-07T06:15:00Z")


@pytest.mark.parametrize(("local_date", "hour_count"), [(DST_START_DATE, 23), (DST_END_DATE, 25)])
def test_all_day_block_covers_the_local_day(staff_client, professional, local_date, hour_count):
    response = post_time_block(staff_client, professional, None, None, date=local_date, allDay=True)

    start, end = (datetime.fromisoformat(response.json[field]) for field in ("start", "end"))
    assert end - start == timedelta(hours=hour_count)


def test_free_times_omit_the_skipped_hour(staff_client, professional):
    start_times = get_free_start_times(staff_client, professional, date=DST_START_DATE)

    assert start_times[:5] == ["01:00", "01:15", "01:30", "01:45", "03:00"]


def test_free_times_list_the_repeated_hour_once(staff_client, professional):
    start_times = get_free_start_times(staff_client, professional, date=DST_END_DATE)

    assert start_times[:5] == ["01:00", "01:15", "01:30", "01:45", "02:00"]

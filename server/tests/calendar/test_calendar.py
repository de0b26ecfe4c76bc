from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from tests.support.bookings import TimeBlockFactory
from tests.support.clock import NOW, TODAY, parse_local_time
from tests.support.factories import BookingFactory

YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)


def get_calendar(api_client, first_date=TODAY, last_date=TODAY):
    return api_client.get(f"/api/v1/calendar?from={first_date}&to={last_date}")


@pytest.mark.parametrize(
    ("local_date", "start_time", "expected_count"),
    [
        (YESTERDAY, "23:30", 0),
        (YESTERDAY, "23:45", 1),
        (TODAY, "00:00", 1),
        (TODAY, "23:45", 1),
        (TOMORROW, "00:00", 0),
    ],
)
def test_calendar_lists_bookings_that_overlap_the_local_day(
    staff_client, professional, local_date, start_time, expected_count
):
    BookingFactory(professional=professional, start=parse_local_time(start_time, local_date))

    assert len(get_calendar(staff_client).json["bookings"]) == expected_count


def test_calendar_includes_cancelled_bookings(staff_client, professional):
    BookingFactory(professional=professional, status=BookingStatus.CANCELLED)

    [booking] = get_calendar(staff_client).json["bookings"]

    assert booking["status"] == "cancelled"


def test_calendar_lists_a_time_block_that_spans_the_range(staff_client, professional):
    week = timedelta(days=7)
    vacation = TimeBlockFactory(professional=professional, start=NOW - week, end=NOW + week)
    TimeBlockFactory(professional=professional, start=NOW + week, end=NOW + 2 * week)

    time_blocks = get_calendar(staff_client).json["timeBlocks"]

    assert [time_block["id"] for time_block in time_blocks] == [str(vacation.id)]


def test_calendar_accepts_62_days(staff_client):
    assert get_calendar(staff_client, TODAY, TODAY + timedelta(days=61)).status_code == 200


@pytest.mark.parametrize("last_date", [YESTERDAY, TODAY + timedelta(days=62)])
def test_calendar_names_the_limit_of_an_invalid_range(staff_client, last_date):
    response = get_calendar(staff_client, TODAY, last_date)

    assert response.status_code == 422
    assert "1 to 62 days" in response.text

import pytest

from baton.bookings.models import BookingStatus
from baton.calendar.models import TimeBlock
from tests.support.api_client import get_event_payloads
from tests.support.bookings import count_rows, post_booking, post_time_block
from tests.support.clock import parse_local_time
from tests.support.factories import BookingFactory


def get_interval(response):
    return response.json["start"], response.json["end"]


def test_time_block_converts_local_times_to_utc(staff_client, professional):
    response = post_time_block(staff_client, professional, "14:00", "15:00")

    assert response.status_code == 201
    assert get_interval(response) == ("2027-02-10T17:00:00Z", "2027-02-10T18:00:00Z")


def test_all_day_block_covers_the_date_range(staff_client, professional):
    response = post_time_block(
        staff_client, professional, None, None, allDay=True, endDate="2027-02-12"
    )

    assert get_interval(response) == ("2027-02-10T03:00:00Z", "2027-02-13T03:00:00Z")


def test_timed_block_ends_on_its_end_date(staff_client, professional):
    response = post_time_block(staff_client, professional, "14:00", "09:00", endDate="2027-02-12")

    assert get_interval(response) == ("2027-02-10T17:00:00Z", "2027-02-12T12:00:00Z")


@pytest.mark.parametrize("end_time", ["13:00", "14:00"])
def test_time_block_must_end_after_its_start(staff_client, professional, end_time):
    response = post_time_block(staff_client, professional, "14:00", end_time)

    assert (response.status_code, response.json["code"]) == (422, "end_not_after_start")


def test_time_block_requires_times_unless_all_day(staff_client, professional):
    assert post_time_block(staff_client, professional, "14:00", None).status_code == 422


def test_time_block_over_bookings_lists_them(staff_client, professional):
    overlapping = BookingFactory(professional=professional, start=parse_local_time("14:45"))
    BookingFactory(professional=professional, start=parse_local_time("13:30"))

    response = post_time_block(staff_client, professional, "14:00", "15:00")

    assert (response.status_code, response.json["code"]) == (409, "time_block_conflict")
    assert [row["id"] for row in response.json["details"]["bookings"]] == [str(overlapping.id)]


def test_time_block_can_cover_a_cancelled_booking(staff_client, professional):
    BookingFactory(
        professional=professional, start=parse_local_time("14:00"), status=BookingStatus.CANCELLED
    )

    assert post_time_block(staff_client, professional, "14:00", "15:00").status_code == 201


def test_repeated_request_creates_one_time_block(staff_client, professional):
    post_time_block(staff_client, professional, "14:00", "15:00")

    post_time_block(staff_client, professional, "14:00", "15:00")

    assert count_rows(TimeBlock) == 1


def test_new_time_block_is_published(staff_client, staff_socket, professional):
    response = post_time_block(staff_client, professional, "12:00", "13:00", note="Lunch")

    assert get_event_payloads(staff_socket, "time_block.updated") == [response.json]


def test_deleted_time_block_is_published(staff_client, staff_socket, professional):
    time_block = post_time_block(staff_client, professional, "14:00", "15:00").json

    staff_client.delete(f"/api/v1/time-blocks/{time_block['id']}")

    assert get_event_payloads(staff_socket, "time_block.deleted") == [time_block]


def test_deleting_a_time_block_frees_its_time(staff_client, professional):
    time_block = post_time_block(staff_client, professional, "14:00", "15:00").json

    staff_client.delete(f"/api/v1/time-blocks/{time_block['id']}")

    assert post_booking(staff_client, professional, "14:30").status_code == 201

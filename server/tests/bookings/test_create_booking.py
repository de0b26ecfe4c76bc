from datetime import time, timedelta

import pytest

from baton.bookings.models import Booking, BookingStatus
from baton.clients.models import Client
from baton.professionals.models import WorkInterval
from tests.support.api_client import get_event_payloads
from tests.support.bookings import TimeBlockFactory, count_rows, post_booking
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import BookingFactory, ProfessionalFactory


def test_create_booking_converts_local_time_to_utc(staff_client, professional):
    response = post_booking(staff_client, professional, "10:00", durationMinutes=45)

    assert response.status_code == 201
    assert response.json["start"] == "2027-02-10T13:00:00Z"
    assert response.json["end"] == "2027-02-10T13:45:00Z"


def test_create_booking_records_the_user(staff_client, staff, professional):
    booking = post_booking(staff_client, professional, "10:00").json

    assert (booking["createdBy"], booking["createdByUserId"]) == ("staff", str(staff.id))


def test_create_booking_publishes_the_calendar_entry(staff_client, staff_socket, professional):
    post_booking(staff_client, professional, "10:00", service="Cleaning")

    [entry] = staff_client.get(f"/api/v1/calendar?from={TODAY}&to={TODAY}").json["bookings"]
    assert get_event_payloads(staff_socket, "booking.updated") == [entry]


@pytest.mark.parametrize(
    ("start_time", "duration_minutes"),
    [("10:00", 30), ("10:15", 30), ("09:45", 30), ("10:10", 10), ("09:30", 90)],
    ids=["identical", "overlaps_end", "overlaps_start", "contained", "contains"],
)
def test_create_booking_rejects_overlap(staff_client, professional, start_time, duration_minutes):
    BookingFactory(professional=professional, start=parse_local_time("10:00"))

    response = post_booking(
        staff_client, professional, start_time, durationMinutes=duration_minutes
    )

    assert (response.status_code, response.json["code"]) == (409, "slot_taken")


@pytest.mark.parametrize("start_time", ["09:30", "10:30"])
def test_create_booking_accepts_adjacent_slot(staff_client, professional, start_time):
    BookingFactory(professional=professional, start=parse_local_time("10:00"))

    assert post_booking(staff_client, professional, start_time).status_code == 201


def test_create_booking_reuses_cancelled_slot(staff_client, professional):
    BookingFactory(
        professional=professional, start=parse_local_time("10:00"), status=BookingStatus.CANCELLED
    )

    assert post_booking(staff_client, professional, "10:00").status_code == 201


def test_create_booking_ignores_other_professionals(staff_client, business, professional):
    colleague = ProfessionalFactory(business=business)
    BookingFactory(professional=colleague, start=parse_local_time("10:00"))

    assert post_booking(staff_client, professional, "10:00").status_code == 201


def test_create_booking_rejects_blocked_time(staff_client, professional):
    TimeBlockFactory(
        professional=professional, start=parse_local_time("14:00"), end=parse_local_time("15:00")
    )

    assert post_booking(staff_client, professional, "14:30").json["code"] == "slot_taken"


def test_slot_taken_stores_nothing(staff_client, professional):
    BookingFactory(professional=professional, start=parse_local_time("10:00"))

    post_booking(staff_client, professional, "10:15")

    assert (count_rows(Booking), count_rows(Client)) == (1, 1)


def test_slot_taken_lists_the_nearest_free_times(staff_client, professional):
    BookingFactory(professional=professional, start=parse_local_time("12:00"))

    free_times = post_booking(staff_client, professional, "12:00").json["details"]["freeTimes"]

    assert [row["startTime"] for row in free_times] == ["11:15", "11:30", "12:30", "12:45"]


def test_slot_taken_on_a_full_day_lists_the_next_day(staff_client, professional):
    BookingFactory(professional=professional, start=parse_local_time("09:00"), duration_minutes=540)

    free_times = post_booking(staff_client, professional, "12:00").json["details"]["freeTimes"]

    assert {row["date"] for row in free_times} == {"2027-02-11"}


@pytest.mark.parametrize("start_time", ["08:45", "17:45", "20:00"])
def test_create_booking_warns_outside_working_hours(staff_client, professional, start_time):
    response = post_booking(staff_client, professional, start_time)

    assert (response.status_code, response.json["code"]) == (409, "outside_working_hours")


def test_create_booking_accepts_confirmed_warning(staff_client, professional):
    response = post_booking(staff_client, professional, "20:00", allowOutsideHours=True)

    assert response.status_code == 201


def test_create_booking_can_span_adjacent_work_intervals(staff_client, business):
    morning = WorkInterval(weekday=TODAY.isoweekday(), start=time(9), end=time(12))
    afternoon = WorkInterval(weekday=TODAY.isoweekday(), start=time(12), end=time(18))
    professional = ProfessionalFactory(business=business, work_hours=[morning, afternoon])

    assert post_booking(staff_client, professional, "11:45").status_code == 201


def test_create_booking_accepts_start_15_minutes_ago(staff_client, professional):
    response = post_booking(staff_client, professional, "07:45", allowOutsideHours=True)

    assert response.status_code == 201


def test_create_booking_rejects_start_16_minutes_ago(staff_client, professional):
    response = post_booking(staff_client, professional, "07:44", allowOutsideHours=True)

    assert (response.status_code, response.json["code"]) == (422, "start_in_past")


def test_create_booking_rejects_inactive_professional(staff_client, business):
    professional = ProfessionalFactory(business=business, active=False)

    assert post_booking(staff_client, professional, "10:00").json["code"] == "professional_inactive"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("clientName", " M "),
        ("clientName", "M" * 81),
        ("durationMinutes", 0),
        ("durationMinutes", 1441),
        ("date", "9999-12-31"),
        ("service", "Clean\x00ing"),
    ],
)
def test_create_booking_names_the_invalid_field(staff_client, professional, field, value):
    response = post_booking(staff_client, professional, "10:00", **{field: value})

    assert response.status_code == 422
    assert list(response.json["details"]["json"]) == [field]


def test_repeated_request_returns_the_same_booking(staff_client, professional):
    first = post_booking(staff_client, professional, "10:00", idempotencyKey="key-1")

    second = post_booking(staff_client, professional, "10:00", idempotencyKey="key-1")

    assert (second.status_code, second.json) == (201, first.json)


def test_repeated_request_succeeds_after_its_start_has_passed(staff_client, professional, clock):
    fields = {"idempotencyKey": "key-1", "allowOutsideHours": True}
    first = post_booking(staff_client, professional, "07:45", **fields)
    clock.shift(timedelta(minutes=5))

    second = post_booking(staff_client, professional, "07:45", **fields)

    assert second.json["id"] == first.json["id"]


def test_idempotency_key_with_other_values_is_rejected(staff_client, professional):
    post_booking(staff_client, professional, "10:00", idempotencyKey="key-1")

    response = post_booking(staff_client, professional, "11:00", idempotencyKey="key-1")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")

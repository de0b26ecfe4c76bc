from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from tests.support.api_client import get_event_payloads
from tests.support.clock import NOW
from tests.support.factories import BookingFactory


def post_operation(api_client, booking, operation, **body):
    return api_client.post(f"/api/v1/bookings/{booking.id}/{operation}", json=body)


@pytest.mark.parametrize(
    ("status", "operation", "expected_status"),
    [
        (BookingStatus.SCHEDULED, "attend", "attended"),
        (BookingStatus.SCHEDULED, "no-show", "no_show"),
        (BookingStatus.SCHEDULED, "cancel", "cancelled"),
        (BookingStatus.ATTENDED, "undo-attendance", "scheduled"),
        (BookingStatus.NO_SHOW, "undo-attendance", "scheduled"),
    ],
)
def test_allowed_transition(staff_client, professional, status, operation, expected_status):
    booking = BookingFactory(professional=professional, start=NOW, status=status)

    response = post_operation(staff_client, booking, operation)

    assert response.json["status"] == booking.status == expected_status


@pytest.mark.parametrize("operation", ["attend", "no-show", "cancel"])
@pytest.mark.parametrize(
    "status", [BookingStatus.ATTENDED, BookingStatus.NO_SHOW, BookingStatus.CANCELLED]
)
def test_operation_requires_a_scheduled_booking(staff_client, professional, status, operation):
    booking = BookingFactory(professional=professional, start=NOW, status=status)

    response = post_operation(staff_client, booking, operation)

    assert (response.status_code, response.json["code"]) == (409, "invalid_booking_status")


def test_cancellation_cannot_be_undone(staff_client, professional):
    booking = BookingFactory(professional=professional, status=BookingStatus.CANCELLED)

    response = post_operation(staff_client, booking, "undo-attendance")

    assert response.json["code"] == "invalid_booking_status"


@pytest.mark.parametrize("operation", ["attend", "no-show"])
def test_attendance_is_rejected_before_the_start(staff_client, professional, operation):
    booking = BookingFactory(professional=professional, start=NOW + timedelta(minutes=1))

    response = post_operation(staff_client, booking, operation)

    assert (response.status_code, response.json["code"]) == (409, "booking_not_started")


def test_cancel_stores_the_reason_and_time(staff_client, professional):
    booking = BookingFactory(professional=professional)

    post_operation(staff_client, booking, "cancel", reason="Client is travelling")

    assert (booking.cancel_reason, booking.cancelled_at) == ("Client is travelling", NOW)


def test_cancel_needs_no_body(staff_client, professional):
    booking = BookingFactory(professional=professional)

    response = staff_client.post(f"/api/v1/bookings/{booking.id}/cancel")

    assert response.json["status"] == "cancelled"


def test_status_change_is_published_with_its_time(staff_client, staff_socket, professional, clock):
    booking = BookingFactory(professional=professional, start=NOW)
    clock.shift(timedelta(minutes=1))

    post_operation(staff_client, booking, "attend")

    [payload] = get_event_payloads(staff_socket, "booking.updated")
    assert (payload["status"], payload["updatedAt"]) == ("attended", "2027-02-10T11:01:00Z")

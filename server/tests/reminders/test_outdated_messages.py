"""A reminder or notice that is still in the send queue when its booking changes."""

from datetime import timedelta

import pytest

from tests.support.api_client import create_user_client
from tests.support.bookings import post_reschedule
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import BookingFactory
from tests.support.webhooks import get_messages

TOMORROW = TODAY + timedelta(days=1)


@pytest.fixture
def booking(professional, approved_templates):
    return BookingFactory(professional=professional, start=parse_local_time("15:00", TOMORROW))


@pytest.fixture
def queued_reminder(business, booking, clock, task_queue):
    business.reminders_enabled = True
    clock.move_to(parse_local_time("10:00"))
    task_queue.run_task("reminders.send_reminder", str(booking.id))


@pytest.mark.usefixtures("queued_reminder")
def test_cancellation_withdraws_the_reminder(staff, booking, deliver_messages):
    create_user_client(staff).post(f"/api/v1/bookings/{booking.id}/cancel")

    assert deliver_messages() == []
    assert [message.failure_reason for message in get_messages()] == ["booking_changed"]


@pytest.mark.usefixtures("queued_reminder")
def test_new_start_withdraws_the_reminder(staff, booking, deliver_messages):
    post_reschedule(create_user_client(staff), booking.id, "16:30", date=TOMORROW.isoformat())

    assert deliver_messages() == []


@pytest.mark.usefixtures("queued_reminder")
def test_new_duration_keeps_the_reminder(staff, booking, deliver_messages):
    changes = {"date": TOMORROW.isoformat(), "durationMinutes": 60}

    post_reschedule(create_user_client(staff), booking.id, "15:00", **changes)

    assert len(deliver_messages()) == 1


def test_only_the_notice_of_the_latest_change_is_sent(staff_client, booking, deliver_messages):
    booking_url = f"/api/v1/bookings/{booking.id}"
    staff_client.post(f"{booking_url}/notice")

    staff_client.post(f"{booking_url}/cancel")
    staff_client.post(f"{booking_url}/notice")

    [message] = deliver_messages()
    assert "cancelled" in message.text

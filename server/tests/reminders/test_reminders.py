from datetime import timedelta

import pytest

from tests.support.api_client import create_user_client
from tests.support.bookings import post_reschedule
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import BookingFactory, get_channel_link

TOMORROW = TODAY + timedelta(days=1)
DAY_AFTER_TOMORROW = TODAY + timedelta(days=2)


@pytest.fixture(autouse=True)
def booking(business, professional, approved_templates):
    """A booking tomorrow at 15:00, in a business that has turned reminders on."""
    business.reminders_enabled = True
    return BookingFactory(professional=professional, start=parse_local_time("15:00", TOMORROW))


@pytest.fixture
def run_scheduler(clock, task_queue):
    def enqueue_reminders_at(local_time, local_date=TODAY):
        clock.move_to(parse_local_time(local_time, local_date))
        task_queue.run_task("reminders.enqueue_due_reminders")

    return enqueue_reminders_at


def test_reminder_is_sent_on_the_day_before(run_scheduler, deliver_messages):
    run_scheduler("10:00")

    [message] = deliver_messages()
    assert "reminder" in message.text
    assert "Thursday, 11 February at 15:00" in message.text


@pytest.mark.parametrize(
    ("local_time", "local_date"), [("09:59", TODAY), ("20:00", TODAY), ("10:00", TOMORROW)]
)
def test_no_reminder_outside_its_period(run_scheduler, deliver_messages, local_time, local_date):
    run_scheduler(local_time, local_date)

    assert deliver_messages() == []


def test_day_before_is_computed_in_the_business_timezone(booking, run_scheduler, deliver_messages):
    booking.start = parse_local_time("23:00", TOMORROW)
    booking.end = parse_local_time("23:30", TOMORROW)

    run_scheduler("10:00")

    assert len(deliver_messages()) == 1


def test_reminder_enqueued_twice_is_sent_once(run_scheduler, deliver_messages):
    run_scheduler("10:00")
    run_scheduler("10:05")

    assert len(deliver_messages()) == 1


def test_no_reminder_for_a_cancelled_booking(
    staff_client, booking, run_scheduler, deliver_messages
):
    staff_client.post(f"/api/v1/bookings/{booking.id}/cancel")

    run_scheduler("10:00")

    assert deliver_messages() == []


def test_no_reminder_when_cancelled_after_enqueueing(
    staff, booking, run_scheduler, deliver_messages
):
    run_scheduler("10:00")

    create_user_client(staff).post(f"/api/v1/bookings/{booking.id}/cancel")

    assert deliver_messages() == []


def test_rescheduled_booking_gets_one_reminder_with_the_new_time(
    staff_client, booking, run_scheduler, deliver_messages
):
    post_reschedule(staff_client, booking.id, "16:30", date=DAY_AFTER_TOMORROW.isoformat())
    run_scheduler("10:00")
    deliver_messages()

    run_scheduler("10:00", TOMORROW)

    [message] = deliver_messages()
    assert "Friday, 12 February at 16:30" in message.text


def test_booking_moved_to_a_later_day_after_its_reminder_gets_another(
    staff, booking, run_scheduler, deliver_messages
):
    run_scheduler("10:00")
    deliver_messages()
    new_date = DAY_AFTER_TOMORROW.isoformat()
    post_reschedule(create_user_client(staff), booking.id, "16:30", date=new_date)

    run_scheduler("10:00", TOMORROW)

    assert len(deliver_messages()) == 2


def test_booking_moved_within_its_day_after_its_reminder_gets_no_other(
    staff, booking, run_scheduler, deliver_messages
):
    run_scheduler("10:00")
    deliver_messages()
    post_reschedule(create_user_client(staff), booking.id, "16:30", date=TOMORROW.isoformat())

    run_scheduler("10:05")

    assert len(deliver_messages()) == 1


def test_no_reminder_for_a_booking_made_after_it_was_due(booking, run_scheduler, deliver_messages):
    booking.created_at = parse_local_time("11:00")

    run_scheduler("11:05")

    assert deliver_messages() == []


def test_no_reminder_for_a_client_who_opted_out(
    staff_client, booking, run_scheduler, deliver_messages
):
    staff_client.patch(f"/api/v1/clients/{booking.client_id}", json={"remindersOptedOut": True})

    run_scheduler("10:00")

    assert deliver_messages() == []


def test_no_reminder_after_the_owner_turns_them_off(owner_client, run_scheduler, deliver_messages):
    owner_client.put("/api/v1/reminders/settings", json={"enabled": False})

    run_scheduler("10:00")

    assert deliver_messages() == []


def test_reminder_is_sent_after_the_channel_reconnects(business, run_scheduler, deliver_messages):
    get_channel_link(business).is_connected = False
    run_scheduler("10:00")
    messages_while_disconnected = deliver_messages()
    get_channel_link(business).is_connected = True

    run_scheduler("14:00")

    assert (len(messages_while_disconnected), len(deliver_messages())) == (0, 1)

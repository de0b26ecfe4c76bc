import pytest

from tests.support.bookings import build_slot_body, get_agent_bookings_url, post_booking
from tests.support.clock import TODAY, parse_local_time


@pytest.fixture
def create_agent_booking(agent_client, conversation, professional):
    """Repeated calls share one idempotency key."""
    body = build_slot_body(professional, "10:00")
    return lambda: agent_client.post(get_agent_bookings_url(conversation), json=body).json


def test_agent_booking_notifies_with_local_time(create_agent_booking, staff_device):
    booking = create_agent_booking()

    [notification] = staff_device.get_notifications()
    assert (notification["kind"], notification["bookingId"]) == ("agent_booking", booking["id"])
    assert notification["body"] == "Marina Queiroz · Wed 10 Feb at 10:00 · Dr. Paula"


def test_repeated_request_notifies_once(create_agent_booking, staff_device):
    create_agent_booking()
    create_agent_booking()

    assert staff_device.get_titles() == ["The agent booked a visit"]


@pytest.mark.parametrize(
    ("operation", "expected_title"),
    [("reschedule", "The agent rescheduled a visit"), ("cancel", "The agent cancelled a visit")],
)
def test_agent_change_replaces_notification(
    create_agent_booking, driver, staff_device, operation, expected_title
):
    path = f"bookings/{create_agent_booking()['id']}/{operation}"

    driver.post_as_agent(path, date=TODAY.isoformat(), startTime="15:00")

    first_notification, second_notification = staff_device.get_notifications()
    assert second_notification["title"] == expected_title
    assert staff_device.get_withdrawn_ids() == [first_notification["id"]]


def test_staff_booking_notifies_nobody(staff_client, professional, owner_device):
    post_booking(staff_client, professional, "10:00")

    assert owner_device.get_notifications() == []


def test_staff_cancellation_withdraws_notification(
    create_agent_booking, staff_client, owner_device
):
    booking = create_agent_booking()

    staff_client.post(f"/api/v1/bookings/{booking['id']}/cancel", json={})

    [notification] = owner_device.get_notifications()
    assert owner_device.get_withdrawn_ids() == [notification["id"]]


def test_preference_disables_notification(create_agent_booking, staff_device):
    staff_device.update_preferences(agentBooking=False)

    create_agent_booking()

    assert staff_device.get_notifications() == []


def test_notification_expires_when_booking_ends(create_agent_booking, staff_device, clock):
    staff_device.disconnect_socket()
    create_agent_booking()

    clock.move_to(parse_local_time("10:30"))
    staff_device.connect_socket()

    assert staff_device.get_notifications() == []

from datetime import timedelta

from baton.notifications.models import Notification
from tests.support.bookings import count_rows
from tests.support.devices import Device
from tests.support.factories import BusinessFactory


def test_reconnect_delivers_missed_notification(driver, owner_device):
    owner_device.disconnect_socket()
    driver.escalate_conversation()

    owner_device.connect_socket()

    assert owner_device.get_titles() == ["Marina Queiroz is waiting"]


def test_registration_returns_unacknowledged_notification(driver, owner_device):
    driver.escalate_conversation()

    [notification] = owner_device.register_token().json["notifications"]

    assert notification["title"] == "Marina Queiroz is waiting"


def test_reconnect_omits_wait_that_has_ended(driver, owner_device):
    owner_device.disconnect_socket()
    driver.escalate_conversation()
    driver.post_as_staff("take-over")

    owner_device.connect_socket()

    assert owner_device.get_updates() == []


def test_reconnect_delivers_missed_withdrawal(driver, owner_device):
    driver.escalate_conversation()
    [notification] = owner_device.get_notifications()
    owner_device.acknowledge_notification(notification)
    owner_device.disconnect_socket()
    driver.post_as_staff("take-over")

    owner_device.connect_socket()

    assert owner_device.get_withdrawn_ids() == [notification["id"]]


def test_acknowledgement_stops_redelivery_to_that_device_only(driver, owner):
    phone, tablet = Device(owner), Device(owner)
    driver.escalate_conversation()
    [notification] = phone.get_notifications()

    phone.acknowledge_notification(notification)

    assert phone.register_token().json["notifications"] == []
    assert tablet.register_token().json["notifications"] == [notification]


def test_kind_disabled_since_is_not_redelivered(driver, owner_device):
    driver.escalate_conversation()

    owner_device.update_preferences(waiting=False)

    assert owner_device.register_token().json["notifications"] == []


def test_notification_older_than_sign_in_is_not_delivered(driver, owner, clock):
    driver.escalate_conversation()

    clock.shift(timedelta(minutes=1))

    assert Device(owner).get_notifications() == []


def test_notification_of_previous_business_is_not_redelivered(driver, owner, owner_device):
    driver.escalate_conversation()

    owner.business = BusinessFactory()

    assert owner_device.register_token().json["notifications"] == []


def test_acknowledging_notification_of_another_user_is_404(driver, staff_device, owner_device):
    driver.escalate_conversation()
    [notification] = owner_device.get_notifications()

    assert staff_device.acknowledge_notification(notification).status_code == 404


def test_notification_is_deleted_two_days_after_expiry(driver, task_queue, clock):
    driver.escalate_conversation()

    clock.shift(timedelta(days=3))
    task_queue.run_task("notifications.delete_expired_notifications")

    assert count_rows(Notification) == 0

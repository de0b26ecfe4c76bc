from datetime import timedelta

import pytest

from baton.accounts.actions import remove_user_from_business
from baton.channels.models import Channel


@pytest.fixture(autouse=True)
def take_over_conversation(driver):
    driver.post_as_staff("take-over")


def test_message_notifies_only_assigned_user(driver, staff_device, owner_device):
    driver.receive_client_text("Can I come\nat 3?")

    [notification] = staff_device.get_notifications()
    assert (notification["title"], notification["body"]) == ("Marina Queiroz", "Can I come at 3?")
    assert owner_device.get_notifications() == []


def test_message_without_assigned_user_notifies_everyone(driver, staff_device, owner_device):
    driver.conversation.assigned_user = None

    driver.receive_client_text()

    assert staff_device.get_titles() == owner_device.get_titles() == ["Marina Queiroz"]


def test_message_for_removed_user_notifies_everyone_else(driver, staff, owner_device):
    remove_user_from_business(staff)

    driver.receive_client_text()

    assert owner_device.get_titles() == ["Marina Queiroz"]


def test_message_for_agent_notifies_nobody(driver, staff_device):
    driver.post_as_staff("return-to-agent")

    driver.receive_client_text()

    assert staff_device.get_notifications() == []


def test_waiting_preference_also_disables_messages(driver, staff_device):
    staff_device.update_preferences(waiting=False)

    driver.receive_client_text()

    assert staff_device.get_notifications() == []


def test_message_unanswered_for_five_minutes_notifies_everyone(driver, owner_device):
    driver.receive_client_text()

    driver.advance_time(timedelta(minutes=5))

    assert owner_device.get_titles() == ["Marina Queiroz is waiting"]


def test_next_message_replaces_notification(driver, staff_device):
    driver.receive_client_text("First")
    driver.receive_client_text("Second")

    first_notification, _ = staff_device.get_notifications()
    assert staff_device.get_withdrawn_ids() == [first_notification["id"]]


def test_reply_withdraws_notification(driver, staff_device):
    driver.receive_client_text()
    [notification] = staff_device.get_notifications()

    driver.send_staff_text()

    assert staff_device.get_withdrawn_ids() == [notification["id"]]


@pytest.mark.parametrize("channel", [Channel.INSTAGRAM])
def test_deleting_message_withdraws_notification(driver, channel, staff_device):
    driver.receive_client_text()
    [notification] = staff_device.get_notifications()
    deletion = {"mid": driver.conversation.last_message.channel_message_id, "is_deleted": True}

    webhook = driver.webhooks.build_messenger(channel, driver.external_id, message=deletion)
    driver.webhooks.send(webhook)

    assert staff_device.get_withdrawn_ids() == [notification["id"]]


def test_long_message_is_truncated(driver, staff_device):
    driver.receive_client_text("a" * 4000)

    assert staff_device.get_notifications()[0]["body"] == "a" * 159 + "…"


def test_message_without_text_is_described_by_kind(driver, staff_device):
    location = {"latitude": -23.5, "longitude": -46.6}

    driver.webhooks.send_whatsapp_message("location", location, sender=driver.external_id)

    assert staff_device.get_notifications()[0]["body"] == "Location"

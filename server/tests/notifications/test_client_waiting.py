from datetime import timedelta
from unittest.mock import ANY

import pytest

from tests.support.devices import Device


def test_escalation_notifies_every_user(driver, staff_device, owner_device):
    driver.escalate_conversation()

    expected = {
        "id": ANY,
        "kind": "client_waiting",
        "title": "Marina Queiroz is waiting",
        "body": "WhatsApp · Asks about a refund",
        "conversationId": str(driver.conversation.id),
        "bookingId": None,
    }
    assert staff_device.get_notifications() == [expected]
    assert owner_device.get_notifications() == [expected]


def test_escalation_without_sockets_pushes_once_per_enabled_device(
    driver, staff, owner_device, gateways
):
    staff_devices = [Device(staff), Device(staff)]
    owner_device.update_preferences(waiting=False)
    for device in [*staff_devices, owner_device]:
        device.disconnect_socket()

    driver.escalate_conversation()

    pushed_tokens = [message.device_token for message in gateways.push.messages]
    assert sorted(pushed_tokens) == sorted(device.push_token for device in staff_devices)


def test_repeated_escalation_notifies_once(driver, staff_device):
    driver.escalate_conversation()
    driver.escalate_conversation()

    assert len(staff_device.get_notifications()) == 1


def test_paused_agent_notifies_on_client_message(driver, owner_client, staff_device):
    owner_client.post("/api/v1/business/pause-agent")

    driver.receive_client_text()

    assert staff_device.get_notifications()[0]["body"] == "WhatsApp · The agent is paused"


@pytest.mark.parametrize(
    ("language", "title", "body"),
    [
        ("en", "Marina Queiroz is waiting", "WhatsApp · The agent did not answer"),
        ("pt-BR", "Marina Queiroz está aguardando", "WhatsApp · O agente não respondeu"),
        ("es", "Marina Queiroz está esperando", "WhatsApp · El agente no respondió"),
    ],
)
def test_agent_timeout_notifies_in_user_language(driver, staff, language, title, body):
    device = Device(staff, language=language)
    driver.receive_client_text()

    driver.advance_time(timedelta(seconds=120))

    [notification] = device.get_notifications()
    assert (notification["title"], notification["body"]) == (title, body)


@pytest.mark.parametrize("action", ["take-over", "return-to-agent", "close"])
def test_colleague_action_withdraws_notification(driver, owner_device, action):
    driver.escalate_conversation()
    [notification] = owner_device.get_notifications()

    driver.post_as_staff(action)

    assert owner_device.get_withdrawn_ids() == [notification["id"]]

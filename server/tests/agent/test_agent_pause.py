import pytest

from baton.conversations.tasks import AGENT_REPLY_TIMEOUT
from tests.support.api_client import get_event_payloads

PAUSE_URL = "/api/v1/business/pause-agent"
RESUME_URL = "/api/v1/business/resume-agent"


@pytest.mark.parametrize("url", [PAUSE_URL, RESUME_URL])
def test_route_requires_owner(staff_client, url):
    assert staff_client.post(url).status_code == 403


def test_pause_publishes_business(owner_client, staff_socket):
    owner_client.post(PAUSE_URL)

    [business] = get_event_payloads(staff_socket, "business.updated")
    assert business["agentPaused"] is True


def test_client_message_skips_paused_agent(driver, owner_client, gateways):
    owner_client.post(PAUSE_URL)

    driver.receive_client_text()

    conversation = driver.get_conversation()
    assert (conversation["status"], conversation["escalationCause"]) == ("waiting", "agent_paused")
    assert gateways.agent.requests == []


def test_pause_keeps_earlier_escalation_reason(driver, owner_client):
    driver.escalate_conversation()
    owner_client.post(PAUSE_URL)

    driver.receive_client_text()

    assert driver.get_conversation()["escalationReason"] == "Asks about a refund"


def test_pause_does_not_escalate_conversation_with_human_handler(driver, owner_client):
    driver.post_as_staff("take-over")
    owner_client.post(PAUSE_URL)

    driver.receive_client_text()

    assert driver.get_conversation()["status"] == "open"


def test_paused_agent_cannot_reply(driver, owner_client):
    owner_client.post(PAUSE_URL)

    response = driver.send_agent_text()

    assert (response.status_code, response.json["code"]) == (409, "agent_paused")


@pytest.mark.parametrize("action", ["close", "no-reply-needed"])
def test_paused_agent_cannot_dismiss_unanswered_client(driver, owner_client, action):
    driver.receive_client_text()
    owner_client.post(PAUSE_URL)

    driver.post_as_agent(action)
    driver.advance_time(AGENT_REPLY_TIMEOUT)

    assert driver.get_conversation()["status"] == "waiting"


def test_unanswered_client_returned_to_paused_agent_waits(driver, owner_client):
    owner_client.post(PAUSE_URL)
    driver.receive_client_text()
    driver.post_as_staff("take-over")

    assert driver.post_as_staff("return-to-agent").json["status"] == "waiting"


def test_resumed_agent_receives_messages(driver, owner_client, gateways):
    owner_client.post(PAUSE_URL)
    owner_client.post(RESUME_URL)

    driver.receive_client_text()

    assert len(gateways.agent.get_events("message.received")) == 1


def test_resume_keeps_clients_waiting(driver, owner_client):
    owner_client.post(PAUSE_URL)
    driver.receive_client_text()

    owner_client.post(RESUME_URL)

    assert driver.get_conversation()["status"] == "waiting"

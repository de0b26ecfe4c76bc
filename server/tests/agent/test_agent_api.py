from datetime import timedelta

import pytest

from tests.support.api_client import create_bearer_client, get_event_payloads


def test_unknown_api_key_is_rejected(driver):
    assert create_bearer_client("unknown-key").get(driver.agent_url).status_code == 401


def test_staff_token_is_rejected(driver, staff_client):
    assert staff_client.get(driver.agent_url).status_code == 401


def test_agent_reads_conversation(driver, agent_client):
    driver.receive_client_text()

    conversation = agent_client.get(driver.agent_url).json

    assert conversation["client"]["name"] == "Marina Queiroz"
    assert conversation["isUnanswered"] is True


def test_agent_reads_messages_newest_first(driver, agent_client):
    driver.receive_client_text("Oi")
    driver.send_agent_text("Olá")

    items = agent_client.get(f"{driver.agent_url}/messages").json["items"]

    assert [(item["sender"], item["text"]) for item in items] == [
        ("agent", "Olá"),
        ("client", "Oi"),
    ]


def test_repeated_idempotency_key_sends_one_reply(driver, task_queue, fake_graph_api):
    driver.post_as_agent("messages", text="Olá", idempotencyKey="key")
    driver.post_as_agent("messages", text="Olá", idempotencyKey="key")
    task_queue.run_due_tasks()

    assert [message.text for message in fake_graph_api.get_sent_messages()] == ["Olá"]


def test_staff_message_with_agent_idempotency_key_is_rejected(driver):
    driver.post_as_agent("messages", text="Olá", idempotencyKey="key")
    driver.post_as_staff("take-over")

    response = driver.send_staff_text("Hello", idempotency_key="key")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_reply_of_kind_other_than_text_is_rejected(driver):
    assert driver.post_as_agent("messages", kind="image", text="Our map").status_code == 422


def test_reply_over_channel_limit_is_rejected(driver):
    assert driver.send_agent_text("a" * 4097).json["code"] == "text_too_long"


@pytest.mark.parametrize("action", ["messages", "escalate", "close", "no-reply-needed"])
def test_action_is_rejected_while_handler_is_human(driver, action):
    driver.post_as_staff("take-over")

    response = driver.post_as_agent(action, text="Olá", reason="Needs help")

    assert (response.status_code, response.json["code"]) == (409, "conversation_taken_over")


def test_escalation_publishes_waiting_conversation(driver, staff_socket):
    driver.post_as_agent("escalate", reason="Asks about a refund", summary="Charged twice")

    [conversation] = get_event_payloads(staff_socket, "conversation.updated")
    assert (conversation["status"], conversation["needsAttention"]) == ("waiting", True)
    assert conversation["escalationReason"] == "Asks about a refund"
    assert conversation["escalationSummary"] == "Charged twice"


def test_second_escalation_changes_only_reason(driver):
    driver.escalate_conversation()
    driver.advance_time(timedelta(minutes=3))

    driver.post_as_agent("escalate", reason="Reports pain")

    conversation = driver.get_conversation()
    assert conversation["escalationReason"] == "Reports pain"
    assert conversation["waitingSince"] == "2027-02-10T11:00:00Z"
    assert len(driver.get_events()) == 1


@pytest.mark.parametrize("action", ["messages", "close", "no-reply-needed"])
def test_agent_cannot_end_waiting(driver, action):
    driver.escalate_conversation()

    driver.post_as_agent(action, text="Someone will be with you")

    assert driver.get_conversation()["status"] == "waiting"


def test_agent_closes_conversation(driver):
    assert driver.post_as_agent("close").json["status"] == "closed"

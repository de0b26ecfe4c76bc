from functools import partial

import pytest

from baton.accounts.actions import remove_user_from_business
from tests.support.api_client import create_user_client, get_event_payloads
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory


def test_take_over_assigns_user_and_ends_waiting(driver, staff):
    driver.escalate_conversation()

    conversation = driver.post_as_staff("take-over").json

    assert (conversation["handler"], conversation["status"]) == ("human", "open")
    assert conversation["assignedUserId"] == str(staff.id)
    assert (conversation["needsAttention"], conversation["waitingSince"]) == (False, None)


def test_take_over_accepts_empty_body(driver, staff_client):
    assert staff_client.post(f"{driver.url}/take-over").status_code == 200


def test_take_over_publishes_conversation(driver, staff_socket):
    response = driver.post_as_staff("take-over")

    assert get_event_payloads(staff_socket, "conversation.updated") == [response.json]


def test_take_over_publishes_thread_event(driver, staff_socket):
    driver.post_as_staff("take-over")

    [event] = get_event_payloads(staff_socket, "conversation.event")
    assert (event["kind"], event["userName"]) == ("taken_over", "Bruna Reis")


def test_repeated_take_over_records_one_event(driver):
    driver.post_as_staff("take-over")
    driver.post_as_staff("take-over")

    assert len(driver.get_events()) == 1


@pytest.mark.parametrize("action", ["take-over", "return-to-agent", "close", "messages"])
def test_action_conflicts_with_other_assigned_user(driver, owner_client, action):
    owner_client.post(f"{driver.url}/take-over", json={})

    response = driver.post_as_staff(action, idempotencyKey="key", kind="text", text="Hello")

    assert (response.status_code, response.json["code"]) == (409, "conversation_already_assigned")
    assert response.json["details"]["assignedUserName"] == "Ana Lima"


def test_forced_take_over_replaces_assigned_user(driver, owner_client):
    owner_client.post(f"{driver.url}/take-over", json={})

    assert driver.post_as_staff("take-over", force=True).json["assignedUserName"] == "Bruna Reis"


def test_removed_user_does_not_block_take_over(driver, owner, owner_client):
    owner_client.post(f"{driver.url}/take-over", json={})
    remove_user_from_business(owner)

    assert driver.post_as_staff("take-over").status_code == 200


def test_concurrent_take_overs_have_one_success(driver, business):
    clients = [create_user_client(user) for user in UserFactory.create_batch(5, business=business)]

    responses = run_concurrently(
        *(partial(client.post, f"{driver.url}/take-over", json={}) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


def test_agent_reply_concurrent_with_take_over_is_not_sent(
    driver, staff_client, task_queue, fake_graph_api
):
    take_over = partial(staff_client.post, f"{driver.url}/take-over", json={})

    run_concurrently(driver.send_agent_text, take_over, driver.send_agent_text)
    task_queue.run_due_tasks()

    assert fake_graph_api.get_sent_messages() == []


def test_take_over_fails_queued_agent_reply(driver, task_queue, fake_graph_api):
    driver.send_agent_text()

    driver.post_as_staff("take-over")
    driver.post_as_staff("return-to-agent")
    task_queue.run_due_tasks()

    assert driver.get_last_message()["failureReason"] == "taken_over"
    assert fake_graph_api.get_sent_messages() == []


def test_take_over_reopens_closed_conversation(driver):
    driver.post_as_staff("close")

    assert driver.post_as_staff("take-over").json["status"] == "open"


def test_return_to_agent_clears_assignment(driver):
    driver.post_as_staff("take-over")

    conversation = driver.post_as_staff("return-to-agent").json

    assert (conversation["handler"], conversation["assignedUserId"]) == ("agent", None)


def test_return_to_agent_ends_waiting(driver):
    driver.escalate_conversation()

    conversation = driver.post_as_staff("return-to-agent").json

    assert (conversation["status"], conversation["needsAttention"]) == ("open", False)


def test_close_returns_handler_to_agent(driver):
    driver.post_as_staff("take-over")

    conversation = driver.post_as_staff("close").json

    assert (conversation["status"], conversation["handler"]) == ("closed", "agent")
    assert conversation["assignedUserId"] is None


def test_close_by_staff_is_not_missed(driver):
    driver.escalate_conversation()

    assert driver.post_as_staff("close").json["isMissed"] is False

from datetime import timedelta

import pytest

from tests.support.api_client import get_event_payloads

RECIPIENT_UNREACHABLE_CODE = 131026


@pytest.fixture
def failed_message_url(driver, task_queue, fake_graph_api):
    driver.receive_client_text("Oi")
    driver.post_as_staff("take-over")
    fake_graph_api.reject_next_send(RECIPIENT_UNREACHABLE_CODE)
    message = driver.send_staff_text("Failed").json
    task_queue.run_due_tasks()
    return f"{driver.url}/messages/{message['id']}"


def test_repeated_retry_sends_once(failed_message_url, staff_client, task_queue, fake_graph_api):
    for _ in range(2):
        response = staff_client.post(f"{failed_message_url}/retry")
        task_queue.run_due_tasks()

    assert (response.json["deliveryState"], response.json["failureReason"]) == ("sent", None)
    assert len(fake_graph_api.get_sent_messages()) == 1


def test_retry_moves_message_to_end_of_thread(driver, failed_message_url, staff_client, clock):
    driver.send_staff_text("Later")
    clock.shift(timedelta(minutes=1))

    staff_client.post(f"{failed_message_url}/retry")

    assert [message["text"] for message in driver.get_messages()] == ["Failed", "Later", "Oi"]
    assert driver.get_conversation()["lastMessage"]["text"] == "Failed"


def test_retry_requires_open_reply_window(driver, failed_message_url, clock):
    clock.shift(timedelta(hours=24))

    response = driver.staff_client.post(f"{failed_message_url}/retry")

    assert (response.status_code, response.json["code"]) == (409, "reply_window_closed")


def test_retry_requires_human_handler(driver, failed_message_url, staff_client):
    driver.post_as_staff("return-to-agent")

    response = staff_client.post(f"{failed_message_url}/retry")

    assert (response.status_code, response.json["code"]) == (409, "conversation_not_taken_over")


def test_agent_message_cannot_be_retried(driver):
    message = driver.send_agent_text().json
    driver.post_as_staff("take-over")

    response = driver.post_as_staff(f"messages/{message['id']}/retry")

    assert (response.status_code, response.json["code"]) == (409, "message_not_retryable")


def test_delete_removes_message_from_thread_and_preview(driver, failed_message_url, staff_client):
    response = staff_client.delete(failed_message_url)

    assert response.status_code == 204
    assert [message["text"] for message in driver.get_messages()] == ["Oi"]
    assert driver.get_conversation()["lastMessage"]["text"] == "Oi"


def test_delete_publishes_message_as_deleted(failed_message_url, staff_client, staff_socket):
    staff_client.delete(failed_message_url)

    [message] = get_event_payloads(staff_socket, "message.state")
    assert (message["deliveryState"], message["deletedAt"]) == ("failed", "2027-02-10T11:00:00Z")


def test_only_failed_message_can_be_deleted(driver, staff_client):
    driver.receive_client_text()

    response = staff_client.delete(f"{driver.url}/messages/{driver.get_last_message()['id']}")

    assert (response.status_code, response.json["code"]) == (409, "message_not_failed")

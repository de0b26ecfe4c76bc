from datetime import timedelta
from functools import partial

from tests.support.api_client import get_event_payloads
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.graph_api import post_webhook
from tests.support.webhooks import build_whatsapp_message


def receive_echo(driver, sent_at=NOW):
    timestamp = str(int(sent_at.timestamp()))
    echo = build_whatsapp_message(sender="551130000000", to=driver.external_id, timestamp=timestamp)
    driver.webhooks.send_whatsapp("smb_message_echoes", message_echoes=[echo])


def test_client_message_is_published(driver, staff_socket):
    driver.receive_client_text()

    assert get_event_payloads(staff_socket, "message.created") == [driver.get_last_message()]


def test_client_message_publishes_conversation_preview(driver, staff_socket):
    driver.receive_client_text("Oi")

    [conversation] = get_event_payloads(staff_socket, "conversation.updated")
    assert (conversation["lastMessage"]["text"], conversation["unreadCount"]) == ("Oi", 1)


def test_duplicate_webhooks_processed_concurrently_have_one_effect(driver, task_queue, gateways):
    webhook = driver.build_text_webhook("Oi")
    responses = [post_webhook(webhook), post_webhook(webhook)]
    tasks = task_queue.celery_app.tasks

    run_concurrently(*(partial(tasks[task.name], *task.args) for task in task_queue.queued_tasks))
    task_queue.run_due_tasks()

    assert [response.status_code for response in responses] == [200, 200]
    assert len(driver.get_messages()) == 1
    assert driver.get_conversation()["unreadCount"] == 1
    assert len(gateways.agent.requests) == 1


def test_client_message_reopens_closed_conversation(driver):
    driver.post_as_agent("close")

    driver.receive_client_text()

    assert driver.get_conversation()["status"] == "open"


def test_client_message_keeps_first_waiting_since(driver):
    driver.escalate_conversation()
    driver.advance_time(timedelta(minutes=10))

    driver.receive_client_text()

    conversation = driver.get_conversation()
    assert conversation["status"] == "waiting"
    assert conversation["waitingSince"] == "2027-02-10T11:00:00Z"


def test_fetching_thread_keeps_unread_count(driver):
    driver.receive_client_text()
    driver.receive_client_text()

    driver.get_messages()

    assert driver.get_conversation()["unreadCount"] == 2


def test_mark_read_resets_unread_count(driver):
    driver.receive_client_text()

    assert driver.post_as_staff("read").json["unreadCount"] == 0


def test_delayed_message_changes_neither_preview_nor_reply_window(driver):
    driver.receive_client_text("Second")

    driver.receive_client_text("First", sent_at=NOW - timedelta(minutes=5))

    conversation = driver.get_conversation()
    assert conversation["lastMessage"]["text"] == "Second"
    assert conversation["replyWindowEndsAt"] == "2027-02-11T11:00:00Z"


def test_messages_within_one_second_keep_arrival_order(driver, clock):
    clock.shift(timedelta(milliseconds=300))
    driver.send_agent_text("First")
    clock.shift(timedelta(milliseconds=300))

    driver.receive_client_text("Second")

    assert [message["text"] for message in driver.get_messages()] == ["Second", "First"]


def test_future_timestamp_is_clamped_to_current_time(driver):
    driver.receive_client_text(sent_at=NOW + timedelta(minutes=3))

    assert driver.get_last_message()["sentAt"] == "2027-02-10T11:00:00Z"


def test_reaction_needs_no_answer(driver, task_queue, fake_graph_api):
    driver.send_agent_text()
    task_queue.run_due_tasks()
    reaction = {"message_id": fake_graph_api.get_sent_messages()[0].id, "emoji": "👍"}

    driver.webhooks.send_whatsapp_message("reaction", reaction, sender=driver.external_id)
    driver.advance_time(timedelta(minutes=10))

    assert driver.get_last_message()["reaction"] == "👍"
    assert driver.get_conversation()["status"] == "open"


def test_external_reply_answers_client_and_makes_handler_human(driver):
    driver.receive_client_text()
    driver.escalate_conversation()

    receive_echo(driver)
    driver.advance_time(timedelta(minutes=10))

    conversation = driver.get_conversation()
    assert (conversation["handler"], conversation["status"]) == ("human", "open")
    assert conversation["assignedUserId"] is None


def test_delayed_external_reply_does_not_answer_newer_message(driver):
    driver.receive_client_text()

    receive_echo(driver, sent_at=NOW - timedelta(minutes=1))
    driver.advance_time(timedelta(minutes=5))

    assert driver.get_conversation()["status"] == "waiting"


def test_staff_reply_after_external_reply_assigns_its_sender(driver):
    receive_echo(driver)

    driver.send_staff_text()

    assert driver.get_conversation()["assignedUserName"] == "Bruna Reis"

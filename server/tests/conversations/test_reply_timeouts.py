from datetime import timedelta

import pytest

from baton.core.i18n import Language
from baton.messages.content import MessageContent
from baton.messages.models import MessageKind
from baton.messages.outbound import send_automated_message

AGENT_TIMEOUT = timedelta(seconds=120)
STAFF_TIMEOUT = timedelta(minutes=5)
ONE_SECOND = timedelta(seconds=1)
RECIPIENT_UNREACHABLE_CODE = 131026


def assert_starts_waiting_after(driver, timeout):
    driver.advance_time(timeout - ONE_SECOND)
    assert driver.get_conversation()["status"] == "open"
    driver.advance_time(ONE_SECOND)
    assert driver.get_conversation()["status"] == "waiting"


def test_unanswered_message_is_escalated_after_agent_timeout(driver):
    driver.receive_client_text()

    assert_starts_waiting_after(driver, AGENT_TIMEOUT)
    assert driver.get_conversation()["escalationCause"] == "agent_timeout"


def test_timeout_reason_is_in_business_language(driver, business):
    business.locale = Language.PORTUGUESE
    driver.receive_client_text()

    driver.advance_time(AGENT_TIMEOUT)

    assert driver.get_conversation()["escalationReason"] == "O agente não respondeu"


@pytest.mark.parametrize("action", ["messages", "close", "no-reply-needed"])
def test_agent_action_prevents_escalation(driver, action):
    driver.receive_client_text()
    driver.advance_time(timedelta(seconds=8))

    driver.post_as_agent(action, text="Olá")
    driver.advance_time(AGENT_TIMEOUT)

    assert driver.get_conversation()["needsAttention"] is False


def test_further_client_message_does_not_extend_timeout(driver):
    driver.receive_client_text()
    driver.advance_time(timedelta(seconds=100))

    driver.receive_client_text()

    assert_starts_waiting_after(driver, timedelta(seconds=20))


def test_client_message_after_answer_starts_new_timeout(driver):
    driver.receive_client_text()
    driver.send_agent_text()
    driver.advance_time(timedelta(seconds=100))

    driver.receive_client_text()

    assert_starts_waiting_after(driver, AGENT_TIMEOUT)


def test_unanswered_message_is_escalated_after_staff_timeout(driver):
    driver.post_as_staff("take-over")

    driver.receive_client_text()

    assert_starts_waiting_after(driver, STAFF_TIMEOUT)
    conversation = driver.get_conversation()
    assert (conversation["escalationCause"], conversation["handler"]) == ("staff_timeout", "human")


def test_staff_reply_ends_waiting(driver):
    driver.post_as_staff("take-over")
    driver.receive_client_text()
    driver.advance_time(STAFF_TIMEOUT)

    driver.send_staff_text()
    driver.advance_time(STAFF_TIMEOUT)

    assert driver.get_conversation()["needsAttention"] is False


def test_take_over_restarts_timeout(driver):
    driver.receive_client_text()
    driver.advance_time(timedelta(seconds=100))

    driver.post_as_staff("take-over")

    assert_starts_waiting_after(driver, STAFF_TIMEOUT)


def test_return_to_agent_restarts_timeout(driver):
    driver.post_as_staff("take-over")
    driver.receive_client_text()
    driver.advance_time(timedelta(minutes=4))

    driver.post_as_staff("return-to-agent")

    assert_starts_waiting_after(driver, AGENT_TIMEOUT)


def test_take_over_of_answered_client_starts_no_timeout(driver, task_queue):
    driver.receive_client_text()
    driver.send_agent_text()
    task_queue.run_due_tasks()

    driver.post_as_staff("take-over")
    driver.advance_time(STAFF_TIMEOUT)

    assert driver.get_conversation()["status"] == "open"


def test_escalated_client_is_unanswered_after_take_over(driver, task_queue):
    driver.receive_client_text()
    driver.send_agent_text("I am calling in someone from the team.")
    task_queue.run_due_tasks()
    driver.escalate_conversation()

    driver.post_as_staff("take-over")

    assert_starts_waiting_after(driver, STAFF_TIMEOUT)


def test_agent_reply_cancelled_by_take_over_is_not_an_answer(driver):
    driver.receive_client_text()
    driver.send_agent_text()
    driver.advance_time(timedelta(seconds=100))

    driver.post_as_staff("take-over")

    assert_starts_waiting_after(driver, STAFF_TIMEOUT)


def test_failed_message_is_not_an_answer(driver, task_queue, fake_graph_api):
    driver.receive_client_text()
    fake_graph_api.reject_next_send(RECIPIENT_UNREACHABLE_CODE)

    driver.send_agent_text()
    task_queue.run_due_tasks()

    assert_starts_waiting_after(driver, AGENT_TIMEOUT)


def test_failed_message_does_not_undo_earlier_answer(driver, task_queue, fake_graph_api):
    driver.receive_client_text()
    driver.send_agent_text()
    task_queue.run_due_tasks()
    driver.advance_time(ONE_SECOND)
    driver.post_as_staff("take-over")
    fake_graph_api.reject_next_send(RECIPIENT_UNREACHABLE_CODE)

    driver.send_staff_text()
    task_queue.run_due_tasks()
    driver.advance_time(STAFF_TIMEOUT)

    assert driver.get_conversation()["status"] == "open"


def test_note_is_not_an_answer(driver):
    driver.post_as_staff("take-over")
    driver.receive_client_text()

    driver.post_as_staff("notes", text="Checking with Dr. Paula")

    assert_starts_waiting_after(driver, STAFF_TIMEOUT)


def test_automated_message_is_not_an_answer(driver, conversation, task_queue):
    driver.receive_client_text()

    send_automated_message(conversation, MessageContent(MessageKind.TEXT, "See you"), "reminder")
    task_queue.run_due_tasks()

    assert_starts_waiting_after(driver, AGENT_TIMEOUT)

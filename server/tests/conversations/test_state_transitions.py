"""Applies generated sequences of operations, and checks the invariants after each one."""

from datetime import timedelta

from hypothesis import given, note, settings
from hypothesis import strategies as st

from baton.conversations.models import ConversationHandler, ConversationStatus
from tests.support.conversation_driver import ConversationDriver
from tests.support.factories import ConversationFactory

OPERATIONS = {
    "client_message": lambda driver: driver.receive_client_text(),
    "agent_reply": lambda driver: driver.send_agent_text(),
    "agent_escalation": lambda driver: driver.escalate_conversation(),
    "agent_close": lambda driver: driver.post_as_agent("close"),
    "take_over": lambda driver: driver.post_as_staff("take-over"),
    "staff_reply": lambda driver: driver.send_staff_text(),
    "return_to_agent": lambda driver: driver.post_as_staff("return-to-agent"),
    "staff_close": lambda driver: driver.post_as_staff("close"),
    "dispatch": lambda driver: driver.task_queue.run_due_tasks(),
    "three_minutes": lambda driver: driver.advance_time(timedelta(minutes=3)),
    "one_day": lambda driver: driver.advance_time(timedelta(days=1)),
}


def build_sequence_strategy(excluded_names=()):
    names = [name for name in OPERATIONS if name not in excluded_names]
    return st.lists(st.sampled_from(names), min_size=3, max_size=12)


def create_driver(template):
    conversation = ConversationFactory(business=template.conversation.business)
    return ConversationDriver(
        conversation, template.staff, template.agent_client, template.task_queue, template.clock
    )


def apply_operation(driver, name):
    note(name)
    driver.clock.shift(timedelta(seconds=1))
    response = OPERATIONS[name](driver)
    assert response is None or response.status_code in {200, 201, 409}


@settings(max_examples=30)
@given(operation_names=build_sequence_strategy())
def test_state_fields_stay_consistent(driver, operation_names):
    driver = create_driver(driver)
    conversation = driver.conversation

    for name in operation_names:
        apply_operation(driver, name)

        is_waiting = conversation.status == ConversationStatus.WAITING
        is_human = conversation.handler == ConversationHandler.HUMAN
        assert conversation.needs_attention == is_waiting
        assert (conversation.waiting_since is not None) == is_waiting
        assert (conversation.assigned_user_id is not None) == is_human
        assert not (is_human and conversation.status == ConversationStatus.CLOSED)


@settings(max_examples=30)
@given(operation_names=build_sequence_strategy(excluded_names=["agent_close", "staff_close"]))
def test_client_is_answered_waiting_or_missed_unless_closed_explicitly(driver, operation_names):
    driver = create_driver(driver)
    for name in ["client_message", *operation_names]:
        apply_operation(driver, name)

    driver.task_queue.run_due_tasks()
    driver.advance_time(timedelta(minutes=5))

    messages = [item for item in driver.get_messages() if item["deliveryState"] != "failed"]
    is_answered = messages[0]["sender"] != "client"
    conversation = driver.get_conversation()
    assert is_answered or conversation["status"] == "waiting" or conversation["isMissed"]

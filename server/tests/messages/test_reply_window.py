from datetime import timedelta

import pytest

from baton.channels.models import Channel

WEEKEND = timedelta(hours=43)


def test_staff_message_does_not_extend_window(driver, clock, task_queue, fake_graph_api):
    driver.post_as_staff("take-over")
    clock.shift(timedelta(hours=9))
    driver.send_staff_text("Inside")
    task_queue.run_due_tasks()
    clock.shift(timedelta(hours=15, minutes=3))

    message = driver.send_staff_text("Outside").json
    task_queue.run_due_tasks()

    assert (message["deliveryState"], message["failureReason"]) == ("failed", "reply_window_closed")
    assert [message.text for message in fake_graph_api.get_sent_messages()] == ["Inside"]


def test_window_is_checked_again_at_dispatch(driver, clock, task_queue, fake_graph_api):
    driver.post_as_staff("take-over")
    clock.shift(timedelta(hours=23, minutes=59))
    driver.send_staff_text()

    clock.shift(timedelta(minutes=1))
    task_queue.run_due_tasks()

    assert driver.get_last_message()["failureReason"] == "reply_window_closed"
    assert fake_graph_api.get_sent_messages() == []


@pytest.mark.parametrize(
    ("channel", "is_approved", "elapsed_time", "expected_state"),
    [
        (Channel.INSTAGRAM, True, WEEKEND, "sent"),
        (Channel.MESSENGER, True, WEEKEND, "sent"),
        (Channel.INSTAGRAM, False, WEEKEND, "failed"),
        (Channel.WHATSAPP, True, WEEKEND, "failed"),
        (Channel.INSTAGRAM, True, timedelta(days=7), "failed"),
    ],
)
def test_human_agent_approval_extends_staff_window(
    driver, conversation, task_queue, is_approved, elapsed_time, expected_state
):
    conversation.channel_link.is_human_agent_approved = is_approved
    driver.advance_time(elapsed_time)
    driver.post_as_staff("take-over")

    driver.send_staff_text()
    task_queue.run_due_tasks()

    assert driver.get_last_message()["deliveryState"] == expected_state


@pytest.mark.parametrize("channel", [Channel.INSTAGRAM])
def test_human_agent_approval_does_not_extend_agent_window(driver, conversation):
    conversation.channel_link.is_human_agent_approved = True
    driver.advance_time(WEEKEND)

    response = driver.send_agent_text()

    assert (response.status_code, response.json["code"]) == (409, "reply_window_closed")


def test_client_who_never_wrote_has_no_window(driver, conversation):
    conversation.last_client_message_at = None

    assert driver.get_conversation()["replyWindowEndsAt"] is None
    assert driver.send_agent_text().json["code"] == "reply_window_closed"

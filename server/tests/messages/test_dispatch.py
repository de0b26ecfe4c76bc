from datetime import timedelta
from functools import partial

import pytest

from baton.core.database import db
from baton.media.models import MediaState
from baton.messages.delivery import handle_media_finished
from tests.support.api_client import get_event_payloads
from tests.support.concurrency import run_concurrently
from tests.support.conversation_driver import create_media

SERVICE_UNAVAILABLE_CODE = 131016
RECIPIENT_UNREACHABLE_CODE = 131026
INVALID_TOKEN_CODE = 190


class WorkerLostError(BaseException):
    """Aborts a task without running its error handling."""


@pytest.fixture(autouse=True)
def take_over_conversation(driver):
    driver.post_as_staff("take-over")


def get_sent_texts(fake_graph_api):
    return [message.text for message in fake_graph_api.get_sent_messages()]


def run_worker(driver, minute_count):
    driver.task_queue.run_due_tasks()
    for _ in range(minute_count):
        driver.clock.shift(timedelta(minutes=1))
        driver.task_queue.run_task("messages.requeue_stale_messages")
        driver.task_queue.run_due_tasks()


def raise_worker_lost():
    raise WorkerLostError


def test_accepted_message_is_published_as_sent(driver, task_queue, staff_socket):
    driver.send_staff_text()

    task_queue.run_due_tasks()

    [message] = get_event_payloads(staff_socket, "message.state")
    assert message["deliveryState"] == "sent"


def test_retry_waits_for_its_delay(driver, task_queue, fake_graph_api):
    fake_graph_api.reject_next_send(SERVICE_UNAVAILABLE_CODE)
    driver.send_staff_text("First")
    driver.send_staff_text("Second")

    task_queue.run_due_tasks()

    assert get_sent_texts(fake_graph_api) == []


def test_retry_keeps_order(driver, clock, task_queue, fake_graph_api):
    fake_graph_api.reject_next_send(SERVICE_UNAVAILABLE_CODE)
    driver.send_staff_text("First")
    driver.send_staff_text("Second")
    task_queue.run_due_tasks()

    clock.shift(timedelta(seconds=4))
    task_queue.run_due_tasks()

    assert get_sent_texts(fake_graph_api) == ["First", "Second"]


@pytest.mark.parametrize(
    ("error_count", "expected_reason"), [(3, None), (4, "channel_unavailable")]
)
def test_message_has_four_attempts(driver, fake_graph_api, error_count, expected_reason):
    for _ in range(error_count):
        fake_graph_api.reject_next_send(SERVICE_UNAVAILABLE_CODE)
    driver.send_staff_text()

    run_worker(driver, minute_count=10)

    message = driver.get_last_message()
    assert message["deliveryState"] != "pending"
    assert message["failureReason"] == expected_reason


def test_permanent_error_fails_only_its_message(driver, fake_graph_api):
    fake_graph_api.reject_next_send(RECIPIENT_UNREACHABLE_CODE)
    driver.send_staff_text("First")
    driver.send_staff_text("Second")

    run_worker(driver, minute_count=2)

    assert driver.get_messages()[1]["failureReason"] == "recipient_unreachable"
    assert get_sent_texts(fake_graph_api) == ["Second"]


def test_rejected_token_disconnects_channel(driver, conversation, task_queue, fake_graph_api):
    fake_graph_api.reject_next_send(INVALID_TOKEN_CODE)
    driver.send_staff_text()

    task_queue.run_due_tasks()

    assert driver.get_last_message()["failureReason"] == "channel_disconnected"
    assert conversation.channel_link.is_connected is False


def test_timeout_is_not_retried(driver, fake_graph_api):
    fake_graph_api.time_out_next_send()
    driver.send_staff_text("Hello")

    run_worker(driver, minute_count=5)

    assert driver.get_last_message()["failureReason"] == "outcome_unknown"
    assert get_sent_texts(fake_graph_api) == ["Hello"]


def test_message_of_lost_worker_is_not_resent(driver, task_queue, fake_graph_api):
    driver.send_staff_text("First")
    driver.send_staff_text("Second")
    fake_graph_api.after_next_send = raise_worker_lost
    with pytest.raises(WorkerLostError):
        task_queue.run_due_tasks()

    run_worker(driver, minute_count=3)

    assert driver.get_messages()[1]["failureReason"] == "outcome_unknown"
    assert get_sent_texts(fake_graph_api) == ["First", "Second"]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_texts"), [(89, ["First"]), (90, ["First", "Second"])]
)
def test_text_of_lost_worker_blocks_next_message_for_90_seconds(
    driver, task_queue, fake_graph_api, clock, elapsed_seconds, expected_texts
):
    driver.send_staff_text("First")
    fake_graph_api.after_next_send = raise_worker_lost
    with pytest.raises(WorkerLostError):
        task_queue.run_due_tasks()
    clock.shift(timedelta(seconds=elapsed_seconds))

    driver.send_staff_text("Second")
    task_queue.run_due_tasks()

    assert get_sent_texts(fake_graph_api) == expected_texts


def test_lost_task_is_requeued(driver, task_queue, fake_graph_api):
    driver.send_staff_text("First")
    driver.send_staff_text("Second")
    task_queue.queued_tasks.clear()

    run_worker(driver, minute_count=1)

    assert get_sent_texts(fake_graph_api) == ["First", "Second"]


def test_concurrent_workers_send_each_message_once_in_order(
    driver, conversation, task_queue, fake_graph_api
):
    texts = [str(index) for index in range(5)]
    for text in texts:
        driver.send_staff_text(text)
    task = task_queue.celery_app.tasks["messages.dispatch_next_message"]

    run_concurrently(*[partial(task, str(conversation.id))] * 5)
    task_queue.run_due_tasks()

    assert get_sent_texts(fake_graph_api) == texts


def test_conversation_is_unlocked_during_send(driver, task_queue, fake_graph_api):
    unlocked_row_counts = []

    def count_unlocked_conversations():
        with db.engine.connect() as connection:
            result = connection.exec_driver_sql("SELECT FROM conversations FOR UPDATE SKIP LOCKED")
            unlocked_row_counts.append(result.rowcount)

    fake_graph_api.after_next_send = count_unlocked_conversations
    driver.send_staff_text()

    task_queue.run_due_tasks()

    assert unlocked_row_counts == [1]


def test_text_waits_for_earlier_media_conversion(driver, business, task_queue, fake_graph_api):
    media = create_media(business, state=MediaState.PROCESSING)
    driver.post_as_staff("messages", idempotencyKey="key", kind="image", mediaId=media.id)
    driver.send_staff_text()

    task_queue.run_due_tasks()

    assert get_sent_texts(fake_graph_api) == []


def test_failed_conversion_fails_only_its_message(driver, business, task_queue, fake_graph_api):
    media = create_media(business, state=MediaState.PROCESSING)
    driver.post_as_staff("messages", idempotencyKey="key", kind="image", mediaId=media.id)
    driver.send_staff_text("Second")
    task_queue.run_due_tasks()

    media.state = MediaState.FAILED
    handle_media_finished(media)
    task_queue.run_due_tasks()

    assert driver.get_messages()[1]["failureReason"] == "media_rejected"
    assert get_sent_texts(fake_graph_api) == ["Second"]

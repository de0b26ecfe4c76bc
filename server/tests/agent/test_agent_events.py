import hmac
from datetime import timedelta
from functools import partial

import httpx
from sqlalchemy import select

from baton.agent.events import replay_agent_event
from baton.agent.models import AgentEvent, AgentEventState
from baton.core.database import db
from dev.businesses import AGENT_SIGNING_SECRET
from tests.support.concurrency import run_concurrently


def get_stored_event():
    return db.session.scalars(select(AgentEvent)).one()


def run_all_retries(driver):
    for _ in range(10):
        driver.clock.shift(timedelta(minutes=5))
        driver.task_queue.run_due_tasks()


def test_client_message_sends_one_event(driver, conversation, gateways):
    driver.receive_client_text("Oi")

    [event] = gateways.agent.get_events("message.received")
    assert (event["conversation"]["id"], event["message"]["text"]) == (str(conversation.id), "Oi")


def test_signature_covers_timestamp_and_body(driver, gateways):
    driver.receive_client_text("Olá")

    [request] = gateways.agent.requests
    signed_bytes = request.headers["X-Baton-Timestamp"].encode() + b"." + request.content
    expected_digest = hmac.new(AGENT_SIGNING_SECRET.encode(), signed_bytes, "sha256").hexdigest()
    assert request.headers["X-Baton-Signature"] == f"sha256={expected_digest}"


def test_client_message_sends_no_event_while_handler_is_human(driver, gateways):
    driver.post_as_staff("take-over")

    driver.receive_client_text()

    assert gateways.agent.get_events("message.received") == []


def test_return_event_contains_instruction(driver, task_queue, gateways):
    driver.post_as_staff("take-over")

    driver.post_as_staff("return-to-agent", instruction="Offer Tuesday")
    task_queue.run_due_tasks()

    [event] = gateways.agent.get_events("conversation.returned")
    assert event["instruction"] == "Offer Tuesday"


def test_event_is_retried_with_same_id_until_acknowledged(driver, gateways):
    gateways.agent.error = httpx.ReadTimeout("timed out")
    driver.receive_client_text()

    gateways.agent.error = None
    run_all_retries(driver)

    first_attempt, second_attempt = gateways.agent.get_events("message.received")
    assert first_attempt["id"] == second_attempt["id"]


def test_event_fails_with_last_error_after_six_attempts(driver, gateways):
    gateways.agent.status_code = 503
    driver.receive_client_text()

    run_all_retries(driver)

    event = get_stored_event()
    assert len(gateways.agent.requests) == 6
    assert event.state == AgentEventState.FAILED
    assert event.last_error == "the agent responded with status 503"


def test_replay_delivers_failed_event(driver, task_queue, gateways):
    gateways.agent.status_code = 503
    driver.receive_client_text()
    run_all_retries(driver)
    gateways.agent.status_code = 200

    replay_agent_event(get_stored_event())
    task_queue.run_due_tasks()

    assert get_stored_event().state == AgentEventState.DELIVERED


def test_event_fails_without_agent_url(driver, business):
    business.agent_url = None

    driver.receive_client_text()

    assert get_stored_event().state == AgentEventState.FAILED


def test_lost_task_is_requeued(driver, clock, task_queue, gateways):
    driver.post_as_staff("take-over")
    task_queue.queued_tasks.clear()

    clock.shift(timedelta(seconds=15))
    task_queue.run_task("agent.requeue_stale_events")
    task_queue.run_due_tasks()

    assert len(gateways.agent.requests) == 1


def test_concurrent_tasks_deliver_event_once(driver, task_queue, gateways):
    driver.post_as_staff("take-over")
    task = task_queue.celery_app.tasks["agent.deliver_event"]

    run_concurrently(*[partial(task, str(get_stored_event().id))] * 4)

    assert len(gateways.agent.requests) == 1


def test_finished_event_is_deleted_after_seven_days(driver, clock, task_queue):
    driver.receive_client_text("Expired")
    clock.shift(timedelta(days=7))
    driver.receive_client_text("Recent")

    task_queue.run_task("agent.delete_expired_events")

    assert get_stored_event().message.text == "Recent"

"""Client messages are kept, and keep their order, when their processing is interrupted."""

from contextlib import suppress
from datetime import timedelta

from pydantic import ValidationError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from baton.businesses.schemas import BusinessSchema
from baton.channels.webhooks import processing
from baton.core.database import db
from tests.support.clock import NOW


def terminate_connection(link, event):
    db.session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))


def serialize_without_connection(link, event):
    """Pydantic reports the failed load of an attribute as a `ValidationError`."""

    class UnloadableBusiness:
        id = property(lambda _self: terminate_connection(link, event))

    BusinessSchema.model_validate(UnloadableBusiness())


def get_client_texts(driver):
    messages = reversed(driver.get_messages())
    return [message["text"] for message in messages if message["sender"] == "client"]


def test_message_whose_connection_was_dropped_is_not_overtaken(driver, monkeypatch):
    with monkeypatch.context() as patch, suppress(OperationalError):
        patch.setattr(processing, "handle_inbound_event", terminate_connection)
        driver.receive_client_text("First")

    driver.receive_client_text("Second")

    assert get_client_texts(driver) == ["First", "Second"]


def test_connection_dropped_during_serialization_loses_no_message(
    driver, monkeypatch, clock, task_queue
):
    with monkeypatch.context() as patch, suppress(ValidationError):
        patch.setattr(processing, "handle_inbound_event", serialize_without_connection)
        driver.receive_client_text("First")

    clock.shift(timedelta(seconds=30))
    task_queue.run_task("channels.requeue_stale_webhook_events")
    task_queue.run_due_tasks()

    assert get_client_texts(driver) == ["First"]


def test_message_processed_after_a_later_reply_keeps_its_order(driver, clock):
    clock.shift(timedelta(milliseconds=300))
    driver.send_agent_text()
    driver.receive_client_text("First", sent_at=NOW)
    clock.shift(timedelta(seconds=5))
    driver.send_agent_text()

    driver.receive_client_text("Second", sent_at=NOW)

    assert get_client_texts(driver) == ["First", "Second"]

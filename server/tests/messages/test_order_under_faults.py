"""Client messages of the same second keep their order when their processing is delayed."""

from datetime import timedelta

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from baton.channels.webhooks import processing
from baton.core.database import db
from tests.support.clock import NOW


def terminate_connection(link, event):
    db.session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))


def get_client_texts(driver):
    messages = reversed(driver.get_messages())
    return [message["text"] for message in messages if message["sender"] == "client"]


def test_message_whose_connection_was_dropped_is_not_overtaken(driver, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(processing, "handle_inbound_event", terminate_connection)
        with pytest.raises(OperationalError):
            driver.receive_client_text("First")

    driver.receive_client_text("Second")

    assert get_client_texts(driver) == ["First", "Second"]


def test_message_processed_after_a_later_reply_keeps_its_order(driver, clock):
    clock.shift(timedelta(milliseconds=300))
    driver.send_agent_text()
    driver.receive_client_text("First", sent_at=NOW)
    clock.shift(timedelta(seconds=5))
    driver.send_agent_text()

    driver.receive_client_text("Second", sent_at=NOW)

    assert get_client_texts(driver) == ["First", "Second"]

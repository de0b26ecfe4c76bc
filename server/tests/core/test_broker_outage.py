from datetime import timedelta
from unittest.mock import Mock

import pytest
from celery.exceptions import OperationalError

from baton.core.tasks import get_celery_app
from tests.support.graph_api import post_webhook
from tests.support.webhooks import build_whatsapp_message, get_webhook_events


@pytest.fixture
def failing_send_task(app, monkeypatch):
    send_task = Mock(side_effect=OperationalError("Timeout reading from socket"))
    monkeypatch.setattr(get_celery_app(app), "send_task", send_task)
    return send_task


def test_connection_to_unresponsive_broker_times_out(app, unresponsive_redis_url):
    connection = get_celery_app(app).connection_for_write(unresponsive_redis_url)

    with pytest.raises(OperationalError, match="Timeout"):
        connection.ensure_connection(max_retries=0)


def test_broker_response_after_more_than_one_second_does_not_time_out(app):
    with get_celery_app(app).connection_for_write() as connection:
        response = connection.default_channel.client.blpop(["empty-list"], timeout=1.2)

    assert response is None


@pytest.mark.usefixtures("failing_send_task")
def test_webhook_is_stored_and_acknowledged_without_broker(webhooks):
    response = post_webhook(webhooks.build_whatsapp(messages=[build_whatsapp_message()]))

    assert response.status_code == 200
    assert len(get_webhook_events()) == 1


def test_broker_is_not_called_directly_after_an_error(webhooks, failing_send_task):
    webhooks.send_whatsapp_message()

    webhooks.send_whatsapp_message()

    assert failing_send_task.call_count == 1


def test_broker_is_called_again_five_seconds_after_an_error(webhooks, failing_send_task, clock):
    webhooks.send_whatsapp_message()
    clock.shift(timedelta(seconds=5))

    webhooks.send_whatsapp_message()

    assert failing_send_task.call_count == 2

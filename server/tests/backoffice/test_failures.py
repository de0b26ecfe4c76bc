import pytest
from sqlalchemy import select

from baton.agent.models import AgentEvent, AgentEventState
from baton.channels.webhooks.models import WebhookEvent
from baton.core.database import db
from baton.messages.models import Message


@pytest.fixture
def failed_agent_event(business, webhooks):
    """An event that failed while the business had no agent URL."""
    agent_url, business.agent_url = business.agent_url, None
    webhooks.send_whatsapp_message("text", {"body": "Hello"})
    business.agent_url = agent_url
    return db.session.scalars(select(AgentEvent)).one()


@pytest.fixture
def failed_webhook_event(business, webhooks, monkeypatch):
    """A stored message whose processing has used up its attempts."""
    with monkeypatch.context() as patch:
        patch.setattr(webhooks.task_queue, "run_due_tasks", webhooks.task_queue.queued_tasks.clear)
        webhooks.send_whatsapp_message("text", {"body": "Private text"})
    event = db.session.scalars(select(WebhookEvent)).one()
    event.state = "failed"
    event.last_error = "OperationalError: deadlock detected"
    return event


def test_webhook_list_shows_cause_without_payload(provider_client, failed_webhook_event):
    page = provider_client.get("/admin/webhooks/").text

    assert failed_webhook_event.last_error in page
    assert "Private text" not in page


def test_webhook_list_omits_processed_events(provider_client, webhooks):
    webhooks.send_whatsapp_message("text", {"body": "Hello"})

    assert "No failed webhook events" in provider_client.get("/admin/webhooks/").text


def test_replayed_webhook_event_creates_message(post_form, failed_webhook_event, task_queue):
    post_form(f"/webhooks/{failed_webhook_event.id}/replay")
    task_queue.run_due_tasks()

    assert db.session.scalars(select(Message.text)).all() == ["Private text"]


def test_delivery_list_shows_cause(provider_client, failed_agent_event):
    assert failed_agent_event.last_error in provider_client.get("/admin/deliveries/").text


def test_replay_all_delivers_agent_event(post_form, failed_agent_event, task_queue):
    post_form("/deliveries/replay")
    task_queue.run_due_tasks()

    assert failed_agent_event.state is AgentEventState.DELIVERED


def test_repeated_replay_delivers_once(post_form, failed_agent_event, task_queue, gateways):
    for _ in range(2):
        post_form(f"/deliveries/{failed_agent_event.id}/replay")
        task_queue.run_due_tasks()

    assert len(gateways.agent.get_events("message.received")) == 1


def test_failed_webhook_event_can_be_deleted(post_form, failed_webhook_event):
    post_form(f"/webhooks/{failed_webhook_event.id}/delete")

    assert db.session.scalars(select(WebhookEvent.id)).all() == []

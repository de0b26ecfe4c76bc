from datetime import timedelta
from uuid import uuid4

import pytest

from baton.channels.models import Channel
from baton.conversations.models import ConversationHandler
from baton.core.database import db
from baton.messages.models import Message
from tests.support.factories import ConversationFactory


def post_reply(client, url, text):
    response = client.post(url, json={"idempotencyKey": str(uuid4()), "kind": "text", "text": text})
    return db.session.get(Message, response.json["id"])


@pytest.fixture
def queue_agent_reply(business, agent_client):
    def queue_reply(channel=Channel.WHATSAPP, text="Pode ser às 15h?", conversation=None):
        conversation = conversation or ConversationFactory(business=business, channel=channel)
        url = f"/api/v1/agent/conversations/{conversation.id}/messages"
        return post_reply(agent_client, url, text)

    return queue_reply


@pytest.fixture
def queue_staff_reply(staff, staff_client):
    def queue_reply(conversation):
        conversation.handler = ConversationHandler.HUMAN
        conversation.assigned_user = staff
        return post_reply(staff_client, f"/api/v1/conversations/{conversation.id}/messages", "Olá!")

    return queue_reply


@pytest.fixture
def run_retries(task_queue, clock):
    """Advance the clock second by second, running the tasks that fall due."""

    def advance_seconds(seconds):
        for _ in range(seconds):
            clock.shift(timedelta(seconds=1))
            task_queue.run_due_tasks()

    return advance_seconds


@pytest.fixture
def deliver_webhooks_during_send(app, fake_graph_api, task_queue):
    """Process the next send's echo and receipts before its response arrives."""

    def deliver_webhooks():
        with app.app_context():
            fake_graph_api.post_pending_webhooks()
            task_queue.run_due_tasks()

    fake_graph_api.after_next_send = deliver_webhooks

from datetime import timedelta

import pytest

from baton.channels.models import Channel
from dev.graph_api.records import ChannelMessage, Thread
from tests.support.clock import NOW
from tests.support.webhooks import WA_ID, get_messages


@pytest.fixture
def sync_templates(business, task_queue):
    def run_synchronization():
        task_queue.run_task("templates.sync_all_templates")
        task_queue.run_due_tasks()

    return run_synchronization


@pytest.fixture
def conversation(webhooks, fake_graph_api, task_queue):
    """A WhatsApp conversation whose reply window has closed, for Baton and for the fake."""
    thread = Thread(Channel.WHATSAPP, webhooks.get_account_id(), WA_ID)
    sent_at = NOW - timedelta(days=2)
    message = ChannelMessage(thread, text="Oi", is_from_client=True, sent_at=sent_at)
    fake_graph_api.deliver_to_business(message, "Marina Queiroz")
    fake_graph_api.post_pending_webhooks()
    task_queue.run_due_tasks()
    return get_messages()[0].conversation

from datetime import timedelta

import pytest

from baton.channels.models import Channel
from dev.graph_api.webhooks import build_read_webhook, build_status_webhook
from tests.support.factories import BusinessFactory, ConversationFactory
from tests.support.webhooks import WebhookClient, get_webhook_events


@pytest.mark.parametrize(
    ("channel", "expected_state"),
    [
        (Channel.WHATSAPP, "delivered"),
        (Channel.MESSENGER, "delivered"),
        (Channel.INSTAGRAM, "sent"),
    ],
)
def test_delivery_receipt_advances_the_message(
    queue_agent_reply, fake_graph_api, task_queue, channel, expected_state
):
    message = queue_agent_reply(channel)
    task_queue.run_due_tasks()

    fake_graph_api.post_pending_webhooks()
    task_queue.run_due_tasks()

    assert message.delivery_state == expected_state


@pytest.mark.parametrize(
    "statuses", [["read"], ["played"], ["delivered", "sent"], ["read", "failed"]]
)
def test_delivery_state_never_moves_backwards(
    queue_agent_reply, fake_graph_api, task_queue, webhooks, statuses
):
    message = queue_agent_reply()
    task_queue.run_due_tasks()

    for status in statuses:
        webhooks.send(build_status_webhook(fake_graph_api.get_sent_messages()[0], status))

    assert message.delivery_state == "delivered"


@pytest.mark.parametrize("channel", [Channel.MESSENGER, Channel.INSTAGRAM])
def test_read_receipt_covers_only_the_earlier_messages(
    queue_agent_reply, fake_graph_api, task_queue, webhooks, clock, channel
):
    conversation = ConversationFactory(business=webhooks.business, channel=channel)
    messages = []
    for _ in range(3):
        messages.append(queue_agent_reply(conversation=conversation))
        task_queue.run_due_tasks()
        clock.shift(timedelta(seconds=1))

    webhooks.send(build_read_webhook(fake_graph_api.get_sent_messages()[1]))

    assert [message.delivery_state for message in messages] == ["delivered", "delivered", "sent"]


@pytest.mark.parametrize("channel", [Channel.WHATSAPP, Channel.MESSENGER])
def test_receipt_before_the_send_response_is_applied(
    queue_agent_reply, deliver_webhooks_during_send, run_retries, channel
):
    message = queue_agent_reply(channel)

    run_retries(3)

    assert message.delivery_state == "delivered"


@pytest.mark.parametrize("channel", Channel)
def test_webhook_settles_a_send_whose_response_was_lost(
    queue_agent_reply, fake_graph_api, task_queue, channel
):
    fake_graph_api.time_out_next_send()
    message = queue_agent_reply(channel)
    task_queue.run_due_tasks()

    fake_graph_api.post_pending_webhooks()
    task_queue.run_due_tasks()

    [sent_message] = fake_graph_api.get_sent_messages()
    assert (message.failure_reason, message.channel_message_id) == (None, sent_message.id)


def test_receipt_for_an_unknown_message_is_discarded(webhooks, run_retries):
    webhooks.send_whatsapp(statuses=[{"id": "wamid.unknown", "status": "read"}])

    run_retries(31)

    assert [event.state for event in get_webhook_events()] == ["processed"]


def test_receipt_on_another_business_account_changes_nothing(queue_agent_reply, task_queue):
    message = queue_agent_reply()
    task_queue.run_due_tasks()
    status = {
        "id": message.channel_message_id,
        "status": "read",
        "biz_opaque_callback_data": str(message.id),
    }

    WebhookClient(BusinessFactory(), task_queue).send_whatsapp(statuses=[status])

    assert message.delivery_state == "sent"

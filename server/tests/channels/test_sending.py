from datetime import timedelta

import pytest

from baton.channels.models import Channel
from dev.graph_api.app import EXPIRED_ACCESS_TOKEN
from dev.graph_api.records import ChannelMessage, Thread
from tests.support.clock import NOW
from tests.support.webhooks import WA_ID, get_messages

SATURDAY_TO_MONDAY = timedelta(hours=43)


@pytest.fixture
def receive_weekend_message(webhooks, fake_graph_api, task_queue):
    def receive_message(channel):
        thread = Thread(channel, webhooks.get_account_id(channel), WA_ID)
        sent_at = NOW - SATURDAY_TO_MONDAY
        message = ChannelMessage(thread, text="Oi", is_from_client=True, sent_at=sent_at)
        fake_graph_api.deliver_to_business(message, "Marina Queiroz")
        fake_graph_api.post_pending_webhooks()
        task_queue.run_due_tasks()
        conversation = get_messages()[0].conversation
        conversation.channel_link.is_human_agent_approved = True
        return conversation

    return receive_message


@pytest.mark.parametrize("channel", Channel)
def test_text_reaches_the_client_without_a_tag(
    queue_agent_reply, fake_graph_api, task_queue, channel
):
    message = queue_agent_reply(channel, "Até amanhã!")

    task_queue.run_due_tasks()

    [sent_message] = fake_graph_api.get_sent_messages()
    assert (sent_message.text, sent_message.tag) == ("Até amanhã!", None)
    assert sent_message.recipient_id == message.conversation.client_identity.external_id


@pytest.mark.parametrize(
    ("channel", "code", "subcode", "expected_reason"),
    [
        (Channel.WHATSAPP, 131047, None, "reply_window_closed"),
        (Channel.WHATSAPP, 131026, None, "recipient_unreachable"),
        (Channel.WHATSAPP, 130403, None, "recipient_unreachable"),
        (Channel.WHATSAPP, 131042, None, "account_restricted"),
        (Channel.WHATSAPP, 999999, None, "content_rejected"),
        (Channel.MESSENGER, 10, 2018278, "reply_window_closed"),
        (Channel.MESSENGER, 10, None, "account_restricted"),
        (Channel.MESSENGER, 200, 1545041, "recipient_unreachable"),
        (Channel.INSTAGRAM, 1, 1357046, "outcome_unknown"),
    ],
)
def test_error_code_becomes_a_failure_reason(
    queue_agent_reply, fake_graph_api, task_queue, channel, code, subcode, expected_reason
):
    fake_graph_api.reject_next_send(code, subcode)
    message = queue_agent_reply(channel)

    task_queue.run_due_tasks()

    assert message.failure_reason == expected_reason
    assert message.conversation.channel_link.is_connected


@pytest.mark.parametrize(
    ("channel", "code"),
    [(Channel.WHATSAPP, 131056), (Channel.INSTAGRAM, 80002), (Channel.MESSENGER, 80001)],
)
def test_throttled_message_is_sent_later(
    queue_agent_reply, fake_graph_api, run_retries, channel, code
):
    fake_graph_api.reject_next_send(code)
    message = queue_agent_reply(channel)

    run_retries(10)

    assert message.delivery_state == "sent"


def test_rejected_token_disconnects_the_link(queue_agent_reply, task_queue):
    message = queue_agent_reply()
    message.conversation.channel_link.access_token = EXPIRED_ACCESS_TOKEN

    task_queue.run_due_tasks()

    assert message.failure_reason == "channel_disconnected"
    assert not message.conversation.channel_link.is_connected


def test_accepted_send_reconnects_the_link(queue_agent_reply, task_queue):
    link = queue_agent_reply().conversation.channel_link
    link.is_connected = False

    task_queue.run_due_tasks()

    assert link.is_connected


def test_staff_answer_a_weekend_instagram_message_with_the_tag(
    receive_weekend_message, queue_staff_reply, fake_graph_api, task_queue
):
    queue_staff_reply(receive_weekend_message(Channel.INSTAGRAM))

    task_queue.run_due_tasks()

    assert [message.tag for message in fake_graph_api.get_sent_messages()] == ["HUMAN_AGENT"]


def test_agent_cannot_answer_a_weekend_instagram_message(receive_weekend_message, agent_client):
    conversation = receive_weekend_message(Channel.INSTAGRAM)

    response = agent_client.post(
        f"/api/v1/agent/conversations/{conversation.id}/messages",
        json={"idempotencyKey": "key-1", "kind": "text", "text": "Olá!"},
    )

    assert response.json["code"] == "reply_window_closed"


def test_staff_cannot_answer_a_weekend_whatsapp_message(receive_weekend_message, queue_staff_reply):
    message = queue_staff_reply(receive_weekend_message(Channel.WHATSAPP))

    assert message.failure_reason == "reply_window_closed"

import pytest

from baton.channels.models import Channel
from dev.graph_api.records import ChannelMessage, Thread
from dev.graph_api.webhooks import build_echo_webhook
from tests.support.factories import ConversationFactory
from tests.support.webhooks import WA_ID, build_whatsapp_message, get_messages

ECHOING_CHANNELS = [Channel.MESSENGER, Channel.INSTAGRAM]


def build_inbox_reply_webhook(conversation):
    account_id = conversation.channel_link.account_id
    thread = Thread(conversation.channel, account_id, conversation.client_identity.external_id)
    return build_echo_webhook(ChannelMessage(thread, text="Já te ligo"))


def test_reply_from_the_whatsapp_app_is_a_staff_message(webhooks):
    webhooks.send_whatsapp_message()
    echo = build_whatsapp_message("text", {"body": "Já te ligo"}, sender="551130001000", to=WA_ID)

    webhooks.send_whatsapp("smb_message_echoes", message_echoes=[echo])

    question, reply = get_messages()
    assert (reply.sender, reply.conversation) == ("staff", question.conversation)
    assert reply.conversation.handler == "human"


@pytest.mark.parametrize("channel", ECHOING_CHANNELS)
def test_reply_from_the_meta_inbox_is_a_staff_message(webhooks, business, channel):
    conversation = ConversationFactory(business=business, channel=channel)

    webhooks.send(build_inbox_reply_webhook(conversation))

    assert [message.sender for message in get_messages()] == ["staff"]
    assert conversation.handler == "human"


@pytest.mark.parametrize("channel", ECHOING_CHANNELS)
def test_echo_of_the_agent_changes_nothing(queue_agent_reply, fake_graph_api, task_queue, channel):
    message = queue_agent_reply(channel)
    task_queue.run_due_tasks()

    fake_graph_api.post_pending_webhooks()
    task_queue.run_due_tasks()

    assert get_messages() == [message]
    assert message.conversation.handler == "agent"


@pytest.mark.parametrize("channel", ECHOING_CHANNELS)
def test_echo_before_the_send_response_changes_nothing(
    queue_agent_reply, deliver_webhooks_during_send, run_retries, channel
):
    message = queue_agent_reply(channel)

    run_retries(3)

    assert get_messages() == [message]
    assert message.conversation.handler == "agent"


def test_inbox_reply_during_a_send_is_stored_afterwards(
    queue_agent_reply, deliver_webhooks_during_send, fake_graph_api, run_retries
):
    conversation = queue_agent_reply(Channel.INSTAGRAM).conversation
    fake_graph_api.pending_webhooks.append(build_inbox_reply_webhook(conversation))

    run_retries(3)

    assert [message.sender for message in get_messages()] == ["agent", "staff"]

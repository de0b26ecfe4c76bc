import pytest

from baton.channels.models import Channel
from tests.support.api_client import get_event_payloads
from tests.support.query_count import count_queries
from tests.support.webhooks import get_messages

STORY_URL = "https://cdn.test/story"


def build_thread_url():
    return f"/api/v1/conversations/{get_messages()[-1].conversation_id}/messages"


def get_newest_message(api_client):
    return api_client.get(build_thread_url()).json["items"][0]


def send_message_and_reply(webhooks, channel_message_id="m-1"):
    webhooks.send_whatsapp_message("text", {"body": "14h"}, id=channel_message_id)
    webhooks.send_whatsapp_message(context={"id": channel_message_id})


def test_whatsapp_reply_has_the_quoted_message(
    webhooks, queue_agent_reply, task_queue, staff_client
):
    question = queue_agent_reply(text="Pode ser às 15h?")
    task_queue.run_due_tasks()

    webhooks.send_whatsapp_message(
        sender=question.conversation.client_identity.external_id,
        context={"id": question.channel_message_id},
    )

    quoted_message = get_newest_message(staff_client)["quotedMessage"]
    assert (quoted_message["sender"], quoted_message["text"]) == ("agent", "Pode ser às 15h?")


def test_messenger_reply_has_the_quoted_message(webhooks, staff_client):
    webhooks.send_messenger(message={"mid": "m-1", "text": "14h"})

    webhooks.send_messenger(message={"mid": "m-2", "text": "Pode?", "reply_to": {"mid": "m-1"}})

    assert get_newest_message(staff_client)["quotedMessage"]["text"] == "14h"


def test_reply_does_not_quote_another_conversation(webhooks, staff_client):
    webhooks.send_whatsapp_message(id="m-1", sender="5531977001122")

    webhooks.send_whatsapp_message(context={"id": "m-1"})

    assert get_newest_message(staff_client)["quotedMessage"] is None


def test_agent_receives_the_quoted_message(webhooks, gateways):
    send_message_and_reply(webhooks)

    event = gateways.agent.get_events("message.received")[-1]
    assert event["message"]["quotedMessage"]["text"] == "14h"


def test_deletion_erases_the_quote_on_connected_devices(webhooks, staff_socket):
    send_message_and_reply(webhooks)

    webhooks.send_whatsapp_message("revoke", {"original_message_id": "m-1"})

    assert get_event_payloads(staff_socket, "message.state")[-1]["quotedMessage"]["text"] is None


def test_thread_query_count_does_not_grow_with_replies(webhooks, staff_client):
    send_message_and_reply(webhooks)
    expected_count = count_queries(staff_client, build_thread_url())

    send_message_and_reply(webhooks, "m-2")

    assert count_queries(staff_client, build_thread_url()) == expected_count


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "Quanto custa?", "reply_to": {"story": {"id": "1", "url": STORY_URL}}},
        {"attachments": [{"type": "story_mention", "payload": {"url": STORY_URL}}]},
    ],
    ids=["reply", "mention"],
)
def test_story_message_has_the_story_url(webhooks, staff_client, fields):
    webhooks.send_messenger(Channel.INSTAGRAM, message={"mid": "m-1", **fields})

    assert get_newest_message(staff_client)["storyUrl"] == STORY_URL

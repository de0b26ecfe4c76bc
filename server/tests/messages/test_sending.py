from functools import partial

import pytest

from baton.channels.models import Channel
from baton.media.models import MediaKind
from baton.messages.content import MessageContent
from baton.messages.models import MessageKind
from baton.messages.outbound import send_automated_message
from tests.support.api_client import get_event_payloads
from tests.support.concurrency import run_concurrently
from tests.support.conversation_driver import create_media
from tests.support.factories import BusinessFactory

REMINDER = MessageContent(MessageKind.TEXT, "See you tomorrow")


@pytest.fixture(autouse=True)
def take_over_conversation(driver):
    driver.post_as_staff("take-over")


@pytest.mark.parametrize("channel", Channel)
def test_text_reaches_client(driver, conversation, task_queue, fake_graph_api):
    response = driver.send_staff_text("Até amanhã!")
    task_queue.run_due_tasks()

    assert (response.status_code, response.json["deliveryState"]) == (201, "pending")
    [sent_message] = fake_graph_api.get_sent_messages()
    assert sent_message.recipient_id == conversation.client_identity.external_id
    assert sent_message.text == "Até amanhã!"


def test_new_message_is_published_with_idempotency_key(driver, staff_socket):
    driver.send_staff_text(idempotency_key="key")

    [message] = get_event_payloads(staff_socket, "message.created")
    assert (message["idempotencyKey"], message["userName"]) == ("key", "Bruna Reis")


def test_concurrent_requests_with_one_key_send_once(
    driver, staff_client, task_queue, fake_graph_api
):
    body = {"idempotencyKey": "key", "kind": "text", "text": "Hello"}
    send_message = partial(staff_client.post, f"{driver.url}/messages", json=body)

    responses = run_concurrently(send_message, send_message, send_message)
    task_queue.run_due_tasks()

    assert len({response.json["id"] for response in responses}) == 1
    assert len(fake_graph_api.get_sent_messages()) == 1


def test_repeated_key_returns_message_after_return_to_agent(driver):
    first_response = driver.send_staff_text(idempotency_key="key")
    driver.post_as_staff("return-to-agent")

    assert driver.send_staff_text(idempotency_key="key").json["id"] == first_response.json["id"]


def test_send_requires_human_handler(driver):
    driver.post_as_staff("return-to-agent")

    response = driver.send_staff_text()

    assert (response.status_code, response.json["code"]) == (409, "conversation_not_taken_over")


@pytest.mark.parametrize(
    ("channel", "longest_text"),
    [
        (Channel.WHATSAPP, "é" * 4096),
        (Channel.MESSENGER, "é" * 2000),
        (Channel.INSTAGRAM, "é" * 500),
    ],
    ids=["whatsapp", "messenger", "instagram"],
)
def test_text_length_is_limited_per_channel(driver, longest_text):
    driver.send_staff_text(longest_text)

    error = driver.send_staff_text(longest_text + "a").json

    assert error["code"] == "text_too_long"
    assert error["details"]["limit"] == driver.get_conversation()["textLimit"]
    assert [message["text"] for message in driver.get_messages()] == [longest_text]


@pytest.mark.parametrize(
    "body",
    [
        {"kind": "text"},
        {"kind": "text", "text": " \n"},
        {"kind": "text", "text": "a\x00b"},
        {"kind": "image"},
        {"kind": "location", "text": "Here"},
    ],
)
def test_invalid_content_is_rejected(driver, body):
    assert driver.post_as_staff("messages", idempotencyKey="key", **body).status_code == 422


def test_media_of_other_business_is_not_found(driver):
    media_id = create_media(BusinessFactory()).id

    response = driver.post_as_staff(
        "messages", idempotencyKey="key", kind="image", mediaId=media_id
    )

    assert response.status_code == 404


def test_kind_must_match_media(driver, business):
    media_id = create_media(business, MediaKind.VIDEO).id

    response = driver.post_as_staff(
        "messages", idempotencyKey="key", kind="image", mediaId=media_id
    )

    assert response.status_code == 422


def test_automated_message_is_sent_while_handler_is_human(conversation, task_queue, fake_graph_api):
    send_automated_message(conversation, REMINDER, "reminder")
    task_queue.run_due_tasks()

    assert [message.text for message in fake_graph_api.get_sent_messages()] == [REMINDER.text]


def test_automated_message_does_not_reopen_conversation(driver, conversation):
    driver.post_as_staff("close")

    send_automated_message(conversation, REMINDER, "reminder")

    assert driver.get_conversation()["status"] == "closed"

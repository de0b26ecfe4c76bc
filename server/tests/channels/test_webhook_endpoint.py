import json

import pytest

from baton.core.settings import get_settings
from dev.graph_api.webhooks import build_webhook_headers
from tests.support.api_client import get_event_payloads
from tests.support.concurrency import run_concurrently
from tests.support.graph_api import post_webhook
from tests.support.webhooks import build_whatsapp_message, get_messages, get_webhook_events


def request_subscription(client, token, mode="subscribe"):
    query = {"hub.mode": mode, "hub.verify_token": token, "hub.challenge": "<b>1158201444</b>"}
    return client.get("/webhooks/meta", query_string=query)


def test_handshake_returns_the_challenge_as_plain_text(anonymous_client):
    token = get_settings().meta_verify_token.get_secret_value()

    response = request_subscription(anonymous_client, token)

    assert (response.text, response.mimetype) == ("<b>1158201444</b>", "text/plain")


@pytest.mark.parametrize("token", ["", "wrong", "não"])
def test_handshake_rejects_another_token(anonymous_client, token):
    assert request_subscription(anonymous_client, token).status_code == 403


@pytest.mark.parametrize("signature", [None, "", "sha256=00", "sha256=é"])
def test_invalid_signature_stores_nothing(anonymous_client, webhooks, signature):
    headers = {} if signature is None else {"X-Hub-Signature-256": signature}
    webhook = webhooks.build_whatsapp(messages=[build_whatsapp_message()])

    response = anonymous_client.post("/webhooks/meta", json=webhook, headers=headers)

    assert (response.status_code, response.json["code"]) == (403, "invalid_signature")
    assert get_webhook_events() == []


def test_signature_covers_the_raw_bytes(webhooks):
    webhook = webhooks.build_whatsapp(messages=[build_whatsapp_message("text", {"body": "Olá"})])

    webhooks.send(json.dumps(webhook, indent=3, ensure_ascii=False).encode())

    assert [message.text for message in get_messages()] == ["Olá"]


def test_body_of_3_mb_is_accepted(webhooks):
    webhook = webhooks.build_whatsapp(messages=[build_whatsapp_message()])

    webhooks.send(json.dumps(webhook).encode() + b" " * 3 * 1024 * 1024)

    assert len(get_messages()) == 1


def test_body_over_4_mb_is_rejected():
    response = post_webhook(b" " * (4 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "4194304 bytes" in response.json["message"]
    assert get_webhook_events() == []


def test_event_is_stored_before_it_is_acknowledged(webhooks):
    post_webhook(webhooks.build_whatsapp(messages=[build_whatsapp_message()]))

    assert [event.state for event in get_webhook_events()] == ["pending"]


def test_message_reaches_connected_staff(webhooks, staff_socket):
    webhooks.send_whatsapp_message("text", {"body": "Tem horário amanhã?"})

    [payload] = get_event_payloads(staff_socket, "message.created")
    assert payload["text"] == "Tem horário amanhã?"


def test_concurrent_duplicates_give_one_message(app, webhooks, task_queue, gateways):
    webhook = webhooks.build_whatsapp(messages=[build_whatsapp_message(id="m-100")])
    body = json.dumps(webhook).encode()
    headers = build_webhook_headers(get_settings().meta_app_secret.get_secret_value(), body)

    def post_body():
        return app.test_client().post("/webhooks/meta", data=body, headers=headers).status_code

    status_codes = run_concurrently(post_body, post_body)
    task_queue.run_due_tasks()

    [message] = get_messages()
    assert status_codes == [200, 200]
    assert message.conversation.unread_count == 1
    assert len(gateways.agent.get_events("message.received")) == 1


def test_redelivery_with_other_details_gives_one_message(webhooks):
    webhooks.send_whatsapp_message(id="m-100", name="Marina")
    webhooks.send_whatsapp_message(id="m-100", name="Marina Q.")

    assert len(get_messages()) == 1

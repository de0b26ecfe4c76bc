"""Builds the webhooks that Meta sends, and posts them with its signature."""

import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx

from baton.channels.models import Channel
from baton.channels.webhooks.signatures import SIGNATURE_HEADER, compute_signature
from baton.core.clock import get_current_time
from baton.gateways.graph_api import JsonObject
from dev.graph_api.records import ChannelMessage, Thread

ATTEMPT_DELAYS_SEC = [0, 1, 2, 4, 8, 16]


def build_whatsapp_webhook(
    account_id: str, value: JsonObject, field: str = "messages"
) -> JsonObject:
    value = {"messaging_product": "whatsapp", "metadata": {"phone_number_id": account_id}, **value}
    return {
        "object": "whatsapp_business_account",
        "entry": [{"id": account_id, "changes": [{"field": field, "value": value}]}],
    }


def build_messenger_webhook(thread: Thread, event: JsonObject) -> JsonObject:
    """`event` overrides the default sender (the client), recipient and timestamp."""
    timestamp = int(get_current_time().timestamp() * 1000)
    event = {
        "sender": {"id": thread.client_id},
        "recipient": {"id": thread.account_id},
        "timestamp": timestamp,
        **event,
    }
    return {
        "object": "instagram" if thread.channel is Channel.INSTAGRAM else "page",
        "entry": [{"id": thread.account_id, "time": timestamp, "messaging": [event]}],
    }


def build_messenger_content(message: ChannelMessage) -> JsonObject:
    content: JsonObject = {"mid": message.id}
    if message.text:
        content["text"] = message.text
    if message.file is not None:
        attachment_type = "file" if message.kind == "document" else message.kind
        content["attachments"] = [{"type": attachment_type, "payload": {"url": message.file.url}}]
    return content


def build_client_message_webhook(message: ChannelMessage, client_name: str) -> JsonObject:
    thread = message.thread
    if thread.channel is not Channel.WHATSAPP:
        return build_messenger_webhook(
            thread,
            {"timestamp": get_timestamp_ms(message), "message": build_messenger_content(message)},
        )

    content: JsonObject = {"body": message.text}
    if message.file is not None:
        content = {"id": message.file.id, "mime_type": message.file.mime_type}
        if message.text:
            content["caption"] = message.text
        if message.kind == "document":
            content["filename"] = message.file_name
    item: JsonObject = {
        "from": thread.client_id,
        "id": message.id,
        "timestamp": str(int(message.sent_at.timestamp())),
        "type": message.kind,
        message.kind: content,
    }
    contact: JsonObject = {"profile": {"name": client_name}, "wa_id": thread.client_id}
    return build_whatsapp_webhook(thread.account_id, {"contacts": [contact], "messages": [item]})


def build_echo_webhook(message: ChannelMessage) -> JsonObject:
    thread = message.thread
    content: JsonObject = {**build_messenger_content(message), "is_echo": True}
    if message.callback_data and thread.channel is Channel.MESSENGER:
        content["metadata"] = message.callback_data
    parties: JsonObject = {
        "sender": {"id": thread.account_id},
        "recipient": {"id": thread.client_id},
    }
    return build_messenger_webhook(thread, {**parties, "message": content})


def build_status_webhook(
    message: ChannelMessage, status: str, error_code: int | None = None
) -> JsonObject:
    item: JsonObject = {
        "id": message.id,
        "status": status,
        "timestamp": str(int(get_current_time().timestamp())),
        "recipient_id": message.recipient_id,
    }
    if message.callback_data:
        item["biz_opaque_callback_data"] = message.callback_data
    if error_code is not None:
        item["errors"] = [{"code": error_code, "title": "Message failed"}]
    return build_whatsapp_webhook(message.thread.account_id, {"statuses": [item]})


def get_timestamp_ms(message: ChannelMessage) -> int:
    return int(message.sent_at.timestamp() * 1000)


def build_delivery_webhooks(message: ChannelMessage) -> list[JsonObject]:
    """Return what follows an accepted message. Instagram has no delivery receipt."""
    match message.thread.channel:
        case Channel.WHATSAPP:
            return [build_status_webhook(message, status) for status in ["sent", "delivered"]]
        case Channel.INSTAGRAM:
            return [build_echo_webhook(message)]
        case Channel.MESSENGER:
            delivery: JsonObject = {"mids": [message.id], "watermark": get_timestamp_ms(message)}
            receipt = build_messenger_webhook(message.thread, {"delivery": delivery})
            return [build_echo_webhook(message), receipt]


def build_read_webhook(message: ChannelMessage) -> JsonObject:
    thread = message.thread
    match thread.channel:
        case Channel.WHATSAPP:
            return build_status_webhook(message, "read")
        case Channel.INSTAGRAM:
            return build_messenger_webhook(thread, {"read": {"mid": message.id}})
        case Channel.MESSENGER:
            return build_messenger_webhook(
                thread, {"read": {"watermark": get_timestamp_ms(message)}}
            )


def build_webhook_headers(app_secret: str, body: bytes) -> dict[str, str]:
    signature = compute_signature(app_secret, body)
    return {"Content-Type": "application/json", SIGNATURE_HEADER: signature}


class HttpWebhookSender:
    """Posts webhooks in the background and retries failures, as Meta does."""

    def __init__(self, url: str, app_secret: str) -> None:
        self.url = url
        self.app_secret = app_secret
        self.client = httpx.Client()
        self.executor = ThreadPoolExecutor(max_workers=8)

    def send_webhook(self, webhook: JsonObject) -> None:
        self.executor.submit(self.post_with_retries, json.dumps(webhook).encode())

    def post_with_retries(self, body: bytes) -> None:
        headers = build_webhook_headers(self.app_secret, body)
        for delay_sec in ATTEMPT_DELAYS_SEC:
            time.sleep(delay_sec)
            with suppress(httpx.TransportError):
                if self.client.post(self.url, content=body, headers=headers).is_success:
                    return

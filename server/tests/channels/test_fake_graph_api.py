"""The other tests rely on the fake rejecting what Meta rejects."""

from datetime import timedelta

import pytest

from baton.channels.models import Channel
from baton.gateways.graph_api import GraphApiRejectionError, UploadFile
from dev.graph_api.records import ChannelMessage, Thread
from tests.support import media_files
from tests.support.clock import NOW


def build_whatsapp_body(text):
    return {
        "messaging_product": "whatsapp",
        "to": "+5531988124455",
        "type": "text",
        "text": {"body": text},
    }


def build_instagram_body(text, **fields):
    body = {"recipient": {"id": "7"}, "messaging_type": "RESPONSE", "message": {"text": text}}
    return {**body, **fields}


@pytest.mark.parametrize(
    "body",
    [
        build_whatsapp_body("a" * 4097),
        build_instagram_body("é" * 501),
        build_instagram_body("Hi", messaging_type="MESSAGE_TAG", tag="CONFIRMED_EVENT_UPDATE"),
    ],
)
def test_invalid_message_is_rejected(gateways, body):
    with pytest.raises(GraphApiRejectionError, match="code 100,"):
        gateways.graph_api.post_json("17841/messages", "token", body)


@pytest.mark.parametrize(
    ("create_file", "mime_type"),
    [
        (media_files.create_audio, "audio/mp4"),
        (lambda: media_files.create_video(bf="2"), "video/mp4"),
        (lambda: media_files.create_image(image_format="WEBP"), "image/webp"),
    ],
)
def test_unconverted_media_is_rejected(gateways, create_file, mime_type):
    files = {"file": UploadFile("file", create_file(), mime_type)}

    with pytest.raises(GraphApiRejectionError, match="code 131053,"):
        gateways.graph_api.post_files("1/media", "token", {"messaging_product": "whatsapp"}, files)


def test_whatsapp_reports_a_closed_window_by_webhook(gateways, fake_graph_api):
    thread = Thread(Channel.WHATSAPP, "1", "5531988124455")
    sent_at = NOW - timedelta(hours=24)
    fake_graph_api.threads[thread] = [ChannelMessage(thread, is_from_client=True, sent_at=sent_at)]

    gateways.graph_api.post_json("1/messages", "token", build_whatsapp_body("Hi"))

    [webhook] = fake_graph_api.pending_webhooks
    [status] = webhook["entry"][0]["changes"][0]["value"]["statuses"]
    assert status["errors"][0]["code"] == 131047

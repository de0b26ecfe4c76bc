from datetime import timedelta

import pytest

from baton.channels.models import Channel
from tests.support.clock import NOW
from tests.support.webhooks import get_messages

PLACE = {"latitude": -19.92, "longitude": -43.94, "name": "Aurora", "address": "Rua A, 10"}
CARD = {"name": {"formatted_name": "Davi"}, "phones": [{"phone": "+55 31 97700-1122"}]}


def build_attachment(attachment_type, name="1"):
    return {"type": attachment_type, "payload": {"url": f"https://cdn.test/{name}"}}


def get_contents():
    return [(message.kind, message.text) for message in get_messages()]


@pytest.mark.parametrize(
    ("message_type", "content", "expected"),
    [
        ("image", {"id": "1", "caption": "Meu dente"}, ("image", "Meu dente")),
        ("sticker", {"id": "1"}, ("image", None)),
        ("audio", {"id": "1", "voice": True}, ("audio", None)),
        ("video", {"id": "1"}, ("video", None)),
        ("document", {"id": "1", "caption": "Exame"}, ("document", "Exame")),
        ("location", PLACE, ("location", "Aurora\nRua A, 10")),
        ("contacts", [CARD], ("text", "Davi\n+55 31 97700-1122")),
        ("contacts", [{"vcard": "BEGIN:VCARD\r\nFN:Davi\r\nEND:VCARD"}], ("text", "Davi")),
        ("button", {"text": "Confirmar", "payload": "yes"}, ("text", "Confirmar")),
        ("interactive", {"button_reply": {"title": "Sim"}}, ("text", "Sim")),
        ("interactive", {"list_reply": {"title": "15:00"}}, ("text", "15:00")),
        ("interactive", {"nfm_reply": {"response_json": "{}"}}, ("unsupported", None)),
        ("poll", {"question": "?"}, ("unsupported", None)),
        ("image", {"caption": "No media id"}, ("image", "No media id")),
        ("location", {"latitude": "NaN", "longitude": 0}, ("unsupported", None)),
        ("text", ["malformed"], ("unsupported", None)),
    ],
)
def test_whatsapp_message_is_stored_as_its_kind(webhooks, message_type, content, expected):
    webhooks.send_whatsapp_message(message_type, content)

    assert get_contents() == [expected]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"text": "Lindo!", "reply_to": {"story": {"id": "1"}}}, [("text", "Lindo!")]),
        ({"quick_reply": {"payload": "YES"}}, [("text", "YES")]),
        ({"is_unsupported": True}, [("unsupported", None)]),
        ({"attachments": [{"type": "image", "payload": None}]}, [("image", None)]),
        ({"attachments": [build_attachment("ig_reel")]}, [("unsupported", "https://cdn.test/1")]),
        ({"attachments": [build_attachment("file")]}, [("document", None)]),
        (
            {"attachments": [build_attachment("image"), build_attachment("sticker")]},
            [("image", None)],
        ),
        (
            {"attachments": [build_attachment("story_mention")]},
            [("text", "Mentioned you in a story")],
        ),
        (
            {"text": "Quero igual", "attachments": [build_attachment("ig_post")]},
            [("unsupported", "Quero igual\nhttps://cdn.test/1")],
        ),
        ({"text": "Link", "attachments": [build_attachment("fallback")]}, [("text", "Link")]),
        (
            {"text": "Veja", "attachments": [build_attachment("image"), build_attachment("video")]},
            [("image", "Veja"), ("video", None)],
        ),
    ],
)
def test_instagram_message_is_stored_as_its_parts(webhooks, fields, expected):
    webhooks.send_messenger(Channel.INSTAGRAM, message={"mid": "m-1", **fields})

    assert get_contents() == expected


@pytest.mark.parametrize("channel", [Channel.INSTAGRAM, Channel.MESSENGER])
def test_photo_without_a_web_url_is_unavailable(webhooks, channel):
    attachment = {"type": "image", "payload": {"url": "not a URL"}}

    webhooks.send_messenger(channel, message={"mid": "m-1", "attachments": [attachment]})

    assert get_messages()[0].media.failure_reason == "unavailable"


def test_messenger_location_keeps_its_coordinates(webhooks):
    attachment = {"type": "location", "payload": {"coordinates": {"lat": -19.92, "long": -43.94}}}

    webhooks.send_messenger(message={"mid": "m-1", "attachments": [attachment]})

    assert (get_messages()[0].latitude, get_messages()[0].longitude) == (-19.92, -43.94)


def test_each_tap_on_a_button_is_a_message(webhooks, clock):
    for _ in range(2):
        webhooks.send_messenger(postback={"title": "Agendar", "payload": "BOOK"})
        clock.shift(timedelta(seconds=1))

    assert get_contents() == [("text", "Agendar")] * 2


def test_group_message_is_ignored(webhooks):
    webhooks.send_whatsapp_message(group_id="1203@g.us")

    assert get_messages() == []


def test_standby_message_is_ignored(webhooks):
    webhook = webhooks.build_messenger(message={"mid": "m-1", "text": "Oi"})
    webhook["entry"][0]["standby"] = webhook["entry"][0].pop("messaging")

    webhooks.send(webhook)

    assert get_messages() == []


def test_message_has_the_channel_timestamp(webhooks):
    sent_at = NOW - timedelta(hours=3)

    webhooks.send_whatsapp_message(timestamp=str(int(sent_at.timestamp())))

    assert get_messages()[0].sent_at == sent_at


@pytest.mark.parametrize("timestamp", [None, "soon", "0", "9" * 30])
def test_invalid_timestamp_becomes_the_current_time(webhooks, timestamp):
    webhooks.send_whatsapp_message(timestamp=timestamp)

    assert get_messages()[0].sent_at == NOW


def test_unstorable_characters_are_replaced(webhooks):
    webhooks.send_whatsapp_message("text", {"body": "a\x00b\ud83dc 😀"}, name="Mar\x00ina")

    assert get_contents() == [("text", "a\ufffdb\ufffdc 😀")]

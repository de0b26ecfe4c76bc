from baton.channels.models import Channel
from baton.media import processing
from baton.messages.schemas import MessageSchema
from dev.graph_api.app import EXPIRED_ACCESS_TOKEN
from tests.support import media_files
from tests.support.api_client import get_event_payloads
from tests.support.factories import get_channel_link
from tests.support.webhooks import get_messages


def get_only_message():
    [message] = get_messages()
    return MessageSchema.model_validate(message)


def send_attachment(webhooks, channel, url, attachment_type="image"):
    attachment = {"type": attachment_type, "payload": {"url": url}}
    webhooks.send_messenger(channel, message={"mid": "m-1", "attachments": [attachment]})


def test_voice_note_is_served_as_aac_with_its_duration(receive_whatsapp_file, anonymous_client):
    receive_whatsapp_file("audio", media_files.create_audio(12))

    message = get_only_message()
    response = anonymous_client.get(message.media_url)

    assert (message.duration_sec, response.mimetype) == (12, "audio/mp4")
    assert media_files.get_codec_names(response.data) == ["aac"]


def test_corrupt_voice_note_shows_an_error(receive_whatsapp_file):
    receive_whatsapp_file("audio", b"OggS" + bytes(500))

    media = get_only_message().media
    assert (media.state, media.failure_reason, media.url) == ("failed", "corrupt", None)


def test_finished_media_is_published(receive_whatsapp_file, staff_socket):
    receive_whatsapp_file("video", media_files.create_video())

    [payload] = get_event_payloads(staff_socket, "message.state")
    assert payload["media"].items() >= {"state": "ready", "width": 160, "height": 120}.items()


def test_pdf_opens_inline_under_its_name(receive_whatsapp_file, anonymous_client):
    receive_whatsapp_file("document", b"%PDF-1.7", filename='orçamento "1"\r\n.pdf')

    response = anonymous_client.get(get_only_message().media_url)

    assert response.mimetype == "application/pdf"
    assert response.headers["Content-Disposition"] == (
        "inline; filename*=UTF-8''or%C3%A7amento%20%221%22.pdf"
    )


def test_html_document_is_served_as_opaque_bytes(receive_whatsapp_file, anonymous_client):
    receive_whatsapp_file("document", b"<script>", filename="a.html", mime_type="text/html")

    response = anonymous_client.get(get_only_message().media_url)

    assert (response.mimetype, response.data) == ("application/octet-stream", b"<script>")


def test_messenger_photo_is_downloaded(webhooks, fake_graph_api):
    file = fake_graph_api.host_file(Channel.MESSENGER, media_files.create_image(), "image/jpeg")

    send_attachment(webhooks, Channel.MESSENGER, file.url)

    media = get_only_message().media
    assert (media.state, media.is_external, media.width) == ("ready", False, 80)


def test_instagram_photo_stays_on_its_cdn(webhooks, fake_graph_api, gateways):
    file = fake_graph_api.host_file(Channel.INSTAGRAM, media_files.create_image(), "image/jpeg")

    send_attachment(webhooks, Channel.INSTAGRAM, file.url)

    media = get_only_message().media
    assert (media.url, media.is_external) == (file.url, True)
    assert media_files.get_stored_file_names(gateways) == []


def test_file_on_another_origin_is_unavailable(webhooks, fake_graph_api):
    file = fake_graph_api.host_file(Channel.MESSENGER, media_files.create_image(), "image/jpeg")

    send_attachment(webhooks, Channel.MESSENGER, file.url.replace("graph.test", "other.test"))

    assert get_only_message().media.failure_reason == "unavailable"


def test_file_over_the_size_limit_is_not_stored(receive_whatsapp_file, gateways, monkeypatch):
    monkeypatch.setattr(processing, "MAX_INBOUND_BYTES", 1000)

    receive_whatsapp_file("document", bytes(1001))

    assert get_only_message().media.failure_reason == "too_large"
    assert media_files.get_stored_file_names(gateways) == []


def test_failed_download_is_retried(receive_whatsapp_file, fake_graph_api, task_queue, clock):
    fake_graph_api.is_reachable = False
    receive_whatsapp_file("image", media_files.create_image())
    fake_graph_api.is_reachable = True

    clock.shift(processing.RETRY_DELAYS[0])
    task_queue.run_due_tasks()

    assert get_only_message().media.state == "ready"


def test_token_rejected_by_a_download_disconnects_the_link(receive_whatsapp_file, business):
    link = get_channel_link(business, Channel.WHATSAPP)
    link.access_token = EXPIRED_ACCESS_TOKEN

    receive_whatsapp_file("image", media_files.create_image())

    assert not link.is_connected


def test_download_fails_after_its_last_retry(
    receive_whatsapp_file, fake_graph_api, task_queue, clock
):
    fake_graph_api.is_reachable = False
    receive_whatsapp_file("image", media_files.create_image())

    for delay in processing.RETRY_DELAYS:
        clock.shift(delay)
        task_queue.run_due_tasks()

    assert get_only_message().media.failure_reason == "unavailable"

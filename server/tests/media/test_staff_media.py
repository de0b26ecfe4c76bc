from datetime import timedelta

import pytest

from baton.channels.models import Channel
from baton.media.processing import ATTEMPT_TIMEOUT, start_attempt
from baton.messages.dispatch import MEDIA_WAIT_TIMEOUT
from dev.graph_api.webhooks import build_status_webhook
from tests.support import media_files


@pytest.fixture
def stalled_message(send_staff_file, task_queue):
    """A queued photo whose conversion has lost its worker."""
    message = send_staff_file(media_files.create_image())
    start_attempt(message.media_id)
    task_queue.queued_tasks.clear()
    return message


@pytest.mark.parametrize("channel", Channel)
def test_recording_reaches_the_channel_as_aac_in_mp4(
    send_staff_file, fake_graph_api, task_queue, channel
):
    send_staff_file(media_files.create_audio(6, "webm"), channel)

    task_queue.run_due_tasks()

    [sent_message] = fake_graph_api.get_sent_messages()
    assert sent_message.file.mime_type == "audio/mp4"
    assert media_files.get_codec_names(sent_message.file.content) == ["aac"]


@pytest.mark.parametrize("channel", Channel)
@pytest.mark.parametrize(
    ("create_file", "expected_type"),
    [
        (lambda: media_files.create_image(image_format="WEBP"), "image/jpeg"),
        (lambda: media_files.create_video("mov"), "video/mp4"),
    ],
)
def test_photo_and_video_reach_the_channel_converted(
    send_staff_file, fake_graph_api, task_queue, channel, create_file, expected_type
):
    send_staff_file(create_file(), channel)

    task_queue.run_due_tasks()

    assert fake_graph_api.get_sent_messages()[0].file.mime_type == expected_type


def test_caption_is_sent_with_a_whatsapp_photo(send_staff_file, fake_graph_api, task_queue):
    send_staff_file(media_files.create_image(), text="Our entrance")

    task_queue.run_due_tasks()

    assert [message.text for message in fake_graph_api.get_sent_messages()] == ["Our entrance"]


def test_failure_receipt_fails_an_accepted_video(
    send_staff_file, fake_graph_api, task_queue, webhooks
):
    message = send_staff_file(media_files.create_video())
    task_queue.run_due_tasks()

    webhooks.send(build_status_webhook(fake_graph_api.get_sent_messages()[0], "failed", 131053))

    assert (message.delivery_state, message.failure_reason) == ("failed", "media_rejected")


def test_corrupt_upload_fails_its_message(send_staff_file, task_queue):
    message = send_staff_file(media_files.create_image((800, 600))[:1000])

    task_queue.run_due_tasks()

    assert (message.failure_reason, message.media.failure_reason) == ("media_rejected", "corrupt")


def test_conversion_restarts_after_its_worker_is_lost(stalled_message, task_queue, clock):
    clock.shift(ATTEMPT_TIMEOUT + timedelta(minutes=1))
    task_queue.run_task("media.requeue_stale_media")
    task_queue.run_due_tasks()

    assert stalled_message.delivery_state == "sent"


def test_stalled_conversion_stops_blocking_later_messages(
    stalled_message, staff_client, fake_graph_api, task_queue, clock
):
    staff_client.post(
        f"/api/v1/conversations/{stalled_message.conversation_id}/messages",
        json={"idempotencyKey": "key-2", "kind": "text", "text": "Até amanhã!"},
    )

    clock.shift(MEDIA_WAIT_TIMEOUT)
    task_queue.run_due_tasks()

    assert stalled_message.failure_reason == "media_not_ready"
    assert [message.text for message in fake_graph_api.get_sent_messages()] == ["Até amanhã!"]


@pytest.mark.parametrize(
    ("upload_seconds", "expected_state", "expected_sent_count"),
    [(100, "sent", 1), (101, "pending", 0)],
)
def test_photo_is_sent_only_if_its_upload_leaves_time_in_the_lease(
    send_staff_file,
    fake_graph_api,
    task_queue,
    clock,
    monkeypatch,
    upload_seconds,
    expected_state,
    expected_sent_count,
):
    post_files = fake_graph_api.client.post_files

    def post_files_slowly(*args):
        clock.shift(timedelta(seconds=upload_seconds))
        return post_files(*args)

    monkeypatch.setattr(fake_graph_api.client, "post_files", post_files_slowly)
    message = send_staff_file(media_files.create_image())

    task_queue.run_due_tasks()

    assert message.delivery_state == expected_state
    assert len(fake_graph_api.get_sent_messages()) == expected_sent_count

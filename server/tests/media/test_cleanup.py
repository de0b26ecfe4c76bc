from datetime import timedelta

import pytest

from baton.core.database import db
from baton.core.transactions import commit_transaction
from baton.media.cleanup import schedule_client_media_deletion
from tests.support.media_files import create_image, get_stored_file_names, upload_file
from tests.support.webhooks import get_clients, get_messages

CONVERTED_FILE_NAMES = ["image.jpg", "thumbnail.jpg"]


@pytest.fixture
def run_cleanup_after(task_queue, clock):
    def run_cleanup(delay):
        task_queue.run_due_tasks()
        clock.shift(delay)
        task_queue.run_task("media.enqueue_due_cleanups")
        task_queue.run_due_tasks()

    return run_cleanup


def erase_only_client():
    [client] = get_clients()
    schedule_client_media_deletion(client)
    db.session.delete(client)


@pytest.mark.parametrize(("days", "expected_names"), [(6, CONVERTED_FILE_NAMES), (7, [])])
def test_unsent_upload_is_deleted_after_seven_days(
    staff_client, gateways, run_cleanup_after, days, expected_names
):
    upload_file(staff_client, create_image())

    run_cleanup_after(timedelta(days=days))

    assert get_stored_file_names(gateways) == expected_names


def test_sent_upload_is_kept(send_staff_file, gateways, run_cleanup_after):
    send_staff_file(create_image())

    run_cleanup_after(timedelta(days=8))

    assert get_stored_file_names(gateways) == CONVERTED_FILE_NAMES


def test_photo_that_the_client_deletes_is_removed(receive_whatsapp_file, webhooks, gateways):
    receive_whatsapp_file("image", create_image())
    message_id = get_messages()[0].channel_message_id

    webhooks.send_whatsapp_message("revoke", {"original_message_id": message_id})

    assert get_stored_file_names(gateways) == []


def test_erasing_a_client_removes_their_files(receive_whatsapp_file, gateways, task_queue):
    receive_whatsapp_file("image", create_image())

    erase_only_client()
    task_queue.run_due_tasks()

    assert get_stored_file_names(gateways) == []


def test_erasure_survives_a_lost_task(
    receive_whatsapp_file, gateways, task_queue, run_cleanup_after
):
    receive_whatsapp_file("image", create_image())
    erase_only_client()
    commit_transaction()
    task_queue.queued_tasks.clear()

    run_cleanup_after(timedelta(minutes=5))

    assert get_stored_file_names(gateways) == []

from datetime import timedelta
from functools import partial

import pytest

from baton.channels.webhooks import processing
from baton.channels.webhooks.actions import delete_client_webhook_events, replay_webhook_event
from dev.graph_api.webhooks import build_whatsapp_webhook
from tests.support.concurrency import run_concurrently
from tests.support.factories import get_channel_link
from tests.support.graph_api import post_webhook
from tests.support.webhooks import (
    build_whatsapp_message,
    get_clients,
    get_messages,
    get_webhook_events,
)


def build_texts(*bodies):
    return [build_whatsapp_message("text", {"body": body}) for body in bodies]


def get_event_states():
    return [event.state for event in get_webhook_events()]


def raise_runtime_error(link, event):
    raise RuntimeError("connection lost")


def test_malformed_event_does_not_block_its_batch(webhooks):
    first, last = build_texts("First", "Last")

    webhooks.send_whatsapp(messages=[first, {"type": "text"}, 7, last])

    assert [message.text for message in get_messages()] == ["First", "Last"]
    assert get_event_states() == ["processed", "failed", "failed", "processed"]


def test_malformed_entry_does_not_block_the_other_entries(webhooks):
    webhook = webhooks.build_whatsapp(messages=build_texts("Oi"))
    webhook["entry"].insert(0, {"changes": "none"})

    webhooks.send(webhook)

    assert get_event_states() == ["failed", "processed"]


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\x00", b"[]", b'{"object": "user"}', pytest.param(b"[" * 100_000, id="deep")],
)
def test_malformed_body_is_acknowledged_and_stored_with_its_cause(webhooks, body):
    webhooks.send(body)

    [event] = get_webhook_events()
    assert (event.state, bool(event.payload), bool(event.last_error)) == ("failed", True, True)


def test_each_sender_of_a_batch_gets_their_own_name(webhooks):
    names = {"5531988120001": "Ana", "5531988120002": "Bia"}

    webhooks.send_whatsapp(
        contacts=[{"wa_id": wa_id, "profile": {"name": name}} for wa_id, name in names.items()],
        messages=[build_whatsapp_message(sender=wa_id) for wa_id in reversed(names)],
    )

    assert {client.phone[1:]: client.name for client in get_clients()} == names


def test_concurrent_workers_keep_a_senders_order(webhooks, task_queue):
    bodies = [str(index) for index in range(6)]
    post_webhook(webhooks.build_whatsapp(messages=build_texts(*bodies)))
    tasks = task_queue.celery_app.tasks

    run_concurrently(
        *[partial(tasks[task.name], *task.args) for task in reversed(task_queue.queued_tasks)]
    )

    assert [message.text for message in get_messages()] == bodies


def test_event_whose_task_was_lost_is_enqueued_again(webhooks, task_queue, clock):
    post_webhook(webhooks.build_whatsapp(messages=build_texts("Oi")))
    task_queue.queued_tasks.clear()

    clock.shift(timedelta(seconds=30))
    task_queue.run_task("channels.requeue_stale_webhook_events")
    task_queue.run_due_tasks()

    assert len(get_messages()) == 1


def test_unexpected_error_is_retried(webhooks, monkeypatch, run_retries):
    with monkeypatch.context() as patch:
        patch.setattr(processing, "handle_inbound_event", raise_runtime_error)
        webhooks.send_whatsapp_message()

    run_retries(1)

    assert len(get_messages()) == 1


def test_persistent_error_ends_in_a_stored_failure(webhooks, monkeypatch, run_retries):
    monkeypatch.setattr(processing, "handle_inbound_event", raise_runtime_error)
    webhooks.send_whatsapp_message()

    run_retries(18 * 60)

    [event] = get_webhook_events()
    assert (event.state, event.last_error) == ("failed", "RuntimeError: connection lost")


def test_event_for_an_unlinked_account_fails_with_that_cause(webhooks):
    webhooks.send(build_whatsapp_webhook("404", {"messages": build_texts("Oi")}))

    assert get_webhook_events()[0].last_error == "ValueError: no whatsapp link has account_id 404"


def test_failed_event_can_be_replayed(webhooks, business, task_queue):
    webhooks.send(build_whatsapp_webhook("404", {"messages": build_texts("Oi")}))
    get_channel_link(business).account_id = "404"

    replay_webhook_event(get_webhook_events()[0])
    task_queue.run_due_tasks()

    assert [message.text for message in get_messages()] == ["Oi"]


def test_processed_event_holds_no_personal_data(webhooks):
    webhooks.send_whatsapp_message()

    [event] = get_webhook_events()
    assert (event.payload, event.contact_id) == (None, None)


def test_retention_deletes_only_processed_events(webhooks, task_queue, clock):
    webhooks.send_whatsapp(messages=[*build_texts("Oi"), {"type": "text"}])

    clock.shift(timedelta(days=9))
    task_queue.run_task("channels.delete_processed_webhook_events")

    assert get_event_states() == ["failed"]


def test_erasure_deletes_the_clients_failed_events(webhooks):
    webhooks.send_whatsapp_message()
    webhooks.send_whatsapp_message(id=None)

    delete_client_webhook_events(get_clients()[0])

    assert get_event_states() == ["processed"]

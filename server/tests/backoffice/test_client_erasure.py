from datetime import timedelta

import pytest
from sqlalchemy import select

from baton.channels.webhooks.models import WebhookEvent
from baton.clients.models import Client
from baton.core.database import db
from baton.gateways.storage import StorageError
from baton.media.models import Media, MediaKind, MediaState
from tests.support.database_snapshot import take_snapshot
from tests.support.devices import Device
from tests.support.factories import BookingFactory, ClientFactory, MessageFactory
from tests.support.webhooks import get_webhook_events


def test_search_finds_typed_phone_in_chosen_business(provider_client, business):
    ClientFactory(business=business, name="Marina Queiroz", phone="+5531988124455")
    ClientFactory(name="Davi Queiroz", phone="+5531988124455")

    query = {"business_id": business.id, "search": "(31) 98812-4455"}
    page = provider_client.get("/admin/clients/", query_string=query).text

    assert "Marina Queiroz" in page
    assert "Davi Queiroz" not in page


def test_erasure_leaves_no_personal_data(
    post_form, webhooks, professional, agent_client, staff_client
):
    webhooks.send_whatsapp_message("text", {"body": "My tooth hurts"})
    [conversation] = staff_client.get("/api/v1/conversations").json["items"]
    escalation = {"reason": "Pain", "summary": "My tooth hurts"}
    agent_client.post(f"/api/v1/agent/conversations/{conversation['id']}/escalate", json=escalation)
    client = db.session.scalars(select(Client)).one()
    BookingFactory(professional=professional, client=client, attendee_name="Davi Queiroz")
    personal_values = [client.name, client.phone[-8:], "My tooth hurts", "Davi Queiroz"]

    post_form(f"/clients/{client.id}/erase")

    database_text = str(take_snapshot())
    assert [value for value in personal_values if value in database_text] == []


def test_erasure_deletes_emails_that_name_the_client(
    post_form, driver, conversation, task_queue, clock, gateways
):
    driver.escalate_conversation()
    clock.shift(timedelta(minutes=5))
    task_queue.run_task("notifications.email_unacknowledged_waits")
    task_queue.run_due_tasks()
    [email] = gateways.mail.messages

    post_form(f"/clients/{conversation.client_id}/erase")

    assert email.subject not in str(take_snapshot())


def test_erasure_withdraws_displayed_notifications(post_form, driver, conversation, staff):
    device = Device(staff)
    driver.escalate_conversation()
    [notification] = device.get_notifications()

    post_form(f"/clients/{conversation.client_id}/erase")

    assert device.get_withdrawn_ids() == [notification["id"]]


def test_erasure_deletes_unprocessed_events_from_the_clients_phone(post_form, business, webhooks):
    client = ClientFactory(business=business, phone="+5531988124455")
    account_id = webhooks.get_account_id()
    db.session.add(WebhookEvent(fingerprint="1", account_id=account_id, contact_id="5531988124455"))

    post_form(f"/clients/{client.id}/erase")

    assert get_webhook_events() == []


def test_erasure_deletes_media_files(post_form, conversation, gateways, task_queue, tmp_path):
    media = Media(
        business_id=conversation.business_id, kind=MediaKind.IMAGE, state=MediaState.READY
    )
    MessageFactory(conversation=conversation, media=media)
    storage_key = f"{media.key_prefix}photo.jpg"
    (tmp_path / "photo.jpg").write_bytes(b"photo")
    gateways.file_storage.save_file(storage_key, tmp_path / "photo.jpg")

    post_form(f"/clients/{conversation.client_id}/erase")
    task_queue.run_due_tasks()

    with pytest.raises(StorageError):
        gateways.file_storage.read_file(storage_key)


def test_erasure_keeps_other_clients(post_form, business):
    erased_client, other_client = ClientFactory.create_batch(2, business=business)

    post_form(f"/clients/{erased_client.id}/erase")

    assert db.session.scalars(select(Client.id)).all() == [other_client.id]

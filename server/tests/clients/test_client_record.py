from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from tests.support.api_client import get_event_payloads
from tests.support.bookings import MARINA_PHONE
from tests.support.clock import NOW
from tests.support.factories import BookingFactory, ClientFactory, ConversationFactory


@pytest.fixture
def marina(business):
    return ClientFactory(
        business=business, name="Marina Queiroz", phone=MARINA_PHONE, note="Prefers afternoons."
    )


def upsert_client(api_client, name, phone):
    return api_client.post("/api/v1/clients", json={"name": name, "phone": phone})


def update_client(api_client, client, **fields):
    return api_client.patch(f"/api/v1/clients/{client.id}", json=fields)


def create_past_booking(professional, client, days_ago, status=BookingStatus.ATTENDED):
    start = NOW - timedelta(days=days_ago)
    return BookingFactory(professional=professional, client=client, start=start, status=status)


def test_upsert_creates_a_client_with_an_e164_phone(staff_client):
    client = upsert_client(staff_client, "Marina Queiroz", "0 21 31 98812-4455").json

    assert (client["name"], client["phone"]) == ("Marina Queiroz", MARINA_PHONE)


def test_upsert_never_renames_a_client(staff_client, marina):
    client = upsert_client(staff_client, "Davi Queiroz", "(31) 98812-4455").json

    assert (client["id"], client["name"]) == (str(marina.id), "Marina Queiroz")


def test_upsert_keeps_argentine_variants_apart(staff_client, business):
    mobile_client = ClientFactory(business=business, phone="+5491141237788")

    client = upsert_client(staff_client, "Lautaro Paz", "+54 11 4123-7788").json

    assert client["id"] != str(mobile_client.id)


def test_record_counts_attendance(staff_client, professional, marina):
    create_past_booking(professional, marina, 1)
    create_past_booking(professional, marina, 2)
    create_past_booking(professional, marina, 3, BookingStatus.NO_SHOW)
    create_past_booking(professional, marina, 4, BookingStatus.CANCELLED)

    record = staff_client.get(f"/api/v1/clients/{marina.id}").json

    assert (record["attendedCount"], record["noShowCount"]) == (2, 1)


def test_record_lists_bookings_latest_first(staff_client, professional, marina):
    older = create_past_booking(professional, marina, 2)
    newer = create_past_booking(professional, marina, 1)

    record = staff_client.get(f"/api/v1/clients/{marina.id}").json

    assert [booking["id"] for booking in record["bookings"]] == [str(newer.id), str(older.id)]


def test_record_lists_channels_and_conversations(staff_client, business, marina):
    conversation = ConversationFactory(business=business, client=marina)

    record = staff_client.get(f"/api/v1/clients/{marina.id}").json

    assert record["channelIds"] == [{"channel": "whatsapp", "externalId": "5531988124455"}]
    assert [row["id"] for row in record["conversations"]] == [str(conversation.id)]


def test_update_changes_only_the_given_fields(staff_client, marina):
    update_client(staff_client, marina, name="Marina Costa")

    assert marina.name == "Marina Costa"
    assert (marina.phone, marina.note) == (MARINA_PHONE, "Prefers afternoons.")


def test_update_normalizes_the_phone(staff_client, marina):
    update_client(staff_client, marina, phone="(11) 95550-0142")

    assert marina.phone == "+5511955500142"


def test_update_accepts_an_unchanged_phone_that_fails_validation(staff_client, business):
    client = ClientFactory(business=business, phone="+15550001234")

    response = update_client(staff_client, client, name="Sam Reed", phone="+15550001234")

    assert response.status_code == 200


def test_empty_note_removes_the_note(staff_client, marina):
    update_client(staff_client, marina, note=" ")

    assert marina.note is None


def test_update_to_a_used_phone_names_its_owner(staff_client, business, marina):
    sender = ClientFactory(business=business, phone=None)

    response = update_client(staff_client, sender, phone="(31) 98812-4455")

    assert (response.status_code, response.json["code"]) == (409, "phone_in_use")
    assert response.json["details"]["client"]["id"] == str(marina.id)


def test_update_is_published(staff_client, staff_socket, marina):
    update_client(staff_client, marina, name="Marina Costa")

    [payload] = get_event_payloads(staff_socket, "client.updated")
    assert payload["name"] == "Marina Costa"

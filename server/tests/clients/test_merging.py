from datetime import timedelta

import pytest

from baton.channels.models import Channel
from baton.clients.models import Client
from baton.messages.models import Message
from tests.support.api_client import get_event_payloads
from tests.support.bookings import MARINA_PHONE, count_rows
from tests.support.clock import NOW
from tests.support.factories import (
    BookingFactory,
    ClientFactory,
    ConversationFactory,
    MessageFactory,
)

LAST_WEEK = NOW - timedelta(days=7)


@pytest.fixture
def target(business):
    return ClientFactory(business=business, phone=MARINA_PHONE, is_lead=True, source="whatsapp")


@pytest.fixture
def duplicate(business):
    return ClientFactory(
        business=business, name="mari.q", phone=None, is_lead=True, source="Whitening", ad_id="71"
    )


@pytest.fixture
def conversation(business, duplicate):
    return ConversationFactory(business=business, client=duplicate, channel=Channel.INSTAGRAM)


def merge_clients(api_client, duplicate, target):
    body = {"targetClientId": str(target.id)}
    return api_client.post(f"/api/v1/clients/{duplicate.id}/merge", json=body)


def test_merge_leaves_only_the_target(staff_client, duplicate, target):
    record = merge_clients(staff_client, duplicate, target).json

    assert (record["name"], record["phone"]) == ("Marina Queiroz", MARINA_PHONE)
    assert count_rows(Client) == 1


def test_merge_keeps_conversations_and_messages(staff_client, duplicate, target, conversation):
    MessageFactory(conversation=conversation)

    merge_clients(staff_client, duplicate, target)

    assert conversation.client == target
    assert count_rows(Message) == 1


@pytest.mark.usefixtures("conversation")
def test_merge_keeps_the_channel_ids_of_both(staff_client, business, duplicate, target):
    ConversationFactory(business=business, client=target)

    record = merge_clients(staff_client, duplicate, target).json

    assert sorted(row["channel"] for row in record["channelIds"]) == ["instagram", "whatsapp"]


def test_merge_keeps_bookings(staff_client, professional, duplicate, target):
    booking = BookingFactory(professional=professional, client=duplicate)

    record = merge_clients(staff_client, duplicate, target).json

    assert [row["id"] for row in record["bookings"]] == [str(booking.id)]


def test_merge_clears_an_attendee_who_is_the_target(staff_client, professional, duplicate, target):
    booking = BookingFactory(professional=professional, client=duplicate, attendee_name=target.name)

    merge_clients(staff_client, duplicate, target)

    assert booking.attendee_name is None


def test_merge_joins_the_notes(staff_client, duplicate, target):
    target.note = "Prefers afternoons."
    duplicate.note = "Asked about prices."

    merge_clients(staff_client, duplicate, target)

    assert target.note == "Prefers afternoons.\n\nAsked about prices."


def test_merge_keeps_a_reminder_opt_out(staff_client, duplicate, target):
    duplicate.reminders_opted_out = True

    merge_clients(staff_client, duplicate, target)

    assert target.reminders_opted_out


def test_merge_takes_the_source_of_an_earlier_duplicate(staff_client, duplicate, target):
    duplicate.created_at = LAST_WEEK

    merge_clients(staff_client, duplicate, target)

    assert (target.source, target.ad_id, target.created_at) == ("Whitening", "71", LAST_WEEK)


def test_merge_keeps_the_source_of_an_earlier_target(staff_client, duplicate, target):
    target.created_at = LAST_WEEK

    merge_clients(staff_client, duplicate, target)

    assert (target.source, target.ad_id, target.created_at) == ("whatsapp", None, LAST_WEEK)


def test_lead_merged_into_a_staff_created_client_stays_a_lead(staff_client, business, duplicate):
    target = ClientFactory(business=business, is_lead=False, created_at=LAST_WEEK)

    merge_clients(staff_client, duplicate, target)

    assert (target.is_lead, target.source, target.created_at) == (True, "Whitening", NOW)


@pytest.mark.usefixtures("conversation")
def test_merge_publishes_the_moved_conversation(staff_client, staff_socket, duplicate, target):
    merge_clients(staff_client, duplicate, target)

    [payload] = get_event_payloads(staff_socket, "conversation.updated")
    assert payload["client"]["id"] == str(target.id)


def test_merge_publishes_the_deleted_id(staff_client, staff_socket, duplicate, target):
    duplicate_id = str(duplicate.id)

    merge_clients(staff_client, duplicate, target)

    [payload] = get_event_payloads(staff_socket, "client.merged")
    assert (payload["duplicateId"], payload["id"]) == (duplicate_id, str(target.id))


def test_client_cannot_be_merged_into_itself(staff_client, target):
    assert merge_clients(staff_client, target, target).status_code == 422


def test_target_must_have_a_phone(staff_client, duplicate, target):
    assert merge_clients(staff_client, duplicate=target, target=duplicate).status_code == 422


def test_agent_cannot_merge(agent_client, duplicate, target):
    assert merge_clients(agent_client, duplicate, target).status_code == 401

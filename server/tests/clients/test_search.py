from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from tests.support.bookings import MARINA_PHONE
from tests.support.clock import NOW
from tests.support.factories import BookingFactory, ClientFactory, ConversationFactory


@pytest.fixture
def marina(business):
    ClientFactory(business=business, name="Caio Lopes")
    return ClientFactory(business=business, name="Marina Conceição Queiroz", phone=MARINA_PHONE)


def list_clients(api_client, **query):
    return api_client.get("/api/v1/clients", query_string=query).json


def get_suggestion(api_client, phone):
    response = api_client.get("/api/v1/clients/lookup", query_string={"phone": phone})
    return response.json["suggestion"]


@pytest.mark.parametrize("search", ["MARINA", "conceicao", "Queiróz", "queiroz  mar"])
def test_search_matches_name_in_any_form(staff_client, marina, search):
    page = list_clients(staff_client, search=search)

    assert [client["id"] for client in page["items"]] == [str(marina.id)]


@pytest.mark.parametrize(
    "search", ["8812-4455", "+55 31 9", "(31) 98812", "031 98812 4455", "31 8812-4455"]
)
def test_search_matches_phone_in_any_form(staff_client, marina, search):
    page = list_clients(staff_client, search=search)

    assert [client["id"] for client in page["items"]] == [str(marina.id)]


@pytest.mark.usefixtures("marina")
@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_treats_like_metacharacters_as_text(staff_client, business, search):
    client = ClientFactory(business=business, name=f"lu{search}souza")

    page = list_clients(staff_client, search=search)

    assert [row["id"] for row in page["items"]] == [str(client.id)]


def test_pages_list_each_client_once(staff_client, business):
    clients = ClientFactory.create_batch(51, business=business)

    first_page = list_clients(staff_client)
    second_page = list_clients(staff_client, cursor=first_page["nextCursor"])

    listed_ids = [client["id"] for client in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(client.id) for client in clients)
    assert second_page["nextCursor"] is None


def test_result_carries_the_next_scheduled_booking(staff_client, professional, marina):
    day = timedelta(days=1)
    fields = {"professional": professional, "client": marina}
    BookingFactory(**fields, start=NOW - day)
    BookingFactory(**fields, start=NOW + day, status=BookingStatus.CANCELLED)
    next_booking = BookingFactory(**fields, start=NOW + 2 * day)
    BookingFactory(**fields, start=NOW + 3 * day)

    [client] = list_clients(staff_client, search="marina")["items"]

    assert client["nextBooking"]["id"] == str(next_booking.id)


def test_lookup_suggests_the_client_with_the_typed_phone(staff_client, professional, marina):
    BookingFactory(professional=professional, client=marina, status=BookingStatus.ATTENDED)

    assert get_suggestion(staff_client, "(31) 98812-4455") == {
        "id": str(marina.id),
        "name": marina.name,
        "phone": MARINA_PHONE,
        "isExactMatch": True,
        "attendedCount": 1,
    }


@pytest.mark.usefixtures("marina")
@pytest.mark.parametrize("phone", ["(31) 98812", "(31) 98812-9999"])
def test_lookup_suggests_nobody_for_a_partial_or_unknown_phone(staff_client, phone):
    assert get_suggestion(staff_client, phone) is None


def test_lookup_suggests_the_argentine_variant_as_inexact(staff_client, business):
    client = ClientFactory(business=business, phone="+5491141237788")

    suggestion = get_suggestion(staff_client, "+54 11 4123-7788")

    assert (suggestion["id"], suggestion["isExactMatch"]) == (str(client.id), False)


def test_result_lists_the_channel_ids(staff_client, business):
    identity = ConversationFactory(business=business, client__name="Zoe Park").client_identity

    [client] = staff_client.get("/api/v1/clients?search=zoe").json["items"]

    assert client["channelIds"] == [{"channel": "whatsapp", "externalId": identity.external_id}]

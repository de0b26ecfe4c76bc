from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from baton.channels.models import Channel
from baton.conversations.models import ConversationHandler, ConversationStatus
from baton.core.transactions import commit_transaction
from tests.support.clock import NOW, parse_local_time
from tests.support.conversation_driver import create_media
from tests.support.factories import BookingFactory, ConversationFactory, MessageFactory, UserFactory
from tests.support.query_count import count_queries

URL = "/api/v1/conversations"


def list_client_names(staff_client, **query):
    items = staff_client.get(URL, query_string=query).json["items"]
    return [item["client"]["name"] for item in items]


@pytest.mark.parametrize(
    ("filter_name", "expected_names"),
    [
        ("all", {"Agent", "Waiting", "Human", "Closed"}),
        ("", {"Agent", "Waiting", "Human", "Closed"}),
        ("waiting", {"Waiting"}),
        ("human", {"Human"}),
        ("agent", {"Agent", "Waiting"}),
        ("closed", {"Closed"}),
    ],
)
def test_filter_selects_conversations(staff_client, business, filter_name, expected_names):
    ConversationFactory(business=business, client__name="Agent")
    ConversationFactory(
        business=business, client__name="Waiting", status=ConversationStatus.WAITING
    )
    ConversationFactory(business=business, client__name="Human", handler=ConversationHandler.HUMAN)
    ConversationFactory(business=business, client__name="Closed", status=ConversationStatus.CLOSED)

    assert set(list_client_names(staff_client, filter=filter_name)) == expected_names


def test_list_is_sorted_by_last_message(staff_client, business):
    yesterday = NOW - timedelta(days=1)
    ConversationFactory(business=business, client__name="Newer")
    ConversationFactory(business=business, client__name="Older", last_message_at=yesterday)

    assert list_client_names(staff_client) == ["Newer", "Older"]


@pytest.mark.parametrize("search", ["julia", "ALVES Júl", "8812-4455", "(31) 98812-4455"])
def test_search_ignores_case_accents_and_punctuation(staff_client, business, search):
    ConversationFactory(business=business)
    ConversationFactory(
        business=business, client__name="Júlia Alves", client__phone="+5531988124455"
    )

    assert list_client_names(staff_client, search=search) == ["Júlia Alves"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_treats_like_metacharacters_as_text(staff_client, conversation, search):
    assert list_client_names(staff_client, search=search) == []


def test_waiting_count_ignores_filter_and_search(staff_client, business):
    ConversationFactory.create_batch(2, business=business, status=ConversationStatus.WAITING)

    response = staff_client.get(URL, query_string={"filter": "closed", "search": "nobody"})

    assert response.json["waitingCount"] == 2


def test_list_excludes_other_businesses(staff_client):
    ConversationFactory(status=ConversationStatus.WAITING)

    assert staff_client.get(URL).json == {"items": [], "nextCursor": None, "waitingCount": 0}


def test_pages_cover_conversations_with_equal_timestamps_once(staff_client, business):
    ConversationFactory.create_batch(51, business=business)

    first_page = staff_client.get(URL).json
    second_page = staff_client.get(URL, query_string={"cursor": first_page["nextCursor"]}).json

    assert (len(first_page["items"]), len(second_page["items"])) == (50, 1)
    assert len({item["id"] for item in first_page["items"] + second_page["items"]}) == 51
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("query", [{"cursor": "abc"}, {"filter": "unread"}, {"search": "a\x00"}])
def test_list_rejects_invalid_query(staff_client, query):
    assert staff_client.get(URL, query_string=query).status_code == 422


def test_row_previews_start_of_last_message(driver, staff_client):
    driver.receive_client_text("a" * 1000)

    [row] = staff_client.get(URL).json["items"]

    assert row["lastMessage"]["sender"] == "client"
    assert row["lastMessage"]["text"] == "a" * 160


def test_query_count_does_not_depend_on_row_count(staff_client, business):
    empty_list_query_count = count_queries(staff_client, URL)
    for channel in Channel:
        conversation = ConversationFactory(
            business=business, channel=channel, assigned_user=UserFactory(business=business)
        )
        media = create_media(business)
        conversation.last_message = MessageFactory(conversation=conversation, media=media)
    commit_transaction()

    assert count_queries(staff_client, URL) == empty_list_query_count


def test_detail_has_start_of_next_scheduled_booking(driver, conversation, professional):
    booking_fields = {"professional": professional, "client": conversation.client}
    BookingFactory(**booking_fields, start=parse_local_time("07:00"))
    BookingFactory(
        **booking_fields, start=parse_local_time("09:00"), status=BookingStatus.CANCELLED
    )
    BookingFactory(**booking_fields, start=parse_local_time("10:00"))
    BookingFactory(**booking_fields, start=parse_local_time("11:00"))

    assert driver.get_conversation()["nextBookingStart"] == "2027-02-10T13:00:00Z"

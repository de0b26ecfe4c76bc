from datetime import timedelta

from baton.conversations.history import record_booking_event
from baton.conversations.models import ConversationEventKind
from baton.core.pagination import encode_cursor
from baton.core.transactions import commit_transaction
from tests.support.clock import NOW
from tests.support.conversation_driver import create_media
from tests.support.factories import (
    BookingFactory,
    ConversationEventFactory,
    MessageFactory,
    UserFactory,
)
from tests.support.query_count import count_queries


def get_page(driver, cursor=None):
    return driver.staff_client.get(f"{driver.url}/messages", query_string={"cursor": cursor}).json


def test_pages_list_messages_newest_first_without_gap(driver, conversation):
    for index in range(60):
        MessageFactory(conversation=conversation, text=str(index))

    first_page = get_page(driver)
    MessageFactory(conversation=conversation, text="Arrives between the two requests")
    second_page = get_page(driver, first_page["nextCursor"])

    assert [int(item["text"]) for item in first_page["items"]] == list(range(59, 9, -1))
    assert [int(item["text"]) for item in second_page["items"]] == list(range(9, -1, -1))
    assert second_page["nextCursor"] is None


def test_each_event_is_on_page_of_its_time_range(driver, conversation):
    for minute in range(60):
        MessageFactory(conversation=conversation, sent_at=NOW + timedelta(minutes=minute))
    for minute in [-5, 9, 10, 70]:
        ConversationEventFactory(
            conversation=conversation,
            kind=ConversationEventKind.NOTE,
            text=str(minute),
            created_at=NOW + timedelta(minutes=minute),
        )

    first_page = get_page(driver)
    second_page = get_page(driver, first_page["nextCursor"])

    assert [event["text"] for event in first_page["events"]] == ["70", "10"]
    assert [event["text"] for event in second_page["events"]] == ["9", "-5"]


def test_booking_event_describes_its_booking(driver, conversation, professional):
    booking = BookingFactory(professional=professional, service="Cleaning")

    record_booking_event(conversation, booking, user=None)

    [event] = driver.get_events()
    assert (event["kind"], event["booking"]["service"]) == ("booked", "Cleaning")
    assert event["booking"]["professionalName"] == "Dr. Paula"


def test_cursor_outside_bigint_range_is_rejected(driver):
    assert get_page(driver, encode_cursor(NOW, 2**70))["code"] == "invalid_cursor"


def test_query_count_does_not_depend_on_row_count(driver, staff_client, conversation, business):
    empty_page_query_count = count_queries(staff_client, f"{driver.url}/messages")
    for user in UserFactory.create_batch(3, business=business):
        MessageFactory(conversation=conversation, user=user, media=create_media(business))
        record_booking_event(conversation, BookingFactory(professional__business=business), user)
    commit_transaction()

    assert count_queries(staff_client, f"{driver.url}/messages") == empty_page_query_count

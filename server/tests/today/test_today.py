from datetime import timedelta

from baton.bookings.models import ActorKind, BookingStatus
from baton.channels.models import Channel
from baton.conversations.models import ConversationEventKind, ConversationStatus
from baton.messages.models import MessageSender
from tests.support.clock import NOW, parse_local_time
from tests.support.factories import (
    BookingFactory,
    BusinessFactory,
    ConversationEventFactory,
    ConversationFactory,
    MessageFactory,
    get_channel_link,
)
from tests.support.metric_data import create_conversation
from tests.support.query_count import count_queries

TODAY_URL = "/api/v1/today"


def get_ids(items):
    return [item["id"] for item in items]


def create_waiting_conversation(business, waiting_minutes=5):
    return ConversationFactory(
        business=business,
        client__is_lead=True,
        status=ConversationStatus.WAITING,
        needs_attention=True,
        waiting_since=NOW - timedelta(minutes=waiting_minutes),
    )


def create_item_for_each_section(business):
    conversation = create_waiting_conversation(business)
    conversation.last_message = MessageFactory(conversation=conversation)
    ConversationEventFactory(conversation=conversation, kind=ConversationEventKind.ESCALATED)
    ConversationFactory(business=business, status=ConversationStatus.CLOSED, is_missed=True)
    for start_time in ("07:00", "10:00"):
        BookingFactory(
            professional__business=business,
            start=parse_local_time(start_time),
            created_by=ActorKind.AGENT,
        )


def test_conversation_count_starts_at_midnight_in_the_business_timezone(staff_client, business):
    midnight = parse_local_time("00:00")
    create_conversation(business, sent_at=midnight)
    create_conversation(business, sent_at=midnight - timedelta(minutes=1))

    assert staff_client.get(TODAY_URL).json["conversationCount"] == 1


def test_conversation_count_requires_a_client_message(staff_client, business):
    MessageFactory(conversation__business=business, sender=MessageSender.AGENT)

    assert staff_client.get(TODAY_URL).json["conversationCount"] == 0


def test_escalated_conversation_is_not_handled_by_the_agent(staff_client, business):
    create_conversation(business)
    ConversationEventFactory(
        conversation=create_conversation(business), kind=ConversationEventKind.ESCALATED
    )

    today = staff_client.get(TODAY_URL).json

    assert (today["conversationCount"], today["agentHandledCount"]) == (2, 1)


def test_waiting_conversations_are_sorted_by_longest_wait(staff_client, business):
    shortest, longest = (create_waiting_conversation(business, minutes) for minutes in (2, 18))
    ConversationFactory(business=business)

    today = staff_client.get(TODAY_URL).json

    assert get_ids(today["waitingConversations"]) == [str(longest.id), str(shortest.id)]
    assert today["waitingCount"] == 2


def test_missed_conversation_is_listed(staff_client, business):
    missed = ConversationFactory(
        business=business, status=ConversationStatus.CLOSED, is_missed=True
    )

    assert get_ids(staff_client.get(TODAY_URL).json["missedConversations"]) == [str(missed.id)]


def test_missed_count_includes_conversations_past_the_list_limit(staff_client, business):
    ConversationFactory.create_batch(
        21, business=business, status=ConversationStatus.CLOSED, is_missed=True
    )

    today = staff_client.get(TODAY_URL).json

    assert (today["missedCount"], len(today["missedConversations"])) == (21, 20)


def test_missed_conversation_is_removed_once_opened(staff_client, business):
    missed = ConversationFactory(
        business=business, status=ConversationStatus.CLOSED, is_missed=True
    )

    staff_client.post(f"/api/v1/conversations/{missed.id}/read")

    assert staff_client.get(TODAY_URL).json["missedConversations"] == []


def test_scheduled_bookings_are_split_at_the_current_time(staff_client, professional):
    started = BookingFactory(professional=professional, start=NOW)
    upcoming = BookingFactory(professional=professional, start=parse_local_time("09:00"))
    BookingFactory(
        professional=professional, start=parse_local_time("07:00"), status=BookingStatus.ATTENDED
    )

    today = staff_client.get(TODAY_URL).json

    assert get_ids(today["unmarkedBookings"]) == [str(started.id)]
    assert get_ids(today["upcomingBookings"]) == [str(upcoming.id)]


def test_disconnected_channel_is_reported(staff_client, business):
    get_channel_link(business, Channel.INSTAGRAM).is_connected = False

    assert staff_client.get(TODAY_URL).json["disconnectedChannels"] == ["instagram"]


def test_another_business_does_not_affect_today(staff_client):
    empty_today = staff_client.get(TODAY_URL).json

    create_item_for_each_section(BusinessFactory())

    assert staff_client.get(TODAY_URL).json == empty_today


def test_query_count_does_not_grow_with_the_lists(staff_client, business):
    create_item_for_each_section(business)
    expected_count = count_queries(staff_client, TODAY_URL)

    create_item_for_each_section(business)

    assert count_queries(staff_client, TODAY_URL) == expected_count

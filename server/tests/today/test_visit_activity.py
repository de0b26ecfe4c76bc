from datetime import timedelta

import pytest

from baton.bookings.models import ActorKind, BookingStatus
from baton.conversations.models import ConversationEventKind
from baton.today.queries import SECTION_LIST_LIMIT
from tests.support.clock import NOW, parse_local_time
from tests.support.factories import (
    BookingFactory,
    ClientFactory,
    ConversationEventFactory,
    ConversationFactory,
)

LAST_SEEN_AT = NOW - timedelta(hours=3)
BEFORE_LAST_SEEN = LAST_SEEN_AT - timedelta(seconds=1)
ESCALATED = ConversationEventKind.ESCALATED


@pytest.fixture
def get_activity(staff, staff_client):
    staff.last_seen_at = LAST_SEEN_AT
    return lambda: staff_client.get("/api/v1/today").json["sinceLastVisit"]


def test_counts_only_leads_created_after_the_last_visit(get_activity, business):
    ClientFactory(business=business, name="New Lead", is_lead=True)
    ClientFactory(business=business, is_lead=True, created_at=BEFORE_LAST_SEEN)
    ClientFactory(business=business, is_lead=False)

    activity = get_activity()

    assert activity["leadCount"] == 1
    assert [lead["name"] for lead in activity["leads"]] == ["New Lead"]


def test_lead_links_to_its_conversation(get_activity, business):
    conversation = ConversationFactory(business=business, client__is_lead=True)

    assert get_activity()["leads"][0]["conversationId"] == str(conversation.id)


def test_lead_count_is_not_limited_by_the_list(get_activity, business):
    ClientFactory.create_batch(SECTION_LIST_LIMIT + 1, business=business, is_lead=True)

    activity = get_activity()

    assert activity["leadCount"] == SECTION_LIST_LIMIT + 1
    assert len(activity["leads"]) == SECTION_LIST_LIMIT


def test_lists_a_new_agent_booking(get_activity, professional):
    booking = BookingFactory(professional=professional, created_by=ActorKind.AGENT)

    activity = get_activity()

    assert activity["agentBookingCount"] == 1
    assert [item["id"] for item in activity["agentBookings"]] == [str(booking.id)]


@pytest.mark.parametrize(
    "booking_values",
    [
        {"created_by": ActorKind.STAFF},
        {"created_by": ActorKind.AGENT, "created_at": BEFORE_LAST_SEEN},
        {"created_by": ActorKind.AGENT, "status": BookingStatus.CANCELLED},
    ],
    ids=["staff", "earlier", "cancelled"],
)
def test_omits_other_bookings(get_activity, professional, booking_values):
    BookingFactory(professional=professional, start=parse_local_time("10:00"), **booking_values)

    activity = get_activity()

    assert (activity["agentBookingCount"], activity["agentBookings"]) == (0, [])


def test_conversation_escalated_twice_is_flagged_once(get_activity, business):
    conversation = ConversationFactory(business=business)
    ConversationEventFactory.create_batch(2, conversation=conversation, kind=ESCALATED)

    activity = get_activity()

    assert activity["flaggedConversationCount"] == 1
    assert [item["id"] for item in activity["flaggedConversations"]] == [str(conversation.id)]


def test_escalation_before_the_last_visit_is_not_flagged(get_activity, business):
    ConversationEventFactory(
        conversation__business=business, kind=ESCALATED, created_at=BEFORE_LAST_SEEN
    )

    assert get_activity()["flaggedConversationCount"] == 0

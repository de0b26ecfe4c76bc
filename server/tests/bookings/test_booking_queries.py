from datetime import timedelta

from baton.bookings.models import BookingStatus
from baton.bookings.queries import get_unmarked_bookings
from baton.channels.models import Channel
from tests.support.bookings import post_booking, post_reschedule
from tests.support.clock import NOW
from tests.support.factories import BookingFactory, ConversationFactory


def create_booking_in(professional, *, hours, **fields):
    return BookingFactory(professional=professional, start=NOW + timedelta(hours=hours), **fields)


def get_upcoming_ids(api_client, **query):
    response = api_client.get("/api/v1/bookings/upcoming", query_string=query)
    return [booking["id"] for booking in response.json["items"]]


def test_history_lists_who_changed_what_newest_first(staff_client, owner_client, professional):
    booking_id = post_booking(staff_client, professional, "10:00").json["id"]
    post_reschedule(owner_client, booking_id, "11:00")

    history = staff_client.get(f"/api/v1/bookings/{booking_id}").json["history"]

    assert [(row["kind"], row["userName"], row["previousStart"]) for row in history] == [
        ("rescheduled", "Ana Lima", "2027-02-10T13:00:00Z"),
        ("created", "Bruna Reis", None),
    ]


def test_detail_names_the_most_recent_conversation(staff_client, business, professional):
    booking = BookingFactory(professional=professional)
    yesterday = NOW - timedelta(days=1)
    ConversationFactory(business=business, client=booking.client, last_message_at=yesterday)
    ConversationFactory(business=business, client=booking.client, channel=Channel.INSTAGRAM)

    response = staff_client.get(f"/api/v1/bookings/{booking.id}")

    assert response.json["conversation"]["channel"] == "instagram"


def test_upcoming_returns_the_soonest_bookings(staff_client, professional):
    create_booking_in(professional, hours=3)
    first = create_booking_in(professional, hours=1)
    second = create_booking_in(professional, hours=2)

    assert get_upcoming_ids(staff_client, limit=2) == [str(first.id), str(second.id)]


def test_upcoming_excludes_past_and_cancelled_bookings(staff_client, professional):
    create_booking_in(professional, hours=-1)
    create_booking_in(professional, hours=1, status=BookingStatus.CANCELLED)

    assert get_upcoming_ids(staff_client) == []


def test_unmarked_bookings_are_recent_started_and_still_scheduled(business, professional):
    unmarked = create_booking_in(professional, hours=-1)
    create_booking_in(professional, hours=-2, status=BookingStatus.ATTENDED)
    create_booking_in(professional, hours=1)
    create_booking_in(professional, hours=-8 * 24)

    assert get_unmarked_bookings(business.id, limit=10) == [unmarked]

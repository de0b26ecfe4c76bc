import pytest

from tests.support.api_client import create_user_client
from tests.support.bookings import TimeBlockFactory, post_reschedule
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import (
    BookingFactory,
    ConversationFactory,
    ProfessionalFactory,
    UserFactory,
)
from tests.support.query_count import count_queries


def add_related_rows(booking, start_time):
    """Add a professional, a client, bookings, a time block and a history entry by a new user."""
    colleague = ProfessionalFactory(business=booking.business)
    BookingFactory(professional=colleague, start=parse_local_time("10:00"))
    BookingFactory(professional=colleague, start=parse_local_time("11:00"), client=booking.client)
    TimeBlockFactory(
        professional=colleague, start=parse_local_time("12:00"), end=parse_local_time("13:00")
    )
    user_client = create_user_client(UserFactory(business=booking.business))
    post_reschedule(user_client, booking.id, start_time)


@pytest.mark.parametrize(
    "path",
    [
        "/professionals",
        "/clients?search=marina",
        "/clients/{booking.client_id}",
        "/bookings/upcoming",
        "/bookings/{booking.id}",
        "/calendar?from={date}&to={date}",
    ],
)
def test_query_count_is_independent_of_row_count(staff_client, business, professional, path):
    booking = BookingFactory(professional=professional)
    ConversationFactory(business=business, client=booking.client)
    url = "/api/v1" + path.format(booking=booking, date=TODAY)
    expected_count = count_queries(staff_client, url)

    add_related_rows(booking, "14:00")
    add_related_rows(booking, "15:00")

    assert count_queries(staff_client, url) == expected_count


def test_availability_query_count_is_independent_of_day_count(staff_client, professional):
    url = f"/api/v1/availability?professionalId={professional.id}&date={TODAY}&durationMinutes=30"
    expected_count = count_queries(staff_client, url)

    assert count_queries(staff_client, f"{url}&endDate=2027-03-10") == expected_count

"""The booking, calendar and client routes expose nothing of another business."""

from datetime import timedelta

import pytest

from tests.support.bookings import (
    ServiceFactory,
    TimeBlockFactory,
    build_booking_body,
    post_booking,
)
from tests.support.clock import NOW, TODAY
from tests.support.factories import BookingFactory, ConversationFactory

SLOT_QUERY = f"date={TODAY}&durationMinutes=30"


@pytest.fixture
def other_booking():
    return BookingFactory()


@pytest.fixture
def rows(business, professional, other_booking):
    booking = BookingFactory(professional=professional)
    other_business = other_booking.business
    ServiceFactory(business=other_business)
    return {
        "booking": booking,
        "client": booking.client,
        "conversation": ConversationFactory(business=business, client=booking.client),
        "other_booking": other_booking,
        "other_client": other_booking.client,
        "other_professional": other_booking.professional,
        "other_conversation": ConversationFactory(
            business=other_business, client=other_booking.client
        ),
        "other_time_block": TimeBlockFactory(
            professional=other_booking.professional, start=NOW, end=NOW + timedelta(hours=1)
        ),
    }


@pytest.fixture
def send_request(staff_client, agent_client, professional, rows):
    """Sends a body that is valid for every route. `{name}` in a route is the id of that row."""

    def send_to_route(route, **fields):
        method, path = route.format(**{name: row.id for name, row in rows.items()}).split()
        body = build_booking_body(professional, "15:00", endTime="16:00")
        body |= {"targetClientId": rows["client"].id, **fields}
        api_client = agent_client if path.startswith("/agent/") else staff_client
        return api_client.open(f"/api/v1{path}", method=method, json=body)

    return send_to_route


@pytest.mark.parametrize(
    "route",
    [
        "GET /bookings/{other_booking}",
        "POST /bookings/{other_booking}/attend",
        "POST /bookings/{other_booking}/no-show",
        "POST /bookings/{other_booking}/undo-attendance",
        "POST /bookings/{other_booking}/cancel",
        "POST /bookings/{other_booking}/reschedule",
        "GET /bookings/{other_booking}/notice",
        "POST /bookings/{other_booking}/notice",
        "GET /clients/{other_client}",
        "PATCH /clients/{other_client}",
        "POST /clients/{other_client}/merge",
        "DELETE /time-blocks/{other_time_block}",
        "GET /availability?professionalId={other_professional}&" + SLOT_QUERY,
        "GET /agent/availability?professionalId={other_professional}&" + SLOT_QUERY,
        "GET /agent/conversations/{other_conversation}/bookings",
        "POST /agent/conversations/{other_conversation}/bookings",
        "POST /agent/conversations/{other_conversation}/bookings/{other_booking}/reschedule",
        "POST /agent/conversations/{other_conversation}/bookings/{other_booking}/cancel",
        "POST /agent/conversations/{conversation}/bookings/{other_booking}/reschedule",
        "POST /agent/conversations/{conversation}/bookings/{other_booking}/cancel",
    ],
)
def test_other_business_id_in_the_url_is_not_found(send_request, route):
    response = send_request(route)

    assert response.status_code == 404
    assert response.json["message"].endswith("does not exist")


@pytest.mark.parametrize(
    ("route", "field", "row_name"),
    [
        ("POST /bookings", "professionalId", "other_professional"),
        ("POST /bookings", "clientId", "other_client"),
        ("POST /bookings", "conversationId", "other_conversation"),
        ("POST /bookings/{booking}/reschedule", "professionalId", "other_professional"),
        ("POST /time-blocks", "professionalId", "other_professional"),
        ("POST /clients/{client}/merge", "targetClientId", "other_client"),
        (
            "POST /agent/conversations/{conversation}/bookings",
            "professionalId",
            "other_professional",
        ),
    ],
)
def test_other_business_id_in_the_body_is_not_found(send_request, rows, route, field, row_name):
    response = send_request(route, **{field: rows[row_name].id})

    assert response.status_code == 404
    assert str(rows[row_name].id) in response.json["message"]


@pytest.mark.parametrize(
    "path",
    ["/professionals", "/clients", "/bookings/upcoming", f"/calendar?from={TODAY}&to={TODAY}"],
)
def test_list_omits_rows_of_other_businesses(send_request, rows, path):
    response = send_request(f"GET {path}")

    listed_row_names = [name for name, row in rows.items() if str(row.id) in response.text]
    assert response.status_code == 200
    assert not [name for name in listed_row_names if name.startswith("other_")]


def test_services_of_other_businesses_are_not_listed(send_request):
    assert send_request("GET /services").json["items"] == []


def test_lookup_ignores_clients_of_other_businesses(staff_client, other_booking):
    query = {"phone": other_booking.client.phone}

    response = staff_client.get("/api/v1/clients/lookup", query_string=query)

    assert response.json == {"suggestion": None}


def test_phone_known_to_another_business_creates_a_client(
    staff_client, professional, other_booking
):
    phone = other_booking.client.phone

    response = post_booking(staff_client, professional, "10:00", clientPhone=phone)

    assert response.json["clientId"] != str(other_booking.client_id)

import pytest

from baton.bookings.models import BookingStatus
from baton.conversations.models import ConversationHandler
from tests.support.bookings import get_agent_bookings_url
from tests.support.clock import NOW, TODAY, parse_local_time
from tests.support.factories import BookingFactory, ConversationFactory

OPERATIONS = ["reschedule", "cancel"]


@pytest.fixture
def conversation(business):
    return ConversationFactory(business=business)


@pytest.fixture
def booking(professional, conversation):
    return BookingFactory(
        professional=professional, client=conversation.client, start=parse_local_time("10:00")
    )


@pytest.fixture
def post_operation(agent_client, conversation):
    def post_request(booking, operation, start_time="15:00"):
        url = f"{get_agent_bookings_url(conversation)}/{booking.id}/{operation}"
        return agent_client.post(url, json={"date": TODAY.isoformat(), "startTime": start_time})

    return post_request


def test_agent_lists_only_the_clients_bookings(agent_client, professional, conversation, booking):
    BookingFactory(professional=professional, start=parse_local_time("11:00"))

    bookings = agent_client.get(get_agent_bookings_url(conversation)).json["items"]

    assert [row["id"] for row in bookings] == [str(booking.id)]


def test_agent_booking_omits_the_client_note(agent_client, conversation, booking):
    booking.client.note = "Owes two payments"

    response = agent_client.get(get_agent_bookings_url(conversation))

    assert str(booking.id) in response.text
    assert "Owes two payments" not in response.text


def test_agent_reschedules_a_booking(post_operation, booking):
    response = post_operation(booking, "reschedule", "15:00")

    assert (response.json["startTime"], booking.start) == ("15:00", parse_local_time("15:00"))


def test_agent_cannot_reschedule_outside_working_hours(post_operation, booking):
    assert post_operation(booking, "reschedule", "20:00").json["code"] == "outside_working_hours"


def test_agent_cancels_a_booking(post_operation, booking):
    post_operation(booking, "cancel")

    assert booking.status == BookingStatus.CANCELLED


@pytest.mark.parametrize(
    ("operation", "expected_kind"), [("reschedule", "rescheduled"), ("cancel", "cancelled")]
)
def test_change_appears_in_the_thread(
    post_operation, staff_client, conversation, booking, operation, expected_kind
):
    post_operation(booking, operation)

    [event] = staff_client.get(f"/api/v1/conversations/{conversation.id}/messages").json["events"]
    assert event["kind"] == expected_kind


@pytest.mark.parametrize("operation", OPERATIONS)
def test_booking_of_another_client_is_not_found(post_operation, professional, operation):
    other_booking = BookingFactory(professional=professional)

    assert post_operation(other_booking, operation).status_code == 404


@pytest.mark.parametrize("operation", OPERATIONS)
def test_agent_cannot_change_a_started_booking(post_operation, booking, operation):
    booking.start = NOW

    assert post_operation(booking, operation).json["code"] == "booking_already_started"


@pytest.mark.parametrize("operation", OPERATIONS)
def test_agent_cannot_change_after_take_over(post_operation, conversation, booking, operation):
    conversation.handler = ConversationHandler.HUMAN

    assert post_operation(booking, operation).json["code"] == "conversation_taken_over"

from datetime import timedelta

import pytest

from baton.bookings.models import BookingStatus
from baton.channels.models import Channel
from baton.channels.names import build_fallback_name
from baton.conversations.models import Conversation
from baton.core.database import db
from baton.core.i18n import Language
from baton.messages.models import Message
from tests.support.bookings import MARINA_PHONE, count_rows, post_reschedule
from tests.support.clock import NOW, parse_local_time
from tests.support.factories import BookingFactory, ConversationFactory, get_channel_link

TWO_DAYS_AGO = NOW - timedelta(days=2)


@pytest.fixture
def booking(professional):
    return BookingFactory(professional=professional, start=parse_local_time("10:00"))


def create_conversation(booking, **fields):
    return ConversationFactory(business=booking.business, client=booking.client, **fields)


def get_preview(api_client, booking):
    return api_client.get(f"/api/v1/bookings/{booking.id}/notice").json


def test_open_window_on_any_channel_allows_a_message(staff_client, booking):
    create_conversation(booking, last_message_at=TWO_DAYS_AGO)
    create_conversation(booking, channel=Channel.INSTAGRAM)

    preview = get_preview(staff_client, booking)

    assert (preview["method"], preview["channel"]) == ("message", "instagram")


@pytest.mark.usefixtures("approved_templates")
def test_closed_window_allows_a_template(staff_client, booking):
    create_conversation(booking, last_message_at=TWO_DAYS_AGO)

    preview = get_preview(staff_client, booking)

    assert (preview["method"], preview["channel"]) == ("template", "whatsapp")


@pytest.mark.usefixtures("approved_templates")
def test_preview_stores_nothing(staff_client, booking):
    get_preview(staff_client, booking)

    assert (count_rows(Conversation), count_rows(Message)) == (0, 0)


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.ENGLISH, "confirmed for Wednesday, 10 February at 10:00"),
        (Language.PORTUGUESE, "confirmado para quarta-feira, 10 de fevereiro, às 10:00"),
        (Language.SPANISH, "confirmada para el miércoles 10 de febrero a las 10:00"),
    ],
)
def test_text_is_in_the_business_language(staff_client, booking, language, expected_text):
    create_conversation(booking)
    booking.business.locale = language

    assert expected_text in get_preview(staff_client, booking)["text"]


def test_text_of_a_moved_booking_has_the_new_time(staff_client, booking):
    create_conversation(booking)

    post_reschedule(staff_client, booking.id, "15:00")

    assert "moved to Wednesday, 10 February at 15:00" in get_preview(staff_client, booking)["text"]


def test_text_of_a_cancelled_booking_says_so(staff_client, booking):
    create_conversation(booking)
    booking.status = BookingStatus.CANCELLED

    assert "at 10:00 was cancelled" in get_preview(staff_client, booking)["text"]


def test_text_does_not_greet_with_a_fallback_name(staff_client, booking):
    external_id = create_conversation(booking).client_identity.external_id
    booking.client.name = build_fallback_name(Language.ENGLISH, Channel.WHATSAPP, external_id)

    assert get_preview(staff_client, booking)["text"].startswith("Hi there,")


@pytest.mark.parametrize(
    ("client_name", "expected_greeting"),
    [("Sra. Maria da Silva", "Hi Sra. Maria,"), ("🌸 Mari 🌸", "Hi Mari,"), ("🌸", "Hi 🌸,")],
)
def test_text_greets_with_the_first_name(staff_client, booking, client_name, expected_greeting):
    create_conversation(booking)
    booking.client.name = client_name

    assert get_preview(staff_client, booking)["text"].startswith(expected_greeting)


def test_attended_booking_has_no_notice(staff_client, booking):
    booking.status = BookingStatus.ATTENDED

    assert get_preview(staff_client, booking)["code"] == "invalid_booking_status"


def test_missing_template_is_the_reason(staff_client, booking):
    create_conversation(booking, last_message_at=TWO_DAYS_AGO)

    assert get_preview(staff_client, booking)["unavailableReason"] == "no_approved_template"


def test_disconnected_link_is_the_reason(staff_client, booking):
    create_conversation(booking).channel_link.is_connected = False

    assert get_preview(staff_client, booking)["unavailableReason"] == "channel_disconnected"


def test_closed_window_is_the_reason_despite_human_agent_approval(staff_client, business, booking):
    conversation = create_conversation(
        booking, channel=Channel.INSTAGRAM, last_message_at=TWO_DAYS_AGO
    )
    conversation.channel_link.is_human_agent_approved = True
    db.session.delete(get_channel_link(business, Channel.WHATSAPP))

    assert get_preview(staff_client, booking)["unavailableReason"] == "reply_window_closed"


def test_missing_conversation_is_the_reason_without_whatsapp(staff_client, business, booking):
    db.session.delete(get_channel_link(business, Channel.WHATSAPP))

    assert get_preview(staff_client, booking)["unavailableReason"] == "no_conversation"


@pytest.mark.usefixtures("approved_templates")
def test_conversation_of_the_phones_previous_owner_is_not_used(staff_client, business, booking):
    previous_owner = ConversationFactory(business=business, client__phone=MARINA_PHONE).client
    previous_owner.phone = None
    db.session.flush()
    booking.client.phone = MARINA_PHONE

    assert get_preview(staff_client, booking)["unavailableReason"] == "no_conversation"

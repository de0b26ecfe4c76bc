from functools import partial

import pytest
from sqlalchemy import update

from baton.conversations.models import ConversationHandler, ConversationStatus
from baton.core.database import db
from baton.messages.models import DeliveryState, Message
from tests.support.bookings import MARINA_PHONE, count_rows, post_reschedule
from tests.support.concurrency import run_concurrently
from tests.support.factories import BookingFactory, ConversationFactory


@pytest.fixture
def booking(professional):
    return BookingFactory(professional=professional, client__phone=MARINA_PHONE)


@pytest.fixture
def conversation(business, booking):
    return ConversationFactory(business=business, client=booking.client)


@pytest.fixture
def send_notice(staff_client, booking):
    return partial(staff_client.post, f"/api/v1/bookings/{booking.id}/notice")


@pytest.mark.usefixtures("conversation")
def test_client_receives_the_previewed_text(staff_client, booking, send_notice, deliver_messages):
    preview = staff_client.get(f"/api/v1/bookings/{booking.id}/notice").json

    send_notice()

    assert [message.text for message in deliver_messages()] == [preview["text"]]


@pytest.mark.usefixtures("approved_templates")
def test_client_who_never_wrote_receives_a_template(send_notice, deliver_messages):
    send_notice()

    [message] = deliver_messages()
    assert "Hi Marina, your appointment at Aurora Clinic is confirmed" in message.text


@pytest.mark.usefixtures("approved_templates")
def test_template_does_not_make_the_client_a_lead(booking, send_notice):
    response = send_notice()

    assert (response.json["method"], booking.client.is_lead) == ("template", False)


@pytest.mark.usefixtures("approved_templates")
def test_template_goes_to_the_current_phone(booking, conversation, send_notice):
    conversation.last_client_message_at = None
    booking.client.phone = "+5511955500142"

    send_notice()

    message = db.session.get(Message, booking.notice_message_id)
    assert message.conversation.client_identity.external_id == "5511955500142"


def test_notice_is_sent_while_a_human_is_the_handler(conversation, send_notice, deliver_messages):
    conversation.handler = ConversationHandler.HUMAN

    send_notice()

    assert len(deliver_messages()) == 1


def test_notice_leaves_the_conversation_waiting(conversation, send_notice):
    conversation.status = ConversationStatus.WAITING
    conversation.needs_attention = True

    send_notice()

    assert (count_rows(Message), conversation.status) == (1, ConversationStatus.WAITING)


@pytest.mark.usefixtures("conversation")
def test_concurrent_requests_send_one_notice(send_notice, deliver_messages):
    responses = run_concurrently(*[send_notice] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert len(deliver_messages()) == 1


@pytest.mark.usefixtures("conversation")
def test_reschedule_allows_another_notice(staff_client, booking, send_notice):
    send_notice()
    post_reschedule(staff_client, booking.id, "15:00")

    send_notice()

    assert count_rows(Message) == 2


@pytest.mark.usefixtures("conversation")
def test_cancellation_allows_another_notice(staff_client, booking, send_notice):
    send_notice()
    staff_client.post(f"/api/v1/bookings/{booking.id}/cancel")

    assert "was cancelled" in send_notice().json["text"]


@pytest.mark.usefixtures("conversation")
def test_failed_notice_can_be_sent_again(send_notice):
    send_notice()
    db.session.execute(update(Message).values(delivery_state=DeliveryState.FAILED))

    send_notice()

    assert count_rows(Message) == 2


def test_unavailable_notice_is_rejected_with_its_reason(send_notice):
    response = send_notice()

    assert (response.status_code, response.json["code"]) == (409, "notice_unavailable")
    assert response.json["details"] == {"reason": "no_approved_template"}

from baton.bookings.models import Booking
from baton.channels.models import Channel
from baton.clients.models import Client
from tests.support.bookings import MARINA_PHONE, count_rows, post_booking
from tests.support.factories import BookingFactory, ClientFactory, ConversationFactory


def test_new_phone_creates_a_client_who_is_not_a_lead(staff_client, professional):
    post_booking(staff_client, professional, "10:00", clientPhone="(31) 98812-4455")

    [client] = staff_client.get("/api/v1/clients").json["items"]
    assert (client["name"], client["phone"]) == ("Marina Queiroz", MARINA_PHONE)
    assert client["isLead"] is False


def test_known_phone_reuses_the_client(staff_client, business, professional):
    marina = ClientFactory(business=business, phone=MARINA_PHONE)

    response = post_booking(staff_client, professional, "10:00", clientPhone="031 98812 4455")

    assert response.json["clientId"] == str(marina.id)


def test_phone_without_area_code_is_rejected(staff_client, professional):
    response = post_booking(staff_client, professional, "10:00", clientPhone="98812-4455")

    assert (response.status_code, response.json["code"]) == (422, "invalid_phone")
    assert (count_rows(Booking), count_rows(Client)) == (0, 0)


def test_other_name_with_a_known_phone_becomes_the_attendee(staff_client, business, professional):
    marina = ClientFactory(business=business, name="Marina Queiroz", phone=MARINA_PHONE)
    own_booking = BookingFactory(professional=professional, client=marina)

    response = post_booking(staff_client, professional, "15:00", clientName="Davi Queiroz")

    assert response.json["attendeeName"] == "Davi Queiroz"
    assert (marina.name, own_booking.attendee_name) == ("Marina Queiroz", None)


def test_name_that_differs_only_in_form_is_not_an_attendee(staff_client, business, professional):
    ClientFactory(business=business, name="Júlia Alves", phone=MARINA_PHONE)

    response = post_booking(staff_client, professional, "10:00", clientName="julia  ALVES")

    assert response.json["attendeeName"] is None


def test_booking_from_a_conversation_saves_the_phone(staff_client, business, professional):
    client = ClientFactory(business=business, phone=None)
    conversation = ConversationFactory(business=business, client=client, channel=Channel.INSTAGRAM)

    response = post_booking(
        staff_client, professional, "10:00", conversationId=str(conversation.id)
    )

    assert response.json["clientId"] == str(client.id)
    assert client.phone == MARINA_PHONE


def test_phone_of_another_client_books_for_that_client(staff_client, business, professional):
    marina = ClientFactory(business=business, phone=MARINA_PHONE)
    sender = ClientFactory(business=business, phone=None)

    response = post_booking(staff_client, professional, "10:00", clientId=str(sender.id))

    assert response.json["clientId"] == str(marina.id)
    assert sender.phone is None


def test_booking_never_replaces_a_stored_phone(staff_client, business, professional):
    client = ClientFactory(business=business, phone="+5511955500142")

    response = post_booking(staff_client, professional, "10:00", clientId=str(client.id))

    assert response.json["client"]["phone"] == MARINA_PHONE
    assert client.phone == "+5511955500142"


def test_stored_phone_that_fails_validation_can_be_booked(staff_client, business, professional):
    client = ClientFactory(business=business, phone="+15550001234")

    response = post_booking(
        staff_client, professional, "10:00", clientId=str(client.id), clientPhone=client.phone
    )

    assert response.json["clientId"] == str(client.id)

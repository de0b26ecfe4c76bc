"""Queues a drafted message about a booking."""

from uuid import uuid4

from baton.bookings.models import Booking
from baton.channels.models import Channel
from baton.clients.identities import lock_contact, resolve_client_identity
from baton.clients.queries import find_client_by_phone
from baton.conversations.lookup import get_or_create_conversation
from baton.core.database import get_business_entity
from baton.messages.models import Message
from baton.messages.outbound import send_automated_message
from baton.reminders.drafts import MessageDraft, build_whatsapp_contact


def lock_booking_for_sending(booking: Booking) -> Booking:
    """Lock and reload `booking`, which serializes sending with its changes and with a repeat.

    Starting a conversation locks the contact and the client. Inbound messages and merges take
    those locks first, so taking them after the booking's could deadlock.
    """
    client = booking.client
    if client.phone is not None:
        lock_contact(booking.business_id, Channel.WHATSAPP, build_whatsapp_contact(client))
        find_client_by_phone(booking.business_id, client.phone, for_update=True)
    return get_business_entity(Booking, booking.business_id, booking.id, for_update=True)


def send_draft(booking: Booking, draft: MessageDraft) -> Message:
    """The caller has called `lock_booking_for_sending`, and stores the message's id."""
    conversation = draft.conversation
    if conversation is None:
        contact = build_whatsapp_contact(booking.client)
        identity = resolve_client_identity(booking.business, Channel.WHATSAPP, contact)
        conversation = get_or_create_conversation(identity, draft.link)
    # The key is random because callers deduplicate under the booking's row lock.
    message = send_automated_message(conversation, draft.content, idempotency_key=str(uuid4()))
    message.booking = booking
    return message

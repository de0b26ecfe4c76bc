"""Permanent deletion of a client's personal data."""

from uuid import UUID

from sqlalchemy import delete, select

from baton.bookings.models import Booking
from baton.channels.webhooks.actions import delete_client_webhook_events
from baton.clients.models import Client
from baton.conversations.models import Conversation
from baton.core.database import db, get_business_entity
from baton.media.cleanup import schedule_client_media_deletion
from baton.notifications.delivery import withdraw_notifications
from baton.notifications.models import Notification


def erase_client(business_id: UUID, client_id: UUID) -> None:
    client = get_business_entity(Client, business_id, client_id, for_update=True)
    schedule_client_media_deletion(client)
    delete_client_webhook_events(client)
    withdraw_client_notifications(client)
    # Cascades to identities, conversations, messages, notes, bookings, notifications and e-mails.
    db.session.execute(delete(Client).filter_by(id=client.id))


def withdraw_client_notifications(client: Client) -> None:
    """Remove the notifications that name the client from the phones that display them."""
    conversation_ids = select(Conversation.id).filter_by(client_id=client.id)
    booking_ids = select(Booking.id).filter_by(client_id=client.id)
    withdraw_notifications(Notification.conversation_id.in_(conversation_ids))
    withdraw_notifications(Notification.booking_id.in_(booking_ids))

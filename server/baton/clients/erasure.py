"""Permanent deletion of a client's personal data."""

from uuid import UUID

from sqlalchemy import delete

from baton.channels.webhooks.actions import delete_client_webhook_events
from baton.clients.models import Client
from baton.core.database import db, get_business_entity
from baton.media.cleanup import schedule_client_media_deletion


def erase_client(business_id: UUID, client_id: UUID) -> None:
    client = get_business_entity(Client, business_id, client_id, for_update=True)
    schedule_client_media_deletion(client)
    delete_client_webhook_events(client)
    # Cascades to identities, conversations, messages, notes, bookings and notifications.
    db.session.execute(delete(Client).filter_by(id=client.id))

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from baton.businesses.models import Business
from baton.clients.errors import PhoneInUseError
from baton.clients.events import publish_client_updated
from baton.clients.models import Client
from baton.clients.phones import parse_typed_phone
from baton.clients.queries import find_client_by_phone
from baton.clients.schemas import ClientUpdate
from baton.core.database import db, get_business_entity


def upsert_client(business: Business, name: str, phone: str) -> Client:
    """Return the locked client with the E.164 `phone`. `name` is used only for a new client."""
    if client := find_client_by_phone(business.id, phone, for_update=True):
        return client
    # The no-op update makes RETURNING yield a row that a concurrent request inserted.
    client = db.session.scalars(
        insert(Client)
        .values(business_id=business.id, name=name, phone=phone)
        .on_conflict_do_update(index_elements=["business_id", "phone"], set_={"name": Client.name})
        .returning(Client)
    ).one()
    publish_client_updated(client)
    return client


def set_client_phone(client: Client, phone: str) -> None:
    """Store the E.164 `phone`, or raise `PhoneInUseError` and leave the client unchanged."""
    try:
        with db.session.begin_nested():
            client.phone = phone
    except IntegrityError as error:
        phone_owner = find_client_by_phone(client.business_id, phone)
        if phone_owner is None:
            raise
        raise PhoneInUseError(phone_owner) from error


def update_client(business: Business, client_id: UUID, update: ClientUpdate) -> Client:
    client = get_business_entity(Client, business.id, client_id, for_update=True)
    # A phone that came from a channel can fail validation, so an unchanged one is not parsed.
    if update.phone is not None and update.phone != client.phone:
        set_client_phone(client, parse_typed_phone(update.phone, business.country))
    if update.name is not None:
        client.name = update.name
    if update.note is not None:
        client.note = update.note or None
    if update.reminders_opted_out is not None:
        client.reminders_opted_out = update.reminders_opted_out
    publish_client_updated(client)
    return client

"""Decides which client a new booking belongs to, and who attends it."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import func, select

from baton.businesses.models import Business
from baton.clients.actions import set_client_phone, upsert_client
from baton.clients.errors import PhoneInUseError, PhoneRejectedError, PhoneRequiredError
from baton.clients.events import publish_client_updated
from baton.clients.models import Client
from baton.clients.phones import parse_typed_phone
from baton.core.database import db, get_business_entity


def resolve_staff_client(
    business: Business, client_id: UUID | None, name: str, typed_phone: str
) -> Client:
    """Return the client who has the phone.

    An unknown phone is saved on the client `client_id` if that client has none. Otherwise it
    creates a client, so a booking never replaces a stored phone.
    """
    if client_id is not None:
        client = get_business_entity(Client, business.id, client_id, for_update=True)
        # A phone that came from a channel can fail validation, so an unchanged one is not parsed.
        if client.phone == typed_phone:
            return client
        if client.phone is None:
            with suppress(PhoneInUseError):
                set_client_phone(client, parse_typed_phone(typed_phone, business.country))
                publish_client_updated(client)
    return upsert_client(business, name, parse_typed_phone(typed_phone, business.country))


def resolve_agent_client(business: Business, client_id: UUID, typed_phone: str | None) -> Client:
    """Return the client `client_id`, never the client whose phone the sender claims."""
    client = get_business_entity(Client, business.id, client_id, for_update=True)
    if typed_phone is None or typed_phone == client.phone:
        if client.phone is None:
            raise PhoneRequiredError
        return client

    phone = parse_typed_phone(typed_phone, business.country)
    if client.phone not in (None, phone):
        raise PhoneRejectedError
    try:
        set_client_phone(client, phone)
    except PhoneInUseError as error:
        raise PhoneRejectedError from error
    publish_client_updated(client)
    return client


def get_attendee_name(client: Client, typed_name: str | None) -> str | None:
    """Return `typed_name` unless it is the client's name, ignoring case, accents and spacing."""
    if typed_name is None:
        return None
    statement = select(*(func.normalize_search_text(name) for name in (typed_name, client.name)))
    typed_text, client_text = db.session.execute(statement).one()
    return None if typed_text.split() == client_text.split() else typed_name

"""Maps the senders on a channel to clients."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from baton.ads.models import Ad
from baton.businesses.models import Business
from baton.channels.inbound_events import Contact
from baton.channels.models import Channel
from baton.channels.names import build_fallback_name, clean_profile_name, has_fallback_name
from baton.clients.events import publish_client_updated
from baton.clients.models import Client, ClientIdentity
from baton.clients.phones import normalize_channel_phone
from baton.clients.queries import find_client_by_phone
from baton.core.database import db, get_business_entity

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_key"), 0)))


def resolve_client_identity(
    business: Business, channel: Channel, contact: Contact, *, ad_id: str | None = None
) -> ClientIdentity:
    """Return the contact's identity. An unknown contact becomes a lead."""
    lock_contact(business.id, channel, contact)
    identity = find_contact_identity(business.id, channel, contact)
    if identity is None:
        identity = ClientIdentity(
            business_id=business.id,
            client=get_or_create_client(business, channel, contact, ad_id),
            channel=channel,
            external_id=contact.external_id,
            whatsapp_user_id=contact.user_id,
        )
        db.session.add(identity)
        db.session.flush()

    complete_client(identity, name=clean_profile_name(contact.name), phone=contact.phone)
    identity.whatsapp_user_id = contact.user_id or identity.whatsapp_user_id
    if contact.phone is not None:
        # Replies go to the form of the phone that was received last.
        identity.external_id = contact.external_id
    return identity


def lock_contact(business_id: UUID, channel: Channel, contact: Contact) -> None:
    """Take an advisory lock, since two concurrent first messages have no row to lock."""
    lock_key = f"{business_id}:{channel}:{contact.phone or contact.external_id}"
    db.session.execute(ACQUIRE_LOCK, {"lock_key": lock_key})


def find_identity(business_id: UUID, channel: Channel, contact_id: str) -> ClientIdentity | None:
    """`contact_id` is an external id or a WhatsApp user id."""
    parameters = {"business_id": business_id, "channel": channel, "contact_id": contact_id}
    return db.session.scalar(select_identity(), parameters)


@cache
def select_identity() -> Select[ClientIdentity]:
    has_id = or_(
        ClientIdentity.external_id == bindparam("contact_id"),
        ClientIdentity.whatsapp_user_id == bindparam("contact_id"),
    )
    return select_channel_identities().where(has_id)


@cache
def select_channel_identities() -> Select[ClientIdentity]:
    return (
        select(ClientIdentity)
        .filter_by(business_id=bindparam("business_id"), channel=bindparam("channel"))
        .order_by(ClientIdentity.created_at.desc())
    )


def get_identities(
    business_id: UUID, channel: Channel, condition: ColumnElement[bool]
) -> list[ClientIdentity]:
    statement = select_channel_identities().where(condition)
    return list(db.session.scalars(statement, {"business_id": business_id, "channel": channel}))


def find_contact_identity(
    business_id: UUID, channel: Channel, contact: Contact
) -> ClientIdentity | None:
    if identity := find_identity(business_id, channel, contact.external_id):
        return identity
    if contact.phone is None:
        return None

    if client := find_client_by_phone(business_id, contact.phone):
        # Brazilian and Mexican phones arrive in two forms.
        for identity in get_identities(business_id, channel, ClientIdentity.client == client):
            if normalize_channel_phone(identity.external_id) == contact.phone:
                return identity
    # A sender who withheld the phone until now is known by the user id.
    has_user_id = ClientIdentity.external_id == contact.user_id
    return next(iter(get_identities(business_id, channel, has_user_id)), None)


def get_or_create_client(
    business: Business, channel: Channel, contact: Contact, ad_id: str | None
) -> Client:
    fallback_name = build_fallback_name(business.locale, channel, contact.external_id)
    campaign = select(Ad.campaign).filter_by(business_id=business.id, ad_id=ad_id)
    statement = insert(Client).values(
        business_id=business.id,
        name=clean_profile_name(contact.name) or fallback_name,
        phone=contact.phone,
        is_lead=True,
        source=func.coalesce(campaign.scalar_subquery(), channel.value),
        source_channel=channel,
        ad_id=ad_id,
    )
    # The no-op update makes the statement return the client who already has the phone.
    statement = statement.on_conflict_do_update(
        index_elements=[Client.business_id, Client.phone], set_={"name": Client.name}
    )
    return db.session.scalars(statement.returning(Client)).one()


def lock_client(identity: ClientIdentity) -> Client:
    """Raises `NotFoundError` if a concurrent merge deleted the client. The caller retries."""
    return get_business_entity(Client, identity.business_id, identity.client_id, for_update=True)


def complete_client(
    identity: ClientIdentity, *, name: str | None, phone: str | None = None
) -> None:
    """Lock the client and fill in a missing name or phone. What staff have entered is kept."""
    client = lock_client(identity)
    previous_values = (client.name, client.phone)
    if name and has_fallback_name(identity):
        client.name = name
    if phone and not client.phone and not find_client_by_phone(client.business_id, phone):
        client.phone = phone
    if (client.name, client.phone) != previous_values:
        publish_client_updated(client)


def change_identity(
    business: Business, channel: Channel, previous_ids: list[str], contact: Contact
) -> None:
    """Follow a client to a new phone or user id, so that their conversation continues."""
    candidates = (find_identity(business.id, channel, contact_id) for contact_id in previous_ids)
    identity = next(filter(None, candidates), None)
    if identity is None:
        return
    if find_identity(business.id, channel, contact.external_id) not in (None, identity):
        # The new id already has its own conversation. Only staff may merge two clients.
        return

    client = lock_client(identity)
    has_previous_phone = client.phone in (None, normalize_channel_phone(identity.external_id))
    if (
        contact.phone
        and has_previous_phone
        and not find_client_by_phone(business.id, contact.phone)
    ):
        client.phone = contact.phone
    identity.external_id = contact.external_id
    identity.whatsapp_user_id = contact.user_id
    publish_client_updated(client)

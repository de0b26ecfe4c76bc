from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import selectinload

from baton.businesses.models import Business
from baton.clients.models import Client
from baton.clients.search import build_client_search_condition, disable_generic_plans
from baton.conversations.models import Conversation
from baton.core.database import db
from baton.core.pagination import PAGE_SIZE, decode_cursor, encode_cursor

CLIENT_SORT_KEY = TypeAdapter(tuple[AwareDatetime, UUID])


def find_client_by_phone(
    business_id: UUID, phone: str, *, for_update: bool = False
) -> Client | None:
    statement = select(Client).where(Client.business_id == business_id, Client.phone == phone)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    return db.session.scalar(statement)


def search_clients(
    business: Business, search: str, cursor: str | None
) -> tuple[Sequence[Client], str | None]:
    """Return one page of clients, newest first, and the cursor of the next page.

    In alphabetical order, a common name would be found only after scanning all names before it.
    """
    disable_generic_plans()
    statement = (
        select(Client)
        .where(Client.business_id == business.id)
        .where(build_client_search_condition(search, business.country))
        .options(selectinload(Client.identities))
        .order_by(Client.created_at.desc(), Client.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        sort_key = decode_cursor(cursor, CLIENT_SORT_KEY)
        statement = statement.where(tuple_(Client.created_at, Client.id) < sort_key)
    clients = db.session.scalars(statement).all()
    if len(clients) <= PAGE_SIZE:
        return clients, None
    last_client = clients[PAGE_SIZE - 1]
    return clients[:PAGE_SIZE], encode_cursor(last_client.created_at, last_client.id)


def get_client_conversations(client: Client) -> Sequence[Conversation]:
    """Return the client's conversations, most recently active first."""
    return db.session.scalars(
        select(Conversation)
        .where(Conversation.client_id == client.id)
        .order_by(Conversation.last_message_at.desc(), Conversation.id)
    ).all()

"""Lookups that lock a conversation. Every change to it or to its messages holds this lock."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarResult, Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from baton.channels.models import ChannelLink
from baton.clients.models import ClientIdentity
from baton.conversations.models import Conversation
from baton.core.database import db, get_business_entity


def select_conversations_for_update(
    *conditions: ColumnElement[bool], skip_locked: bool = False
) -> Select[Conversation]:
    return (
        select(Conversation)
        .where(*conditions)
        .with_for_update(key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


def get_conversation_for_update(business_id: UUID, conversation_id: UUID) -> Conversation:
    return get_business_entity(Conversation, business_id, conversation_id, for_update=True)


def find_conversation_for_update(
    identity: ClientIdentity, link: ChannelLink
) -> Conversation | None:
    return lock_identity_conversations(identity, link).one_or_none()


def get_or_create_conversation(identity: ClientIdentity, link: ChannelLink) -> Conversation:
    """Return the locked conversation. Concurrent first messages get the same one."""
    if conversation := find_conversation_for_update(identity, link):
        return conversation
    db.session.execute(
        insert(Conversation)
        .values(
            business_id=link.business_id,
            client_id=identity.client_id,
            client_identity_id=identity.id,
            channel_link_id=link.id,
            channel=link.channel,
        )
        .on_conflict_do_nothing()
    )
    return lock_identity_conversations(identity, link).one()


def lock_identity_conversations(
    identity: ClientIdentity, link: ChannelLink
) -> ScalarResult[Conversation]:
    parameters = {"identity_id": identity.id, "link_id": link.id}
    return db.session.scalars(select_identity_conversation(), parameters)


@cache
def select_identity_conversation() -> Select[Conversation]:
    return select_conversations_for_update(
        Conversation.client_identity_id == bindparam("identity_id"),
        Conversation.channel_link_id == bindparam("link_id"),
    )

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from baton.channels.models import Channel
from baton.core.pagination import PageQuery
from baton.core.schemas import RequestSchema, ResponseSchema

ClientName = Annotated[str, Field(min_length=2, max_length=80)]
TypedPhone = Annotated[str, Field(min_length=1, max_length=40)]


class ClientListQuery(PageQuery):
    search: str = Field(default="", max_length=100)


class PhoneLookupQuery(RequestSchema):
    phone: TypedPhone


class ClientInput(RequestSchema):
    name: ClientName
    phone: TypedPhone


class ClientUpdate(RequestSchema):
    """An absent or null field is left unchanged. An empty `note` removes the note."""

    name: ClientName | None = None
    phone: TypedPhone | None = None
    note: str | None = Field(default=None, max_length=10_000)
    reminders_opted_out: bool | None = None


class ClientMerge(RequestSchema):
    target_client_id: UUID


class ClientSummarySchema(ResponseSchema):
    id: UUID
    name: str
    phone: str | None


class ChannelIdSchema(ResponseSchema):
    channel: Channel
    external_id: str


class ClientSchema(ClientSummarySchema):
    business_id: UUID
    channel_ids: list[ChannelIdSchema]
    note: str | None
    reminders_opted_out: bool
    is_lead: bool
    source: str | None
    source_channel: Channel | None
    ad_id: str | None
    created_at: datetime


class ClientConversationSchema(ResponseSchema):
    id: UUID
    channel: Channel
    last_message_at: datetime

"""Everything that the agent can read. No schema here has a note, a thread event or a staff name."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from baton.agent.models import AgentEventKind
from baton.channels.models import Channel
from baton.clients.schemas import ClientSummarySchema
from baton.conversations.models import ConversationHandler, ConversationStatus
from baton.conversations.schemas import IdempotencyKey
from baton.core.i18n import Language
from baton.core.schemas import RequestSchema, ResponseSchema
from baton.messages.schemas import BaseMessageSchema


class AgentReply(RequestSchema):
    idempotency_key: IdempotencyKey | None = None
    kind: Literal["text"] = "text"
    text: str = Field(min_length=1)


class Escalation(RequestSchema):
    reason: str = Field(min_length=1, max_length=200)
    summary: str | None = Field(default=None, max_length=2000)


class AgentBusiness(ResponseSchema):
    id: UUID
    name: str
    timezone: str
    locale: Language
    agent_paused: bool


class AgentConversation(ResponseSchema):
    id: UUID
    business: AgentBusiness
    client: ClientSummarySchema
    channel: Channel
    handler: ConversationHandler
    status: ConversationStatus
    needs_attention: bool
    is_unanswered: bool
    reply_window_ends_at: datetime | None = Field(validation_alias="reply_window_end")


class AgentMessage(BaseMessageSchema):
    pass


class AgentMessagePage(ResponseSchema):
    items: list[AgentMessage]
    next_cursor: str | None


class AgentEventPayload(ResponseSchema):
    id: UUID
    kind: AgentEventKind
    created_at: datetime
    conversation: AgentConversation
    message: AgentMessage | None
    instruction: str | None

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.businesses.models import Business
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import BusinessEntity
from baton.messages.models import Message


class AgentEventKind(StrEnum):
    MESSAGE_RECEIVED = "message.received"
    CONVERSATION_TAKEN_OVER = "conversation.taken_over"
    CONVERSATION_RETURNED = "conversation.returned"


class AgentEventState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class AgentEvent(BusinessEntity):
    """An event for the business's agent. Its payload is built at each delivery attempt."""

    __tablename__ = "agent_events"
    __table_args__ = (Index(None, "state", "next_attempt_at"), Index(None, "created_at"))

    kind: Mapped[AgentEventKind]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    instruction: Mapped[str | None]

    state: Mapped[AgentEventState] = mapped_column(default=AgentEventState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_error: Mapped[str | None]

    business: Mapped[Business] = relationship()
    conversation: Mapped[Conversation] = relationship()
    message: Mapped[Message | None] = relationship()

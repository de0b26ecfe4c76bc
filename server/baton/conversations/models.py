from datetime import datetime, timedelta
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Connection,
    ForeignKey,
    Identity,
    Index,
    Select,
    UniqueConstraint,
    event,
    inspect,
    select,
    update,
)
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.accounts.models import User
from baton.bookings.models import Booking
from baton.businesses.models import Business
from baton.channels.models import Channel, ChannelLink
from baton.clients.models import Client, ClientIdentity
from baton.core.clock import get_current_time
from baton.core.database import BusinessEntity
from baton.messages.text_limits import TEXT_LIMITS_BY_CHANNEL, TextLimits

if TYPE_CHECKING:
    from baton.messages.models import Message

REPLY_WINDOW = timedelta(hours=24)
HUMAN_AGENT_REPLY_WINDOW = timedelta(days=7)


class ConversationHandler(StrEnum):
    AGENT = "agent"
    HUMAN = "human"


class ConversationStatus(StrEnum):
    OPEN = "open"
    WAITING = "waiting"
    CLOSED = "closed"


class EscalationCause(StrEnum):
    AGENT_REQUEST = "agent_request"
    AGENT_TIMEOUT = "agent_timeout"
    AGENT_PAUSED = "agent_paused"
    STAFF_TIMEOUT = "staff_timeout"


class ConversationEventKind(StrEnum):
    ESCALATED = "escalated"
    TAKEN_OVER = "taken_over"
    RETURNED = "returned"
    CLOSED = "closed"
    BOOKED = "booked"
    RESCHEDULED = "rescheduled"
    CANCELLED = "cancelled"
    # A note is an event, not a message, so that no code path can send it to a channel or the agent.
    NOTE = "note"


def select_search_name(client_id: UUID) -> Select[str]:
    return select(Client.search_name).where(Client.id == client_id)


def get_client_search_name(context: DefaultExecutionContext) -> str | None:
    # SQLAlchemy does not annotate this method.
    client_id = context.get_current_parameters()["client_id"]  # type: ignore[no-untyped-call]
    return context.root_connection.scalar(select_search_name(client_id))


class Conversation(BusinessEntity):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("client_identity_id", "channel_link_id"),
        Index(None, "business_id", "last_message_at", "id"),
        Index(None, "business_id", "status", "last_message_at", "id"),
        Index(
            None,
            "business_id",
            "handler",
            "last_message_at",
            "id",
            postgresql_where="status <> 'closed'",
        ),
        Index(None, "last_message_at", postgresql_where="status <> 'closed'"),
        Index(
            None,
            "reply_timeout_started_at",
            postgresql_where="is_unanswered AND NOT needs_attention",
        ),
        Index("ix_conversations_missed", "business_id", postgresql_where="is_missed"),
        Index(
            None,
            "client_search_name",
            postgresql_using="gin",
            postgresql_ops={"client_search_name": "gin_trgm_ops"},
            # In kB. Every message adds to the pending list, and every search reads all of it.
            postgresql_with={"gin_pending_list_limit": 128},
        ),
    )

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    # A copy of `Client.search_name`, so that a search filters rows before it joins their clients.
    client_search_name: Mapped[str] = mapped_column(default=get_client_search_name, deferred=True)
    client_identity_id: Mapped[UUID] = mapped_column(
        ForeignKey("client_identities.id", ondelete="CASCADE")
    )
    channel_link_id: Mapped[UUID] = mapped_column(ForeignKey("channel_links.id"))
    channel: Mapped[Channel]
    handler: Mapped[ConversationHandler] = mapped_column(default=ConversationHandler.AGENT)
    assigned_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ConversationStatus] = mapped_column(default=ConversationStatus.OPEN)
    needs_attention: Mapped[bool] = mapped_column(default=False)
    # Closed while it needed attention, and not opened by anyone since.
    is_missed: Mapped[bool] = mapped_column(default=False)
    waiting_since: Mapped[datetime | None]
    escalation_cause: Mapped[EscalationCause | None]
    escalation_reason: Mapped[str | None]
    escalation_summary: Mapped[str | None]
    is_unanswered: Mapped[bool] = mapped_column(default=False)
    # Both are kept after an answer, so that the timeout resumes if the answer fails.
    answer_expected_since: Mapped[datetime | None]
    reply_timeout_started_at: Mapped[datetime | None]
    # Reopening restarts the idle timeout, also when it adds no message.
    reopened_at: Mapped[datetime | None]
    # No foreign key, because messages already reference conversations.
    last_message_id: Mapped[UUID | None]
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_client_message_at: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(default=0)
    # Lets the app discard an event that arrives after a newer one.
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    business: Mapped[Business] = relationship()
    client: Mapped[Client] = relationship()
    client_identity: Mapped[ClientIdentity] = relationship()
    channel_link: Mapped[ChannelLink] = relationship()
    assigned_user: Mapped[User | None] = relationship()
    last_message: Mapped["Message | None"] = relationship(
        primaryjoin="foreign(Conversation.last_message_id) == Message.id", post_update=True
    )

    @property
    def assigned_user_name(self) -> str | None:
        return self.assigned_user.name if self.assigned_user else None

    @property
    def text_limits(self) -> TextLimits:
        return TEXT_LIMITS_BY_CHANNEL[self.channel]

    @property
    def reply_window_end(self) -> datetime | None:
        """The exclusive end of the standard window, or None if the client has never written."""
        return self.last_client_message_at and self.last_client_message_at + REPLY_WINDOW

    @property
    def staff_reply_window_end(self) -> datetime | None:
        """Instagram and Messenger give staff longer on a link approved for `HUMAN_AGENT`."""
        if self.channel == Channel.WHATSAPP or not self.channel_link.is_human_agent_approved:
            return self.reply_window_end
        window_start = self.last_client_message_at
        return window_start and window_start + HUMAN_AGENT_REPLY_WINDOW


@event.listens_for(Client, "after_update")
def copy_changed_search_name(_mapper: object, connection: Connection, client: Client) -> None:
    if inspect(client).attrs.name.history.has_changes():
        connection.execute(
            update(Conversation)
            .where(Conversation.client_id == client.id)
            .values(client_search_name=select_search_name(client.id).scalar_subquery())
        )


class ConversationEvent(BusinessEntity):
    __tablename__ = "conversation_events"
    __table_args__ = (
        UniqueConstraint("conversation_id", "idempotency_key"),
        Index(None, "conversation_id", "created_at"),
        Index(None, "business_id", "kind", "created_at"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Orders rows with equal `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[ConversationEventKind]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    # The escalation reason, the instruction given to the agent on return, or the note.
    text: Mapped[str | None]
    escalation_cause: Mapped[EscalationCause | None]
    idempotency_key: Mapped[str | None]

    conversation: Mapped[Conversation] = relationship()
    user: Mapped[User | None] = relationship()
    booking: Mapped[Booking | None] = relationship()

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.accounts.models import User
from baton.bookings.models import Booking
from baton.businesses.models import Business
from baton.channels.models import Channel, ChannelLink
from baton.clients.models import Client, ClientIdentity
from baton.core.clock import get_current_time
from baton.core.database import BusinessEntity


class ConversationHandler(StrEnum):
    AGENT = "agent"
    HUMAN = "human"


class ConversationStatus(StrEnum):
    OPEN = "open"
    WAITING = "waiting"
    CLOSED = "closed"


class ConversationEventKind(StrEnum):
    ESCALATED = "escalated"
    TAKEN_OVER = "taken_over"
    RETURNED = "returned"
    CLOSED = "closed"
    BOOKED = "booked"


class Conversation(BusinessEntity):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("client_identity_id", "channel_link_id"),
        Index(None, "business_id", "last_message_at", "id"),
        Index(None, "business_id", "status", "last_message_at", "id"),
    )

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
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
    escalation_reason: Mapped[str | None]
    escalation_summary: Mapped[str | None]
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


class ConversationEvent(BusinessEntity):
    __tablename__ = "conversation_events"
    __table_args__ = (
        Index(None, "conversation_id", "created_at"),
        Index(None, "business_id", "kind", "created_at"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    kind: Mapped[ConversationEventKind]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    # The escalation reason, or the instruction given to the agent on return.
    text: Mapped[str | None]

    conversation: Mapped[Conversation] = relationship()
    user: Mapped[User | None] = relationship()
    booking: Mapped[Booking | None] = relationship()

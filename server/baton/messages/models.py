from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.accounts.models import User
from baton.bookings.models import Booking
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import BusinessEntity
from baton.media.models import Media


class MessageSender(StrEnum):
    CLIENT = "client"
    AGENT = "agent"
    STAFF = "staff"


class MessageKind(StrEnum):
    TEXT = "text"
    AUDIO = "audio"
    IMAGE = "image"
    VIDEO = "video"
    DOCUMENT = "document"
    LOCATION = "location"
    UNSUPPORTED = "unsupported"


class DeliveryState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class FailureReason(StrEnum):
    REPLY_WINDOW_CLOSED = "reply_window_closed"
    RECIPIENT_UNREACHABLE = "recipient_unreachable"
    CONTENT_REJECTED = "content_rejected"
    MEDIA_REJECTED = "media_rejected"
    MEDIA_NOT_READY = "media_not_ready"
    CHANNEL_DISCONNECTED = "channel_disconnected"
    ACCOUNT_RESTRICTED = "account_restricted"
    CHANNEL_UNAVAILABLE = "channel_unavailable"
    OUTCOME_UNKNOWN = "outcome_unknown"
    TAKEN_OVER = "taken_over"
    BOOKING_CHANGED = "booking_changed"


class Message(BusinessEntity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "idempotency_key"),
        UniqueConstraint("channel_message_id", "conversation_id"),
        Index(None, "conversation_id", "sent_at", "sequence_number"),
        Index(
            "ix_messages_from_client",
            "business_id",
            "sent_at",
            postgresql_include=["conversation_id"],
            postgresql_where="sender = 'client'",
        ),
        Index(
            "ix_messages_pending", "conversation_id", postgresql_where="delivery_state = 'pending'"
        ),
        Index(None, "booking_id", postgresql_where="booking_id IS NOT NULL"),
        Index(None, "quoted_message_id", postgresql_where="quoted_message_id IS NOT NULL"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Orders messages with equal `sent_at`. WhatsApp timestamps have a resolution of one second.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    sender: Mapped[MessageSender]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MessageKind]
    text: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    # The WhatsApp template that is sent in place of `text`, which holds its rendered body.
    template: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    reaction: Mapped[str | None]
    quoted_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL")
    )
    # The CDN URL of the story that the message answers, or that mentions the business.
    story_url: Mapped[str | None]
    # A reminder or booking notice. It does not count as an answer to the client.
    is_automated: Mapped[bool] = mapped_column(default=False)
    # The booking that an automated message describes.
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"))
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # Lets the app discard an event that arrives after a newer one.
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    delivery_state: Mapped[DeliveryState]
    failure_reason: Mapped[FailureReason | None]
    idempotency_key: Mapped[str | None]
    channel_message_id: Mapped[str | None]
    dispatch_started_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]

    conversation: Mapped[Conversation] = relationship(foreign_keys=[conversation_id])
    user: Mapped[User | None] = relationship()
    media: Mapped[Media | None] = relationship()
    booking: Mapped[Booking | None] = relationship()
    quoted_message: Mapped["Message | None"] = relationship(remote_side="Message.id", viewonly=True)

    @property
    def is_agent_reply(self) -> bool:
        return self.sender == MessageSender.AGENT and not self.is_automated

    @property
    def duration_sec(self) -> int | None:
        return self.media.duration_sec if self.media else None

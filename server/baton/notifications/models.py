from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.accounts.models import User
from baton.core.database import BusinessEntity


class NotificationKind(StrEnum):
    CLIENT_WAITING = "client_waiting"
    CLIENT_MESSAGE = "client_message"
    AGENT_BOOKING = "agent_booking"
    MORNING_SUMMARY = "morning_summary"


class Notification(BusinessEntity):
    """One user's notification, in that user's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "summary_date"),
        Index(None, "conversation_id", "is_withdrawn"),
        Index(None, "email_due_at", postgresql_where="email_due_at IS NOT NULL"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Orders rows with equal `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]

    # Exactly one of these three is set, according to `kind`.
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    summary_date: Mapped[date | None]

    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    acknowledged_session_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Set on a `CLIENT_WAITING` notification until its fallback e-mail is queued or ruled out.
    email_due_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()

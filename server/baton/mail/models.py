from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from baton.core.clock import get_current_time
from baton.core.database import Entity


class EmailState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class Email(Entity):
    __tablename__ = "emails"
    __table_args__ = (Index(None, "state", "next_attempt_at"), Index(None, "created_at"))

    recipient: Mapped[str]
    subject: Mapped[str]
    # Emptied when the e-mail leaves `PENDING`, because a body can hold a password reset link.
    text_body: Mapped[str]
    html_body: Mapped[str]
    # Set if the e-mail names a conversation's client, so that erasing the client deletes it.
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )

    state: Mapped[EmailState] = mapped_column(default=EmailState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_error: Mapped[str | None]

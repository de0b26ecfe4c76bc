from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from baton.channels.models import Channel
from baton.core.clock import get_current_time
from baton.core.database import Entity


class WebhookEventState(StrEnum):
    PENDING = "pending"
    PROCESSED = "processed"
    FAILED = "failed"


class WebhookEvent(Entity):
    """One event of a webhook. The events of a batch succeed or fail independently."""

    __tablename__ = "webhook_events"
    __table_args__ = (
        Index(None, "state", "next_attempt_at"),
        Index(
            None,
            "account_id",
            "contact_id",
            "state",
            "sequence_number",
            postgresql_where="contact_id IS NOT NULL",
        ),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # A hash of the event, which makes a redelivery a no-op.
    fingerprint: Mapped[str] = mapped_column(unique=True)
    # Null if the envelope was malformed.
    channel: Mapped[Channel | None]
    account_id: Mapped[str | None]
    # These two hold personal data, and are cleared once the event is processed.
    contact_id: Mapped[str | None]
    payload: Mapped[str | None]

    state: Mapped[WebhookEventState] = mapped_column(default=WebhookEventState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_error: Mapped[str | None]

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baton.core.database import Base


class Visit(Base):
    """The current visit of a signed-in device."""

    __tablename__ = "visits"

    user_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    visit_id: Mapped[str]
    # The user's `last_seen_at` when the visit started.
    baseline: Mapped[datetime]

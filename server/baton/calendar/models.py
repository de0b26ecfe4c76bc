from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.core.database import BusinessEntity
from baton.professionals.models import Professional


class TimeBlock(BusinessEntity):
    __tablename__ = "time_blocks"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="end_after_start"),
        Index(None, "business_id", "ends_at"),
    )

    professional_id: Mapped[UUID] = mapped_column(
        ForeignKey("professionals.id", ondelete="CASCADE")
    )
    start: Mapped[datetime] = mapped_column("starts_at")
    end: Mapped[datetime] = mapped_column("ends_at")
    note: Mapped[str | None]

    professional: Mapped[Professional] = relationship()

from datetime import time
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.businesses.models import Business
from baton.core.database import BusinessEntity, Entity


class Professional(BusinessEntity):
    __tablename__ = "professionals"
    __table_args__ = (Index(None, "business_id"),)

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)

    business: Mapped[Business] = relationship()
    work_hours: Mapped[list["WorkInterval"]] = relationship(
        back_populates="professional",
        cascade="all, delete-orphan",
        order_by="(WorkInterval.weekday, WorkInterval.start)",
    )


class WorkInterval(Entity):
    """A weekly interval in the business's local time. `weekday` is 1 (Monday) to 7 (Sunday)."""

    __tablename__ = "work_intervals"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 1 AND 7", name="iso_weekday"),
        CheckConstraint("end_time > start_time", name="end_after_start"),
    )

    professional_id: Mapped[UUID] = mapped_column(
        ForeignKey("professionals.id", ondelete="CASCADE"), index=True
    )
    weekday: Mapped[int]
    start: Mapped[time] = mapped_column("start_time")
    end: Mapped[time] = mapped_column("end_time")

    professional: Mapped[Professional] = relationship(back_populates="work_hours")


class Service(BusinessEntity):
    __tablename__ = "services"
    __table_args__ = (UniqueConstraint("business_id", "name"),)

    name: Mapped[str]
    duration_minutes: Mapped[int]

    business: Mapped[Business] = relationship()

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.businesses.models import Business
from baton.clients.models import Client
from baton.core.database import BusinessEntity
from baton.professionals.models import Professional


class BookingStatus(StrEnum):
    SCHEDULED = "scheduled"
    ATTENDED = "attended"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"


class ActorKind(StrEnum):
    AGENT = "agent"
    STAFF = "staff"


class Booking(BusinessEntity):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="end_after_start"),
        ExcludeConstraint(
            ("professional_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            name="ex_bookings_overlap",
            using="gist",
            where=text("status <> 'cancelled'"),
        ),
        UniqueConstraint("business_id", "idempotency_key"),
        Index(None, "business_id", "starts_at"),
        Index(None, "business_id", "created_at"),
        Index(None, "business_id", "cancelled_at"),
        Index(None, "client_id", "starts_at"),
    )

    professional_id: Mapped[UUID] = mapped_column(ForeignKey("professionals.id"))
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    # Set when the booking is for someone other than the client who owns the phone.
    attendee_name: Mapped[str | None]
    service: Mapped[str | None]
    start: Mapped[datetime] = mapped_column("starts_at")
    end: Mapped[datetime] = mapped_column("ends_at")
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.SCHEDULED)
    created_by: Mapped[ActorKind]
    created_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    cancel_reason: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]
    rescheduled_from: Mapped[datetime | None]
    idempotency_key: Mapped[str | None]

    business: Mapped[Business] = relationship()
    professional: Mapped[Professional] = relationship()
    client: Mapped[Client] = relationship()

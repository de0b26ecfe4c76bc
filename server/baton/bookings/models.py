from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.accounts.models import User
from baton.businesses.models import Business
from baton.channels.models import Channel
from baton.clients.models import Client
from baton.core.clock import get_current_time
from baton.core.database import BusinessEntity, Entity
from baton.professionals.models import Professional

MAX_BOOKING_DURATION = timedelta(hours=24)


class BookingStatus(StrEnum):
    SCHEDULED = "scheduled"
    ATTENDED = "attended"
    NO_SHOW = "no_show"
    CANCELLED = "cancelled"


class ActorKind(StrEnum):
    AGENT = "agent"
    STAFF = "staff"


class BookingChangeKind(StrEnum):
    CREATED = "created"
    RESCHEDULED = "rescheduled"
    CANCELLED = "cancelled"
    ATTENDED = "attended"
    NO_SHOW = "no_show"
    ATTENDANCE_UNDONE = "attendance_undone"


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
    # Distinguishes a retry of the creating request from another request with the same key.
    request_hash: Mapped[str | None]
    # A change that outdates a message resets its id, and dispatch then fails it if still queued.
    # No foreign keys: staff can delete a failed message.
    notice_message_id: Mapped[UUID | None]
    reminder_message_id: Mapped[UUID | None]
    # Lets the app discard an event that arrives after a newer one.
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    business: Mapped[Business] = relationship()
    professional: Mapped[Professional] = relationship()
    client: Mapped[Client] = relationship()

    @property
    def local_start(self) -> datetime:
        return self.start.astimezone(self.business.zone_info)

    @property
    def duration_minutes(self) -> int:
        return (self.end - self.start) // timedelta(minutes=1)

    @property
    def current_message_ids(self) -> tuple[UUID | None, UUID | None]:
        return self.notice_message_id, self.reminder_message_id


class BookingChange(Entity):
    """An entry in a booking's history."""

    __tablename__ = "booking_changes"

    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), index=True
    )
    # Orders the history independently of the clocks of the web processes.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[BookingChangeKind]
    actor: Mapped[ActorKind]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Set when the change was made from a conversation.
    channel: Mapped[Channel | None]
    # Each is set when a reschedule changed that value.
    previous_start: Mapped[datetime | None]
    previous_professional_name: Mapped[str | None]
    previous_duration_minutes: Mapped[int | None]

    booking: Mapped[Booking] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def user_name(self) -> str | None:
        return self.user.name if self.user else None

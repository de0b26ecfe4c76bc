from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.businesses.models import Business
from baton.core.database import BusinessEntity


class TemplatePurpose(StrEnum):
    """The names of the templates that Baton sends by itself."""

    BOOKING_CONFIRMED = "booking_confirmed"
    BOOKING_MOVED = "booking_moved"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_REMINDER = "booking_reminder"


class MessageTemplate(BusinessEntity):
    """A copy of a template that Meta has approved. Its texts contain `{{placeholders}}`."""

    __tablename__ = "message_templates"
    __table_args__ = (UniqueConstraint("channel_link_id", "name", "language"),)

    channel_link_id: Mapped[UUID] = mapped_column(
        ForeignKey("channel_links.id", ondelete="CASCADE")
    )
    name: Mapped[str]
    # Meta's language code, such as `pt_BR` or `es`.
    language: Mapped[str]
    category: Mapped[str]
    header_text: Mapped[str | None]
    body_text: Mapped[str]
    footer_text: Mapped[str | None]

    business: Mapped[Business] = relationship()

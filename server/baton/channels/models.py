from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.businesses.models import Business
from baton.core.database import BusinessEntity
from baton.core.encryption import EncryptedText


class Channel(StrEnum):
    WHATSAPP = "whatsapp"
    INSTAGRAM = "instagram"
    MESSENGER = "messenger"


class ChannelLink(BusinessEntity):
    """A business's account on a channel."""

    __tablename__ = "channel_links"
    __table_args__ = (UniqueConstraint("channel", "account_id"), Index(None, "business_id"))

    channel: Mapped[Channel]
    # The routing key of webhooks: a phone number id, a Page id or an Instagram account id.
    account_id: Mapped[str]
    # The WhatsApp Business Account that owns the number and its templates.
    whatsapp_business_account_id: Mapped[str | None]
    access_token: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    is_connected: Mapped[bool] = mapped_column(default=True)
    is_human_agent_approved: Mapped[bool] = mapped_column(default=False)

    business: Mapped[Business] = relationship(back_populates="channel_links")

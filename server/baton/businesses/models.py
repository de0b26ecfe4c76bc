from typing import TYPE_CHECKING
from zoneinfo import ZoneInfo

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.core.database import Entity
from baton.core.encryption import EncryptedText
from baton.core.i18n import Language

if TYPE_CHECKING:
    from baton.channels.models import Channel, ChannelLink


class Business(Entity):
    __tablename__ = "businesses"

    name: Mapped[str]
    timezone: Mapped[str]
    country: Mapped[str] = mapped_column(String(2))
    currency: Mapped[str] = mapped_column(String(3))
    locale: Mapped[Language]
    ad_account_linked: Mapped[bool] = mapped_column(default=False)
    reminders_enabled: Mapped[bool] = mapped_column(default=False)

    agent_paused: Mapped[bool] = mapped_column(default=False)
    agent_url: Mapped[str | None]
    agent_api_key_hash: Mapped[str | None] = mapped_column(unique=True)
    agent_signing_secret: Mapped[str | None] = mapped_column(EncryptedText, deferred=True)

    channel_links: Mapped[list["ChannelLink"]] = relationship(
        back_populates="business",
        order_by="(ChannelLink.created_at, ChannelLink.channel, ChannelLink.account_id)",
        passive_deletes=True,
    )

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def channels(self) -> list["Channel"]:
        return list(dict.fromkeys(link.channel for link in self.channel_links))

from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.businesses.models import Business
from baton.channels.models import Channel
from baton.core.database import BusinessEntity


class Client(BusinessEntity):
    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("business_id", "phone"),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "created_at", postgresql_where=text("is_lead")),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(None, "phone", postgresql_using="gin", postgresql_ops={"phone": "gin_trgm_ops"}),
    )

    name: Mapped[str]
    # The name, then each of its words after a space: "Ju.Alves" gives "ju.alves ju alves".
    search_name: Mapped[str] = mapped_column(Computed("build_search_name(name)", persisted=True))
    phone: Mapped[str | None]
    note: Mapped[str | None]
    reminders_opted_out: Mapped[bool] = mapped_column(default=False)
    is_lead: Mapped[bool] = mapped_column(default=False)
    # The first contact: the ad's campaign, else the channel. Null for a client created by staff.
    source: Mapped[str | None]
    source_channel: Mapped[Channel | None]
    ad_id: Mapped[str | None]

    business: Mapped[Business] = relationship()
    identities: Mapped[list["ClientIdentity"]] = relationship(
        back_populates="client",
        order_by="(ClientIdentity.created_at, ClientIdentity.channel, ClientIdentity.external_id)",
        passive_deletes="all",
    )

    @property
    def channel_ids(self) -> list["ClientIdentity"]:
        """`identities`, under its name in the API."""
        return self.identities


class ClientIdentity(BusinessEntity):
    """The id under which a channel knows a client. Replies are addressed to it."""

    __tablename__ = "client_identities"
    __table_args__ = (
        UniqueConstraint("business_id", "channel", "external_id"),
        Index(None, "business_id", "whatsapp_user_id"),
    )

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    external_id: Mapped[str]
    # Recognizes a WhatsApp sender who later withholds their phone.
    whatsapp_user_id: Mapped[str | None]

    client: Mapped[Client] = relationship(back_populates="identities")

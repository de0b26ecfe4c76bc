import datetime
from decimal import Decimal

from sqlalchemy import Numeric, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from baton.core.database import BusinessEntity


class Ad(BusinessEntity):
    """Maps an ad to its campaign, because a referral names only the ad."""

    __tablename__ = "ads"
    __table_args__ = (UniqueConstraint("business_id", "ad_id"),)

    ad_id: Mapped[str]
    campaign: Mapped[str]


class AdSpendDay(BusinessEntity):
    __tablename__ = "ad_spend_days"
    __table_args__ = (UniqueConstraint("business_id", "date", "campaign"),)

    date: Mapped[datetime.date]
    campaign: Mapped[str]
    spend: Mapped[Decimal] = mapped_column(Numeric(14, 2))
    currency: Mapped[str] = mapped_column(String(3))

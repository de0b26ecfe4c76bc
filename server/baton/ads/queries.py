from datetime import date

from sqlalchemy import func, select

from baton.ads.models import AdSpendDay
from baton.businesses.models import Business
from baton.core.database import db


def get_last_spend_day(business: Business) -> date | None:
    """Return the last imported day, or `None` without a linked ad account or any spend."""
    if not business.ad_account_linked:
        return None
    return db.session.scalar(select(func.max(AdSpendDay.date)).filter_by(business_id=business.id))

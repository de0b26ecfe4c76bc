"""The demo clinic's ad campaigns and their daily spend."""

from datetime import timedelta
from decimal import Decimal

from baton.ads.models import Ad, AdSpendDay
from baton.core.clock import get_current_date
from baton.core.database import db
from dev.businesses import generate_account_id
from dev.seed.clinic import HISTORY_DAY_COUNT, DemoClinic

DAILY_BUDGETS_BY_CAMPAIGN = {"Summer whitening": Decimal(48), "First check-up": Decimal(62)}


def seed_ads(clinic: DemoClinic) -> list[Ad]:
    business = clinic.business
    today = get_current_date(business.zone_info)
    db.session.add_all(
        AdSpendDay(
            business_id=business.id,
            date=today - timedelta(days=day_offset),
            campaign=campaign,
            spend=daily_budget * clinic.random.randint(80, 110) / 100,
            currency=business.currency,
        )
        for campaign, daily_budget in DAILY_BUDGETS_BY_CAMPAIGN.items()
        for day_offset in range(HISTORY_DAY_COUNT)
    )
    ads = [
        Ad(business_id=business.id, ad_id=generate_account_id(), campaign=campaign)
        for campaign in DAILY_BUDGETS_BY_CAMPAIGN
    ]
    db.session.add_all(ads)
    return ads

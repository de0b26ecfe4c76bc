from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from baton.ads.export_reader import read_ad_spend_export
from baton.ads.export_values import DateOrder
from baton.ads.models import Ad, AdSpendDay
from baton.businesses.events import publish_business_updated
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.core.database import db


@dataclass(frozen=True)
class AdSpendImportResult:
    row_count: int
    total_spend: Decimal
    currency: str
    first_day: date
    last_day: date
    ad_count: int
    # The deleted spend of each campaign that the export does not have.
    removed_spend_by_campaign: dict[str, Decimal]

    def format_summary(self) -> str:
        summary = (
            f"Imported {self.currency} {self.total_spend:.2f} from {self.first_day} to "
            f"{self.last_day}. Daily campaign rows: {self.row_count}. Ads mapped: {self.ad_count}."
        )
        if self.ad_count == 0:
            summary += " The file has no ad ids, so leads cannot be matched to these campaigns."
        if self.removed_spend_by_campaign:
            campaigns = ", ".join(
                f'"{campaign}" ({self.currency} {spend:.2f})'
                for campaign, spend in sorted(self.removed_spend_by_campaign.items())
            )
            summary += (
                f" Removed from these days, because the file does not have them: {campaigns}."
                " To restore them, import an export with every campaign."
            )
        return summary


def import_ad_spend(
    business: Business, content: bytes, date_order: DateOrder | None = None
) -> AdSpendImportResult:
    """Replace the spend of each day in the export, and mark the ad account as linked.

    Raises `AdSpendFileError` before any write if `content` is invalid.
    """
    export = read_ad_spend_export(content, business.currency, date_order)
    days = {day for day, _ in export.spend_by_day_and_campaign}
    campaigns = {campaign for _, campaign in export.spend_by_day_and_campaign}

    # The row lock serializes concurrent imports.
    db.session.refresh(business, with_for_update={"key_share": True})
    deleted_spends = _delete_spend_days(business, days)
    _insert_spend_days(business, export.spend_by_day_and_campaign)
    if export.campaigns_by_ad_id:
        _upsert_ads(business, export.campaigns_by_ad_id)
        _update_lead_sources(business)
    if not business.ad_account_linked:
        business.ad_account_linked = True
        publish_business_updated(business)

    return AdSpendImportResult(
        row_count=len(export.spend_by_day_and_campaign),
        total_spend=export.total_spend,
        currency=business.currency,
        first_day=min(days),
        last_day=max(days),
        ad_count=len(export.campaigns_by_ad_id),
        removed_spend_by_campaign={
            campaign: spend
            for campaign, spend in deleted_spends.items()
            if spend and campaign not in campaigns
        },
    )


def _delete_spend_days(business: Business, days: set[date]) -> dict[str, Decimal]:
    """Return the deleted spend of each campaign."""
    deleted_rows = db.session.execute(
        delete(AdSpendDay)
        .where(AdSpendDay.business_id == business.id, AdSpendDay.date.in_(days))
        .returning(AdSpendDay.campaign, AdSpendDay.spend)
    )
    spends: dict[str, Decimal] = defaultdict(Decimal)
    for campaign, spend in deleted_rows:
        spends[campaign] += spend
    return spends


def _insert_spend_days(business: Business, spends: dict[tuple[date, str], Decimal]) -> None:
    db.session.execute(
        insert(AdSpendDay).values(business_id=business.id, currency=business.currency),
        [
            {"date": day, "campaign": campaign, "spend": spend}
            for (day, campaign), spend in spends.items()
        ],
    )


def _upsert_ads(business: Business, campaigns_by_ad_id: dict[str, str]) -> None:
    statement = insert(Ad).values(business_id=business.id)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Ad.business_id, Ad.ad_id],
            set_={"campaign": statement.excluded.campaign},
        ),
        [{"ad_id": ad_id, "campaign": campaign} for ad_id, campaign in campaigns_by_ad_id.items()],
    )


def _update_lead_sources(business: Business) -> None:
    """Give their campaign to the leads that arrived before their ad was imported."""
    db.session.execute(
        update(Client)
        .where(
            Client.business_id == business.id,
            Ad.business_id == business.id,
            Ad.ad_id == Client.ad_id,
            Client.source.is_distinct_from(Ad.campaign),
        )
        .values(source=Ad.campaign)
    )

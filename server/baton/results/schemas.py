from datetime import date
from enum import StrEnum

from pydantic import Field

from baton.channels.models import Channel
from baton.core.schemas import RequestSchema, ResponseSchema
from baton.metrics.schemas import DateRange, MetricValue


class ResultsPeriod(StrEnum):
    LAST_7_DAYS = "7d"
    LAST_30_DAYS = "30d"
    THIS_MONTH = "month"


class ResultsQuery(RequestSchema):
    period: ResultsPeriod = ResultsPeriod.LAST_7_DAYS


class ResultTotals(ResponseSchema):
    booking_count: int
    lead_count: int
    ad_spend: MetricValue | None = Field(description="Null when the ad account is not linked.")
    cost_per_lead: MetricValue | None = Field(description="Also null without ad leads.")


class DailyLeadCount(ResponseSchema):
    date: date
    lead_count: int


class LeadSource(ResponseSchema):
    """A campaign or a channel. Both are null for ads that have not been imported."""

    campaign: str | None
    channel: Channel | None
    lead_count: int
    cost_per_lead: MetricValue | None


class FunnelStage(ResponseSchema):
    lead_count: int
    cost_per_lead: MetricValue | None


class CampaignFunnel(ResponseSchema):
    """The period's leads from one campaign, and how many of them have booked and attended."""

    campaign: str
    spend: MetricValue | None
    leads: FunnelStage
    booked: FunnelStage
    attended: FunnelStage


class ResultsSchema(ResultTotals):
    period: ResultsPeriod
    date_range: DateRange
    currency: str
    ad_account_linked: bool
    last_ad_spend_date: date | None = Field(description="Later days have not been imported.")
    previous: ResultTotals
    previous_date_range: DateRange
    leads_by_day: list[DailyLeadCount]
    sources: list[LeadSource]
    campaigns: list[CampaignFunnel]
    no_show_rate: MetricValue | None
    agent_resolution_rate: MetricValue | None
    median_response_seconds: MetricValue | None

from datetime import date

from baton.ads.queries import get_last_spend_day
from baton.businesses.models import Business
from baton.channels.models import Channel
from baton.core.clock import get_current_time
from baton.metrics import periods
from baton.metrics.dimensions import split_source_key
from baton.metrics.periods import CalendarUnit, Period
from baton.metrics.queries import (
    build_ratio,
    count_metric,
    measure_attended_leads,
    measure_groups,
    measure_metric,
)
from baton.metrics.schemas import DateRange
from baton.metrics.types import Dimension, Measurement, Metric, SourceKind
from baton.results.schemas import (
    CampaignFunnel,
    DailyLeadCount,
    FunnelStage,
    LeadSource,
    ResultsPeriod,
    ResultsSchema,
    ResultTotals,
)

TRAILING_DAY_COUNTS = {ResultsPeriod.LAST_7_DAYS: 7, ResultsPeriod.LAST_30_DAYS: 30}
NO_MEASUREMENT = Measurement(None)


def get_results(business: Business, results_period: ResultsPeriod) -> ResultsSchema:
    local_now = get_current_time().astimezone(business.zone_info)
    period = _get_period(results_period, local_now.date())
    previous_period = periods.get_comparison_period(period, local_now)
    campaigns = _get_campaign_funnels(business, period)
    return ResultsSchema(
        **dict(_get_totals(business, period)),
        period=results_period,
        date_range=DateRange.model_validate(period),
        currency=business.currency,
        ad_account_linked=business.ad_account_linked,
        last_ad_spend_date=get_last_spend_day(business),
        previous=_get_totals(business, previous_period),
        previous_date_range=DateRange.model_validate(previous_period),
        leads_by_day=_get_daily_lead_counts(business, period),
        sources=_get_lead_sources(business, period, campaigns),
        campaigns=campaigns,
        no_show_rate=measure_metric(business, Metric.NO_SHOW_RATE, period).value,
        agent_resolution_rate=measure_metric(business, Metric.AGENT_RESOLUTION_RATE, period).value,
        median_response_seconds=measure_metric(business, Metric.MEDIAN_RESPONSE_TIME, period).value,
    )


def _get_period(results_period: ResultsPeriod, today: date) -> Period:
    if results_period is ResultsPeriod.THIS_MONTH:
        return periods.get_calendar_period(today, CalendarUnit.MONTH).truncate_to(today)
    return periods.get_trailing_period(today, TRAILING_DAY_COUNTS[results_period])


def _get_totals(business: Business, period: Period) -> ResultTotals:
    ad_spend = cost_per_lead = None
    if business.ad_account_linked:
        ad_spend = measure_metric(business, Metric.AD_SPEND, period).value
        cost_per_lead = measure_metric(business, Metric.COST_PER_LEAD, period).value
    return ResultTotals(
        booking_count=count_metric(business, Metric.CREATED_BOOKING_COUNT, period),
        lead_count=count_metric(business, Metric.LEAD_COUNT, period),
        ad_spend=ad_spend,
        cost_per_lead=cost_per_lead,
    )


def _count_leads(business: Business, period: Period, group_by: Dimension) -> dict[str, int]:
    groups = measure_groups(business, Metric.LEAD_COUNT, period, group_by)
    return {key: int(group.numerator) for key, group in groups.items() if key is not None}


def _get_daily_lead_counts(business: Business, period: Period) -> list[DailyLeadCount]:
    lead_counts = _count_leads(business, period, Dimension.DAY)
    return [
        DailyLeadCount(date=day, lead_count=lead_counts.get(day.isoformat(), 0))
        for day in period.list_days()
    ]


def _get_lead_sources(
    business: Business, period: Period, campaigns: list[CampaignFunnel]
) -> list[LeadSource]:
    costs = {funnel.campaign: funnel.leads.cost_per_lead for funnel in campaigns}
    sources = []
    for key, lead_count in sorted(_count_leads(business, period, Dimension.SOURCE).items()):
        kind, name = split_source_key(key)
        is_ad = kind is SourceKind.AD
        sources.append(
            LeadSource(
                campaign=name if is_ad and name else None,
                channel=None if is_ad else Channel(name),
                lead_count=lead_count,
                cost_per_lead=costs.get(name) if is_ad else None,
            )
        )
    return sorted(sources, key=lambda source: -source.lead_count)


def _get_campaign_funnels(business: Business, period: Period) -> list[CampaignFunnel]:
    booked = measure_groups(business, Metric.LEAD_CONVERSION_RATE, period, Dimension.CAMPAIGN)
    attended = measure_attended_leads(business, period, Dimension.CAMPAIGN)
    spends = {}
    if business.ad_account_linked:
        spends = measure_groups(business, Metric.AD_SPEND, period, Dimension.CAMPAIGN)

    funnels = [
        _build_funnel(
            campaign,
            spend=spends.get(campaign, NO_MEASUREMENT),
            booked=booked.get(campaign, NO_MEASUREMENT),
            attended=attended.get(campaign, NO_MEASUREMENT),
        )
        for campaign in sorted(key for key in booked | spends if key)
    ]
    return sorted(
        funnels, key=lambda funnel: (-funnel.attended.lead_count, -funnel.leads.lead_count)
    )


def _build_funnel(
    campaign: str, *, spend: Measurement, booked: Measurement, attended: Measurement
) -> CampaignFunnel:
    def build_stage(lead_count: int) -> FunnelStage:
        cost = None if spend.value is None else build_ratio(spend.value, lead_count).value
        return FunnelStage(lead_count=lead_count, cost_per_lead=cost)

    return CampaignFunnel(
        campaign=campaign,
        spend=spend.value,
        leads=build_stage(booked.denominator),
        booked=build_stage(int(booked.numerator)),
        attended=build_stage(int(attended.numerator)),
    )

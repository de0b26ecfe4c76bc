"""The one implementation of each metric, for Today, Results, the Analyst and the summary."""

from dataclasses import replace
from decimal import Decimal
from typing import cast

from baton.businesses.models import Business
from baton.core.database import db
from baton.metrics import statements
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import Interval, Period
from baton.metrics.statements import Scope, Statement
from baton.metrics.types import Dimension, Filters, Measurement, Metric, MetricUnit, SourceKind

# Rows without a value for the dimension have the key `None`, as does an ungrouped total.
Groups = dict[str | None, Measurement]
# The numerator, the denominator and, in a grouped statement, the key.
MetricRow = tuple[Decimal | float | None, int, *tuple[str | None, ...]]

STATEMENT_BUILDERS = {
    Metric.LEAD_COUNT: statements.select_lead_count,
    Metric.LEAD_CONVERSION_RATE: statements.select_booked_lead_count,
    Metric.CREATED_BOOKING_COUNT: statements.select_created_booking_count,
    Metric.SCHEDULED_BOOKING_COUNT: statements.select_scheduled_booking_count,
    Metric.ATTENDED_BOOKING_COUNT: statements.select_attended_booking_count,
    Metric.NO_SHOW_COUNT: statements.select_no_show_count,
    Metric.NO_SHOW_RATE: statements.select_no_show_count,
    Metric.CANCELLATION_COUNT: statements.select_cancellation_count,
    Metric.CONVERSATION_COUNT: statements.select_conversation_count,
    Metric.ESCALATION_COUNT: statements.select_escalation_count,
    Metric.AGENT_RESOLUTION_RATE: statements.select_resolved_conversation_count,
    Metric.MEDIAN_RESPONSE_TIME: statements.select_median_response_time,
    Metric.AD_SPEND: statements.select_ad_spend,
}


def count_metric(
    business: Business, metric: Metric, period: Period | Interval, filters: Filters | None = None
) -> int:
    """Return the value of a `metric` whose unit is a count."""
    return int(measure_metric(business, metric, period, filters).numerator)


def measure_metric(
    business: Business, metric: Metric, period: Period | Interval, filters: Filters | None = None
) -> Measurement:
    return measure_groups(business, metric, period, None, filters)[None]


def measure_groups(
    business: Business,
    metric: Metric,
    period: Period | Interval,
    group_by: Dimension | None,
    filters: Filters | None = None,
) -> Groups:
    """Return the measurement of each `group_by` key that has rows."""
    if metric is Metric.COST_PER_LEAD:
        return _measure_cost_per_lead(business, period, group_by, filters or {})
    interval = period.to_interval(business.zone_info) if isinstance(period, Period) else period
    statement = STATEMENT_BUILDERS[metric](Scope(business, interval, filters or {}, group_by))
    return _fetch_groups(statement, METRIC_DEFINITIONS[metric].unit)


def measure_attended_leads(business: Business, period: Period, group_by: Dimension) -> Groups:
    """Return the share of the period's leads that have an attended booking."""
    scope = Scope(business, period.to_interval(business.zone_info), {}, group_by)
    return _fetch_groups(statements.select_attended_lead_count(scope), MetricUnit.RATE)


def build_ratio(numerator: Decimal, denominator: int) -> Measurement:
    return Measurement(numerator / denominator if denominator else None, numerator, denominator)


def _measure_cost_per_lead(
    business: Business, period: Period | Interval, group_by: Dimension | None, filters: Filters
) -> Groups:
    if isinstance(period, Period):
        # Spend is recorded per day, so the leads must cover whole days too.
        period = replace(period, cutoff_time=None)
    ad_filters = {**filters, Dimension.SOURCE_KIND: (SourceKind.AD.value,)}
    leads = measure_groups(business, Metric.LEAD_COUNT, period, group_by, ad_filters)
    spends = measure_groups(business, Metric.AD_SPEND, period, group_by, filters)
    return {
        key: build_ratio(spend.numerator, int(leads[key].numerator) if key in leads else 0)
        for key, spend in spends.items()
    }


def _fetch_groups(statement: Statement, unit: MetricUnit) -> Groups:
    groups: Groups = {}
    for row in db.session.execute(statement):
        numerator, denominator, *group_key = cast(MetricRow, row)
        measurement = _build_measurement(Decimal(numerator or 0), denominator, unit)
        groups[group_key[0] if group_key else None] = measurement
    return groups


def _build_measurement(numerator: Decimal, denominator: int, unit: MetricUnit) -> Measurement:
    if unit is MetricUnit.RATE:
        return build_ratio(numerator, denominator)
    if unit is MetricUnit.SECONDS and denominator == 0:
        return Measurement(None)
    return Measurement(numerator, numerator, denominator)

from decimal import Decimal

from baton.analyst.answers.formatter import AnswerFormatter
from baton.analyst.types import MetricQuery
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import Period, get_comparison_period, get_previous_period
from baton.metrics.types import Metric, MetricUnit


def get_baseline_period(query: MetricQuery, formatter: AnswerFormatter) -> Period:
    previous = get_previous_period(query.period)
    if query.comparison_period and query.comparison_period != previous:
        return query.comparison_period
    if query.metrics == (Metric.SCHEDULED_BOOKING_COUNT,) and query.period.cutoff_time is None:
        # The rest of the period is already scheduled, so it is not partial.
        return previous
    return get_comparison_period(query.period, formatter.local_now)


def format_baseline(baseline: Period, formatter: AnswerFormatter) -> str:
    period = formatter.format_period(baseline)
    is_partial = baseline.cutoff_time is not None and baseline.unit is not None
    return formatter.format_text("partial_period_phrase", period=period) if is_partial else period


def describe_change(
    metric: Metric,
    value: Decimal | None,
    baseline: Period,
    baseline_value: Decimal | None,
    formatter: AnswerFormatter,
) -> str:
    unit = METRIC_DEFINITIONS[metric].unit
    period = format_baseline(baseline, formatter)
    if baseline_value is None:
        return formatter.format_text("no_baseline", period=period)
    if value is None or unit is not MetricUnit.COUNT:
        formatted_value = formatter.format_value(baseline_value, unit)
        return formatter.format_text("baseline_value", value=formatted_value, period=period)
    if value == baseline_value:
        return formatter.format_text("no_change", period=period)
    key = "increase" if value > baseline_value else "decrease"
    difference = formatter.format_value(abs(value - baseline_value), unit)
    return formatter.format_text(key, difference=difference, period=period)

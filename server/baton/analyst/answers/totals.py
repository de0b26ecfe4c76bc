"""Answers without a breakdown: one metric, or several side by side."""

from decimal import Decimal

from baton.analyst.answers.comparisons import describe_change, format_baseline, get_baseline_period
from baton.analyst.answers.formatter import AnswerFormatter
from baton.analyst.schemas import AnalystAnswer, AnalystFigure
from baton.analyst.types import MetricQuery
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.queries import measure_metric
from baton.metrics.types import Measurement, Metric, MetricUnit

RATIO_NUMERATOR_UNITS = {
    Metric.COST_PER_LEAD: MetricUnit.MONEY,
    Metric.NO_SHOW_RATE: MetricUnit.COUNT,
    Metric.AGENT_RESOLUTION_RATE: MetricUnit.COUNT,
    Metric.LEAD_CONVERSION_RATE: MetricUnit.COUNT,
}
SUM_METRICS = set(Metric) - {*RATIO_NUMERATOR_UNITS, Metric.MEDIAN_RESPONSE_TIME}


def build_total_answer(query: MetricQuery, formatter: AnswerFormatter) -> AnalystAnswer:
    [metric] = query.metrics
    unit = METRIC_DEFINITIONS[metric].unit
    total = measure_metric(formatter.business, metric, query.period, query.filters)
    sentences = [describe_total(query, total, formatter)]
    label = formatter.format_period_label(query.period)
    if query.period.after_time is not None:
        label = formatter.format_text("remaining_period_label")
    figures = [formatter.build_figure(label, total.value, unit)]

    baseline = get_baseline_period(query, formatter)
    previous = measure_metric(formatter.business, metric, baseline, query.filters)
    is_informative = previous.denominator > 0 and metric is not Metric.SCHEDULED_BOOKING_COUNT
    if query.asks_comparison or is_informative:
        sentences.append(describe_change(metric, total.value, baseline, previous.value, formatter))
        figures.append(
            formatter.build_figure(formatter.format_period_label(baseline), previous.value, unit)
        )

    if metric in RATIO_NUMERATOR_UNITS:
        figures += _build_ratio_figures(metric, total, formatter)
    if metric in SUM_METRICS and query.asks_share:
        sentences.append(_describe_share(query, total, formatter))
    if metric in SUM_METRICS and query.asks_average:
        sentences.append(formatter.format_text("total_not_average"))
    return AnalystAnswer(
        answer=" ".join(sentences),
        highlight=None if total.value is None else formatter.format_quantity(metric, total.value),
        figures=figures,
    )


def build_overview_answer(query: MetricQuery, formatter: AnswerFormatter) -> AnalystAnswer:
    baseline = get_baseline_period(query, formatter)
    figures, quantities = [], []
    for metric in query.metrics:
        unit = METRIC_DEFINITIONS[metric].unit
        value = measure_metric(formatter.business, metric, query.period, query.filters).value
        previous = measure_metric(formatter.business, metric, baseline, query.filters).value
        figure = formatter.build_figure(formatter.format_text(f"{metric}_label"), value, unit)
        figure.caption = formatter.format_text(
            "baseline_caption", value=formatter.format_value(previous, unit)
        )
        figures.append(figure)
        if unit is MetricUnit.COUNT or not query.is_summary:
            quantities.append(formatter.format_quantity(metric, value))

    highlight = formatter.format_list(quantities)
    answer = formatter.format_text(
        "overview",
        quantities=highlight,
        scope=formatter.format_scope(query),
        baseline=format_baseline(baseline, formatter),
    )
    return AnalystAnswer(answer=answer, highlight=highlight, figures=figures)


def describe_total(query: MetricQuery, total: Measurement, formatter: AnswerFormatter) -> str:
    [metric] = query.metrics
    scope = formatter.format_scope(query)
    if total.value is None:
        return formatter.format_text(f"{metric}_missing", scope=scope)
    quantity = formatter.format_quantity(metric, total.value)
    return formatter.format_text(f"{metric}_sentence", quantity=quantity, scope=scope)


def _build_ratio_figures(
    metric: Metric, ratio: Measurement, formatter: AnswerFormatter
) -> list[AnalystFigure]:
    numerator_label = formatter.format_text(f"{metric}_numerator")
    denominator_label = formatter.format_text(f"{metric}_denominator")
    return [
        formatter.build_figure(numerator_label, ratio.numerator, RATIO_NUMERATOR_UNITS[metric]),
        formatter.build_figure(denominator_label, Decimal(ratio.denominator), MetricUnit.COUNT),
    ]


def _describe_share(query: MetricQuery, part: Measurement, formatter: AnswerFormatter) -> str:
    [metric] = query.metrics
    whole = measure_metric(formatter.business, metric, query.period)
    if not query.filters or not whole.numerator:
        return formatter.format_text("total_not_rate")
    return formatter.format_text(
        "share",
        share=formatter.format_value(part.numerator / whole.numerator, MetricUnit.RATE),
        quantity=formatter.format_quantity(metric, whole.value),
    )

"""Answers with one figure per group."""

from decimal import Decimal
from statistics import mean

from baton.analyst.answers.comparisons import describe_change, get_baseline_period
from baton.analyst.answers.empty_groups import list_expected_keys
from baton.analyst.answers.formatter import AnswerFormatter
from baton.analyst.answers.totals import SUM_METRICS, describe_total
from baton.analyst.schemas import AnalystAnswer, AnalystFigure
from baton.analyst.types import MetricQuery, Ranking
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.dimensions import TIME_DIMENSIONS
from baton.metrics.queries import measure_groups, measure_metric
from baton.metrics.types import Dimension, Measurement, MetricUnit

MAX_RANKED_GROUP_COUNT = 10
MAX_CHRONOLOGICAL_GROUP_COUNT = 31
MAX_NAMED_TIE_COUNT = 3

GroupValues = dict[str | None, Decimal]


def build_breakdown_answer(
    query: MetricQuery, dimension: Dimension, formatter: AnswerFormatter
) -> AnalystAnswer:
    [metric] = query.metrics
    unit = METRIC_DEFINITIONS[metric].unit
    total = measure_metric(formatter.business, metric, query.period, query.filters)
    values = _measure_group_values(query, dimension, formatter)
    ranked_keys = _rank_keys(values, query)
    sentences = [describe_total(query, total, formatter)]
    if not ranked_keys or (metric in SUM_METRICS and not any(values[key] for key in ranked_keys)):
        dimension_name = formatter.format_text(f"{dimension}_name")
        sentences.append(formatter.format_text("no_groups", dimension=dimension_name))
        figure = formatter.build_figure(formatter.format_text(f"{metric}_label"), total.value, unit)
        return AnalystAnswer(answer=" ".join(sentences), figures=[figure])

    highlight = formatter.format_quantity(metric, total.value)
    if query.comparison_period:
        baseline = get_baseline_period(query, formatter)
        previous = measure_metric(formatter.business, metric, baseline, query.filters)
        sentences.append(describe_change(metric, total.value, baseline, previous.value, formatter))
    if query.ranking:
        leader_keys = [key for key in ranked_keys if values[key] == values[ranked_keys[0]]]
        highlight = _format_leaders(leader_keys, dimension, formatter)
        quantity = formatter.format_quantity(metric, values[ranked_keys[0]])
        sentences.insert(
            0,
            formatter.format_text(
                "leaders", count=len(leader_keys), names=highlight, quantity=quantity
            ),
        )
    elif metric in SUM_METRICS and (query.asks_average or dimension is Dimension.DAY):
        average = formatter.format_value(mean(values[key] for key in ranked_keys), unit)
        dimension_name = formatter.format_text(f"{dimension}_name")
        sentences.append(formatter.format_text("average", value=average, dimension=dimension_name))

    shown_values = {key: values[key] for key in _select_shown_keys(values, ranked_keys, query)}
    if len(shown_values) < len(values):
        sentences.append(
            formatter.format_text("shown_groups", shown=len(shown_values), total=len(values))
        )
    return AnalystAnswer(
        answer=" ".join(sentences),
        highlight=highlight,
        figures=_build_figures(shown_values, total, query, dimension, formatter),
    )


def _measure_group_values(
    query: MetricQuery, dimension: Dimension, formatter: AnswerFormatter
) -> GroupValues:
    [metric] = query.metrics
    values: GroupValues = {}
    if metric in SUM_METRICS:
        values = dict.fromkeys(list_expected_keys(formatter.business, query, dimension), Decimal(0))
    groups = measure_groups(formatter.business, metric, query.period, dimension, query.filters)
    return values | {key: group.value for key, group in groups.items() if group.value is not None}


def _rank_keys(values: GroupValues, query: MetricQuery) -> list[str]:
    """Sort the keys of identified groups, starting with the group that the question asks for."""
    is_lower_better = METRIC_DEFINITIONS[query.metrics[0]].is_lower_better
    ascending_rankings = {Ranking.LOWEST, Ranking.BEST if is_lower_better else Ranking.WORST}
    keys = sorted(key for key in values if key)
    return sorted(
        keys, key=lambda key: values[key], reverse=query.ranking not in ascending_rankings
    )


def _select_shown_keys(
    values: GroupValues, ranked_keys: list[str], query: MetricQuery
) -> list[str | None]:
    is_chronological = query.group_by in TIME_DIMENSIONS and query.ranking is None
    if is_chronological and len(ranked_keys) <= MAX_CHRONOLOGICAL_GROUP_COUNT:
        return [*sorted(ranked_keys, key=lambda key: key.zfill(2))]
    unidentified_keys = [key for key in values if not key]
    return [*ranked_keys, *unidentified_keys][: query.group_limit or MAX_RANKED_GROUP_COUNT]


def _format_leaders(keys: list[str], dimension: Dimension, formatter: AnswerFormatter) -> str:
    names = sorted(formatter.format_key(dimension, key) for key in keys[:MAX_NAMED_TIE_COUNT])
    if len(keys) > MAX_NAMED_TIE_COUNT:
        names.append(formatter.format_text("other_leaders", count=len(keys) - MAX_NAMED_TIE_COUNT))
    return formatter.format_list(names)


def _build_figures(
    values: GroupValues,
    total: Measurement,
    query: MetricQuery,
    dimension: Dimension,
    formatter: AnswerFormatter,
) -> list[AnalystFigure]:
    [metric] = query.metrics
    figures = []
    for key, value in values.items():
        label = formatter.format_key(dimension, key)
        figure = formatter.build_figure(label, value, METRIC_DEFINITIONS[metric].unit)
        if query.asks_share and metric in SUM_METRICS:
            figure.caption = formatter.format_value(value / total.numerator, MetricUnit.RATE)
        figures.append(figure)
    return figures

"""Completes a follow-up ("and last month?") from the previous question."""

from dataclasses import replace

from baton.analyst.parsing.dimension_parser import DIMENSIONS_BY_CONCEPT
from baton.analyst.parsing.terms import Concept
from baton.analyst.types import MetricQuery, RefusalReason, UnanswerableQuestionError
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import Period, get_calendar_period
from baton.metrics.types import Metric

DIMENSION_CONCEPTS = {*DIMENSIONS_BY_CONCEPT, Concept.AD, Concept.ORGANIC}
REFINEMENTS = DIMENSION_CONCEPTS | {
    Concept.AGENT,
    Concept.STAFF,
    Concept.THAN,
    Concept.UNIT,
    Concept.DAY_NAME,
    Concept.MONTH_NAME,
    Concept.YEAR,
    Concept.NUMERIC_DATE,
    Concept.REMAINING,
}
QUESTION_WORDS = {Concept.WHICH, Concept.WHO, Concept.WHEN, Concept.WHERE}
COMPLEMENT_METRICS: dict[tuple[Metric, ...], tuple[Metric, ...]] = {
    (Metric.ATTENDED_BOOKING_COUNT,): (Metric.NO_SHOW_COUNT,),
    (Metric.NO_SHOW_COUNT,): (Metric.ATTENDED_BOOKING_COUNT,),
    (Metric.AGENT_RESOLUTION_RATE,): (Metric.ESCALATION_COUNT,),
}


def is_follow_up(concepts: set[Concept], names_metric: bool) -> bool:
    if Concept.FOLLOW_UP in concepts:
        return True
    if names_metric or Concept.SUMMARY in concepts:
        return False
    if Concept.RANK in concepts:
        # "Who had the most?" needs the previous question; "best campaign?" does not.
        return not concepts & DIMENSION_CONCEPTS
    # "By channel" and "yesterday?" are fragments; "what day is it?" is not.
    return bool(concepts & REFINEMENTS) and not concepts & QUESTION_WORDS


def get_inherited_metrics(previous: MetricQuery, concepts: set[Concept]) -> tuple[Metric, ...]:
    """Return the metrics of a follow-up that names none."""
    metrics = previous.metrics
    if Concept.COMPLEMENT in concepts:
        if metrics not in COMPLEMENT_METRICS:
            raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
        metrics = COMPLEMENT_METRICS[metrics]
    # "As a percentage?" asks for the rate; "what share of those were Paula's?" does not.
    asks_rate = Concept.RATE in concepts and not concepts & REFINEMENTS
    if asks_rate and metrics == (Metric.NO_SHOW_COUNT,):
        return (Metric.NO_SHOW_RATE,)
    return metrics


def get_inherited_period(previous: MetricQuery) -> Period:
    """Return the period that `previous` named: the whole week, even if it counted a part."""
    period = previous.period
    if period.unit is not None:
        return get_calendar_period(period.first_day, period.unit)
    return replace(period, after_time=None)


def inherits_remaining_limit(
    previous: MetricQuery | None, concepts: set[Concept], names_metric: bool
) -> bool:
    """A follow-up that names its own metric and period no longer asks what is left."""
    if previous is None or previous.period.after_time is None:
        return False
    if concepts & {Concept.TO_DATE, Concept.UNFILTERED}:
        return False
    return not (names_metric and concepts & {Concept.UNIT, Concept.MONTH_NAME})


def inherits_elapsed_limit(previous: MetricQuery | None, names_metric: bool) -> bool:
    """Return whether a follow-up of "appointments so far" also ends at the current time."""
    return previous is not None and previous.period.cutoff_time is not None and not names_metric


def inherit_dimensions(
    query: MetricQuery, previous: MetricQuery, concepts: set[Concept]
) -> MetricQuery:
    """Keep the filters of `previous` that still apply, and its grouping for the same metrics."""
    if Concept.UNFILTERED in concepts:
        # With several filters, "and everyone?" may drop only one of them.
        if len(previous.filters) > 1:
            raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
        return query
    inherited_filters = {
        dimension: keys
        for dimension, keys in previous.filters.items()
        if dimension is not query.group_by
        and dimension in METRIC_DEFINITIONS[query.metrics[0]].dimensions
    }
    query = replace(query, filters=inherited_filters | query.filters)
    is_group_selected = previous.group_by and len(query.filters.get(previous.group_by, ())) == 1
    if query.metrics != previous.metrics or query.group_by or is_group_selected:
        return query
    return replace(
        query,
        group_by=previous.group_by,
        ranking=query.ranking or previous.ranking,
        group_limit=query.group_limit or previous.group_limit,
    )

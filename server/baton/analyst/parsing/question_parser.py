"""Turns a translated question into a `MetricQuery`."""

from dataclasses import dataclass, replace
from datetime import date, datetime
from itertools import pairwise

from baton.analyst.parsing import dimension_parser, scope_checks
from baton.analyst.parsing.date_context import DateContext, DateOrder
from baton.analyst.parsing.dimension_words import resolve_dimension_words
from baton.analyst.parsing.follow_ups import (
    get_inherited_metrics,
    get_inherited_period,
    inherit_dimensions,
    inherits_elapsed_limit,
    inherits_remaining_limit,
    is_follow_up,
)
from baton.analyst.parsing.metric_rules import MetricSelection, select_metrics
from baton.analyst.parsing.names import resolve_names
from baton.analyst.parsing.omitted_units import restore_omitted_unit
from baton.analyst.parsing.partial_periods import (
    exclude_future_bookings,
    exclude_started_bookings,
    resolve_additional,
)
from baton.analyst.parsing.period_parser import extract_periods
from baton.analyst.parsing.period_selection import (
    DEFAULT_DAY_COUNT,
    get_current_counterpart,
    merge_unit_periods,
    resolve_relative_period,
    select_periods,
)
from baton.analyst.parsing.target_dates import allows_future_dates, mark_target_dates
from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts
from baton.analyst.parsing.translation import Translation
from baton.analyst.types import MetricQuery, RefusalReason, UnanswerableQuestionError
from baton.metrics.definitions import METRIC_DEFINITIONS
from baton.metrics.periods import (
    CalendarUnit,
    Period,
    get_calendar_period,
    get_previous_period,
    get_trailing_period,
)
from baton.metrics.types import Dimension, Metric

# These apply to the whole question, and would interrupt a date expression.
DATE_MODIFIERS = {Concept.PAST, Concept.PRESENT, Concept.FUTURE, Concept.RELATIVE}
SCHEDULED_METRICS = (Metric.SCHEDULED_BOOKING_COUNT,)
# A question about these in the future is about scheduled bookings.
BOOKING_METRICS = {Metric.CREATED_BOOKING_COUNT, Metric.ATTENDED_BOOKING_COUNT, *SCHEDULED_METRICS}
SUMMARY_METRICS = (
    Metric.LEAD_COUNT,
    Metric.CREATED_BOOKING_COUNT,
    Metric.ATTENDED_BOOKING_COUNT,
    Metric.NO_SHOW_RATE,
    Metric.CONVERSATION_COUNT,
    Metric.AGENT_RESOLUTION_RATE,
    Metric.AD_SPEND,
    Metric.COST_PER_LEAD,
)
SOURCE_DIMENSIONS = {Dimension.SOURCE, Dimension.SOURCE_KIND, Dimension.CAMPAIGN, Dimension.CHANNEL}


@dataclass(frozen=True)
class QuestionContext:
    local_now: datetime
    date_order: DateOrder
    first_activity_day: date
    previous_query: MetricQuery | None = None

    @property
    def today(self) -> date:
        return self.local_now.date()


def parse_question(translation: Translation, context: QuestionContext) -> MetricQuery:
    """Raises `UnanswerableQuestionError` unless the whole question is understood."""
    scope_checks.reject_unsupported_topics(translation.terms)
    terms = _resolve_terms(translation, context)
    scope_checks.reject_availability_questions(terms)
    concepts = get_concepts(terms)
    selection = select_metrics(terms)
    names_metric = selection is not None
    previous = context.previous_query if is_follow_up(concepts, names_metric) else None
    if selection is None and concepts & SUBJECTS - _get_filter_subjects(previous):
        raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
    if selection is None:
        selection = MetricSelection(get_inherited_metrics(previous, concepts) if previous else ())
    scope_checks.reject_revenue_questions(concepts, selection.metrics)
    scope_checks.reject_unrecorded_counts(terms, selection.metrics)

    query = _build_query(terms, selection, context, previous)
    if not query.metrics and _implies_appointments(query, terms, context.today):
        query = replace(query, metrics=SCHEDULED_METRICS)
    if not query.metrics:
        query = _apply_default_metrics(query, concepts)
    if previous is not None:
        query = inherit_dimensions(query, previous, concepts)
    scope_checks.reject_ranking_without_groups(terms, query)
    scope_checks.reject_mismatched_units(terms, query.period)
    query = _fit_period(query, concepts, context.today)
    is_remaining = inherits_remaining_limit(previous, concepts, names_metric)
    query = exclude_started_bookings(query, terms, context.local_now, is_inherited=is_remaining)
    is_elapsed = inherits_elapsed_limit(previous, names_metric)
    query = exclude_future_bookings(query, concepts, context.local_now, is_inherited=is_elapsed)
    query = _fit_dimensions(query)
    # A follow-up that changes nothing was not understood: "and them?".
    if query == previous:
        raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
    return query


def _resolve_terms(translation: Translation, context: QuestionContext) -> list[Term]:
    """Settle the terms whose meaning depends on other terms or on `context`."""
    previous_unit = context.previous_query.period.unit if context.previous_query else None
    terms = resolve_names(translation.terms, translation.name_index)
    terms = restore_omitted_unit(terms, previous_unit)
    return mark_target_dates(resolve_additional(terms), context.today)


def _get_filter_subjects(previous: MetricQuery | None) -> set[Concept]:
    """Return the subjects that can narrow a question that names no metric."""
    if previous and Dimension.CREATOR in METRIC_DEFINITIONS[previous.metrics[0]].dimensions:
        return {Concept.AD, Concept.AGENT, Concept.STAFF}
    return {Concept.AD}


def _build_query(
    terms: list[Term],
    selection: MetricSelection,
    context: QuestionContext,
    previous: MetricQuery | None,
) -> MetricQuery:
    concepts = get_concepts(terms)
    metrics = selection.metrics
    allows_future = allows_future_dates(metrics, concepts)
    date_context = DateContext(context.today, context.date_order, allows_future)

    terms = [term for term in terms if term.concept not in DATE_MODIFIERS]
    group_limit, terms = dimension_parser.extract_group_limit(terms)
    periods, terms = extract_periods(terms, date_context)
    # A unit that is no grouping is a period: "for the month".
    unit_periods, terms = extract_periods(resolve_dimension_words(terms), date_context)
    scope_checks.reject_unparsed_dates(terms)
    if Concept.RELATIVE in concepts:
        inherited_period = previous.period if previous else None
        periods = resolve_relative_period(periods, inherited_period, context.today)
    periods = merge_unit_periods(periods, unit_periods)
    period, baseline = select_periods(periods, terms, context.today, context.first_activity_day)

    filters = dimension_parser.parse_filters(terms, metrics)
    is_habitual = Concept.AVERAGE in concepts or (period is None and Concept.PAST not in concepts)
    return MetricQuery(
        metrics=metrics,
        period=period or _get_implied_period(concepts, baseline, previous, context.today),
        comparison_period=baseline,
        filters=filters,
        group_by=dimension_parser.parse_grouping(terms, filters, metrics, is_habitual=is_habitual),
        ranking=dimension_parser.parse_ranking(terms, is_inverse=selection.is_inverse),
        group_limit=group_limit,
        is_summary=previous is not None and previous.is_summary and metrics == previous.metrics,
        asks_comparison=baseline is not None or bool(concepts & {Concept.COMPARE, Concept.RANK}),
        asks_share=Concept.RATE in concepts,
        asks_average=Concept.AVERAGE in concepts,
    )


def _get_implied_period(
    concepts: set[Concept], baseline: Period | None, previous: MetricQuery | None, today: date
) -> Period:
    if baseline is not None and (previous is None or previous.period.unit != baseline.unit):
        return get_current_counterpart(baseline, today)
    if previous is None and Concept.REMAINING in concepts:
        return get_calendar_period(today, CalendarUnit.DAY)
    if previous is None:
        return get_trailing_period(today, DEFAULT_DAY_COUNT)
    if Concept.PRECEDING in concepts and Concept.THAN not in concepts:
        return get_previous_period(previous.period)
    return get_inherited_period(previous)


def _implies_appointments(query: MetricQuery, terms: list[Term], today: date) -> bool:
    """Detect "how many have we got tomorrow?" and "how many does Paula have today?"."""
    # `TO` is also the article of "a Paula".
    name_concepts = {Concept.TO, Concept.PROFESSIONAL}
    concepts = [term.concept for term in terms if term.concept not in name_concepts]
    omits_noun = (Concept.HOW_MANY, Concept.PRESENT) in pairwise(concepts) and not query.group_by
    return omits_noun and (
        Dimension.PROFESSIONAL in query.filters or query.period.first_day > today
    )


def _apply_default_metrics(query: MetricQuery, concepts: set[Concept]) -> MetricQuery:
    """Choose the metrics of "best campaign?" and "how are we doing?", which name none."""
    if query.group_by in SOURCE_DIMENSIONS and Concept.WHERE not in concepts:
        return replace(query, metrics=(Metric.LEAD_COUNT,))
    if query.group_by and concepts & {Concept.RANK, Concept.SUMMARY, Concept.COMPARE}:
        return replace(query, metrics=SCHEDULED_METRICS)
    if not query.group_by and concepts & {Concept.SUMMARY, Concept.COMPARE, Concept.RANK}:
        return replace(query, metrics=SUMMARY_METRICS, is_summary=True)
    is_about_business = concepts & {
        *scope_checks.BUSINESS_CONCEPTS,
        Concept.PERSON,
        Concept.FOLLOW_UP,
    }
    reason = RefusalReason.NO_METRIC if is_about_business else RefusalReason.OUT_OF_SCOPE
    raise UnanswerableQuestionError(reason)


def _fit_period(query: MetricQuery, concepts: set[Concept], today: date) -> MetricQuery:
    """Only scheduled bookings exist in the future; every other metric ends today."""
    if query.period.first_day > today or Concept.FUTURE in concepts:
        is_about_bookings = query.is_summary or set(query.metrics) <= BOOKING_METRICS
        if not is_about_bookings or _asks_about_past(query, concepts):
            raise UnanswerableQuestionError(RefusalReason.FUTURE_PERIOD)
        return replace(query, metrics=SCHEDULED_METRICS, is_summary=False)
    if query.metrics == SCHEDULED_METRICS:
        return query
    return replace(query, period=query.period.truncate_to(today))


def _asks_about_past(query: MetricQuery, concepts: set[Concept]) -> bool:
    # In "how many did we book for Friday", only the act of booking is in the past.
    if concepts & {Concept.FOR_DATE, Concept.FUTURE, Concept.EXPECT}:
        return False
    # Verbs of attendance carry no tense, and "this weekend" can also be the previous one.
    is_attendance = query.metrics == (Metric.ATTENDED_BOOKING_COUNT,)
    return Concept.PAST in concepts or (is_attendance and Concept.WEEKEND in concepts)


def _fit_dimensions(query: MetricQuery) -> MetricQuery:
    """Reject a filter or grouping that a metric lacks. A summary omits that metric instead."""
    if query.is_summary and query.group_by:
        query = _apply_default_metrics(replace(query, is_summary=False), {Concept.SUMMARY})
    if query.group_by and len(query.metrics) > 1:
        raise UnanswerableQuestionError(RefusalReason.TOO_COMPLEX)
    metrics = query.metrics
    for dimension in filter(None, [*query.filters, query.group_by]):
        metrics = tuple(
            metric for metric in metrics if dimension in METRIC_DEFINITIONS[metric].dimensions
        )
        if metrics != query.metrics and not query.is_summary:
            raise UnanswerableQuestionError(RefusalReason.UNSUPPORTED_DIMENSION, dimension)
    return replace(query, metrics=metrics)

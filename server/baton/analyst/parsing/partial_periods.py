"""Splits a period at the current time, for "appointments left" and "appointments so far"."""

from dataclasses import replace
from datetime import datetime

from baton.analyst.parsing.terms import Concept, Term, get_concepts, quote_terms
from baton.analyst.types import MetricQuery, RefusalReason, UnanswerableQuestionError
from baton.metrics.types import Metric

COMPARISON_CUES = {Concept.COMPARE, Concept.PAST, Concept.WHICH}
# With these, "so far" dates the act of booking: "booked for this week so far".
WHOLE_PERIOD_CUES = {Concept.FOR_DATE, Concept.SCHEDULED, Concept.REMAINING, Concept.UPCOMING}


def resolve_additional(terms: list[Term]) -> list[Term]:
    """Read "how many more appointments" as those left, unless the question is a comparison."""
    is_comparison = bool(get_concepts(terms) & COMPARISON_CUES)
    meaning = Term(Concept.RANK, "highest") if is_comparison else Term(Concept.REMAINING)
    return [
        replace(meaning, text=term.text) if term.concept is Concept.ADDITIONAL else term
        for term in terms
    ]


def exclude_started_bookings(
    query: MetricQuery, terms: list[Term], local_now: datetime, *, is_inherited: bool
) -> MetricQuery:
    """Start the period at `local_now` if `terms` ask what is left.

    `is_inherited` marks a follow-up of such a question. It keeps the limit where the limit applies:
    to "and this week?", but not to "and yesterday?" or "and no-shows?".
    """
    text = quote_terms(terms, {Concept.REMAINING, Concept.UPCOMING})
    is_applicable = (
        query.metrics == (Metric.SCHEDULED_BOOKING_COUNT,)
        and query.period.last_day >= local_now.date()
        and not get_concepts(terms) & {Concept.PAST, Concept.CREATE}
    )
    if text and not is_applicable:
        raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, text)
    if not (is_applicable and (text or is_inherited)) or query.period.first_day > local_now.date():
        return query
    if query.comparison_period or (query.asks_comparison and not query.group_by):
        # Nothing is left of an earlier period.
        raise UnanswerableQuestionError(RefusalReason.TOO_COMPLEX)
    return replace(query, period=query.period.start_after(local_now))


def exclude_future_bookings(
    query: MetricQuery, concepts: set[Concept], local_now: datetime, *, is_inherited: bool
) -> MetricQuery:
    """End the period of "appointments so far this month" at `local_now`."""
    period, today = query.period, local_now.date()
    is_applicable = (
        query.metrics == (Metric.SCHEDULED_BOOKING_COUNT,)
        and period.first_day <= today <= period.last_day
        and not concepts & WHOLE_PERIOD_CUES
    )
    if not (is_applicable and (Concept.TO_DATE in concepts or is_inherited)):
        return query
    # A range of dates consists of whole days.
    elapsed_period = period.end_at(local_now) if period.unit else period.truncate_to(today)
    return replace(query, period=elapsed_period)

"""Chooses the period to measure and the period to compare it with."""

from datetime import date

from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts
from baton.analyst.types import RefusalReason, UnanswerableQuestionError
from baton.metrics.periods import (
    ONE_DAY,
    CalendarUnit,
    Period,
    add_units,
    get_calendar_period,
    get_previous_period,
    get_trailing_period,
)

DEFAULT_DAY_COUNT = 30


def select_periods(
    periods: list[Period], terms: list[Term], today: date, first_activity_day: date
) -> tuple[Period | None, Period | None]:
    """Return the period and the comparison period; each is `None` if the question has none.

    `terms` has a `PERIOD` term in the position of each of `periods`.
    """
    concepts = get_concepts(terms)
    match sorted(set(periods), key=lambda period: (period.first_day, period.last_day)):
        case [] if Concept.ALL_TIME in concepts:
            return Period(first_activity_day, today), None
        case [] if concepts & {Concept.UPCOMING, Concept.FUTURE}:
            return Period(today, add_units(today, CalendarUnit.DAY, DEFAULT_DAY_COUNT - 1)), None
        case []:
            return None, None
        # In "this January vs last January", both were read as the same month.
        case [_] if len(periods) > 1 and Concept.THAN in concepts:
            raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)
        case [period] if period.last_day < today and _is_comparison_baseline(terms):
            return None, period
        case [period] if Concept.SAME in concepts:
            current = get_current_counterpart(period, today)
            return _get_same_days_in(period, current.truncate_to(today)), None
        case [period]:
            return period, None
        case [earlier, later] if Concept.SAME in concepts and earlier.unit is not later.unit:
            return later, _get_same_days_in(earlier, later.truncate_to(today))
        case [earlier, later] if _are_periods_compared(terms, later.first_day <= today):
            return later, earlier
    raise UnanswerableQuestionError(RefusalReason.TOO_COMPLEX)


def merge_unit_periods(periods: list[Period], unit_periods: list[Period]) -> list[Period]:
    """Combine the dated `periods` with the `unit_periods` of bare units, such as "the week"."""
    match periods, unit_periods:
        case [], _:
            return unit_periods
        # "The week of 15 February".
        case [Period(unit=CalendarUnit.DAY) as day], [Period(unit=CalendarUnit.WEEK)]:
            return [get_calendar_period(day.first_day, CalendarUnit.WEEK)]
    return periods


def resolve_relative_period(
    periods: list[Period], inherited_period: Period | None, today: date
) -> list[Period]:
    """Count "the previous month" or "the month after" from the month that was last named.

    The relative period ends `periods`. Its reference is December in "December vs the previous
    month", or `inherited_period` in a follow-up.
    """
    match [inherited_period, *periods]:
        # "And the previous Monday?"
        case [*_, Period(day_count=1) as reference, Period(unit=None, day_count=1) as period]:
            direction = 1 if period.first_day > today else -1
            day = reference.first_day + direction * ONE_DAY
            while day.weekday() != period.first_day.weekday():
                day += direction * ONE_DAY
            return [*periods[:-1], Period(day, day)]
        case [*_, Period(unit=CalendarUnit() as unit) as reference, period]:
            for offset in (-1, 1):
                if period == get_calendar_period(today, unit, offset):
                    return [*periods[:-1], get_calendar_period(reference.first_day, unit, offset)]
        # "The last 7 days vs the previous week".
        case [*_, Period(unit=None) as reference, Period(unit=CalendarUnit()) as period] if (
            period.day_count == reference.day_count
        ):
            if period.first_day < today:
                return [*periods[:-1], get_previous_period(reference)]
            last_day = add_units(reference.last_day, CalendarUnit.DAY, period.day_count)
            return [*periods[:-1], get_trailing_period(last_day, period.day_count)]
    return periods


def get_current_counterpart(baseline: Period, today: date) -> Period:
    """Return the period that "more than last month?" compares with `baseline`."""
    if baseline.unit is None:
        return Period(add_units(today, CalendarUnit.DAY, 1 - baseline.day_count), today)
    return get_calendar_period(today, baseline.unit)


def _get_same_days_in(earlier: Period, days: Period) -> Period:
    """Move `days` back by one unit into `earlier`, as in "the same period last year"."""
    if earlier.unit is not None:
        first_day = add_units(days.first_day, earlier.unit, -1)
        last_day = add_units(days.last_day, earlier.unit, -1)
        if earlier.first_day <= first_day <= last_day <= earlier.last_day:
            return Period(first_day, last_day)
    raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)


def _are_periods_compared(terms: list[Term], have_started: bool) -> bool:
    """In "last month's leads who booked today", each period dates a different event."""
    concepts = [term.concept for term in terms]
    indexes = [index for index, concept in enumerate(concepts) if concept is Concept.PERIOD]
    separators = set(concepts[indexes[0] + 1 : indexes[-1]])
    if separators & {Concept.COMPARE, Concept.RANK}:
        return True
    if separators == {Concept.FOR}:
        # "Aumentaram de ontem pra hoje" is a comparison; "feitos hoje pra amanhã" is not.
        return have_started and Concept.COMPARE in concepts
    return not separators & SUBJECTS


def _is_comparison_baseline(terms: list[Term]) -> bool:
    concepts = [term.concept for term in terms if term.concept is not Concept.TO]
    preceding = concepts[: concepts.index(Concept.PERIOD)]
    # The "que" of "mais leads que ontem" is "than"; anywhere else it is "which".
    comparatives = {Concept.THAN, Concept.WHICH} if Concept.RANK in preceding else {Concept.THAN}
    return bool(preceding) and preceding[-1] in comparatives

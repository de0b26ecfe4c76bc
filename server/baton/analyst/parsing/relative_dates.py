"""The date expressions that are relative to today, such as "last week" or "Friday"."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from baton.analyst.parsing.date_context import DateContext, PeriodMatch
from baton.analyst.parsing.terms import Concept, Term
from baton.metrics.periods import (
    ONE_DAY,
    CalendarUnit,
    Period,
    add_units,
    get_calendar_period,
    get_trailing_period,
)

DAYS_IN_TRAILING_MONTH = 30
SATURDAY = 6


def match_relative_period(terms: list[Term], today: date) -> PeriodMatch | None:
    match terms:
        case [Term(Concept.NUMBER, count), Term(Concept.UNIT, unit), Term(Concept.AGO), *rest] | [
            Term(Concept.AGO),
            Term(Concept.NUMBER, count),
            Term(Concept.UNIT, unit),
            *rest,
        ]:
            return get_calendar_period(today, CalendarUnit(unit), -int(count)), rest
        case [Term(Concept.UNIT, unit), Term(Concept.AGO), *rest] | [
            Term(Concept.AGO),
            Term(Concept.UNIT, unit),
            *rest,
        ]:
            return get_calendar_period(today, CalendarUnit(unit), -1), rest
        case [Term(Concept.NUMBER, count), Term(Concept.UNIT, unit), Term(Concept.HENCE), *rest] | [
            Term(Concept.HENCE),
            Term(Concept.NUMBER, count),
            Term(Concept.UNIT, unit),
            *rest,
        ]:
            return get_calendar_period(today, CalendarUnit(unit), int(count)), rest
        case [
            Term(Concept.OFFSET, "1"),
            Term(Concept.NUMBER, count),
            Term(Concept.UNIT, unit),
            *rest,
        ]:
            return Period(today, add_units(today, CalendarUnit(unit), int(count)) - ONE_DAY), rest
        case (
            [
                Term(Concept.OFFSET | Concept.TRAILING),
                Term(Concept.NUMBER, count),
                Term(Concept.UNIT, unit),
                *rest,
            ]
            | [Term(Concept.NUMBER, count), Term(Concept.TRAILING), Term(Concept.UNIT, unit), *rest]
            | [Term(Concept.NUMBER, count), Term(Concept.UNIT, unit), *rest]
        ):
            return _get_trailing_units(today, CalendarUnit(unit), int(count)), rest
        case [Term(Concept.TRAILING), Term(Concept.UNIT, unit), *rest]:
            return _get_trailing_units(today, CalendarUnit(unit), 1), rest
        case [Term(Concept.OFFSET, offset), Term(Concept.UNIT, unit), *rest]:
            return get_calendar_period(today, CalendarUnit(unit), int(offset)), rest
    return None


def _get_trailing_units(today: date, unit: CalendarUnit, count: int) -> Period:
    if unit is CalendarUnit.MONTH and count == 1:
        return get_trailing_period(today, DAYS_IN_TRAILING_MONTH)
    return Period(add_units(today, unit, -count) + ONE_DAY, today)


def match_day_of_week(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match a weekday or weekend: its first occurrence on or after `earliest_day`."""
    today = context.today
    match terms:
        case (
            [
                Term(Concept.DAY_NAME | Concept.WEEKEND) as day,
                Term(Concept.OFFSET, offset),
                Term(Concept.UNIT, "week"),
                *rest,
            ]
            | [
                Term(Concept.OFFSET, offset),
                Term(Concept.UNIT, "week"),
                Term(Concept.DAY_NAME) as day,
                *rest,
            ]
            | [Term(Concept.OFFSET, "0" as offset), Term(Concept.WEEKEND) as day, *rest]
        ):
            earliest_day = get_calendar_period(today, CalendarUnit.WEEK, int(offset)).first_day
        case [
            Term(Concept.DAY_NAME) as day,
            Term(Concept.NUMBER, count),
            Term(Concept.UNIT, "week"),
            Term(Concept.AGO),
            *rest,
        ] | [
            Term(Concept.DAY_NAME) as day,
            Term(Concept.AGO),
            Term(Concept.NUMBER, count),
            Term(Concept.UNIT, "week"),
            *rest,
        ]:
            earliest_day = get_calendar_period(today, CalendarUnit.WEEK, -int(count)).first_day
        case [
            Term(Concept.OFFSET, "-1") | Term(Concept.TRAILING),
            Term(Concept.DAY_NAME | Concept.WEEKEND) as day,
            *rest,
        ]:
            earliest_day = today - timedelta(days=8 if day.concept is Concept.WEEKEND else 7)
        case [Term(Concept.OFFSET, "1"), Term(Concept.DAY_NAME | Concept.WEEKEND) as day, *rest]:
            earliest_day = today + ONE_DAY
        case [Term(Concept.OFFSET, "0"), Term(Concept.DAY_NAME) as day, *rest] | [
            Term(Concept.DAY_NAME | Concept.WEEKEND) as day,
            *rest,
        ]:
            earliest_day = today if context.allows_future else today - timedelta(days=6)
        case _:
            return None

    is_weekend = day.concept is Concept.WEEKEND
    iso_weekday = SATURDAY if is_weekend else int(day.value)
    first_day = earliest_day + relativedelta(weekday=iso_weekday - 1)
    return Period(first_day, first_day + ONE_DAY if is_weekend else first_day), rest

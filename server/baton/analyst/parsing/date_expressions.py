"""The grammar of one date expression, such as "last week" or "14 December"."""

from datetime import date, datetime, time, timedelta

import dateparser
from dateutil.relativedelta import relativedelta

from baton.analyst.parsing.date_context import DateContext, PeriodMatch
from baton.analyst.parsing.relative_dates import match_day_of_week, match_relative_period
from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts
from baton.metrics.periods import (
    CalendarUnit,
    Period,
    add_units,
    get_calendar_period,
    get_trailing_period,
)

# A month without a year is in the future if it is at most this many months ahead.
FUTURE_MONTH_COUNT = 6
# How far from today "Monday 15" can be.
MAX_DAY_DISTANCE = 31
# A number before one of these is not a whole date: "15 March", "15 of last month", "2 weeks ago".
NUMBER_COMPLEMENTS = {Concept.MONTH_NAME, Concept.OFFSET, Concept.UNIT, Concept.HOUR}


def match_date_expression(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match the expression that starts `terms`. Raises `ValueError` for a nonexistent date."""
    return (
        _match_part_of_period(terms, context)
        or _match_first_or_last_days(terms, context)
        or _match_weekday_with_date(terms, context)
        or _match_explicit_day(terms, context)
        or match_day_of_week(terms, context)
        or _match_month_or_year(terms, context)
        or match_relative_period(terms, context.today)
    )


def _match_month_or_year(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    today = context.today
    match terms:
        case [Term(Concept.YEAR, year), *rest] | [
            Term(Concept.UNIT, "year"),
            Term(Concept.YEAR, year),
            *rest,
        ]:
            return get_calendar_period(date(int(year), 1, 1), CalendarUnit.YEAR), rest
        case [
            Term(Concept.OFFSET, "-1") | Term(Concept.TRAILING),
            Term(Concept.MONTH_NAME, month),
            *rest,
        ]:
            day = date(today.year - (int(month) >= today.month), int(month), 1)
        case [Term(Concept.OFFSET, "1"), Term(Concept.MONTH_NAME, month), *rest]:
            day = date(today.year + (int(month) <= today.month), int(month), 1)
        case [Term(Concept.OFFSET, "0"), Term(Concept.MONTH_NAME, month), *rest] | [
            Term(Concept.MONTH_NAME, month),
            *rest,
        ]:
            day, rest = _match_year_of(int(month), 1, rest, context)
        case _:
            return None
    return get_calendar_period(day, CalendarUnit.MONTH), rest


def _match_year_of(
    month: int, day_number: int, terms: list[Term], context: DateContext
) -> tuple[date, list[Term]]:
    """Complete a date with the year that starts `terms`, or else with its likeliest year."""
    match terms:
        case [Term(Concept.YEAR, year), *rest]:
            return date(int(year), month, day_number), rest
        case [Term(Concept.OFFSET, offset), Term(Concept.UNIT, "year"), *rest]:
            return date(context.today.year + int(offset), month, day_number), rest
    month_count = FUTURE_MONTH_COUNT if context.allows_future else 0
    latest_day = context.today + relativedelta(months=month_count)
    return date(latest_day.year - (month > latest_day.month), month, day_number), terms


def _match_weekday_with_date(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match "Monday 15" and "next Monday, 15 March", whose weekday and date must agree."""
    direction = 0
    if terms and terms[0].concept is Concept.OFFSET:
        direction, terms = int(terms[0].value), terms[1:]
    match terms:
        case [
            Term(Concept.DAY_NAME, weekday),
            Term(Concept.NUMBER | Concept.DAY_NUMBER | Concept.ORDINAL, number),
            *rest,
        ] if not get_concepts(rest[:1]) & NUMBER_COMPLEMENTS:
            day = _find_nearest_day(int(weekday), int(number), context.today, direction)
            return Period(day, day, CalendarUnit.DAY), rest
        case [Term(Concept.DAY_NAME, weekday), *rest]:
            date_match = _match_explicit_day(rest, context)
            if date_match and date_match[0].first_day.isoweekday() != int(weekday):
                raise ValueError(f"date ({date_match[0].first_day}) is not on weekday ({weekday})")
            return date_match
    return None


def _find_nearest_day(weekday: int, day_number: int, today: date, direction: int) -> date:
    """Search after `today` if `direction` is positive, before it if negative, or else both."""
    min_offset = 0 if direction > 0 else -MAX_DAY_DISTANCE
    max_offset = 0 if direction < 0 else MAX_DAY_DISTANCE
    for offset in sorted(range(min_offset, max_offset + 1), key=abs):
        day = today + timedelta(days=offset)
        if (day.isoweekday(), day.day) == (weekday, day_number):
            return day
    raise ValueError(f"no day_number ({day_number}) near today ({today}) is on weekday ({weekday})")


def _match_explicit_day(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    match terms:
        case [Term(Concept.NUMERIC_DATE, text), *rest]:
            return _parse_numeric_date(text, context), rest
        case [
            Term(Concept.NUMBER | Concept.DAY_NUMBER | Concept.ORDINAL, number),
            Term(Concept.MONTH_NAME, month),
            *rest,
        ] | [
            Term(Concept.MONTH_NAME, month),
            Term(Concept.NUMBER | Concept.DAY_NUMBER | Concept.ORDINAL, number),
            *rest,
        ]:
            day, rest = _match_year_of(int(month), int(number), rest, context)
        case [
            Term(Concept.DAY_NUMBER | Concept.ORDINAL, number),
            Term(Concept.OFFSET, offset),
            Term(Concept.UNIT, "month"),
            *rest,
        ]:
            month_period = get_calendar_period(context.today, CalendarUnit.MONTH, int(offset))
            day = month_period.first_day.replace(day=int(number))
        # "The second visit" is not the 2nd of the month.
        case [Term(Concept.ORDINAL, _, text), Term(noun), *_] if (
            text.isalpha() and noun in SUBJECTS
        ):
            return None
        case [Term(Concept.DAY_NUMBER | Concept.ORDINAL, number), *rest]:
            is_last_month = int(number) > context.today.day and not context.allows_future
            month_start = context.today + relativedelta(months=-1 if is_last_month else 0, day=1)
            day = month_start.replace(day=int(number))
        case _:
            return None
    return Period(day, day, CalendarUnit.DAY), rest


def _parse_numeric_date(text: str, context: DateContext) -> Period:
    parser = dateparser.DateDataParser(
        languages=["en"],
        settings={
            "DATE_ORDER": "YMD" if text[:4].isdecimal() else context.date_order,
            "PARSERS": ["absolute-time"],
            "RELATIVE_BASE": datetime.combine(context.today, time()),
        },
    )
    parsed = parser.get_date_data(text)
    if parsed.date_obj is None:
        raise ValueError(f"text ({text}) is not a date")
    day = parsed.date_obj.date()
    if parsed.period == "month":
        return get_calendar_period(day, CalendarUnit.MONTH)
    if text.count("/") == 1:
        day, _ = _match_year_of(day.month, day.day, [], context)
    return Period(day, day, CalendarUnit.DAY)


def _match_part_of_period(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match "the last week of December", "the first half of last month" or "Q4 2026"."""
    match terms:
        case [
            Term(Concept.OFFSET, "-1") | Term(Concept.TRAILING),
            Term(Concept.UNIT, "week"),
            *rest,
        ]:
            whole = _match_month_or_year(rest, context)
            return whole and (get_trailing_period(whole[0].last_day, 7), whole[1])
        case [
            Term(Concept.OFFSET, "-1") | Term(Concept.TRAILING),
            Term(Concept.UNIT, "month" | "quarter" | "semester" as unit),
            Term(Concept.YEAR, number),
            *rest,
        ]:
            return get_calendar_period(date(int(number), 12, 31), CalendarUnit(unit)), rest
        case [Term(Concept.HALF, half), *rest]:
            month, rest = _match_whole_period(rest, CalendarUnit.MONTH, context)
            if half == "1":
                return Period(month.first_day, month.first_day.replace(day=15)), rest
            return Period(month.first_day.replace(day=16), month.last_day), rest
        case [Term(Concept.ORDINAL, number), Term(Concept.UNIT, "week"), *rest]:
            month, rest = _match_whole_period(rest, CalendarUnit.MONTH, context)
            last_day = month.first_day + timedelta(weeks=int(number), days=-1)
            return get_trailing_period(last_day, 7), rest
        case [
            Term(Concept.ORDINAL, number),
            Term(Concept.UNIT, "quarter" | "semester" as unit),
            *following,
        ]:
            year, rest = _match_whole_period(following, CalendarUnit.YEAR, context)
            day = add_units(year.first_day, CalendarUnit(unit), int(number) - 1)
            if rest == following and day > context.today and not context.allows_future:
                day -= relativedelta(years=1)
            return get_calendar_period(day, CalendarUnit(unit)), rest
    return None


def _match_first_or_last_days(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match "the first 10 days of January" and "the last 2 weeks of December"."""
    match terms:
        case [
            Term(Concept.ORDINAL, "1") | Term(Concept.OFFSET, "-1") | Term(Concept.TRAILING),
            Term(Concept.NUMBER, count),
            Term(Concept.UNIT, "day" | "week" as unit),
            *rest,
        ] if whole := _match_month_or_year(rest, context):
            period, rest = whole
            day_count = int(count) * (7 if unit == "week" else 1)
            if terms[0].concept is Concept.ORDINAL:
                period = period.truncate_to(period.first_day + timedelta(days=day_count - 1))
            return get_trailing_period(period.last_day, day_count), rest
    return None


def _match_whole_period(terms: list[Term], unit: CalendarUnit, context: DateContext) -> PeriodMatch:
    """Match the `unit` that starts `terms`; it defaults to the current one."""
    current = get_calendar_period(context.today, unit)
    if terms and (terms[0].concept, terms[0].value) == (Concept.UNIT, unit):
        return current, terms[1:]
    period, rest = match_date_expression(terms, context) or (current, terms)
    if period.unit is not unit:
        raise ValueError(f"period ({period}) is not a {unit}")
    return period, rest

"""Extracts the date ranges of a question: single expressions, "X to Y", "since X", "until Y"."""

from dataclasses import replace

from baton.analyst.parsing.date_context import DateContext, PeriodMatch
from baton.analyst.parsing.date_expressions import match_date_expression
from baton.analyst.parsing.terms import Concept, Term, get_concepts
from baton.analyst.types import RefusalReason, UnanswerableQuestionError
from baton.metrics.periods import Period

MAX_PERIOD_YEAR_DISTANCE = 30


def extract_periods(terms: list[Term], context: DateContext) -> tuple[list[Period], list[Term]]:
    """Return the periods in `terms`, and `terms` with a `PERIOD` term in place of each."""
    pending_terms = _normalize_date_terms(terms)
    connectors = _get_range_connectors(get_concepts(terms))

    periods, other_terms = [], []
    while pending_terms:
        try:
            match = _match_period(pending_terms, connectors, context)
        except (ValueError, OverflowError) as error:
            raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD) from error
        if match is None:
            other_terms.append(pending_terms.pop(0))
            continue
        period, pending_terms = match
        _validate_period(period, context)
        periods.append(period)
        other_terms.append(Term(Concept.PERIOD))
    return periods, other_terms


def _get_range_connectors(concepts: set[Concept]) -> set[Concept]:
    if Concept.COMPARE in concepts:
        # "Compare November to December" names two periods.
        return {Concept.UNTIL}
    if Concept.BETWEEN in concepts:
        return {Concept.TO, Concept.UNTIL, Concept.AND}
    if concepts & {Concept.BOOK, Concept.CREATE, Concept.CANCEL}:
        # "Booked today for tomorrow" names two periods.
        return {Concept.TO, Concept.UNTIL}
    return {Concept.TO, Concept.UNTIL, Concept.FOR}


def _normalize_date_terms(terms: list[Term]) -> list[Term]:
    """Rewrite abbreviated and suffixed forms into the forms that the grammar has."""
    normalized_terms = []
    while terms:
        match terms:
            # "semana passada" is "last week".
            case [
                Term(
                    Concept.UNIT | Concept.DAY_NAME | Concept.WEEKEND | Concept.MONTH_NAME
                ) as noun,
                Term(Concept.OFFSET_SUFFIX) as offset,
                *rest,
            ]:
                terms = [replace(offset, concept=Concept.OFFSET), noun, *rest]
            # "dia 15" is "the 15th", but "por dia" is a grouping and "today at 3" is not the 3rd.
            case [
                Term(Concept.PER | Concept.OFFSET) as modifier,
                Term(Concept.UNIT) as unit,
                *rest,
            ]:
                normalized_terms += [modifier, unit]
                terms = rest
            case [
                Term(Concept.UNIT, "day"),
                Term(Concept.NUMBER | Concept.ORDINAL) as number,
                *rest,
            ]:
                terms = [replace(number, concept=Concept.DAY_NUMBER), *rest]
            case [Term(Concept.UNIT, "day"), Term(Concept.NUMERIC_DATE) as numeric_date, *rest]:
                terms = [numeric_date, *rest]
            # "para el 15" is "for the 15th".
            case [
                Term(Concept.FOR) as preposition,
                Term(Concept.NUMBER) as number,
                Term(Concept.FOR_DATE),
            ]:
                terms = [preposition, replace(number, concept=Concept.DAY_NUMBER)]
            case [first, *rest]:
                normalized_terms.append(first)
                terms = rest
    return normalized_terms


def _match_period(
    terms: list[Term], connectors: set[Concept], context: DateContext
) -> PeriodMatch | None:
    match terms:
        case [Term(Concept.SINCE), *rest]:
            past_context = replace(context, allows_future=False)
            if date_range := _match_range(rest, connectors, past_context):
                return date_range
            start = match_date_expression(rest, past_context)
            return start and (Period(start[0].first_day, context.today), start[1])
        case [Term(Concept.UNTIL), Term(Concept.UNIT) as unit, *rest]:
            return _match_period(
                [terms[0], Term(Concept.OFFSET, "0"), unit, *rest], connectors, context
            )
        case [Term(Concept.UNTIL), *rest]:
            end = match_date_expression(rest, context)
            return end and (Period(context.today, end[0].last_day), end[1])
    return (
        _match_range(terms, connectors, context)
        or _match_range_to_date(terms, context)
        or match_date_expression(terms, context)
    )


def _match_range_to_date(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match "Monday until now", but not "booked for Monday so far"."""
    concepts = get_concepts(terms)
    if Concept.TO_DATE not in concepts:
        return None
    match match_date_expression(terms, replace(context, allows_future=False)):
        case (start, [Term(Concept.TO_DATE), *rest]) if start.last_day < context.today:
            date_match = match_date_expression(terms, context)
            can_be_future = date_match is not None and date_match[0] != start
            if can_be_future and Concept.FOR_DATE in concepts:
                return None
            # "Appointments in March so far" can mean since last March, or in the coming one.
            if can_be_future and terms[0].concept is Concept.MONTH_NAME:
                raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)
            return Period(start.first_day, context.today), rest
    return None


def _match_range(
    terms: list[Term], connectors: set[Concept], context: DateContext
) -> PeriodMatch | None:
    if days_of_month := _match_days_of_one_month(terms, context):
        return days_of_month

    start_match = match_date_expression(terms, context)
    if start_match is None:
        return None
    start, following = start_match
    if not following or following[0].concept not in connectors:
        return None
    end = match_date_expression(following[1:], context)
    if end and end[0].last_day < start.first_day:
        # In "Monday to Friday", Friday is the one after that Monday.
        following_context = replace(context, today=start.first_day, allows_future=True)
        end = match_date_expression(following[1:], following_context)
    return end and (Period(start.first_day, end[0].last_day), end[1])


def _match_days_of_one_month(terms: list[Term], context: DateContext) -> PeriodMatch | None:
    """Match "1 to 15 December" and "December 1 to 15"."""
    month = terms[:1] if terms and terms[0].concept is Concept.MONTH_NAME else []
    match terms[len(month) :]:
        case [
            Term(Concept.NUMBER | Concept.DAY_NUMBER | Concept.ORDINAL, first_number),
            Term(Concept.TO | Concept.UNTIL | Concept.AND),
            Term(
                Concept.NUMBER | Concept.DAY_NUMBER | Concept.ORDINAL | Concept.NUMERIC_DATE
            ) as last,
            *rest,
        ]:
            last = (
                replace(last, concept=Concept.DAY_NUMBER)
                if last.concept is Concept.NUMBER
                else last
            )
            if end := match_date_expression([*month, last, *rest], context):
                last_day = end[0].last_day
                return Period(last_day.replace(day=int(first_number)), last_day), end[1]
    return None


def _validate_period(period: Period, context: DateContext) -> None:
    year_distance = max(
        abs(day.year - context.today.year) for day in (period.first_day, period.last_day)
    )
    if period.first_day > period.last_day or year_distance > MAX_PERIOD_YEAR_DISTANCE:
        raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)

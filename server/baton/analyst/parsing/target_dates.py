"""Recognizes the "for" of "booked for Friday", which dates the appointment, not its booking."""

from datetime import date
from itertools import pairwise

from baton.analyst.parsing.date_expressions import FUTURE_MONTH_COUNT
from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts
from baton.metrics.types import Metric

BOOKING_VERBS = {Concept.BOOK, Concept.CREATE}
PERIOD_ENDINGS = {Concept.UNIT, Concept.OFFSET_SUFFIX, Concept.DAY_NAME, Concept.MONTH_NAME}
DAY_NUMBERS = {Concept.NUMBER, Concept.ORDINAL, Concept.NUMERIC_DATE}


def mark_target_dates(terms: list[Term], today: date) -> list[Term]:
    concepts = get_concepts(terms)
    if _asks_professional_schedule(terms):
        return [*terms, Term(Concept.FOR_DATE)]
    for index, term in enumerate(terms):
        # The "pra" of "aumentaram de ontem pra hoje" joins two compared periods.
        follows_period = index > 0 and terms[index - 1].concept in PERIOD_ENDINGS
        if term.concept is not Concept.FOR or (follows_period and Concept.COMPARE in concepts):
            continue
        if _is_target_date(terms[index + 1 :], today, has_verb=Concept.BOOK in concepts):
            return [*terms, Term(Concept.FOR_DATE)]
    return terms


def allows_future_dates(metrics: tuple[Metric, ...], concepts: set[Concept]) -> bool:
    """Return whether "Friday" and "March" are the coming ones."""
    is_past_tense = Concept.PAST in concepts
    if not metrics:
        # "How is Friday looking?" and "how many has Bia got on Friday?".
        is_outlook = Concept.OUTLOOK in concepts or {Concept.HOW_MANY, Concept.PRESENT} <= concepts
        return is_outlook and not is_past_tense
    names_target_month = {Concept.FOR_DATE, Concept.MONTH_NAME} <= concepts
    if metrics != (Metric.SCHEDULED_BOOKING_COUNT,):
        # "Cancellations for March", asked in February, is not about last year.
        return names_target_month and metrics in {
            (Metric.CREATED_BOOKING_COUNT,),
            (Metric.CANCELLATION_COUNT,),
        }
    # The past tense of "did we book for Friday" dates the booking, while that of "were booked
    # for Friday" dates the appointment.
    has_active_verb = bool(concepts & BOOKING_VERBS) and Concept.PASSIVE not in concepts
    is_booked_for_date = Concept.FOR_DATE in concepts and has_active_verb
    return not is_past_tense or is_booked_for_date or names_target_month


def _asks_professional_schedule(terms: list[Term]) -> bool:
    """Detect "what does Paula have booked on Friday", which needs no "for"."""
    concepts = [term.concept for term in terms if term.concept is not Concept.PRESENT]
    is_present_tense = Concept.PRESENT in get_concepts(terms) and Concept.PAST not in concepts
    return is_present_tense and (Concept.PROFESSIONAL, Concept.BOOK) in pairwise(concepts)


def _is_target_date(terms: list[Term], today: date, *, has_verb: bool) -> bool:
    """A past period is a target only with the verb: "bookings for January" is a report."""
    match terms:
        case [Term(Concept.DAY_NAME | Concept.WEEKEND | Concept.REMAINING | Concept.HENCE), *_]:
            return True
        case [Term(Concept.NUMERIC_DATE | Concept.DAY_NUMBER), *_]:
            return True
        case [Term(Concept.UNIT, "day") | Term(Concept.MONTH_NAME), Term(number), *_] if (
            number in DAY_NUMBERS
        ):
            return True
        # "For 30 days" and "for Q4" are not days of the month.
        case [Term(Concept.NUMBER | Concept.ORDINAL), Term(Concept.UNIT), *_]:
            return has_verb
        # Neither is "for the first visit".
        case [Term(Concept.NUMBER | Concept.ORDINAL), *rest]:
            return not get_concepts(rest[:1]) & SUBJECTS
        case [Term(Concept.OFFSET, offset), *_] | [
            Term(Concept.UNIT),
            Term(Concept.OFFSET_SUFFIX, offset),
            *_,
        ]:
            return has_verb or int(offset) >= 0
        case [Term(Concept.MONTH_NAME), Term(Concept.YEAR), *_] | [Term(Concept.UNIT), *_]:
            return has_verb
        case [Term(Concept.MONTH_NAME, month), *_]:
            return has_verb or 1 <= (int(month) - today.month) % 12 <= FUTURE_MONTH_COUNT
    return False

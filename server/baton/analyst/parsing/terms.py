"""The language-independent meanings that the words of a question are translated to."""

from dataclasses import dataclass
from enum import StrEnum, auto


class Concept(StrEnum):
    # Subjects: `metric_rules` selects the metric from these.
    AD = auto()
    AGENT = auto()
    ALONE = auto()
    APPOINTMENT = auto()
    ATTEND = auto()
    BOOK = auto()
    BOOKING = auto()
    CANCEL = auto()
    CONTACT = auto()
    CONVERSATION = auto()
    CONVERT = auto()
    COST = auto()
    DURATION = auto()
    ESCALATE = auto()
    LEAD = auto()
    MESSAGE = auto()
    NEW = auto()
    NO_SHOW = auto()
    NOT = auto()
    RESPOND = auto()
    SCHEDULED = auto()
    SPEND = auto()
    STAFF = auto()
    WAIT = auto()
    WITHOUT = auto()

    # Hints: they help to select the metric and never conflict with one.
    ARRIVE = auto()
    BUSY = auto()
    CREATE = auto()
    EXPECT = auto()
    # Messenger as a channel, but all of Meta's ads in a question about spend.
    FACEBOOK = auto()
    HANDLE = auto()
    MONEY = auto()
    NEED = auto()
    # "How is Friday looking?" is about the coming Friday.
    OUTLOOK = auto()
    PERSON = auto()
    POPULAR = auto()
    RATE = auto()
    SERVE = auto()
    # A time in the calendar, which can be booked or free.
    SLOT = auto()
    SUMMARY = auto()
    # "Bring" or "generate": revenue in a question about money.
    YIELD = auto()

    # Tense and voice.
    PAST = auto()
    PRESENT = auto()
    FUTURE = auto()
    PASSIVE = auto()

    # Dimensions: a grouping without a value ("by channel"), a filter with one ("on Instagram").
    CAMPAIGN = auto()
    CHANNEL = auto()
    HOUR = auto()
    ORGANIC = auto()
    PROFESSIONAL = auto()
    SERVICE = auto()
    SOURCE = auto()
    WEEKDAY = auto()
    # A professional, service or campaign name that `names` has yet to resolve.
    NAME = auto()

    # Question structure.
    # The "more" of "how many more": `RANK` in a comparison, and otherwise `REMAINING`.
    ADDITIONAL = auto()
    AND = auto()
    AVERAGE = auto()
    COMPARE = auto()
    # "And how many didn't?": the opposite of the previous question's metric.
    COMPLEMENT = auto()
    FOLLOW_UP = auto()
    FOR = auto()
    HOW_MANY = auto()
    HOW_MUCH = auto()
    PER = auto()
    RANK = auto()
    # Introduces the baseline of a comparison.
    THAN = auto()
    # "And overall?" drops the previous question's filters and grouping.
    UNFILTERED = auto()
    WHEN = auto()
    WHERE = auto()
    WHICH = auto()
    WHO = auto()

    # Dates.
    AGO = auto()
    ALL_TIME = auto()
    BEFORE_OR_AFTER = auto()
    BETWEEN = auto()
    DAY_NAME = auto()
    DAY_NUMBER = auto()
    FOR_DATE = auto()
    # The first or second half of a month.
    HALF = auto()
    HENCE = auto()
    MONTH_NAME = auto()
    NUMBER = auto()
    NUMERIC_DATE = auto()
    OFFSET = auto()
    # An offset that follows its noun: "semana passada".
    OFFSET_SUFFIX = auto()
    ORDINAL = auto()
    # The position of a date range that `period_parser` has extracted.
    PERIOD = auto()
    # "The month before", relative to another period. A value names the unit.
    PRECEDING = auto()
    # Marks the offset of "the previous month" or "the day after" as relative to another period.
    RELATIVE = auto()
    # "Left" or "the rest of": the part of a period that has not elapsed.
    REMAINING = auto()
    # "The same period" of an earlier week, month or year.
    SAME = auto()
    SINCE = auto()
    TO = auto()
    # "So far" or "until now": the part of a period that has elapsed.
    TO_DATE = auto()
    TRAILING = auto()
    UNIT = auto()
    UNTIL = auto()
    UPCOMING = auto()
    WEEKEND = auto()
    YEAR = auto()

    # Topics that get no figure.
    ACTION = auto()
    ADVICE = auto()
    INDIVIDUAL = auto()
    NO_DATA = auto()
    OFF_TOPIC = auto()
    # Narrows a count by something that is not recorded: "good leads", "booked again".
    # A value names the metric that already implies it.
    QUALIFIER = auto()

    FILLER = auto()
    UNKNOWN = auto()


SUBJECTS = {
    Concept.AD,
    Concept.AGENT,
    Concept.ALONE,
    Concept.APPOINTMENT,
    Concept.ATTEND,
    Concept.BOOK,
    Concept.BOOKING,
    Concept.CANCEL,
    Concept.CONTACT,
    Concept.CONVERSATION,
    Concept.CONVERT,
    Concept.COST,
    Concept.DURATION,
    Concept.ESCALATE,
    Concept.LEAD,
    Concept.MESSAGE,
    Concept.NEW,
    Concept.NO_SHOW,
    Concept.NOT,
    Concept.RESPOND,
    Concept.SCHEDULED,
    Concept.SPEND,
    Concept.STAFF,
    Concept.WAIT,
    Concept.WITHOUT,
}


@dataclass(frozen=True)
class Term:
    concept: Concept
    value: str = ""
    # The words as typed, for quoting in an answer.
    text: str = ""


def get_concepts(terms: list[Term]) -> set[Concept]:
    return {term.concept for term in terms}


def quote_terms(terms: list[Term], concepts: set[Concept]) -> str:
    """Join the typed text of the terms that have one of `concepts`."""
    return " ".join(dict.fromkeys(term.text for term in terms if term.concept in concepts))

"""Rejects a question when any part of it would otherwise be ignored."""

from itertools import pairwise, zip_longest

from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts, quote_terms
from baton.analyst.types import MetricQuery, Ranking, RefusalReason, UnanswerableQuestionError
from baton.metrics.definitions import METRIC_DEFINITIONS, SPEND_METRICS
from baton.metrics.periods import Period
from baton.metrics.types import Metric, MetricUnit

# Subjects that also occur in questions about anything else.
GENERIC_SUBJECTS = {
    Concept.ALONE,
    Concept.CONTACT,
    Concept.CONVERT,
    Concept.COST,
    Concept.DURATION,
    Concept.NEW,
    Concept.NOT,
    Concept.WITHOUT,
}
BUSINESS_CONCEPTS = (SUBJECTS - GENERIC_SUBJECTS) | {
    Concept.CAMPAIGN,
    Concept.CHANNEL,
    Concept.NAME,
    Concept.PROFESSIONAL,
    Concept.SERVICE,
}
REASONS_BY_TOPIC = {
    Concept.ACTION: RefusalReason.ACTION,
    Concept.ADVICE: RefusalReason.ADVICE,
    Concept.NO_DATA: RefusalReason.NO_DATA,
    Concept.INDIVIDUAL: RefusalReason.INDIVIDUAL,
    Concept.UNKNOWN: RefusalReason.NOT_UNDERSTOOD,
}
DATE_CONCEPTS = {
    Concept.DAY_NAME,
    Concept.DAY_NUMBER,
    Concept.HENCE,
    Concept.NUMBER,
    Concept.OFFSET,
    Concept.OFFSET_SUFFIX,
    Concept.ORDINAL,
    Concept.TRAILING,
}
# Before one of these, "desde" is "from" instead of "since".
ORIGIN_CONCEPTS = {Concept.AD, Concept.CAMPAIGN, Concept.CHANNEL, Concept.SOURCE, Concept.WHICH}


def reject_unsupported_topics(terms: list[Term]) -> None:
    concepts = get_concepts(terms)
    is_about_business = bool(concepts & {*BUSINESS_CONCEPTS, Concept.NO_DATA, Concept.ACTION})
    if Concept.OFF_TOPIC in concepts or (Concept.UNKNOWN in concepts and not is_about_business):
        raise UnanswerableQuestionError(RefusalReason.OUT_OF_SCOPE)
    for topic, reason in REASONS_BY_TOPIC.items():
        if topic in concepts:
            raise UnanswerableQuestionError(reason, quote_terms(terms, {topic}))


def reject_availability_questions(terms: list[Term]) -> None:
    """The slots, hours or days that are left are not the appointments that are left."""
    concepts = [term.concept for term in terms]
    names_hours = any(term.concept is Concept.HOUR and not term.value for term in terms)
    is_by_hour = Concept.RANK in concepts or _has_pair(terms, Concept.PER, Concept.HOUR)
    counts_time = (
        Concept.SLOT in concepts
        or (names_hours and not is_by_hour)
        or (Concept.HOW_MANY, Concept.UNIT) in pairwise(concepts)
    )
    if Concept.REMAINING in concepts and counts_time:
        raise UnanswerableQuestionError(RefusalReason.NO_METRIC)


def reject_revenue_questions(concepts: set[Concept], metrics: tuple[Metric, ...]) -> None:
    """Ad spend is the only money that is recorded."""
    names_spend = bool(concepts & {Concept.SPEND, Concept.COST})
    asks_amount = bool(concepts & {Concept.MONEY, Concept.HOW_MUCH})
    # "How much came in from the ads?"
    names_inflow = Concept.ARRIVE in concepts and metrics == (Metric.AD_SPEND,)
    asks_income = asks_amount and (Concept.YIELD in concepts or names_inflow)
    asks_value = Concept.MONEY in concepts and SPEND_METRICS.isdisjoint(metrics)
    asks_price = {Concept.COST, Concept.SERVICE} <= concepts
    if asks_price or (not names_spend and (asks_income or asks_value)):
        raise UnanswerableQuestionError(RefusalReason.NO_REVENUE_DATA)


def reject_unrecorded_counts(terms: list[Term], metrics: tuple[Metric, ...]) -> None:
    """Reject a count that resembles one of `metrics` but counts something else."""
    concepts = get_concepts(terms)
    units = {METRIC_DEFINITIONS[metric].unit for metric in metrics}
    # "How many are waiting for a reply?" is not the response time.
    asks_count = Concept.HOW_MANY in concepts and Concept.DURATION not in concepts
    if units == {MetricUnit.SECONDS} and asks_count:
        raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
    # "How many clients paid?" is not the ad spend.
    if units == {MetricUnit.MONEY} and _has_pair(terms, Concept.HOW_MANY, Concept.PERSON):
        raise UnanswerableQuestionError(RefusalReason.NO_REVENUE_DATA)
    # "How many leads did not book?" is not the share that booked.
    negation = quote_terms(terms, {Concept.NOT, Concept.WITHOUT})
    if metrics == (Metric.LEAD_CONVERSION_RATE,) and asks_count and negation:
        raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, negation)
    if MetricUnit.COUNT not in units:
        return

    unimplied_terms = [term for term in terms if term.value not in metrics]
    if text := quote_terms(unimplied_terms, {Concept.QUALIFIER}):
        raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, text)
    if _has_pair(terms, Concept.HOW_MANY, Concept.HOUR):
        raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
    if _has_pair(terms, Concept.PER, Concept.PERSON):
        raise UnanswerableQuestionError(RefusalReason.INDIVIDUAL)


def reject_ranking_without_groups(terms: list[Term], query: MetricQuery) -> None:
    """A total answers neither "what do clients ask most?" nor "todos menos a Paula"."""
    is_comparison = query.comparison_period or Concept.COMPARE in get_concepts(terms)
    ranks_nothing = query.ranking and not query.group_by and len(query.metrics) == 1
    if is_comparison or not ranks_nothing:
        return
    if terms[0].concept is Concept.WHICH:
        raise UnanswerableQuestionError(RefusalReason.NO_METRIC)
    for term, following in pairwise(term for term in terms if term.concept is not Concept.TO):
        is_filter = following.concept in BUSINESS_CONCEPTS and following.value
        if (term.concept, term.value) == (Concept.RANK, Ranking.LOWEST) and is_filter:
            raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, term.text)


def reject_mismatched_units(terms: list[Term], period: Period) -> None:
    """Reject "the week before" if `period` is a month, whose predecessor is not a week."""
    for term in terms:
        if (
            term.concept is Concept.PRECEDING
            and period.unit
            and term.value not in {"", period.unit}
        ):
            raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, term.text)


def reject_unparsed_dates(terms: list[Term]) -> None:
    concepts = [term.concept for term in terms]
    for concept, following in zip_longest(concepts, concepts[1:]):
        if concept is Concept.BEFORE_OR_AFTER and following in {Concept.PERIOD, None}:
            raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)
        # "Since the bot started" has no date.
        if concept is Concept.SINCE and following not in ORIGIN_CONCEPTS:
            raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)
    # A leftover "this" (offset 0) is a demonstrative or, without its accent, the verb "está".
    meaningful_terms = [term for term in terms if term.value != "0"]
    if get_concepts(meaningful_terms) & DATE_CONCEPTS:
        text = quote_terms(meaningful_terms, DATE_CONCEPTS)
        raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, text)


def _has_pair(terms: list[Term], first: Concept, second: Concept) -> bool:
    """Return whether a `first` term directly precedes a `second` term that has no value."""
    return any(
        term.concept is first and following.concept is second and not following.value
        for term, following in pairwise(terms)
    )

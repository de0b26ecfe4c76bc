"""Rejects a question when any part of it would otherwise be ignored."""

from itertools import pairwise

from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts, quote_terms
from baton.analyst.types import RefusalReason, UnanswerableQuestionError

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


def reject_unsupported_topics(terms: list[Term]) -> None:
    concepts = get_concepts(terms)
    is_about_business = bool(concepts & {*BUSINESS_CONCEPTS, Concept.NO_DATA, Concept.ACTION})
    if Concept.OFF_TOPIC in concepts or (Concept.UNKNOWN in concepts and not is_about_business):
        raise UnanswerableQuestionError(RefusalReason.OUT_OF_SCOPE)
    for topic, reason in REASONS_BY_TOPIC.items():
        if topic in concepts:
            raise UnanswerableQuestionError(reason, quote_terms(terms, {topic}))


def reject_unparsed_dates(terms: list[Term]) -> None:
    for term, following in pairwise(terms):
        if (term.concept, following.concept) == (Concept.BEFORE_OR_AFTER, Concept.PERIOD):
            raise UnanswerableQuestionError(RefusalReason.INVALID_PERIOD)
    # A leftover "this" (offset 0) is a demonstrative or, without its accent, the verb "está".
    meaningful_terms = [term for term in terms if term.value != "0"]
    if get_concepts(meaningful_terms) & DATE_CONCEPTS:
        text = quote_terms(meaningful_terms, DATE_CONCEPTS)
        raise UnanswerableQuestionError(RefusalReason.NOT_UNDERSTOOD, text)

"""Restores the unit that "from last month to this" and "e na retrasada?" omit."""

from dataclasses import replace

from baton.analyst.parsing.terms import SUBJECTS, Concept, Term
from baton.metrics.periods import CalendarUnit

OFFSETS = {Concept.OFFSET, Concept.OFFSET_SUFFIX}
OMISSIBLE_UNITS = {CalendarUnit.WEEK, CalendarUnit.MONTH, CalendarUnit.QUARTER, CalendarUnit.YEAR}
CONNECTORS = {Concept.TO, Concept.THAN, Concept.AND, Concept.FOLLOW_UP}
# These start the next clause, so an offset before them has no noun.
CLAUSE_STARTS = (SUBJECTS - {Concept.AD}) | {
    Concept.COMPARE,
    Concept.HOW_MANY,
    Concept.PAST,
    Concept.PER,
    Concept.PRESENT,
    Concept.SUMMARY,
}


def restore_omitted_unit(terms: list[Term], previous_unit: CalendarUnit | None) -> list[Term]:
    """Take the unit from the question's earlier period, or else from `previous_unit`."""
    index = next((index for index in range(1, len(terms)) if _lacks_unit(terms, index)), None)
    if index is None:
        return terms
    before, offset, after = terms[:index], terms[index], terms[index + 1 :]
    offset = replace(offset, concept=Concept.OFFSET)
    units = [
        term.value if term.concept is Concept.UNIT else CalendarUnit.MONTH
        for term in before
        if term.concept in {Concept.UNIT, Concept.MONTH_NAME}
    ]
    if units and units[-1] in OMISSIBLE_UNITS:
        # "From last month to this" is a comparison, not one range.
        return [*before, offset, Term(Concept.UNIT, units[-1]), *after, Term(Concept.COMPARE)]
    if before[-1].concept is Concept.FOLLOW_UP and previous_unit in OMISSIBLE_UNITS:
        return [*before, offset, Term(Concept.UNIT, previous_unit), *after]
    return terms


def _lacks_unit(terms: list[Term], index: int) -> bool:
    previous, term, *following = terms[index - 1 :]
    if term.concept not in OFFSETS or previous.concept not in CONNECTORS:
        return False
    if not following:
        return True
    # Without its accent, the verb of "e está subindo?" looks like "this".
    is_possible_verb = term.value == "0" and previous.concept in {Concept.AND, Concept.FOLLOW_UP}
    return following[0].concept in CLAUSE_STARTS and not is_possible_verb

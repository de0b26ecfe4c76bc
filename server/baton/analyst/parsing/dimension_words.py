"""Settles the words that are a grouping in some questions and something else in others."""

from itertools import pairwise

from baton.analyst.parsing.dimension_parser import DIMENSIONS_BY_CONCEPT
from baton.analyst.parsing.terms import SUBJECTS, Concept, Term, get_concepts

BREAKDOWN_CUES = {
    Concept.PER,
    Concept.RANK,
    Concept.COMPARE,
    Concept.SUMMARY,
    Concept.BUSY,
    Concept.POPULAR,
}


def resolve_dimension_words(terms: list[Term]) -> list[Term]:
    concepts = get_concepts(terms)
    has_grouping = Concept.WHO in concepts or any(
        term.concept in DIMENSIONS_BY_CONCEPT and not term.value for term in terms
    )
    is_ranking_open = Concept.RANK in concepts and not has_grouping
    is_contrast = bool(concepts & {Concept.ORGANIC, Concept.COMPARE})

    resolved_terms = []
    for previous, term in pairwise([Term(Concept.FILLER), *terms]):
        is_selected = previous.concept in {Concept.PER, Concept.WHICH}
        has_cue = is_selected or bool(concepts & BREAKDOWN_CUES)
        follows_subject = previous.concept in {*SUBJECTS, Concept.PERSON}
        match term:
            # "Per month" and "the best month" are groupings; "for the month" is this month.
            case Term(Concept.UNIT) if is_selected or is_ranking_open:
                resolved_terms.append(term)
                is_ranking_open = False
            case Term(Concept.UNIT):
                resolved_terms += [Term(Concept.OFFSET, "0"), term]
            # "The best ad" groups by campaign; "more leads from ads" filters by ads.
            case Term(Concept.AD) if previous.concept is Concept.PER or (
                is_ranking_open and not is_contrast and not follows_subject
            ):
                resolved_terms.append(Term(Concept.CAMPAIGN))
                is_ranking_open = False
            case Term(Concept.CAMPAIGN, "") if not has_cue:
                resolved_terms.append(Term(Concept.AD))
            # "How many treatments" asks for a total.
            case Term(Concept.SERVICE, "") if previous.concept is Concept.HOW_MANY:
                pass
            # The "who" of "clients who came" asks for no professional.
            case Term(Concept.WHO) if previous.concept in {Concept.PERSON, Concept.LEAD}:
                pass
            case _:
                resolved_terms.append(term)
    return resolved_terms

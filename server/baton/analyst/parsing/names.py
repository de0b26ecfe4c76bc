"""Matches the business's own professionals, services and campaigns by full or partial name."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from baton.analyst.parsing.terms import Concept, Term, get_concepts
from baton.analyst.parsing.tokens import tokenize_text
from baton.analyst.parsing.vocabulary import Phrase, Vocabulary, get_filler_words
from baton.analyst.types import RefusalReason, UnanswerableQuestionError

MAX_NAME_WORD_COUNT = 8
CAMPAIGN_NEIGHBORS = {Concept.CAMPAIGN, Concept.AD}
CAMPAIGN_SUBJECTS = {Concept.LEAD, Concept.SPEND, Concept.COST, Concept.CONVERT}
MONTH_NEIGHBORS = {Concept.NUMBER, Concept.ORDINAL, Concept.SINCE, Concept.YEAR}
POSSESSIVE_PATTERN = re.compile(r"['’]s$")


@dataclass(frozen=True)
class NamedEntity:
    concept: Concept
    key: str
    name: str


@dataclass(frozen=True)
class NameMatch:
    entity: NamedEntity
    is_full_name: bool


NameIndex = dict[Phrase, list[NameMatch]]


def build_name_index(entities: Sequence[NamedEntity], vocabulary: Vocabulary) -> NameIndex:
    """Index each name, and each part of a name that has a word outside the vocabulary."""
    index: NameIndex = defaultdict(list)
    for entity in entities:
        # "Check-up" is also typed as "checkup".
        spellings = [_split_name(entity.name), _split_name(entity.name.replace("-", ""))]
        for part in {part for words in spellings for part in _list_parts(words)}:
            is_title_and_name = entity.concept is Concept.PROFESSIONAL and part == spellings[0][:2]
            is_distinctive = any(_is_distinctive(word, vocabulary) for word in part)
            if part in spellings or is_title_and_name or is_distinctive:
                index[part].append(NameMatch(entity, is_full_name=part in spellings))
    return dict(index)


def _split_name(name: str) -> Phrase:
    return tuple(token.word for token in tokenize_text(name))[:MAX_NAME_WORD_COUNT]


def _list_parts(words: Phrase) -> list[Phrase]:
    return [words[start:end] for end in range(len(words) + 1) for start in range(end)]


def _is_distinctive(word: str, vocabulary: Vocabulary) -> bool:
    return (
        word.isalpha()
        and word not in get_filler_words()
        and (word,) not in vocabulary.terms_by_phrase
    )


def resolve_names(terms: list[Term], name_index: NameIndex) -> list[Term]:
    """Replace each `NAME` term with a filter on the entity that it names."""
    resolved_terms = list(terms)
    for index, term in enumerate(terms):
        neighbors = get_concepts(terms[max(index - 1, 0) : index + 2])
        is_bare_month = term.concept is Concept.MONTH_NAME and not neighbors & MONTH_NEIGHBORS
        if is_bare_month and _is_professional_name(term.text, name_index):
            raise UnanswerableQuestionError(RefusalReason.AMBIGUOUS_MONTH, term.text)
        if term.concept is Concept.NAME:
            prefers_campaign = bool(
                neighbors & CAMPAIGN_NEIGHBORS or get_concepts(terms) & CAMPAIGN_SUBJECTS
            )
            entity = _select_entity(name_index[tuple(term.value.split())], prefers_campaign)
            resolved_terms[index] = Term(entity.concept, entity.key, term.text)
    return resolved_terms


def _is_professional_name(text: str, name_index: NameIndex) -> bool:
    """Accents count here: "Marco" can be a name, but "março" cannot."""
    word = POSSESSIVE_PATTERN.sub("", text.casefold())
    return any(
        match.entity.concept is Concept.PROFESSIONAL
        and word in match.entity.name.casefold().split()
        for matches in name_index.values()
        for match in matches
    )


def _select_entity(matches: list[NameMatch], prefers_campaign: bool) -> NamedEntity:
    def get_score(match: NameMatch) -> tuple[bool, bool]:
        is_campaign = match.entity.concept is Concept.CAMPAIGN
        return is_campaign == prefers_campaign, match.is_full_name

    best_score = max(map(get_score, matches))
    entities = [match.entity for match in matches if get_score(match) == best_score]
    if len(entities) > 1:
        names = ", ".join(sorted(entity.name for entity in entities))
        raise UnanswerableQuestionError(RefusalReason.AMBIGUOUS_NAME, names)
    return entities[0]

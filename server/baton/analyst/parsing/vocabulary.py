"""Loads `vocabularies/<language>.toml`. docs/analyst.md describes the file format."""

import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import takewhile
from pathlib import Path

from baton.analyst.parsing.terms import Concept, Term
from baton.core.i18n import Language

VOCABULARY_DIRECTORY = Path(__file__).parent / "vocabularies"

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class Vocabulary:
    language: Language
    terms_by_phrase: dict[Phrase, tuple[Term, ...]]
    # Each word with its priority for typo correction; the lowest number wins a tie.
    word_priorities: dict[str, int]
    # Each plural suffix with the singular suffix that replaces it, for matching names.
    singular_suffixes: dict[str, str]


def expand_pattern(pattern: str) -> list[Phrase]:
    """Expand `(a|b)` alternatives and `[a]` options into every phrase they describe."""
    parts = re.split(r"([(|)])", pattern.replace("[", "(|").replace("]", ")"))
    return [tuple(text.split()) for text in _expand_group(iter(parts))]


def _expand_group(parts: Iterator[str]) -> list[str]:
    """Consume `parts` up to the group's closing parenthesis."""
    alternatives = [[""]]
    for part in takewhile(lambda part: part != ")", parts):
        if part == "|":
            alternatives.append([""])
        else:
            suffixes = _expand_group(parts) if part == "(" else [part]
            alternatives[-1] = [text + suffix for text in alternatives[-1] for suffix in suffixes]
    return [text for texts in alternatives for text in texts]


@cache
def load_vocabulary(language: Language) -> Vocabulary:
    with (VOCABULARY_DIRECTORY / f"{language}.toml").open("rb") as file:
        document = tomllib.load(file)

    terms_by_phrase: dict[Phrase, tuple[Term, ...]] = {}
    for key, patterns in document["phrases"].items():
        terms = tuple(_parse_term(term_key) for term_key in key.split())
        for pattern in patterns.format_map(document["macros"]).split(","):
            for phrase in expand_pattern(pattern):
                terms_by_phrase.setdefault(phrase, terms)

    words = dict.fromkeys(word for phrase in sorted(terms_by_phrase, key=len) for word in phrase)
    exempt_words = document["typo_exemptions"].split()
    word_priorities = {word: index for index, word in enumerate([*words, *exempt_words])}
    return Vocabulary(language, terms_by_phrase, word_priorities, document["singular_suffixes"])


@cache
def get_filler_words() -> set[str]:
    """Return the words that are fillers in any language."""
    return {
        phrase[0]
        for language in Language
        for phrase, terms in load_vocabulary(language).terms_by_phrase.items()
        if len(phrase) == 1 and terms == (Term(Concept.FILLER),)
    }


def _parse_term(key: str) -> Term:
    concept, _, value = key.partition(":")
    return Term(Concept(concept), value)

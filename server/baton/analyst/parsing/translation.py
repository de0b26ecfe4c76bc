"""Translates a question into terms with the vocabulary that fits it best."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from baton.analyst.parsing.names import (
    MAX_NAME_WORD_COUNT,
    NamedEntity,
    NameIndex,
    build_name_index,
)
from baton.analyst.parsing.terms import Concept, Term
from baton.analyst.parsing.tokens import (
    NUMERIC_DATE_PATTERN,
    ORDINAL_NUMBER_PATTERN,
    Token,
    tokenize_text,
)
from baton.analyst.parsing.typos import correct_typo
from baton.analyst.parsing.vocabulary import Vocabulary, load_vocabulary
from baton.core.i18n import Language

START_TOKEN = Token("^", "")
END_TOKEN = Token("$", "")
YEARS = range(2000, 2100)
MAX_NUMBER = 999


@dataclass(frozen=True)
class Translation:
    language: Language
    terms: list[Term]
    name_index: NameIndex
    # Each misspelled word as typed, with the word that it was read as.
    corrections: dict[str, str]

    @property
    def error_score(self) -> int:
        unknown_word_count = sum(term.concept is Concept.UNKNOWN for term in self.terms)
        return 2 * unknown_word_count + len(self.corrections)


def translate_question(
    question: str, entities: Sequence[NamedEntity], preferred_language: Language
) -> Translation:
    tokens = [START_TOKEN, *tokenize_text(question), END_TOKEN]
    translations = [
        _translate_tokens(tokens, entities, load_vocabulary(language)) for language in Language
    ]
    return min(
        translations,
        key=lambda translation: (
            translation.error_score,
            translation.language != preferred_language,
        ),
    )


def _translate_tokens(
    tokens: list[Token], entities: Sequence[NamedEntity], vocabulary: Vocabulary
) -> Translation:
    name_index = build_name_index(entities, vocabulary)
    name_words = {word for phrase in name_index for word in phrase}
    tokens = [_singularize_name(token, vocabulary, name_words) for token in tokens]
    words = [_correct_word(token, vocabulary, name_words) for token in tokens]

    terms: list[Term] = []
    start = 0
    while start < len(words):
        word_count, phrase_terms = _match_longest_phrase(words[start:], vocabulary, name_index)
        text = " ".join(token.text for token in tokens[start : start + word_count]).strip()
        terms += [replace(term, text=text) for term in phrase_terms]
        start += word_count

    return Translation(
        language=vocabulary.language,
        terms=[term for term in terms if term.concept is not Concept.FILLER],
        name_index=name_index,
        corrections={
            token.text: word
            for token, word in zip(tokens, words, strict=True)
            if word != token.word
        },
    )


def _singularize_name(token: Token, vocabulary: Vocabulary, name_words: set[str]) -> Token:
    if token.word in vocabulary.word_priorities or token.word in name_words:
        return token
    for plural_suffix, singular_suffix in vocabulary.singular_suffixes.items():
        singular = token.word.removesuffix(plural_suffix) + singular_suffix
        if token.word.endswith(plural_suffix) and singular in name_words:
            return replace(token, word=singular)
    return token


def _correct_word(token: Token, vocabulary: Vocabulary, name_words: set[str]) -> str:
    if token.word in vocabulary.word_priorities or token.word in name_words:
        return token.word
    word = correct_typo(token.word, dict.fromkeys(name_words, 0) | vocabulary.word_priorities)
    # A proper noun may be a misspelled channel, month or name, but "Pedro" is not "pero".
    has_value = any(term.value for term in vocabulary.terms_by_phrase.get((word,), ()))
    return word if not token.is_proper_noun or has_value or word in name_words else token.word


def _match_longest_phrase(
    words: list[str], vocabulary: Vocabulary, name_index: NameIndex
) -> tuple[int, Sequence[Term]]:
    """Return the word count and the terms of the longest known phrase that starts `words`."""
    for word_count in range(min(len(words), MAX_NAME_WORD_COUNT), 0, -1):
        phrase = tuple(words[:word_count])
        if phrase in vocabulary.terms_by_phrase:
            return word_count, vocabulary.terms_by_phrase[phrase]
        if phrase in name_index:
            return word_count, [Term(Concept.NAME, " ".join(phrase))]
    return 1, [_translate_numeral(words[0])]


def _translate_numeral(word: str) -> Term:
    if NUMERIC_DATE_PATTERN.fullmatch(word):
        return Term(Concept.NUMERIC_DATE, word)
    if ordinal := ORDINAL_NUMBER_PATTERN.fullmatch(word):
        return Term(Concept.ORDINAL, ordinal[1])
    if word.isdecimal() and int(word) in YEARS:
        return Term(Concept.YEAR, word)
    if word.isdecimal() and 1 <= int(word) <= MAX_NUMBER:
        return Term(Concept.NUMBER, word)
    return Term(Concept.UNKNOWN)

from collections.abc import Mapping

from rapidfuzz import process
from rapidfuzz.distance import OSA, Indel

MIN_CORRECTED_LENGTH = 3
MIN_LENGTH_FOR_ANY_EDIT = 5
MIN_LENGTH_FOR_TWO_EDITS = 9


def correct_typo(word: str, word_priorities: Mapping[str, int]) -> str:
    """Return the known word that `word` most likely misspells, or `word` if there is none."""
    if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
        return word
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(
        word, list(word_priorities), scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )
    # Among equally distant words, a missing or swapped letter is likelier than a wrong one.
    candidates = [
        (distance, not _has_all_letters(candidate, word), word_priorities[candidate], candidate)
        for candidate, distance, _ in matches
        if len(word) >= MIN_LENGTH_FOR_ANY_EDIT or _is_short_word_typo(word, candidate)
    ]
    return min(candidates)[-1] if candidates else word


def _has_all_letters(candidate: str, word: str) -> bool:
    return Indel.distance(sorted(word), sorted(candidate)) == len(candidate) - len(word)


def _is_short_word_typo(word: str, candidate: str) -> bool:
    """Most short words are one edit away from another real word, so fewer edits are accepted."""
    has_missing_letter = word[0] == candidate[0] and _has_all_letters(candidate, word)
    return has_missing_letter or set(word) == set(candidate)

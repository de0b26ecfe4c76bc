"""Corrects typos without turning another real word ("cancer") into a known one ("cancel")."""

from collections.abc import Mapping
from itertools import groupby

from rapidfuzz import process
from rapidfuzz.distance import OSA, Levenshtein

MIN_LENGTH_FOR_ONE_EDIT = 3
MIN_LENGTH_FOR_EXTRA_LETTER = 5
MIN_LENGTH_FOR_TWO_EDITS = 8
KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"]
VOWELS = "aeiou"
SIMILAR_SOUNDS = [VOWELS, "iy", "csxz", "ckq", "bv", "gj", "mn"]


def correct_typo(word: str, word_priorities: Mapping[str, int]) -> str:
    """Return the known word that `word` most likely misspells, or `word` if there is none."""
    if len(word) < MIN_LENGTH_FOR_ONE_EDIT or not word.isalpha():
        return word
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(
        word, list(word_priorities), scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )
    candidates = [
        (distance, set(word) != set(candidate), word_priorities[candidate], candidate)
        for candidate, distance, _ in matches
        if _is_plausible_typo(word, candidate)
    ]
    return min(candidates)[-1] if candidates else word


def _is_plausible_typo(word: str, candidate: str) -> bool:
    if sorted(word) == sorted(candidate) or _collapse_repeats(word) == _collapse_repeats(candidate):
        return True
    if word[0] != candidate[0] and not _are_confusable(word[0], candidate[0]):
        return False
    edits = Levenshtein.editops(word, candidate)
    if len(word) == MIN_LENGTH_FOR_ONE_EDIT:
        return all(edit.tag == "insert" and candidate[edit.dest_pos] in VOWELS for edit in edits)
    if len(candidate) < min(len(word), MIN_LENGTH_FOR_EXTRA_LETTER):
        return False
    return all(
        _are_confusable(word[edit.src_pos], candidate[edit.dest_pos])
        for edit in edits
        if edit.tag == "replace"
    )


def _collapse_repeats(word: str) -> str:
    return "".join(letter for letter, _ in groupby(word))


def _are_confusable(letter: str, other_letter: str) -> bool:
    pairs = (letter + other_letter, other_letter + letter)
    are_adjacent_keys = any(pair in row for row in KEYBOARD_ROWS for pair in pairs)
    return are_adjacent_keys or any(
        {letter, other_letter} <= set(group) for group in SIMILAR_SOUNDS
    )

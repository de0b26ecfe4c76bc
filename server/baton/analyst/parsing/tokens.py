import re
import unicodedata
from dataclasses import dataclass

from baton.core.text import fold_text

NUMERIC_DATE_PATTERN = re.compile(r"\d{1,4}([-./])\d{1,2}\1\d{1,4}|\d{1,2}/\d{1,4}", re.ASCII)
ORDINAL_SUFFIXES = "st|nd|rd|th|er|ro|ra|do|da|to|ta|o"
ORDINAL_NUMBER_PATTERN = re.compile(rf"(\d\d?)(?:{ORDINAL_SUFFIXES}|°)", re.ASCII)
# The "26" of "Dec '26" and "dez/26" is a year, not a day.
SHORT_YEAR_PATTERN = re.compile(r"(?<=[a-zA-Z])(?:/| ?['’])([2-9]\d)\b(?!/)", re.ASCII)
TOKEN_PATTERN = re.compile(
    rf"""
    {NUMERIC_DATE_PATTERN.pattern}
    | \d+(?:(?:{ORDINAL_SUFFIXES}|º)\b|°)?
    | (?<=\d)\s*[-–]\s*(?=\d|[^\W\d]+\s\d)  # A dash between two dates.
    | \s*[-–]\s*(?=\d\d?\s[^\W\d])  # The same, after a month's name.
    | [^\W\d_]+(?:['’][^\W\d_]+)?
    | [%&+<>]
    """,
    re.VERBOSE | re.IGNORECASE,
)


@dataclass(frozen=True)
class Token:
    # Lower case, without accents or apostrophes.
    word: str
    text: str
    is_proper_noun: bool = False


def tokenize_text(text: str) -> list[Token]:
    text = SHORT_YEAR_PATTERN.sub(r" 20\1", unicodedata.normalize("NFC", text))
    matches = TOKEN_PATTERN.finditer(text)
    return [
        Token(_normalize_word(match[0]), match[0].strip(), index > 0 and match[0].istitle())
        for index, match in enumerate(matches)
    ]


def _normalize_word(text: str) -> str:
    return re.sub(r"['’\s]", "", fold_text(text)).replace("–", "-")

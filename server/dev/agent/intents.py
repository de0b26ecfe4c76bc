"""Keyword matching that stands in for a language model."""

import re
import unicodedata
from datetime import date, timedelta
from enum import StrEnum
from pathlib import Path

from babel.dates import get_day_names

from baton.core.i18n import Language, TextCatalog

TEXTS = TextCatalog(Path(__file__).parent / "texts")
TIME_PATTERN = re.compile(r"\b(\d{1,2})(?:[:h](\d{2})?)? ?(am|pm)?\b")


class Intent(StrEnum):
    """In order of precedence. The catalog holds each one's `<intent>_pattern`."""

    PERSON = "person"
    REFUND = "refund"
    PAIN = "pain"
    CANCEL = "cancel"
    RESCHEDULE = "reschedule"
    PRICE = "price"
    DURATION = "duration"
    HOURS = "hours"
    ADDRESS = "address"
    INSURANCE = "insurance"
    BOOK = "book"
    THANKS = "thanks"
    GREETING = "greeting"
    AGREEMENT = "agreement"


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode().lower()


def find_pattern_language(
    name: str, text: str, preferred: Language | None = None
) -> Language | None:
    """Return a language whose `<name>_pattern` matches whole words of `text`."""
    for language in sorted(Language, key=lambda language: language != preferred):
        pattern = TEXTS.format_text(language, f"{name}_pattern")
        if re.search(rf"\b({pattern})\b", normalize_text(text)):
            return language
    return None


def detect_intent(text: str, current_language: Language) -> tuple[Intent | None, Language]:
    for intent in Intent:
        if language := find_pattern_language(intent, text, current_language):
            return intent, language
    return None, current_language


def parse_requested_date(text: str, today: date) -> date | None:
    if find_pattern_language("today", text):
        return today
    if find_pattern_language("tomorrow", text):
        return today + timedelta(days=1)
    words = re.findall(r"\w+", normalize_text(text))
    for language in Language:
        for weekday, name in get_day_names(locale=language.locale).items():
            if normalize_text(name).removesuffix("-feira") in words:
                return today + timedelta(days=(weekday - today.weekday()) % 7 or 7)
    return None


def parse_chosen_time(text: str, offered_times: list[str]) -> str | None:
    """Return the "HH:mm" that `text` names, as a time of day or as an option's number."""
    match = TIME_PATTERN.search(normalize_text(text))
    if match is None:
        return None
    hour, minute = int(match[1]), int(match[2] or 0)
    if match[0].strip().isdigit() and 1 <= hour <= len(offered_times):
        return offered_times[hour - 1]
    if match[3] == "pm" and hour < 12:
        hour += 12
    return f"{hour:02}:{minute:02}" if hour < 24 and minute < 60 else None

"""Parses typed working hours and durations. Each `ValueError` message is shown under the field."""

import re
from datetime import time
from itertools import pairwise

TimeRange = tuple[time, time]

CLOSED_WORDS = {"", "-", "closed", "off"}
RANGE_LIST_SEPARATOR = re.compile(r"[,;/&]|\band\b")
RANGE_SEPARATOR = re.compile(r"[-–—]|\bto\b")
TIME_PATTERN = re.compile(r"(?P<hour>\d{1,2})(?:[:.h]?(?P<minute>\d{2}))?h?\s*(?P<period>am|pm)?")
DURATION_PATTERN = re.compile(
    r"(?:(?P<hours>\d{1,3}(?:\.\d{1,2})?)\s*(?:hours?|hrs?|h|:))?\s*"
    r"(?:(?P<minutes>\d{1,5})\s*(?:minutes?|mins?|m)?)?"
)
# "2-6" more likely means the afternoon than 02:00 to 06:00.
AMBIGUOUS_START_PATTERN = re.compile(r"[1-5](?:[:.]\d{2})?")


def parse_time(text: str) -> time:
    error = ValueError(f"“{text}” is not a time between 00:00 and 23:59.")
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise error
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if hour > (12 if match["period"] else 23) or minute > 59:
        raise error
    if match["period"]:
        hour = hour % 12 + (12 if match["period"] == "pm" else 0)
    return time(hour, minute)


def parse_time_range(text: str) -> TimeRange:
    parts = [part.strip() for part in RANGE_SEPARATOR.split(text)]
    if len(parts) != 2 or not all(parts):
        raise ValueError("Write a start and an end for each period, like 09:00-12:00, 13:00-18:00.")
    start, end = parse_time(parts[0]), parse_time(parts[1])
    if AMBIGUOUS_START_PATTERN.fullmatch(parts[0]):
        pm_start = start.replace(hour=start.hour + 12)
        raise ValueError(
            f"“{parts[0]}” could be {start:%H:%M} or {pm_start:%H:%M}. Write the one you mean."
        )
    if end <= start:
        raise ValueError(f"{end:%H:%M} is not after {start:%H:%M}. Use 24-hour times, like 17:00.")
    return start, end


def parse_time_ranges(text: str) -> list[TimeRange]:
    """Parse one day's hours, such as `9-12, 13h-18h30` or `9am to 5pm`."""
    text = text.strip().lower()
    if text in CLOSED_WORDS:
        return []
    parts = filter(str.strip, RANGE_LIST_SEPARATOR.split(text))
    time_ranges = sorted(parse_time_range(part) for part in parts)
    for (_, previous_end), (start, _) in pairwise(time_ranges):
        if start < previous_end:
            raise ValueError(f"Two periods overlap at {start:%H:%M}.")
    return time_ranges


def parse_duration_minutes(text: str) -> int:
    """Parse a duration such as `45`, `45 min`, `1h30`, `1:30` or `1,5 h`."""
    match = DURATION_PATTERN.fullmatch(text.strip().lower().replace(",", "."))
    if match is None or not match[0]:
        raise ValueError("Enter a duration like 45 or 1h30.")
    return round(float(match["hours"] or 0) * 60) + int(match["minutes"] or 0)

"""Half-open intervals of UTC instants."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from baton.core.clock import get_day_end, get_day_start


@dataclass(frozen=True, order=True)
class Interval:
    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def build_date_interval(first_date: date, last_date: date, timezone: ZoneInfo) -> Interval:
    """Return the interval that covers the local dates, both inclusive."""
    return Interval(get_day_start(first_date, timezone), get_day_end(last_date, timezone))


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return sorted intervals in which overlapping and adjacent ones are joined."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged

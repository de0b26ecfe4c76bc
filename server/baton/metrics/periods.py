"""Date ranges in the business's timezone, and the rule for comparing them."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from baton.core.clock import get_day_end, get_day_start

ONE_DAY = timedelta(days=1)


class CalendarUnit(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    QUARTER = auto()
    SEMESTER = auto()
    YEAR = auto()


MONTH_COUNTS = {
    CalendarUnit.MONTH: 1,
    CalendarUnit.QUARTER: 3,
    CalendarUnit.SEMESTER: 6,
    CalendarUnit.YEAR: 12,
}


@dataclass(frozen=True)
class Interval:
    """The instants from `start`, inclusive, to `end`, exclusive."""

    start: datetime
    end: datetime


@dataclass(frozen=True)
class Period:
    """An inclusive range of local dates.

    `unit` is set when the period is one calendar unit, its beginning or its end. `cutoff_time`
    ends the period during `last_day`. `after_time`, exclusive, starts it during `first_day`.
    """

    first_day: date
    last_day: date
    unit: CalendarUnit | None = None
    cutoff_time: time | None = None
    after_time: time | None = None

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=index) for index in range(self.day_count)]

    def truncate_to(self, day: date) -> "Period":
        return replace(self, last_day=min(self.last_day, day))

    def start_after(self, local_time: datetime) -> "Period":
        return replace(self, first_day=local_time.date(), after_time=local_time.time())

    def end_at(self, local_time: datetime) -> "Period":
        return replace(self, last_day=local_time.date(), cutoff_time=local_time.time())

    def to_interval(self, timezone: ZoneInfo) -> Interval:
        start = get_day_start(self.first_day, timezone)
        if self.after_time is not None:
            excluded_time = datetime.combine(self.first_day, self.after_time, timezone)
            start = excluded_time.astimezone(UTC) + timedelta.resolution
        if self.cutoff_time is None:
            return Interval(start, get_day_end(self.last_day, timezone))
        return Interval(start, datetime.combine(self.last_day, self.cutoff_time, timezone))


def add_units(day: date, unit: CalendarUnit, count: int) -> date:
    if unit is CalendarUnit.DAY:
        return day + timedelta(days=count)
    if unit is CalendarUnit.WEEK:
        return day + timedelta(weeks=count)
    return day + relativedelta(months=count * MONTH_COUNTS[unit])


def get_calendar_period(day: date, unit: CalendarUnit, offset: int = 0) -> Period:
    """Return the whole `unit` that contains `day`, moved by `offset` units."""
    if unit is CalendarUnit.DAY:
        unit_start = day
    elif unit is CalendarUnit.WEEK:
        unit_start = day - timedelta(days=day.weekday())
    else:
        unit_start = day.replace(month=day.month - (day.month - 1) % MONTH_COUNTS[unit], day=1)
    first_day = add_units(unit_start, unit, offset)
    return Period(first_day, add_units(first_day, unit, 1) - ONE_DAY, unit)


def get_trailing_period(last_day: date, day_count: int) -> Period:
    return Period(last_day - timedelta(days=day_count - 1), last_day)


def get_previous_period(period: Period) -> Period:
    """Return the whole calendar unit before `period`, or as many days as `period` has."""
    if period.unit is None:
        return get_trailing_period(period.first_day - ONE_DAY, period.day_count)
    return get_calendar_period(period.first_day, period.unit, offset=-1)


def get_comparison_period(period: Period, local_now: datetime) -> Period:
    """Return the previous period, cut to the same elapsed part if `period` is in progress."""
    previous = get_previous_period(period)
    matching_day = previous.first_day + timedelta(days=period.day_count - 1)
    if period.last_day != local_now.date() or matching_day > previous.last_day:
        return previous
    return replace(previous, last_day=matching_day, cutoff_time=local_now.time())

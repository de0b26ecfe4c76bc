"""The current time, and conversion between instants and a timezone's local time."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from baton.core.errors import InvalidInputError


class NonexistentLocalTimeError(InvalidInputError):
    code = "nonexistent_local_time"


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(timezone: ZoneInfo) -> date:
    return datetime.now(timezone).date()


def convert_local_time(local_date: date, local_time: time, timezone: ZoneInfo) -> datetime:
    """Return the UTC instant. A repeated local time resolves to its first occurrence."""
    instant = datetime.combine(local_date, local_time, timezone).astimezone(UTC)
    if instant.astimezone(timezone).time() != local_time:
        raise NonexistentLocalTimeError(f"{local_date} {local_time} does not exist in {timezone}")
    return instant


def get_day_start(local_date: date, timezone: ZoneInfo) -> datetime:
    """Return the first UTC instant of `local_date`, also when a DST change skips midnight."""
    return datetime.combine(local_date, time.min, timezone).astimezone(UTC)


def get_day_end(local_date: date, timezone: ZoneInfo) -> datetime:
    """Return the exclusive UTC end of `local_date`."""
    return get_day_start(local_date + timedelta(days=1), timezone)

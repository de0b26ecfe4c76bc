"""The frozen time at which every test starts: Wednesday 2027-02-10, 08:00 in São Paulo."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

TIMEZONE = ZoneInfo("America/Sao_Paulo")
TODAY = date(2027, 2, 10)


def parse_local_time(local_time, local_date=TODAY):
    """Return the UTC instant of `local_time` ("HH:mm") in the test business's timezone."""
    return datetime.combine(local_date, time.fromisoformat(local_time), TIMEZONE).astimezone(UTC)


NOW = parse_local_time("08:00")

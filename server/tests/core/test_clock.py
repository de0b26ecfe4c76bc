from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from baton.core.clock import (
    NonexistentLocalTimeError,
    convert_local_time,
    get_day_end,
    get_day_start,
)

NEW_YORK = ZoneInfo("America/New_York")


def test_convert_local_time_rejects_time_skipped_by_dst():
    with pytest.raises(NonexistentLocalTimeError):
        convert_local_time(date(2027, 3, 14), time(2, 30), NEW_YORK)


def test_convert_local_time_takes_first_occurrence_of_repeated_time():
    instant = convert_local_time(date(2027, 11, 7), time(1, 30), NEW_YORK)

    assert instant == datetime(2027, 11, 7, 5, 30, tzinfo=UTC)


def test_day_has_23_hours_when_dst_skips_midnight():
    dst_date, santiago = date(2027, 9, 5), ZoneInfo("America/Santiago")

    duration = get_day_end(dst_date, santiago) - get_day_start(dst_date, santiago)

    assert duration == timedelta(hours=23)

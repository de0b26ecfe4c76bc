from datetime import date, datetime, time

from hypothesis import given
from hypothesis import strategies as st

from baton.metrics.periods import (
    ONE_DAY,
    CalendarUnit,
    Period,
    get_calendar_period,
    get_comparison_period,
    get_previous_period,
    get_trailing_period,
)
from tests.support.clock import NOW, TIMEZONE, TODAY

LOCAL_NOW = NOW.astimezone(TIMEZONE)
MONTH = CalendarUnit.MONTH


def test_week_starts_on_monday():
    week = get_calendar_period(date(2027, 2, 14), CalendarUnit.WEEK)

    assert (week.first_day, week.last_day) == (date(2027, 2, 8), date(2027, 2, 14))


def test_trailing_period_includes_its_last_day():
    assert get_trailing_period(TODAY, 7) == Period(date(2027, 2, 4), TODAY)


def test_partial_month_is_compared_with_the_same_elapsed_part():
    period = get_calendar_period(TODAY, MONTH).truncate_to(TODAY)

    assert get_comparison_period(period, LOCAL_NOW) == Period(
        date(2027, 1, 1), date(2027, 1, 10), MONTH, cutoff_time=time(8)
    )


def test_finished_month_is_compared_with_the_whole_previous_month():
    period = get_calendar_period(date(2026, 11, 5), MONTH)

    assert get_comparison_period(period, LOCAL_NOW) == Period(
        date(2026, 10, 1), date(2026, 10, 31), MONTH
    )


def test_comparison_does_not_extend_past_a_shorter_month():
    local_now = datetime(2027, 3, 30, 9, tzinfo=TIMEZONE)
    period = get_calendar_period(local_now.date(), MONTH).truncate_to(local_now.date())

    assert get_comparison_period(period, local_now) == Period(
        date(2027, 2, 1), date(2027, 2, 28), MONTH
    )


@given(day=st.dates(date(2000, 1, 1), date(2100, 1, 1)), unit=st.sampled_from(CalendarUnit))
def test_calendar_periods_have_no_gap_or_overlap(day, unit):
    period = get_calendar_period(day, unit)

    assert period.first_day <= day <= period.last_day
    assert get_previous_period(period).last_day + ONE_DAY == period.first_day

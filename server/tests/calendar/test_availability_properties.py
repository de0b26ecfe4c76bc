from datetime import date, time, timedelta

from hypothesis import example, given, settings
from hypothesis import strategies as st

from baton.calendar.intervals import Interval, merge_intervals
from baton.core.clock import get_day_start
from baton.professionals.models import WorkInterval
from tests.support.bookings import TimeBlockFactory, get_free_start_times, post_booking
from tests.support.clock import NOW, TODAY
from tests.support.factories import BookingFactory, ProfessionalFactory

SKIPPED_HOUR_DAY = ("America/New_York", date(2027, 3, 14))
REPEATED_HOUR_DAY = ("America/New_York", date(2027, 11, 7))
SKIPPED_MIDNIGHT_DAY = ("America/Santiago", date(2027, 9, 5))

zoned_dates = st.sampled_from(
    [("America/Sao_Paulo", TODAY), SKIPPED_HOUR_DAY, REPEATED_HOUR_DAY, SKIPPED_MIDNIGHT_DAY]
)
# Start and end in minutes after midnight. The first four hours contain every DST transition.
minute_ranges = st.lists(st.integers(0, 240), min_size=2, max_size=2, unique=True).map(sorted)


def build_interval(origin, minute_range):
    return Interval(*(origin + timedelta(minutes=minute) for minute in minute_range))


def build_work_interval(local_date, minute_range):
    start, end = (time(*divmod(minute, 60)) for minute in minute_range)
    return WorkInterval(weekday=local_date.isoweekday(), start=start, end=end)


@settings(max_examples=30)
@given(
    zoned_dates,
    st.lists(minute_ranges, min_size=2, max_size=3),
    minute_ranges,
    minute_ranges,
    st.integers(5, 45),
)
@example(SKIPPED_HOUR_DAY, [[0, 150], [150, 240]], [0, 20], [30, 40], 30)
@example(REPEATED_HOUR_DAY, [[30, 180]], [60, 100], [0, 40], 30)
def test_every_offered_free_time_can_be_booked(
    staff_client, business, zoned_date, work_ranges, booked_range, blocked_range, duration_minutes
):
    business.timezone, local_date = zoned_date
    work_hours = [build_work_interval(local_date, work_range) for work_range in work_ranges]
    professional = ProfessionalFactory(business=business, work_hours=work_hours)
    day_start = get_day_start(local_date, business.zone_info)
    booked = build_interval(day_start, booked_range)
    blocked = build_interval(day_start, blocked_range)
    BookingFactory(professional=professional, start=booked.start, end=booked.end)
    TimeBlockFactory(professional=professional, start=blocked.start, end=blocked.end)
    slot = {"date": local_date.isoformat(), "durationMinutes": duration_minutes}

    for start_time in get_free_start_times(staff_client, professional, **slot):
        response = post_booking(staff_client, professional, start_time, **slot)

        assert response.status_code == 201, response.json
        staff_client.post(f"/api/v1/bookings/{response.json['id']}/cancel", json={})


@given(minute_ranges, minute_ranges)
def test_intervals_overlap_exactly_when_they_share_a_minute(first_range, second_range):
    shared_minutes = set(range(*first_range)) & set(range(*second_range))

    overlaps = build_interval(NOW, first_range).overlaps(build_interval(NOW, second_range))

    assert overlaps == bool(shared_minutes)


@given(st.lists(minute_ranges))
def test_merged_intervals_cover_each_minute_once(ranges):
    covered_minutes = {minute for minute_range in ranges for minute in range(*minute_range)}

    merged = merge_intervals(build_interval(NOW, minute_range) for minute_range in ranges)

    total_duration = sum((interval.duration for interval in merged), timedelta())
    assert total_duration == timedelta(minutes=len(covered_minutes))

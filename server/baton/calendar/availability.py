"""A professional's working hours and free start times."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from baton.calendar.intervals import Interval, build_date_interval, merge_intervals
from baton.calendar.queries import get_busy_intervals
from baton.calendar.schemas import AvailabilityQuery, FreeTimeSchema
from baton.core.clock import get_current_time
from baton.core.database import get_business_entity
from baton.professionals.models import Professional

FREE_TIME_STEP = timedelta(minutes=15)
NEAREST_FREE_TIME_COUNT = 4
NEAREST_FREE_TIME_RANGE = timedelta(days=7)


def get_work_intervals(professional: Professional, local_date: date) -> list[Interval]:
    timezone = professional.business.zone_info
    return merge_intervals(
        Interval(
            datetime.combine(local_date, hours.start, timezone).astimezone(UTC),
            datetime.combine(local_date, hours.end, timezone).astimezone(UTC),
        )
        for hours in professional.work_hours
        if hours.weekday == local_date.isoweekday()
    )


def is_within_work_hours(professional: Professional, slot: Interval) -> bool:
    local_date = slot.start.astimezone(professional.business.zone_info).date()
    return any(interval.contains(slot) for interval in get_work_intervals(professional, local_date))


def compute_free_starts(
    work_interval: Interval, busy_intervals: list[Interval], duration: timedelta
) -> list[datetime]:
    """Return the sorted starts at which `duration` fits into `work_interval`."""
    conflicts = [interval for interval in busy_intervals if interval.overlaps(work_interval)]
    step_count = work_interval.duration // FREE_TIME_STEP
    starts = {work_interval.start + index * FREE_TIME_STEP for index in range(step_count + 1)}
    # Offering the end of a busy interval avoids an unusable gap after it.
    starts.update(conflict.end for conflict in conflicts)
    slots = (Interval(start, start + duration) for start in sorted(starts))
    return [
        slot.start
        for slot in slots
        if work_interval.contains(slot) and not any(map(slot.overlaps, conflicts))
    ]


def get_free_times(
    professional: Professional,
    first_date: date,
    last_date: date,
    duration: timedelta,
    excluded_booking_id: UUID | None,
) -> list[FreeTimeSchema]:
    """Return the future start times that can be booked on the local dates, both inclusive."""
    if not professional.active:
        return []
    timezone = professional.business.zone_info
    date_interval = build_date_interval(first_date, last_date, timezone)
    busy_intervals = get_busy_intervals(professional, date_interval, excluded_booking_id)
    starts: list[datetime] = []
    for day_index in range((last_date - first_date).days + 1):
        for interval in get_work_intervals(professional, first_date + timedelta(days=day_index)):
            starts += compute_free_starts(interval, busy_intervals, duration)

    now = get_current_time()
    local_starts = [start.astimezone(timezone) for start in starts if start >= now]
    return [
        FreeTimeSchema(date=start.date(), start_time=start.time(), start=start.astimezone(UTC))
        for start in local_starts
        # A request cannot address the second occurrence of a local time that DST repeats.
        if start.fold == 0
    ]


def get_availability(business_id: UUID, query: AvailabilityQuery) -> list[FreeTimeSchema]:
    professional = get_business_entity(Professional, business_id, query.professional_id)
    duration = timedelta(minutes=query.duration_minutes)
    return get_free_times(
        professional, query.date, query.end_date or query.date, duration, query.excluded_booking_id
    )


def get_nearest_free_times(
    professional: Professional, slot: Interval, excluded_booking_id: UUID | None
) -> list[FreeTimeSchema]:
    """Return the free times closest to `slot`, from its date on, in chronological order."""
    first_date = slot.start.astimezone(professional.business.zone_info).date()
    last_date = first_date + NEAREST_FREE_TIME_RANGE
    free_times = get_free_times(
        professional, first_date, last_date, slot.duration, excluded_booking_id
    )
    free_times.sort(key=lambda free_time: abs(free_time.start - slot.start))
    return sorted(free_times[:NEAREST_FREE_TIME_COUNT], key=lambda free_time: free_time.start)

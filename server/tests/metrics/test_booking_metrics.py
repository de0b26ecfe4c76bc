from datetime import timedelta

import pytest

from baton.bookings.models import ActorKind, BookingStatus
from baton.metrics.periods import Period
from baton.metrics.queries import count_metric, measure_metric
from baton.metrics.types import Dimension, Metric
from tests.support.clock import TODAY, parse_local_time
from tests.support.factories import BookingFactory

TODAY_PERIOD = Period(TODAY, TODAY)
LATE_TODAY = parse_local_time("23:30")
LATE_YESTERDAY = LATE_TODAY - timedelta(days=1)


def create_bookings(business, count=1, **values):
    return BookingFactory.create_batch(count, professional__business=business, **values)


def test_created_booking_count_uses_the_creation_time(business):
    create_bookings(business, 2, created_at=LATE_TODAY, start=LATE_TODAY + timedelta(days=3))
    create_bookings(business, created_at=LATE_YESTERDAY, start=LATE_TODAY)

    assert count_metric(business, Metric.CREATED_BOOKING_COUNT, TODAY_PERIOD) == 2


def test_scheduled_booking_count_uses_the_start(business):
    create_bookings(business, 2, created_at=LATE_YESTERDAY, start=LATE_TODAY)
    create_bookings(business, start=LATE_TODAY + timedelta(minutes=30))

    assert count_metric(business, Metric.SCHEDULED_BOOKING_COUNT, TODAY_PERIOD) == 2


@pytest.mark.parametrize("metric", [Metric.CREATED_BOOKING_COUNT, Metric.SCHEDULED_BOOKING_COUNT])
def test_booking_counts_exclude_only_cancelled_bookings(business, metric):
    for status in BookingStatus:
        create_bookings(business, status=status)

    assert count_metric(business, metric, TODAY_PERIOD) == 3


@pytest.mark.parametrize(
    ("metric", "status"),
    [
        (Metric.ATTENDED_BOOKING_COUNT, BookingStatus.ATTENDED),
        (Metric.NO_SHOW_COUNT, BookingStatus.NO_SHOW),
    ],
)
def test_attendance_counts_use_the_start(business, metric, status):
    create_bookings(business, 2, status=status, created_at=LATE_YESTERDAY, start=LATE_TODAY)
    create_bookings(business, status=status, start=LATE_YESTERDAY)
    create_bookings(business, start=LATE_TODAY)

    assert count_metric(business, metric, TODAY_PERIOD) == 2


def test_no_show_rate_ignores_unmarked_and_cancelled_bookings(business):
    create_bookings(business, 3, status=BookingStatus.ATTENDED)
    create_bookings(business, status=BookingStatus.NO_SHOW)
    create_bookings(business, status=BookingStatus.SCHEDULED)
    create_bookings(business, status=BookingStatus.CANCELLED)

    assert measure_metric(business, Metric.NO_SHOW_RATE, TODAY_PERIOD).value == 0.25


def test_cancellation_count_uses_the_cancellation_time(business):
    cancelled = BookingStatus.CANCELLED
    create_bookings(business, 2, status=cancelled, cancelled_at=LATE_TODAY, start=LATE_YESTERDAY)
    create_bookings(business, status=cancelled, cancelled_at=LATE_YESTERDAY, start=LATE_TODAY)

    assert count_metric(business, Metric.CANCELLATION_COUNT, TODAY_PERIOD) == 2


def test_filters_are_combined(business):
    create_bookings(business, 2, created_by=ActorKind.AGENT, service="Cleaning")
    create_bookings(business, created_by=ActorKind.AGENT)
    create_bookings(business, service="Cleaning")
    filters = {Dimension.CREATOR: (ActorKind.AGENT,), Dimension.SERVICE: ("Cleaning",)}

    assert count_metric(business, Metric.CREATED_BOOKING_COUNT, TODAY_PERIOD, filters) == 2

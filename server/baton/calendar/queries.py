"""Bookings and time blocks that overlap an interval."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from baton.bookings.models import MAX_BOOKING_DURATION, Booking, BookingStatus
from baton.bookings.queries import select_bookings
from baton.calendar.intervals import Interval
from baton.calendar.models import TimeBlock
from baton.core.database import db
from baton.professionals.models import Professional


def build_booking_overlap_condition(business_id: UUID, interval: Interval) -> ColumnElement[bool]:
    return and_(
        Booking.business_id == business_id,
        # Redundant for the result, but it bounds the scan of the index on `start`.
        Booking.start > interval.start - MAX_BOOKING_DURATION,
        Booking.start < interval.end,
        Booking.end > interval.start,
    )


def build_booking_conflict_condition(
    professional: Professional, interval: Interval
) -> ColumnElement[bool]:
    return and_(
        build_booking_overlap_condition(professional.business_id, interval),
        Booking.professional_id == professional.id,
        Booking.status != BookingStatus.CANCELLED,
    )


def build_block_overlap_condition(business_id: UUID, interval: Interval) -> ColumnElement[bool]:
    return and_(
        TimeBlock.business_id == business_id,
        TimeBlock.start < interval.end,
        TimeBlock.end > interval.start,
    )


def get_overlapping_bookings(business_id: UUID, interval: Interval) -> Sequence[Booking]:
    """Return the bookings of every professional, including cancelled ones."""
    condition = build_booking_overlap_condition(business_id, interval)
    return db.session.scalars(select_bookings(condition)).all()


def get_overlapping_time_blocks(business_id: UUID, interval: Interval) -> Sequence[TimeBlock]:
    return db.session.scalars(
        select(TimeBlock)
        .where(build_block_overlap_condition(business_id, interval))
        .order_by(TimeBlock.start, TimeBlock.id)
    ).all()


def get_conflicting_bookings(professional: Professional, interval: Interval) -> Sequence[Booking]:
    condition = build_booking_conflict_condition(professional, interval)
    return db.session.scalars(select_bookings(condition)).all()


def get_busy_intervals(
    professional: Professional, interval: Interval, excluded_booking_id: UUID | None
) -> list[Interval]:
    """Return the professional's booked and blocked intervals that overlap `interval`."""
    booked = select(Booking.start, Booking.end).where(
        build_booking_conflict_condition(professional, interval)
    )
    if excluded_booking_id is not None:
        booked = booked.where(Booking.id != excluded_booking_id)
    blocked = select(TimeBlock.start, TimeBlock.end).where(
        build_block_overlap_condition(professional.business_id, interval),
        TimeBlock.professional_id == professional.id,
    )
    return [Interval(start, end) for start, end in db.session.execute(booked.union_all(blocked))]

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from baton.businesses.models import Business
from baton.calendar.errors import EndNotAfterStartError, TimeBlockConflictError
from baton.calendar.intervals import Interval, build_date_interval
from baton.calendar.models import TimeBlock
from baton.calendar.queries import get_conflicting_bookings
from baton.calendar.schemas import TimeBlockInput, TimeBlockSchema
from baton.core.clock import convert_local_time
from baton.core.database import db, get_business_entity
from baton.core.errors import InvalidInputError
from baton.core.realtime import publish_event
from baton.professionals.models import Professional


def build_block_interval(block_input: TimeBlockInput, timezone: ZoneInfo) -> Interval:
    end_date = block_input.end_date or block_input.date
    if block_input.all_day:
        return build_date_interval(block_input.date, end_date, timezone)
    if block_input.start_time is None or block_input.end_time is None:
        raise InvalidInputError("startTime and endTime are required unless allDay is true")
    return Interval(
        convert_local_time(block_input.date, block_input.start_time, timezone),
        convert_local_time(end_date, block_input.end_time, timezone),
    )


def create_time_block(business: Business, block_input: TimeBlockInput) -> TimeBlock:
    """Create the block. A repeated request returns the existing identical block."""
    interval = build_block_interval(block_input, business.zone_info)
    if interval.end <= interval.start:
        raise EndNotAfterStartError(interval)
    # The row lock serializes all writes to the professional's calendar.
    professional = get_business_entity(
        Professional, business.id, block_input.professional_id, for_update=True
    )
    if bookings := get_conflicting_bookings(professional, interval):
        raise TimeBlockConflictError(bookings)

    values = {
        "business_id": business.id,
        "professional_id": professional.id,
        "start": interval.start,
        "end": interval.end,
        "note": block_input.note or None,
    }
    if identical_block := db.session.scalar(select(TimeBlock).filter_by(**values)):
        return identical_block
    time_block = TimeBlock(**values)
    db.session.add(time_block)
    db.session.flush()
    publish_event(business.id, "time_block.updated", TimeBlockSchema.model_validate(time_block))
    return time_block


def delete_time_block(business: Business, time_block_id: UUID) -> None:
    time_block = get_business_entity(TimeBlock, business.id, time_block_id, for_update=True)
    db.session.delete(time_block)
    publish_event(business.id, "time_block.deleted", TimeBlockSchema.model_validate(time_block))

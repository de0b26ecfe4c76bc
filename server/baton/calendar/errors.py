from collections.abc import Sequence

from baton.bookings.models import Booking
from baton.bookings.schemas import BookingSchema
from baton.calendar.intervals import Interval
from baton.core.errors import ConflictError, InvalidInputError


class EndNotAfterStartError(InvalidInputError):
    code = "end_not_after_start"

    def __init__(self, interval: Interval) -> None:
        super().__init__(f"end ({interval.end}) must be after start ({interval.start})")


class TimeBlockConflictError(ConflictError):
    code = "time_block_conflict"

    def __init__(self, bookings: Sequence[Booking]) -> None:
        schemas = [BookingSchema.model_validate(booking) for booking in bookings]
        super().__init__(
            "the time block overlaps the bookings in details.bookings",
            {"bookings": [schema.model_dump(mode="json") for schema in schemas]},
        )

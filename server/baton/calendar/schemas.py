from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from baton.bookings.schemas import BookingSchema, DurationMinutes
from baton.core.schemas import LocalDate, LocalTime, RequestSchema, ResponseSchema

MAX_CALENDAR_DAYS = 62
MAX_TIME_BLOCK_DAYS = 366


def validate_date_range(first_date: date, last_date: date, max_day_count: int) -> None:
    if not 0 <= (last_date - first_date).days < max_day_count:
        raise ValueError(
            f"the range {first_date} to {last_date} must cover 1 to {max_day_count} days"
        )


class CalendarQuery(RequestSchema):
    """Local dates, both inclusive."""

    first_date: LocalDate = Field(alias="from")
    last_date: LocalDate = Field(alias="to")

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        validate_date_range(self.first_date, self.last_date, MAX_CALENDAR_DAYS)
        return self


class AvailabilityQuery(RequestSchema):
    professional_id: UUID
    date: LocalDate
    end_date: LocalDate | None = None
    duration_minutes: DurationMinutes
    # The booking being rescheduled, whose own interval counts as free.
    excluded_booking_id: UUID | None = None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        validate_date_range(self.date, self.end_date or self.date, MAX_CALENDAR_DAYS)
        return self


class TimeBlockInput(RequestSchema):
    """One continuous block, from `date` at `startTime` to `endDate` at `endTime`.

    `endDate` defaults to `date`. `allDay` blocks the dates entirely and needs no times.
    """

    professional_id: UUID
    date: LocalDate
    end_date: LocalDate | None = None
    all_day: bool = False
    start_time: LocalTime | None = None
    end_time: LocalTime | None = None
    note: str | None = Field(default=None, max_length=500)

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        validate_date_range(self.date, self.end_date or self.date, MAX_TIME_BLOCK_DAYS)
        return self


class TimeBlockSchema(ResponseSchema):
    id: UUID
    professional_id: UUID
    start: datetime
    end: datetime
    note: str | None


class CalendarSchema(ResponseSchema):
    bookings: list[BookingSchema]
    time_blocks: list[TimeBlockSchema]


class FreeTimeSchema(ResponseSchema):
    date: date
    start_time: LocalTime
    start: datetime


class FreeTimeList(ResponseSchema):
    items: list[FreeTimeSchema]
    next_cursor: str | None = None

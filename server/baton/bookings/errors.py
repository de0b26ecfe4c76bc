from datetime import datetime

from baton.bookings.models import Booking
from baton.calendar.intervals import Interval
from baton.calendar.schemas import FreeTimeSchema
from baton.core.errors import ConflictError, InvalidInputError
from baton.professionals.models import Professional


class SlotTakenError(ConflictError):
    code = "slot_taken"

    def __init__(self, free_times: list[FreeTimeSchema]) -> None:
        super().__init__(
            "Slot taken",
            {"freeTimes": [free_time.model_dump(mode="json") for free_time in free_times]},
        )


class OutsideWorkingHoursError(ConflictError):
    code = "outside_working_hours"

    def __init__(self, slot: Interval) -> None:
        super().__init__(f"{slot.start} to {slot.end} is outside the professional's workHours")


class ProfessionalInactiveError(ConflictError):
    code = "professional_inactive"

    def __init__(self, professional: Professional) -> None:
        super().__init__(f"professional {professional.id} is not active")


class StartInPastError(InvalidInputError):
    code = "start_in_past"

    def __init__(self, start: datetime, earliest_start: datetime) -> None:
        super().__init__(f"start ({start}) must be at or after {earliest_start}")


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"

    def __init__(self) -> None:
        super().__init__("idempotencyKey has already created a booking with different values")


class InvalidBookingStatusError(ConflictError):
    code = "invalid_booking_status"

    def __init__(self, booking: Booking) -> None:
        super().__init__(
            f"the operation is not allowed on a booking with status {booking.status}",
            {"status": booking.status.value},
        )


class BookingNotStartedError(ConflictError):
    code = "booking_not_started"

    def __init__(self, booking: Booking) -> None:
        super().__init__(f"attendance cannot be marked before start ({booking.start})")


class BookingAlreadyStartedError(ConflictError):
    code = "booking_already_started"

    def __init__(self, booking: Booking) -> None:
        super().__init__(f"the agent cannot change a booking after its start ({booking.start})")

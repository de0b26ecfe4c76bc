"""The demo clinic's calendar, filled from one-hour slots so that no bookings overlap."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from baton.bookings.models import (
    ActorKind,
    Booking,
    BookingChange,
    BookingChangeKind,
    BookingStatus,
)
from baton.calendar.models import TimeBlock
from baton.channels.models import Channel
from baton.clients.models import Client
from baton.core.clock import convert_local_time, get_current_date, get_current_time
from baton.core.database import db
from baton.professionals.models import Professional
from dev.seed.clinic import HISTORY_DAY_COUNT, MONDAY_TO_SATURDAY, DemoClinic

FUTURE_DAY_COUNT = 21
SLOT_HOURS = [8, 9, 10, 11, 13, 14, 15, 16, 17]
LUNCH_HOUR = 12
REGULAR_CLIENT_COUNT = 120
STAFF_BOOKING_SHARE = 0.35
# More recent bookings stay unmarked, so that Today has some to mark.
ATTENDANCE_DELAY = timedelta(hours=2)
OUTCOME_WEIGHTS = {BookingStatus.ATTENDED: 85, BookingStatus.NO_SHOW: 8, BookingStatus.CANCELLED: 7}


@dataclass(frozen=True)
class Slot:
    professional: Professional
    start: datetime


class DemoSchedule:
    def __init__(self, clinic: DemoClinic) -> None:
        self.clinic = clinic
        today = get_current_date(clinic.business.zone_info)
        day_offsets = range(-HISTORY_DAY_COUNT, FUTURE_DAY_COUNT)
        dates = [today + timedelta(days=day_offset) for day_offset in day_offsets]
        self.work_dates = [day for day in dates if day.isoweekday() in MONDAY_TO_SATURDAY]
        self.free_slots = [
            Slot(professional, self.get_hour_start(work_date, hour))
            for work_date in self.work_dates
            for hour in SLOT_HOURS
            for professional in clinic.professionals
        ]

    def get_hour_start(self, local_date: date, hour: int) -> datetime:
        return convert_local_time(local_date, time(hour), self.clinic.business.zone_info)

    def create_lunch_blocks(self) -> None:
        db.session.add_all(
            TimeBlock(
                business_id=self.clinic.business.id,
                professional=self.clinic.professionals[0],
                start=self.get_hour_start(work_date, LUNCH_HOUR),
                end=self.get_hour_start(work_date, LUNCH_HOUR + 1),
                note="Lunch",
            )
            for work_date in self.work_dates
        )

    def create_upcoming_booking(
        self, client: Client, channel: Channel | None, created_at: datetime
    ) -> Booking:
        earliest_start = created_at + timedelta(days=1)
        latest_start = created_at + timedelta(days=7)
        slots = [slot for slot in self.free_slots if earliest_start < slot.start < latest_start]
        return self.create_booking(client, self.clinic.random.choice(slots), created_at, channel)

    def create_staff_bookings(self) -> None:
        random, now = self.clinic.random, get_current_time()
        clients = [
            self.clinic.create_client(now - timedelta(days=random.randint(100, 400)))
            for _ in range(REGULAR_CLIENT_COUNT)
        ]
        booking_count = round(len(self.free_slots) * STAFF_BOOKING_SHARE)
        for slot in random.sample(self.free_slots, booking_count):
            created_at = slot.start - timedelta(days=random.randint(1, FUTURE_DAY_COUNT))
            if created_at < now:
                self.create_booking(random.choice(clients), slot, created_at, channel=None)

    def create_booking(
        self, client: Client, slot: Slot, created_at: datetime, channel: Channel | None
    ) -> Booking:
        """With a `channel` the agent is the creator, without one the staff user."""
        self.free_slots.remove(slot)
        service = self.clinic.random.choice(self.clinic.services)
        booking = Booking(
            business=self.clinic.business,
            professional=slot.professional,
            client=client,
            service=service.name,
            start=slot.start,
            end=slot.start + timedelta(minutes=service.duration_minutes),
            created_by=ActorKind.AGENT if channel else ActorKind.STAFF,
            created_by_user_id=None if channel else self.clinic.staff.id,
            created_at=created_at,
        )
        db.session.add(
            BookingChange(
                booking=booking,
                kind=BookingChangeKind.CREATED,
                actor=booking.created_by,
                user_id=booking.created_by_user_id,
                channel=channel,
                created_at=created_at,
            )
        )
        if booking.start < get_current_time() - ATTENDANCE_DELAY:
            self.record_outcome(booking)
        return booking

    def record_outcome(self, booking: Booking) -> None:
        [status] = self.clinic.random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
        booking.status = status
        if status == BookingStatus.CANCELLED:
            booking.cancelled_at = booking.start - timedelta(hours=3)
        db.session.add(
            BookingChange(
                booking=booking,
                kind=BookingChangeKind(status),
                actor=ActorKind.STAFF,
                user=self.clinic.staff,
                created_at=booking.cancelled_at or booking.end,
            )
        )

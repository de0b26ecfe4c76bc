"""The forms of professionals and services."""

from datetime import timedelta

from sqlalchemy import func
from werkzeug.datastructures import MultiDict
from wtforms import BooleanField, Field, StringField, ValidationError
from wtforms.validators import NumberRange
from wtforms.widgets import TextInput

from baton.backoffice.formatting import WEEKDAY_NAMES, format_day_hours
from baton.backoffice.forms.base import BusinessPartForm, build_name_field
from baton.backoffice.time_input import parse_duration_minutes, parse_time_ranges
from baton.bookings.models import MAX_BOOKING_DURATION
from baton.professionals.models import Professional, Service, WorkInterval

DEFAULT_DAY_HOURS = "09:00–18:00"


class DayHoursField(StringField):
    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = "".join(valuelist)
        # WTForms reports a `ValueError` as the field's error.
        self.time_ranges = parse_time_ranges(self.data)


class DurationField(Field):
    widget = TextInput()

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = parse_duration_minutes("".join(valuelist))

    def _value(self) -> str:
        return str(self.raw_data[0] if self.raw_data else self.data or "")


def build_day_field(weekday: int, default: str = "") -> DayHoursField:
    return DayHoursField(
        WEEKDAY_NAMES[weekday], default=default, render_kw={"placeholder": "Closed"}
    )


class ProfessionalForm(BusinessPartForm[Professional]):
    name = build_name_field()
    active = BooleanField(
        "Takes new bookings", default=True, description="Turning it off keeps existing bookings."
    )
    monday = build_day_field(1, DEFAULT_DAY_HOURS)
    tuesday = build_day_field(2, DEFAULT_DAY_HOURS)
    wednesday = build_day_field(3, DEFAULT_DAY_HOURS)
    thursday = build_day_field(4, DEFAULT_DAY_HOURS)
    friday = build_day_field(5, DEFAULT_DAY_HOURS)
    saturday = build_day_field(6)
    sunday = build_day_field(7)

    def __init__(
        self, formdata: MultiDict[str, str] | None, obj: Professional | None = None
    ) -> None:
        super().__init__(formdata, obj)
        if obj is not None and formdata is None:
            for weekday, field in self.fields_by_weekday.items():
                field.data = format_day_hours(obj.work_hours, weekday)

    @property
    def fields_by_weekday(self) -> dict[int, DayHoursField]:
        return dict(enumerate((field for field in self if isinstance(field, DayHoursField)), 1))

    def build_work_hours(self) -> list[WorkInterval]:
        return [
            WorkInterval(weekday=weekday, start=start, end=end)
            for weekday, field in self.fields_by_weekday.items()
            for start, end in field.time_ranges
        ]


class ServiceForm(BusinessPartForm[Service]):
    name = build_name_field()
    duration_minutes = DurationField(
        "Duration",
        [
            NumberRange(
                5,
                MAX_BOOKING_DURATION // timedelta(minutes=1),
                "Enter %(min)d to %(max)d minutes. For hours add an h, like 2h.",
            )
        ],
        description="In minutes, or like 1h30. Staff can change it on each booking.",
    )

    def validate_name(self, field: StringField) -> None:
        if self.has_duplicate(
            Service,
            Service.business_id == self.business_id.data,
            func.lower(Service.name) == func.lower(field.data),
        ):
            raise ValidationError("This business already has a service with this name.")

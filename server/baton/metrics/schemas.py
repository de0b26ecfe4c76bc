from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import Field, PlainSerializer

from baton.core.schemas import ResponseSchema

DECIMAL_PLACES = 4

# Computed as a `Decimal` and sent as a JSON number.
MetricValue = Annotated[
    Decimal, PlainSerializer(lambda value: float(round(value, DECIMAL_PLACES)), return_type=float)
]


class DateRange(ResponseSchema):
    """Inclusive dates in the business's timezone."""

    first_day: date = Field(serialization_alias="from")
    last_day: date = Field(serialization_alias="to")

from dataclasses import dataclass
from datetime import date
from typing import Literal

from baton.analyst.parsing.terms import Term
from baton.metrics.periods import (
    Period,
)

DateOrder = Literal["DMY", "MDY"]
# The period, and the terms that follow its expression.
PeriodMatch = tuple[Period, list[Term]]


@dataclass(frozen=True)
class DateContext:
    today: date
    date_order: DateOrder
    # Whether "Friday" and "March" may be in the future.
    allows_future: bool

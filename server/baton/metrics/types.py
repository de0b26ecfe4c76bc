from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto


class Metric(StrEnum):
    LEAD_COUNT = auto()
    CREATED_BOOKING_COUNT = auto()
    SCHEDULED_BOOKING_COUNT = auto()
    ATTENDED_BOOKING_COUNT = auto()
    NO_SHOW_COUNT = auto()
    NO_SHOW_RATE = auto()
    CANCELLATION_COUNT = auto()
    CONVERSATION_COUNT = auto()
    ESCALATION_COUNT = auto()
    AGENT_RESOLUTION_RATE = auto()
    MEDIAN_RESPONSE_TIME = auto()
    AD_SPEND = auto()
    COST_PER_LEAD = auto()
    LEAD_CONVERSION_RATE = auto()


class MetricUnit(StrEnum):
    COUNT = auto()
    MONEY = auto()
    # A fraction from 0 to 1.
    RATE = auto()
    SECONDS = auto()


class Dimension(StrEnum):
    """An attribute to group or filter by. Its keys are strings."""

    # `SourceKind`, a colon, and the campaign name or channel.
    SOURCE = auto()
    # The campaign name; empty for an ad that has not been imported.
    CAMPAIGN = auto()
    CHANNEL = auto()
    # A `SourceKind`.
    SOURCE_KIND = auto()
    # The professional's id.
    PROFESSIONAL = auto()
    SERVICE = auto()
    # "agent" or "staff".
    CREATOR = auto()
    # "1" (Monday) to "7".
    WEEKDAY = auto()
    # "0" to "23".
    HOUR = auto()
    # For day, week and month: the ISO date of the first day.
    DAY = auto()
    WEEK = auto()
    MONTH = auto()


class SourceKind(StrEnum):
    AD = auto()
    CHANNEL = auto()


Filters = Mapping[Dimension, tuple[str, ...]]


@dataclass(frozen=True)
class Measurement:
    """A metric's value, which is `None` for a ratio or median with nothing to measure.

    A ratio also has its `numerator` and `denominator`; a median's sample size is its `denominator`.
    """

    value: Decimal | None
    numerator: Decimal = Decimal(0)
    denominator: int = 0

from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Literal

from baton.metrics.periods import Period
from baton.metrics.types import Dimension, Metric


class Ranking(StrEnum):
    HIGHEST = auto()
    LOWEST = auto()
    BEST = auto()
    WORST = auto()


@dataclass(frozen=True)
class MetricQuery:
    """A fully understood question."""

    metrics: tuple[Metric, ...]
    period: Period
    # Set when the question names the period to compare with.
    comparison_period: Period | None = None
    filters: dict[Dimension, tuple[str, ...]] = field(default_factory=dict)
    group_by: Dimension | None = None
    ranking: Ranking | None = None
    group_limit: int | None = None
    is_summary: bool = False
    asks_comparison: bool = False
    asks_share: bool = False
    asks_average: bool = False

    @property
    def metric_name(self) -> Metric | Literal["business_summary"]:
        return "business_summary" if self.is_summary else self.metrics[0]


class RefusalReason(StrEnum):
    OUT_OF_SCOPE = auto()
    NO_DATA = auto()
    NO_REVENUE_DATA = auto()
    ACTION = auto()
    ADVICE = auto()
    INDIVIDUAL = auto()
    NOT_UNDERSTOOD = auto()
    NO_METRIC = auto()
    AMBIGUOUS_NAME = auto()
    AMBIGUOUS_MONTH = auto()
    INVALID_PERIOD = auto()
    FUTURE_PERIOD = auto()
    TOO_COMPLEX = auto()
    UNSUPPORTED_DIMENSION = auto()
    ADS_NOT_CONNECTED = auto()


class UnanswerableQuestionError(Exception):
    """The question gets an explanation instead of a figure.

    `detail` is the text to quote, or the dimension for `UNSUPPORTED_DIMENSION`.
    """

    def __init__(self, reason: RefusalReason, detail: str = "") -> None:
        super().__init__(f"{reason}: {detail}")
        self.reason = reason
        self.detail = detail

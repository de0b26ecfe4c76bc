from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from baton.core.schemas import RequestSchema, ResponseSchema
from baton.metrics.schemas import DateRange, MetricValue
from baton.metrics.types import Dimension, Metric

MAX_QUESTION_LENGTH = 500


class AnalystQuestion(RequestSchema):
    question: str = Field(min_length=1, max_length=MAX_QUESTION_LENGTH)


class AnalystFigure(ResponseSchema):
    label: str
    value: MetricValue | None
    formatted_value: str
    caption: str | None = None


class AnalystAnswer(ResponseSchema):
    answer: str
    highlight: str | None = Field(default=None, description="The part of `answer` to emphasize.")
    figures: list[AnalystFigure] = Field(default=[], description="One per group with `groupBy`.")
    date_range: DateRange | None = None
    metric: Metric | Literal["business_summary"] | None = None
    group_by: Dimension | None = None
    suggestions: list[str] = Field(default=[], description="Questions to ask next.")


class AnalystQuerySchema(AnalystAnswer):
    id: UUID
    question: str
    asked_at: datetime


class AnalystQueryResult(AnalystQuerySchema):
    remaining_question_count: int


class AnalystHistory(ResponseSchema):
    items: list[AnalystQuerySchema]
    next_cursor: None = None
    remaining_question_count: int

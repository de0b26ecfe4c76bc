from uuid import UUID

from baton.core.schemas import LocalTime, ResponseSchema


class WorkIntervalSchema(ResponseSchema):
    """`weekday` is 1 (Monday) to 7 (Sunday)."""

    weekday: int
    start: LocalTime
    end: LocalTime


class ProfessionalSummarySchema(ResponseSchema):
    id: UUID
    name: str


class ProfessionalSchema(ProfessionalSummarySchema):
    business_id: UUID
    active: bool
    work_hours: list[WorkIntervalSchema]


class ProfessionalList(ResponseSchema):
    items: list[ProfessionalSchema]
    next_cursor: str | None = None


class ServiceSchema(ResponseSchema):
    id: UUID
    name: str
    duration_minutes: int


class ServiceList(ResponseSchema):
    items: list[ServiceSchema]
    next_cursor: str | None = None

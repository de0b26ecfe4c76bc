from uuid import UUID

from baton.core.schemas import ResponseSchema


class ClientSummarySchema(ResponseSchema):
    id: UUID
    name: str
    phone: str | None

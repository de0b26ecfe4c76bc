from uuid import UUID

from pydantic import Field

from baton.core.schemas import RequestSchema, ResponseSchema


class SavedReplyInput(RequestSchema):
    title: str = Field(min_length=1, max_length=60)
    text: str = Field(min_length=1, max_length=4096)


class SavedReplySchema(ResponseSchema):
    id: UUID
    title: str
    text: str


class SavedReplyList(ResponseSchema):
    items: list[SavedReplySchema]
    next_cursor: None = None

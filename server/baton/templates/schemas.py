from uuid import UUID

from pydantic import Field

from baton.conversations.schemas import IdempotencyKey
from baton.core.schemas import RequestSchema, ResponseSchema


class TemplateVariable(ResponseSchema):
    name: str
    suggested_value: str | None


class MessageTemplateSchema(ResponseSchema):
    id: UUID
    name: str
    language: str = Field(description="Meta's language code, such as pt_BR.")
    is_business_language: bool
    category: str
    text: str = Field(description="The whole message, with {{name}} in place of each variable.")
    variables: list[TemplateVariable]


class MessageTemplateList(ResponseSchema):
    items: list[MessageTemplateSchema]


class NewTemplateMessage(RequestSchema):
    idempotency_key: IdempotencyKey
    template_id: UUID
    values: dict[str, str] = Field(default_factory=dict, description="By variable name.")

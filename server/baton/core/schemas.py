"""Base classes and field types of the API's schemas."""

import re
from collections.abc import Mapping
from datetime import date, time
from typing import Annotated, Any

from pydantic import (
    AliasGenerator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from baton.core.text import contains_unstorable_text

LOCAL_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


def validate_time_format(value: object) -> object:
    if isinstance(value, time) or re.fullmatch(LOCAL_TIME_PATTERN, str(value)):
        return value
    raise ValueError("time must have the format HH:mm")


# The bounds keep date arithmetic and timezone conversion from overflowing.
LocalDate = Annotated[
    date,
    Field(ge=date(2000, 1, 1), le=date(2100, 1, 1)),
    WithJsonSchema({"type": "string", "format": "date"}),
]
LocalTime = Annotated[
    time,
    BeforeValidator(validate_time_format),
    PlainSerializer(lambda value: value.strftime("%H:%M"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": LOCAL_TIME_PATTERN}),
]


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, str_strip_whitespace=True
    )

    @field_validator("*", mode="before")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if contains_unstorable_text(value):
            raise ValueError("text must not contain NUL or a lone surrogate")
        return value


class ResponseSchema(BaseModel):
    """In openapi.json, a subclass is named without its `Schema` suffix."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # noqa: ANN401 (forwarded unchanged)
        # APIFlask requests validation mode. pydantic's `json_schema_mode_override` would correct
        # that, but raises KeyError for a model that another model references twice.
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


class ErrorBody(ResponseSchema):
    code: str
    message: str
    details: Mapping[str, object]

"""The base class and field types of the models that read Meta's JSON."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic_core import PydanticUseDefault

# The maximum keeps an id within the size of a PostgreSQL index entry.
WireId = Annotated[str, Field(min_length=1, max_length=512)]
# pydantic reads Unix time in seconds or milliseconds, as a number or a string.
WireTime = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC))]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class WireModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, hide_input_in_errors=True)

    @field_validator("*", mode="wrap")
    @classmethod
    def ignore_invalid_optional_field(
        cls, value: object, handler: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> object:
        """Use the field's default, so that an unexpected detail does not cost the message."""
        try:
            return handler(value)
        except ValidationError as error:
            if cls.model_fields[str(info.field_name)].is_required():
                raise
            raise PydanticUseDefault from error


def join_lines(*lines: str | None) -> str | None:
    return "\n".join(line for line in lines if line) or None

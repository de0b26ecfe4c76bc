"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from baton.core.errors import InvalidInputError
from baton.core.schemas import RequestSchema
from baton.core.text import contains_unstorable_text

PAGE_SIZE = 50

SortKeyT = TypeVar("SortKeyT", bound=tuple[object, ...])


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"

    def __init__(self) -> None:
        super().__init__("cursor must be a nextCursor value from the same list")


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=1000)


def encode_cursor(*sort_key: object) -> str:
    """Encode the sort key of a page's last row."""
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        sort_key = sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError from error
    if contains_unstorable_text(list(sort_key)):
        raise InvalidCursorError
    return sort_key

"""Errors that the API reports as `{code, message, details}`."""

from pydantic import JsonValue


class ApiError(Exception):
    """A rejected operation. The app translates `code`; `message` is for programmers."""

    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, details: dict[str, JsonValue] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} {resource_id} does not exist")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_error"


class RateLimitError(ApiError):
    status_code = 429
    code = "too_many_requests"

"""Gives our errors and the framework's errors one response body."""

import structlog
from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseReturnValueType
from flask import current_app, request
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import ServiceUnavailable

from baton.core.errors import ApiError
from baton.core.json_provider import JsonProvider
from baton.core.schemas import ErrorBody

ERROR_CODES_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    422: "validation_error",
    429: "too_many_requests",
    500: "internal_error",
    503: "service_unavailable",
}

logger = structlog.get_logger(__name__)


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    body = ErrorBody(code=error.code, message=error.message, details=error.details)
    return body.model_dump(), error.status_code


def handle_http_error(error: HTTPError) -> ResponseReturnValueType:
    message = str(error.message)
    if error.status_code == 413:
        message = f"request body exceeds the limit of {request.max_content_length} bytes"
    code = ERROR_CODES_BY_STATUS.get(error.status_code, "http_error")
    body = ErrorBody(code=code, message=message, details=error.detail)
    return body.model_dump(), error.status_code, error.headers


def handle_database_error(error: OperationalError) -> ResponseReturnValue:
    """Respond with 503 to a refused or lost connection. Another error, as a deadlock, is a 500."""
    is_connection_error = error.statement is None or error.connection_invalidated
    if not is_connection_error:
        raise error
    logger.error("database_unavailable", cause=type(error.orig).__name__)
    # The route's handler of HTTP errors responds with JSON or with an HTML page.
    return current_app.handle_http_exception(ServiceUnavailable())


def register_error_handlers(app: APIFlask) -> None:
    app.json = JsonProvider(app)
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(OperationalError, handle_database_error)

"""Gives each request an id, and logs its outcome."""

import re
from time import perf_counter
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request, request_finished, request_started
from structlog.contextvars import bind_contextvars, clear_contextvars

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

logger = structlog.get_logger(__name__)


def start_request_log(_app: Flask) -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else str(uuid4())
    g.request_start_time = perf_counter()
    clear_contextvars()
    bind_contextvars(request_id=g.request_id)


def finish_request_log(_app: Flask, response: Response) -> None:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request_finished",
        method=request.method,
        # The route's pattern, because a URL can hold a token, a phone or search text.
        route=request.url_rule.rule if request.url_rule else None,
        status_code=response.status_code,
        duration_ms=round((perf_counter() - g.request_start_time) * 1000, 1),
    )


def register_request_logs(app: Flask) -> None:
    # These signals enclose every other request hook, including the commit.
    request_started.connect(start_request_log, app)
    request_finished.connect(finish_request_log, app)

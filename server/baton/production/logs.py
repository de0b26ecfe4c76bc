"""One JSON line per log record, without message text, phones or tokens."""

import logging
import re
import sys
from traceback import extract_tb

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

REDACTED = "[redacted]"
SENSITIVE_TEXT = re.compile(
    r"""
      (?<=\?)[^\s'"]+                          # query string
    | (?<![^\s'"<(/])[^\s'"<(/@]+@[\w.-]+      # e-mail address, or credentials in a URL
    | (?<=Bearer\ )\S+                         # bearer token
    | (?<![\w-])\+?\d{8,}(?![\w-])             # phone or channel user id
    """,
    re.VERBOSE,
)
# At INFO, these log each request URL, task or plugin.
VERBOSE_LOGGERS = [
    "httpx",
    "alembic.runtime.plugins",
    "celery.app.trace",
    "celery.beat",
    "celery.worker.strategy",
    # Without a level, these two also add a plain-text handler.
    "engineio.server",
    "socketio.server",
]


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the type and stack of the exception and its causes. Their messages can quote input."""
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in extract_tb(error.__traceback__)
            ],
        }
        for error in errors
    ]


def replace_exception_event(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    """Drop a library's text for an exception, which repeats its message or the request URL."""
    if "exc_info" in event:
        event["event"] = "unhandled_exception"
    return event


def redact_values(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    return {
        key: SENSITIVE_TEXT.sub(REDACTED, value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def create_json_formatter() -> logging.Formatter:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        structlog.processors.ExceptionRenderer(describe_exception),
        redact_values,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.JSONRenderer(),
    ]
    return structlog.stdlib.ProcessorFormatter(
        processors=processors, foreign_pre_chain=[replace_exception_event]
    )


def configure_logging(log_level: str) -> None:
    """Send our records and those of every library through the JSON formatter."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=log_level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for logger_name in VERBOSE_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )

"""One transaction per request or task, with side effects deferred until its commit."""

from collections.abc import Callable

import structlog
from flask import Response

from baton.core.database import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = structlog.get_logger(__name__)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after the current transaction commits. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The data is committed, so the operation has succeeded. Periodic tasks re-enqueue
            # stale rows and the app refetches, which recovers a lost task or event.
            logger.exception("after_commit_callback_failed")


def roll_back_transaction() -> None:
    db.session.info.pop(CALLBACKS_KEY, None)
    db.session.rollback()


def finish_request_transaction(response: Response) -> Response:
    if response.status_code < 400:
        commit_transaction()
    else:
        roll_back_transaction()
    return response

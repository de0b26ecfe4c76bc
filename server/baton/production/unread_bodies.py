"""Discards the part of a request body that the app did not read, as after a 401 or a 413."""

from contextlib import suppress
from typing import BinaryIO, Protocol

import gevent

CHUNK_BYTES = 256 * 1024
# More than the largest valid body, so that its sender gets the response and no connection reset.
MAX_DISCARDED_BYTES = 32 * 1024 * 1024
DISCARD_TIMEOUT_SECONDS = 75
YIELD_SECONDS = 0.001


class GunicornRequest(Protocol):
    body: BinaryIO

    def force_close(self) -> None: ...


def discard_unread_body(_worker: object, request: GunicornRequest) -> None:
    """The `post_request` hook.

    Without it, gunicorn reads the rest 1 KB at a time, with no size limit and without yielding,
    which blocks every other request and socket of the process.
    """
    with suppress(OSError), gevent.Timeout(DISCARD_TIMEOUT_SECONDS, TimeoutError):
        for _ in range(MAX_DISCARDED_BYTES // CHUNK_BYTES):
            if not request.body.read(CHUNK_BYTES):
                return
            gevent.sleep(YIELD_SECONDS)
    request.force_close()

from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from baton.core.errors import ApiError, InvalidInputError
from baton.gateways.storage import StorageError
from baton.media.limits import MAX_PIXEL_COUNT

logger = structlog.get_logger(__name__)


class MediaKindMismatchError(InvalidInputError):
    code = "media_kind_mismatch"


class UnsupportedMediaError(InvalidInputError):
    """The content is corrupt, or is not in a supported format."""

    code = "unsupported_media"


class MediaTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"


class TooManyPixelsError(MediaTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            f"width * height exceeds the limit of {MAX_PIXEL_COUNT} pixels",
            {"maxPixels": MAX_PIXEL_COUNT},
        )


class MediaTooLongError(InvalidInputError):
    code = "media_too_long"


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"


@contextmanager
def report_storage_errors() -> Iterator[None]:
    """Answer a storage failure with 503, which the app retries."""
    try:
        yield
    except StorageError as error:
        logger.error("storage_unavailable", cause=str(error))
        raise StorageUnavailableError("file storage is unavailable") from error

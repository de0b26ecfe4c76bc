from baton.core.errors import ApiError, InvalidInputError


class MediaKindMismatchError(InvalidInputError):
    code = "media_kind_mismatch"


class UnsupportedMediaError(InvalidInputError):
    """The content is corrupt, or is not in a supported format."""

    code = "unsupported_media"


class MediaTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"


class AudioTooLongError(InvalidInputError):
    code = "audio_too_long"


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"

"""Signed, expiring media URLs. Image views and players cannot send a bearer token."""

import hmac
from datetime import timedelta
from uuid import UUID

from baton.core.clock import get_current_time
from baton.core.errors import ForbiddenError
from baton.core.settings import get_settings
from baton.media.models import Media

URL_LIFETIME = timedelta(days=7)


class InvalidMediaUrlError(ForbiddenError):
    code = "invalid_media_url"


def compute_signature(media_id: UUID, expires: int) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"media-url:{media_id}:{expires}".encode(), "sha256").hex()


def validate_signature(media_id: UUID, expires: int, signature: str) -> None:
    if not hmac.compare_digest(signature.encode(), compute_signature(media_id, expires).encode()):
        raise InvalidMediaUrlError("signature does not match the URL")
    if expires <= get_current_time().timestamp():
        raise InvalidMediaUrlError(f"expires ({expires}) is in the past")


def build_signed_url(media_id: UUID, variant: str) -> str:
    # Counting from midnight keeps the URL constant for a day, so that image caches hit.
    midnight = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    expires = int((midnight + URL_LIFETIME).timestamp())
    query = f"expires={expires}&signature={compute_signature(media_id, expires)}"
    return f"{get_settings().public_url}/media/{media_id}/{variant}?{query}"


def build_media_url(media: Media) -> str | None:
    """Return None while an inbound file is being downloaded, and after a failure."""
    if media.storage_key is None:
        return media.external_url
    return build_signed_url(media.id, "content")


def build_thumbnail_url(media: Media) -> str | None:
    return None if media.thumbnail_key is None else build_signed_url(media.id, "thumbnail")

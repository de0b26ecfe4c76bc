from uuid import UUID

from baton.core.database import get_business_entity
from baton.core.errors import NotFoundError
from baton.media.errors import MediaKindMismatchError
from baton.media.models import Media


def get_uploaded_media(business_id: UUID, media_id: UUID, kind: str) -> Media:
    """Return the staff upload that a new message of `kind` refers to."""
    media = get_business_entity(Media, business_id, media_id)
    if not media.is_upload:
        raise NotFoundError("Upload", media_id)
    if media.kind != kind:
        raise MediaKindMismatchError(f"kind ({kind}) must equal the upload's kind ({media.kind})")
    return media

from enum import StrEnum

from sqlalchemy.orm import Mapped

from baton.core.database import BusinessEntity


class MediaKind(StrEnum):
    AUDIO = "audio"
    IMAGE = "image"
    VIDEO = "video"
    DOCUMENT = "document"


class MediaState(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Media(BusinessEntity):
    __tablename__ = "media"

    kind: Mapped[MediaKind]
    state: Mapped[MediaState]
    storage_key: Mapped[str | None]
    # Instagram media stays on Meta's CDN, because Meta forbids storing it.
    external_url: Mapped[str | None]
    mime_type: Mapped[str | None]
    file_name: Mapped[str | None]
    size_bytes: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]

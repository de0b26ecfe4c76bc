from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from baton.channels.models import ChannelLink
from baton.core.clock import get_current_time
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


class MediaFailureReason(StrEnum):
    CORRUPT = "corrupt"
    TOO_LARGE = "too_large"
    UNAVAILABLE = "unavailable"


class Media(BusinessEntity):
    __tablename__ = "media"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where="state = 'processing'"),
        Index(None, "cleanup_at", postgresql_where="cleanup_at IS NOT NULL"),
    )

    kind: Mapped[MediaKind]
    state: Mapped[MediaState]
    failure_reason: Mapped[MediaFailureReason | None]
    storage_key: Mapped[str | None]
    thumbnail_key: Mapped[str | None]
    # Instagram media stays on Meta's CDN, because Meta forbids storing it.
    external_url: Mapped[str | None]
    mime_type: Mapped[str | None]
    file_name: Mapped[str | None]
    size_bytes: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]
    # Evenly spaced peak amplitudes from 0 to 100.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))

    # The link on which the file arrived. Null for a staff upload.
    channel_link_id: Mapped[UUID | None] = mapped_column(ForeignKey("channel_links.id"))
    # Until the download: a WhatsApp media id or a Messenger attachment URL.
    download_reference: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When to delete the media if no message refers to it.
    cleanup_at: Mapped[datetime | None]

    channel_link: Mapped[ChannelLink | None] = relationship()

    @property
    def key_prefix(self) -> str:
        """The prefix of the storage keys of all its files."""
        return f"{self.business_id}/{self.id}/"

    @property
    def original_key_prefix(self) -> str:
        """The prefix under which an upload is kept until its conversion."""
        return f"{self.key_prefix}original/"

    @property
    def is_upload(self) -> bool:
        return self.channel_link_id is None

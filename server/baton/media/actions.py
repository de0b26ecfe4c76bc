"""Creates media from staff uploads and from inbound messages."""

from dataclasses import asdict
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from baton.channels.models import Channel, ChannelLink
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.gateways import get_gateways
from baton.media import limits
from baton.media.errors import MediaTooLargeError, MediaTooLongError
from baton.media.formats.inspection import FileProperties, inspect_file
from baton.media.models import Media, MediaFailureReason, MediaKind, MediaState

PROCESS_TASK_NAME = "media.process_media"
# The app's send queue can hold an uploaded file while the phone is offline.
UNSENT_UPLOAD_RETENTION = timedelta(days=7)
MAX_FILE_NAME_LENGTH = 200


def create_uploaded_media(business_id: UUID, path: Path) -> Media:
    """Validate and store a staff upload, and enqueue its conversion."""
    properties = inspect_file(path)
    size_bytes = path.stat().st_size
    validate_upload(properties, size_bytes)
    media = Media(
        **asdict(properties),
        id=uuid4(),
        business_id=business_id,
        state=MediaState.PROCESSING,
        size_bytes=size_bytes,
        cleanup_at=get_current_time() + UNSENT_UPLOAD_RETENTION,
    )
    media.storage_key = f"{media.original_key_prefix}upload"
    get_gateways().file_storage.save_file(media.storage_key, path)
    db.session.add(media)
    enqueue_task(PROCESS_TASK_NAME, media.id)
    return media


def validate_upload(properties: FileProperties, size_bytes: int) -> None:
    kind = properties.kind
    max_bytes = limits.MAX_UPLOAD_BYTES[kind]
    if size_bytes > max_bytes:
        raise MediaTooLargeError(
            f"{kind} size ({size_bytes} bytes) exceeds the limit of {max_bytes} bytes",
            {"kind": kind, "maxBytes": max_bytes},
        )
    duration_sec = properties.duration_sec or 0
    max_duration_sec = limits.MAX_DURATIONS_SEC.get(kind, 0)
    if duration_sec > max_duration_sec + limits.DURATION_TOLERANCE_SEC:
        raise MediaTooLongError(
            f"{kind} duration ({duration_sec} s) exceeds the limit of {max_duration_sec} s",
            {"kind": kind, "maxDurationSec": max_duration_sec},
        )


def create_inbound_media(
    link: ChannelLink, kind: MediaKind, reference: str | None, file_name: str | None
) -> Media:
    """`reference` is a WhatsApp media id, or a Messenger or Instagram attachment URL."""
    media = Media(
        id=uuid4(),
        business_id=link.business_id,
        channel_link=link,
        kind=kind,
        file_name=clean_file_name(file_name or ""),
    )
    if reference is None:
        media.state = MediaState.FAILED
        media.failure_reason = MediaFailureReason.UNAVAILABLE
    elif link.channel is Channel.INSTAGRAM:
        media.state = MediaState.READY
        media.external_url = reference
    else:
        media.state = MediaState.PROCESSING
        media.download_reference = reference
        enqueue_task(PROCESS_TASK_NAME, media.id)
    db.session.add(media)
    return media


def clean_file_name(file_name: str) -> str | None:
    """Remove line breaks and direction overrides. Truncate the start, to keep the extension."""
    return "".join(filter(str.isprintable, file_name))[-MAX_FILE_NAME_LENGTH:] or None

"""Downloads and converts a media file in the background."""

from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import structlog
from sqlalchemy import select, update

from baton.channels.downloads import download_inbound_file
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.tasks import enqueue_task
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.graph_api import DownloadTooLargeError, GraphApiError, MediaOriginError
from baton.gateways.storage import StorageError
from baton.media.actions import PROCESS_TASK_NAME
from baton.media.cleanup import delete_original_after_commit
from baton.media.errors import MediaTooLargeError, UnsupportedMediaError
from baton.media.formats.audio import convert_audio
from baton.media.formats.converted_file import ConvertedFile
from baton.media.formats.images import convert_image
from baton.media.formats.video import convert_video
from baton.media.limits import MAX_INBOUND_BYTES
from baton.media.models import Media, MediaFailureReason, MediaKind, MediaState
from baton.messages.delivery import handle_media_finished

# An attempt that has not finished after this long is taken to have lost its worker.
ATTEMPT_TIMEOUT = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 30, 120, 600, 3600)]
MAX_ATTEMPTS = len(RETRY_DELAYS) + 1
PDF_SIGNATURE = b"%PDF-"

logger = structlog.get_logger(__name__)


def process_media(media_id: UUID) -> None:
    media = start_attempt(media_id)
    if media is None:
        return
    if media.attempt_count > MAX_ATTEMPTS:
        fail_media(media, MediaFailureReason.UNAVAILABLE)
        return
    try:
        with TemporaryDirectory() as directory_name:
            source = Path(directory_name) / "source"
            fetch_source(media, source)
            store_converted_file(media, convert_file(media, source))
    except UnsupportedMediaError:
        fail_media(media, MediaFailureReason.CORRUPT)
    except (DownloadTooLargeError, MediaTooLargeError):
        fail_media(media, MediaFailureReason.TOO_LARGE)
    except (GraphApiError, StorageError) as error:
        logger.warning("media_attempt_failed", media_id=str(media_id), cause=str(error))
        if isinstance(error, MediaOriginError) or media.attempt_count == MAX_ATTEMPTS:
            fail_media(media, MediaFailureReason.UNAVAILABLE)
        else:
            delay = RETRY_DELAYS[media.attempt_count - 1]
            media.next_attempt_at = get_current_time() + delay
            enqueue_task(PROCESS_TASK_NAME, media.id, delay=delay)


def start_attempt(media_id: UUID) -> Media | None:
    """Reserve the media for this worker. Return None if it is finished, reserved or not due."""
    now = get_current_time()
    media = db.session.scalar(
        update(Media)
        .filter_by(id=media_id, state=MediaState.PROCESSING)
        .where(Media.next_attempt_at <= now)
        .values(attempt_count=Media.attempt_count + 1, next_attempt_at=now + ATTEMPT_TIMEOUT)
        .returning(Media)
    )
    commit_transaction()
    return media


def fetch_source(media: Media, destination: Path) -> None:
    if media.channel_link is not None:
        reference = str(media.download_reference)
        download_inbound_file(media.channel_link, reference, destination, MAX_INBOUND_BYTES)
        return
    with destination.open("wb") as file:
        file.writelines(get_gateways().file_storage.read_file(str(media.storage_key)))


def convert_file(media: Media, source: Path) -> ConvertedFile:
    match media.kind:
        case MediaKind.IMAGE:
            return convert_image(source, source.parent)
        case MediaKind.AUDIO:
            return convert_audio(source, source.parent)
        case MediaKind.VIDEO:
            return convert_video(source, source.parent, allow_b_frames=not media.is_upload)
        case MediaKind.DOCUMENT:
            # The sender's declared type is not trusted: it could make a browser run the file.
            with source.open("rb") as file:
                is_pdf = file.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE
            return ConvertedFile(
                source, "application/pdf" if is_pdf else "application/octet-stream"
            )


def store_converted_file(media: Media, converted: ConvertedFile) -> None:
    storage = get_gateways().file_storage
    storage_key = media.key_prefix + converted.path.name
    storage.save_file(storage_key, converted.path)
    if converted.thumbnail_path is not None:
        thumbnail_key = media.key_prefix + converted.thumbnail_path.name
        storage.save_file(thumbnail_key, converted.thumbnail_path)
        media.thumbnail_key = thumbnail_key

    media.storage_key = storage_key
    media.mime_type = converted.mime_type
    media.size_bytes = converted.path.stat().st_size
    media.width = converted.width
    media.height = converted.height
    media.duration_sec = converted.duration_sec
    media.waveform = converted.waveform
    finish_media(media, MediaState.READY)


def fail_media(media: Media, reason: MediaFailureReason) -> None:
    media.failure_reason = reason
    media.storage_key = None
    finish_media(media, MediaState.FAILED)


def finish_media(media: Media, state: MediaState) -> None:
    # This lock conflicts with the foreign key check of a concurrent new message, so that either
    # the message is seen here or its dispatch sees the new state.
    db.session.execute(select(Media.id).filter_by(id=media.id).with_for_update())
    media.state = state
    media.download_reference = None
    handle_media_finished(media)
    if media.is_upload:
        delete_original_after_commit(media)

"""Identifies an upload by its content. It reads headers and decodes no more than a few frames."""

from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image

from baton.media.errors import UnsupportedMediaError
from baton.media.formats import containers
from baton.media.formats.converted_file import round_duration
from baton.media.formats.images import open_image
from baton.media.formats.video import decode_first_frame
from baton.media.models import MediaKind

QUARTER_TURN_ORIENTATIONS = {5, 6, 7, 8}
MIME_SUBTYPES = {"mov": "mp4", "matroska": "webm", "mp3": "mpeg"}


@dataclass(frozen=True)
class FileProperties:
    kind: MediaKind
    mime_type: str
    width: int | None = None
    height: int | None = None
    duration_sec: int | None = None


def inspect_file(path: Path) -> FileProperties:
    try:
        return inspect_image(path)
    except UnsupportedMediaError:
        return inspect_container(path)


def inspect_image(path: Path) -> FileProperties:
    with open_image(path) as image:
        width, height = image.size
        # For a PNG without EXIF in its header, getexif would decode the whole image.
        orientation = image.getexif().get(ExifTags.Base.Orientation) if "exif" in image.info else 1
        if orientation in QUARTER_TURN_ORIENTATIONS:
            width, height = height, width
        return FileProperties(MediaKind.IMAGE, Image.MIME[str(image.format)], width, height)


def inspect_container(path: Path) -> FileProperties:
    with containers.open_container(path) as container:
        has_video = containers.find_video_stream(container) is not None
        has_audio = containers.find_audio_stream(container) is not None
        format_name = container.format.name.partition(",")[0]
    exact_duration_sec = containers.measure_duration(path)
    # A HEIC photo is a video container without a duration.
    if not (has_video or has_audio) or exact_duration_sec <= 0:
        raise UnsupportedMediaError("file has no audio or video")

    duration_sec = round_duration(exact_duration_sec)
    subtype = MIME_SUBTYPES.get(format_name, format_name)
    if not has_video:
        return FileProperties(MediaKind.AUDIO, f"audio/{subtype}", duration_sec=duration_sec)
    frame = decode_first_frame(path)
    width, height = frame.width, frame.height
    if abs(frame.rotation) == 90:
        width, height = height, width
    return FileProperties(MediaKind.VIDEO, f"video/{subtype}", width, height, duration_sec)

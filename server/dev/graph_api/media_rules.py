"""The formats and sizes that Meta accepts for uploads."""

from io import BytesIO

import av

from baton.channels.models import Channel
from dev.graph_api.records import MetaError

MEGABYTE = 1024 * 1024
MAX_WHATSAPP_BYTES = {"image": 5 * MEGABYTE, "audio": 16 * MEGABYTE, "video": 16 * MEGABYTE}
MAX_MESSENGER_BYTES = {"image": 8 * MEGABYTE, "audio": 25 * MEGABYTE, "video": 25 * MEGABYTE}


def detect_mp4_type(content: bytes) -> str | None:
    try:
        with av.open(BytesIO(content), "r", format="mp4") as container:
            audio_codecs = [stream.codec_context.name for stream in container.streams.audio]
            if not container.streams.video:
                return "audio/mp4" if audio_codecs == ["aac"] else None
            video = container.streams.video[0].codec_context
            is_playable = video.name == "h264" and not video.has_b_frames
            return "video/mp4" if is_playable and audio_codecs in ([], ["aac"]) else None
    except av.FFmpegError:
        return None


def detect_accepted_type(content: bytes) -> str | None:
    """Return the MIME type of `content` if all three channels accept its format."""
    if content.startswith(b"\xff\xd8\xff"):
        return "image/jpeg"
    if content.startswith(b"\x89PNG"):
        return "image/png"
    is_mp4 = content[4:8] == b"ftyp" and content[8:10] != b"qt"
    return detect_mp4_type(content) if is_mp4 else None


def validate_upload(channel: Channel, content: bytes, mime_type: str) -> None:
    is_whatsapp = channel is Channel.WHATSAPP
    if detect_accepted_type(content) != mime_type:
        message = f"Content is not a supported {mime_type} file"
        raise MetaError(message, 131053) if is_whatsapp else MetaError(message, 100, 2018047)
    limits = MAX_WHATSAPP_BYTES if is_whatsapp else MAX_MESSENGER_BYTES
    if len(content) > limits[mime_type.partition("/")[0]]:
        message = "File is too large"
        raise MetaError(message, 131053) if is_whatsapp else MetaError(message, 100, 2018109)

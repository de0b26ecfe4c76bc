from baton.media.models import MediaKind

MEGABYTE = 1024 * 1024

MAX_UPLOAD_BYTES = {
    MediaKind.IMAGE: 5 * MEGABYTE,
    MediaKind.AUDIO: 16 * MEGABYTE,
    MediaKind.VIDEO: 16 * MEGABYTE,
}
MAX_DURATIONS_SEC = {
    MediaKind.AUDIO: 5 * 60,
    # Bounds the time that a conversion takes.
    MediaKind.VIDEO: 30 * 60,
}
# A recorder that is stopped at the limit runs slightly past it.
DURATION_TOLERANCE_SEC = 1
MAX_INBOUND_BYTES = 100 * MEGABYTE
# A small file can decode to a bitmap of gigabytes.
MAX_PIXEL_COUNT = 52_000_000

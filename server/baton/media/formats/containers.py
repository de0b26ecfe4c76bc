"""Opens audio and video containers with PyAV."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition

from baton.media.errors import UnsupportedMediaError
from baton.media.limits import MAX_PIXEL_COUNT

INPUT_OPTIONS = {
    # Excludes playlist formats, which would make FFmpeg open other files and URLs.
    "format_whitelist": "aac,amr,avi,caf,flac,matroska,mov,mp3,ogg,wav",
    "max_pixels": str(MAX_PIXEL_COUNT),
}


@contextmanager
def open_container(path: Path) -> Iterator[InputContainer]:
    """Raise `UnsupportedMediaError` if opening, or decoding inside the block, fails."""
    try:
        with av.open(str(path), options=INPUT_OPTIONS) as container:
            yield container
    # PyAV raises ValueError for a stream whose format changes midway.
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedMediaError("file is not a readable image, audio or video file") from error


def create_mp4(path: Path) -> OutputContainer:
    """The new file has none of the source's metadata, and so no location."""
    # With the index at the start, playback can begin before the download ends.
    return av.open(str(path), "w", format="mp4", container_options={"movflags": "+faststart"})


def find_video_stream(container: InputContainer) -> av.VideoStream | None:
    """Return the first video stream that is not the cover art of an audio file."""
    streams = container.streams.video
    return next(
        (item for item in streams if Disposition.attached_pic not in item.disposition), None
    )


def find_audio_stream(container: InputContainer) -> av.AudioStream | None:
    """Return the first decodable audio stream. FFmpeg cannot decode an iPhone's spatial audio."""
    return next((item for item in container.streams.audio if item.codec_context), None)


def measure_duration(path: Path) -> float:
    with open_container(path) as container:
        if container.duration:
            return container.duration / av.time_base
        # A streamed recording has no duration in its header.
        timestamps = (item.pts * item.time_base for item in container.demux() if item.pts)
        return float(max(timestamps, default=0))

"""Converts video to H.264 and AAC in MP4."""

from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from baton.media.errors import TooManyPixelsError, UnsupportedMediaError
from baton.media.formats import containers
from baton.media.formats.converted_file import ConvertedFile, round_duration
from baton.media.formats.images import THUMBNAIL_SIZE, save_resized_image
from baton.media.limits import MAX_PIXEL_COUNT, MAX_UPLOAD_BYTES
from baton.media.models import MediaKind

MAX_SIDE_PIXELS = 1280
MIN_VIDEO_BIT_RATE = 100_000
MAX_VIDEO_BIT_RATE = 2_500_000
AUDIO_BIT_RATE = 64_000
AUDIO_SAMPLE_RATE = 44_100
VIDEO_TIME_BASE = Fraction(1, 90_000)
# Leaves a margin for the container and for the encoder's rate control.
TARGET_SIZE_BITS = 0.85 * 8 * MAX_UPLOAD_BYTES[MediaKind.VIDEO]


def convert_video(source: Path, output_directory: Path, *, allow_b_frames: bool) -> ConvertedFile:
    """WhatsApp on Android cannot play B-frames, so outbound video must not have them."""
    path = output_directory / "video.mp4"
    duration_sec = containers.measure_duration(source)
    first_frame = decode_first_frame(source)
    with containers.open_container(source) as container, containers.create_mp4(path) as output:
        if is_compatible(container, allow_b_frames=allow_b_frames):
            copy_streams(container, output)
        else:
            transcode_streams(container, output, first_frame.rotation, duration_sec)

    poster = decode_first_frame(path).to_image().rotate(first_frame.rotation, expand=True)
    width, height = poster.size
    poster_path = output_directory / "thumbnail.jpg"
    save_resized_image(poster, poster_path, THUMBNAIL_SIZE)
    return ConvertedFile(
        path, "video/mp4", poster_path, width, height, round_duration(duration_sec)
    )


def get_video_stream(container: InputContainer) -> av.VideoStream:
    stream = containers.find_video_stream(container)
    if stream is None or stream.codec_context is None:
        raise UnsupportedMediaError("file has no decodable video stream")
    if stream.codec_context.width * stream.codec_context.height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
    return stream


def get_input_streams(container: InputContainer) -> list[av.VideoStream | av.AudioStream]:
    audio = containers.find_audio_stream(container)
    return [get_video_stream(container), audio] if audio else [get_video_stream(container)]


def decode_first_frame(path: Path) -> av.VideoFrame:
    with containers.open_container(path) as container:
        frame = next(container.decode(get_video_stream(container)), None)
    if frame is None:
        raise UnsupportedMediaError("video stream has no frames")
    return frame


def is_compatible(container: InputContainer, *, allow_b_frames: bool) -> bool:
    video = get_video_stream(container).codec_context
    audio = containers.find_audio_stream(container)
    return (
        video.name == "h264"
        and video.pix_fmt in ("yuv420p", "yuvj420p")
        and (allow_b_frames or not video.has_b_frames)
        and (audio is None or audio.codec_context.name == "aac")
    )


def copy_streams(container: InputContainer, output: OutputContainer) -> None:
    input_streams = get_input_streams(container)
    copies = {stream.index: output.add_stream_from_template(stream) for stream in input_streams}
    for packet in container.demux(*input_streams):
        # The demuxer ends each stream with an empty packet.
        if packet.size:
            packet.stream = copies[packet.stream_index]
            output.mux(packet)


def transcode_streams(
    container: InputContainer, output: OutputContainer, rotation: int, duration_sec: float
) -> None:
    video = add_h264_stream(output, get_video_stream(container), duration_sec)
    video.set_display_rotation(rotation)
    audio = None
    if containers.find_audio_stream(container):
        audio = output.add_stream("aac", AUDIO_SAMPLE_RATE, layout="mono", bit_rate=AUDIO_BIT_RATE)

    for frame in container.decode(*get_input_streams(container)):
        if isinstance(frame, av.VideoFrame):
            # Otherwise the encoder would reuse the source's frame types.
            frame.pict_type = av.video.frame.PictureType.NONE
            output.mux(video.encode(frame))
        elif audio and isinstance(frame, av.AudioFrame):
            output.mux(audio.encode(frame))
    output.mux(video.encode(None))
    if audio:
        output.mux(audio.encode(None))


def add_h264_stream(
    output: OutputContainer, source: av.VideoStream, duration_sec: float
) -> av.VideoStream:
    available_bit_rate = int(TARGET_SIZE_BITS / max(duration_sec, 1)) - AUDIO_BIT_RATE
    bit_rate = str(max(MIN_VIDEO_BIT_RATE, min(MAX_VIDEO_BIT_RATE, available_bit_rate)))
    options = {
        "profile": "baseline",
        "preset": "veryfast",
        "crf": "23",
        "maxrate": bit_rate,
        "bufsize": bit_rate,
    }
    size = (source.codec_context.width, source.codec_context.height)
    scale = min(1, MAX_SIDE_PIXELS / max(size))
    # 4:2:0 subsampling needs even dimensions.
    width, height = (max(2, round(side * scale) // 2 * 2) for side in size)
    return output.add_stream(
        "h264",
        source.average_rate,
        options,
        width=width,
        height=height,
        pix_fmt="yuv420p",
        time_base=VIDEO_TIME_BASE,
    )

"""Generates small media files, and reads their properties."""

import math
from array import array
from io import BytesIO

import av
from PIL import ExifTags, Image

SAMPLE_RATE = 8000
VIDEO_LOCATION = "-19.9200-043.9400/"


def create_image(size=(80, 60), image_format="JPEG", color="teal", mode="RGB", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def create_camera_photo():
    """Return a portrait photo as a phone stores it: 80x60, with an orientation and a position."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    return create_image(exif=exif, xmp=b"<GPSLatitude>19</GPSLatitude>", comment="GPS 19 S")


def encode_tone(container, stream, amplitudes):
    """Encode one second of a tone for each amplitude from 0 to 1."""
    for second, amplitude in enumerate(amplitudes):
        period = [int(30_000 * amplitude * math.sin(index * math.pi / 10)) for index in range(20)]
        frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
        frame.planes[0].update(array("h", period * (SAMPLE_RATE // 20)).tobytes())
        frame.sample_rate = SAMPLE_RATE
        frame.pts = second * SAMPLE_RATE
        container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def create_audio(
    duration_sec=2, container_format="ogg", codec="libopus", amplitudes=None, **options
):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format, container_options=options) as container:
        stream = container.add_stream(codec, SAMPLE_RATE, layout="mono")
        encode_tone(container, stream, amplitudes or [0.5] * duration_sec)
    return buffer.getvalue()


def create_video(container_format="mp4", codec="h264", rotation=0, audio_codec="aac", **options):
    """Return a 2 s video of 160x120 pixels, with a position in its metadata."""
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        container.metadata["location"] = VIDEO_LOCATION
        video = container.add_stream(codec, 10, options, width=160, height=120, pix_fmt="yuv420p")
        video.set_display_rotation(rotation)
        if audio_codec:
            audio = container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
            encode_tone(container, audio, [0.5, 0.5])
        for index in range(20):
            frame = av.VideoFrame.from_image(Image.new("RGB", (160, 120), (10 * index, 80, 160)))
            container.mux(video.encode(frame))
        container.mux(video.encode(None))
    return buffer.getvalue()


def open_media(content):
    return av.open(BytesIO(content))


def get_codec_names(content):
    with open_media(content) as container:
        return [stream.codec_context.name for stream in container.streams]


def upload_file(client, content, file_name="file.bin"):
    return client.post("/api/v1/media", data={"file": (BytesIO(content), file_name)})


def get_stored_file_names(gateways):
    paths = gateways.file_storage.directory.rglob("*")
    return sorted(path.name for path in paths if path.is_file())

from random import Random

import pytest
from PIL import Image

from baton.media.errors import UnsupportedMediaError
from baton.media.formats.audio import convert_audio
from baton.media.formats.images import convert_image
from baton.media.formats.video import convert_video, decode_first_frame
from dev.graph_api.media_rules import MAX_WHATSAPP_BYTES, detect_accepted_type
from tests.support import media_files

VIDEO_VARIANTS = {
    "baseline": {"profile": "baseline"},
    "b-frames": {"bf": "2"},
    "silent": {"audio_codec": None},
    "hevc": {"container_format": "mov", "codec": "hevc", "x265-params": "log-level=none"},
    "webm": {"container_format": "webm", "codec": "libvpx", "audio_codec": "libopus"},
}


@pytest.fixture
def convert(tmp_path):
    def convert_content(converter, content, **options):
        source = tmp_path / "source"
        source.write_bytes(content)
        return converter(source, tmp_path, **options)

    return convert_content


def test_photo_is_turned_upright(convert):
    converted = convert(convert_image, media_files.create_camera_photo())

    assert Image.open(converted.path).size == (converted.width, converted.height) == (60, 80)


def test_photo_loses_its_location(convert):
    converted = convert(convert_image, media_files.create_camera_photo())

    for path in [converted.path, converted.thumbnail_path]:
        assert b"Exif" not in path.read_bytes()
        assert b"GPS" not in path.read_bytes()


def test_sticker_keeps_its_transparency(convert):
    sticker = media_files.create_image(image_format="WEBP", mode="RGBA", color=(0, 0, 0, 0))

    converted = convert(convert_image, sticker)

    assert converted.mime_type == "image/png"
    assert Image.open(converted.path).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(("mode", "side"), [("RGB", 2048), ("RGBA", 1024)])
def test_incompressible_image_fits_the_whatsapp_limit(tmp_path, mode, side):
    noise = Random(1).randbytes(side * side * len(mode))
    Image.frombytes(mode, (side, side), noise).save(tmp_path / "source", "PNG", compress_level=0)

    converted = convert_image(tmp_path / "source", tmp_path)

    assert converted.path.stat().st_size < MAX_WHATSAPP_BYTES["image"]


def test_truncated_photo_is_rejected(convert):
    with pytest.raises(UnsupportedMediaError):
        convert(convert_image, media_files.create_image((800, 600))[:1000])


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("ogg", "libopus"), ("webm", "libopus"), ("mp4", "aac"), ("mp3", "mp3"), ("wav", "pcm_s16le")],
)
def test_audio_becomes_aac_in_mp4(convert, container_format, codec):
    converted = convert(convert_audio, media_files.create_audio(3, container_format, codec))

    content = converted.path.read_bytes()
    assert detect_accepted_type(content) == "audio/mp4"
    assert round(media_files.open_media(content).duration / 1e6) == converted.duration_sec == 3


def test_waveform_follows_the_volume(convert):
    converted = convert(convert_audio, media_files.create_audio(amplitudes=[0, 0.4, 0.8]))

    assert len(converted.waveform) == 48
    assert converted.waveform[8::16] == pytest.approx([0, 50, 100], abs=15)


@pytest.mark.parametrize("variant", VIDEO_VARIANTS)
def test_outbound_video_is_accepted_by_the_channels(convert, variant):
    source = media_files.create_video(**VIDEO_VARIANTS[variant])

    content = convert(convert_video, source, allow_b_frames=False).path.read_bytes()

    assert detect_accepted_type(content) == "video/mp4"
    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize("variant", ["baseline", "webm"])
def test_video_keeps_its_duration_and_sound(convert, variant):
    source = media_files.create_video(**VIDEO_VARIANTS[variant])

    content = convert(convert_video, source, allow_b_frames=False).path.read_bytes()

    assert round(media_files.open_media(content).duration / 1e6) == 2
    assert media_files.get_codec_names(content) == ["h264", "aac"]


@pytest.mark.parametrize("variant", ["baseline", "hevc"])
def test_portrait_video_stays_portrait(convert, variant):
    source = media_files.create_video(rotation=-90, **VIDEO_VARIANTS[variant])

    converted = convert(convert_video, source, allow_b_frames=False)

    assert (converted.width, converted.height) == (120, 160)
    assert Image.open(converted.thumbnail_path).size == (120, 160)
    assert decode_first_frame(converted.path).rotation == -90


@pytest.mark.parametrize("variant", ["baseline", "b-frames"])
def test_video_loses_its_location(convert, variant):
    source = media_files.create_video(**VIDEO_VARIANTS[variant])

    content = convert(convert_video, source, allow_b_frames=False).path.read_bytes()

    assert "location" in media_files.open_media(source).metadata
    assert "location" not in media_files.open_media(content).metadata

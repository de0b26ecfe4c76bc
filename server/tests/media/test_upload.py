import pytest
from sqlalchemy import select

from baton.core.database import db
from baton.gateways.storage import StorageError
from baton.media.limits import MEGABYTE
from baton.media.models import Media
from tests.support import media_files
from tests.support.media_files import get_stored_file_names, upload_file


def get_all_media():
    return db.session.scalars(select(Media)).all()


@pytest.mark.parametrize(
    ("create_file", "expected_kind"),
    [
        (media_files.create_image, "image"),
        (media_files.create_audio, "audio"),
        (media_files.create_video, "video"),
    ],
)
def test_kind_comes_from_the_content(staff_client, create_file, expected_kind):
    response = upload_file(staff_client, create_file(), "report.pdf")

    assert (response.status_code, response.json["kind"]) == (201, expected_kind)


@pytest.mark.parametrize(
    ("create_file", "expected_size"),
    [
        (media_files.create_camera_photo, (60, 80)),
        (lambda: media_files.create_video(rotation=90), (120, 160)),
    ],
)
def test_upright_dimensions_are_known_before_conversion(staff_client, create_file, expected_size):
    upload_file(staff_client, create_file())

    [media] = get_all_media()
    assert (media.width, media.height) == expected_size


@pytest.mark.parametrize("content", [b"", b"<svg onload='alert(1)'/>", b"%PDF-1.7", b"\0" * 4096])
def test_other_content_is_rejected(staff_client, gateways, content):
    response = upload_file(staff_client, content, "photo.jpg")

    assert (response.status_code, response.json["code"]) == (422, "unsupported_media")
    assert get_stored_file_names(gateways) == []


def test_playlist_is_rejected(staff_client):
    playlist = b"ffconcat version 1.0\nfile upload\nduration 1\n"

    assert upload_file(staff_client, playlist).json["code"] == "unsupported_media"


def test_request_without_a_file_is_rejected(staff_client):
    assert staff_client.post("/api/v1/media", data={"file": "text"}).status_code == 422


@pytest.mark.parametrize(
    ("create_file", "megabytes"), [(media_files.create_image, 5), (media_files.create_video, 16)]
)
def test_file_at_its_size_limit_is_accepted(staff_client, create_file, megabytes):
    content = create_file().ljust(megabytes * MEGABYTE, b"\0")

    assert upload_file(staff_client, content).status_code == 201


@pytest.mark.parametrize(
    ("create_file", "megabytes"), [(media_files.create_image, 5), (media_files.create_video, 16)]
)
def test_file_over_its_size_limit_is_rejected(staff_client, gateways, create_file, megabytes):
    response = upload_file(staff_client, create_file().ljust(megabytes * MEGABYTE + 1, b"\0"))

    assert (response.status_code, response.json["code"]) == (413, "media_too_large")
    assert response.json["details"]["maxBytes"] == megabytes * MEGABYTE
    assert get_stored_file_names(gateways) == []


def test_body_of_20_mb_is_rejected(staff_client):
    assert upload_file(staff_client, bytes(20 * MEGABYTE)).status_code == 413


def test_small_file_with_too_many_pixels_is_rejected(staff_client):
    content = media_files.create_image((8000, 8000), "PNG", color=0, mode="1")

    assert upload_file(staff_client, content).json["code"] == "media_too_large"


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(300, 201), (302, 422)])
def test_audio_is_limited_to_five_minutes(staff_client, duration_sec, expected_status):
    content = media_files.create_audio(duration_sec, "wav", "pcm_s16le")

    assert upload_file(staff_client, content).status_code == expected_status


def test_duration_is_measured_when_the_header_lacks_it(staff_client):
    upload_file(staff_client, media_files.create_audio(6, "webm", live="1"))

    assert get_all_media()[0].duration_sec == 6


def test_storage_failure_is_reported_and_stores_no_row(staff_client, gateways, monkeypatch):
    def raise_storage_error(key, source):
        raise StorageError("connection refused")

    monkeypatch.setattr(gateways.file_storage, "save_file", raise_storage_error)

    response = upload_file(staff_client, media_files.create_image())

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
    assert get_all_media() == []


def test_conversion_deletes_the_original(staff_client, gateways, task_queue):
    upload_file(staff_client, media_files.create_camera_photo())

    task_queue.run_due_tasks()

    assert get_stored_file_names(gateways) == ["image.jpg", "thumbnail.jpg"]

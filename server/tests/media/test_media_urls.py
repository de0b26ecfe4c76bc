from datetime import timedelta

import pytest

from baton.core.database import db
from baton.media.models import Media
from baton.media.urls import build_media_url, build_thumbnail_url
from tests.support.media_files import create_image, upload_file


@pytest.fixture
def upload(staff_client, task_queue):
    response = upload_file(staff_client, create_image())
    task_queue.run_due_tasks()
    return response.json


@pytest.fixture
def media(upload):
    return db.session.get(Media, upload["mediaId"])


def test_upload_url_works_before_the_conversion(staff_client, anonymous_client):
    content = create_image()

    response = anonymous_client.get(upload_file(staff_client, content).json["mediaUrl"])

    assert response.data == content


def test_upload_url_works_after_the_conversion(anonymous_client, upload):
    response = anonymous_client.get(upload["mediaUrl"])

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")
    assert response.content_length == len(response.data)


def test_thumbnail_is_served(anonymous_client, media):
    response = anonymous_client.get(build_thumbnail_url(media))

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


def test_url_is_constant_within_a_day(upload, media, clock):
    clock.shift(timedelta(hours=8))

    assert build_media_url(media) == upload["mediaUrl"]


@pytest.mark.parametrize(("days", "expected_status"), [(1, 200), (6, 200), (7, 403)])
def test_url_expires_within_seven_days(anonymous_client, upload, clock, days, expected_status):
    clock.shift(timedelta(days=days))

    assert anonymous_client.get(upload["mediaUrl"]).status_code == expected_status


def test_extended_expiry_is_rejected(anonymous_client, upload):
    url = upload["mediaUrl"].replace("expires=1", "expires=2")

    assert anonymous_client.get(url).status_code == 403


def test_signature_does_not_open_other_media(staff_client, anonymous_client, upload):
    other_id = upload_file(staff_client, create_image()).json["mediaId"]

    response = anonymous_client.get(upload["mediaUrl"].replace(upload["mediaId"], other_id))

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("header", "part"),
    [("bytes=0-1", slice(0, 2)), ("bytes=100-", slice(100, None)), ("bytes=-10", slice(-10, None))],
)
def test_range_request_returns_that_part(anonymous_client, upload, header, part):
    content = anonymous_client.get(upload["mediaUrl"]).data

    response = anonymous_client.get(upload["mediaUrl"], headers={"Range": header})

    assert (response.status_code, response.data) == (206, content[part])
    assert response.content_range.length == len(content)


def test_range_past_the_end_is_rejected(anonymous_client, upload):
    response = anonymous_client.get(upload["mediaUrl"], headers={"Range": "bytes=999999-"})

    assert response.status_code == 416

"""A request past a limit gets an error that names the limit, and stores nothing."""

import json
from io import BytesIO

import pytest

from baton.core.settings import get_settings
from baton.media.limits import MEGABYTE
from dev.graph_api.webhooks import build_webhook_headers
from tests.support import media_files
from tests.support.api_operations import OPERATIONS_BY_ID
from tests.support.database_snapshot import take_snapshot

# What gunicorn passes to the app for a body without Content-Length.
CHUNKED_ENVIRON = {"wsgi.input_terminated": True, "HTTP_TRANSFER_ENCODING": "chunked"}


def build_oversized_image():
    return {"file": media_files.create_image().ljust(5 * MEGABYTE + 1, b"\0")}


def build_oversized_video():
    return {"file": media_files.create_video().ljust(16 * MEGABYTE + 1, b"\0")}


def build_long_recording():
    return {"file": media_files.create_audio(302)}


@pytest.mark.parametrize(
    ("operation", "build_changes", "expected_limit"),
    [
        pytest.param(OPERATIONS_BY_ID[operation_id], build_changes, limit, id=name)
        for name, operation_id, build_changes, limit in [
            ("json_body", "addNote", lambda: {"text": "a" * 256 * 1024}, "262144 bytes"),
            ("agent_text", "agentSendMessage", lambda: {"text": "a" * 4097}, "4096"),
            ("caption", "sendMessage", lambda: {"text": "a" * 1025}, "1024"),
            ("image", "uploadMedia", build_oversized_image, "5242880 bytes"),
            ("video", "uploadMedia", build_oversized_video, "16777216 bytes"),
            ("recording", "uploadMedia", build_long_recording, "300 s"),
            ("question", "askAnalyst", lambda: {"question": "a" * 501}, "500 characters"),
            ("calendar_range", "getCalendar", lambda: {"to": "2027-04-13"}, "62 days"),
        ]
    ],
)
def test_request_past_a_limit_is_refused(send_request, gateways, build_changes, expected_limit):
    snapshot = take_snapshot()

    response = send_request(build_changes())

    assert response.status_code in (413, 422)
    assert expected_limit in response.text
    assert take_snapshot() == snapshot
    assert media_files.get_stored_file_names(gateways) == []


def test_chunked_json_body_past_the_limit_is_refused(staff_client):
    body = json.dumps({"title": "Prices", "text": "From R$ 90"}).encode().ljust(256 * 1024 + 1)

    response = staff_client.post(
        "/api/v1/saved-replies",
        input_stream=BytesIO(body),
        content_type="application/json",
        environ_overrides=CHUNKED_ENVIRON,
    )

    assert response.status_code == 413


def test_chunked_webhook_past_the_limit_is_refused(anonymous_client):
    body = b"{}".ljust(4 * MEGABYTE + 1)
    headers = build_webhook_headers(get_settings().meta_app_secret.get_secret_value(), body)

    response = anonymous_client.post(
        "/webhooks/meta",
        input_stream=BytesIO(body),
        headers=headers,
        environ_overrides=CHUNKED_ENVIRON,
    )

    assert response.status_code == 413

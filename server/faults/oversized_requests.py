"""A request past each of the server's limits."""

import re
from collections.abc import Iterator
from io import BytesIO
from typing import NamedTuple

import av
import httpx
from PIL import Image

from baton.backoffice.models import ProviderAccount
from baton.core.database import db
from baton.media.limits import MEGABYTE
from dev.businesses import get_cached_password_hash
from dev.routes import TEST_PASSWORD
from faults.api_client import ApiClient
from faults.system import System
from faults.traffic import ConversationLog, create_photo

# Larger than the memory that a process may add, so that buffering it fails.
OVERSIZED_BYTES = 128 * MEGABYTE
PROVIDER_EMAIL = "team@provider.example"
SAMPLE_RATE = 8000
ALLOWED_SIGN_IN_FAILURES = 10


class OversizedRequest(NamedTuple):
    description: str
    request: httpx.Request
    # The text with which the response names the limit.
    limit_text: str


def build_oversized_requests(api: ApiClient, log: ConversationLog) -> Iterator[OversizedRequest]:
    build_request = api.system.http_client.build_request
    staff_headers = api.build_headers("/")
    json_headers = staff_headers | {"Content-Type": "application/json"}
    content = bytes(OVERSIZED_BYTES)

    for name, path, limit_text in [
        ("JSON body", "/api/v1/saved-replies", "262144 bytes"),
        ("Webhook body", "/webhooks/meta", "4194304 bytes"),
    ]:
        request = build_request("POST", path, content=BytesIO(content), headers=json_headers)
        yield OversizedRequest(f"{name} of 128 MB", request, limit_text)
        chunks = (bytes(MEGABYTE) for _ in range(OVERSIZED_BYTES // MEGABYTE))
        request = build_request("POST", path, content=chunks, headers=json_headers)
        yield OversizedRequest(f"{name} of 128 MB, chunked", request, limit_text)

    for description, file, limit_text in [
        ("Upload of 128 MB", content, "limit of 16"),
        ("Photo of 6 MB", create_photo().ljust(6 * MEGABYTE, b"\0"), "5242880 bytes"),
        ("Photo of 64 megapixels", create_large_bitmap(), "52000000"),
        ("Recording of 302 s", create_recording(302), "300 s"),
    ]:
        request = build_request(
            "POST", "/api/v1/media", files={"file": BytesIO(file)}, headers=staff_headers
        )
        yield OversizedRequest(description, request, limit_text)

    path = f"/api/v1/conversations/{log.conversation_id}/messages"
    body = {"idempotencyKey": "long-text", "kind": "text", "text": "a" * 200_000}
    request = build_request("POST", path, json=body, headers=staff_headers)
    yield OversizedRequest("Message of 200,000 characters", request, "4096")

    body = {"question": "a" * 200_000}
    request = build_request("POST", "/api/v1/analyst/queries", json=body, headers=staff_headers)
    yield OversizedRequest("Question of 200,000 characters", request, "500 characters")

    path = "/api/v1/calendar?from=2000-01-01&to=2099-12-31"
    request = build_request("GET", path, headers=staff_headers)
    yield OversizedRequest("Calendar range of 100 years", request, "62 days")

    sign_in_to_back_office(api.system)
    path = f"/admin/businesses/{api.credentials.business_id}/ad-spend"
    request = build_request("POST", path, files={"file": BytesIO(content)})
    yield OversizedRequest("Ad spend file of 128 MB", request, "20 MB")

    body = {"email": "ana@clinic.example", "password": "wrong-password"}
    request = build_request("POST", "/api/v1/auth/login", json=body)
    for _ in range(ALLOWED_SIGN_IN_FAILURES):
        api.send_with_retries(request)
    yield OversizedRequest("Eleventh failed sign-in", request, "10 per 15 minute")


def create_large_bitmap() -> bytes:
    buffer = BytesIO()
    Image.new("1", (8000, 8000)).save(buffer, "PNG")
    return buffer.getvalue()


def create_recording(duration_sec: int) -> bytes:
    buffer = BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("aac", SAMPLE_RATE, layout="mono")
        frame = av.AudioFrame("s16", "mono", SAMPLE_RATE * duration_sec)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate = SAMPLE_RATE
        frame.pts = 0
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return buffer.getvalue()


def sign_in_to_back_office(system: System) -> None:
    with system.deployment.open_transaction():
        password_hash = get_cached_password_hash(TEST_PASSWORD)
        db.session.add(ProviderAccount(email=PROVIDER_EMAIL, password_hash=password_hash))
    page = system.http_client.get("/admin/sign-in").text
    [csrf_token] = re.findall(r'name="csrf_token" value="([^"]+)"', page)
    form = {"email": PROVIDER_EMAIL, "password": TEST_PASSWORD, "csrf_token": csrf_token}
    if not system.http_client.post("/admin/sign-in", data=form).is_redirect:
        raise RuntimeError(f"the back office refused the sign-in of {PROVIDER_EMAIL}")

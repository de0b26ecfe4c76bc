"""The requests of one business, repeated after a transient failure as Meta and the app do."""

import json
from contextlib import suppress
from time import monotonic, sleep

import httpx

from benchmarks.http_client import build_bearer_header
from dev.deployment.businesses import BusinessCredentials
from dev.graph_api.records import ChannelMessage
from dev.graph_api.webhooks import build_client_message_webhook, build_webhook_headers
from faults.system import System

RETRY_DELAY_SECONDS = 0.25
RETRY_TIMEOUT_SECONDS = 180


class ApiClient:
    def __init__(self, system: System, credentials: BusinessCredentials) -> None:
        self.system = system
        self.credentials = credentials
        self.retry_count = 0

    def build_headers(self, path: str) -> dict[str, str]:
        if path.startswith("/agent/"):
            return build_bearer_header(self.credentials.agent_api_key)
        return build_bearer_header(self.credentials.owner_access_token)

    def call_api(
        self, method: str, path: str, body: object = None, *, file: bytes | None = None
    ) -> httpx.Response:
        request = self.system.http_client.build_request(
            method,
            f"/api/v1{path}",
            headers=self.build_headers(path),
            json=body,
            files=None if file is None else {"file": file},
        )
        return self.send_with_retries(request)

    def post_client_message(self, message: ChannelMessage) -> None:
        body = json.dumps(build_client_message_webhook(message, "Marina Costa")).encode()
        headers = build_webhook_headers(self.system.deployment.meta_app_secret, body)
        request = self.system.http_client.build_request(
            "POST", "/webhooks/meta", content=body, headers=headers
        )
        self.send_with_retries(request).raise_for_status()

    def send_with_retries(self, request: httpx.Request) -> httpx.Response:
        deadline = monotonic() + RETRY_TIMEOUT_SECONDS
        while monotonic() < deadline:
            with suppress(httpx.TransportError):
                response = self.system.http_client.send(request)
                if not response.is_server_error:
                    return response
            self.retry_count += 1
            sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{request.method} {request.url} failed for {RETRY_TIMEOUT_SECONDS} s")

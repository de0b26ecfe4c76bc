"""Posts signed events to a business's agent."""

import hmac
from typing import Protocol

import httpx

from baton.core.clock import get_current_time

TIMESTAMP_HEADER = "X-Baton-Timestamp"
SIGNATURE_HEADER = "X-Baton-Signature"
REQUEST_TIMEOUT_SECONDS = 5


class AgentDeliveryError(Exception):
    """The agent did not acknowledge the event."""


class AgentGateway(Protocol):
    def post_event(self, url: str, body: bytes, signing_secret: str) -> None:
        """Return once the agent has acknowledged `body`, or raise `AgentDeliveryError`."""


def compute_signature(signing_secret: str, timestamp: str, body: bytes) -> str:
    digest = hmac.digest(signing_secret.encode(), f"{timestamp}.".encode() + body, "sha256")
    return f"sha256={digest.hex()}"


class HttpAgentGateway:
    def __init__(self, transport: httpx.BaseTransport | None = None) -> None:
        self.http_client = httpx.Client(
            transport=transport,
            timeout=REQUEST_TIMEOUT_SECONDS,
            # The worker's concurrency is the limit. One slow agent would exhaust a lower one.
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        )

    def post_event(self, url: str, body: bytes, signing_secret: str) -> None:
        timestamp = str(int(get_current_time().timestamp()))
        headers = {
            "Content-Type": "application/json",
            TIMESTAMP_HEADER: timestamp,
            SIGNATURE_HEADER: compute_signature(signing_secret, timestamp, body),
        }
        try:
            response = self.http_client.post(url, content=body, headers=headers)
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise AgentDeliveryError(f"{type(error).__name__}: {error}") from error
        if not response.is_success:
            raise AgentDeliveryError(f"the agent responded with status {response.status_code}")

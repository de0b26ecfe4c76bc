"""Connects the real Graph API client to the fake, without a socket."""

import json

import httpx
from flask import current_app

from baton.core.settings import get_settings
from baton.gateways.graph_api import HttpGraphApi
from dev.graph_api.app import API_VERSION, create_graph_api_app
from dev.graph_api.state import FakeGraphApi
from dev.graph_api.webhooks import build_webhook_headers

ORIGIN = "https://graph.test"


def post_webhook(webhook):
    """Post a JSON value, or raw bytes, with a valid signature."""
    body = webhook if isinstance(webhook, bytes) else json.dumps(webhook).encode()
    headers = build_webhook_headers(get_settings().meta_app_secret.get_secret_value(), body)
    return current_app.test_client().post("/webhooks/meta", data=body, headers=headers)


class InProcessGraphApi(FakeGraphApi):
    """Holds its receipts and echoes until a test calls `post_pending_webhooks`."""

    def __init__(self):
        self.pending_webhooks = []
        self.is_reachable = True
        self.after_next_send = None
        super().__init__(ORIGIN, self.pending_webhooks.append)
        self.client = HttpGraphApi(
            f"{ORIGIN}/{API_VERSION}", [ORIGIN], httpx.MockTransport(self.handle_request)
        )
        self.wsgi_transport = httpx.WSGITransport(create_graph_api_app(self))

    def handle_request(self, request):
        if not self.is_reachable:
            raise httpx.ConnectError("connection refused")
        response = self.wsgi_transport.handle_request(request)
        if self.after_next_send and request.url.path.endswith("/messages"):
            callback, self.after_next_send = self.after_next_send, None
            callback()
        return response

    def time_out_next_send(self):
        """Deliver the next message to the client, but lose the response."""

        def raise_timeout():
            raise httpx.ReadTimeout("timed out")

        self.after_next_send = raise_timeout

    def post_pending_webhooks(self):
        while self.pending_webhooks:
            post_webhook(self.pending_webhooks.pop(0))

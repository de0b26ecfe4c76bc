"""An agent endpoint behind the real gateway. It records requests and does nothing else."""

import json

import httpx

from baton.gateways.agent import HttpAgentGateway


class RecordingAgentGateway(HttpAgentGateway):
    def __init__(self):
        super().__init__(httpx.MockTransport(self.handle_request))
        self.requests = []
        self.status_code = 204
        self.error = None

    def handle_request(self, request):
        self.requests.append(request)
        if self.error:
            raise self.error
        return httpx.Response(self.status_code)

    def get_events(self, kind):
        events = [json.loads(request.content) for request in self.requests]
        return [event for event in events if event["kind"] == kind]

"""The endpoints of the two fake agents."""

import hmac
from functools import cache

import httpx
from apiflask import APIBlueprint
from flask import abort, request

from baton.core.clock import get_current_time
from baton.core.settings import get_settings
from baton.gateways.agent import SIGNATURE_HEADER, TIMESTAMP_HEADER, compute_signature
from dev.agent.scripted_agent import ScriptedAgent
from dev.businesses import AGENT_SIGNING_SECRET

TIMESTAMP_TOLERANCE_SECONDS = 300

blueprint = APIBlueprint("dev_agent", __name__, url_prefix="/dev/agent", enable_openapi=False)


@cache
def get_scripted_agent() -> ScriptedAgent:
    return ScriptedAgent(httpx.Client(base_url=get_settings().public_url))


@blueprint.before_request
def verify_signature() -> None:
    timestamp = request.headers.get(TIMESTAMP_HEADER, default=0, type=int)
    signature = request.headers.get(SIGNATURE_HEADER, "")
    expected_signature = compute_signature(AGENT_SIGNING_SECRET, str(timestamp), request.get_data())
    is_recent = abs(get_current_time().timestamp() - timestamp) <= TIMESTAMP_TOLERANCE_SECONDS
    if not (is_recent and hmac.compare_digest(signature.encode(), expected_signature.encode())):
        abort(401)


@blueprint.post("/scripted")
def respond_to_event() -> tuple[str, int]:
    get_scripted_agent().handle_event(request.get_json())
    return "", 204


@blueprint.post("/manual")
def acknowledge_event() -> tuple[str, int]:
    return "", 204

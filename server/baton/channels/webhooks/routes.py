"""The endpoint that Meta calls for all three channels."""

from hmac import compare_digest

from apiflask import APIBlueprint
from flask import Response, request

from baton.channels.webhooks.actions import store_webhook
from baton.channels.webhooks.signatures import SIGNATURE_HEADER, compute_signature
from baton.core.errors import ForbiddenError
from baton.core.settings import get_settings

MAX_WEBHOOK_BODY_BYTES = 4 * 1024 * 1024

blueprint = APIBlueprint("webhooks", __name__, enable_openapi=False)


class InvalidSignatureError(ForbiddenError):
    code = "invalid_signature"


@blueprint.get("/webhooks/meta")
def verify_subscription() -> Response:
    expected_token = get_settings().meta_verify_token.get_secret_value()
    token = request.args.get("hub.verify_token", "")
    if request.args.get("hub.mode") != "subscribe":
        raise ForbiddenError("hub.mode must be subscribe")
    if not compare_digest(token.encode(), expected_token.encode()):
        raise ForbiddenError("hub.verify_token does not match")
    return Response(request.args.get("hub.challenge", ""), mimetype="text/plain")


@blueprint.post("/webhooks/meta")
def receive_webhook() -> Response:
    request.max_content_length = MAX_WEBHOOK_BODY_BYTES
    body = request.get_data()
    expected_signature = compute_signature(get_settings().meta_app_secret.get_secret_value(), body)
    signature = request.headers.get(SIGNATURE_HEADER, "")
    if not compare_digest(signature.encode(), expected_signature.encode()):
        raise InvalidSignatureError(f"{SIGNATURE_HEADER} does not match the body")
    store_webhook(body)
    return Response("EVENT_RECEIVED", mimetype="text/plain")

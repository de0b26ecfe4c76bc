"""The HTTP routes of the fake Graph API."""

import time
from typing import cast

from flask import Blueprint, Flask, Response, abort, current_app, request
from pydantic import ValidationError

from baton.channels.models import Channel
from baton.core.schemas import RequestSchema
from baton.gateways.graph_api import JsonObject
from dev.graph_api import messenger, whatsapp
from dev.graph_api.media_rules import validate_upload
from dev.graph_api.records import HostedFile, MetaError
from dev.graph_api.state import FakeGraphApi

API_VERSION = "v26.0"
EXPIRED_ACCESS_TOKEN = "expired"
# Smaller than the number of templates, so that a client has to follow the cursor.
TEMPLATE_PAGE_SIZE = 10

graph_blueprint = Blueprint("graph", __name__, url_prefix=f"/{API_VERSION}")
root_blueprint = Blueprint("root", __name__)


class Faults(RequestSchema):
    response_delay_sec: float = 0
    error_code: int = 2
    error_count: int = 0


def get_fake() -> FakeGraphApi:
    return cast(FakeGraphApi, current_app.extensions["fake_graph_api"])


@graph_blueprint.before_request
def validate_access_token() -> None:
    token = request.authorization.token if request.authorization else None
    if token in (None, EXPIRED_ACCESS_TOKEN):
        raise MetaError("Error validating access token", 190)


@graph_blueprint.after_request
def delay_response(response: Response) -> Response:
    time.sleep(get_fake().response_delay_sec)
    return response


@graph_blueprint.post("/<account_id>/messages")
def send_message(account_id: str) -> JsonObject:
    fake = get_fake()
    if fake.send_errors:
        raise fake.send_errors.popleft()
    body = request.get_json()
    if "messaging_product" in body:
        return whatsapp.send_message(fake, account_id, body)
    return messenger.send_message(fake, account_id, body)


def host_uploaded_file(channel: Channel, field_name: str) -> HostedFile:
    if field_name not in request.files:
        raise MetaError(f"The parameter {field_name} is required", 100)
    file = request.files[field_name]
    content = file.read()
    validate_upload(channel, content, file.mimetype)
    return get_fake().host_file(channel, content, file.mimetype)


@graph_blueprint.post("/<account_id>/media")
def upload_whatsapp_media(account_id: str) -> JsonObject:
    if request.form.get("messaging_product") != "whatsapp":
        raise MetaError("The parameter messaging_product is required", 100)
    return {"id": host_uploaded_file(Channel.WHATSAPP, "file").id}


@graph_blueprint.post("/<account_id>/message_attachments")
def upload_messenger_attachment(account_id: str) -> JsonObject:
    if "message" not in request.form:
        raise MetaError("The parameter message is required", 100)
    channel = messenger.get_account_channel(account_id)
    return {"attachment_id": host_uploaded_file(channel, "filedata").id}


@graph_blueprint.get("/<account_id>/message_templates")
def list_templates(account_id: str) -> JsonObject:
    templates = get_fake().templates
    start = request.args.get("after", 0, type=int)
    end = start + TEMPLATE_PAGE_SIZE
    paging: JsonObject = {"cursors": {"before": str(start), "after": str(end)}}
    if end < len(templates):
        paging["next"] = f"{request.base_url}?after={end}"
    return {"data": [template.serialize() for template in templates[start:end]], "paging": paging}


@graph_blueprint.get("/<node_id>")
def get_node(node_id: str) -> JsonObject:
    """Describe a media file or a client's profile."""
    fake = get_fake()
    if file := fake.files.get(node_id):
        return {"url": file.url, "mime_type": file.mime_type, "file_size": len(file.content)}
    if name := fake.profile_names.get(node_id):
        first_name, _, last_name = name.partition(" ")
        profile = {"name": name, "first_name": first_name, "last_name": last_name}
        fields = request.args.get("fields", "").split(",")
        return {field: value for field, value in profile.items() if field in fields}
    raise MetaError(f"Object with ID '{node_id}' does not exist", 100, 33)


@root_blueprint.get("/cdn/<file_id>")
def download_file(file_id: str) -> Response:
    file = get_hosted_file(file_id)
    if file.requires_token:
        validate_access_token()
    return build_file_response(file)


def get_hosted_file(file_id: str) -> HostedFile:
    return get_fake().files.get(file_id) or abort(404)


def build_file_response(file: HostedFile) -> Response:
    response = Response(file.content, content_type=file.mime_type)
    response.headers["Content-Disposition"] = "attachment"
    response.make_conditional(request, accept_ranges=True, complete_length=len(file.content))
    return response


@root_blueprint.get("/control/messages")
def list_sent_messages() -> JsonObject:
    """List what clients have received, optionally from one `accountId`."""
    return {
        "items": [
            {
                "id": message.id,
                "channel": message.thread.channel,
                "accountId": message.thread.account_id,
                "recipientId": message.recipient_id,
                "kind": message.kind,
                "text": message.text,
                "mimeType": message.file.mime_type if message.file else None,
            }
            for message in get_fake().get_sent_messages()
            if request.args.get("accountId") in (None, message.thread.account_id)
        ]
    }


@root_blueprint.post("/control/files/<channel>")
def host_client_file(channel: str) -> JsonObject:
    """Host the request body as a file that a client sent. Returns the fields of `HostedFile`."""
    file = get_fake().host_file(Channel(channel), request.get_data(), request.mimetype)
    return {name: value for name, value in vars(file).items() if name != "content"}


@root_blueprint.put("/control/faults")
def set_faults() -> tuple[str, int]:
    """Replace the injected faults. An empty object clears them."""
    faults = Faults.model_validate(request.get_json())
    fake = get_fake()
    fake.response_delay_sec = faults.response_delay_sec
    fake.send_errors.clear()
    for _ in range(faults.error_count):
        fake.reject_next_send(faults.error_code)
    return "", 204


def handle_meta_error(error: MetaError) -> tuple[JsonObject, int]:
    body: JsonObject = {"message": str(error), "type": "OAuthException", "code": error.code}
    if error.subcode is not None:
        body["error_subcode"] = error.subcode
    return {"error": body}, 401 if error.code == 190 else 400


def handle_validation_error(error: ValidationError) -> tuple[JsonObject, int]:
    return handle_meta_error(MetaError(str(error), 100))


def create_graph_api_app(fake: FakeGraphApi) -> Flask:
    app = Flask(__name__)
    app.extensions["fake_graph_api"] = fake
    app.register_blueprint(graph_blueprint)
    app.register_blueprint(root_blueprint)
    app.register_error_handler(MetaError, handle_meta_error)
    app.register_error_handler(ValidationError, handle_validation_error)
    return app

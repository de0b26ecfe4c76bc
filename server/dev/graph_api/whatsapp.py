"""The WhatsApp send endpoint of the fake Graph API."""

from datetime import timedelta
from typing import Literal

from pydantic import AliasPath, BaseModel, Field

from baton.channels.models import Channel
from baton.gateways.graph_api import JsonObject
from dev.graph_api.records import ChannelMessage, MetaError, Thread
from dev.graph_api.state import FakeGraphApi
from dev.graph_api.templates import fill_placeholders
from dev.graph_api.webhooks import build_status_webhook

REPLY_WINDOW = timedelta(hours=24)


class Text(BaseModel):
    body: str = Field(min_length=1, max_length=4096)


class MediaReference(BaseModel):
    id: str
    caption: str | None = Field(None, max_length=1024)


class Parameter(BaseModel):
    type: Literal["text"]
    text: str
    parameter_name: str | None = Field(None, pattern=r"^[a-z_][a-z0-9_]*$")


class Component(BaseModel):
    type: Literal["header", "body"]
    parameters: list[Parameter]


class TemplateReference(BaseModel):
    name: str
    language: str = Field(validation_alias=AliasPath("language", "code"))
    components: list[Component] = []

    def get_values(self, component_type: str) -> dict[str, str]:
        return {
            parameter.parameter_name or str(position): parameter.text
            for component in self.components
            if component.type == component_type
            for position, parameter in enumerate(component.parameters, start=1)
        }


class SendRequest(BaseModel):
    messaging_product: Literal["whatsapp"]
    to: str | None = Field(None, pattern=r"^\+?\d{6,15}$")
    recipient: str | None = Field(None, pattern=r"^[A-Z]{2}\.[A-Za-z0-9.]+$")
    type: Literal["text", "template", "image", "audio", "video"]
    text: Text | None = None
    template: TemplateReference | None = None
    image: MediaReference | None = None
    audio: MediaReference | None = None
    video: MediaReference | None = None
    biz_opaque_callback_data: str | None = Field(None, max_length=512)


def render_template(fake: FakeGraphApi, reference: TemplateReference) -> str:
    for template in fake.templates:
        is_match = (template.name, template.language) == (reference.name, reference.language)
        if is_match and template.status == "APPROVED":
            header = fill_placeholders(template.header or "", reference.get_values("header"))
            body = fill_placeholders(template.body, reference.get_values("body"))
            return f"{header}\n\n{body}".strip()
    raise MetaError("Template name does not exist in the translation", 132001)


def build_message(fake: FakeGraphApi, thread: Thread, request: SendRequest) -> ChannelMessage:
    message = ChannelMessage(thread, request.type, callback_data=request.biz_opaque_callback_data)
    match getattr(request, request.type):
        case Text(body=body):
            message.text = body
        case TemplateReference() as reference:
            message.text = render_template(fake, reference)
        case MediaReference(id=file_id, caption=caption):
            message.file = fake.files.get(file_id)
            message.text = caption
            if message.file is None or not message.file.mime_type.startswith(request.type):
                raise MetaError(f"Media id is not an uploaded {request.type}", 131009)
            if caption is not None and request.type == "audio":
                raise MetaError("Unexpected key caption on param audio", 100)
        case _:
            raise MetaError(f"The parameter {request.type} is required", 131008)
    return message


def send_message(fake: FakeGraphApi, account_id: str, body: object) -> JsonObject:
    request = SendRequest.model_validate(body)
    recipient = request.to or request.recipient
    if recipient is None:
        raise MetaError("The parameter to is required", 131008)
    thread = Thread(Channel.WHATSAPP, account_id, recipient.removeprefix("+"))
    message = build_message(fake, thread, request)
    if request.type == "template" or fake.is_window_open(thread, REPLY_WINDOW):
        fake.deliver_to_client(message)
    else:
        # WhatsApp accepts the request and reports a closed window by webhook.
        fake.send_webhook(build_status_webhook(message, "failed", 131047))
    return {
        "messaging_product": "whatsapp",
        "contacts": [{"input": recipient}],
        "messages": [{"id": message.id}],
    }

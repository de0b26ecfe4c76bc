"""Requests and responses of WhatsApp's send endpoint."""

from pydantic import AliasPath, BaseModel, Field

from baton.channels.outbound import OutboundAttachment, OutboundMessage
from baton.gateways.graph_api import GraphApi, JsonObject
from baton.media.models import MediaKind


class UploadResponse(BaseModel):
    id: str


class SendResponse(BaseModel):
    message_id: str = Field(validation_alias=AliasPath("messages", 0, "id"))


def upload_attachment(
    graph_api: GraphApi, message: OutboundMessage, attachment: OutboundAttachment
) -> str:
    response = graph_api.post_files(
        f"{message.account_id}/media",
        message.access_token,
        {"messaging_product": "whatsapp", "type": attachment.file.mime_type},
        {"file": attachment.file},
    )
    return UploadResponse.model_validate(response).id


def build_body(message: OutboundMessage, message_type: str, content: JsonObject) -> JsonObject:
    body: JsonObject = {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "type": message_type,
        message_type: content,
        # Receipts repeat this value, which identifies the message even if the response is lost.
        "biz_opaque_callback_data": str(message.message_id),
    }
    if message.recipient_id.isdecimal():
        # Without the plus sign, Meta can prepend the business's country code.
        body["to"] = f"+{message.recipient_id}"
    else:
        body["recipient"] = message.recipient_id
    return body


def build_text_body(message: OutboundMessage) -> JsonObject:
    if message.template is not None:
        return build_body(message, "template", message.template)
    return build_body(message, "text", {"body": message.text, "preview_url": True})


def build_media_body(message: OutboundMessage, kind: MediaKind, attachment_id: str) -> JsonObject:
    content: JsonObject = {"id": attachment_id}
    if message.text:
        content["caption"] = message.text
    return build_body(message, kind, content)


def parse_message_id(response: JsonObject) -> str:
    return SendResponse.model_validate(response).message_id

"""Requests and responses of the Messenger and Instagram send endpoint."""

import json

from pydantic import BaseModel

from baton.channels.messenger.message_ids import normalize_message_id
from baton.channels.models import Channel
from baton.channels.outbound import OutboundAttachment, OutboundMessage
from baton.gateways.graph_api import GraphApi, JsonObject
from baton.media.models import MediaKind


class UploadResponse(BaseModel):
    attachment_id: str


class SendResponse(BaseModel):
    message_id: str


def upload_attachment(
    graph_api: GraphApi, message: OutboundMessage, attachment: OutboundAttachment
) -> str:
    description = {"attachment": {"type": attachment.kind, "payload": {"is_reusable": True}}}
    fields = {"message": json.dumps(description)}
    if message.channel is Channel.INSTAGRAM:
        fields["platform"] = "instagram"
    response = graph_api.post_files(
        f"{message.account_id}/message_attachments",
        message.access_token,
        fields,
        {"filedata": attachment.file},
    )
    return UploadResponse.model_validate(response).attachment_id


def build_body(message: OutboundMessage, content: JsonObject) -> JsonObject:
    if message.channel is Channel.MESSENGER:
        # The echo repeats this value, which identifies the message even if the response is lost.
        content = {**content, "metadata": str(message.message_id)}
    body: JsonObject = {"recipient": {"id": message.recipient_id}, "message": content}
    if message.needs_human_agent_tag:
        return {**body, "messaging_type": "MESSAGE_TAG", "tag": "HUMAN_AGENT"}
    return {**body, "messaging_type": "RESPONSE"}


def build_text_body(message: OutboundMessage) -> JsonObject:
    return build_body(message, {"text": message.text})


def build_media_body(message: OutboundMessage, kind: MediaKind, attachment_id: str) -> JsonObject:
    attachment: JsonObject = {"type": kind, "payload": {"attachment_id": attachment_id}}
    return build_body(message, {"attachment": attachment})


def parse_message_id(response: JsonObject) -> str:
    return normalize_message_id(SendResponse.model_validate(response).message_id)

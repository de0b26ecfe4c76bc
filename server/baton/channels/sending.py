"""Sends a stored message on its conversation's channel."""

from datetime import datetime, timedelta
from pathlib import PurePosixPath
from typing import Protocol

import structlog
from pydantic import ValidationError

from baton.channels.errors import SendError, classify_error_code
from baton.channels.links import disconnect_if_token_rejected, set_link_connected
from baton.channels.messenger import sender as messenger_sender
from baton.channels.models import Channel
from baton.channels.outbound import OutboundAttachment, OutboundMessage
from baton.channels.whatsapp import sender as whatsapp_sender
from baton.core.clock import get_current_time
from baton.core.transactions import commit_transaction
from baton.gateways import get_gateways
from baton.gateways.graph_api import (
    GraphApi,
    GraphApiConnectionError,
    GraphApiRejectionError,
    GraphApiResponseError,
    JsonObject,
    UploadFile,
)
from baton.gateways.storage import StorageError
from baton.media.models import Media, MediaKind
from baton.messages.models import FailureReason, Message, MessageSender

STANDARD_REPLY_WINDOW = timedelta(hours=24)

logger = structlog.get_logger(__name__)


class Sender(Protocol):
    """The functions of a wire format's `sender` module."""

    def upload_attachment(
        self, graph_api: GraphApi, message: OutboundMessage, attachment: OutboundAttachment
    ) -> str: ...

    def build_text_body(self, message: OutboundMessage) -> JsonObject: ...

    def build_media_body(
        self, message: OutboundMessage, kind: MediaKind, attachment_id: str
    ) -> JsonObject: ...

    def parse_message_id(self, response: JsonObject) -> str: ...


SENDERS: dict[Channel, Sender] = {
    Channel.WHATSAPP: whatsapp_sender,
    Channel.INSTAGRAM: messenger_sender,
    Channel.MESSENGER: messenger_sender,
}


def send_channel_message(message: Message, *, start_deadline: datetime) -> str:
    """Return the channel's id for `message`, or raise `SendError`.

    Commits the current transaction first, so that no lock is held while Meta answers.
    Nothing is sent if that commit and the media upload end after `start_deadline`.
    """
    link = message.conversation.channel_link
    outbound_message = build_outbound_message(message)
    media = message.media
    commit_transaction()
    try:
        body = prepare_body(outbound_message, media)
        if get_current_time() > start_deadline:
            raise SendError(FailureReason.CHANNEL_UNAVAILABLE)
        channel_message_id = post_body(outbound_message, body)
    except GraphApiRejectionError as error:
        logger.warning("send_rejected", message_id=str(message.id), cause=str(error))
        disconnect_if_token_rejected(link, error)
        raise SendError(classify_error_code(error.code, error.subcode)) from error
    set_link_connected(link, True)
    return channel_message_id


def build_outbound_message(message: Message) -> OutboundMessage:
    conversation = message.conversation
    return OutboundMessage(
        message_id=message.id,
        channel=conversation.channel,
        account_id=conversation.channel_link.account_id,
        access_token=conversation.channel_link.access_token,
        recipient_id=conversation.client_identity.external_id,
        text=message.text,
        template=message.template,
        needs_human_agent_tag=needs_human_agent_tag(message),
    )


def needs_human_agent_tag(message: Message) -> bool:
    conversation = message.conversation
    return (
        message.sender is MessageSender.STAFF
        and not message.is_automated
        and conversation.channel_link.is_human_agent_approved
        and conversation.last_client_message_at is not None
        and get_current_time() >= conversation.last_client_message_at + STANDARD_REPLY_WINDOW
    )


def load_attachment(media: Media) -> OutboundAttachment:
    if media.storage_key is None or media.mime_type is None:
        raise SendError(FailureReason.MEDIA_REJECTED)
    content = b"".join(get_gateways().file_storage.read_file(media.storage_key))
    file = UploadFile(PurePosixPath(media.storage_key).name, content, media.mime_type)
    return OutboundAttachment(media.kind, file)


def prepare_body(message: OutboundMessage, media: Media | None) -> JsonObject:
    """Upload the media and build the request. The client sees none of this, so it can repeat."""
    sender = SENDERS[message.channel]
    if media is None:
        return sender.build_text_body(message)
    try:
        attachment = load_attachment(media)
        attachment_id = sender.upload_attachment(get_gateways().graph_api, message, attachment)
    except (StorageError, GraphApiConnectionError, GraphApiResponseError, ValidationError) as error:
        raise SendError(FailureReason.CHANNEL_UNAVAILABLE) from error
    return sender.build_media_body(message, media.kind, attachment_id)


def post_body(message: OutboundMessage, body: JsonObject) -> str:
    path = f"{message.account_id}/messages"
    try:
        response = get_gateways().graph_api.post_json(path, message.access_token, body)
        return SENDERS[message.channel].parse_message_id(response)
    except GraphApiConnectionError as error:
        raise SendError(FailureReason.CHANNEL_UNAVAILABLE) from error
    except (GraphApiResponseError, ValidationError) as error:
        raise SendError(FailureReason.OUTCOME_UNKNOWN) from error

"""The Messenger and Instagram send endpoint of the fake Graph API."""

from datetime import timedelta
from typing import Literal

from pydantic import AliasPath, BaseModel, Field

from baton.channels.messenger.message_ids import decode_message_id, encode_message_id
from baton.channels.models import Channel
from baton.gateways.graph_api import JsonObject
from dev.graph_api.records import ACCOUNT_ID_PREFIXES, ChannelMessage, MetaError, Thread
from dev.graph_api.state import FakeGraphApi

REPLY_WINDOWS_BY_TAG = {None: timedelta(hours=24), "HUMAN_AGENT": timedelta(days=7)}
MAX_INSTAGRAM_TEXT_BYTES = 1000


class Attachment(BaseModel):
    type: Literal["image", "audio", "video"]
    id: str = Field(validation_alias=AliasPath("payload", "attachment_id"))


class Content(BaseModel):
    text: str | None = Field(None, min_length=1, max_length=2000)
    attachment: Attachment | None = None
    metadata: str | None = Field(None, max_length=999)


class SendRequest(BaseModel):
    recipient_id: str = Field(validation_alias=AliasPath("recipient", "id"))
    messaging_type: Literal["RESPONSE", "MESSAGE_TAG"]
    tag: Literal["HUMAN_AGENT"] | None = None
    message: Content


def get_account_channel(account_id: str) -> Channel:
    is_instagram = account_id.startswith(ACCOUNT_ID_PREFIXES[Channel.INSTAGRAM])
    return Channel.INSTAGRAM if is_instagram else Channel.MESSENGER


def build_message(fake: FakeGraphApi, thread: Thread, request: SendRequest) -> ChannelMessage:
    content = request.message
    if (content.text is None) == (content.attachment is None):
        raise MetaError("Exactly one of text and attachment is required", 100)
    text_bytes = len((content.text or "").encode())
    if thread.channel is Channel.INSTAGRAM and text_bytes > MAX_INSTAGRAM_TEXT_BYTES:
        raise MetaError("Message text is too long", 100, 2534015)

    message = ChannelMessage(
        thread, text=content.text, tag=request.tag, callback_data=content.metadata
    )
    if content.attachment is not None:
        message.kind = content.attachment.type
        message.file = fake.files.get(content.attachment.id)
        if message.file is None or not message.file.mime_type.startswith(message.kind):
            raise MetaError(f"Attachment id is not an uploaded {message.kind}", 100, 2018047)
    return message


def send_message(fake: FakeGraphApi, account_id: str, body: object) -> JsonObject:
    request = SendRequest.model_validate(body)
    if (request.messaging_type == "MESSAGE_TAG") != (request.tag is not None):
        raise MetaError("tag and messaging_type MESSAGE_TAG require each other", 100)
    thread = Thread(get_account_channel(account_id), account_id, request.recipient_id)
    is_instagram = thread.channel is Channel.INSTAGRAM
    if not fake.is_window_open(thread, REPLY_WINDOWS_BY_TAG[request.tag]):
        subcode = 2534022 if is_instagram else 2018278
        raise MetaError("This message is sent outside of allowed window", 10, subcode)

    message = build_message(fake, thread, request)
    fake.deliver_to_client(message)
    message_id = message.id
    if is_instagram:
        # Instagram's response has another form of the id than its webhooks.
        message_id = encode_message_id(b"new_" + decode_message_id(message.id))
    return {"recipient_id": request.recipient_id, "message_id": message_id}

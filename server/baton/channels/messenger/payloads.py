"""The parts of Messenger's and Instagram's webhook payloads that Baton reads."""

from typing import Annotated

from pydantic import AfterValidator, AliasChoices, AliasPath, Field

from baton.channels.messenger.message_ids import normalize_message_id
from baton.channels.wire_models import Latitude, Longitude, WireId, WireModel, WireTime

MessageId = Annotated[WireId, AfterValidator(normalize_message_id)]
WebUrl = Annotated[str, Field(pattern=r"^https?://")]


class Coordinates(WireModel):
    lat: Latitude
    long: Longitude


class Attachment(WireModel):
    type: str = ""
    url: WebUrl | None = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("payload", "url"), AliasPath("payload", "story_media_url"), "url"
        ),
    )
    title: str | None = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("payload", "title"), AliasPath("payload", "text"), "title"
        ),
    )
    coordinates: Coordinates | None = Field(
        None, validation_alias=AliasPath("payload", "coordinates")
    )


class Message(WireModel):
    mid: MessageId
    text: str | None = None
    quick_reply_payload: str | None = Field(
        None, validation_alias=AliasPath("quick_reply", "payload")
    )
    attachments: list[Attachment] = Field(default_factory=list)
    quoted_id: MessageId | None = Field(None, validation_alias=AliasPath("reply_to", "mid"))
    story_url: WebUrl | None = Field(None, validation_alias=AliasPath("reply_to", "story", "url"))
    is_echo: bool = False
    is_deleted: bool = False
    metadata: str | None = None


class Postback(WireModel):
    mid: MessageId | None = None
    title: str | None = None
    payload: str | None = None


class ReactionObject(WireModel):
    mid: MessageId
    action: str | None = None
    emoji: str | None = None


class MessageEdit(WireModel):
    mid: MessageId
    text: str | None = None


class Receipt(WireModel):
    mid: MessageId | None = None
    mids: list[MessageId] = Field(default_factory=list)
    watermark: WireTime | None = None


class Event(WireModel):
    sender_id: WireId | None = Field(None, validation_alias=AliasPath("sender", "id"))
    recipient_id: WireId | None = Field(None, validation_alias=AliasPath("recipient", "id"))
    timestamp: WireTime | None = None
    ad_id: WireId | None = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("message", "referral", "ad_id"),
            AliasPath("postback", "referral", "ad_id"),
            AliasPath("referral", "ad_id"),
        ),
    )
    # Validated by the parser, so that a malformed message is reported instead of ignored.
    message: object = None
    postback: Postback | None = None
    reaction: ReactionObject | None = None
    message_edit: MessageEdit | None = None
    receipt: Receipt | None = Field(None, validation_alias=AliasChoices("delivery", "read"))

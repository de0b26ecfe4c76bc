"""The parts of WhatsApp's webhook payloads that Baton reads."""

from pydantic import AliasChoices, AliasPath, Field

from baton.channels.wire_models import Latitude, Longitude, WireId, WireModel, WireTime


class Profile(WireModel):
    wa_id: WireId | None = None
    user_id: WireId | None = None
    name: str | None = Field(None, validation_alias=AliasPath("profile", "name"))
    username: str | None = Field(None, validation_alias=AliasPath("profile", "username"))


class MediaObject(WireModel):
    id: WireId | None = None
    caption: str | None = None
    filename: str | None = None


class Location(WireModel):
    latitude: Latitude
    longitude: Longitude
    name: str | None = None
    address: str | None = None


class CardPhone(WireModel):
    phone: str | None = Field(None, validation_alias=AliasChoices("phone", "wa_id"))


class ContactCard(WireModel):
    name: str | None = Field(None, validation_alias=AliasPath("name", "formatted_name"))
    phones: list[CardPhone] = Field(default_factory=list)
    vcard: str = ""


class Content(WireModel):
    type: str | None = None
    text: str | None = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("text", "body"),
            AliasPath("button", "text"),
            AliasPath("interactive", "button_reply", "title"),
            AliasPath("interactive", "list_reply", "title"),
        ),
    )
    media: MediaObject | None = Field(
        None, validation_alias=AliasChoices("image", "sticker", "audio", "video", "document")
    )
    location: Location | None = None
    contacts: list[ContactCard] = Field(default_factory=list)
    order_text: str | None = Field(None, validation_alias=AliasPath("order", "text"))


class ReactionObject(WireModel):
    message_id: WireId
    emoji: str | None = None


class EditObject(WireModel):
    original_message_id: WireId
    message: Content


class SystemNotice(WireModel):
    body: str = ""
    wa_id: WireId | None = Field(None, validation_alias=AliasChoices("wa_id", "new_wa_id"))
    user_id: WireId | None = None
    previous_user_id: WireId | None = None


class Referral(WireModel):
    source_id: WireId
    source_type: str | None = None


class Message(Content):
    id: WireId
    timestamp: WireTime | None = None
    wa_id: WireId | None = Field(None, validation_alias="from")
    user_id: WireId | None = Field(None, validation_alias="from_user_id")
    group_id: str | None = None
    quoted_id: WireId | None = Field(None, validation_alias=AliasPath("context", "id"))
    referral: Referral | None = None
    reaction: ReactionObject | None = None
    edit: EditObject | None = None
    revoked_id: WireId | None = Field(
        None, validation_alias=AliasPath("revoke", "original_message_id")
    )
    system: SystemNotice | None = None


class MessageEcho(Message):
    wa_id: WireId | None = Field(None, validation_alias="to")
    user_id: WireId | None = Field(None, validation_alias="to_user_id")


class Status(WireModel):
    id: WireId
    status: str
    recipient_id: WireId | None = Field(
        None, validation_alias=AliasChoices("recipient_id", "recipient_user_id")
    )
    recipient_type: str | None = None
    error_code: int | None = Field(None, validation_alias=AliasPath("errors", 0, "code"))
    biz_opaque_callback_data: str | None = None


class UserIdUpdate(WireModel):
    wa_id: WireId | None = None
    previous_id: WireId = Field(validation_alias=AliasPath("user_id", "previous"))
    current_id: WireId = Field(validation_alias=AliasPath("user_id", "current"))


class Event(WireModel):
    """One item of a webhook's arrays, under the name of its array, with its sender's profile."""

    contact: Profile = Field(default_factory=Profile)
    messages: object = None
    message_echoes: object = None
    statuses: object = None
    user_id_update: object = None

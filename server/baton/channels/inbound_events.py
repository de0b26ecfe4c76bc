"""What a channel can report, independent of its wire format."""

from dataclasses import dataclass
from datetime import datetime

from baton.messages.models import DeliveryState, FailureReason, MessageKind


@dataclass(frozen=True)
class Contact:
    """The client's side of a chat, as the channel describes it."""

    # The id that replies are addressed to.
    external_id: str
    # WhatsApp's business-scoped user id, which also arrives when the phone is withheld.
    user_id: str | None = None
    phone: str | None = None
    name: str | None = None


@dataclass(frozen=True)
class InboundContent:
    kind: MessageKind
    text: str | None = None
    # A WhatsApp media id, or a Messenger or Instagram attachment URL.
    media_reference: str | None = None
    file_name: str | None = None
    latitude: float | None = None
    longitude: float | None = None
    quoted_channel_message_id: str | None = None
    # The story that the message answers, or that mentions the business.
    story_url: str | None = None
    is_story_mention: bool = False


@dataclass(frozen=True)
class ClientMessage:
    contact: Contact
    channel_message_id: str
    sent_at: datetime | None
    # Messenger and Instagram can put several attachments in one message.
    parts: list[InboundContent]
    ad_id: str | None = None


@dataclass(frozen=True)
class Echo:
    """A message that the business sent, through Baton or through one of Meta's apps."""

    contact: Contact
    channel_message_id: str
    sent_at: datetime | None
    parts: list[InboundContent]
    callback_data: str | None = None


@dataclass(frozen=True)
class MessageReceipt:
    contact_id: str | None
    channel_message_id: str
    state: DeliveryState
    failure_reason: FailureReason | None = None
    callback_data: str | None = None


@dataclass(frozen=True)
class ThreadReceipt:
    """Confirms the listed messages, those before them, and those sent up to `watermark`."""

    contact_id: str
    channel_message_ids: list[str]
    watermark: datetime | None


@dataclass(frozen=True)
class Reaction:
    contact_id: str | None
    channel_message_id: str
    # None removes the reaction.
    emoji: str | None


@dataclass(frozen=True)
class Edit:
    contact_id: str | None
    channel_message_id: str
    text: str | None


@dataclass(frozen=True)
class Deletion:
    contact_id: str | None
    channel_message_id: str


@dataclass(frozen=True)
class IdentityChange:
    previous_ids: list[str]
    contact: Contact


@dataclass(frozen=True)
class AdReferral:
    """A client opened the chat from an ad, and has not written yet."""

    contact: Contact
    ad_id: str


InboundEvent = (
    ClientMessage
    | Echo
    | MessageReceipt
    | ThreadReceipt
    | Reaction
    | Edit
    | Deletion
    | IdentityChange
    | AdReferral
)

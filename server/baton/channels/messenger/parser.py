"""Converts one Messenger or Instagram webhook event to an inbound event."""

from dataclasses import replace
from hashlib import sha256
from urllib.parse import unquote

from baton.channels import inbound_events as events
from baton.channels.messenger import payloads
from baton.channels.wire_models import join_lines
from baton.messages.models import MessageKind

MEDIA_KINDS = {
    "image": MessageKind.IMAGE,
    "sticker": MessageKind.IMAGE,
    "audio": MessageKind.AUDIO,
    "video": MessageKind.VIDEO,
    "file": MessageKind.DOCUMENT,
}
# Instagram omits the emoji of its double-tap reaction.
DEFAULT_REACTION = "❤️"


def parse_event(payload: object, account_id: str) -> events.InboundEvent | None:
    """Return None for an event that Baton ignores. Raise `ValueError` for a malformed one."""
    event = payloads.Event.model_validate(payload)
    message = None if event.message is None else payloads.Message.model_validate(event.message)
    contact_id = get_contact_id(event, account_id, is_echo=bool(message and message.is_echo))
    if contact_id is None:
        return None

    contact = events.Contact(contact_id)
    if message:
        return parse_message(event, message, contact)
    if event.postback:
        return parse_postback(event, event.postback, contact)
    if reaction := event.reaction:
        emoji = None if reaction.action == "unreact" else reaction.emoji or DEFAULT_REACTION
        return events.Reaction(contact_id, reaction.mid, emoji)
    if event.message_edit and event.message_edit.text:
        return events.Edit(contact_id, event.message_edit.mid, event.message_edit.text)
    if receipt := event.receipt:
        message_ids = [receipt.mid] if receipt.mid else receipt.mids
        return events.ThreadReceipt(contact_id, message_ids, receipt.watermark)
    if event.ad_id:
        return events.AdReferral(contact, event.ad_id)
    return None


def get_contact_id(event: payloads.Event, account_id: str, *, is_echo: bool) -> str | None:
    """Return the id of the party that is not the business."""
    is_from_business = is_echo or event.sender_id == account_id
    if is_from_business and event.recipient_id != account_id:
        return event.recipient_id
    return event.sender_id


def parse_message(
    event: payloads.Event, message: payloads.Message, contact: events.Contact
) -> events.InboundEvent:
    if message.is_deleted:
        return events.Deletion(contact.external_id, message.mid)
    parts = parse_parts(message)
    if message.is_echo:
        return events.Echo(contact, message.mid, event.timestamp, parts, message.metadata)
    return events.ClientMessage(contact, message.mid, event.timestamp, parts, event.ad_id)


def parse_postback(
    event: payloads.Event, postback: payloads.Postback, contact: events.Contact
) -> events.ClientMessage:
    # Without a mid, a hash of the event gives a redelivery the same id.
    message_id = postback.mid or sha256(event.model_dump_json().encode()).hexdigest()
    parts = [build_text_content(postback.title or postback.payload)]
    return events.ClientMessage(contact, message_id, event.timestamp, parts, event.ad_id)


def build_text_content(text: str | None) -> events.InboundContent:
    if text:
        return events.InboundContent(MessageKind.TEXT, text)
    return events.InboundContent(MessageKind.UNSUPPORTED)


def parse_parts(message: payloads.Message) -> list[events.InboundContent]:
    """Return one part per attachment. The first part has the text and what it answers."""
    text = message.text or message.quick_reply_payload
    # A `fallback` attachment beside text is the preview of a link in that text.
    attachments = [item for item in message.attachments if not (text and item.type == "fallback")]
    # A sticker can arrive twice, as an `image` and as a `sticker`.
    parts = list(dict.fromkeys(map(parse_attachment, attachments)))
    if parts:
        first_part = replace(parts[0], text=join_lines(text, parts[0].text))
    else:
        first_part = build_text_content(text)
    first_part = replace(
        first_part,
        quoted_channel_message_id=message.quoted_id,
        story_url=message.story_url or first_part.story_url,
    )
    return [first_part, *parts[1:]]


def parse_attachment(attachment: payloads.Attachment) -> events.InboundContent:
    if point := attachment.coordinates:
        return events.InboundContent(
            MessageKind.LOCATION, attachment.title, latitude=point.lat, longitude=point.long
        )
    if attachment.type == "story_mention":
        # Not media, because the webhook does not say whether the story is a photo or a video.
        return events.InboundContent(
            MessageKind.TEXT, story_url=attachment.url, is_story_mention=True
        )
    kind = MEDIA_KINDS.get(attachment.type)
    if kind is None:
        description = join_lines(attachment.title, attachment.url)
        return events.InboundContent(MessageKind.UNSUPPORTED, description)
    file_name = get_url_file_name(attachment.url or "") if kind is MessageKind.DOCUMENT else None
    return events.InboundContent(kind, media_reference=attachment.url, file_name=file_name)


def get_url_file_name(url: str) -> str:
    return unquote(url.partition("?")[0].rpartition("/")[2])

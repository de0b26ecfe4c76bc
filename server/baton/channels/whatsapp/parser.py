"""Converts one WhatsApp webhook event to an inbound event."""

import re
from dataclasses import replace

from baton.channels import inbound_events as events
from baton.channels.errors import classify_error_code
from baton.channels.whatsapp import payloads
from baton.channels.wire_models import join_lines
from baton.clients.phones import normalize_channel_phone
from baton.messages.models import DeliveryState, MessageKind

MEDIA_KINDS = {
    "image": MessageKind.IMAGE,
    "sticker": MessageKind.IMAGE,
    "audio": MessageKind.AUDIO,
    "video": MessageKind.VIDEO,
    "document": MessageKind.DOCUMENT,
}
DELIVERY_STATES = {
    "sent": DeliveryState.SENT,
    "delivered": DeliveryState.DELIVERED,
    "read": DeliveryState.DELIVERED,
    "played": DeliveryState.DELIVERED,
    "failed": DeliveryState.FAILED,
}
VCARD_NAME = re.compile(r"^FN:([^\r\n]+)", re.MULTILINE)
PREVIOUS_ID_IN_NOTICE = re.compile(r"changed from (\S+) to \S+$")


def parse_event(payload: object, account_id: str) -> events.InboundEvent | None:
    """Return None for an event that Baton ignores. Raise `ValueError` for a malformed one."""
    event = payloads.Event.model_validate(payload)
    if event.statuses is not None:
        return parse_status(payloads.Status.model_validate(event.statuses))
    if event.user_id_update is not None:
        update = payloads.UserIdUpdate.model_validate(event.user_id_update)
        contact = build_contact(update.wa_id, update.current_id)
        return events.IdentityChange([update.previous_id, contact.external_id], contact)
    if event.message_echoes is not None:
        echo = payloads.MessageEcho.model_validate(event.message_echoes)
        return parse_message(echo, event.contact)
    return parse_message(payloads.Message.model_validate(event.messages), event.contact)


def parse_status(status: payloads.Status) -> events.MessageReceipt | None:
    state = DELIVERY_STATES.get(status.status)
    if state is None or status.recipient_type == "group":
        return None
    reason = classify_error_code(status.error_code) if state is DeliveryState.FAILED else None
    return events.MessageReceipt(
        status.recipient_id, status.id, state, reason, status.biz_opaque_callback_data
    )


def parse_message(
    message: payloads.Message, profile: payloads.Profile
) -> events.InboundEvent | None:
    if message.group_id:
        return None
    if message.system:
        return parse_system_notice(message, message.system)

    contact_id = message.wa_id or message.user_id
    if reaction := message.reaction:
        return events.Reaction(contact_id, reaction.message_id, reaction.emoji or None)
    if edit := message.edit:
        return parse_edit(edit, contact_id)
    if message.revoked_id:
        return events.Deletion(contact_id, message.revoked_id)

    contact = build_contact(
        message.wa_id or profile.wa_id,
        message.user_id or profile.user_id,
        profile.name or profile.username,
    )
    parts = [replace(parse_content(message), quoted_channel_message_id=message.quoted_id)]
    if isinstance(message, payloads.MessageEcho):
        return events.Echo(contact, message.id, message.timestamp, parts)
    referral = message.referral
    ad_id = referral.source_id if referral and referral.source_type != "post" else None
    return events.ClientMessage(contact, message.id, message.timestamp, parts, ad_id)


def parse_edit(edit: payloads.EditObject, contact_id: str | None) -> events.Edit:
    content = parse_content(edit.message)
    if content.kind is MessageKind.UNSUPPORTED:
        raise ValueError("edit.message has no readable content")
    return events.Edit(contact_id, edit.original_message_id, content.text)


def parse_system_notice(
    message: payloads.Message, notice: payloads.SystemNotice
) -> events.IdentityChange | None:
    if notice.wa_id is None and notice.user_id is None:
        return None
    previous_ids = list(filter(None, [message.wa_id, notice.previous_user_id, message.user_id]))
    # Some notices name the previous id only in their text.
    previous_ids += PREVIOUS_ID_IN_NOTICE.findall(notice.body)
    return events.IdentityChange(previous_ids, build_contact(notice.wa_id, notice.user_id))


def build_contact(
    wa_id: str | None, user_id: str | None, name: str | None = None
) -> events.Contact:
    external_id = wa_id or user_id
    if external_id is None:
        raise ValueError("event has neither a phone nor a user id")
    phone = normalize_channel_phone(wa_id) if wa_id else None
    return events.Contact(external_id.removeprefix("+"), user_id, phone, name)


def parse_content(content: payloads.Content) -> events.InboundContent:
    if media := content.media:
        kind = MEDIA_KINDS.get(content.type or "")
        if kind is None:
            return events.InboundContent(MessageKind.UNSUPPORTED, media.caption or None)
        return events.InboundContent(kind, media.caption or None, media.id, media.filename)
    if location := content.location:
        return events.InboundContent(
            MessageKind.LOCATION,
            join_lines(location.name, location.address),
            latitude=location.latitude,
            longitude=location.longitude,
        )
    cards = filter(None, map(format_contact_card, content.contacts))
    if text := content.text or "\n\n".join(cards):
        return events.InboundContent(MessageKind.TEXT, text)
    return events.InboundContent(MessageKind.UNSUPPORTED, content.order_text or None)


def format_contact_card(card: payloads.ContactCard) -> str | None:
    names = [card.name] if card.name else VCARD_NAME.findall(card.vcard)
    return join_lines(*names, *(entry.phone for entry in card.phones))

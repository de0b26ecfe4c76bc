"""Turns inbound events into changes to clients, conversations and messages."""

from collections.abc import Iterator

from baton.channels import inbound_events as events
from baton.channels import profiles, receipts
from baton.channels.lookup import get_referenced_message
from baton.channels.models import ChannelLink
from baton.channels.texts import TEXTS
from baton.clients.identities import change_identity, resolve_client_identity
from baton.conversations.lookup import get_or_create_conversation
from baton.conversations.models import Conversation
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.media.actions import create_inbound_media
from baton.media.cleanup import schedule_cleanup
from baton.media.models import MediaKind
from baton.messages import inbound
from baton.messages.content import MessageContent
from baton.messages.models import Message
from baton.messages.queries import find_channel_message, select_messages

# The parts of a message with several attachments have the ids `mid`, `mid#1`, `mid#2`, ...
PART_SEPARATOR = "#"


def handle_inbound_event(link: ChannelLink, event: events.InboundEvent) -> None:
    match event:
        case events.ClientMessage():
            store_client_message(link, event)
        case events.Echo():
            store_echo(link, event)
        case events.MessageReceipt():
            receipts.apply_message_receipt(link, event)
        case events.ThreadReceipt():
            receipts.apply_thread_receipt(link, event)
        case events.Reaction(contact_id, message_id, emoji):
            inbound.apply_reaction(get_referenced_message(link, contact_id, message_id), emoji)
        case events.Edit(contact_id, message_id, text):
            inbound.apply_edit(get_referenced_message(link, contact_id, message_id), text)
        case events.Deletion(contact_id, message_id):
            delete_all_parts(get_referenced_message(link, contact_id, message_id))
        case events.IdentityChange(previous_ids, contact):
            change_identity(link.business, link.channel, previous_ids, contact)
        case events.AdReferral(contact, ad_id):
            resolve_client_identity(link.business, link.channel, contact, ad_id=ad_id)


def store_client_message(link: ChannelLink, event: events.ClientMessage) -> None:
    contact = event.contact
    identity = resolve_client_identity(link.business, link.channel, contact, ad_id=event.ad_id)
    conversation = get_or_create_conversation(identity, link)
    profiles.request_missing_name(conversation)
    sent_at = event.sent_at or get_current_time()
    for part_id, content in create_new_parts(conversation, event):
        inbound.receive_client_message(
            conversation, content, channel_message_id=part_id, sent_at=sent_at
        )


def store_echo(link: ChannelLink, echo: events.Echo) -> None:
    identity = resolve_client_identity(link.business, link.channel, echo.contact)
    conversation = get_or_create_conversation(identity, link)
    if receipts.confirm_own_echo(conversation, echo):
        return
    sent_at = echo.sent_at or get_current_time()
    for part_id, content in create_new_parts(conversation, echo):
        inbound.record_external_reply(
            conversation, content, channel_message_id=part_id, sent_at=sent_at
        )


def create_new_parts(
    conversation: Conversation, event: events.ClientMessage | events.Echo
) -> Iterator[tuple[str, MessageContent]]:
    """Yield the channel message id and content of each part that is not stored yet."""
    for index, part in enumerate(event.parts):
        suffix = f"{PART_SEPARATOR}{index}" if index else ""
        part_id = event.channel_message_id + suffix
        if find_channel_message(conversation, part_id) is None:
            yield part_id, create_content(conversation, part)


def create_content(conversation: Conversation, part: events.InboundContent) -> MessageContent:
    link = conversation.channel_link
    media = None
    if part.kind.value in list(MediaKind):
        kind = MediaKind(part.kind)
        media = create_inbound_media(link, kind, part.media_reference, part.file_name)
    text = part.text
    if part.is_story_mention and not text:
        text = TEXTS.format_text(link.business.locale, "story_mention")
    quoted_message = None
    if part.quoted_channel_message_id is not None:
        quoted_message = find_channel_message(conversation, part.quoted_channel_message_id)
    return MessageContent(
        part.kind,
        text,
        media,
        part.latitude,
        part.longitude,
        quoted_message_id=quoted_message.id if quoted_message else None,
        story_url=part.story_url,
    )


def delete_all_parts(message: Message) -> None:
    prefix = f"{message.channel_message_id}{PART_SEPARATOR}"
    is_later_part = Message.channel_message_id.startswith(prefix, autoescape=True)
    later_parts = db.session.scalars(select_messages(message.conversation, is_later_part))
    for part in [message, *later_parts]:
        if part.media is not None:
            schedule_cleanup(part.media)
        inbound.apply_deletion(part)

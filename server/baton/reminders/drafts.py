"""Chooses the conversation and content with which a client can be told about a booking."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from babel.dates import format_date

from baton.bookings.models import Booking
from baton.channels.inbound_events import Contact
from baton.channels.models import Channel, ChannelLink
from baton.channels.names import has_fallback_name
from baton.clients.identities import find_identity
from baton.clients.models import Client
from baton.clients.names import get_greeting_name
from baton.clients.phones import normalize_channel_phone
from baton.clients.queries import get_client_conversations
from baton.conversations.models import Conversation
from baton.conversations.reply_window import is_reply_window_open
from baton.core.i18n import TextCatalog
from baton.messages.content import MessageContent
from baton.messages.models import MessageKind
from baton.reminders.schemas import NoticeUnavailableReason
from baton.templates.booking_notices import build_booking_content, find_booking_template
from baton.templates.models import MessageTemplate, TemplatePurpose

TEXTS = TextCatalog(Path(__file__).parent / "texts")


@dataclass(frozen=True)
class MessageDraft:
    """Without `conversation`, sending starts one on `link`, addressed to the client's phone."""

    link: ChannelLink
    conversation: Conversation | None
    content: MessageContent


def draft_booking_message(
    booking: Booking, purpose: TemplatePurpose
) -> MessageDraft | NoticeUnavailableReason:
    """Draft a text inside a reply window, else a WhatsApp template, else return why not."""
    conversations = get_client_conversations(booking.client)
    for candidate in conversations:
        # The longer HUMAN_AGENT window does not apply: Meta reserves it for text that staff write.
        if is_reply_window_open(candidate) and candidate.channel_link.is_connected:
            return MessageDraft(candidate.channel_link, candidate, build_text(booking, purpose))

    conversation = find_whatsapp_conversation(booking.client, conversations)
    link = conversation.channel_link if conversation else find_link_for_phone(booking.client)
    if link is None and conversations:
        return NoticeUnavailableReason.REPLY_WINDOW_CLOSED
    if link is None:
        return NoticeUnavailableReason.NO_CONVERSATION
    if not link.is_connected:
        return NoticeUnavailableReason.CHANNEL_DISCONNECTED
    template = find_booking_template(link, purpose)
    if template is None:
        return NoticeUnavailableReason.NO_APPROVED_TEMPLATE
    return MessageDraft(link, conversation, render_template(booking, template))


def build_whatsapp_contact(client: Client) -> Contact:
    if client.phone is None:
        raise ValueError(f"client {client.id} has no phone")
    return Contact(external_id=client.phone.removeprefix("+"), phone=client.phone)


def find_whatsapp_conversation(
    client: Client, conversations: Sequence[Conversation]
) -> Conversation | None:
    """Return the first one on WhatsApp that is not addressed to a former phone of the client."""
    for conversation in conversations:
        if conversation.channel == Channel.WHATSAPP:
            phone = normalize_channel_phone(conversation.client_identity.external_id)
            if phone in (None, client.phone):
                return conversation
    return None


def find_link_for_phone(client: Client) -> ChannelLink | None:
    """Return the WhatsApp link on which a conversation with the client's phone can start."""
    if client.phone is None:
        return None
    external_id = build_whatsapp_contact(client).external_id
    identity = find_identity(client.business_id, Channel.WHATSAPP, external_id)
    if identity is not None and identity.client_id != client.id:
        # The phone's conversation belongs to the client who had the phone before.
        return None
    links = [link for link in client.business.channel_links if link.channel == Channel.WHATSAPP]
    return max(links, key=lambda link: link.is_connected, default=None)


def get_first_name(booking: Booking) -> str:
    if booking.attendee_name is None and any(map(has_fallback_name, booking.client.identities)):
        return TEXTS.format_text(booking.business.locale, "unknown_name")
    return get_greeting_name(booking.attendee_name or booking.client.name)


def format_booking_date(booking: Booking) -> str:
    language = booking.business.locale
    pattern = TEXTS.format_text(language, "date_pattern")
    return format_date(booking.local_start, pattern, language.locale)


def build_text(booking: Booking, purpose: TemplatePurpose) -> MessageContent:
    text = TEXTS.format_text(
        booking.business.locale,
        purpose,
        name=get_first_name(booking),
        date=format_booking_date(booking),
        time=f"{booking.local_start:%H:%M}",
        professional=booking.professional.name,
    )
    return MessageContent(MessageKind.TEXT, text)


def render_template(booking: Booking, template: MessageTemplate) -> MessageContent:
    return build_booking_content(
        template,
        client_name=get_first_name(booking),
        date_text=format_booking_date(booking),
        time_text=f"{booking.local_start:%H:%M}",
    )

"""The name of a client who is first seen on a channel."""

from baton.channels.models import Channel
from baton.channels.texts import TEXTS
from baton.clients.models import ClientIdentity
from baton.core.i18n import Language

MAX_NAME_LENGTH = 80
CHANNEL_NAMES = {
    Channel.WHATSAPP: "WhatsApp",
    Channel.INSTAGRAM: "Instagram",
    Channel.MESSENGER: "Messenger",
}


def clean_profile_name(name: str | None) -> str | None:
    """Return None for a name that identifies nobody, such as "." or a lone emoji."""
    cleaned_name = " ".join((name or "").split())[:MAX_NAME_LENGTH]
    return cleaned_name if any(character.isalnum() for character in cleaned_name) else None


def build_fallback_name(language: Language, channel: Channel, external_id: str) -> str:
    return TEXTS.format_text(
        language, "fallback_name", channel=CHANNEL_NAMES[channel], id_suffix=external_id[-4:]
    )


def has_fallback_name(identity: ClientIdentity) -> bool:
    return any(
        identity.client.name
        == build_fallback_name(language, identity.channel, identity.external_id)
        for language in Language
    )

"""Each channel's limit on the length of outbound text."""

from baton.channels.models import Channel
from baton.core.errors import InvalidInputError

MAX_TEXT_LENGTHS = {Channel.WHATSAPP: 4096, Channel.MESSENGER: 2000, Channel.INSTAGRAM: 1000}
MAX_WHATSAPP_CAPTION_LENGTH = 1024


class TextTooLongError(InvalidInputError):
    code = "text_too_long"


def validate_text_length(channel: Channel, text: str, has_media: bool = False) -> None:
    is_caption = has_media and channel is Channel.WHATSAPP
    limit = MAX_WHATSAPP_CAPTION_LENGTH if is_caption else MAX_TEXT_LENGTHS[channel]
    if channel is Channel.INSTAGRAM:
        length, unit = len(text.encode()), "bytes"
    else:
        length, unit = len(text), "characters"
    if length > limit:
        raise TextTooLongError(
            f"text ({length} {unit}) exceeds the {channel} limit of {limit} {unit}",
            {"limit": limit, "unit": unit},
        )

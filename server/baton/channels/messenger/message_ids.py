"""Instagram gives one message different ids in the send response and in webhooks."""

import re
from base64 import b64decode, b64encode

RESPONSE_PREFIX = b"new_ig_dm_item"
WEBHOOK_PREFIX = b"ig_dm_item"

# The ids are base64 with these substitutions.
ESCAPES = {"Z": "ZA", "/": "ZB", "+": "ZC", "=": "ZD"}
UNESCAPES = {escape: character for character, escape in ESCAPES.items()}


def encode_message_id(content: bytes) -> str:
    return b64encode(content).decode().translate(str.maketrans(ESCAPES))


def decode_message_id(message_id: str) -> bytes:
    unescaped = re.sub("Z[A-D]", lambda match: UNESCAPES[match[0]], message_id)
    return b64decode(unescaped + "=" * (-len(unescaped) % 4), validate=True)


def normalize_message_id(message_id: str) -> str:
    """Return the webhook form of an Instagram id. Any other id is returned unchanged."""
    try:
        content = decode_message_id(message_id)
    except ValueError:
        return message_id
    for prefix in (RESPONSE_PREFIX, WEBHOOK_PREFIX):
        if content.startswith(prefix):
            return encode_message_id(WEBHOOK_PREFIX + content.removeprefix(prefix))
    return message_id

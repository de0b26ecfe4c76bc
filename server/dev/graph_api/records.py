"""The accounts, messages, files and errors of the fake Graph API."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import uuid4

from baton.channels.messenger.message_ids import WEBHOOK_PREFIX, encode_message_id
from baton.channels.models import Channel
from baton.core.clock import get_current_time

# Instagram and Messenger requests look alike, so the fake tells them apart by the account id.
ACCOUNT_ID_PREFIXES = {Channel.WHATSAPP: "10", Channel.MESSENGER: "11", Channel.INSTAGRAM: "1784"}


class MetaError(Exception):
    """Becomes a Graph API error response."""

    def __init__(self, message: str, code: int, subcode: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.subcode = subcode


def generate_numeric_id() -> str:
    return str(uuid4().int)[:15]


def generate_message_id(channel: Channel) -> str:
    token = uuid4().hex
    if channel is Channel.INSTAGRAM:
        return encode_message_id(WEBHOOK_PREFIX + f":{token}".encode())
    return f"wamid.{token}" if channel is Channel.WHATSAPP else f"m_{token}"


@dataclass(frozen=True)
class Thread:
    """The chat between a business account and one client."""

    channel: Channel
    account_id: str
    client_id: str


@dataclass(frozen=True)
class HostedFile:
    id: str
    url: str
    mime_type: str
    content: bytes = field(repr=False)
    requires_token: bool


@dataclass
class ChannelMessage:
    thread: Thread
    kind: str = "text"
    text: str | None = None
    file: HostedFile | None = None
    file_name: str | None = None
    is_from_client: bool = False
    is_read: bool = False
    tag: str | None = None
    callback_data: str | None = None
    sent_at: datetime = field(default_factory=get_current_time)
    id: str = field(init=False)

    def __post_init__(self) -> None:
        self.id = generate_message_id(self.thread.channel)

    @property
    def recipient_id(self) -> str:
        return self.thread.account_id if self.is_from_client else self.thread.client_id

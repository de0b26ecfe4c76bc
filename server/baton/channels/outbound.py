"""A message in the channel-neutral form that the senders take."""

from dataclasses import dataclass, field
from uuid import UUID

from baton.channels.models import Channel
from baton.gateways.graph_api import JsonObject, UploadFile
from baton.media.models import MediaKind


@dataclass(frozen=True)
class OutboundMessage:
    message_id: UUID
    channel: Channel
    account_id: str
    access_token: str = field(repr=False)
    recipient_id: str
    text: str | None
    template: JsonObject | None
    needs_human_agent_tag: bool


@dataclass(frozen=True)
class OutboundAttachment:
    kind: MediaKind
    file: UploadFile

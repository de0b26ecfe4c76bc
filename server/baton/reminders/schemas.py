from datetime import datetime
from enum import StrEnum
from uuid import UUID

from baton.channels.models import Channel
from baton.core.schemas import RequestSchema, ResponseSchema


class NoticeMethod(StrEnum):
    MESSAGE = "message"
    TEMPLATE = "template"


class NoticeUnavailableReason(StrEnum):
    NO_CONVERSATION = "no_conversation"
    REPLY_WINDOW_CLOSED = "reply_window_closed"
    NO_APPROVED_TEMPLATE = "no_approved_template"
    CHANNEL_DISCONNECTED = "channel_disconnected"


class BookingNoticeSchema(ResponseSchema):
    """How the client is told the booking's current state.

    With `unavailableReason`, every other field is null. `sentAt` is null in a preview.
    """

    method: NoticeMethod | None = None
    channel: Channel | None = None
    conversation_id: UUID | None = None
    text: str | None = None
    sent_at: datetime | None = None
    unavailable_reason: NoticeUnavailableReason | None = None


class ReminderSettings(RequestSchema):
    enabled: bool

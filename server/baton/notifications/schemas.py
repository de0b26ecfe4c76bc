from uuid import UUID

from pydantic import Field

from baton.core.i18n import Language
from baton.core.schemas import LocalTime, RequestSchema, ResponseSchema
from baton.notifications.models import NotificationKind


class DeviceRegistration(RequestSchema):
    token: str = Field(min_length=16, max_length=512)
    language: Language = Field(description="Becomes the language of notifications and e-mails.")


class NotificationPreferenceChanges(RequestSchema):
    """An omitted or null field keeps its value."""

    waiting: bool | None = None
    agent_booking: bool | None = None
    summary: bool | None = None
    summary_time: LocalTime | None = None


class PushNotificationSchema(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    conversation_id: UUID | None
    booking_id: UUID | None


class NotificationUpdate(ResponseSchema):
    """What a device must display and remove. Also the payload of `notifications.updated`."""

    notifications: list[PushNotificationSchema] = Field(default=[])
    withdrawn_ids: list[UUID] = Field(default=[])

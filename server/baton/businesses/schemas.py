from uuid import UUID

from baton.channels.models import Channel
from baton.core.i18n import Language
from baton.core.schemas import ResponseSchema


class BusinessSchema(ResponseSchema):
    id: UUID
    name: str
    timezone: str
    country: str
    currency: str
    locale: Language
    channels: list[Channel]
    ad_account_linked: bool
    reminders_enabled: bool
    agent_paused: bool

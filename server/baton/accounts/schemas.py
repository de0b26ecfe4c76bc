from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from baton.accounts.models import UserRole
from baton.businesses.schemas import BusinessSchema
from baton.core.i18n import Language
from baton.core.schemas import LocalTime, RequestSchema, ResponseSchema


class Credentials(RequestSchema):
    email: str = Field(min_length=1, max_length=254)
    password: Annotated[
        str, StringConstraints(strip_whitespace=False, min_length=1, max_length=256)
    ]


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str


class NotificationPreferencesSchema(ResponseSchema):
    waiting: bool
    agent_booking: bool
    summary: bool
    summary_time: LocalTime


class UserSchema(ResponseSchema):
    id: UUID
    business_id: UUID
    name: str
    email: str
    role: UserRole
    language: Language
    last_seen_at: datetime | None
    push_tokens: list[str]
    notif_prefs: NotificationPreferencesSchema


class AccountSchema(ResponseSchema):
    user: UserSchema
    business: BusinessSchema

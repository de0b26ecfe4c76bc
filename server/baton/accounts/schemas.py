from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from baton.accounts.models import UserRole
from baton.businesses.schemas import BusinessSchema
from baton.core.i18n import Language
from baton.core.schemas import LocalTime, RequestSchema, ResponseSchema

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256


class Credentials(RequestSchema):
    email: str = Field(min_length=1, max_length=MAX_EMAIL_LENGTH)
    password: Annotated[
        str, StringConstraints(strip_whitespace=False, min_length=1, max_length=MAX_PASSWORD_LENGTH)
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


class PasswordResetRequest(RequestSchema):
    email: str = Field(min_length=1, max_length=MAX_EMAIL_LENGTH)

"""Creates businesses that are linked to the fake Graph API and the fake agent."""

from datetime import time
from functools import cache
from typing import Literal
from uuid import UUID, uuid4

from babel.numbers import get_territory_currencies
from werkzeug.security import generate_password_hash

from baton.accounts.models import User, UserRole
from baton.businesses.models import Business
from baton.channels.models import Channel, ChannelLink
from baton.core.database import db
from baton.core.encryption import hash_token
from baton.core.i18n import Language
from baton.core.settings import get_settings
from baton.professionals.models import Professional, WorkInterval
from baton.templates.synchronization import request_template_sync
from dev.graph_api.records import ACCOUNT_ID_PREFIXES

AgentMode = Literal["scripted", "manual"]

AGENT_SIGNING_SECRET = "development-agent-signing-secret"
CHANNEL_ACCESS_TOKEN = "development-channel-access-token"


def build_agent_api_key(business_id: UUID) -> str:
    """Derive the key from the id, so that the fake agent needs no storage."""
    return f"development-agent-key-{business_id}"


def generate_account_id() -> str:
    return str(uuid4().int)[:15]


def build_channel_links() -> list[ChannelLink]:
    return [
        ChannelLink(
            channel=channel,
            account_id=ACCOUNT_ID_PREFIXES[channel] + generate_account_id(),
            whatsapp_business_account_id=(
                generate_account_id() if channel is Channel.WHATSAPP else None
            ),
            access_token=CHANNEL_ACCESS_TOKEN,
        )
        for channel in Channel
    ]


@cache
def get_cached_password_hash(password: str) -> str:
    return generate_password_hash(password)


def create_business(name: str, timezone: str, country: str, agent_mode: AgentMode) -> Business:
    business_id = uuid4()
    business = Business(
        id=business_id,
        name=name,
        timezone=timezone,
        country=country,
        currency=get_territory_currencies(country)[0],
        locale=Language.ENGLISH,
        agent_url=f"{get_settings().public_url}/dev/agent/{agent_mode}",
        agent_api_key_hash=hash_token(build_agent_api_key(business_id)),
        agent_signing_secret=AGENT_SIGNING_SECRET,
        channel_links=build_channel_links(),
    )
    db.session.add(business)
    db.session.flush()
    for link in business.channel_links:
        request_template_sync(link)
    return business


def create_user(
    business: Business | None, role: UserRole, *, name: str, email: str, password: str
) -> User:
    password_hash = get_cached_password_hash(password)
    user = User(business=business, role=role, name=name, email=email, password_hash=password_hash)
    db.session.add(user)
    db.session.flush()
    return user


def create_professional(business: Business, name: str, weekdays: range) -> Professional:
    """Create a professional who works from 08:00 to 18:00 on the ISO `weekdays`."""
    work_hours = [WorkInterval(weekday=day, start=time(8), end=time(18)) for day in weekdays]
    professional = Professional(business=business, name=name, work_hours=work_hours)
    db.session.add(professional)
    db.session.flush()
    return professional

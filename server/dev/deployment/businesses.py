"""Businesses for a `LocalDeployment`, whose production server has no /dev routes."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from baton.accounts.actions import create_session
from baton.accounts.models import User, UserRole
from baton.businesses.models import Business
from baton.channels.models import Channel
from baton.core.database import db
from dev import businesses
from dev.deployment.local_deployment import LocalDeployment
from dev.routes import EVERY_WEEKDAY, create_login


@dataclass(frozen=True)
class BusinessCredentials:
    business_id: UUID
    owner_access_token: str
    agent_api_key: str
    channel_account_ids: dict[Channel, str]


def create_business(deployment: LocalDeployment, name: str) -> BusinessCredentials:
    """Create an empty business with an owner, a professional and the three channels."""
    with deployment.open_transaction():
        business = businesses.create_business(name, "America/Sao_Paulo", "BR", "manual")
        businesses.create_professional(business, "Dr. Paula", EVERY_WEEKDAY)
        create_login(business, UserRole.OWNER, "Ana Lima")
        return connect_business(deployment, business)


def connect_business(deployment: LocalDeployment, business: Business) -> BusinessCredentials:
    """Point `business` at the deployment's fake agent, and sign its owner in."""
    business.agent_url = f"{deployment.fake_services_url}/agent"
    owner = db.session.scalars(select(User).filter_by(business=business, role=UserRole.OWNER)).one()
    return BusinessCredentials(
        business_id=business.id,
        owner_access_token=create_session(owner).access_token,
        agent_api_key=businesses.build_agent_api_key(business.id),
        channel_account_ids={link.channel: link.account_id for link in business.channel_links},
    )

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import selectinload

from baton.accounts.models import User, UserRole
from baton.ads.models import AdSpendDay
from baton.businesses.models import Business
from baton.core.database import db
from baton.professionals.models import Professional, Service
from baton.templates.models import MessageTemplate


@dataclass(frozen=True)
class BusinessSetup:
    business: Business
    users: Sequence[User]
    professionals: Sequence[Professional]
    services: Sequence[Service]
    template_count: int
    last_spend_date: date | None

    @property
    def checklist(self) -> dict[str, bool]:
        """Whether each step that a working business needs is done, by its label."""
        business = self.business
        return {
            "Owner has a password": any(
                user.role is UserRole.OWNER and user.password_hash for user in self.users
            ),
            "Working hours are set": any(
                professional.active and professional.work_hours
                for professional in self.professionals
            ),
            "A channel is linked": any(link.is_connected for link in business.channel_links),
            "Agent is configured": all(
                [business.agent_url, business.agent_api_key_hash, business.agent_signing_secret]
            ),
        }


def count_rows(*conditions: ColumnElement[bool]) -> int:
    """Count the matching rows of the one table that `conditions` refer to."""
    return db.session.scalars(select(func.count()).where(*conditions)).one()


def get_business_setup(business: Business) -> BusinessSetup:
    users = select(User).filter_by(business=business).order_by(User.name)
    professionals = select(Professional).filter_by(business=business).order_by(Professional.name)
    services = select(Service).filter_by(business=business).order_by(Service.name)
    last_spend_date = select(func.max(AdSpendDay.date)).filter_by(business_id=business.id)
    return BusinessSetup(
        business=business,
        users=db.session.scalars(users).all(),
        professionals=db.session.scalars(
            professionals.options(selectinload(Professional.work_hours))
        ).all(),
        services=db.session.scalars(services).all(),
        template_count=count_rows(MessageTemplate.business_id == business.id),
        last_spend_date=db.session.scalar(last_spend_date),
    )

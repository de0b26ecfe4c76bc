from datetime import date, datetime

from sqlalchemy import Select, func, select, union

from baton.accounts.models import User
from baton.accounts.queries import get_user_business
from baton.ads.models import Ad, AdSpendDay
from baton.analyst.models import AnalystQuery
from baton.analyst.parsing.names import NamedEntity
from baton.analyst.parsing.terms import Concept
from baton.businesses.models import Business
from baton.clients.models import Client
from baton.core.clock import get_current_date, get_day_start
from baton.core.database import db
from baton.professionals.models import Professional, Service

DAILY_QUESTION_LIMIT = 30
HISTORY_LENGTH = 20


def select_history(user: User) -> Select[AnalystQuery]:
    """Select the user's last questions, newest first."""
    return (
        select(AnalystQuery)
        .where(AnalystQuery.business_id == user.business_id, AnalystQuery.user_id == user.id)
        .order_by(AnalystQuery.sequence_number.desc())
        .limit(HISTORY_LENGTH)
    )


def get_history(user: User) -> list[AnalystQuery]:
    return list(db.session.scalars(select_history(user)))


def count_remaining_questions(user: User) -> int:
    timezone = get_user_business(user).zone_info
    day_start = get_day_start(get_current_date(timezone), timezone)
    statement = select(func.count()).where(
        AnalystQuery.user_id == user.id, AnalystQuery.created_at >= day_start
    )
    return max(DAILY_QUESTION_LIMIT - db.session.execute(statement).scalar_one(), 0)


def get_named_entities(business: Business) -> list[NamedEntity]:
    professionals = db.session.scalars(select(Professional).filter_by(business_id=business.id))
    services = db.session.scalars(select(Service.name).filter_by(business_id=business.id))
    campaigns = db.session.scalars(
        union(
            select(Ad.campaign).filter_by(business_id=business.id),
            select(AdSpendDay.campaign).filter_by(business_id=business.id),
        )
    )
    return [
        *(NamedEntity(Concept.PROFESSIONAL, str(row.id), row.name) for row in professionals),
        *(NamedEntity(Concept.SERVICE, name, name) for name in services),
        *(NamedEntity(Concept.CAMPAIGN, name, name) for name in campaigns),
    ]


def get_first_activity_day(business: Business) -> date:
    statement = select(func.least(func.min(Client.created_at), business.created_at)).where(
        Client.business_id == business.id, Client.is_lead
    )
    first_activity_time: datetime = db.session.execute(statement).scalar_one()
    return first_activity_time.astimezone(business.zone_info).date()

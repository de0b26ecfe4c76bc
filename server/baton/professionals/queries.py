from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from baton.core.database import db
from baton.professionals.models import Professional, Service


def get_professionals(business_id: UUID) -> Sequence[Professional]:
    """Return active and inactive professionals, ordered by name."""
    return db.session.scalars(
        select(Professional)
        .where(Professional.business_id == business_id)
        .options(selectinload(Professional.work_hours))
        .order_by(Professional.name, Professional.id)
    ).all()


def get_services(business_id: UUID) -> Sequence[Service]:
    return db.session.scalars(
        select(Service).where(Service.business_id == business_id).order_by(Service.name)
    ).all()

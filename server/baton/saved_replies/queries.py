from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from baton.core.database import db
from baton.saved_replies.models import SavedReply


def list_saved_replies(business_id: UUID) -> Sequence[SavedReply]:
    statement = (
        select(SavedReply)
        .filter_by(business_id=business_id)
        .order_by(func.normalize_search_text(SavedReply.title), SavedReply.id)
    )
    return db.session.scalars(statement).all()


def count_saved_replies(business_id: UUID) -> int:
    statement = select(func.count()).where(SavedReply.business_id == business_id)
    return db.session.scalars(statement).one()

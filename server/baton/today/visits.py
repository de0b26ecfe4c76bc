"""The baseline from which "Since your last visit" counts."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from baton.accounts.models import User, UserSession
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.today.models import Visit

FIRST_VISIT_WINDOW = timedelta(hours=24)


def get_new_visit_baseline(user: User) -> datetime:
    return user.last_seen_at or get_current_time() - FIRST_VISIT_WINDOW


def get_visit_baseline(user_session: UserSession) -> datetime:
    visit = db.session.get(Visit, user_session.id)
    return visit.baseline if visit else get_new_visit_baseline(user_session.user)


def record_today_view(user_session: UserSession, visit_id: str) -> None:
    """Set the user's `last_seen_at`. Only a new `visit_id` moves the baseline."""
    user = user_session.user
    visit_values = {"visit_id": visit_id, "baseline": get_new_visit_baseline(user)}
    db.session.execute(
        insert(Visit)
        .values(user_session_id=user_session.id, **visit_values)
        .on_conflict_do_update(
            index_elements=[Visit.user_session_id],
            set_=visit_values,
            where=Visit.visit_id != visit_id,
        )
    )
    user.last_seen_at = get_current_time()

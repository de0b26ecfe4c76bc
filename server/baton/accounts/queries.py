from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import joinedload

from baton.accounts.errors import BusinessNotSetUpError
from baton.accounts.models import User, UserSession, normalize_email
from baton.businesses.models import Business
from baton.core.database import db


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def find_user_session(session_id: UUID) -> UserSession | None:
    return db.session.scalar(select_user_session(), {"session_id": session_id})


@cache
def select_user_session() -> Select[UserSession]:
    load_user = joinedload(UserSession.user, innerjoin=True).joinedload(User.business)
    return select(UserSession).filter_by(id=bindparam("session_id")).options(load_user)


def get_user_business(user: User) -> Business:
    if user.business is None:
        raise BusinessNotSetUpError
    return user.business

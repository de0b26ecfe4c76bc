from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from baton.accounts.errors import BusinessNotSetUpError
from baton.accounts.models import User, UserSession, normalize_email
from baton.businesses.models import Business
from baton.core.database import db


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def find_user_session(session_id: UUID) -> UserSession | None:
    load_user = joinedload(UserSession.user, innerjoin=True).joinedload(User.business)
    return db.session.get(UserSession, session_id, options=[load_user])


def get_user_business(user: User) -> Business:
    if user.business is None:
        raise BusinessNotSetUpError
    return user.business

"""Bearer authentication of the staff API."""

from typing import cast

from apiflask import HTTPTokenAuth

from baton.accounts.errors import BusinessNotSetUpError
from baton.accounts.models import User, UserRole, UserSession
from baton.accounts.queries import get_user_business
from baton.accounts.tokens import verify_token
from baton.businesses.models import Business


def authenticate_member(access_token: str) -> UserSession:
    """Return the token's session if its user currently belongs to a business."""
    user_session = verify_token(access_token, "access")
    if user_session.user.business_id is None:
        raise BusinessNotSetUpError
    return user_session


def authenticate_refresh_token(refresh_token: str) -> UserSession:
    return verify_token(refresh_token, "refresh")


def get_session_role(user_session: UserSession) -> UserRole:
    return user_session.user.role


staff_auth = HTTPTokenAuth(name="AccessToken")
staff_auth.verify_token(authenticate_member)
staff_auth.get_user_roles(get_session_role)

refresh_auth = HTTPTokenAuth(name="RefreshToken")
refresh_auth.verify_token(authenticate_refresh_token)


def get_current_session() -> UserSession:
    return cast(UserSession, staff_auth.current_user)


def get_current_user() -> User:
    return get_current_session().user


def get_current_business() -> Business:
    return get_user_business(get_current_user())

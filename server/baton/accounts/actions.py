from sqlalchemy import ColumnElement, delete, select

from baton.accounts.errors import InvalidCredentialsError
from baton.accounts.models import SocketConnection, User, UserSession, normalize_email
from baton.accounts.passwords import verify_password
from baton.accounts.queries import find_user_by_email
from baton.accounts.schemas import TokenPair
from baton.accounts.tokens import REFRESH_TOKEN_LIFETIME, create_token_pair
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.realtime import close_socket


def authenticate_user(email: str, password: str, remote_address: str) -> User:
    user = verify_password(
        find_user_by_email(email),
        password,
        account_key=f"user:{normalize_email(email)}",
        remote_address=remote_address,
    )
    # A reset may have replaced the password during its check. A later one waits for this row lock,
    # and then revokes the session or authorization code that the caller creates.
    statement = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    if db.session.scalar(statement.with_for_update(read=True)) is None:
        raise InvalidCredentialsError
    return user


def create_session(user: User) -> TokenPair:
    user_session = UserSession(user=user, expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME)
    db.session.add(user_session)
    db.session.flush()
    return create_token_pair(user_session)


def refresh_session(user_session: UserSession) -> TokenPair:
    # The previous refresh token stays valid, so that a lost response does not end the session.
    user_session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return create_token_pair(user_session)


def close_sockets(session_filter: ColumnElement[bool]) -> None:
    statement = select(SocketConnection.socket_id).join(UserSession).where(session_filter)
    for socket_id in db.session.scalars(statement):
        close_socket(socket_id)


def revoke_sessions(session_filter: ColumnElement[bool]) -> None:
    close_sockets(session_filter)
    db.session.execute(delete(UserSession).where(session_filter))


def revoke_session(user_session: UserSession) -> None:
    revoke_sessions(UserSession.id == user_session.id)


def remove_user_from_business(user: User) -> None:
    # The sessions remain, so that the app gets `business_not_set_up` instead of a 401.
    user.business = None
    close_sockets(UserSession.user_id == user.id)

"""Access and refresh tokens. Both name a `UserSession`, which makes them revocable."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from baton.accounts.models import UserSession
from baton.accounts.queries import find_user_session
from baton.accounts.schemas import TokenPair
from baton.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def create_token_pair(user_session: UserSession) -> TokenPair:
    user_id = str(user_session.user_id)
    claims = {"sid": str(user_session.id)}
    return TokenPair(
        access_token=create_access_token(
            user_id, additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME
        ),
        refresh_token=create_refresh_token(
            user_id, additional_claims=claims, expires_delta=REFRESH_TOKEN_LIFETIME
        ),
    )


def verify_token(token: str, token_type: Literal["access", "refresh"]) -> UserSession:
    """Return the token's session, or raise `UnauthorizedError`."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError(f"{token_type} token is missing, invalid or expired") from error
    if claims["type"] != token_type:
        raise UnauthorizedError(f"token type must be {token_type}, not {claims['type']}")

    user_session = find_user_session(UUID(claims["sid"]))
    if user_session is None:
        raise UnauthorizedError(f"{token_type} token is revoked")
    return user_session

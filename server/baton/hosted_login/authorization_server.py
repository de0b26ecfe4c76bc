"""Authlib's authorization code grant with PKCE, issuing the same tokens as a password sign-in."""

from datetime import timedelta

from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, OAuth2Request
from authlib.oauth2.rfc7636 import CodeChallenge
from sqlalchemy import select

from baton.accounts.actions import create_session
from baton.accounts.models import User
from baton.accounts.tokens import ACCESS_TOKEN_LIFETIME
from baton.core.clock import get_current_time
from baton.core.database import db
from baton.core.encryption import hash_token
from baton.hosted_login.client import CLIENT_ID, AppClient
from baton.hosted_login.models import AuthorizationCode

CODE_LIFETIME = timedelta(minutes=2)


class S256CodeChallenge(CodeChallenge):
    """Excludes the `plain` method, whose challenge reveals the verifier."""

    DEFAULT_CODE_CHALLENGE_METHOD = "S256"
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012 (Authlib declares a list)

    def get_authorization_code_challenge_method(self, authorization_code: object) -> str:
        return "S256"


class AppAuthorizationCodeGrant(AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012 (Authlib declares a list)

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, User]) -> None:
        db.session.add(
            AuthorizationCode(
                user=request.user,
                code_hash=hash_token(code),
                code_challenge=request.payload.data["code_challenge"],
                redirect_uri=request.payload.redirect_uri,
                expires_at=get_current_time() + CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        statement = select(AuthorizationCode).where(
            AuthorizationCode.code_hash == hash_token(code),
            AuthorizationCode.expires_at > get_current_time(),
        )
        # The row lock lets only one of several concurrent exchanges succeed.
        return db.session.scalar(statement.with_for_update())

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        db.session.delete(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User:
        return authorization_code.user


class AppAuthorizationServer(AuthorizationServer[AppClient, User]):
    # Every allowed redirect URI is ours, so an invalid request returns there before the form.
    defer_anonymous_errors = False

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient() if client_id == CLIENT_ID else None

    def save_token(self, token: object, request: OAuth2Request[AppClient, User]) -> None:
        """Tokens are not stored. `generate_token` has stored the session that they name."""


def generate_token(*, user: User, **_grant_details: object) -> dict[str, object]:
    tokens = create_session(user)
    return {
        "token_type": "Bearer",
        "access_token": tokens.access_token,
        "refresh_token": tokens.refresh_token,
        "expires_in": int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    }


authorization_server = AppAuthorizationServer()
authorization_server.register_token_generator("default", generate_token)
authorization_server.register_grant(AppAuthorizationCodeGrant, [S256CodeChallenge()])

from authlib.oauth2.rfc6749 import ClientMixin

from baton.core.settings import get_settings

CLIENT_ID = "baton-app"


class AppClient(ClientMixin):
    """The mobile app, which is the only OAuth client. It is public, so it has no secret."""

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in get_settings().oauth_redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"

"""The settings that only the production entry points need: outside services, proxy and logs."""

import sys
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import Field, NameEmail, SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import NoDecode, SettingsConfigDict

from baton.core.settings import APP_REDIRECT_URI, BaseUrl, Settings
from baton.gateways.graph_api import META_GRAPH_API_URL, META_MEDIA_ORIGINS
from baton.gateways.mail import SmtpSecurity

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class ProductionSettings(Settings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    s3_bucket: str
    s3_endpoint_url: BaseUrl | None = None
    s3_region: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: NameEmail

    graph_api_url: BaseUrl = META_GRAPH_API_URL
    graph_media_origins: Annotated[tuple[str, ...], NoDecode] = META_MEDIA_ORIGINS

    # `NoDecode` rejects any value from the environment, which keeps the allow-list fixed.
    oauth_redirect_uris: Annotated[tuple[str, ...], NoDecode] = (APP_REDIRECT_URI,)

    web_bind: str = "127.0.0.1:8000"
    web_concurrency: int = Field(default=2, ge=1)
    trusted_proxy_count: int = Field(default=1, ge=0)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        if url.scheme != "https" and url.hostname not in LOOPBACK_HOSTS:
            raise ValueError("must start with https:// unless its host is a loopback address")
        return public_url

    @field_validator("graph_media_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: object) -> object:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins


def format_setting_error(error: ErrorDetails) -> str:
    cause = "is not set" if error["type"] == "missing" else error["msg"]
    return f"  {str(error['loc'][0]).upper()}: {cause.removeprefix('Value error, ')}"


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [format_setting_error(details) for details in error.errors()]
        heading = "Baton cannot start. Correct these environment variables (see .env.example):"
        sys.exit("\n".join([heading, *lines]))

"""The settings that only the production entry points need: outside services, proxy and logs."""

import sys
from email.headerregistry import Address
from typing import Annotated, Literal
from urllib.parse import parse_qs, urlsplit

from pydantic import Field, NameEmail, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import NoDecode, SettingsConfigDict

from baton.core.settings import APP_REDIRECT_URI, BaseUrl, Settings
from baton.gateways.graph_api import META_GRAPH_API_URL, META_MEDIA_ORIGINS
from baton.gateways.mail import SmtpSecurity

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
USERNAME_FIELDS_BY_SECRET_FIELD = {
    "s3_secret_access_key": "s3_access_key_id",
    "smtp_password": "smtp_username",
}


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

    @property
    def mail_sender_header(self) -> str:
        # `str(NameEmail)` does not quote a name that contains a comma.
        return str(Address(self.mail_sender.name, addr_spec=self.mail_sender.email))

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        if url.scheme != "https" and url.hostname not in LOOPBACK_HOSTS:
            raise ValueError("must start with https:// unless its host is a loopback address")
        return public_url

    @field_validator("public_url")
    @classmethod
    def require_origin(cls, public_url: str) -> str:
        if urlsplit(public_url).path:
            raise ValueError("must have no path")
        return public_url

    @field_validator("redis_url")
    @classmethod
    def require_certificate_policy(cls, redis_url: str) -> str:
        url = urlsplit(redis_url)
        # Without this parameter, Celery accepts any certificate.
        if url.scheme == "rediss" and "ssl_cert_reqs" not in parse_qs(url.query):
            raise ValueError("must have the parameter ssl_cert_reqs=required when it uses TLS")
        return redis_url

    @field_validator(*USERNAME_FIELDS_BY_SECRET_FIELD)
    @classmethod
    def require_complete_credentials(
        cls, secret: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        username_field = USERNAME_FIELDS_BY_SECRET_FIELD[str(info.field_name)]
        if (secret is None) != (info.data[username_field] is None):
            raise ValueError(f"must be set together with {username_field.upper()}")
        return secret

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

"""Server configuration, read from the environment and validated at start."""

from typing import Annotated, cast

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import AfterValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_REDIRECT_URI = "com.baton.console://oauth/callback"


def validate_base_url(value: str) -> str:
    return str(HttpUrl(value)).rstrip("/")


def validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


BaseUrl = Annotated[str, AfterValidator(validate_base_url)]
RequiredSecret = Annotated[SecretStr, Field(min_length=1)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql://")
    redis_url: str = Field(pattern=r"^rediss?://")
    public_url: BaseUrl
    secret_key: SecretStr = Field(min_length=32)
    encryption_key: Annotated[SecretStr, AfterValidator(validate_fernet_key)]
    meta_app_secret: RequiredSecret
    meta_verify_token: RequiredSecret
    database_pool_size: int = Field(default=10, ge=1)
    # The hosted login redirects only to these. The native projects declare the default.
    oauth_redirect_uris: tuple[str, ...] = (APP_REDIRECT_URI,)

    @property
    def uses_https(self) -> bool:
        return self.public_url.startswith("https://")


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])

"""Settings for development and tests, with one database and Redis index per profile."""

import os
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr
from sqlalchemy import make_url

from baton.core.settings import APP_REDIRECT_URI, Settings

API_PORT = int(os.environ.get("API_PORT", "5001"))
METRO_PORT = int(os.environ.get("METRO_PORT", "8081"))
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///baton_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
ACTIVE_PROFILE = os.environ.get("DEV_PROFILE", "dev")

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
PREVIEW_REDIRECT_URIS = [
    f"http://{host}:{METRO_PORT}/oauth/callback" for host in ("127.0.0.1", "localhost")
]
REDIS_INDEX_OFFSETS = {"dev": 0, "test": 1, "e2e": 2, "benchmark": 3, "deployment": 4}


def build_database_url(profile: str) -> str:
    """Return `DATABASE_URL` for `dev`. For `test`, `baton_dev` becomes `baton_test`."""
    if profile == "dev":
        return DATABASE_URL
    url = make_url(DATABASE_URL)
    database_name = f"{str(url.database).removesuffix('_dev')}_{profile}"
    return url.set(database=database_name).render_as_string(hide_password=False)


def build_redis_url(profile: str) -> str:
    url = urlsplit(REDIS_URL)
    index = int(url.path.strip("/") or 0) + REDIS_INDEX_OFFSETS[profile]
    # Redis has 16 databases by default.
    return url._replace(path=f"/{index % 16}").geturl()


def build_development_settings(profile: str = ACTIVE_PROFILE) -> Settings:
    return Settings(
        database_url=build_database_url(profile),
        redis_url=build_redis_url(profile),
        public_url=f"http://127.0.0.1:{API_PORT}",
        secret_key=SecretStr("development-secret-key-of-32-characters"),
        encryption_key=SecretStr("ZGV2ZWxvcG1lbnQtZW5jcnlwdGlvbi1rZXktMzItYnk="),
        meta_app_secret=SecretStr("development-meta-app-secret"),
        meta_verify_token=SecretStr("development-meta-verify-token"),
        oauth_redirect_uris=(APP_REDIRECT_URI, *PREVIEW_REDIRECT_URIS),
    )

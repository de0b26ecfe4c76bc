import re
from pathlib import Path

import pytest

from baton.production.settings import ProductionSettings, load_production_settings

EXAMPLE_PATH = Path(__file__).parents[2] / ".env.example"
REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///baton",
    "REDIS_URL": "redis://localhost",
    "PUBLIC_URL": "https://baton.example",
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEY": "e" * 43 + "=",
    "META_APP_SECRET": "app-secret",
    "META_VERIFY_TOKEN": "verify-token",
    "S3_BUCKET": "baton",
    "SMTP_HOST": "localhost",
    "MAIL_SENDER": "Baton <no-reply@baton.example>",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    # An empty working directory has no .env file.
    monkeypatch.chdir(tmp_path)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_required_variables_are_sufficient():
    assert load_production_settings().public_url == "https://baton.example"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_variable_prevents_start(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: is not set"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "http://baton.example"),
        ("PUBLIC_URL", "https://baton.example/admin"),
        ("REDIS_URL", "rediss://localhost"),
        ("DATABASE_URL", "mysql://baton:secret@localhost/baton"),
        ("SECRET_KEY", "too-short"),
        ("ENCRYPTION_KEY", "not-a-key"),
        ("MAIL_SENDER", "no-reply"),
        ("SMTP_PORT", "seven"),
        ("OAUTH_REDIRECT_URIS", "https://other.example"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: ") as exit_info:
        load_production_settings()

    assert value not in str(exit_info.value)


@pytest.mark.parametrize(
    "name", ["SMTP_USERNAME", "SMTP_PASSWORD", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"]
)
def test_incomplete_credentials_prevent_start(monkeypatch, name):
    monkeypatch.setenv(name, "value")

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


def test_sender_name_with_comma_stays_quoted(monkeypatch):
    sender = '"Baton, Inc." <no-reply@baton.example>'
    monkeypatch.setenv("MAIL_SENDER", sender)

    assert load_production_settings().mail_sender_header == sender


def test_media_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("GRAPH_MEDIA_ORIGINS", "https://a.example, https://b.example")

    origins = load_production_settings().graph_media_origins

    assert origins == ("https://a.example", "https://b.example")


def test_example_file_lists_every_variable():
    names = re.findall(r"^(?:# )?([A-Z0-9_]+)=", EXAMPLE_PATH.read_text(), re.MULTILINE)

    expected_names = ProductionSettings.model_fields.keys() - {"oauth_redirect_uris"}
    assert {name.lower() for name in names} == expected_names

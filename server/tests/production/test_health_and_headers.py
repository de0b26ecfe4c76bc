import pytest
from flask import Flask
from sqlalchemy import text

from baton.core.database import db
from baton.core.rate_limits import rate_limiter
from baton.core.settings import get_settings
from baton.pages.blueprints import configure_pages


@pytest.fixture
def https_settings():
    return get_settings().model_copy(update={"public_url": "https://baton.example"})


@pytest.fixture
def missing_table():
    db.session.execute(text("ALTER TABLE businesses RENAME TO renamed_businesses"))
    yield
    db.session.execute(text("ALTER TABLE renamed_businesses RENAME TO businesses"))
    db.session.commit()


def test_readiness_succeeds_with_both_services(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 200


@pytest.mark.usefixtures("missing_table")
def test_readiness_fails_without_schema(anonymous_client):
    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json) == (503, {"database": False, "redis": True})


def test_readiness_fails_without_redis(anonymous_client, monkeypatch):
    monkeypatch.setattr(rate_limiter.storage, "check", lambda: False)

    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json) == (503, {"database": True, "redis": False})


def test_api_response_has_security_headers(staff_client):
    headers = staff_client.get("/api/v1/me").headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_https_adds_strict_transport_security(app, anonymous_client, https_settings, monkeypatch):
    monkeypatch.setitem(app.extensions, "settings", https_settings)

    assert "max-age" in anonymous_client.get("/health").headers["Strict-Transport-Security"]


def test_https_makes_session_cookie_secure(https_settings):
    app = Flask("secure")

    configure_pages(app, https_settings)

    assert app.session_interface.get_cookie_secure(app)


def test_session_cookie_is_http_only_and_same_site(anonymous_client):
    anonymous_client.get("/admin/sign-in")

    cookie = anonymous_client.get_cookie("baton_session")
    assert (cookie.http_only, cookie.same_site) == (True, "Lax")

import pytest
from flask import Flask, request
from sqlalchemy import text

from baton.core.database import db
from baton.core.settings import get_settings
from baton.pages.blueprints import configure_pages
from baton.production.app import trust_proxy_headers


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


def test_readiness_fails_without_redis(anonymous_client, unresponsive_redis_url, monkeypatch):
    monkeypatch.setattr(get_settings(), "redis_url", unresponsive_redis_url)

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


@pytest.mark.parametrize(
    ("proxy_count", "expected_origin"), [(0, "http 127.0.0.1"), (1, "https 192.0.2.2")]
)
def test_only_headers_of_trusted_proxies_apply(proxy_count, expected_origin):
    app = Flask("proxied")
    app.add_url_rule("/", "origin", lambda: f"{request.scheme} {request.remote_addr}")
    trust_proxy_headers(app, proxy_count)

    headers = {"X-Forwarded-For": "192.0.2.1, 192.0.2.2", "X-Forwarded-Proto": "https"}

    assert app.test_client().get("/", headers=headers).text == expected_origin

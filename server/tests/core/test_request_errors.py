import pytest
from sqlalchemy import text

from baton.core.database import db
from tests.support.database_outage import refuse_database_connections

LOGIN_PATH = "/api/v1/auth/login"


def test_unknown_route_has_error_body(anonymous_client):
    response = anonymous_client.get("/api/v1/unknown")

    assert response.json == {"code": "not_found", "message": "Not Found", "details": {}}


def test_validation_error_names_field(anonymous_client):
    response = anonymous_client.post(LOGIN_PATH, json={"email": "ana@clinic.example"})

    assert response.status_code == 422
    assert response.json["details"] == {"json": {"password": ["Field required"]}}


@pytest.mark.parametrize("email", ["a\x00b", "a\ud800b"], ids=["nul", "lone_surrogate"])
def test_unstorable_text_is_rejected(anonymous_client, email):
    response = anonymous_client.post(LOGIN_PATH, json={"email": email, "password": "password"})

    assert response.status_code == 422


def test_deeply_nested_json_is_rejected(anonymous_client):
    response = anonymous_client.post(LOGIN_PATH, data="[" * 100_000)

    assert response.status_code == 400


def test_oversized_body_error_names_limit(anonymous_client):
    response = anonymous_client.post(LOGIN_PATH, data=" " * (256 * 1024 + 1))

    assert response.status_code == 413
    assert "262144 bytes" in response.json["message"]


def test_api_answers_503_without_database(staff_client):
    with refuse_database_connections():
        response = staff_client.get("/api/v1/me")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_page_answers_503_in_html_without_database(anonymous_client):
    with refuse_database_connections():
        response = anonymous_client.get("/account/password?token=unknown")

    assert (response.status_code, response.mimetype) == (503, "text/html")


@pytest.mark.parametrize(
    ("statement", "expected_status_code"),
    [
        ("SELECT pg_terminate_backend(pg_backend_pid())", 503),
        ("DO $$ BEGIN RAISE deadlock_detected; END $$", 500),
    ],
)
def test_failed_statement_answers_503_only_if_connection_is_lost(
    app, anonymous_client, monkeypatch, statement, expected_status_code
):
    monkeypatch.setitem(
        app.view_functions, "health.get_health", lambda: db.session.execute(text(statement))
    )

    response = anonymous_client.get("/health")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("depth", "expected_status_code"), [(512, 422), (513, 400)])
def test_nesting_limit_is_512_levels(anonymous_client, depth, expected_status_code):
    response = anonymous_client.post(LOGIN_PATH, data='{"a":' * depth + "1" + "}" * depth)

    assert response.status_code == expected_status_code

import json
import logging

import pytest
import structlog
from flask import Flask, request

from baton.production.logs import configure_logging
from baton.production.request_logs import register_request_logs
from tests.support.database_outage import refuse_database_connections

REQUEST_ID = "proxy-request-1"


@pytest.fixture(autouse=True)
def restore_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    logging.root.setLevel(logging.WARNING)
    logging.captureWarnings(False)
    structlog.reset_defaults()
    structlog.contextvars.clear_contextvars()


@pytest.fixture
def capture_logs(capsys):
    def run_with_json_logs(function, *args, **kwargs):
        configure_logging("INFO")
        function(*args, **kwargs)
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    return run_with_json_logs


@pytest.fixture
def client():
    app = Flask("logged")
    register_request_logs(app)

    @app.get("/clients/<name>")
    def get_client(name):
        return name

    @app.post("/failure")
    def raise_error():
        raise RuntimeError(request.json["text"]) from KeyError(request.json["text"])

    return app.test_client()


def test_request_log_has_route_instead_of_url(capture_logs, client):
    [record] = capture_logs(client.get, "/clients/Marina?search=Marina")

    assert (record["route"], record["status_code"]) == ("/clients/<name>", 200)
    assert "Marina" not in str(record)


def test_every_record_of_request_has_its_id(capture_logs, client):
    records = capture_logs(
        client.post, "/failure", json={"text": "Hello"}, headers={"X-Request-ID": REQUEST_ID}
    )

    assert [record["request_id"] for record in records] == [REQUEST_ID] * 2


def test_malformed_request_id_is_replaced(client):
    response = client.get("/clients/1", headers={"X-Request-ID": "not an id"})

    assert len(response.headers["X-Request-ID"]) == 36


def test_exception_log_has_types_without_messages(capture_logs, client):
    records = capture_logs(client.post, "/failure", json={"text": "My tooth hurts"})

    types = [error["type"] for error in records[0]["exception"]]
    assert types == ["builtins.RuntimeError", "builtins.KeyError"]
    assert "My tooth hurts" not in str(records)


def test_library_text_for_exception_is_dropped(capture_logs):
    error = ValueError("My tooth hurts")

    [record] = capture_logs(logging.getLogger("celery").error, "Raised %r", error, exc_info=error)

    assert "My tooth hurts" not in str(record)


@pytest.mark.parametrize(
    ("cause", "expected_cause"),
    [
        ("GET /account/password?token=abc failed", "GET /account/password?[redacted] failed"),
        ("recipient +5531988124455 unknown", "recipient [redacted] unknown"),
        ("rejected <ana@clinic.example>", "rejected <[redacted]>"),
        ("redis://:secret@cache/0", "redis://[redacted]/0"),
        ("header Bearer abc.def", "header Bearer [redacted]"),
        ("12345678-1234-1234-1234-123456789012", "12345678-1234-1234-1234-123456789012"),
    ],
)
def test_sensitive_text_is_redacted(capture_logs, cause, expected_cause):
    [record] = capture_logs(lambda: structlog.get_logger("test").warning("failed", cause=cause))

    assert record["cause"] == expected_cause


def test_database_outage_has_its_own_event_name(capture_logs, staff_client):
    with refuse_database_connections():
        [record] = capture_logs(staff_client.get, "/api/v1/me")

    assert record["event"] == "database_unavailable"

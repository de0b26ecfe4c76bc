import pytest
import schemathesis

from dev.businesses import build_agent_api_key
from tests.support.api_client import create_tokens
from tests.support.api_operations import DOCUMENT, OPENAPI_PATH
from tests.support.business_rows import create_business_rows
from tests.support.database_snapshot import restore_snapshot, take_snapshot


@pytest.fixture(scope="session")
def api_schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def rows():
    return create_business_rows()


@pytest.fixture
def send_request(app, operation, rows, monkeypatch):
    """Sends the valid request of `operation`, with its credentials and with `changes` applied."""
    # A failure then shows the exception instead of status 500.
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", True)
    tokens = create_tokens(rows["owner"])
    token = {
        "AccessToken": tokens.access_token,
        "RefreshToken": tokens.refresh_token,
        "AgentApiKey": build_agent_api_key(rows["business"].id),
    }.get(operation.security_scheme)
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    valid_values = operation.build_valid_values(rows)

    def send_changed_request(changes, **request_overrides):
        request = operation.build_request(valid_values | changes) | request_overrides
        return app.test_client().open(**request, headers=headers)

    return send_changed_request


@pytest.fixture
def assert_documented_response(api_schema, operation, send_request, task_queue):
    """Sends a request, checks its response, runs its tasks and then undoes its changes."""
    snapshot = take_snapshot()
    statuses = DOCUMENT["paths"][operation.path][operation.method.lower()]["responses"]

    def assert_response(changes):
        response = send_request(changes)

        assert str(response.status_code) in statuses, f"{changes!a} gave {response.text}"
        api_schema[operation.path][operation.method].validate_response(response)
        if operation.method != "GET" and response.status_code < 400:
            task_queue.run_due_tasks()
            restore_snapshot(snapshot)

    return assert_response

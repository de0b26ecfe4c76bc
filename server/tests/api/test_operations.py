"""What makes the other tests of this directory complete."""

import re

import pytest

from tests.support.api_operations import OPERATIONS


def test_every_api_route_is_an_operation(app):
    routes = {
        (method, re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.rule.startswith("/api/")
    }

    assert routes == {(operation.method, operation.path) for operation in OPERATIONS}


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_valid_request_gets_the_documented_success(api_schema, operation, send_request):
    response = send_request({})

    assert response.status_code < 300, response.text
    api_schema[operation.path][operation.method].validate_response(response)

import re
from uuid import uuid4

PUBLIC_API_ROUTES = {
    "POST /api/v1/auth/login",
    "POST /api/v1/auth/password-reset",
}


def test_every_api_route_requires_authentication(app, anonymous_client):
    routes = [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.rule.startswith("/api/")
    ]

    status_codes = {
        f"{method} {path}": anonymous_client.open(
            re.sub(r"<[^>]+>", str(uuid4()), path), method=method
        ).status_code
        for method, path in routes
    }

    assert {route for route, code in status_codes.items() if code != 401} == PUBLIC_API_ROUTES

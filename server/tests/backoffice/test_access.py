import re
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api_client import create_tokens
from tests.support.database_outage import refuse_database_connections
from tests.support.factories import PASSWORD
from tests.support.pages import get_hidden_fields, request_sign_in, submit_form

SIGN_IN_PATH = "/admin/sign-in"


def get_admin_routes(app):
    return [
        (method, re.sub(r"<[^>]+>", str(uuid4()), re.sub(r"<any.*>", "api-key", rule.rule)))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.rule.startswith("/admin/")
        and rule.endpoint not in ("backoffice.sign_in", "backoffice.static")
    ]


def submit_sign_in(client, email, password=PASSWORD, url=SIGN_IN_PATH):
    return submit_form(client, url, email=email, password=password)


@pytest.mark.parametrize("client_fixture", ["anonymous_client", "owner_client", "agent_client"])
def test_every_admin_route_requires_provider_account(app, request, client_fixture):
    client = request.getfixturevalue(client_fixture)
    fields = get_hidden_fields(client, SIGN_IN_PATH)

    responses = [
        client.open(path, method=method, data=fields) for method, path in get_admin_routes(app)
    ]

    assert {str(response.location).partition("?")[0] for response in responses} == {SIGN_IN_PATH}


def test_access_token_is_not_a_session_cookie(anonymous_client, owner):
    anonymous_client.set_cookie("baton_session", create_tokens(owner).access_token)

    assert anonymous_client.get("/admin/").status_code == 302


def test_every_admin_post_requires_csrf_token(app, provider_client):
    paths = [path for method, path in get_admin_routes(app) if method == "POST"]

    assert {provider_client.post(path).status_code for path in [SIGN_IN_PATH, *paths]} == {400}


def test_business_user_cannot_sign_in(anonymous_client, owner):
    assert "Incorrect e-mail or password." in submit_sign_in(anonymous_client, owner.email).text


def test_provider_account_cannot_sign_in_to_app(anonymous_client, provider_account):
    assert request_sign_in(anonymous_client, provider_account.email, PASSWORD).status_code == 401


def test_sign_in_is_rate_limited(anonymous_client, provider_account):
    for _ in range(10):
        submit_sign_in(anonymous_client, provider_account.email, "wrong")

    assert "Too many attempts" in submit_sign_in(anonymous_client, provider_account.email).text


@pytest.mark.parametrize(
    ("return_url", "expected_location"),
    [("/admin/users/", "/admin/users/"), ("https://other.example/", "/admin/")],
)
def test_sign_in_returns_only_to_own_pages(
    anonymous_client, provider_account, return_url, expected_location
):
    url = f"{SIGN_IN_PATH}?url={return_url}"

    response = submit_sign_in(anonymous_client, provider_account.email, url=url)

    assert response.location == expected_location


def test_sign_out_invalidates_copied_cookie(anonymous_client, provider_client, post_form):
    anonymous_client.set_cookie("baton_session", provider_client.get_cookie("baton_session").value)

    post_form("/sign-out")

    assert anonymous_client.get("/admin/").status_code == 302


def test_session_expires(provider_client, clock):
    clock.shift(timedelta(hours=13))

    assert provider_client.get("/admin/").status_code == 302


def test_pages_forbid_scripts(provider_client):
    assert "script-src 'none'" in provider_client.get("/admin/").headers["Content-Security-Policy"]


@pytest.mark.parametrize(
    "path", ["/users/?page=-1", "/users/edit/?id=1", f"/users/edit/?id={'0' * 32}"]
)
def test_unknown_page_is_html_404(provider_client, path):
    response = provider_client.get(f"/admin{path}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_signed_in_provider_gets_error_page_without_database(provider_client):
    with refuse_database_connections():
        response = provider_client.get("/admin/")

    assert (response.status_code, response.mimetype) == (503, "text/html")

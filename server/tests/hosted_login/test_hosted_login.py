from datetime import timedelta
from urllib.parse import parse_qsl, urlencode, urlsplit

import pytest

from baton.accounts.password_links import revoke_user_access
from baton.core.settings import APP_REDIRECT_URI
from tests.support.api_client import create_bearer_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD
from tests.support.pages import ESCAPED_SCRIPT_TEXT, SCRIPT_TEXT, request_sign_in, submit_form

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
CLIENT_PARAMETERS = {"client_id": "baton-app", "redirect_uri": APP_REDIRECT_URI}


def build_authorization_url(**overrides):
    parameters = CLIENT_PARAMETERS | {
        "response_type": "code",
        "state": "app-state",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    }
    return f"/oauth/authorize?{urlencode(parameters | overrides)}"


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.location).query))


def exchange_code(client, code, **overrides):
    fields = {"grant_type": "authorization_code", "code": code, "code_verifier": CODE_VERIFIER}
    return client.post("/oauth/token", data=CLIENT_PARAMETERS | fields | overrides)


@pytest.fixture
def submit_sign_in(anonymous_client, staff):
    def submit_credentials(email=staff.email, password=PASSWORD):
        url = build_authorization_url()
        return submit_form(anonymous_client, url, email=email, password=password)

    return submit_credentials


@pytest.fixture
def code(submit_sign_in):
    return get_redirect_parameters(submit_sign_in())["code"]


def test_sign_in_redirects_to_app_with_state(submit_sign_in):
    response = submit_sign_in()

    assert response.location.startswith("com.baton.console://oauth/callback?")
    assert get_redirect_parameters(response)["state"] == "app-state"


def test_access_token_opens_api(anonymous_client, code, staff):
    tokens = exchange_code(anonymous_client, code).json

    response = create_bearer_client(tokens["access_token"]).get("/api/v1/me")

    assert response.json["user"]["email"] == staff.email


def test_refresh_token_works_at_refresh_route(anonymous_client, code):
    tokens = exchange_code(anonymous_client, code).json

    response = create_bearer_client(tokens["refresh_token"]).post("/api/v1/auth/refresh")

    assert response.status_code == 200


def test_code_cannot_be_used_twice(anonymous_client, code):
    exchange_code(anonymous_client, code)

    assert exchange_code(anonymous_client, code).json["error"] == "invalid_grant"


def test_one_of_two_concurrent_exchanges_succeeds(anonymous_client, code):
    responses = run_concurrently(*[lambda: exchange_code(anonymous_client, code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_code_expires(anonymous_client, code, clock):
    clock.shift(timedelta(minutes=2))

    assert exchange_code(anonymous_client, code).json["error"] == "invalid_grant"


def test_revoking_access_invalidates_code(anonymous_client, code, staff):
    revoke_user_access(staff)

    assert exchange_code(anonymous_client, code).json["error"] == "invalid_grant"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code_verifier": "x" * 43}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"redirect_uri": "com.baton.console://other"}, "invalid_grant"),
        ({"client_id": "other-app"}, "invalid_client"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
    ],
)
def test_invalid_exchange_is_rejected(anonymous_client, code, overrides, expected_error):
    assert exchange_code(anonymous_client, code, **overrides).json["error"] == expected_error


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://other.example/callback"},
        {"redirect_uri": f"{APP_REDIRECT_URI}/other"},
        {"redirect_uri": "https://other.example/callback", "response_type": "token"},
        {"redirect_uri": ""},
        {"client_id": "other-app"},
    ],
)
def test_unknown_client_or_redirect_uri_gets_error_page(anonymous_client, overrides):
    response = anonymous_client.get(build_authorization_url(**overrides))

    assert (response.status_code, response.location) == (400, None)
    assert "This sign-in link isn’t valid" in response.text


@pytest.mark.parametrize(
    "overrides",
    [{"code_challenge": "", "code_challenge_method": ""}, {"code_challenge_method": "plain"}],
)
def test_s256_code_challenge_is_required(anonymous_client, overrides):
    response = anonymous_client.get(build_authorization_url(**overrides))

    assert get_redirect_parameters(response)["error"] == "invalid_request"


def test_wrong_password_shows_error(submit_sign_in):
    assert "Incorrect e-mail or password." in submit_sign_in(password="wrong").text


def test_sign_in_limit_is_shared_with_api(anonymous_client, submit_sign_in, staff):
    for _ in range(10):
        request_sign_in(anonymous_client, staff.email, "wrong")

    assert "Too many attempts" in submit_sign_in().text


def test_sign_in_requires_csrf_token(anonymous_client, staff):
    fields = {"email": staff.email, "password": PASSWORD}

    assert anonymous_client.post(build_authorization_url(), data=fields).status_code == 400


def test_typed_email_is_escaped(submit_sign_in):
    page = submit_sign_in(email=SCRIPT_TEXT).text

    assert SCRIPT_TEXT not in page
    assert ESCAPED_SCRIPT_TEXT in page


def test_nul_in_email_is_rejected(submit_sign_in):
    assert submit_sign_in(email="ana\x00@clinic.example").status_code == 400


@pytest.mark.parametrize(
    ("ui_locales", "accept_language", "expected_title"),
    [
        ("pt-BR", "es", "Entre no Baton"),
        ("", "fr, es-MX;q=0.8, en;q=0.5", "Inicia sesión en Baton"),
        ("de", "fr", "Sign in to Baton"),
    ],
)
def test_page_language(anonymous_client, ui_locales, accept_language, expected_title):
    response = anonymous_client.get(
        build_authorization_url(ui_locales=ui_locales), headers={"Accept-Language": accept_language}
    )

    assert expected_title in response.text

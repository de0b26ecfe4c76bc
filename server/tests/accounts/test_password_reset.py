from datetime import timedelta

import pytest
from sqlalchemy import select
from werkzeug.security import check_password_hash

from baton.accounts import passwords
from baton.accounts.models import PasswordLink
from baton.accounts.texts import TEXTS
from baton.core.database import db
from baton.core.i18n import Language
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD, UserFactory
from tests.support.pages import (
    get_field_errors,
    get_hidden_fields,
    get_password_link,
    request_sign_in,
    submit_form,
)

NEW_PASSWORD = "another-password"
NEW_PASSWORD_FIELDS = {"password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}


@pytest.fixture
def request_reset(anonymous_client, task_queue):
    def send_request(email):
        response = anonymous_client.post("/api/v1/auth/password-reset", json={"email": email})
        task_queue.run_due_tasks()
        return response

    return send_request


@pytest.fixture
def reset_link(request_reset, staff, gateways):
    request_reset(staff.email)
    return get_password_link(gateways.mail.messages[0])


def test_response_is_equal_for_known_and_unknown_emails(request_reset, staff):
    responses = [request_reset(email) for email in (staff.email, "nobody@clinic.example")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_request_ignores_case_and_spaces(request_reset, staff, gateways):
    request_reset(f" {staff.email.upper()} ")

    assert [message.recipient for message in gateways.mail.messages] == [staff.email]


def test_user_without_business_gets_no_email(request_reset, gateways):
    request_reset(UserFactory(business=None).email)

    assert gateways.mail.messages == []


@pytest.mark.parametrize("email", ["known@clinic.example", "unknown@clinic.example"])
def test_fourth_request_for_one_email_is_limited(request_reset, email):
    UserFactory(email="known@clinic.example")

    status_codes = [request_reset(email).status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]


def test_thirty_first_request_from_one_address_is_limited(request_reset):
    status_codes = [request_reset(f"{index}@clinic.example").status_code for index in range(31)]

    assert status_codes == [204] * 30 + [429]


def test_forgot_password_page_sends_link(anonymous_client, staff, task_queue, gateways):
    submit_form(anonymous_client, "/account/forgot-password", email=staff.email)
    task_queue.run_due_tasks()

    assert gateways.mail.messages[0].subject == "Reset your Baton password"


def test_email_uses_language_of_user(request_reset, gateways):
    request_reset(UserFactory(language=Language.PORTUGUESE).email)

    assert gateways.mail.messages[0].subject == "Redefina sua senha do Baton"


@pytest.mark.parametrize("language", list(Language))
def test_every_language_has_all_texts(language):
    assert TEXTS.templates[language].keys() == TEXTS.templates[Language.ENGLISH].keys()


def test_link_replaces_password(anonymous_client, reset_link, staff):
    submit_form(anonymous_client, reset_link, **NEW_PASSWORD_FIELDS)

    assert request_sign_in(anonymous_client, staff.email, NEW_PASSWORD).status_code == 200
    assert request_sign_in(anonymous_client, staff.email, PASSWORD).status_code == 401


def test_reset_revokes_all_sessions(anonymous_client, reset_link, staff_client, staff_socket):
    submit_form(anonymous_client, reset_link, **NEW_PASSWORD_FIELDS)

    assert staff_client.get("/api/v1/me").status_code == 401
    assert not staff_socket.is_connected()


def test_reset_during_password_check_rejects_sign_in(app, reset_link, staff, monkeypatch):
    def reset_then_check_password(password_hash, password):
        submit_form(app.test_client(), reset_link, **NEW_PASSWORD_FIELDS)
        return check_password_hash(password_hash, password)

    monkeypatch.setattr(passwords, "check_password_hash", reset_then_check_password)

    response = request_sign_in(app.test_client(), staff.email, PASSWORD)

    assert response.status_code == 401


def test_link_cannot_be_used_twice(anonymous_client, reset_link):
    fields = get_hidden_fields(anonymous_client, reset_link) | NEW_PASSWORD_FIELDS
    anonymous_client.post(reset_link, data=fields)

    response = anonymous_client.post(reset_link, data=fields)

    assert response.status_code == 410


def test_one_of_two_concurrent_uses_succeeds(anonymous_client, reset_link):
    fields = get_hidden_fields(anonymous_client, reset_link) | NEW_PASSWORD_FIELDS

    responses = run_concurrently(*[lambda: anonymous_client.post(reset_link, data=fields)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 410]


def test_reset_invalidates_other_links(
    anonymous_client, reset_link, request_reset, staff, gateways
):
    request_reset(staff.email)
    second_link = get_password_link(gateways.mail.messages[1])

    submit_form(anonymous_client, second_link, **NEW_PASSWORD_FIELDS)

    assert anonymous_client.get(reset_link).status_code == 410


def test_opening_link_does_not_use_it(anonymous_client, reset_link):
    anonymous_client.get(reset_link)

    assert anonymous_client.get(reset_link).status_code == 200


def test_link_expires_after_one_hour(anonymous_client, reset_link, clock):
    clock.shift(timedelta(hours=1))

    assert anonymous_client.get(reset_link).status_code == 410


@pytest.mark.usefixtures("reset_link")
def test_periodic_task_deletes_expired_links(clock, task_queue):
    clock.shift(timedelta(hours=2))

    task_queue.run_task("accounts.delete_expired_links_and_codes")

    assert db.session.scalars(select(PasswordLink)).all() == []


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_errors"),
    [
        ("short", "short", {"password": "Use at least 10 characters."}),
        ("x" * 257, "x" * 257, {"password": "Use at most 256 characters."}),
        (NEW_PASSWORD, "different", {"confirmation": "The passwords don’t match."}),
    ],
)
def test_invalid_password_is_rejected(
    anonymous_client, reset_link, password, confirmation, expected_errors
):
    response = submit_form(
        anonymous_client, reset_link, password=password, confirmation=confirmation
    )

    assert get_field_errors(response) == expected_errors

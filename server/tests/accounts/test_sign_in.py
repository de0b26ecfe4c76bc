from datetime import timedelta
from functools import partial

from sqlalchemy import select

from baton.accounts.models import RateLimitCounter
from baton.core.database import db
from tests.support.api_client import create_bearer_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD, UserFactory


def post_sign_in(client, email, password=PASSWORD, remote_address="127.0.0.1"):
    return client.post(
        "/api/v1/auth/login",
        json={"email": email, "password": password},
        environ_overrides={"REMOTE_ADDR": remote_address},
    )


def fail_sign_ins(client, email, attempt_count):
    return [post_sign_in(client, email, "wrong") for _ in range(attempt_count)]


def test_sign_in_returns_access_token_for_user(anonymous_client, staff):
    response = post_sign_in(anonymous_client, staff.email)

    account = create_bearer_client(response.json["accessToken"]).get("/api/v1/me").json
    assert account["user"]["id"] == str(staff.id)
    assert account["business"]["name"] == "Aurora Clinic"


def test_sign_in_ignores_email_case_and_surrounding_spaces(anonymous_client):
    UserFactory(email="Ana@Clinic.example")

    response = post_sign_in(anonymous_client, " ana@CLINIC.example ")

    assert response.status_code == 200


def test_sign_in_does_not_strip_password(anonymous_client, staff):
    response = post_sign_in(anonymous_client, staff.email, f"{PASSWORD} ")

    assert response.status_code == 401


def test_sign_in_rejects_wrong_password(anonymous_client, staff):
    response = post_sign_in(anonymous_client, staff.email, "wrong")

    assert response.status_code == 401
    assert response.json["code"] == "invalid_credentials"


def test_sign_in_gives_same_response_for_unknown_email(anonymous_client, staff):
    wrong_password_response = post_sign_in(anonymous_client, staff.email, "wrong")

    unknown_email_response = post_sign_in(anonymous_client, "unknown@clinic.example")

    assert unknown_email_response.json == wrong_password_response.json


def test_sign_in_rejects_user_without_password(anonymous_client):
    user = UserFactory(password_hash=None)

    response = post_sign_in(anonymous_client, user.email)

    assert response.status_code == 401


def test_sign_in_is_limited_after_ten_failures(anonymous_client, staff):
    fail_sign_ins(anonymous_client, staff.email, 10)

    response = post_sign_in(anonymous_client, staff.email.upper())

    assert response.status_code == 429
    assert response.json["code"] == "too_many_sign_in_attempts"


def test_sign_in_succeeds_after_nine_failures(anonymous_client, staff):
    fail_sign_ins(anonymous_client, staff.email, 9)

    response = post_sign_in(anonymous_client, staff.email)

    assert response.status_code == 200


def test_sign_in_limit_does_not_apply_to_other_address(anonymous_client, staff):
    fail_sign_ins(anonymous_client, staff.email, 10)

    response = post_sign_in(anonymous_client, staff.email, remote_address="127.0.0.2")

    assert response.status_code == 200


def test_sign_in_limit_does_not_apply_to_other_account(anonymous_client, staff, owner):
    fail_sign_ins(anonymous_client, staff.email, 10)

    response = post_sign_in(anonymous_client, owner.email)

    assert response.status_code == 200


def test_sign_in_limit_ends_after_fifteen_minutes(anonymous_client, staff, clock):
    fail_sign_ins(anonymous_client, staff.email, 10)
    clock.shift(timedelta(minutes=15))

    response = post_sign_in(anonymous_client, staff.email)

    assert response.status_code == 200


def test_successful_sign_in_resets_failure_count(anonymous_client, staff):
    fail_sign_ins(anonymous_client, staff.email, 9)
    post_sign_in(anonymous_client, staff.email)

    response = post_sign_in(anonymous_client, staff.email)

    assert response.status_code == 200


def test_sign_in_limit_holds_for_concurrent_attempts(app, staff):
    attempts = [partial(post_sign_in, app.test_client(), staff.email, "wrong") for _ in range(12)]

    responses = run_concurrently(*attempts)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2


def test_periodic_task_deletes_only_expired_counters(anonymous_client, clock, task_queue):
    fail_sign_ins(anonymous_client, "expired@clinic.example", 1)
    clock.shift(timedelta(minutes=16))
    fail_sign_ins(anonymous_client, "current@clinic.example", 2)

    task_queue.run_task("accounts.delete_expired_rate_limit_counters")

    assert db.session.scalars(select(RateLimitCounter.attempt_count)).all() == [2]

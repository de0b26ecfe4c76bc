from tests.support.api_client import create_bearer_client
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

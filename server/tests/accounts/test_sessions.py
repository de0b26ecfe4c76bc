from datetime import timedelta

import pytest
from sqlalchemy import select

from baton.accounts.actions import remove_user_from_business
from baton.accounts.models import UserSession
from baton.core.database import db
from tests.support.api_client import create_bearer_client, create_tokens, create_user_client
from tests.support.factories import UserFactory


@pytest.fixture
def tokens(staff):
    return create_tokens(staff)


def get_account(token):
    return create_bearer_client(token).get("/api/v1/me")


def post_refresh(token):
    return create_bearer_client(token).post("/api/v1/auth/refresh")


def post_sign_out(token):
    return create_bearer_client(token).post("/api/v1/auth/logout")


def test_user_without_business_is_not_set_up():
    client = create_user_client(UserFactory(business=None))

    response = client.get("/api/v1/me")

    assert response.status_code == 403
    assert response.json["code"] == "business_not_set_up"


def test_removed_user_is_not_set_up_on_next_request(staff, staff_client):
    remove_user_from_business(staff)

    response = staff_client.get("/api/v1/me")

    assert response.json["code"] == "business_not_set_up"


def test_malformed_token_is_unauthorized():
    assert get_account("not-a-token").status_code == 401


def test_access_token_expires_after_15_minutes(tokens, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert get_account(tokens.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_account(tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(tokens):
    assert post_refresh(tokens.access_token).status_code == 401


def test_refresh_returns_valid_access_token(tokens, clock):
    clock.shift(timedelta(days=1))

    response = post_refresh(tokens.refresh_token)

    assert get_account(response.json["accessToken"]).status_code == 200


def test_refresh_can_be_repeated_after_lost_response(tokens):
    post_refresh(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 200


def test_sign_out_revokes_both_tokens(tokens):
    post_sign_out(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_account(tokens.access_token).status_code == 401


def test_sign_out_keeps_other_sessions(staff, tokens):
    post_sign_out(create_tokens(staff).refresh_token)

    assert get_account(tokens.access_token).status_code == 200


def test_periodic_task_deletes_only_expired_sessions(staff, owner, clock, task_queue):
    create_tokens(staff)
    clock.shift(timedelta(days=31))
    create_tokens(owner)

    task_queue.run_task("accounts.delete_expired_sessions")

    assert db.session.scalars(select(UserSession.user_id)).all() == [owner.id]

from baton.accounts.actions import remove_user_from_business
from baton.businesses.events import publish_business_updated
from baton.core.transactions import commit_transaction, roll_back_transaction
from tests.support.api_client import (
    connect_socket,
    create_bearer_client,
    create_tokens,
    get_event_payloads,
    subscribe_socket,
)
from tests.support.factories import BusinessFactory, UserFactory


def test_connect_rejects_invalid_token():
    assert not connect_socket("not-a-token").is_connected()


def test_connect_rejects_user_without_business():
    tokens = create_tokens(UserFactory(business=None))

    assert not connect_socket(tokens.access_token).is_connected()


def test_subscriber_receives_events_of_own_business(business, staff_socket):
    publish_business_updated(business)
    commit_transaction()

    [payload] = get_event_payloads(staff_socket, "business.updated")
    assert payload["id"] == str(business.id)


def test_subscription_to_other_business_delivers_no_events(staff_socket):
    other_business = BusinessFactory()

    acknowledgement = subscribe_socket(staff_socket, other_business.id)
    publish_business_updated(other_business)
    commit_transaction()

    assert acknowledgement == {"ok": False}
    assert staff_socket.get_received() == []


def test_rollback_discards_events(business, staff_socket):
    publish_business_updated(business)

    roll_back_transaction()
    commit_transaction()

    assert staff_socket.get_received() == []


def test_removal_from_business_closes_socket(staff, staff_socket):
    remove_user_from_business(staff)
    commit_transaction()

    assert not staff_socket.is_connected()


def test_sign_out_closes_socket(staff):
    tokens = create_tokens(staff)
    socket = connect_socket(tokens.access_token)

    create_bearer_client(tokens.refresh_token).post("/api/v1/auth/logout")

    assert not socket.is_connected()

import pytest

from baton.messages.models import DeliveryState, MessageSender
from tests.support.api_client import create_subscribed_socket
from tests.support.factories import MessageFactory, UserFactory

BODY = {"idempotencyKey": "key", "kind": "text", "text": "Hello", "reason": "Needs help"}


@pytest.fixture
def other_message():
    """A failed staff message of another business."""
    return MessageFactory(sender=MessageSender.STAFF, delivery_state=DeliveryState.FAILED)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("GET", "/messages"),
        ("POST", "/messages"),
        ("POST", "/messages/{message_id}/retry"),
        ("DELETE", "/messages/{message_id}"),
        ("POST", "/take-over"),
        ("POST", "/return-to-agent"),
        ("POST", "/close"),
        ("POST", "/read"),
        ("POST", "/notes"),
    ],
)
def test_staff_route_hides_other_business(staff_client, other_message, method, path):
    url = f"/api/v1/conversations/{other_message.conversation_id}{path}"

    response = staff_client.open(url.format(message_id=other_message.id), method=method, json=BODY)

    assert response.status_code == 404
    assert response.json["message"].startswith("Conversation")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("GET", "/messages"),
        ("POST", "/messages"),
        ("POST", "/escalate"),
        ("POST", "/close"),
        ("POST", "/no-reply-needed"),
    ],
)
def test_agent_route_hides_other_business(agent_client, other_message, method, path):
    url = f"/api/v1/agent/conversations/{other_message.conversation_id}{path}"

    response = agent_client.open(url, method=method, json=BODY)

    assert response.status_code == 404
    assert response.json["message"].startswith("Conversation")


@pytest.mark.parametrize(("method", "path"), [("POST", "/retry"), ("DELETE", "")])
def test_own_conversation_does_not_reach_other_message(
    driver, staff_client, other_message, method, path
):
    response = staff_client.open(f"{driver.url}/messages/{other_message.id}{path}", method=method)

    assert response.status_code == 404


def test_socket_receives_no_events_of_other_business(driver):
    other_socket = create_subscribed_socket(UserFactory())

    driver.receive_client_text()
    driver.post_as_staff("take-over")

    assert other_socket.get_received() == []

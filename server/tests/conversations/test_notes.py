import re

import pytest

from baton.agent.models import AgentEventKind
from tests.support.factories import BookingFactory

NOTE_TEXT = "Confidential: owes two payments"


@pytest.fixture
def handover_with_notes(driver, conversation, task_queue):
    """A conversation that has triggered every agent event, with a note and a client note."""
    conversation.client.note = NOTE_TEXT
    driver.post_as_staff("notes", text=NOTE_TEXT)
    driver.receive_client_text()
    driver.post_as_staff("take-over")
    driver.post_as_staff("notes", text=NOTE_TEXT)
    driver.send_staff_text("Hello")
    driver.post_as_staff("return-to-agent")
    task_queue.run_due_tasks()


def test_note_appears_in_thread_with_its_author(driver):
    driver.post_as_staff("notes", text=NOTE_TEXT)

    [event] = driver.get_events()
    assert (event["kind"], event["text"], event["userName"]) == ("note", NOTE_TEXT, "Bruna Reis")


def test_note_leaves_conversation_unchanged(driver):
    driver.escalate_conversation()
    conversation_before_note = driver.get_conversation()

    driver.post_as_staff("notes", text=NOTE_TEXT)

    assert driver.get_conversation() == conversation_before_note


def test_repeated_idempotency_key_adds_one_note(driver):
    driver.post_as_staff("notes", text=NOTE_TEXT, idempotencyKey="key")
    driver.post_as_staff("notes", text=NOTE_TEXT, idempotencyKey="key")

    assert len(driver.get_events()) == 1


def test_blank_note_is_rejected(driver):
    assert driver.post_as_staff("notes", text=" \n").status_code == 422


def test_note_cannot_be_retried_as_a_message(driver):
    driver.post_as_staff("take-over")
    note = driver.post_as_staff("notes", text=NOTE_TEXT).json

    assert driver.post_as_staff(f"messages/{note['id']}/retry").status_code == 404


@pytest.mark.usefixtures("handover_with_notes")
def test_channel_receives_no_note(fake_graph_api):
    assert [message.text for message in fake_graph_api.get_sent_messages()] == ["Hello"]


@pytest.mark.usefixtures("handover_with_notes")
@pytest.mark.parametrize("kind", AgentEventKind)
def test_agent_event_contains_no_note(gateways, kind):
    [event] = gateways.agent.get_events(kind)

    assert NOTE_TEXT not in str(event)


@pytest.mark.usefixtures("handover_with_notes")
def test_no_agent_route_returns_a_note(app, agent_client, conversation, professional):
    booking = BookingFactory(professional=professional, client=conversation.client)
    ids = {"conversation_id": str(conversation.id), "booking_id": str(booking.id)}

    responses = [
        agent_client.open(
            re.sub(r"<uuid:(\w+)>", lambda match: ids[match[1]], rule.rule),
            method=method,
            json={"text": "Hello", "reason": "Needs help"},
        )
        for rule in app.url_map.iter_rules()
        for method in rule.methods & {"GET", "POST"}
        if rule.rule.startswith("/api/v1/agent/")
    ]

    assert any(conversation.client.name in response.text for response in responses)
    assert not any(NOTE_TEXT in response.text for response in responses)


def test_agent_api_key_cannot_read_staff_thread(driver, agent_client):
    assert agent_client.get(f"{driver.url}/messages").status_code == 401

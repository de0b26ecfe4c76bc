"""The development agent against the real agent API."""

import json
from contextvars import Context

import httpx
import pytest
from flask import Flask
from sqlalchemy import select

from baton.bookings.models import Booking, BookingStatus
from baton.channels.models import Channel
from baton.core.database import db
from dev.agent.routes import blueprint
from dev.agent.scripted_agent import ScriptedAgent


@pytest.fixture
def send_to_agent(app, driver, gateways):
    """Return a function that sends client texts and returns the thread's last text."""
    transport = httpx.WSGITransport(app)
    agent = ScriptedAgent(httpx.Client(base_url="http://localhost", transport=transport))

    def send_texts(*texts):
        for text in texts:
            driver.receive_client_text(text)
            Context().run(agent.handle_event, json.loads(gateways.agent.requests[-1].content))
        return driver.get_last_message()["text"]

    return send_texts


def get_booking():
    return db.session.scalars(select(Booking)).one()


def get_local_booking_start():
    booking = get_booking()
    return f"{booking.start.astimezone(booking.business.zone_info):%a %H:%M}"


@pytest.mark.parametrize(
    ("text", "expected_prefix"),
    [("Hello", "Hi!"), ("Oi", "Olá!"), ("Hola", "¡Hola!"), ("How much is it?", "A check-up is")],
)
def test_agent_answers_in_language_of_client(send_to_agent, text, expected_prefix):
    assert send_to_agent(text).startswith(expected_prefix)


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("I was charged twice", "Asks about a refund"),
        ("Oi, estou com dor", "Reports pain"),
        ("Can I speak to someone?", "Wants to talk to a person"),
    ],
)
def test_agent_escalates(driver, send_to_agent, text, expected_reason):
    send_to_agent(text)

    assert driver.get_conversation()["escalationReason"] == expected_reason


@pytest.mark.usefixtures("professional")
def test_agent_books_chosen_time(send_to_agent):
    reply = send_to_agent("Do you have anything on Tuesday afternoon?", "3pm please")

    assert reply.startswith("Booked!")
    assert get_local_booking_start() == "Tue 15:00"


@pytest.mark.usefixtures("professional")
@pytest.mark.parametrize("channel", [Channel.INSTAGRAM])
def test_agent_asks_for_missing_phone(send_to_agent, conversation):
    conversation.client.phone = None

    send_to_agent("I want to book", "1", "It is (31) 98812-4455")

    assert get_booking().client.phone == "+5531988124455"


@pytest.mark.usefixtures("professional")
def test_agent_reschedules(send_to_agent):
    send_to_agent("I want to book", "1", "Can we move it to Friday?", "10:30")

    assert get_local_booking_start() == "Fri 10:30"


@pytest.mark.usefixtures("professional")
def test_agent_cancels_after_confirmation(send_to_agent):
    send_to_agent("I want to book", "1", "Please cancel", "Yes")

    assert get_booking().status == BookingStatus.CANCELLED


@pytest.mark.parametrize(("body_suffix", "expected_status_code"), [(b"", 204), (b" ", 401)])
def test_endpoint_verifies_signature(driver, gateways, body_suffix, expected_status_code):
    agent_app = Flask(__name__)
    agent_app.register_blueprint(blueprint)
    driver.receive_client_text()
    [request] = gateways.agent.requests

    response = agent_app.test_client().post(
        "/dev/agent/manual",
        data=request.content + body_suffix,
        headers={
            name: request.headers[name] for name in ["X-Baton-Timestamp", "X-Baton-Signature"]
        },
    )

    assert response.status_code == expected_status_code

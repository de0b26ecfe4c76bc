"""The Flask-Mail adapter against an SMTP server on loopback."""

import socket
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from baton.gateways.mail import (
    MailDeliveryError,
    MailMessage,
    SmtpConfig,
    SmtpMailGateway,
    SmtpSecurity,
)

HOST = "127.0.0.1"
MESSAGE = MailMessage("ana@clinic.example", "Lúcia está aguardando", "Olá", "<p>Olá</p>")


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.response = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.response


def build_gateway(port, **overrides):
    config = SmtpConfig(HOST, port, "Baton <baton@provider.example>", SmtpSecurity.NONE)
    return SmtpMailGateway(replace(config, **overrides))


@pytest.fixture
def smtp_server():
    with socket.create_server((HOST, 0)) as listener:
        free_port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname=HOST, port=free_port)
    controller.start()
    yield controller
    controller.stop()


def test_sends_subject_and_both_bodies(smtp_server):
    build_gateway(smtp_server.port).send_message(MESSAGE)

    [received] = smtp_server.handler.messages
    assert (received["To"], received["Subject"]) == (MESSAGE.recipient, MESSAGE.subject)
    assert received.get_body(["plain"]).get_content() == "Olá"
    assert received.get_body(["html"]).get_content() == "<p>Olá</p>"


def test_rejection_raises_delivery_error(smtp_server):
    smtp_server.handler.response = "451 Try again later"

    with pytest.raises(MailDeliveryError, match="451"):
        build_gateway(smtp_server.port).send_message(MESSAGE)


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    gateway = build_gateway(smtp_server.port, security=SmtpSecurity.STARTTLS)

    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        gateway.send_message(MESSAGE)


def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as listener:
        gateway = build_gateway(listener.getsockname()[1], timeout_seconds=0.05)

        with pytest.raises(MailDeliveryError, match="timed out"):
            gateway.send_message(MESSAGE)

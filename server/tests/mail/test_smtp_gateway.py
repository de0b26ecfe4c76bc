"""The Flask-Mail adapter against an SMTP server on loopback."""

import socket
from dataclasses import replace

import pytest

from baton.gateways.mail import (
    MailDeliveryError,
    MailMessage,
    SmtpConfig,
    SmtpMailGateway,
    SmtpSecurity,
)
from tests.support.smtp_server import (
    HOST,
    PASSWORD,
    USERNAME,
    authenticate_login,
    create_smtp_server,
    create_tls_context,
)

MESSAGE = MailMessage("ana@clinic.example", "Lúcia está aguardando", "Olá", "<p>Olá</p>")


def build_gateway(port, **overrides):
    config = SmtpConfig(HOST, port, "Baton <baton@provider.example>", SmtpSecurity.NONE)
    return SmtpMailGateway(replace(config, **overrides))


def build_login_gateway(port, security, password=PASSWORD):
    return build_gateway(port, security=security, username=USERNAME, password=password)


@pytest.fixture
def smtp_server():
    server = create_smtp_server()
    server.start()
    yield server
    server.stop()


@pytest.fixture(params=[SmtpSecurity.STARTTLS, SmtpSecurity.TLS])
def security(request):
    return request.param


@pytest.fixture
def tls_server(security, tmp_path, monkeypatch):
    """A server that requires `security` and checks logins, and whose certificate is trusted."""
    tls_context = create_tls_context(tmp_path / "server.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.pem"))
    tls_options = {
        SmtpSecurity.STARTTLS: {"tls_context": tls_context, "require_starttls": True},
        # aiosmtpd counts only STARTTLS as TLS.
        SmtpSecurity.TLS: {"ssl_context": tls_context, "auth_require_tls": False},
    }[security]
    server = create_smtp_server(authenticator=authenticate_login, **tls_options)
    server.start()
    yield server
    server.stop()


def test_sends_subject_and_both_bodies(smtp_server):
    build_gateway(smtp_server.port).send_message(MESSAGE)

    [received] = smtp_server.handler.messages
    assert (received["To"], received["Subject"]) == (MESSAGE.recipient, MESSAGE.subject)
    assert received.get_body(["plain"]).get_content() == "Olá"
    assert received.get_body(["html"]).get_content() == "<p>Olá</p>"


@pytest.mark.parametrize(
    "subject",
    [
        "Seu acesso a Clínica Odontológica São João da Conceição e Associação no Baton",
        "Join The North Shore Family Dental and Orthodontic Practice of Greater Boston on Baton",
    ],
)
def test_subject_longer_than_one_header_line_arrives_unchanged(smtp_server, subject):
    build_gateway(smtp_server.port).send_message(replace(MESSAGE, subject=subject))

    assert smtp_server.handler.messages[0]["Subject"] == subject


def test_message_id_has_the_domain_of_the_sender(smtp_server):
    build_gateway(smtp_server.port).send_message(MESSAGE)

    assert smtp_server.handler.messages[0]["Message-ID"].endswith("@provider.example>")


def test_8bit_body_is_declared(smtp_server):
    build_gateway(smtp_server.port).send_message(MESSAGE)

    assert "BODY=8BITMIME" in smtp_server.handler.envelopes[0].mail_options


@pytest.mark.parametrize("response", ["451 Try again later", "421 Too many connections"])
def test_rejection_raises_delivery_error(smtp_server, response):
    smtp_server.handler.response = response

    with pytest.raises(MailDeliveryError, match=response[:3]):
        build_gateway(smtp_server.port).send_message(MESSAGE)


def test_disconnect_after_acceptance_counts_as_delivered(smtp_server):
    smtp_server.handler.disconnects_on_quit = True

    build_gateway(smtp_server.port).send_message(MESSAGE)

    assert len(smtp_server.handler.messages) == 1


def test_non_ascii_recipient_raises_delivery_error(smtp_server):
    message = replace(MESSAGE, recipient="joão@clinic.example")

    with pytest.raises(MailDeliveryError, match="ascii"):
        build_gateway(smtp_server.port).send_message(message)


def test_sends_with_tls_and_login(tls_server, security):
    build_login_gateway(tls_server.port, security).send_message(MESSAGE)

    assert len(tls_server.handler.messages) == 1


def test_wrong_password_raises_delivery_error(tls_server, security):
    gateway = build_login_gateway(tls_server.port, security, password="wrong")

    with pytest.raises(MailDeliveryError, match="535"):
        gateway.send_message(MESSAGE)


def test_untrusted_certificate_raises_delivery_error(tls_server, security, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        build_login_gateway(tls_server.port, security).send_message(MESSAGE)


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    gateway = build_gateway(smtp_server.port, security=SmtpSecurity.STARTTLS)

    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        gateway.send_message(MESSAGE)


def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as listener:
        gateway = build_gateway(listener.getsockname()[1], timeout_seconds=0.05)

        with pytest.raises(MailDeliveryError, match="timed out"):
            gateway.send_message(MESSAGE)

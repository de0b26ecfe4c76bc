"""Sends e-mail over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass, field
from email.utils import make_msgid, parseaddr
from enum import StrEnum
from typing import Protocol

from flask import current_app
from flask_mail import BadHeaderError, Connection, Message


class MailDeliveryError(Exception):
    """The mail server is unreachable or rejected the message."""


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailGateway(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Return once the mail server has accepted `message`, or raise `MailDeliveryError`."""


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


@dataclass(frozen=True)
class SmtpConfig:
    host: str
    port: int
    sender: str
    security: SmtpSecurity = SmtpSecurity.STARTTLS
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    timeout_seconds: float = 15


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, config: SmtpConfig) -> None:
        super().__init__(current_app.extensions["mail"])
        self.config = config

    def __exit__(self, *_exception_details: object) -> None:
        # A failed QUIT must neither hide the cause of a rejection nor fail an accepted message.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()

    def configure_host(self) -> smtplib.SMTP:
        host = self.open_socket()
        if self.config.security == SmtpSecurity.STARTTLS:
            host.starttls(context=ssl.create_default_context())
        if self.config.username and self.config.password:
            host.login(self.config.username, self.config.password)
        return host

    def open_socket(self) -> smtplib.SMTP:
        host, port, timeout = self.config.host, self.config.port, self.config.timeout_seconds
        if self.config.security == SmtpSecurity.TLS:
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=context)
        return smtplib.SMTP(host, port, timeout=timeout)


class SmtpMailGateway:
    def __init__(self, config: SmtpConfig) -> None:
        self.config = config

    def send_message(self, message: MailMessage) -> None:
        mime_message = Message(
            subject=message.subject,
            sender=self.config.sender,
            recipients=[message.recipient],
            body=message.text_body,
            html=message.html_body,
            # Flask-Mail writes the bodies as unencoded UTF-8.
            mail_options=["BODY=8BITMIME"],
        )
        # The default id ends in the host's name, such as localhost, which spam filters penalize.
        _, sender_address = parseaddr(self.config.sender)
        mime_message.msgId = make_msgid(domain=sender_address.rpartition("@")[2])
        try:
            with SmtpConnection(self.config) as connection:
                connection.send(mime_message)
        # SMTP, TLS and timeout errors are OSErrors. An address or login must be ASCII.
        except (OSError, BadHeaderError, UnicodeEncodeError) as error:
            raise MailDeliveryError(f"{type(error).__name__}: {error}") from error

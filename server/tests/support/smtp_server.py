"""An SMTP server on loopback, with optional TLS and login."""

import socket
import ssl
from datetime import UTC, datetime
from email import message_from_bytes, policy
from ipaddress import ip_address

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

HOST = "127.0.0.1"
USERNAME = "baton"
PASSWORD = "smtp-password"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.response = "250 OK"
        self.disconnects_on_quit = False

    @property
    def messages(self):
        return [message_from_bytes(item.content, policy=policy.default) for item in self.envelopes]

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.response

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


def create_smtp_server(**options):
    with socket.create_server((HOST, 0)) as listener:
        free_port = listener.getsockname()[1]
    return Controller(RecordingHandler(), hostname=HOST, port=free_port, **options)


def create_tls_context(pem_path):
    """Return a server context with a new self-signed certificate, written to `pem_path`."""
    key = Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string(f"CN={HOST}")
    builder = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=1,
        # OpenSSL reads the system clock, not the frozen one.
        not_valid_before=datetime(2000, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2200, 1, 1, tzinfo=UTC),
    )
    alternative_name = x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))])
    certificate = builder.add_extension(alternative_name, critical=False).sign(key, None)
    pem_path.write_bytes(
        key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        + certificate.public_bytes(Encoding.PEM)
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(pem_path)
    return context

"""A real SMTP server on loopback, and a self-signed certificate for it."""

import socket
import ssl
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

from aiosmtpd.controller import Controller
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

LOOPBACK_ADDRESS = "127.0.0.1"


class CollectingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd defines the name.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(handler=None, **options):
    """Yield an aiosmtpd Controller. Its handler.messages lists the received messages."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as free_socket:
        port = free_socket.getsockname()[1]
    controller = Controller(handler or CollectingHandler(), LOOPBACK_ADDRESS, port, ready_timeout=30, **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()


def create_tls_context(certificate_path, address=LOOPBACK_ADDRESS):
    """Write a key and a self-signed certificate for address to certificate_path, and return a server context."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(address))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    certificate_path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context

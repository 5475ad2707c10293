import socket
import ssl
from smtplib import SMTPAuthenticationError, SMTPNotSupportedError, SMTPServerDisconnected

import pytest
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from countersign.production.smtp_mailer import SmtpMailer
from dev.environment import create_dev_settings
from tests.support.smtp_server import LOOPBACK_ADDRESS, CollectingHandler, create_tls_context, run_smtp_server

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def trusted_certificate_path(tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    return tmp_path / "certificate.pem"


@pytest.fixture
def authenticating_server(trusted_certificate_path):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"mailer", b"secret"), handled=False)

    tls_context = create_tls_context(trusted_certificate_path)
    with run_smtp_server(tls_context=tls_context, auth_required=True, authenticator=check_credentials) as server:
        yield server


def send_message(port, **settings):
    message = Message("Grüße", ["dana@example.com"], "Text", "<p>HTML</p>", sender="countersign@example.com")
    SmtpMailer(create_dev_settings(**{"smtp_port": port, "smtp_use_tls": True} | settings)).send(message)


def test_authenticating_server_receives_the_whole_message(authenticating_server):
    send_message(authenticating_server.port, smtp_username="mailer", smtp_password="secret")

    [message] = authenticating_server.handler.messages
    assert message["To"] == "dana@example.com"
    assert message["Subject"] == "Grüße"
    assert message.get_body(["plain"]).get_content() == "Text"
    assert message.get_body(["html"]).get_content() == "<p>HTML</p>"


def test_incorrect_password_is_an_error(authenticating_server):
    with pytest.raises(SMTPAuthenticationError):
        send_message(authenticating_server.port, smtp_username="mailer", smtp_password="incorrect")


def test_uses_implicit_tls_on_its_port(trusted_certificate_path, monkeypatch):
    with run_smtp_server(ssl_context=create_tls_context(trusted_certificate_path)) as server:
        monkeypatch.setattr("countersign.production.smtp_mailer.IMPLICIT_TLS_PORT", server.port)
        send_message(server.port)

    assert len(server.handler.messages) == 1


def test_refuses_an_untrusted_certificate(tmp_path):
    tls_context = create_tls_context(tmp_path / "untrusted.pem")

    with run_smtp_server(tls_context=tls_context) as server, pytest.raises(ssl.SSLCertVerificationError):
        send_message(server.port)


def test_refuses_the_certificate_of_another_host(trusted_certificate_path):
    tls_context = create_tls_context(trusted_certificate_path, address="192.0.2.1")

    with run_smtp_server(tls_context=tls_context) as server, pytest.raises(ssl.SSLError, match="mismatch"):
        send_message(server.port)


def test_does_not_fall_back_to_plain_text():
    with run_smtp_server() as server, pytest.raises(SMTPNotSupportedError):
        send_message(server.port)


def test_times_out_if_the_server_does_not_answer():
    with (
        socket.create_server((LOOPBACK_ADDRESS, 0)) as silent_server,
        pytest.raises(SMTPServerDisconnected, match="timed out"),
    ):
        send_message(silent_server.getsockname()[1], smtp_timeout_seconds=0.1)


def test_accepted_message_is_a_success_even_if_quit_fails():
    class DisconnectingHandler(CollectingHandler):
        async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802  # aiosmtpd defines the name.
            server.transport.abort()
            return "221 Bye"

    with run_smtp_server(DisconnectingHandler()) as server:
        send_message(server.port, smtp_use_tls=False)

    assert len(server.handler.messages) == 1

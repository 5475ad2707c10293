"""Celery's connection to a Redis server that speaks TLS."""

from contextlib import suppress
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

import pytest
from celery import Celery
from flask import Flask
from redis import RedisError

from countersign.core.tasks import init_celery
from dev.environment import create_dev_settings
from tests.support.smtp_server import LOOPBACK_ADDRESS, create_tls_context


class TlsHandler(StreamRequestHandler):
    def handle(self):
        """Record the client's first bytes after the handshake, and disconnect."""
        with suppress(OSError), self.server.context.wrap_socket(self.request, server_side=True) as connection:
            self.server.received += connection.recv(1024)


@pytest.fixture
def certificate_path(tmp_path):
    return tmp_path / "redis.pem"


@pytest.fixture
def server(certificate_path):
    with ThreadingTCPServer((LOOPBACK_ADDRESS, 0), TlsHandler) as server:
        server.context, server.received = create_tls_context(certificate_path), b""
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def read_connection_error(server, monkeypatch):
    # The other tests keep their own Celery application.
    monkeypatch.setattr(Celery, "set_current", lambda _self: None)
    monkeypatch.setattr(Celery, "set_default", lambda _self: None)

    def connect_to_broker(query=""):
        url = f"rediss://{LOOPBACK_ADDRESS}:{server.server_address[1]}/0{query}"
        celery = init_celery(Flask(__name__), create_dev_settings(redis_url=url))
        with celery.connection_for_write() as connection, pytest.raises(RedisError) as raised:
            connection.transport.establish_connection()
        return str(raised.value)

    return connect_to_broker


@pytest.mark.parametrize("query", ["", "?ssl_check_hostname=true"])
def test_untrusted_certificate_is_refused(read_connection_error, query):
    assert "CERTIFICATE_VERIFY_FAILED" in read_connection_error(query)


def test_certificate_of_another_host_is_refused(server, certificate_path, read_connection_error, monkeypatch):
    server.context = create_tls_context(certificate_path, "127.0.0.2")
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert "mismatch" in read_connection_error()


def test_authority_in_the_url_is_trusted(server, certificate_path, read_connection_error):
    read_connection_error(f"?ssl_ca_certs={certificate_path}")

    assert server.received

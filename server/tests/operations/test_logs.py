import gzip
import json
import re
from contextlib import contextmanager
from threading import Thread

import pytest
from sqlalchemy import text
from werkzeug import Request, Response
from werkzeug.serving import make_server

from countersign.core.database import db
from tests.fakes.graph_api import ACCESS_TOKEN, APP_SECRET
from tests.support.factories import PASSWORD
from tests.support.processes import run_gunicorn, wait_until
from tests.support.proposal_requests import build_pause_body
from tests.support.sign_up import DEVICE, EMAIL
from tests.support.smtp_server import LOOPBACK_ADDRESS, run_smtp_server


@contextmanager
def run_sentry_receiver():
    """Yield a DSN on loopback, and the list of the envelopes that it receives."""
    envelopes = []

    @Request.application
    def receive_envelope(request):
        envelopes.append(gzip.decompress(request.get_data()).decode())
        return Response()

    server = make_server(LOOPBACK_ADDRESS, 0, receive_envelope)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield f"http://key@{LOOPBACK_ADDRESS}:{server.port}/1", envelopes
    finally:
        server.shutdown()


@contextmanager
def reject_new_users():
    """Make a request fail with an error of PostgreSQL that quotes the row, password hash included."""
    db.session.execute(text("ALTER TABLE users ADD CONSTRAINT reject_all CHECK (false) NOT VALID"))
    db.session.commit()
    try:
        yield
    finally:
        db.session.execute(text("ALTER TABLE users DROP CONSTRAINT reject_all"))
        db.session.commit()


def test_logs_and_error_reports_hold_the_request_id_and_no_secret(environment, graph, owner, campaign, tmp_path):
    log_path = tmp_path / "web.log"
    with run_smtp_server() as smtp_server, run_sentry_receiver() as (dsn, envelopes), log_path.open("w") as log_file:
        environment |= {"SMTP_PORT": str(smtp_server.port), "SENTRY_DSN": dsn}
        with run_gunicorn(environment, "--access-logfile", "-", stdout=log_file, stderr=log_file) as (client, _process):
            login = client.post("/auth/login", json={"email": owner.user.email, "password": PASSWORD} | DEVICE)
            token = login.json()["accessToken"]
            client.headers.update({"Authorization": f"Bearer {token}", "Referer": f"https://example.com/?{token}"})
            client.get("/me", params={"token": token})
            client.post("/proposals", json=build_pause_body(campaign)).raise_for_status()
            sign_up = client.post("/auth/signup", json={"name": "Dana Cole", "email": EMAIL, "password": PASSWORD})
            code = re.search(r"\d{6}", smtp_server.handler.messages[-1]["Subject"]).group()
            with reject_new_users():
                body = {"signUpId": sign_up.json()["signUpId"], "code": code} | DEVICE
                failure = client.post("/auth/verify", json=body, params={"token": token})
            wait_until(lambda: envelopes)

    log, request_id = log_path.read_text(), failure.headers["X-Request-ID"]
    entries = [json.loads(line) for line in log.splitlines() if line.startswith("{")]
    error_entry, request_entry = [entry for entry in entries if entry["request_id"] == request_id]
    event = json.loads(envelopes[0].splitlines()[-1])
    assert (failure.json()["code"], request_entry["status"]) == ("server_error", 500)
    assert "reject_all" in error_entry["exception"]
    assert (event["exception"]["values"][-1]["type"], event["tags"]) == ("IntegrityError", {"request_id": request_id})
    output = log + "".join(envelopes)
    secrets = [PASSWORD, token, ACCESS_TOKEN, APP_SECRET, graph.credentials.compute_proof(), "scrypt:", EMAIL, "Dana"]
    assert [secret for secret in secrets if secret in output] == []
    assert not re.search(rf"(?<![\w.]){code}\b", output)


def test_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": "proxy-request-1"})

    assert response.headers["X-Request-ID"] == "proxy-request-1"


@pytest.mark.parametrize("forwarded_id", ["", "x" * 65, 'id with "quotes"'])
def test_malformed_request_id_is_replaced(anonymous_client, forwarded_id):
    response = anonymous_client.get("/health", headers={"X-Request-ID": forwarded_id})

    assert re.fullmatch(r"[0-9a-f]{32}", response.headers["X-Request-ID"])

import gzip
import json
import re
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Thread
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text
from werkzeug import Request, Response
from werkzeug.serving import make_server

from countersign.core.database import db
from dev.processes import wait_until
from tests.fakes.graph_api import ACCESS_TOKEN, APP_SECRET
from tests.support.batch_requests import build_selection_body
from tests.support.factories import PASSWORD
from tests.support.processes import run_gunicorn, run_worker
from tests.support.proposal_requests import build_pause_body, submit_approved_proposal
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


def parse_log_entries(log):
    return [json.loads(line) for line in log.splitlines() if line.startswith("{")]


@dataclass(frozen=True)
class FailedSignUp:
    response: httpx.Response
    access_token: str
    email_code: str
    log: str
    envelopes: list[str]


@pytest.fixture
def failed_sign_up(environment, owner, campaign, tmp_path):
    """The output of a web process that handled requests with secrets, the last of which failed in PostgreSQL."""
    log_path = tmp_path / "web.log"
    with run_smtp_server() as smtp_server, run_sentry_receiver() as (dsn, envelopes):
        environment |= {"SMTP_PORT": str(smtp_server.port), "SENTRY_DSN": dsn}
        with run_gunicorn(environment, "--access-logfile", "-", log_path=log_path) as (client, _process):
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
            wait_until(lambda: envelopes, "the error report")
    return FailedSignUp(failure, token, code, log_path.read_text(), envelopes)


def test_unhandled_error_is_logged_with_its_request_id(failed_sign_up):
    request_id = failed_sign_up.response.headers["X-Request-ID"]

    entries = parse_log_entries(failed_sign_up.log)

    error_entry, request_entry = [entry for entry in entries if entry["request_id"] == request_id]
    assert failed_sign_up.response.json()["code"] == "server_error"
    assert request_entry["status"] == 500
    assert "reject_all" in error_entry["exception"]


def test_unhandled_error_is_reported_with_its_request_id(failed_sign_up):
    event = json.loads(failed_sign_up.envelopes[0].splitlines()[-1])

    assert event["exception"]["values"][-1]["type"] == "IntegrityError"
    assert event["tags"] == {"request_id": failed_sign_up.response.headers["X-Request-ID"]}


def test_error_report_leaves_sentry_no_ip_address_to_infer(failed_sign_up):
    event = json.loads(failed_sign_up.envelopes[0].splitlines()[-1])

    assert event["user"] == {"ip_address": "0.0.0.0"}


def test_no_secret_reaches_the_log_or_an_error_report(failed_sign_up, graph):
    meta_secrets = [ACCESS_TOKEN, APP_SECRET, graph.credentials.compute_proof()]
    user_secrets = [PASSWORD, failed_sign_up.access_token, "scrypt:", EMAIL, "Dana"]

    output = failed_sign_up.log + "".join(failed_sign_up.envelopes)

    assert [secret for secret in (*meta_secrets, *user_secrets) if secret in output] == []
    assert not re.search(rf"(?<![\w.]){failed_sign_up.email_code}\b", output)


def test_worker_logs_the_id_of_the_request_that_queued_its_task(environment, owner, campaign, tmp_path):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    body = build_selection_body(campaign.org_id, "apply", [proposal_id]) | {"id": str(uuid4())}
    log_path = tmp_path / "worker.log"

    with run_worker(environment, "batches", log_path), run_gunicorn(environment) as (client, _process):
        request_id = client.post("/batches", json=body, headers=owner.client.headers).headers["X-Request-ID"]
        wait_until(lambda: "succeeded" in log_path.read_text(), "the batch's task to succeed")

    entries = parse_log_entries(log_path.read_text())
    assert [entry["request_id"] for entry in entries if "succeeded" in entry["message"]] == [request_id]


def test_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": "proxy-request-1"})

    assert response.headers["X-Request-ID"] == "proxy-request-1"


@pytest.mark.parametrize("forwarded_id", ["", "x" * 65, 'id with "quotes"'])
def test_malformed_request_id_is_replaced(anonymous_client, forwarded_id):
    response = anonymous_client.get("/health", headers={"X-Request-ID": forwarded_id})

    assert re.fullmatch(r"[0-9a-f]{32}", response.headers["X-Request-ID"])

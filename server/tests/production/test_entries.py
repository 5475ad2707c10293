"""The production entries in their own processes, with PostgreSQL, a real SMTP server and an unreachable Redis."""

import os
import re
import socket

import pytest

from dev.environment import create_temporary_database
from tests.support.factories import PASSWORD
from tests.support.processes import run_gunicorn, run_python
from tests.support.sign_up import DEVICE, EMAIL
from tests.support.smtp_server import LOOPBACK_ADDRESS, run_smtp_server


@pytest.fixture(scope="module")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="module")
def environment(required_variables, smtp_server):
    with create_temporary_database() as database_url, socket.socket() as refusing_socket:
        refusing_socket.bind((LOOPBACK_ADDRESS, 0))
        yield {
            **os.environ,
            **required_variables,
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{refusing_socket.getsockname()[1]}/0",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_USE_TLS": "false",
        }


@pytest.fixture(scope="module")
def client(environment):
    run_python(environment, "-m", "flask", "--app", "countersign.wsgi", "db", "upgrade").check_returncode()
    with run_gunicorn(environment) as (client, _process):
        yield client


def test_new_user_can_log_in_without_redis(client, smtp_server):
    credentials = {"email": EMAIL, "password": PASSWORD}
    sign_up_id = client.post("/auth/signup", json={"name": "Dana Cole"} | credentials).json()["signUpId"]
    code = re.search(r"\d{6}", smtp_server.handler.messages[-1]["Subject"]).group()
    client.post("/auth/verify", json={"signUpId": sign_up_id, "code": code} | DEVICE)

    assert client.post("/auth/login", json=credentials | DEVICE).json()["user"]["email"] == EMAIL


def test_failed_logins_are_limited_per_forwarded_address_without_redis(client):
    body = {"email": "unknown@example.com", "password": "incorrect"} | DEVICE
    addresses = ["192.0.2.1"] * 11 + ["192.0.2.2"]

    responses = [client.post("/auth/login", json=body, headers={"X-Forwarded-For": address}) for address in addresses]

    assert [response.status_code for response in responses] == [401] * 10 + [429, 401]


def test_anonymous_health_check_needs_no_database(environment):
    with run_gunicorn(environment | {"DATABASE_URL": f"{environment['DATABASE_URL']}_missing"}) as (client, _process):
        assert client.get("/health").json() == {"status": "ok"}


def test_gunicorn_stops_if_a_setting_is_missing(environment):
    result = run_python(environment | {"SECRET_KEY": ""}, "-m", "gunicorn", "--bind", f"{LOOPBACK_ADDRESS}:0")

    assert result.returncode != 0
    assert "Countersign cannot start: SECRET_KEY is missing\n" in result.stderr


def test_worker_entry_registers_every_scheduled_task(environment):
    scheduled_names = "{entry['task'] for entry in celery.conf.beat_schedule.values()}"
    script = f"from countersign.worker import celery; print(sorted({scheduled_names} - set(celery.tasks)))"

    assert run_python(environment, "-c", script).stdout == "[]\n"


def test_worker_entry_imports_no_development_module(environment):
    script = "import sys, countersign.worker; print(sorted({'dev', 'tests'} & set(sys.modules)))"

    assert run_python(environment, "-c", script).stdout == "[]\n"

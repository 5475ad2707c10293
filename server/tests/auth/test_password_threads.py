"""A password hash takes tens of milliseconds, which a burst of logins must not take from other requests."""

import os

import pytest

from countersign.auth import login
from countersign.core.database import db
from tests.support.processes import run_python
from tests.support.sign_up import DEVICE

EVENT_LOOP_SCRIPT = """
from gevent import monkey; monkey.patch_all()
import gevent
from countersign.auth import passwords
other_request = gevent.spawn(lambda: None)
passwords.{call}
print(other_request.dead)
"""


@pytest.mark.parametrize(
    "call",
    [
        "hash_password('password')",
        "verify_password('scrypt:32768:8:1$salt$hash', 'password')",
        "require_uncommon_password('four uncommon marmots yodel')",
    ],
)
def test_event_loop_runs_during_the_call(call):
    assert run_python(os.environ, "-c", EVENT_LOOP_SCRIPT.format(call=call)).stdout == "True\n"


def test_login_holds_no_connection_during_the_hash(anonymous_client, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(login, "verify_password", lambda *_: connection_counts.append(db.engine.pool.checkedout()))

    anonymous_client.post("/auth/login", json={"email": "dana@example.com", "password": "incorrect"} | DEVICE)

    assert connection_counts == [0]

"""A request uses one pool connection at a time, and survives the loss of it after its last statement."""

from concurrent.futures import Future
from contextlib import contextmanager
from functools import partial

import pytest
from flask import request_finished
from sqlalchemy import event, func, select
from sqlalchemy.exc import DataError

from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.database import db
from countersign.proposals.batches import creation
from dev.environment import connect_to_maintenance_database
from tests.support.ad_factories import create_campaign
from tests.support.batch_requests import fetch_results, post_batch
from tests.support.concurrency import run_concurrently
from tests.support.proposal_requests import build_pause_body, submit_proposal


@pytest.fixture
def add_waiting(graph, account, member):
    return lambda: submit_proposal(member, build_pause_body(create_campaign(graph, account)))


@contextmanager
def record_checked_out_counts():
    """Yield a list that receives the number of connections in use at each checkout."""
    db.session.commit()
    pool, counts = db.engine.pool, []

    def record_count(*_arguments):
        counts.append(pool.checkedout())

    event.listen(pool, "checkout", record_count)
    try:
        yield counts
    finally:
        event.remove(pool, "checkout", record_count)


def is_lock_free(app, name):
    with app.app_context(), try_advisory_lock(name) as is_locked:
        return is_locked


def terminate_request_connection(*_arguments, **_options):
    backend_id = db.session.scalar(select(func.pg_backend_pid()))
    with connect_to_maintenance_database() as connection:
        connection.execute("SELECT pg_terminate_backend(%s, 30000)", [backend_id])


def test_approve_batch_uses_one_connection(approver, add_waiting, adapters, monkeypatch):
    proposal_ids = [add_waiting(), add_waiting()]
    # The tests run tasks inside the request, and those have their own connections.
    monkeypatch.setattr(adapters.executor, "submit", lambda *_arguments: Future())

    with record_checked_out_counts() as counts:
        post_batch(approver, "approve", proposal_ids)

    assert max(counts) == 1


def test_50_concurrent_approve_batches_complete(approver, add_waiting, adapters, monkeypatch):
    requests = [partial(post_batch, approver, "approve", [add_waiting()]) for _ in range(50)]
    monkeypatch.setattr(adapters.executor, "submit", lambda *_arguments: Future())
    monkeypatch.setattr(creation, "APPROVAL_SLOT_TIMEOUT_SECONDS", 120)

    responses = run_concurrently(*requests)

    assert [response.json["items"][0]["status"] for response in responses] == ["succeeded"] * 50


def test_worker_approves_a_batch_for_which_the_web_process_is_too_busy(approver, add_waiting, monkeypatch):
    proposal_id = add_waiting()
    monkeypatch.setattr(creation.APPROVAL_SLOTS, "acquire", lambda timeout: False)

    batch_id = post_batch(approver, "approve", [proposal_id]).json["id"]

    assert fetch_results(approver, batch_id) == {proposal_id: "succeeded"}


def test_lock_of_a_request_is_held_across_transactions(app):
    with app.test_request_context(), try_advisory_lock("name"):
        db.session.execute(select(1))
        db.session.commit()

        assert not is_lock_free(app, "name")


def test_lock_of_a_request_is_released_after_a_failed_statement(app):
    with app.test_request_context(), pytest.raises(DataError), try_advisory_lock("name"):
        db.session.execute(select(func.div(1, 0)))

    assert is_lock_free(app, "name")


def test_connection_lost_at_the_end_of_a_request_does_not_replace_its_response(app, member):
    with request_finished.connected_to(terminate_request_connection, app):
        response = member.client.get("/orgs")

    assert response.status_code == 200

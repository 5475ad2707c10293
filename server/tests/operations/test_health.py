from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import text

from countersign.core.database import db
from countersign.core.tasks import QUEUES
from countersign.operations.tasks import record_queue_heartbeat
from dev.environment import connect_to_maintenance_database
from dev.processes import wait_until
from tests.support.console import get_text, sign_in
from tests.support.proposal_requests import get_refusal

FIRST_REVISION = "add6f1f32929"
CLIENT_SESSIONS = "pg_stat_activity WHERE datname = %s AND backend_type = 'client backend'"


@contextmanager
def refuse_database_connections():
    """Also closes the existing connections to the test's database, as a restart of PostgreSQL does."""
    name = db.engine.url.database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    db.session.commit()
    with connect_to_maintenance_database() as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(f"SELECT pg_terminate_backend(pid) FROM {CLIENT_SESSIONS}", [name])
            wait_until(
                lambda: connection.execute(f"SELECT FROM {CLIENT_SESSIONS}", [name]).rowcount == 0,
                f"the sessions of database={name} to end",
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


@pytest.fixture
def set_revision(app):
    def update_revision(revision):
        db.session.execute(text("UPDATE alembic_version SET version_num = :revision"), {"revision": revision})
        db.session.commit()

    head_revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    yield update_revision
    update_revision(head_revision)


def test_server_whose_queues_are_consumed_is_ready(anonymous_client):
    for queue in QUEUES:
        record_queue_heartbeat(queue)

    assert anonymous_client.get("/health/ready").json == {"status": "ok", "unconsumedQueues": []}


def test_queue_that_never_had_a_worker_is_reported(anonymous_client):
    for queue in set(QUEUES) - {"sync"}:
        record_queue_heartbeat(queue)

    assert anonymous_client.get("/health/ready").json == {"status": "degraded", "unconsumedQueues": ["sync"]}


def test_queue_whose_worker_stopped_is_reported(anonymous_client, clock):
    record_queue_heartbeat("sync")
    clock.advance(minutes=3)

    assert "sync" in anonymous_client.get("/health/ready").json["unconsumedQueues"]


def test_web_process_without_workers_stays_in_the_load_balancer(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 200


def test_pending_migration_is_not_ready(anonymous_client, set_revision):
    set_revision(FIRST_REVISION)

    assert get_refusal(anonymous_client.get("/health/ready")) == (503, "migrations_pending")


def test_schema_of_the_next_version_is_ready(anonymous_client, set_revision):
    set_revision("next_revision")

    assert anonymous_client.get("/health/ready").status_code == 200


@pytest.mark.parametrize("path", ["/health/ready", "/orgs"])
def test_database_outage_gives_503_until_it_ends(member, path):
    with refuse_database_connections():
        response = member.client.get(path)

    assert get_refusal(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"
    assert member.client.get(path).status_code == 200


def test_database_outage_gives_an_error_page_in_the_console(member):
    browser = sign_in(member)

    with refuse_database_connections():
        response = browser.get("")

    assert response.status_code == 503
    assert "Countersign is unavailable" in get_text(response)

import psycopg
import pytest
from psycopg import sql

from tests.releases import release_0_1_0 as release
from tests.releases.deployment import restore_dump
from tests.support.database_copies import get_libpq_url


@pytest.fixture(scope="module")
def connection():
    with restore_dump() as database_url, psycopg.connect(get_libpq_url(database_url)) as open_connection:
        yield open_connection


def fetch_values(connection, statement):
    return [value for (value,) in connection.execute(statement)]


def count_rows(connection, table_name):
    return connection.execute(sql.SQL("SELECT count(*) FROM {}").format(sql.Identifier(table_name))).fetchone()[0]


def test_dump_has_the_revision_of_the_release(connection):
    assert fetch_values(connection, "SELECT version_num FROM alembic_version") == [release.REVISION]


def test_dump_has_rows_in_every_table(connection):
    table_names = fetch_values(connection, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")

    assert len(table_names) == 38
    assert [name for name in table_names if count_rows(connection, name) == 0] == []


def test_dump_has_a_proposal_of_every_type(connection):
    proposal_types = set(fetch_values(connection, "SELECT type FROM proposals"))

    assert proposal_types == {"pause", "resume", "set_daily_budget", "campaign_plan"}


def test_dump_has_a_proposal_in_every_state(connection):
    assert set(fetch_values(connection, "SELECT state FROM proposals")) == {
        "waiting",
        "approved",
        "rejected",
        "withdrawn",
        "applying",
        "applied",
        "failed",
        "expired",
        "out_of_date",
    }

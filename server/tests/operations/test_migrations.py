"""Runs every migration on data. The API's operations create the rows, and downgrades give them each earlier schema."""

from contextlib import contextmanager

import flask_migrate
from alembic.script import ScriptDirectory
from flask import Flask
from sqlalchemy import func, inspect, select, table

from countersign.app import MIGRATIONS_DIRECTORY
from countersign.core.database import db
from tests.support.database_copies import restore_database_copy
from tests.support.findings import create_running_campaign
from tests.support.insights import sync_accounts
from tests.support.operation_cases import ROUTE_CASES, prepare_request
from tests.support.sign_up import post_sign_up


@contextmanager
def use_database(database_url):
    app = Flask(__name__)
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    db.init_app(app)
    flask_migrate.Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        yield
        db.engine.dispose()


def count_rows():
    with db.engine.connect() as connection:
        names = inspect(connection).get_table_names()
        return {name: connection.scalar(select(func.count()).select_from(table(name))) for name in names}


def test_every_migration_upgrades_a_populated_database_without_losing_rows(graph, account, anonymous_client):
    create_running_campaign(graph, account)
    sync_accounts(account)
    post_sign_up(anonymous_client)
    for case in ROUTE_CASES:
        case.send_request(*prepare_request(graph, case))
    db.session.commit()
    *later_scripts, _first_script = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions()

    with restore_database_copy() as database_url, use_database(database_url):
        for script in later_scripts:
            flask_migrate.downgrade(revision=script.down_revision)
            previous_counts = count_rows()

            flask_migrate.upgrade(revision=script.revision)

            shrunk_tables = [name for name, count in count_rows().items() if count < previous_counts.get(name, 0)]
            assert previous_counts["proposals"] > 0, script.doc
            assert shrunk_tables == [], script.doc
        flask_migrate.upgrade()

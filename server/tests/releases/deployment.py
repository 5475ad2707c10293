"""Restores the dump of release 0.1.0, and serves it with the current code."""

import subprocess
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import UTC, datetime

import flask_migrate
from flask import Flask
from sqlalchemy import text

from countersign.app import create_app
from countersign.core.database import db
from dev.environment import create_dev_settings, create_temporary_database
from tests.fakes.clock import FakeClock
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer
from tests.fakes.socket_relay import InMemorySocketRelay
from tests.releases import release_0_1_0 as release
from tests.support.api_client import ApiClient
from tests.support.database_copies import get_libpq_url


@dataclass
class Deployment:
    app: Flask
    graph: FakeGraphApi
    # Sends the session token that the release issued to the organization's owner.
    client: ApiClient

    def fetch_json(self, path, **query):
        response = self.client.get(path, query_string=query)
        assert response.status_code == 200, response.text
        return response.json

    def sign_in(self, email):
        """Return an ApiClient with a new session of the user with this email."""
        body = {"email": email, "password": release.PASSWORD, "deviceName": "iPhone 17", "platform": "ios"}
        response = ApiClient(self.app).post("/auth/login", json=body)
        assert response.status_code == 200, response.text
        return ApiClient(self.app, response.json["accessToken"])

    def fetch_items(self, path, **query):
        return self.fetch_json(path, orgId=release.ORG_ID, **query)["items"]


@contextmanager
def restore_dump():
    """Yield the URL of a temporary database that holds the dump, at the release's revision."""
    with create_temporary_database() as database_url:
        options = ["--no-psqlrc", "--single-transaction", "--set=ON_ERROR_STOP=1", f"--file={release.DUMP_PATH}"]
        subprocess.run(["psql", *options, get_libpq_url(database_url)], stdout=subprocess.DEVNULL, check=True)
        yield database_url


def create_graph(clock):
    """Return a Graph API with the targets of the dump's open proposals. It accepts only the release's token."""
    graph = FakeGraphApi(clock=clock)
    graph.tokens.clear()
    graph.add_token(release.META_ACCESS_TOKEN, app_secret=release.META_APP_SECRET)
    graph.add_business("Harborlight Business", external_id="1001")
    graph.add_account("1001", "Alder Outdoor", external_id="act_2001")
    graph.add_account("1001", "Kumo Tea 雲", external_id="act_2002", currency="JPY", timezone_name="Asia/Tokyo")
    unedited = {"updated_time": datetime(2026, 11, 1, tzinfo=UTC)}
    graph.add_campaign("act_2001", "Retargeting", external_id="3002", **unedited)
    graph.add_ad_set("3002", "Cart", external_id="4021", daily_budget=3600, **unedited)
    graph.add_ad_set("3002", "Visitors", external_id="4022", daily_budget=2600, **unedited)
    graph.add_ad_set("3002", "Lapsed", external_id="4023", daily_budget=1000, status="PAUSED", **unedited)
    graph.add_campaign("act_2001", "Brand", external_id="3003", daily_budget=4000, **unedited)
    graph.add_campaign("act_2001", "Clearance", external_id="3004", daily_budget=4500, **unedited)
    graph.add_campaign("act_2001", "Catalog", external_id="3007", daily_budget=8000, **unedited)
    graph.add_campaign("act_2002", "新茶 Launch", external_id="3009", daily_budget=3000, **unedited)
    return graph


@contextmanager
def upgrade_deployment(adapters, session_app, *statements):
    """Yield a Deployment whose database is the dump, changed by the SQL statements and migrated to head."""
    clock = FakeClock()
    clock.now = release.UPGRADE_TIME
    with restore_dump() as database_url, FakeGraphServer(create_graph(clock)) as graph_server:
        settings = create_dev_settings(
            database_url=database_url,
            redis_url="memory://",
            secret_key=release.SECRET_KEY,
            token_encryption_keys=release.TOKEN_ENCRYPTION_KEY,
            meta_base_url=graph_server.base_url,
            meta_read_timeout_seconds=30,
            meta_write_timeout_seconds=30,
        )
        app = create_app(settings, replace(adapters, clock=clock, socket_relay=InMemorySocketRelay()))
        app.testing = True
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        try:
            with app.app_context():
                for statement in statements:
                    db.session.execute(text(statement))
                db.session.commit()
                flask_migrate.upgrade()
                yield Deployment(app, graph_server.graph, ApiClient(app, release.OWNER_SESSION_TOKEN))
        finally:
            # create_app binds the process's shared tasks to the new application, and later tests use session_app.
            session_app.extensions["celery"].set_current()
            session_app.extensions["celery"].set_default()

import flask_migrate
import pytest
from sqlalchemy import text

from countersign.api.rate_limits import limiter
from countersign.app import create_app
from countersign.audit.models import AuditEvent
from countersign.core.database import Base, db
from countersign.core.interfaces import Adapters
from dev.environment import create_dev_settings, create_temporary_database
from tests.fakes.assistant_model import ScriptedModel
from tests.fakes.clock import FakeClock
from tests.fakes.executor import InlineExecutor
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer
from tests.fakes.mailer import CollectingMailer
from tests.fakes.push_sender import CollectingPushSender
from tests.fakes.socket_relay import InMemorySocketRelay
from tests.support.ad_factories import create_account, create_campaign
from tests.support.api_client import ApiClient
from tests.support.factories import create_member, create_organization


@pytest.fixture(scope="session")
def adapters():
    return Adapters(
        mailer=CollectingMailer(),
        push_sender=CollectingPushSender(),
        socket_relay=InMemorySocketRelay(),
        clock=FakeClock(),
        assistant_model=ScriptedModel(),
        executor=InlineExecutor(),
    )


@pytest.fixture(scope="session")
def graph_server(adapters):
    with FakeGraphServer(FakeGraphApi(clock=adapters.clock)) as server:
        yield server


@pytest.fixture(scope="session")
def migrated_app(adapters, graph_server):
    with create_temporary_database() as database_url:
        settings = create_dev_settings(
            database_url=database_url,
            redis_url="memory://",
            meta_base_url=graph_server.base_url,
            meta_read_timeout_seconds=30,
            meta_write_timeout_seconds=30,
        )
        app = create_app(settings, adapters)
        app.testing = True
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture
def app(migrated_app, adapters, graph_server):
    """The application with an empty database and reset fakes. Its context is active during the test."""
    adapters.mailer.reset()
    adapters.push_sender.reset()
    adapters.socket_relay.reset()
    adapters.clock.reset()
    adapters.assistant_model.reset()
    graph_server.graph.reset()
    limiter.reset()
    with migrated_app.app_context():
        delete_all_rows()
        yield migrated_app


def delete_all_rows():
    db.session.execute(text(f"TRUNCATE {AuditEvent.__tablename__}"))
    for table in reversed(Base.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()


@pytest.fixture
def clock(app, adapters):
    return adapters.clock


@pytest.fixture
def mailer(app, adapters):
    return adapters.mailer


@pytest.fixture
def push_sender(app, adapters):
    return adapters.push_sender


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def organization(app):
    return create_organization()


@pytest.fixture
def owner(organization):
    return create_member(organization, "owner")


@pytest.fixture
def admin(organization):
    return create_member(organization, "admin")


@pytest.fixture
def approver(organization):
    return create_member(organization, "approver")


@pytest.fixture
def applier(organization):
    return create_member(organization, "applier")


@pytest.fixture
def member(organization):
    return create_member(organization, "member")


@pytest.fixture
def graph(app, graph_server):
    return graph_server.graph


@pytest.fixture
def account(graph, organization):
    return create_account(graph, organization)


@pytest.fixture
def campaign(graph, account):
    """An active campaign with a daily budget of 5000, in the cache and in the fake Graph API."""
    return create_campaign(graph, account, daily_budget=5000)

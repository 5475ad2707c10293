"""Functions that run syncs and read what they stored."""

from contextlib import contextmanager

from flask.globals import app_ctx
from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.sync.tasks import run_account_sync
from tests.support.concurrency import suspend_at_request
from tests.support.factories import reload_row, update_row


def add_campaign_with_ads(graph, account, ad_count=1, **campaign_fields):
    """Add a campaign with one ad set to the fake only."""
    campaign = graph.add_campaign(account.external_id, daily_budget=5000, **campaign_fields)
    ad_set = graph.add_ad_set(campaign.id)
    for _ in range(ad_count):
        graph.add_ad(ad_set.id)
    return campaign


def list_edge_requests(graph, edge):
    """Return the parameters of the requests for the current objects of an edge."""
    requests = [request.parameters for request in graph.requests if request.path.endswith(f"/{edge}")]
    return [parameters for parameters in requests if "effective_status" not in parameters]


def make_sync_due(source):
    return update_row(source, next_sync_at=get_now())


def run_due_sync(account):
    """Run the account's task, which has its own database session, and return the reloaded account."""
    run_account_sync(str(make_sync_due(account).id))
    return reload_row(account)


@contextmanager
def block_sync(graph, account, path="*/campaigns"):
    """Run the account's sync in a thread, with the response to its request for path blocked inside the with block."""
    account_id = str(make_sync_due(account).id)
    task = app_ctx.app.extensions["celery"].tasks[run_account_sync.name]
    with suspend_at_request(graph, lambda: task(account_id), method="GET", path=path, takes_effect=True):
        yield


def list_rows(model):
    return db.session.scalars(select(model).order_by(model.name).execution_options(populate_existing=True)).all()


def list_event_kinds(subject):
    return db.session.scalars(select(AuditEvent.kind).filter_by(subject_id=subject.id).order_by(AuditEvent.id)).all()

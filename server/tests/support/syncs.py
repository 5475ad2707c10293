"""Functions that run syncs and read what they stored."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

from flask.globals import app_ctx
from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.sync.tasks import run_account_sync
from tests.support.factories import reload_row, update_row

BLOCK_TIMEOUT_SECONDS = 30


def make_sync_due(source):
    return update_row(source, next_sync_at=get_now())


def run_due_sync(account):
    """Run the account's task, which has its own database session, and return the reloaded account."""
    run_account_sync(str(make_sync_due(account).id))
    return reload_row(account)


@contextmanager
def block_sync(graph, account, path="*/campaigns"):
    """Run the account's sync in a thread, with the response to its request for path held back inside the block."""
    make_sync_due(account)
    release = Event()
    fault = graph.add_fault(method="GET", path=path, release=release, takes_effect=True)
    task = app_ctx.app.extensions["celery"].tasks[run_account_sync.name]
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(task, str(account.id))
        try:
            assert fault.reached.wait(BLOCK_TIMEOUT_SECONDS)
            yield
        finally:
            release.set()
        future.result()


def list_rows(model):
    return db.session.scalars(select(model).order_by(model.name).execution_options(populate_existing=True)).all()


def list_event_kinds(subject):
    return db.session.scalars(select(AuditEvent.kind).filter_by(subject_id=subject.id).order_by(AuditEvent.id)).all()

"""Side effects that wait for the end of the database transaction, and then run in the background.

A slow service therefore holds no connection, no lock and no request. A callback has no application context. It runs
once, even if it is registered again in the same transaction.
"""

import logging
import time
from collections.abc import Callable
from concurrent.futures import Future

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from countersign.core.database import db
from countersign.core.runtime import current_request_id, get_adapters

Callback = Callable[[], None]

UNCOMMITTED_CALLBACKS_KEY = "uncommitted_callbacks"
DUE_CALLBACKS_KEY = "due_callbacks"
# Bounds the backlog while Redis does not answer. Clients refetch and periodic tasks find what was skipped.
MAX_QUEUE_SECONDS = 30

logger = logging.getLogger(__name__)


def run_after_commit(callback: Callback) -> None:
    """Run callback once the outermost transaction commits. A rollback discards it."""
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(UNCOMMITTED_CALLBACKS_KEY, {})[callback] = None


def run_outside_transaction(callback: Callback) -> None:
    """Run callback once the open transaction has ended in any way, or now if there is none."""
    session = db.session()
    if session.in_transaction():
        session.info.setdefault(DUE_CALLBACKS_KEY, {})[callback] = None
    else:
        submit_callbacks([callback])


@event.listens_for(db.session, "after_commit")
def mark_callbacks_due(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.setdefault(DUE_CALLBACKS_KEY, {}).update(session.info.pop(UNCOMMITTED_CALLBACKS_KEY, {}))


@event.listens_for(db.session, "after_transaction_end")
def submit_due_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(UNCOMMITTED_CALLBACKS_KEY, None)
        if callbacks := session.info.pop(DUE_CALLBACKS_KEY, None):
            submit_callbacks(list(callbacks))


def submit_callbacks(callbacks: list[Callback]) -> None:
    deadline = time.monotonic() + MAX_QUEUE_SECONDS
    for callback in callbacks:
        future = get_adapters().executor.submit(run_callback, callback, deadline, current_request_id.get())
        future.add_done_callback(log_failure)


def run_callback(callback: Callback, deadline: float, request_id: str | None = None) -> None:
    current_request_id.set(request_id)
    if time.monotonic() > deadline:
        logger.warning("Skipped a background callback that had waited for %d s", MAX_QUEUE_SECONDS)
        return
    try:
        callback()
    except ConnectionError as error:
        logger.warning("A background callback could not reach its service: %s", error)


def log_failure(future: Future[None]) -> None:
    if error := future.exception():
        logger.error("A background callback failed", exc_info=error)

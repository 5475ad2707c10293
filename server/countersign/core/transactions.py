"""Side effects that may happen only if the current database transaction commits."""

import logging
import time
from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from countersign.core.database import db
from countersign.core.runtime import current_request_id, get_adapters

CALLBACKS_KEY = "after_commit_callbacks"
# Bounds the backlog while Redis does not answer. Clients refetch and periodic tasks find what was skipped.
MAX_QUEUE_SECONDS = 30

logger = logging.getLogger(__name__)


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run callback in the background once the outermost transaction commits. A rollback discards it.

    The callback has no application context. It runs once, even if it is registered again in the same transaction.
    """
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(CALLBACKS_KEY, {})[callback] = None


@event.listens_for(db.session, "after_commit")
def submit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction() and (callbacks := session.info.pop(CALLBACKS_KEY, None)):
        deadline = time.monotonic() + MAX_QUEUE_SECONDS
        get_adapters().executor.submit(run_callbacks, list(callbacks), deadline, current_request_id.get())


@event.listens_for(db.session, "after_transaction_end")
def discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)


def run_callbacks(callbacks: list[Callable[[], None]], deadline: float, request_id: str | None = None) -> None:
    current_request_id.set(request_id)
    for index, callback in enumerate(callbacks):
        if time.monotonic() > deadline:
            logger.warning("Skipped after-commit callbacks past their deadline: count=%d", len(callbacks) - index)
            return
        try:
            callback()
        except ConnectionError as error:
            logger.warning("An after-commit callback could not reach its service: %s", error)
        except Exception:
            logger.exception("An after-commit callback failed")

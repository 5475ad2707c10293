"""Mutual exclusion of work that spans several transactions."""

from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from dataclasses import dataclass
from typing import Any

from flask import has_request_context
from sqlalchemy import ColumnElement, Connection, func, select, true

from countersign.core.database import commit_before_request, db


@dataclass(frozen=True)
class AdvisoryLock:
    connection: Connection

    def require_held(self) -> None:
        """Raise OperationalError if the lock's connection has ended, as it does when PostgreSQL restarts."""
        evaluate_condition(self.connection, true())


@contextmanager
def try_advisory_lock(name: str) -> Iterator[AdvisoryLock | None]:
    """Yield the lock, or None if another process holds it.

    A session-level lock needs no open transaction, and PostgreSQL releases it when the process is killed.
    """
    key = func.hashtextextended(name, 0)
    # A task's session keeps its own connections, so that it can store a write's outcome after the lock is lost.
    with share_session_connection() if has_request_context() else db.engine.connect() as connection:
        is_locked = evaluate_condition(connection, func.pg_try_advisory_lock(key))
        try:
            yield AdvisoryLock(connection) if is_locked else None
        except BaseException:
            db.session.rollback()
            raise
        finally:
            if is_locked and not connection.invalidated:
                evaluate_condition(connection, func.pg_advisory_unlock(key))


@contextmanager
def share_session_connection() -> Iterator[Connection]:
    """Yield a connection on which the session runs all its transactions. It commits before and after the block.

    Requests that each hold one connection and wait for a second would exhaust the pool that they share.
    """
    session = db.session()
    if isinstance(session.bind, Connection):
        yield session.bind
        return
    commit_before_request()
    with db.engine.connect() as connection:
        session.bind = connection
        try:
            yield connection
            commit_before_request()
        finally:
            session.bind = None


def evaluate_condition(connection: Connection, condition: ColumnElement[Any]) -> bool:
    """Leave no new transaction open: a session that shares connection would join it, and could not commit it."""
    with nullcontext() if connection.in_transaction() else connection.begin():
        return bool(connection.scalar(select(condition)))

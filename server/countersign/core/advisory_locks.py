"""Mutual exclusion of tasks that span several transactions."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import Connection, func, select

from countersign.core.database import db


@dataclass(frozen=True)
class AdvisoryLock:
    connection: Connection

    def require_held(self) -> None:
        """Raise OperationalError if the lock's connection has ended, as it does when PostgreSQL restarts."""
        self.connection.execute(select(1))


@contextmanager
def try_advisory_lock(name: str) -> Iterator[AdvisoryLock | None]:
    """Yield the lock, or None if another process holds it.

    A session-level lock needs no open transaction, and PostgreSQL releases it when the process is killed.
    """
    key = func.hashtextextended(name, 0)
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_locked = bool(connection.scalar(select(func.pg_try_advisory_lock(key))))
        try:
            yield AdvisoryLock(connection) if is_locked else None
        finally:
            if is_locked and not connection.invalidated:
                connection.execute(select(func.pg_advisory_unlock(key)))

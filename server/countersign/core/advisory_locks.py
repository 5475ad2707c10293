"""Mutual exclusion of tasks that span several transactions."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from countersign.core.database import db


@contextmanager
def try_advisory_lock(name: str) -> Iterator[bool]:
    """A session-level lock needs no open transaction, and PostgreSQL releases it when the process is killed."""
    key = func.hashtextextended(name, 0)
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_locked = bool(connection.scalar(select(func.pg_try_advisory_lock(key))))
        try:
            yield is_locked
        finally:
            if is_locked:
                connection.execute(select(func.pg_advisory_unlock(key)))

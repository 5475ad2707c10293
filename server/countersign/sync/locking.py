"""Mutual exclusion of syncs, across processes."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, update

from countersign.ad_accounts.models import AdAccount, SyncedSource
from countersign.ad_accounts.sync_failures import record_sync_failure, track_sync_failures
from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.organizations.live_events import emit_to_account, emit_to_organization
from countersign.sync.scheduling import SYNC_INTERVAL, build_due_filter

Source = TypeVar("Source", bound=SyncedSource)


class SyncInterruptedError(Exception):
    """The process of the last sync was killed."""


@contextmanager
def claim_due_sync(model: type[Source], source_id: UUID) -> Iterator[Source | None]:
    """Yield the row if its sync is due and no other process runs it, otherwise None.

    An exception of the block counts as a failed sync. A GraphError is then suppressed.
    """
    with try_advisory_lock(f"sync:{source_id}") as lock:
        source = commit_sync_start(model, source_id) if lock else None
        if source is None:
            yield None
            return
        try:
            with track_sync_failures(source):
                yield source
        finally:
            commit_sync_end(source)


def commit_sync_end(source: SyncedSource) -> None:
    model = type(source)
    db.session.rollback()
    db.session.execute(update(model).where(model.id == source.id).values(is_sync_running=False))
    if isinstance(source, AdAccount):
        emit_to_account("account.synced", source.org_id, source.id, source.id)
    else:
        emit_to_organization("account.changed", source.org_id)
    db.session.commit()


def commit_sync_start(model: type[Source], source_id: UUID) -> Source | None:
    """The next sync is scheduled now rather than at the end, so that a request made meanwhile is not overwritten."""
    now = get_now()
    statement = select(model).where(model.id == source_id, build_due_filter(model, now))
    source = db.session.scalar(statement.with_for_update(key_share=True).execution_options(populate_existing=True))
    if source is not None:
        if source.is_sync_running:
            record_sync_failure(source, SyncInterruptedError())
        source.is_sync_running = True
        source.last_sync_started_at = now
        source.next_sync_at = now + SYNC_INTERVAL
        source.sync_deferred_until = None
    db.session.commit()
    return source

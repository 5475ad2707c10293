"""When a business manager or ad account is synced. The schedule is stored in its row."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from countersign.ad_accounts.health import get_unreadable_reason
from countersign.ad_accounts.models import SyncedSource
from countersign.core.database import build_id_filter, db
from countersign.core.runtime import get_now
from countersign.meta_api.errors import GraphError

SYNC_INTERVAL = timedelta(minutes=15)
MIN_SYNC_INTERVAL = timedelta(minutes=1)
RETRY_DELAY = timedelta(minutes=3)

logger = logging.getLogger(__name__)


def is_sync_pending(source: SyncedSource, now: datetime) -> bool:
    return source.is_sync_running or (source.next_sync_at is not None and source.next_sync_at <= now)


def build_due_filter(model: type[SyncedSource], now: datetime) -> ColumnElement[bool]:
    """A sync that has not finished after RETRY_DELAY is due again. If it is still running, its lock stops the retry."""
    return (model.next_sync_at <= now) | (model.is_sync_running & (model.last_sync_started_at <= now - RETRY_DELAY))


def list_due_ids(model: type[SyncedSource], *filters: ColumnElement[bool]) -> Sequence[UUID]:
    statement = select(model.id).where(build_due_filter(model, get_now()), *filters)
    return db.session.scalars(statement.order_by(model.next_sync_at)).all()


def commit_expedited_syncs(model: type[SyncedSource], *filters: ColumnElement[bool], min_interval: timedelta) -> None:
    """Move each next sync forward as far as min_interval and a deferral allow, and commit."""
    earliest_start = func.greatest(get_now(), model.last_sync_started_at + min_interval, model.sync_deferred_until)
    # A row that another transaction has locked is being synced or rescheduled already.
    statement = select(model.id).where(model.next_sync_at > earliest_start, *filters)
    source_ids = db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True)).all()
    db.session.execute(update(model).where(build_id_filter(model.id, source_ids)).values(next_sync_at=earliest_start))
    db.session.commit()


def schedule_retry(source: SyncedSource) -> None:
    model = type(source)
    commit_schedule(source, next_sync_at=func.least(model.next_sync_at, get_now() + RETRY_DELAY))


def defer_sync(source: SyncedSource, delay: timedelta) -> None:
    """Start the next sync after delay, and no sooner even on request."""
    resume_at = get_now() + delay
    commit_schedule(source, sync_deferred_until=resume_at, next_sync_at=resume_at)


def commit_schedule(source: SyncedSource, **values: object) -> None:
    model = type(source)
    db.session.execute(update(model).where(model.id == source.id, model.next_sync_at.is_not(None)).values(**values))
    db.session.commit()


def reschedule_failed_sync(source: SyncedSource, error: GraphError) -> None:
    """A failure that a person must fix keeps the regular interval; any other is retried sooner."""
    logger.warning("Sync of %s id=%s ended early: %s", type(source).__name__, source.id, error)
    if error.retry_after_seconds is not None:
        defer_sync(source, timedelta(seconds=error.retry_after_seconds))
    elif get_unreadable_reason(error) is None:
        schedule_retry(source)

"""Rescheduling of a sync that Meta refused or did not answer."""

import logging
from datetime import timedelta

from countersign.ad_accounts.health import get_unreadable_reason
from countersign.ad_accounts.models import SyncedSource
from countersign.meta_api.errors import GraphError
from countersign.sync.scheduling import defer_sync, schedule_retry

logger = logging.getLogger(__name__)


def reschedule_failed_sync(source: SyncedSource, error: GraphError) -> None:
    """A failure that a person must fix keeps the regular interval; any other is retried sooner."""
    logger.warning("Sync of %s id=%s ended early: %s", type(source).__name__, source.id, error)
    if error.retry_after_seconds is not None:
        defer_sync(source, timedelta(seconds=error.retry_after_seconds))
    elif get_unreadable_reason(error) is None:
        schedule_retry(source)

"""Consecutive failed syncs of a business manager or an ad account, and when admins are told of them."""

from collections.abc import Iterator
from contextlib import contextmanager

from countersign.ad_accounts.health import notify_admins, record_account_change
from countersign.ad_accounts.models import REPORTED_FAILURE_COUNT, AdAccount, SyncedSource, SyncErrorCause
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.notifications.kinds import NotificationKind

MAX_MESSAGE_LENGTH = 500


@contextmanager
def track_sync_failures(source: SyncedSource) -> Iterator[None]:
    """Count an exception of the block as a failed sync, and raise it again unless it is a GraphError.

    A block that completes ends the failures. A stop for quota neither counts nor ends them.
    """
    try:
        yield
    except GraphError as error:
        if error.kind is not GraphErrorKind.RATE_LIMITED:
            commit_sync_failure(source, error)
    except Exception as error:
        commit_sync_failure(source, error)
        raise
    else:
        commit_sync_success(source)


def commit_sync_failure(source: SyncedSource, error: Exception) -> None:
    db.session.rollback()
    db.session.refresh(source, with_for_update={"key_share": True})
    # next_sync_at is None if the business manager was disconnected during the sync.
    if source.next_sync_at is not None:
        record_sync_failure(source, error)
    db.session.commit()


def record_sync_failure(source: SyncedSource, error: Exception) -> None:
    """Count a failure of the locked source. The caller commits."""
    source.sync_failure_count += 1
    source.sync_first_failed_at = source.sync_first_failed_at or get_now()
    if isinstance(error, GraphError):
        source.sync_error_cause = SyncErrorCause.NO_RESPONSE if error.code is None else SyncErrorCause.META_ERROR
        source.sync_error_code, source.sync_error_message = error.code, error.user_message[:MAX_MESSAGE_LENGTH]
    else:
        # The exception's own message can quote SQL and row values, so only the log has it.
        source.sync_error_cause, source.sync_error_code = SyncErrorCause.INTERNAL_ERROR, None
        source.sync_error_message = f"Unexpected error in Countersign ({type(error).__name__})"

    if isinstance(source, AdAccount) and source.sync_error is not None:
        source.is_reimport_pending = False
        # Admins have already been notified of an unreadable account.
        if source.readable and source.sync_failure_count == REPORTED_FAILURE_COUNT:
            report_failing_syncs(source)


def report_failing_syncs(account: AdAccount) -> None:
    record_account_change(account, "sync_failing", {"code": account.sync_error_code})
    notify_admins(NotificationKind.SYNC_FAILING, account, resolving_verbs=["sync_recovered", "became_readable"])


def commit_sync_success(source: SyncedSource) -> None:
    db.session.refresh(source, with_for_update={"key_share": True})
    if isinstance(source, AdAccount):
        source.is_reimport_pending = False
        if source.sync_error is not None:
            record_account_change(source, "sync_recovered", {"failure_count": source.sync_failure_count})
    source.reset_sync_failures()
    db.session.commit()

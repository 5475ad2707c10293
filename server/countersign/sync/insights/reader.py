"""Reads the due days of one window, range by range. A range is stored only after every page of it has been read."""

import logging
from datetime import timedelta

from pydantic import TypeAdapter

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import CURSOR_ERROR_KINDS, SIZE_ERROR_KINDS, GraphError, GraphErrorKind
from countersign.metrics.storage import RangeRows
from countersign.sync.insights.due_days import (
    LevelPolicy,
    count_active_objects,
    get_next_range,
    has_only_complete_legacy_days,
    is_refresh_postponed,
    list_due_days,
)
from countersign.sync.insights.limits import load_limits, record_failure, reduce_limits, switch_to_reports
from countersign.sync.insights.models import DayWindow, InsightRead
from countersign.sync.insights.ranges import RangeProgress, build_deferral, read_range

# A range is held in memory, so it covers only as many days as are expected to have this many rows.
MAX_RANGE_ROW_COUNT = 10_000
# After a refusal that took longer, the sync releases its worker before it tries a smaller request.
MAX_REFUSAL_DURATION = timedelta(minutes=1)
# A range that still meets server errors this long after its start is read from its first page.
MAX_RETRY_AGE = timedelta(hours=2)
PERMANENT_ERROR_KINDS = {GraphErrorKind.REJECTED, *SIZE_ERROR_KINDS}
PROGRESS_ADAPTER = TypeAdapter(RangeProgress)

logger = logging.getLogger(__name__)


class WindowReader:
    """No transaction is open during a request."""

    def __init__(self, account: AdAccount, client: GraphClient, policy: LevelPolicy, window: DayWindow) -> None:
        self._account, self._client, self._policy = account, client, policy
        self._limits = load_limits(account.id, policy.level)
        key = {"ad_account_id": account.id, "level": policy.level, "day_window": window}
        self._read = db.session.get(InsightRead, key, populate_existing=True) or InsightRead(**key, pending_days=[])
        self._daily_row_count = count_active_objects(account, policy)

    def commit_due_days(self) -> None:
        """Continue the window's unfinished read, or else start a new one. A GraphError ends the call."""
        read = self._read
        db.session.add(read)
        if not read.pending_days and not is_refresh_postponed(read, self._policy, self._limits, self._daily_row_count):
            read.pending_days = list_due_days(self._account, self._policy, read.day_window)
        db.session.commit()
        while read.pending_days:
            self.commit_next_range()

    def commit_next_range(self) -> None:
        progress, started_at = self._load_progress(), get_now()
        try:
            read_range(self._client, self._account.external_id, self._limits, progress)
        except GraphError as error:
            if is_resumable(progress, error):
                self.commit_progress(progress)
                raise
            self.commit_refusal(progress, error)
            if get_now() - started_at > MAX_REFUSAL_DURATION:
                raise build_deferral(f"A smaller request follows this refusal: {error}") from error
        else:
            self.commit_rows(progress)

    def commit_progress(self, progress: RangeProgress) -> None:
        """Pages are written only when a read is interrupted, so that a routine sync does not write them twice."""
        if progress.is_started:
            self._read.range_progress = PROGRESS_ADAPTER.dump_python(progress, mode="json")
        db.session.commit()

    def commit_rows(self, range_rows: RangeRows) -> None:
        self._policy.store_rows(self._account, range_rows)
        read = self._read
        read.pending_days = [day for day in read.pending_days if day not in range_rows.day_range]
        read.range_progress = None
        if not read.pending_days:
            read.finished_at = get_now()
        db.session.commit()

    def commit_refusal(self, progress: RangeProgress, error: GraphError) -> None:
        """Discard the range's pages and prepare another way to read it. If there is none, raise a GraphError."""
        logger.warning("Insights of account_id=%s for %s failed: %s", self._account.id, progress.day_range, error)
        self._read.range_progress = None
        if self._prepare_retry(progress, error):
            db.session.commit()
            return
        day_range = progress.day_range
        if error.kind in PERMANENT_ERROR_KINDS and has_only_complete_legacy_days(
            self._account, self._policy, day_range
        ):
            # An empty read keeps the rows of such days, and they are no longer due.
            self.commit_rows(RangeRows(day_range, get_now()))
            return
        # The next read starts with the latest due day, so a day that always fails does not block later ones.
        self._read.pending_days = []
        record_failure(self._limits)
        db.session.commit()
        if progress.report_run_id and error.kind is GraphErrorKind.NOT_FOUND:
            # NOT_FOUND would mark the account as unreadable, but only its report is gone.
            raise GraphError(GraphErrorKind.UNAVAILABLE, error.user_message, code=error.code) from error
        raise error

    def _prepare_retry(self, progress: RangeProgress, error: GraphError) -> bool:
        if progress.cursor is not None and error.kind in CURSOR_ERROR_KINDS:
            # The rows of a completed report do not change, so its cursors outlast a stop for quota.
            return switch_to_reports(self._limits)
        return error.kind in SIZE_ERROR_KINDS and reduce_limits(self._limits, progress.day_range.day_count)

    def _load_progress(self) -> RangeProgress:
        if self._read.range_progress is not None:
            return PROGRESS_ADAPTER.validate_python(self._read.range_progress)
        max_day_count = min(self._limits.day_count, MAX_RANGE_ROW_COUNT // max(self._daily_row_count, 1))
        return RangeProgress(get_next_range(self._read.pending_days, max(max_day_count, 1)), get_now())


def is_resumable(progress: RangeProgress, error: GraphError) -> bool:
    if error.kind is GraphErrorKind.UNAVAILABLE:
        return progress.is_started and get_now() - progress.read_started_at < MAX_RETRY_AGE
    return error.retry_after_seconds is not None

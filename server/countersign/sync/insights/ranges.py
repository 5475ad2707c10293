"""The requests for one range of days. They use no database, and record their progress page by page."""

from dataclasses import dataclass
from datetime import date, timedelta

from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.insight_rows import InsightRow, has_delivery, parse_row_day
from countersign.meta_api.insights import (
    InsightQuery,
    ReportState,
    fetch_report_state,
    iterate_insight_pages,
    start_report,
)
from countersign.meta_api.pages import Page
from countersign.meta_api.values import PARSE_ERRORS
from countersign.metrics.periods import DayRange
from countersign.metrics.storage import RangeRows
from countersign.sync.insights.limits import record_page_size
from countersign.sync.insights.models import InsightLimits

POLL_INTERVAL_SECONDS = 60
# Meta says that a report can take an hour.
REPORT_TIMEOUT = timedelta(minutes=75)


@dataclass
class RangeProgress(RangeRows):
    """The rows of the pages before `cursor`, from the report report_run_id or else from synchronous requests."""

    report_run_id: str | None = None
    cursor: str | None = None

    @property
    def is_started(self) -> bool:
        return self.cursor is not None or self.report_run_id is not None


def read_range(client: GraphClient, account_id: str, limits: InsightLimits, progress: RangeProgress) -> None:
    """Add the remaining pages to progress. After a GraphError, another call with the same progress continues."""
    query = InsightQuery(account_id, limits.level, progress.day_range.first_day, progress.day_range.last_day)
    if progress.cursor is None and (progress.report_run_id or limits.uses_reports):
        advance_report(client, query, progress)
    for page in iterate_insight_pages(
        client, query, report_run_id=progress.report_run_id, cursor=progress.cursor, page_size=limits.page_size
    ):
        add_page(progress, page)
        record_page_size(limits, page.page_size)


def advance_report(client: GraphClient, query: InsightQuery, progress: RangeProgress) -> None:
    """Start or poll the report. Until it is complete, defer the sync, so that no worker waits for it."""
    state = fetch_report_state(client, progress.report_run_id) if progress.report_run_id else None
    if state is ReportState.COMPLETED:
        return
    if get_now() - progress.read_started_at > REPORT_TIMEOUT:
        raise GraphError(GraphErrorKind.TIMED_OUT, f"Meta did not finish an insights report within {REPORT_TIMEOUT}")
    if state is not ReportState.RUNNING:
        progress.report_run_id = start_report(client, query)
    raise build_deferral(f"report_run_id={progress.report_run_id} is running")


def build_deferral(reason: str) -> GraphError:
    """Return an error that, like a stop for quota, ends the sync as neither complete nor failed."""
    return GraphError(GraphErrorKind.RATE_LIMITED, reason, retry_after_seconds=POLL_INTERVAL_SECONDS)


def add_page(progress: RangeProgress, page: Page[InsightRow]) -> None:
    progress.cursor = page.next_cursor
    for row in page.rows:
        if row.day in progress.day_range:
            progress.rows.append(row)
        if row.is_partial or row.day not in progress.day_range:
            progress.partial_days.update(list_possible_days(row.day, progress.day_range))
    for raw_row in filter(has_delivery, page.unreadable_rows):
        progress.partial_days.update(list_possible_days(find_row_day(raw_row), progress.day_range))


def find_row_day(raw_row: JsonObject) -> date | None:
    try:
        return parse_row_day(raw_row)
    except PARSE_ERRORS:
        return None


def list_possible_days(stated_day: date | None, day_range: DayRange) -> list[date]:
    """A row that states no day of the requested range can belong to any of them."""
    return [stated_day] if stated_day and stated_day in day_range else day_range.list_days()

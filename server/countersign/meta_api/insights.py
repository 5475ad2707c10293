"""Requests for daily delivery metrics. Days are in the ad account's time zone, and a range includes both ends.

Campaign rows are never requested: Meta withholds conversions from a row that mixes attribution settings.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from enum import Enum, auto
from functools import partial

from countersign.meta_api.client import PAGE_SIZE, GraphClient, JsonObject, Parameters
from countersign.meta_api.errors import GraphError, GraphErrorKind, build_malformed_response_error
from countersign.meta_api.insight_rows import InsightLevel, InsightRow, parse_insight_row
from countersign.meta_api.objects import AD_SET_STATUSES, AD_STATUSES
from countersign.meta_api.pages import Page
from countersign.meta_api.results import THRUPLAY_FIELD
from countersign.meta_api.values import parse_integer, parse_or_none, parse_text

ROW_FIELDS = (
    "campaign_id,campaign_name,spend,impressions,clicks,inline_link_clicks,actions,action_values,"
    f"results,optimization_goal,objective,{THRUPLAY_FIELD}"
)
STATUSES_BY_LEVEL = {InsightLevel.AD_SET: (*AD_SET_STATUSES, "DELETED"), InsightLevel.AD: (*AD_STATUSES, "DELETED")}
# Below this page size, a shorter date range costs fewer requests than smaller pages.
SPLIT_PAGE_SIZE = 100


class ReportState(Enum):
    RUNNING = auto()
    COMPLETED = auto()
    # Meta dropped the report, and asks that it be submitted again.
    SKIPPED = auto()


@dataclass(frozen=True)
class InsightQuery:
    """One row per ad set or ad of the node, which is an account or a campaign, and day with delivery."""

    node_id: str
    level: InsightLevel
    since: date
    until: date

    def build_parameters(self) -> Parameters:
        level = self.level
        return {
            "level": level.value,
            "fields": f"{level}_id,{ROW_FIELDS}",
            "time_increment": 1,
            "time_range": {"since": self.since.isoformat(), "until": self.until.isoformat()},
            "filtering": [{"field": f"{level}.effective_status", "operator": "IN", "value": STATUSES_BY_LEVEL[level]}],
            "use_unified_attribution_setting": True,
        }


def iterate_insight_pages(
    client: GraphClient,
    query: InsightQuery,
    *,
    report_run_id: str | None = None,
    cursor: str | None = None,
    page_size: int = PAGE_SIZE,
) -> Iterator[Page[InsightRow]]:
    """Read the completed report report_run_id, or else query itself. A size error means that smaller pages failed."""
    is_splittable = report_run_id is None and query.since < query.until
    return client.iterate_pages(
        f"{report_run_id or query.node_id}/insights",
        {} if report_run_id else query.build_parameters(),
        partial(parse_insight_row, level=query.level),
        cursor=cursor,
        page_size=page_size,
        min_page_size=SPLIT_PAGE_SIZE if is_splittable else 1,
    )


def list_campaign_day_rows(client: GraphClient, campaign_id: str, day: date) -> list[InsightRow]:
    """Return the running totals of each of the campaign's ad sets with delivery. Raise if any is unreadable."""
    pages = list(iterate_insight_pages(client, InsightQuery(campaign_id, InsightLevel.AD_SET, day, day)))
    rows = {row.external_id: row for page in pages for row in page.rows}
    if any(page.unreadable_rows for page in pages) or any(row.is_partial for row in rows.values()):
        raise build_malformed_response_error(f"unreadable insights of campaign_id={campaign_id}")
    return list(rows.values())


def start_report(client: GraphClient, query: InsightQuery) -> str:
    return client.create_insights_report(query.node_id, query.build_parameters())


def fetch_report_state(client: GraphClient, report_run_id: str) -> ReportState:
    """A failed report raises a size error, because a shorter range is the only remedy."""
    return client.fetch_object(report_run_id, {}, parse_report_state)


def parse_report_state(body: JsonObject) -> ReportState:
    match body["async_status"]:
        case "Job Completed" if parse_integer(body["async_percent_completion"]) == 100:
            return ReportState.COMPLETED
        case "Job Skipped":
            return ReportState.SKIPPED
        case "Job Failed":
            raise GraphError(
                GraphErrorKind.TOO_MUCH_DATA,
                parse_or_none(body, "error_user_msg", parse_text) or "Meta could not produce the insights report",
                code=parse_or_none(body, "error_code", parse_integer),
                subcode=parse_or_none(body, "error_subcode", parse_integer),
            )
    return ReportState.RUNNING

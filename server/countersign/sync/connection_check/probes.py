"""The reads of a check. They call the product's own functions, so that Meta gets the product's own parameters."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from typing import Any

from countersign.ad_accounts.cache import get_account_status
from countersign.ad_accounts.credential_check import check_token
from countersign.ad_accounts.models import RESTRICTED_STATUSES
from countersign.core.database import JsonObject
from countersign.core.runtime import get_now
from countersign.meta_api import assets, insights, objects
from countersign.meta_api.accounts import fetch_account, fetch_business, list_business_accounts
from countersign.meta_api.activities import list_account_activities
from countersign.meta_api.client import GraphClient
from countersign.meta_api.delivery_settings import fetch_ad_creatives, fetch_ad_set_settings
from countersign.meta_api.errors import SIZE_ERROR_KINDS, GraphError
from countersign.meta_api.insight_rows import InsightLevel
from countersign.meta_api.pages import Page
from countersign.meta_api.tokens import PAGE_SCOPES

WRITE_TASKS = {"ADVERTISE", "MANAGE"}
MAX_REPORT_POLL_COUNT = 8


class FirstPageClient(GraphClient):
    """Ends every list after its first page, so that a check costs the same for an account of any size."""

    unreadable_row_count = 0

    def iterate_pages(self, *arguments: Any, **options: Any) -> Iterator[Page[Any]]:
        page = next(super().iterate_pages(*arguments, **options))
        self.unreadable_row_count += len(page.unreadable_rows)
        yield page


class ReportPendingError(Exception):
    """The probe must run again later."""


@dataclass(frozen=True)
class ProbeContext:
    client: FirstPageClient
    # Meta's id of the ad account or business manager.
    node_id: str
    day: date
    values: JsonObject


@dataclass(frozen=True)
class Probe:
    label: str
    # A returned string is a warning. Any other value is ignored.
    run: Callable[[ProbeContext], object]
    # The key of values that an earlier probe must have set.
    required_key: str | None = None


def read_token(context: ProbeContext) -> str | None:
    missing_scopes = sorted(PAGE_SCOPES - check_token(context.client).scopes)
    return f"New campaigns also need {', '.join(missing_scopes)}." if missing_scopes else None


def read_account(context: ProbeContext) -> str | None:
    account = fetch_account(context.client, context.node_id)
    if (status := get_account_status(account)) in RESTRICTED_STATUSES:
        return f"Its status at Meta is “{status.replace('_', ' ')}”, so Meta can refuse changes."
    if WRITE_TASKS.isdisjoint(account.user_tasks):
        return "The system user can’t make changes. Give it “Manage campaigns” on this ad account."
    return None


def read_object_list(edge: objects.ObjectEdge[Any], context: ProbeContext) -> None:
    page = next(context.client.iterate_pages(f"{context.node_id}/{edge.name}", {"fields": edge.fields}, edge.parse))
    context.values[f"{edge.name}_page_size"] = page.page_size
    if page.rows:
        context.values[f"{edge.name}_id"] = page.rows[0].external_id


def read_archives(context: ProbeContext) -> None:
    for edge in objects.OBJECT_EDGES:
        parameters = {"fields": edge.fields, **objects.ARCHIVE_FILTER}
        next(context.client.iterate_pages(f"{context.node_id}/{edge.name}", parameters, edge.parse))


def read_object_counts(context: ProbeContext) -> str | None:
    count_objects = partial(objects.count_objects, context.client, context.node_id)
    try:
        counts = {edge.name: count_objects(edge) for edge in objects.OBJECT_EDGES}
        for edge in (objects.AD_SET_EDGE, objects.AD_EDGE):
            counts[f"active_{edge.name}"] = count_objects(edge, ["ACTIVE"])
    except GraphError as error:
        if error.retry_after_seconds is not None:
            raise
        return f"Only this check needs the counts. {error.user_message}"
    context.values["counts"] = counts
    return None


def build_query(context: ProbeContext, level: InsightLevel) -> insights.InsightQuery:
    return insights.InsightQuery(context.node_id, level, context.day - timedelta(days=1), context.day)


def read_insights(level: InsightLevel, context: ProbeContext) -> str | None:
    try:
        page = next(insights.iterate_insight_pages(context.client, build_query(context, level)))
    except GraphError as error:
        if error.kind not in SIZE_ERROR_KINDS:
            raise
        return f"The sync will use shorter ranges or background reports. {error.user_message}"
    context.values[f"{level}_insights_page_size"] = page.page_size
    return None


def request_report(context: ProbeContext) -> None:
    context.values["report_run_id"] = insights.start_report(context.client, build_query(context, InsightLevel.AD_SET))


def read_report(context: ProbeContext) -> str | None:
    report_run_id = context.values["report_run_id"]
    if insights.fetch_report_state(context.client, report_run_id) is insights.ReportState.COMPLETED:
        query = build_query(context, InsightLevel.AD_SET)
        next(insights.iterate_insight_pages(context.client, query, report_run_id=report_run_id))
        return None
    context.values["report_poll_count"] = context.values.get("report_poll_count", 0) + 1
    if context.values["report_poll_count"] < MAX_REPORT_POLL_COUNT:
        raise ReportPendingError
    return "Meta had not finished the report after two minutes, so its rows were not read."


def read_campaign_day(context: ProbeContext) -> None:
    insights.list_campaign_day_rows(context.client, context.values["campaigns_id"], context.day)


def read_activities(context: ProbeContext) -> None:
    now = get_now()
    list_account_activities(context.client, context.node_id, now - timedelta(days=1), now)


def read_image_library(context: ProbeContext) -> None:
    assets.find_image_hash(context.client, context.node_id, b"")


def list_plan_pages(client: GraphClient, account_id: str) -> list[assets.PlatformAsset]:
    return assets.list_account_pages(client, account_id) or assets.list_user_pages(client)


def build_node_probe(label: str, read_node: Callable[[GraphClient, str], object]) -> Probe:
    return Probe(label, lambda context: read_node(context.client, context.node_id))


def build_object_probe(label: str, read_object: Callable[[GraphClient, str], object], id_key: str) -> Probe:
    return Probe(label, lambda context: read_object(context.client, context.values[id_key]), id_key)


# A check ends if its first probe fails, because every other one would fail for the same reason.
BUSINESS_PROBES = (
    Probe("Access token", read_token),
    build_node_probe("Business manager", fetch_business),
    build_node_probe("List of ad accounts", list_business_accounts),
)
ACCOUNT_PROBES = (
    Probe("Ad account", read_account),
    # Meta produces the report while the other probes run.
    Probe("Request for a background report", request_report),
    Probe("Campaigns", partial(read_object_list, objects.CAMPAIGN_EDGE)),
    Probe("Ad sets", partial(read_object_list, objects.AD_SET_EDGE)),
    Probe("Ads", partial(read_object_list, objects.AD_EDGE)),
    Probe("Archived campaigns, ad sets and ads", read_archives),
    Probe("Size of the account", read_object_counts),
    Probe("Daily results of ad sets", partial(read_insights, InsightLevel.AD_SET)),
    Probe("Daily results of ads", partial(read_insights, InsightLevel.AD)),
    Probe("Today’s results of one campaign", read_campaign_day, "campaigns_id"),
    Probe("Change history", read_activities),
    build_object_probe("One campaign", objects.fetch_campaign, "campaigns_id"),
    build_object_probe("One ad set", objects.fetch_ad_set, "adsets_id"),
    build_object_probe("One ad", objects.fetch_ad, "ads_id"),
    build_object_probe("Ad sets of one campaign", objects.list_campaign_ad_sets, "campaigns_id"),
    build_object_probe("Ads of one campaign", objects.list_campaign_ads, "campaigns_id"),
    build_object_probe("Creatives of one campaign", fetch_ad_creatives, "campaigns_id"),
    build_object_probe("Targeting of one ad set", fetch_ad_set_settings, "adsets_id"),
    build_node_probe("Facebook Pages", list_plan_pages),
    build_node_probe("Instagram profiles", assets.list_account_instagram_profiles),
    build_node_probe("Pixels", assets.list_account_pixels),
    build_node_probe("Creative library", assets.list_account_creatives),
    Probe("Image library", read_image_library),
    Probe("Rows of a background report", read_report, "report_run_id"),
)

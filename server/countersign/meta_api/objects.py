"""Reads of campaigns, ad sets and ads.

Statuses stay strings because Meta adds values without a version change. Account ids have the `act_` prefix.

Baselines and verifications rest on an object's ids, status, budgets, spend cap and update time, so a row is unreadable
if one of those is. Any other unreadable field counts as absent.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic

from countersign.meta_api.client import GraphClient, JsonObject, T
from countersign.meta_api.values import (
    parse_budget,
    parse_enum_value,
    parse_id,
    parse_integer,
    parse_name,
    parse_optional_time,
    parse_or_none,
    parse_spend_cap,
    parse_text,
    parse_time,
)

CAMPAIGN_STATUSES = ("ACTIVE", "PAUSED", "IN_PROCESS", "WITH_ISSUES", "ARCHIVED")
AD_SET_STATUSES = (*CAMPAIGN_STATUSES, "CAMPAIGN_PAUSED")
AD_STATUSES = (*AD_SET_STATUSES, "ADSET_PAUSED", "PENDING_REVIEW", "DISAPPROVED", "PREAPPROVED", "PENDING_BILLING_INFO")
ARCHIVE_FILTER = {"effective_status": ["ARCHIVED"]}

COMMON_FIELDS = "id,name,status,effective_status,updated_time"
CAMPAIGN_FIELDS = (
    f"{COMMON_FIELDS},objective,smart_promotion_type,daily_budget,lifetime_budget,budget_remaining,spend_cap,"
    "start_time,stop_time"
)
AD_SET_FIELDS = f"{COMMON_FIELDS},campaign_id,daily_budget,lifetime_budget,start_time,end_time"
AD_FIELDS = f"{COMMON_FIELDS},campaign_id,adset_id,ad_review_feedback,issues_info"


@dataclass(frozen=True)
class PlatformCampaign:
    """`updated_at` does not advance when a budget or the spend cap changes."""

    external_id: str
    name: str
    status: str
    effective_status: str
    daily_budget_minor: int | None
    lifetime_budget_minor: int | None
    spend_cap_minor: int | None
    budget_remaining_minor: int | None
    objective: str | None
    smart_promotion_type: str | None
    start_at: datetime | None
    stop_at: datetime | None
    updated_at: datetime


@dataclass(frozen=True)
class PlatformAdSet:
    external_id: str
    campaign_external_id: str
    name: str
    status: str
    effective_status: str
    daily_budget_minor: int | None
    lifetime_budget_minor: int | None
    start_at: datetime | None
    end_at: datetime | None
    updated_at: datetime


@dataclass(frozen=True)
class PlatformAd:
    """`review_feedback` is Meta's explanation of a rejection or delivery issue, one reason per line."""

    external_id: str
    campaign_external_id: str
    ad_set_external_id: str
    name: str
    status: str
    effective_status: str
    review_feedback: str | None
    updated_at: datetime


def fetch_campaign(client: GraphClient, campaign_id: str) -> PlatformCampaign:
    """Read one campaign. Unlike the lists, this also returns a deleted one."""
    return client.fetch_object(campaign_id, {"fields": CAMPAIGN_FIELDS}, parse_campaign)


def fetch_ad_set(client: GraphClient, ad_set_id: str) -> PlatformAdSet:
    return client.fetch_object(ad_set_id, {"fields": AD_SET_FIELDS}, parse_ad_set)


def fetch_ad(client: GraphClient, ad_id: str) -> PlatformAd:
    return client.fetch_object(ad_id, {"fields": AD_FIELDS}, parse_ad)


def list_account_campaigns(client: GraphClient, account_id: str) -> list[PlatformCampaign]:
    """Like every list in this module, it includes archived objects. Meta cannot list deleted ones."""
    parameters = {"fields": CAMPAIGN_FIELDS, "effective_status": CAMPAIGN_STATUSES}
    return client.list_objects(f"{account_id}/campaigns", parameters, parse_campaign)


def list_campaign_ad_sets(client: GraphClient, campaign_id: str) -> list[PlatformAdSet]:
    parameters = {"fields": AD_SET_FIELDS, "effective_status": AD_SET_STATUSES}
    return client.list_objects(f"{campaign_id}/adsets", parameters, parse_ad_set)


def list_campaign_ads(client: GraphClient, campaign_id: str) -> list[PlatformAd]:
    return client.list_objects(f"{campaign_id}/ads", {"fields": AD_FIELDS, "effective_status": AD_STATUSES}, parse_ad)


def parse_campaign(row: JsonObject) -> PlatformCampaign:
    return PlatformCampaign(
        external_id=parse_id(row["id"]),
        name=parse_object_name(row),
        status=parse_enum_value(row["status"]),
        effective_status=parse_effective_status(row),
        daily_budget_minor=parse_budget(row.get("daily_budget")),
        lifetime_budget_minor=parse_budget(row.get("lifetime_budget")),
        spend_cap_minor=parse_spend_cap(row.get("spend_cap")),
        budget_remaining_minor=parse_or_none(row, "budget_remaining", parse_integer),
        objective=parse_or_none(row, "objective", parse_enum_value),
        smart_promotion_type=parse_or_none(row, "smart_promotion_type", parse_enum_value),
        start_at=parse_or_none(row, "start_time", parse_optional_time),
        stop_at=parse_or_none(row, "stop_time", parse_optional_time),
        updated_at=parse_time(row["updated_time"]),
    )


def parse_ad_set(row: JsonObject) -> PlatformAdSet:
    return PlatformAdSet(
        external_id=parse_id(row["id"]),
        campaign_external_id=parse_id(row["campaign_id"]),
        name=parse_object_name(row),
        status=parse_enum_value(row["status"]),
        effective_status=parse_effective_status(row),
        daily_budget_minor=parse_budget(row.get("daily_budget")),
        lifetime_budget_minor=parse_budget(row.get("lifetime_budget")),
        start_at=parse_or_none(row, "start_time", parse_optional_time),
        end_at=parse_or_none(row, "end_time", parse_optional_time),
        updated_at=parse_time(row["updated_time"]),
    )


def parse_ad(row: JsonObject) -> PlatformAd:
    return PlatformAd(
        external_id=parse_id(row["id"]),
        campaign_external_id=parse_id(row["campaign_id"]),
        ad_set_external_id=parse_id(row["adset_id"]),
        name=parse_object_name(row),
        status=parse_enum_value(row["status"]),
        effective_status=parse_effective_status(row),
        review_feedback=parse_review_feedback(row),
        updated_at=parse_time(row["updated_time"]),
    )


def parse_object_name(row: JsonObject) -> str:
    return parse_or_none(row, "name", parse_name) or parse_id(row["id"])


def parse_effective_status(row: JsonObject) -> str:
    return parse_or_none(row, "effective_status", parse_enum_value) or parse_enum_value(row["status"])


def parse_review_feedback(row: JsonObject) -> str | None:
    reasons = parse_or_none(row, "ad_review_feedback", parse_rejection_reasons)
    return "\n".join(dict.fromkeys(reasons or parse_or_none(row, "issues_info", parse_issues) or [])) or None


def parse_rejection_reasons(feedback: JsonObject) -> list[str]:
    reason_maps = [feedback.get("global") or {}, *(feedback.get("placement_specific") or {}).values()]
    return [parse_text(f"{policy}: {text}") for reasons in reason_maps for policy, text in reasons.items()]


def parse_issues(issues: list[JsonObject]) -> list[str]:
    messages = [issue.get("error_message") or issue.get("error_summary") for issue in issues]
    return [parse_text(message) for message in messages if message]


@dataclass(frozen=True)
class ObjectEdge(Generic[T]):
    """The edge of an ad account that lists one type of object."""

    name: str
    fields: str
    parse: Callable[[JsonObject], T]
    takes_updated_since: bool


CAMPAIGN_EDGE = ObjectEdge("campaigns", CAMPAIGN_FIELDS, parse_campaign, takes_updated_since=False)
AD_SET_EDGE = ObjectEdge("adsets", AD_SET_FIELDS, parse_ad_set, takes_updated_since=True)
AD_EDGE = ObjectEdge("ads", AD_FIELDS, parse_ad, takes_updated_since=True)
OBJECT_EDGES: tuple[ObjectEdge[Any], ...] = (CAMPAIGN_EDGE, AD_SET_EDGE, AD_EDGE)


def count_objects(
    client: GraphClient, account_id: str, edge: ObjectEdge[Any], statuses: Sequence[str] | None = None
) -> int:
    """With statuses=None, Meta counts every object that is neither archived nor deleted."""
    parameters = {"fields": "id", "limit": 1, "summary": "total_count", "effective_status": statuses}
    return client.fetch_object(
        f"{account_id}/{edge.name}", parameters, lambda body: parse_integer(body["summary"]["total_count"])
    )

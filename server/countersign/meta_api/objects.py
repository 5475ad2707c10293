"""Reads of campaigns, ad sets and ads.

Statuses stay strings because Meta adds values without a version change. Account ids have the `act_` prefix.
"""

from dataclasses import dataclass
from datetime import datetime

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.values import parse_budget, parse_optional_time, parse_time

CAMPAIGN_STATUSES = ("ACTIVE", "PAUSED", "IN_PROCESS", "WITH_ISSUES", "ARCHIVED")
AD_SET_STATUSES = (*CAMPAIGN_STATUSES, "CAMPAIGN_PAUSED")
AD_STATUSES = (*AD_SET_STATUSES, "ADSET_PAUSED", "PENDING_REVIEW", "DISAPPROVED", "PREAPPROVED", "PENDING_BILLING_INFO")

COMMON_FIELDS = "id,name,status,effective_status,updated_time"
CAMPAIGN_FIELDS = f"{COMMON_FIELDS},objective,daily_budget,lifetime_budget,spend_cap,stop_time"
AD_SET_FIELDS = f"{COMMON_FIELDS},campaign_id,daily_budget,lifetime_budget,end_time"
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
    objective: str | None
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


def list_account_ad_sets(client: GraphClient, account_id: str) -> list[PlatformAdSet]:
    return list_ad_sets(client, account_id)


def list_campaign_ad_sets(client: GraphClient, campaign_id: str) -> list[PlatformAdSet]:
    return list_ad_sets(client, campaign_id)


def list_account_ads(client: GraphClient, account_id: str) -> list[PlatformAd]:
    return list_ads(client, account_id)


def list_campaign_ads(client: GraphClient, campaign_id: str) -> list[PlatformAd]:
    return list_ads(client, campaign_id)


def list_ads(client: GraphClient, parent_id: str) -> list[PlatformAd]:
    return client.list_objects(f"{parent_id}/ads", {"fields": AD_FIELDS, "effective_status": AD_STATUSES}, parse_ad)


def list_ad_sets(client: GraphClient, parent_id: str) -> list[PlatformAdSet]:
    parameters = {"fields": AD_SET_FIELDS, "effective_status": AD_SET_STATUSES}
    return client.list_objects(f"{parent_id}/adsets", parameters, parse_ad_set)


def parse_campaign(row: JsonObject) -> PlatformCampaign:
    return PlatformCampaign(
        external_id=row["id"],
        name=row["name"],
        status=row["status"],
        effective_status=row["effective_status"],
        daily_budget_minor=parse_budget(row.get("daily_budget")),
        lifetime_budget_minor=parse_budget(row.get("lifetime_budget")),
        spend_cap_minor=parse_budget(row.get("spend_cap")),
        objective=row.get("objective"),
        stop_at=parse_optional_time(row.get("stop_time")),
        updated_at=parse_time(row["updated_time"]),
    )


def parse_ad_set(row: JsonObject) -> PlatformAdSet:
    return PlatformAdSet(
        external_id=row["id"],
        campaign_external_id=row["campaign_id"],
        name=row["name"],
        status=row["status"],
        effective_status=row["effective_status"],
        daily_budget_minor=parse_budget(row.get("daily_budget")),
        lifetime_budget_minor=parse_budget(row.get("lifetime_budget")),
        end_at=parse_optional_time(row.get("end_time")),
        updated_at=parse_time(row["updated_time"]),
    )


def parse_ad(row: JsonObject) -> PlatformAd:
    return PlatformAd(
        external_id=row["id"],
        campaign_external_id=row["campaign_id"],
        ad_set_external_id=row["adset_id"],
        name=row["name"],
        status=row["status"],
        effective_status=row["effective_status"],
        review_feedback=parse_review_feedback(row),
        updated_at=parse_time(row["updated_time"]),
    )


def parse_review_feedback(row: JsonObject) -> str | None:
    feedback = row.get("ad_review_feedback", {})
    reason_maps = [feedback.get("global", {}), *feedback.get("placement_specific", {}).values()]
    reasons = [f"{policy}: {explanation}" for reason_map in reason_maps for policy, explanation in reason_map.items()]
    issues = [issue.get("error_message") or issue.get("error_summary") for issue in row.get("issues_info", [])]
    return "\n".join(dict.fromkeys(reasons or filter(None, issues))) or None

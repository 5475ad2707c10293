"""Meta's response formats: field selection, numeric strings and cursor paging."""

import base64
import re
from collections.abc import Callable, Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from tests.fakes.graph_api.errors import build_named_error, build_parameter_error
from tests.fakes.graph_api.records import Ad, AdAccount, AdSet, Business, Campaign, Node
from tests.fakes.graph_api.state import GraphState

T = TypeVar("T")

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 500
# Meta states no lifetime, only that cursors must not be stored.
CURSOR_LIFETIME = timedelta(minutes=30)
# What Meta reports as the start of an object that has none.
UNSET_START_TIME = datetime(1969, 12, 31, 23, 59, 59, tzinfo=UTC)
# A field name, optionally with the fields of the node that it refers to: creative{id,name}.
FIELD_PATTERN = re.compile(r"([^,{}]+)(?:\{([^{}]*)\})?")
NODE_FIELDS = ("campaign", "creative")
ACCOUNT_FIELDS = (
    "id name currency timezone_name account_status disable_reason min_daily_budget user_tasks "
    "default_dsa_beneficiary default_dsa_payor"
)


def format_time(value: datetime | None, account: AdAccount) -> str | None:
    return value.astimezone(ZoneInfo(account.timezone_name)).strftime("%Y-%m-%dT%H:%M:%S%z") if value else None


def get_offset_hours(account: AdAccount) -> float:
    return (datetime.now(ZoneInfo(account.timezone_name)).utcoffset() or timedelta(0)) / timedelta(hours=1)


def serialize_node(node: Node) -> dict[str, Any]:
    if isinstance(node, Business):
        return {"id": node.id, "name": node.name}
    if isinstance(node, AdAccount):
        return {name: getattr(node, name) for name in ACCOUNT_FIELDS.split()} | {
            "account_id": node.id.removeprefix("act_"),
            "timezone_offset_hours_utc": get_offset_hours(node),
            "spend_cap": str(node.spend_cap or 0),
            "amount_spent": str(node.amount_spent),
        }
    common_fields = {
        "id": node.id,
        "account_id": node.account.id.removeprefix("act_"),
        "name": node.name,
        "status": node.status,
        "effective_status": node.effective_status,
        "updated_time": format_time(node.updated_time, node.account),
        "issues_info": None,
    }
    if isinstance(node, Campaign):
        return common_fields | serialize_campaign(node)
    return common_fields | (serialize_ad_set(node) if isinstance(node, AdSet) else serialize_ad(node))


def select_fields(row: Mapping[str, Any], parameters: Mapping[str, str]) -> dict[str, Any]:
    """Keep the requested fields that have a value, and those that Meta always sends."""
    subfields_by_name = dict(FIELD_PATTERN.findall(parameters.get("fields", "")))
    for name in subfields_by_name:
        if name not in row:
            raise build_parameter_error(f"Tried accessing nonexisting field ({name})")
    names = (*subfields_by_name, "id", "date_start", "date_stop")
    return {
        name: select_fields(row[name], {"fields": subfields_by_name[name]}) if name in NODE_FIELDS else row[name]
        for name in names
        if row.get(name) is not None
    }


def build_page(
    state: GraphState, items: Sequence[T], parameters: Mapping[str, str], serialize: Callable[[T], Mapping[str, Any]]
) -> dict[str, Any]:
    limit = min(int(parameters.get("limit", DEFAULT_PAGE_SIZE)), MAX_PAGE_SIZE)
    if state.max_page_size is not None and limit > state.max_page_size:
        raise build_named_error("too_much_data")
    start = decode_cursor(state, parameters["after"]) if "after" in parameters else 0
    # Meta's SDK asks for it with every list.
    summary = {"summary": {"total_count": len(items)}} if parameters.get("summary") == "true" else {}
    if not items:
        return {"data": [], **summary}
    if start >= len(items):
        raise build_parameter_error("Invalid cursor", code=2642)
    end = min(start + limit, len(items))
    paging: dict[str, Any] = {"cursors": {"before": encode_cursor(state, start), "after": encode_cursor(state, end)}}
    if end < len(items):
        # The URL is relative and has no proof, so a client that follows it fails.
        paging["next"] = f"?limit={limit}&after={encode_cursor(state, end)}"
    rows = [select_fields(serialize(item), parameters) for item in items[start:end]]
    return {"data": rows, "paging": paging, **summary}


def encode_cursor(state: GraphState, index: int) -> str:
    return base64.urlsafe_b64encode(f"{index} {state.clock().isoformat()}".encode()).decode()


def decode_cursor(state: GraphState, cursor: str) -> int:
    index, issued_at = base64.urlsafe_b64decode(cursor).decode().split()
    if state.clock() > datetime.fromisoformat(issued_at) + CURSOR_LIFETIME:
        raise build_parameter_error("Invalid cursor", code=2642)
    return int(index)


def serialize_campaign(campaign: Campaign) -> dict[str, Any]:
    amounts = {name: getattr(campaign, name) for name in ("daily_budget", "lifetime_budget", "spend_cap")}
    budget = campaign.daily_budget or campaign.lifetime_budget or 0
    return {
        "objective": campaign.objective,
        "special_ad_categories": campaign.special_ad_categories,
        "smart_promotion_type": campaign.smart_promotion_type,
        "budget_remaining": str(budget if campaign.budget_remaining is None else campaign.budget_remaining),
        "start_time": format_time(campaign.start_time or UNSET_START_TIME, campaign.account),
        "stop_time": format_time(campaign.stop_time, campaign.account),
        **{name: str(amount) if amount else None for name, amount in amounts.items()},
    }


def serialize_ad_set(ad_set: AdSet) -> dict[str, Any]:
    return {
        "campaign_id": ad_set.campaign.id,
        "daily_budget": str(ad_set.daily_budget or 0),
        "lifetime_budget": str(ad_set.lifetime_budget or 0),
        "start_time": format_time(ad_set.start_time or UNSET_START_TIME, ad_set.account),
        "end_time": format_time(ad_set.end_time, ad_set.account),
        "targeting": ad_set.targeting,
        "dsa_beneficiary": ad_set.dsa_beneficiary,
        "dsa_payor": ad_set.dsa_payor,
        "campaign": {"id": ad_set.campaign.id, "special_ad_categories": ad_set.campaign.special_ad_categories},
        "promoted_object": {"pixel_id": ad_set.pixel_id} if ad_set.pixel_id else None,
    }


def serialize_ad(ad: Ad) -> dict[str, Any]:
    # Every ad at Meta has a creative. One that promotes an existing post has no object_story_spec.
    creative_id = ad.creative_id or f"9{ad.id}"
    return {
        "campaign_id": ad.campaign.id,
        "adset_id": ad.ad_set.id,
        "creative": {"id": creative_id, "object_story_spec": None, **ad.account.creatives.get(creative_id, {})},
        "ad_review_feedback": {"global": ad.review_feedback} if ad.review_feedback else None,
    }

"""POST requests to an existing ad object."""

from collections.abc import Collection, Mapping
from datetime import timedelta
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from countersign.meta_api.currencies import UnlistedCurrencyError, get_currency_offset
from tests.fakes.graph_api.errors import build_named_error, build_parameter_error, build_validation_error
from tests.fakes.graph_api.records import Ad, AdAccount, AdObject, AdSet, Campaign, Metrics
from tests.fakes.graph_api.state import GraphState

SYSTEM_USER_NAME = "Countersign system user"

DELIVERING_ACCOUNT_STATUSES = (1, 8, 9)
LEGACY_PROMOTION_TYPES = ("AUTOMATED_SHOPPING_ADS", "SMART_APP_PROMOTION")
MIN_EDIT_INTERVAL = timedelta(seconds=30)
MAX_HOURLY_BUDGET_EDITS = 4


def update_object(state: GraphState, target: AdObject, parameters: Mapping[str, str]) -> dict[str, Any]:
    # Meta accepts an empty value and ignores it.
    changes: dict[str, Any] = {name: value for name, value in parameters.items() if value}
    if unknown_names := changes.keys() - {"name", "status", "daily_budget"}:
        raise build_parameter_error(f"FakeGraphApi cannot update {sorted(unknown_names)}")
    if target.effective_status in ("ARCHIVED", "DELETED"):
        raise build_validation_error(1487566, "Campaign is deleted", "Archived or deleted campaigns can't be edited.")
    if changes.get("status", "ACTIVE") not in ("ACTIVE", "PAUSED", "ARCHIVED", "DELETED"):
        raise build_parameter_error("status must be one of ACTIVE, PAUSED, ARCHIVED, DELETED")
    if (target if isinstance(target, Campaign) else target.campaign).smart_promotion_type in LEGACY_PROMOTION_TYPES:
        raise build_parameter_error("Advantage+ shopping and app campaigns can no longer be updated")
    check_edit_frequency(state, target, changes.keys())
    if "daily_budget" in changes:
        check_budget_owner(target)
        changes["daily_budget"] = parse_daily_budget(target.account, changes["daily_budget"])
        check_budget_covers_spend(state, target, changes["daily_budget"])
    state.edit_object(target.id, actor_name=SYSTEM_USER_NAME, **changes)
    return {"success": True}


def check_edit_frequency(state: GraphState, target: AdObject, field_names: Collection[str]) -> None:
    edits = [(state.clock() - edited_at, names) for edited_at, names in state.edits[target.id]]
    if any(age < MIN_EDIT_INTERVAL for age, _ in edits):
        raise build_named_error("concurrent_edit_limit")
    budget_edit_count = sum(age < timedelta(hours=1) and "daily_budget" in names for age, names in edits)
    if isinstance(target, AdSet) and "daily_budget" in field_names and budget_edit_count >= MAX_HOURLY_BUDGET_EDITS:
        raise build_named_error("budget_change_limit")


def check_budget_covers_spend(state: GraphState, target: AdObject, budget: int) -> None:
    if not isinstance(target, AdSet) or budget >= (target.daily_budget or 0):
        return
    state.advance_delivery()
    account = target.account
    today = state.clock().astimezone(ZoneInfo(account.timezone_name)).date()
    object_ids = [target.id, *(ad.id for ad in target.ads)]
    spend = sum(account.insights.get((object_id, today), Metrics()).spend for object_id in object_ids)
    if budget < spend * get_currency_offset(account.currency) * Decimal("1.1"):
        message = "The new budget must be at least 10% greater than the amount already spent."
        raise build_validation_error(1885650, "Budget is too low", message)


def check_account_is_writable(account: AdAccount) -> None:
    if not {"ADVERTISE", "MANAGE"} & set(account.user_tasks):
        raise build_named_error("permission_missing")
    if account.account_status not in DELIVERING_ACCOUNT_STATUSES:
        raise build_parameter_error("Only active ad accounts can create or edit ads")


def parse_daily_budget(account: AdAccount, text: str) -> int:
    if not text.isdecimal():
        raise build_parameter_error("Param daily_budget must be an integer")
    if int(text) < account.min_daily_budget:
        message = f"Your budget must be at least {format_amount(account, account.min_daily_budget)}."
        raise build_validation_error(1885272, "Budget is too low", message)
    return int(text)


def format_amount(account: AdAccount, amount_minor: int) -> str:
    try:
        offset = get_currency_offset(account.currency)
    except UnlistedCurrencyError:
        offset = 100
    return f"{account.currency} {Decimal(amount_minor) / offset:.{2 if offset == 100 else 0}f}"


def check_budget_owner(target: AdObject) -> None:
    if isinstance(target, Ad):
        raise build_parameter_error("An ad has no daily_budget")
    if target.lifetime_budget:
        raise build_parameter_error("A lifetime budget cannot be changed to a daily budget")
    relatives = [target.campaign] if isinstance(target, AdSet) else target.ad_sets
    if not target.daily_budget and any(item.daily_budget or item.lifetime_budget for item in relatives):
        raise build_validation_error(1885621, "Two budgets", "Set either an ad set budget or a campaign budget.")

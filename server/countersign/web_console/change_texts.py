"""English descriptions of changed values, for the change report and the audit log."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from babel.numbers import format_currency

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import JsonObject
from countersign.oversight.models import ChangeKind, ExternalChange

VALUE_LABELS: dict[str, str] = {
    ChangeKind.STATUS: "Status",
    ChangeKind.DAILY_BUDGET: "Daily budget",
    ChangeKind.LIFETIME_BUDGET: "Lifetime budget",
}


def format_money(amount: Decimal, account: AdAccount) -> str:
    return format_currency(amount, account.currency, locale="en")


def format_budget(amount_minor: int, account: AdAccount) -> str:
    if account.currency_offset is None:
        return "Unknown amount"
    return format_money(Decimal(amount_minor) / account.currency_offset, account)


def format_account_time(moment: datetime, account: AdAccount) -> str:
    return format_datetime(moment, "MMM d, HH:mm", tzinfo=ZoneInfo(account.timezone_name), locale="en")


def format_value(values: JsonObject, account: AdAccount) -> str:
    """values has one entry: a status or a budget."""
    [value] = values.values()
    if value is None:
        return "None"
    return value.capitalize() if isinstance(value, str) else format_budget(value, account)


def describe_values(before: JsonObject, after: JsonObject, account: AdAccount) -> str:
    """An empty before means a new campaign."""
    if before:
        [name] = before
        return f"{VALUE_LABELS[name]}: {format_value(before, account)} → {format_value(after, account)}"
    budget_texts = [
        f", {VALUE_LABELS[name].lower()} {format_budget(after[name], account)}"
        for name in (ChangeKind.DAILY_BUDGET, ChangeKind.LIFETIME_BUDGET)
        if after.get(name)
    ]
    return "New campaign" + "".join(budget_texts)


def describe_external_change(change: ExternalChange) -> str:
    target = f"“{change.campaign.name}”"
    if change.ad_set:
        target = f"the ad set “{change.ad_set.name}” in {target}"
    actor = f" by {change.actor_name}" if change.actor_name else ""
    return f"an outside change{actor} to {target} ({describe_values(change.before, change.after, change.account)})"

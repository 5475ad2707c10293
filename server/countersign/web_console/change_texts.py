"""English descriptions of changed values, for the change report and the audit log."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from countersign.ad_accounts.amounts import format_budget
from countersign.ad_accounts.models import AdAccount
from countersign.audit.names import NameGetter
from countersign.change_reports.coverage import DayCoverage
from countersign.core.database import JsonObject
from countersign.external_changes.models import ExternalChange
from countersign.metrics.periods import DayRange
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.models import Proposal, ProposalType
from countersign.proposals.observed_changes import ChangeKind
from countersign.proposals.targets import Target, TargetKind, get_target

VALUE_LABELS: dict[str, str] = {
    ChangeKind.STATUS: "Status",
    ChangeKind.DAILY_BUDGET: "Daily budget",
    ChangeKind.LIFETIME_BUDGET: "Lifetime budget",
}
COVERAGE_LABELS = {
    DayCoverage.MONITORED: "Monitored all day",
    DayCoverage.PARTLY_MONITORED: "Monitored for part of the day",
    DayCoverage.NOT_MONITORED: "Not monitored",
}


def format_account_time(timestamp: datetime, account: AdAccount) -> str:
    return format_datetime(timestamp, "MMM d, HH:mm", tzinfo=ZoneInfo(account.timezone_name), locale="en")


def format_day_ranges(day_ranges: Sequence[DayRange]) -> str:
    """The ranges are in one month."""
    return ", ".join(
        f"{days.first_day:%b} {days.first_day.day}" + (f"\N{EN DASH}{days.last_day.day}" if days.day_count > 1 else "")
        for days in day_ranges
    )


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


def get_campaign_name(row: Proposal | ExternalChange, get_name: NameGetter) -> str:
    """A plan has no campaign, and its planned name is immutable."""
    return get_name(row.campaign) if row.campaign else str(row.after["name"])


def describe_target(target: Target, get_name: NameGetter) -> str:
    match target.kind:
        case TargetKind.CAMPAIGN:
            return f"“{get_name(target.ad_object)}”"
        case TargetKind.AD_SET:
            return f"the ad set “{get_name(target.ad_object)}” in “{get_name(target.campaign)}”"


def describe_proposal(proposal: Proposal, get_name: NameGetter) -> str:
    if proposal.type is ProposalType.CAMPAIGN_PLAN:
        return f"the new campaign “{proposal.campaign_name}”"
    definition, target_text = get_change_definition(proposal.type), describe_target(get_target(proposal), get_name)
    return definition.describe_for_audit(proposal.account, proposal.before, proposal.after, target_text)


def describe_external_change(change: ExternalChange, get_name: NameGetter) -> str:
    actor = f" by {change.actor_name}" if change.actor_name else ""
    values_text = describe_values(change.before, change.after, change.account)
    return f"an outside change{actor} to {describe_target(get_target(change), get_name)} ({values_text})"

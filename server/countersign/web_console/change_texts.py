"""English descriptions of changed values, for the change report and the audit log."""

from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from countersign.ad_accounts.amounts import format_budget
from countersign.ad_accounts.models import AdAccount
from countersign.core.database import JsonObject
from countersign.external_changes.models import ExternalChange
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.models import Proposal, ProposalType
from countersign.proposals.observed_changes import ChangeKind
from countersign.proposals.targets import Target, TargetKind, get_target

VALUE_LABELS: dict[str, str] = {
    ChangeKind.STATUS: "Status",
    ChangeKind.DAILY_BUDGET: "Daily budget",
    ChangeKind.LIFETIME_BUDGET: "Lifetime budget",
}


def format_account_time(timestamp: datetime, account: AdAccount) -> str:
    return format_datetime(timestamp, "MMM d, HH:mm", tzinfo=ZoneInfo(account.timezone_name), locale="en")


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


def describe_target(target: Target) -> str:
    match target.kind:
        case TargetKind.CAMPAIGN:
            return f"“{target.ad_object.name}”"
        case TargetKind.AD_SET:
            return f"the ad set “{target.ad_object.name}” in “{target.campaign.name}”"


def describe_proposal(proposal: Proposal) -> str:
    if proposal.type is ProposalType.CAMPAIGN_PLAN:
        return f"the new campaign “{proposal.campaign_name}”"
    definition, target_text = get_change_definition(proposal.type), describe_target(get_target(proposal))
    return definition.describe_for_audit(proposal.account, proposal.before, proposal.after, target_text)


def describe_external_change(change: ExternalChange) -> str:
    actor = f" by {change.actor_name}" if change.actor_name else ""
    values_text = describe_values(change.before, change.after, change.account)
    return f"an outside change{actor} to {describe_target(get_target(change))} ({values_text})"

"""Tools that read external changes and the change report."""

from dataclasses import asdict
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from countersign.ad_accounts.queries import get_accessible_account
from countersign.assistant.tools.base import MAX_ROW_COUNT, RowLimit, ToolArguments, get_chat_resource
from countersign.assistant.tools.history import describe_proposal
from countersign.assistant.tools.values import describe_values
from countersign.campaigns.models import Campaign
from countersign.change_reports.report import load_change_report
from countersign.core.database import JsonObject
from countersign.external_changes.models import ExternalChange
from countersign.external_changes.queries import ChangeFilter, list_external_changes
from countersign.monthly_budgets.forecast import get_month
from countersign.organizations.models import Membership
from countersign.proposals.models import Proposal


class ExternalChangeArguments(ToolArguments):
    campaign_id: UUID | None = None
    state: ChangeFilter = ChangeFilter.ALL
    limit: RowLimit = 10


class ReportArguments(ToolArguments):
    account_id: UUID
    year: Annotated[int, Field(ge=2000, le=2999)]
    month: Annotated[int, Field(ge=1, le=12)]


def get_external_changes(membership: Membership, arguments: ExternalChangeArguments) -> JsonObject:
    """List changes made in Meta without approval. open means unacknowledged."""
    if arguments.campaign_id:
        get_chat_resource(membership, Campaign, arguments.campaign_id)
    page = list_external_changes(membership, cursor=None, **arguments.model_dump())
    rows = [describe_change(view.row, view.revert.proposal) for view in page.items]
    return {"changes": rows, "open_count": page.open_count, "has_more": page.next_cursor is not None}


def get_change_report(membership: Membership, arguments: ReportArguments) -> JsonObject:
    """Report a month's changes. External ones are known only for monitored days."""
    account = get_accessible_account(membership, arguments.account_id)
    report = load_change_report(account, get_month(date(arguments.year, arguments.month, 1)))
    return {
        "days": {coverage: [*map(asdict, ranges)] for coverage, ranges in report.coverage.day_ranges.items()},
        "applied_count": report.applied_count,
        "external_count": len(report.external_entries),
        "approved_first_percent": report.approved_percent,
        "approved_changes": [
            describe_proposal(entry.proposal) | {"is_revert": entry.is_revert, "checks": [*map(asdict, entry.checks)]}
            for entry in report.approved_entries[-MAX_ROW_COUNT:]
        ],
        "external_changes": [
            describe_change(entry.change, entry.revert) for entry in report.external_entries[-MAX_ROW_COUNT:]
        ],
    }


def describe_change(change: ExternalChange, revert: Proposal | None) -> JsonObject:
    return {
        "kind": change.kind.removesuffix("_minor"),
        "account": change.account.name,
        "currency": change.account.currency,
        "campaign_id": change.campaign_id,
        "campaign_name": change.campaign.name,
        "ad_set_name": change.ad_set and change.ad_set.name,
        "before": describe_values(change.account, change.before),
        "after": describe_values(change.account, change.after),
        "changed_by": change.actor_name,
        "changed_at" if change.is_time_exact else "noticed_at": change.changed_at,
        "acknowledged_by": change.acknowledged_by_reference and change.acknowledged_by_reference.name,
        "revert_state": revert and revert.state,
    }

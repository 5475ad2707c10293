"""Tools that read monthly budgets and their projections."""

from uuid import UUID

from countersign.assistant.tools.base import RowLimit, ToolArguments
from countersign.core.database import JsonObject
from countersign.findings.budget_overruns import commit_stale_projections
from countersign.monthly_budgets.budgets import list_scope_budgets
from countersign.organizations.models import Membership
from countersign.proposals.projections import project_proposals


class MonthlyBudgetArguments(ToolArguments):
    limit: RowLimit = 10


class ProjectionArguments(ToolArguments):
    proposal_id: UUID


def get_monthly_budgets(membership: Membership, arguments: MonthlyBudgetArguments) -> JsonObject:
    """List monthly budgets and forecasts."""
    commit_stale_projections(membership.org_id)
    page = list_scope_budgets(membership, None, arguments.limit)
    rows = [
        {
            "account": budget.account.name,
            "currency": budget.account.currency,
            "last_day": budget.last_day,
            "monthly_budget": budget.amount,
            "spend": budget.spend,
            "projected_spend": budget.projected_spend,
        }
        for budget in page.items
    ]
    return {"budgets": rows, "has_more": page.next_cursor is not None}


def get_budget_projection(membership: Membership, arguments: ProjectionArguments) -> JsonObject:
    """Project a proposal's month-end spend. Empty without a monthly budget."""
    rows = [
        {"currency": row.account.currency, "monthly_budget": row.amount, "before": row.before, "after": row.after}
        for row in project_proposals(membership, [arguments.proposal_id])
    ]
    return {"projections": rows}

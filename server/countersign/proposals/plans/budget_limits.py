"""The limits of a plan's daily budget. A plan has no current budget, so the account's largest one stands in."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from countersign.campaigns.models import UNLISTED_STATUSES, AdSet, Campaign
from countersign.core.database import db
from countersign.organizations.models import Membership
from countersign.proposals.changes.daily_budget import CONFIRMATION_FACTOR, MAX_BUDGET_FACTOR


@dataclass(frozen=True)
class PlanBudgetLimits:
    # None if the account has no daily budget. Every amount then needs a confirmation.
    largest_minor: int | None
    # None also for admins and owners, who have no upper limit.
    max_minor: int | None
    confirm_at_or_above_minor: int


def get_plan_budget_limits(proposer: Membership, ad_account_id: UUID) -> PlanBudgetLimits:
    largest_minor = find_largest_daily_budget(ad_account_id)
    if largest_minor is None:
        return PlanBudgetLimits(largest_minor=None, max_minor=None, confirm_at_or_above_minor=0)
    return PlanBudgetLimits(
        largest_minor=largest_minor,
        max_minor=None if proposer.is_admin else largest_minor * MAX_BUDGET_FACTOR,
        confirm_at_or_above_minor=largest_minor * CONFIRMATION_FACTOR,
    )


def find_largest_daily_budget(ad_account_id: UUID) -> int | None:
    """Consider the campaigns and ad sets that are neither archived nor deleted."""
    maximums = [
        select(func.max(model.daily_budget_minor))
        .where(model.ad_account_id == ad_account_id, model.effective_status.not_in(UNLISTED_STATUSES))
        .scalar_subquery()
        for model in (Campaign, AdSet)
    ]
    largest_minor: int | None = db.session.scalar(select(func.greatest(*maximums)))
    return largest_minor

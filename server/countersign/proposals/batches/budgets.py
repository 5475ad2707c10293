"""The effect of a set of changes on the daily budgets that can spend, computed from the cache."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from countersign.campaigns.models import Campaign
from countersign.core.database import build_id_filter
from countersign.metrics.deliveries import load_campaign_trees, load_delivery_resolver
from countersign.monthly_budgets.active_budgets import ActiveBudget, list_active_budgets
from countersign.proposals.models import CHANGE_TYPES, Proposal
from countersign.proposals.projections import get_proposed_change, map_spend_changes
from countersign.proposals.targets import get_target


@dataclass
class BudgetChange:
    """The totals of the affected campaigns in one currency."""

    currency: str
    currency_offset: int | None
    before_minor: int = 0
    after_minor: int = 0
    # Lifetime budgets that start or stop spending. They have no daily amount, so the totals omit them.
    lifetime_budget_count: int = 0

    @property
    def net_minor(self) -> int:
        return self.after_minor - self.before_minor


def compute_budget_changes(proposals: Sequence[Proposal]) -> list[BudgetChange]:
    """proposals has at most one change per object. A plan adds nothing, because its campaign is created paused."""
    change_proposals = [proposal for proposal in proposals if proposal.type in CHANGE_TYPES]
    spend_changes = map_spend_changes(map(get_proposed_change, change_proposals))
    campaign_ids = [get_target(proposal).campaign.id for proposal in change_proposals]
    campaigns = load_campaign_trees(build_id_filter(Campaign.id, campaign_ids))
    resolver = load_delivery_resolver(campaigns)
    totals: dict[str, BudgetChange] = {}
    for campaign in campaigns:
        account = campaign.account
        total = totals.setdefault(account.currency, BudgetChange(account.currency, account.currency_offset))
        before = list_active_budgets(campaign, {}, resolver)
        after = list_active_budgets(campaign, spend_changes, resolver)
        total.before_minor += sum_daily_budgets(before)
        total.after_minor += sum_daily_budgets(after)
        started_or_stopped_ids = find_lifetime_owner_ids(before).symmetric_difference(find_lifetime_owner_ids(after))
        total.lifetime_budget_count += len(started_or_stopped_ids)
    return [totals[currency] for currency in sorted(totals)]


def sum_daily_budgets(budgets: Sequence[ActiveBudget]) -> int:
    return sum(budget.daily_minor or 0 for budget in budgets)


def find_lifetime_owner_ids(budgets: Sequence[ActiveBudget]) -> set[UUID]:
    return {budget.owner.id for budget in budgets if budget.daily_minor is None}

"""The effect of a set of changes on the daily budgets that can spend, computed from the cache."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from countersign.campaigns.models import Campaign
from countersign.core.database import build_id_filter, db
from countersign.proposals.active_budgets import get_active_budgets
from countersign.proposals.models import Proposal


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
    changes = {proposal.ad_set_id or proposal.campaign_id: proposal.after for proposal in proposals}
    campaign_ids = [proposal.campaign_id for proposal in proposals if proposal.campaign_id]
    statement = select(Campaign).where(build_id_filter(Campaign.id, campaign_ids))
    totals: dict[str, BudgetChange] = {}
    for campaign in db.session.scalars(statement.options(selectinload(Campaign.ad_sets))):
        account = campaign.account
        total = totals.setdefault(account.currency, BudgetChange(account.currency, account.currency_offset))
        before, after = get_active_budgets(campaign, {}), get_active_budgets(campaign, changes)
        total.before_minor += sum(filter(None, before.values()))
        total.after_minor += sum(filter(None, after.values()))
        total.lifetime_budget_count += sum((before | after)[owner_id] is None for owner_id in before.keys() ^ after)
    return [totals[currency] for currency in sorted(totals)]

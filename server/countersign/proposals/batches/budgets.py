"""The effect of a set of changes on the daily budgets that can spend, computed from the cache."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from countersign.campaigns.models import AdSet, Campaign, ObjectStatus
from countersign.core.database import JsonObject, build_id_filter, db
from countersign.core.runtime import get_now
from countersign.proposals.models import Proposal

# The proposed values, by the id of the campaign or ad set.
Changes = dict[UUID | None, JsonObject]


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


def get_active_budgets(campaign: Campaign, changes: Changes) -> dict[UUID, int | None]:
    """Return the budgets that can spend after changes, by owner id: the daily amount, or None for a lifetime budget."""
    active_ad_sets = [ad_set for ad_set in campaign.ad_sets if is_active(ad_set, changes)]
    if not is_active(campaign, changes) or (campaign.ad_sets and not active_ad_sets):
        return {}
    has_campaign_budget = campaign.daily_budget_minor or campaign.lifetime_budget_minor
    owners: Sequence[Campaign | AdSet] = [campaign] if has_campaign_budget else active_ad_sets
    return {owner.id: changes.get(owner.id, {}).get("daily_budget_minor", owner.daily_budget_minor) for owner in owners}


def is_active(item: Campaign | AdSet, changes: Changes) -> bool:
    ends_at = item.stop_at if isinstance(item, Campaign) else item.end_at
    status: str = changes.get(item.id, {}).get("status", item.status)
    return status == ObjectStatus.ACTIVE and (ends_at is None or ends_at > get_now())

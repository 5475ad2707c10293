"""The cached budgets that can spend, with or without proposed changes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from countersign.campaigns.delivery import DeliveryResolver
from countersign.campaigns.models import AdSet, Campaign


@dataclass(frozen=True)
class SpendChange:
    """The values that a proposed change would give an ad object. None keeps the cached value."""

    status: str | None = None
    daily_budget_minor: int | None = None


@dataclass(frozen=True)
class ActiveBudget:
    owner: Campaign | AdSet
    # None for a lifetime budget.
    daily_minor: int | None
    # The ad sets that spend it.
    ad_sets: Sequence[AdSet]


# By the id of the campaign or ad set.
SpendChanges = Mapping[UUID, SpendChange]
NO_CHANGE = SpendChange()


def list_active_budgets(campaign: Campaign, changes: SpendChanges, resolver: DeliveryResolver) -> list[ActiveBudget]:
    """List the budgets of campaign that can spend after changes."""
    if statuses := {object_id: change.status for object_id, change in changes.items() if change.status}:
        resolver = replace(resolver, proposed_statuses=statuses)
    active_ad_sets = [ad_set for ad_set, delivery in resolver.resolve_ad_sets(campaign).items() if delivery.can_spend]
    if not active_ad_sets and not resolver.resolve_campaign(campaign).can_spend:
        return []

    def build_budget(owner: Campaign | AdSet, ad_sets: Sequence[AdSet]) -> ActiveBudget:
        daily_minor = changes.get(owner.id, NO_CHANGE).daily_budget_minor or owner.daily_budget_minor
        return ActiveBudget(owner, daily_minor, ad_sets)

    if campaign.daily_budget_minor or campaign.lifetime_budget_minor:
        return [build_budget(campaign, active_ad_sets)]
    return [build_budget(ad_set, [ad_set]) for ad_set in active_ad_sets]

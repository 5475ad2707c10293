"""The cached budgets that can spend, with or without proposed changes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from countersign.campaigns.models import AdSet, Campaign, ObjectStatus
from countersign.core.runtime import get_now


@dataclass(frozen=True)
class SpendChange:
    """The values that a proposed change would give an ad object. None keeps the cached value."""

    status: str | None = None
    daily_budget_minor: int | None = None


# By the id of the campaign or ad set.
SpendChanges = Mapping[UUID, SpendChange]
NO_CHANGE = SpendChange()


def get_active_budgets(campaign: Campaign, changes: SpendChanges) -> dict[UUID, int | None]:
    """Return the budgets that can spend after changes, by owner id: the daily amount, or None for a lifetime budget."""
    active_ad_sets = [ad_set for ad_set in campaign.ad_sets if is_active(ad_set, changes)]
    if not is_active(campaign, changes) or (campaign.ad_sets and not active_ad_sets):
        return {}
    has_campaign_budget = campaign.daily_budget_minor or campaign.lifetime_budget_minor
    owners: Sequence[Campaign | AdSet] = [campaign] if has_campaign_budget else active_ad_sets
    return {
        owner.id: changes.get(owner.id, NO_CHANGE).daily_budget_minor or owner.daily_budget_minor for owner in owners
    }


def is_active(ad_object: Campaign | AdSet, changes: SpendChanges) -> bool:
    ends_at = ad_object.stop_at if isinstance(ad_object, Campaign) else ad_object.end_at
    status = changes.get(ad_object.id, NO_CHANGE).status or ad_object.status
    return status == ObjectStatus.ACTIVE and (ends_at is None or ends_at > get_now())

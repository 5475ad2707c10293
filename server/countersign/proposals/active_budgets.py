"""The cached budgets that can spend, with or without proposed changes."""

from collections.abc import Sequence
from uuid import UUID

from countersign.campaigns.models import AdSet, Campaign, ObjectStatus
from countersign.core.database import JsonObject
from countersign.core.runtime import get_now

# The proposed values, by the id of the campaign or ad set.
Changes = dict[UUID | None, JsonObject]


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

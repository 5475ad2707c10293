"""The values of a target's objects at one time, read from Meta or from the cache."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from countersign.campaigns.models import AdSet, Campaign
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.objects import (
    PlatformAdSet,
    PlatformCampaign,
    fetch_ad_set,
    fetch_campaign,
    list_campaign_ad_sets,
)
from countersign.proposals.changes.definition import AdObjectValues, ChangeDefinition
from countersign.proposals.targets import Target, TargetKind

CampaignValues = TypeVar("CampaignValues", Campaign, PlatformCampaign)
AdSetValues = TypeVar("AdSetValues", AdSet, PlatformAdSet)


@dataclass(frozen=True)
class Snapshot(Generic[CampaignValues, AdSetValues]):
    campaigns: Sequence[CampaignValues]
    ad_sets: Sequence[AdSetValues]
    read_started_at: datetime

    def get_object(self, external_id: str) -> AdObjectValues:
        ad_objects: list[AdObjectValues] = [*self.campaigns, *self.ad_sets]
        return next(ad_object for ad_object in ad_objects if ad_object.external_id == external_id)


CachedSnapshot = Snapshot[Campaign, AdSet]
MetaSnapshot = Snapshot[PlatformCampaign, PlatformAdSet]


def get_cached_snapshot(campaign: Campaign) -> CachedSnapshot:
    read_started_at = min(ad_object.get_read_time(campaign.account) for ad_object in (campaign, *campaign.ad_sets))
    return Snapshot([campaign], campaign.ad_sets, read_started_at)


def fetch_baseline_snapshot(client: GraphClient, target: Target, definition: ChangeDefinition) -> MetaSnapshot:
    """Read every object that build_baseline needs."""
    read_started_at = get_now()
    campaign = fetch_campaign(client, target.campaign.external_id)
    match target.kind:
        case TargetKind.CAMPAIGN:
            ad_sets = list_campaign_ad_sets(client, target.external_id) if definition.starts_delivery else []
            return Snapshot([campaign], ad_sets, read_started_at)
        case TargetKind.AD_SET:
            return Snapshot([campaign], [fetch_ad_set(client, target.external_id)], read_started_at)


def fetch_target_snapshot(client: GraphClient, target: Target) -> MetaSnapshot:
    """Read only the changed object."""
    read_started_at = get_now()
    match target.kind:
        case TargetKind.CAMPAIGN:
            return MetaSnapshot([fetch_campaign(client, target.external_id)], [], read_started_at)
        case TargetKind.AD_SET:
            return MetaSnapshot([], [fetch_ad_set(client, target.external_id)], read_started_at)

"""The values in Meta that a proposal was based on.

Meta does not advance updated_time when a budget or spend cap changes, so a baseline holds the values themselves.
It maps each object's Meta id to {"object_type", "name", "values"}.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from countersign.campaigns.models import EDITABLE_STATUSES, AdSet, Campaign
from countersign.core.database import JsonObject
from countersign.meta_api.objects import PlatformAdSet, PlatformCampaign
from countersign.proposals.models import Proposal, ProposalType

CampaignValues = Campaign | PlatformCampaign
AdSetValues = AdSet | PlatformAdSet

RELATED_OBJECT_FIELDS = ("status", "daily_budget_minor", "lifetime_budget_minor")
TARGET_AD_SET_FIELDS = (*RELATED_OBJECT_FIELDS, "updated_at")
TARGET_CAMPAIGN_FIELDS = (*RELATED_OBJECT_FIELDS, "spend_cap_minor", "updated_at")


@dataclass(frozen=True)
class Target:
    """What a proposal changes: ad_set if it is set, otherwise campaign."""

    type: ProposalType
    campaign: Campaign
    ad_set: AdSet | None

    @property
    def external_id(self) -> str:
        return (self.ad_set or self.campaign).external_id

    @property
    def is_campaign_resume(self) -> bool:
        return self.type == ProposalType.RESUME and self.ad_set is None


@dataclass(frozen=True)
class Snapshot:
    """A campaign and some of its ad sets, from a live read or from the cache."""

    campaign: CampaignValues
    ad_sets: Sequence[AdSetValues]
    read_started_at: datetime

    def get_object(self, external_id: str) -> CampaignValues | AdSetValues:
        objects: list[CampaignValues | AdSetValues] = [self.campaign, *self.ad_sets]
        return next(item for item in objects if item.external_id == external_id)


def get_target(proposal: Proposal) -> Target:
    if proposal.campaign is None:
        raise ValueError(f"proposal_id={proposal.id} has type={proposal.type}, which has no target")
    return Target(proposal.type, proposal.campaign, proposal.ad_set)


def get_cached_snapshot(campaign: Campaign) -> Snapshot:
    read_started_at = min(item.synced_at for item in (campaign, *campaign.ad_sets))
    return Snapshot(campaign, campaign.ad_sets, read_started_at)


def build_baseline(target: Target, snapshot: Snapshot) -> JsonObject:
    if target.ad_set:
        ad_set_entry = describe_object("ad_set", snapshot.get_object(target.external_id), TARGET_AD_SET_FIELDS)
        return ad_set_entry | describe_object("campaign", snapshot.campaign, RELATED_OBJECT_FIELDS)

    baseline = describe_object("campaign", snapshot.campaign, TARGET_CAMPAIGN_FIELDS)
    if target.is_campaign_resume:
        # A resume starts the spending of these ad sets.
        for ad_set in snapshot.ad_sets:
            if ad_set.status in EDITABLE_STATUSES:
                baseline |= describe_object("ad_set", ad_set, RELATED_OBJECT_FIELDS)
    return baseline


def describe_object(object_type: str, item: CampaignValues | AdSetValues, field_names: Sequence[str]) -> JsonObject:
    values = {name: getattr(item, name) for name in field_names}
    if "updated_at" in values:
        values["updated_at"] = item.updated_at.astimezone(UTC).isoformat()
    return {item.external_id: {"object_type": object_type, "name": item.name, "values": values}}


def find_differences(baseline: JsonObject, current: JsonObject) -> list[JsonObject]:
    """List each value that differs. An ad set that is on one side only has None for its values on the other."""
    differences = []
    for external_id, entry in (baseline | current).items():
        old_values = baseline.get(external_id, {}).get("values", {})
        new_values = current.get(external_id, {}).get("values", {})
        differences += [
            {
                "external_id": external_id,
                "object_type": entry["object_type"],
                "object_name": entry["name"],
                "field": name,
                "before": old_values.get(name),
                "after": new_values.get(name),
            }
            for name in entry["values"]
            if old_values.get(name) != new_values.get(name)
        ]
    return differences


def has_values(item: CampaignValues | AdSetValues, values: JsonObject) -> bool:
    """Return whether item has the before or after values of a change."""
    return all(getattr(item, name) == value for name, value in values.items())

"""The ad object that a change applies to. Only this module derives it from a row's campaign and ad set."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from countersign.campaigns.models import AdSet, Campaign
from countersign.core.errors import NotFoundError


class TargetKind(StrEnum):
    CAMPAIGN = "campaign"
    AD_SET = "ad_set"


@dataclass(frozen=True)
class Target:
    kind: TargetKind
    ad_object: Campaign | AdSet
    # ad_object itself, or the campaign that contains it.
    campaign: Campaign

    @property
    def external_id(self) -> str:
        return self.ad_object.external_id


@dataclass(frozen=True)
class TargetIds:
    """A target as a request names it."""

    campaign_id: UUID
    ad_set_id: UUID | None = None


class TargetedRow(Protocol):
    """A proposal, a draft, or a change that was read from Meta. A plan has no campaign."""

    @property
    def campaign(self) -> Campaign | None: ...

    @property
    def ad_set(self) -> AdSet | None: ...


def build_campaign_target(campaign: Campaign) -> Target:
    return Target(TargetKind.CAMPAIGN, campaign, campaign)


def build_ad_set_target(campaign: Campaign, ad_set: AdSet) -> Target:
    return Target(TargetKind.AD_SET, ad_set, campaign)


def find_target(row: TargetedRow) -> Target | None:
    """Return None for a plan."""
    if row.campaign is None:
        return None
    if row.ad_set is None:
        return build_campaign_target(row.campaign)
    return build_ad_set_target(row.campaign, row.ad_set)


def get_target(row: TargetedRow) -> Target:
    target = find_target(row)
    if target is None:
        raise ValueError(f"{type(row).__name__} has campaign=None, so it has no target")
    return target


def get_target_ids(target: Target) -> TargetIds:
    match target.kind:
        case TargetKind.CAMPAIGN:
            return TargetIds(target.campaign.id)
        case TargetKind.AD_SET:
            return TargetIds(target.campaign.id, target.ad_object.id)


def has_target_ids(row: TargetedRow, target_ids: TargetIds) -> bool:
    target = find_target(row)
    return target is not None and get_target_ids(target) == target_ids


def resolve_target(campaign: Campaign, target_ids: TargetIds) -> Target:
    """campaign is the row of target_ids.campaign_id, to which the caller has checked access."""
    if target_ids.ad_set_id is None:
        return build_campaign_target(campaign)
    for ad_set in campaign.ad_sets:
        if ad_set.id == target_ids.ad_set_id:
            return build_ad_set_target(campaign, ad_set)
    raise NotFoundError(f"AdSet id={target_ids.ad_set_id} was not found in campaign_id={campaign.id}")

"""Campaigns as one member sees them: the cached rows combined with the proposal rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from countersign.campaigns.models import Ad, AdSet, Campaign, ObjectStatus, build_ads_manager_url
from countersign.campaigns.queries import list_campaign_ads, sum_ad_set_budgets
from countersign.metrics.definitions import Totals
from countersign.metrics.models import CampaignPeriodMetrics
from countersign.organizations.models import Membership
from countersign.proposals.changes.options import ChangeOptions, get_change_options
from countersign.proposals.changes.spend_floor import load_spend_floors
from countersign.proposals.queries import map_open_proposal_ids
from countersign.proposals.targets import build_ad_set_target, build_campaign_target


class BudgetOwner(StrEnum):
    CAMPAIGN = "campaign"
    AD_SETS = "ad_sets"


@dataclass(frozen=True)
class CampaignView:
    row: Campaign
    budget_owner: BudgetOwner | None
    ad_sets_daily_budget_minor: int | None
    open_proposal_ids: list[UUID]


@dataclass(frozen=True)
class CampaignListView(CampaignView):
    metrics: Totals | None


@dataclass(frozen=True)
class AdSetView(ChangeOptions):
    row: AdSet


@dataclass(frozen=True)
class CampaignDetailView(CampaignView, ChangeOptions):
    ad_sets: list[AdSetView]
    ads: list[Ad]
    ads_manager_url: str


def build_campaign_views(campaigns: Sequence[Campaign]) -> list[CampaignView]:
    campaign_ids = [campaign.id for campaign in campaigns]
    ad_set_budgets = sum_ad_set_budgets(campaign_ids)
    open_proposal_ids = map_open_proposal_ids(campaign_ids)
    return [
        CampaignView(
            row=campaign,
            budget_owner=get_budget_owner(campaign, has_ad_set_budgets=campaign.id in ad_set_budgets),
            ad_sets_daily_budget_minor=ad_set_budgets.get(campaign.id),
            open_proposal_ids=open_proposal_ids.get(campaign.id, []),
        )
        for campaign in campaigns
    ]


def build_campaign_list_views(rollups: Sequence[CampaignPeriodMetrics]) -> list[CampaignListView]:
    views = build_campaign_views([rollup.campaign for rollup in rollups])
    return [CampaignListView(**vars(view), metrics=row.synced_totals) for view, row in zip(views, rollups, strict=True)]


def build_campaign_detail_view(campaign: Campaign, viewer: Membership) -> CampaignDetailView:
    [view] = build_campaign_views([campaign])
    spend_floors = load_spend_floors(campaign)
    return CampaignDetailView(
        **vars(view),
        **vars(get_change_options(viewer, build_campaign_target(campaign))),
        ad_sets=[
            AdSetView(
                row=ad_set,
                **vars(
                    get_change_options(
                        viewer, build_ad_set_target(campaign, ad_set), spend_floors.get(ad_set.external_id)
                    )
                ),
            )
            for ad_set in campaign.ad_sets
            if is_listed(ad_set, campaign)
        ],
        ads=[ad for ad in list_campaign_ads(campaign.id) if is_listed(ad, campaign)],
        ads_manager_url=build_ads_manager_url(campaign.account, campaign.external_id),
    )


def is_listed(child: AdSet | Ad, campaign: Campaign) -> bool:
    """Deleted ad sets and ads appear only as the history of a deleted campaign."""
    return child.effective_status != ObjectStatus.DELETED or campaign.status == ObjectStatus.DELETED


def get_budget_owner(campaign: Campaign, *, has_ad_set_budgets: bool) -> BudgetOwner | None:
    if campaign.daily_budget_minor or campaign.lifetime_budget_minor:
        return BudgetOwner.CAMPAIGN
    return BudgetOwner.AD_SETS if has_ad_set_budgets else None

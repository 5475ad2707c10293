"""Campaigns as one member sees them: the cached rows combined with the proposal rules."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from uuid import UUID

from countersign.campaigns.delivery import Delivery, DeliveryStatus
from countersign.campaigns.models import Ad, AdSet, Campaign, ObjectStatus, build_ads_manager_url
from countersign.campaigns.queries import list_campaign_ads, sum_ad_set_budgets
from countersign.metrics.definitions import Totals
from countersign.metrics.deliveries import load_delivery_resolver
from countersign.metrics.models import CampaignPeriodMetrics
from countersign.organizations.models import Membership
from countersign.proposals.changes.options import ChangeOptions, get_change_options
from countersign.proposals.changes.registry import stops_delivery
from countersign.proposals.changes.spend_floor import load_spend_floors
from countersign.proposals.queries import map_open_proposal_ids
from countersign.proposals.targets import build_ad_set_target, build_campaign_target


class BudgetOwner(StrEnum):
    CAMPAIGN = "campaign"
    AD_SETS = "ad_sets"


@dataclass(frozen=True)
class DeliveryView:
    delivery: Delivery

    @property
    def delivery_status(self) -> DeliveryStatus:
        return self.delivery.status

    @property
    def delivery_cause(self) -> Delivery | None:
        return self.delivery.cause


@dataclass(frozen=True)
class CampaignIndexView(DeliveryView):
    id: UUID
    name: str
    status: str
    ad_account_id: UUID


@dataclass(frozen=True)
class CampaignView(DeliveryView):
    row: Campaign
    budget_owner: BudgetOwner | None
    ad_sets_daily_budget_minor: int | None
    open_proposal_ids: list[UUID]


@dataclass(frozen=True)
class CampaignListView(CampaignView):
    metrics: Totals | None
    has_unreadable_rows: bool


@dataclass(frozen=True)
class AdSetView(DeliveryView, ChangeOptions):
    row: AdSet


@dataclass(frozen=True)
class AdView(DeliveryView):
    row: Ad


@dataclass(frozen=True)
class CampaignDetailView(CampaignView, ChangeOptions):
    ad_sets: list[AdSetView]
    ads: list[AdView]
    ads_manager_url: str


def build_campaign_views(deliveries: Mapping[Campaign, Delivery]) -> list[CampaignView]:
    campaign_ids = [campaign.id for campaign in deliveries]
    ad_set_budgets = sum_ad_set_budgets(campaign_ids)
    open_proposal_ids = map_open_proposal_ids(campaign_ids)
    return [
        CampaignView(
            row=campaign,
            delivery=delivery,
            budget_owner=get_budget_owner(campaign, has_ad_set_budgets=campaign.id in ad_set_budgets),
            ad_sets_daily_budget_minor=ad_set_budgets.get(campaign.id),
            open_proposal_ids=open_proposal_ids.get(campaign.id, []),
        )
        for campaign, delivery in deliveries.items()
    ]


def build_campaign_list_views(rollups: Sequence[CampaignPeriodMetrics]) -> list[CampaignListView]:
    views = build_campaign_views({rollup.campaign: rollup.delivery for rollup in rollups})
    return [
        CampaignListView(**vars(view), metrics=row.synced_totals, has_unreadable_rows=row.has_unreadable_rows)
        for view, row in zip(views, rollups, strict=True)
    ]


def build_campaign_detail_view(campaign: Campaign, viewer: Membership) -> CampaignDetailView:
    resolver = load_delivery_resolver([campaign])
    [view] = build_campaign_views({campaign: resolver.resolve_campaign(campaign)})
    ad_sets = {ad_set.id: ad_set for ad_set in campaign.ad_sets}
    spend_floors = load_spend_floors(campaign)
    return CampaignDetailView(
        **vars(view),
        **vars(omit_needless_pause(get_change_options(viewer, build_campaign_target(campaign)), view.delivery)),
        ad_sets=[
            build_ad_set_view(campaign, ad_set, delivery, spend_floors.get(ad_set.external_id), viewer)
            for ad_set, delivery in resolver.resolve_ad_sets(campaign).items()
            if is_listed(ad_set, campaign)
        ],
        ads=[
            AdView(row=ad, delivery=resolver.resolve_ad(campaign, ad_sets[ad.ad_set_id], ad))
            for ad in list_campaign_ads(campaign.id)
            # A sync can commit an ad set and its ads between the two queries.
            if ad.ad_set_id in ad_sets and is_listed(ad, campaign)
        ],
        ads_manager_url=build_ads_manager_url(campaign.account, campaign.external_id),
    )


def build_ad_set_view(
    campaign: Campaign, ad_set: AdSet, delivery: Delivery, spend_floor_minor: int | None, viewer: Membership
) -> AdSetView:
    options = get_change_options(viewer, build_ad_set_target(campaign, ad_set), spend_floor_minor)
    return AdSetView(row=ad_set, delivery=delivery, **vars(omit_needless_pause(options, delivery)))


def omit_needless_pause(options: ChangeOptions, delivery: Delivery) -> ChangeOptions:
    """A pause of a completed target is not offered, although a proposal of one is accepted."""
    if delivery is not Delivery.COMPLETED:
        return options
    return replace(
        options, allowed_actions=[action for action in options.allowed_actions if not stops_delivery(action)]
    )


def is_listed(child: AdSet | Ad, campaign: Campaign) -> bool:
    """Deleted ad sets and ads appear only as the history of a deleted campaign."""
    return child.effective_status != ObjectStatus.DELETED or campaign.status == ObjectStatus.DELETED


def get_budget_owner(campaign: Campaign, *, has_ad_set_budgets: bool) -> BudgetOwner | None:
    if campaign.daily_budget_minor or campaign.lifetime_budget_minor:
        return BudgetOwner.CAMPAIGN
    return BudgetOwner.AD_SETS if has_ad_set_budgets else None

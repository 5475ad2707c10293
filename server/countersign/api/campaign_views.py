"""Campaigns as one member sees them: the cached rows combined with the proposal rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.links import build_ads_manager_url
from countersign.campaigns.models import EDITABLE_STATUSES, Ad, AdSet, Campaign, ObjectStatus
from countersign.campaigns.queries import list_campaign_ads, sum_ad_set_budgets
from countersign.core.database import ANY_ID, db
from countersign.core.runtime import get_now
from countersign.metrics.models import CampaignPeriodMetrics
from countersign.metrics.totals import Totals
from countersign.organizations.models import Membership
from countersign.proposals.change_rules import BudgetLimits, get_budget_limits, list_allowed_changes
from countersign.proposals.models import IS_OPEN, Proposal, ProposalType

SELECT_OPEN_PROPOSAL_IDS = (
    select(Proposal.campaign_id, Proposal.id)
    .where(IS_OPEN, Proposal.expires_at >= bindparam("now"), Proposal.campaign_id == ANY_ID)
    .order_by(Proposal.expires_at)
)


class BudgetOwner(StrEnum):
    CAMPAIGN = "campaign"
    AD_SETS = "ad_sets"


class BudgetReadOnlyReason(StrEnum):
    LIFETIME_BUDGET = "lifetime_budget"
    OWNED_BY_AD_SETS = "owned_by_ad_sets"
    OWNED_BY_CAMPAIGN = "owned_by_campaign"
    ARCHIVED_OR_DELETED = "archived_or_deleted"
    UNLISTED_CURRENCY = "unlisted_currency"
    ACCOUNT_UNREADABLE = "account_unreadable"
    PERMISSION_DENIED = "permission_denied"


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
class ChangeOptions:
    allowed_actions: list[ProposalType]
    budget_limits: BudgetLimits | None
    budget_read_only_reason: BudgetReadOnlyReason | None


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
    open_proposal_ids = _map_open_proposal_ids(campaign_ids)
    return [
        CampaignView(
            row=campaign,
            budget_owner=_get_budget_owner(campaign, has_ad_set_budgets=campaign.id in ad_set_budgets),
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
    account = campaign.account
    return CampaignDetailView(
        **vars(view),
        **vars(_get_change_options(viewer, account, campaign)),
        ad_sets=[
            AdSetView(row=ad_set, **vars(_get_change_options(viewer, account, ad_set)))
            for ad_set in campaign.ad_sets
            if _is_listed(ad_set, campaign)
        ],
        ads=[ad for ad in list_campaign_ads(campaign.id) if _is_listed(ad, campaign)],
        ads_manager_url=build_ads_manager_url(account, campaign.external_id),
    )


def _is_listed(child: AdSet | Ad, campaign: Campaign) -> bool:
    """Deleted ad sets and ads appear only as the history of a deleted campaign."""
    return child.effective_status != ObjectStatus.DELETED or campaign.status == ObjectStatus.DELETED


def _map_open_proposal_ids(campaign_ids: Sequence[UUID]) -> dict[UUID | None, list[UUID]]:
    rows = db.session.execute(SELECT_OPEN_PROPOSAL_IDS, {"ids": list(campaign_ids), "now": get_now()})
    proposal_ids: dict[UUID | None, list[UUID]] = {}
    for campaign_id, proposal_id in rows:
        proposal_ids.setdefault(campaign_id, []).append(proposal_id)
    return proposal_ids


def _get_budget_owner(campaign: Campaign, *, has_ad_set_budgets: bool) -> BudgetOwner | None:
    if campaign.daily_budget_minor or campaign.lifetime_budget_minor:
        return BudgetOwner.CAMPAIGN
    return BudgetOwner.AD_SETS if has_ad_set_budgets else None


def _get_change_options(viewer: Membership, account: AdAccount, item: Campaign | AdSet) -> ChangeOptions:
    actions = list_allowed_changes(viewer, account, item)
    if item.daily_budget_minor and ProposalType.SET_DAILY_BUDGET in actions:
        return ChangeOptions(actions, get_budget_limits(viewer, account, item.daily_budget_minor), None)
    return ChangeOptions(actions, None, _get_read_only_reason(account, item))


def _get_read_only_reason(account: AdAccount, item: Campaign | AdSet) -> BudgetReadOnlyReason:
    if item.status not in EDITABLE_STATUSES or item.effective_status in (ObjectStatus.ARCHIVED, ObjectStatus.DELETED):
        return BudgetReadOnlyReason.ARCHIVED_OR_DELETED
    if item.lifetime_budget_minor:
        return BudgetReadOnlyReason.LIFETIME_BUDGET
    if not item.daily_budget_minor:
        is_campaign = isinstance(item, Campaign)
        return BudgetReadOnlyReason.OWNED_BY_AD_SETS if is_campaign else BudgetReadOnlyReason.OWNED_BY_CAMPAIGN
    if account.currency_offset is None:
        return BudgetReadOnlyReason.UNLISTED_CURRENCY
    return BudgetReadOnlyReason.PERMISSION_DENIED if account.readable else BudgetReadOnlyReason.ACCOUNT_UNREADABLE

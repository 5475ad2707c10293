"""Campaigns, read from the cache."""

from typing import Any
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.schemas.base import OrgQuerySchema, PageQuerySchema
from countersign.api.schemas.campaigns import (
    CampaignDetailSchema,
    CampaignIndexSchema,
    CampaignPageSchema,
    CampaignQuerySchema,
)
from countersign.api.schemas.proposals import ProposalPageSchema
from countersign.campaigns.models import Campaign
from countersign.campaigns.queries import list_campaign_index
from countersign.core.pagination import Page
from countersign.metrics.campaign_list import CampaignListQuery, list_campaign_metrics
from countersign.metrics.deliveries import commit_stale_deliveries
from countersign.metrics.rollups import commit_overdue_rollups
from countersign.organizations.access import get_accessible_resource
from countersign.proposals.campaign_history import list_decided_proposals
from countersign.proposals.campaign_views import (
    CampaignDetailView,
    CampaignIndexView,
    CampaignListView,
    build_campaign_detail_view,
    build_campaign_list_views,
)
from countersign.proposals.expiry import commit_due_expiries
from countersign.proposals.views import ProposalView, build_views

blueprint = create_blueprint("campaigns")


@blueprint.get("/campaigns")
@blueprint.arguments(CampaignQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CampaignPageSchema)
def get_campaigns(org_id: UUID, cursor: str | None, limit: int, **query: Any) -> Page[CampaignListView]:
    """List the campaigns in the member's scope, with their totals for a period"""
    membership = get_request_membership(org_id)
    commit_overdue_rollups(org_id)
    commit_stale_deliveries(org_id)
    page = list_campaign_metrics(membership, CampaignListQuery(**query), cursor, limit)
    return Page(build_campaign_list_views(page.items), page.next_cursor)


@blueprint.get("/campaigns/index")
@blueprint.arguments(OrgQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CampaignIndexSchema)
def get_campaign_index(org_id: UUID) -> dict[str, Any]:
    """List the id and name of every campaign in the member's scope, without pagination"""
    membership = get_request_membership(org_id)
    commit_stale_deliveries(org_id)
    return {"items": [CampaignIndexView(**row._asdict()) for row in list_campaign_index(membership)]}


@blueprint.get("/campaigns/<uuid:campaign_id>")
@blueprint.response(200, CampaignDetailSchema)
def get_campaign(campaign_id: UUID) -> CampaignDetailView:
    """Get a campaign with its ad sets, ads and the changes that the member may propose"""
    campaign, membership = get_accessible_resource(get_request_user().id, Campaign, campaign_id)
    return build_campaign_detail_view(campaign, membership)


@blueprint.get("/campaigns/<uuid:campaign_id>/history")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ProposalPageSchema)
def get_campaign_history(campaign_id: UUID, cursor: str | None, limit: int) -> Page[ProposalView]:
    """List a campaign's decided proposals, latest first"""
    campaign, membership = get_accessible_resource(get_request_user().id, Campaign, campaign_id)
    commit_due_expiries(campaign.org_id)
    page = list_decided_proposals(campaign, cursor, limit)
    return Page(build_views(page.items, membership), page.next_cursor)

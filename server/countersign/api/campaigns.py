"""Campaigns, read from the cache."""

from typing import Any
from uuid import UUID

from countersign.api.authentication import get_request_membership, get_request_user
from countersign.api.blueprint import create_blueprint
from countersign.api.campaign_views import (
    CampaignDetailView,
    CampaignView,
    build_campaign_detail_view,
    build_campaign_views,
)
from countersign.api.schemas.campaigns import CampaignDetailSchema, CampaignPageSchema, CampaignQuerySchema
from countersign.campaigns.models import Campaign
from countersign.campaigns.queries import list_campaigns
from countersign.core.pagination import Page
from countersign.organizations.access import get_accessible_resource

blueprint = create_blueprint("campaigns")


@blueprint.get("/campaigns")
@blueprint.arguments(CampaignQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CampaignPageSchema)
def get_campaigns(org_id: UUID, **query: Any) -> Page[CampaignView]:
    """List the campaigns in the member's scope"""
    page = list_campaigns(get_request_membership(org_id), **query)
    return Page(build_campaign_views(page.items), page.next_cursor)


@blueprint.get("/campaigns/<uuid:campaign_id>")
@blueprint.response(200, CampaignDetailSchema)
def get_campaign(campaign_id: UUID) -> CampaignDetailView:
    """Get a campaign with its ad sets, ads and the changes that the member may propose"""
    campaign, membership = get_accessible_resource(get_request_user().id, Campaign, campaign_id)
    return build_campaign_detail_view(campaign, membership)

"""Impact checks of applied changes."""

from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_user
from countersign.api.schemas.base import PageQuerySchema
from countersign.api.schemas.impact import ChangeImpactPageSchema
from countersign.campaigns.models import Campaign
from countersign.core.pagination import Page
from countersign.impact.queries import ChangeImpact, list_change_impacts
from countersign.organizations.access import get_accessible_resource
from countersign.proposals.models import Proposal

blueprint = create_blueprint("impact")


@blueprint.get("/campaigns/<uuid:campaign_id>/impact")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChangeImpactPageSchema)
def get_campaign_impact(campaign_id: UUID, cursor: str | None, limit: int) -> Page[ChangeImpact]:
    """List a campaign's applied changes with their impact checks, latest first"""
    get_accessible_resource(get_request_user().id, Campaign, campaign_id)
    return list_change_impacts(Proposal.campaign_id == campaign_id, cursor, limit)


@blueprint.get("/proposals/<uuid:proposal_id>/impact")
@blueprint.response(200, ChangeImpactPageSchema)
def get_proposal_impact(proposal_id: UUID) -> Page[ChangeImpact]:
    """List a proposal's impact checks. The list is empty for a plan and for a change that is not applied"""
    get_accessible_resource(get_request_user().id, Proposal, proposal_id)
    return list_change_impacts(Proposal.id == proposal_id, cursor=None, limit=1)

"""External changes, reverts and monthly budgets."""

from typing import Any
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.proposals import respond_with_proposal
from countersign.api.schemas.oversight import (
    CampaignProjectionQuerySchema,
    ChangeProjectionPageSchema,
    ExternalChangePageSchema,
    ExternalChangeQuerySchema,
    MonthlyBudgetPageSchema,
    MonthlyBudgetQuerySchema,
    ProposalProjectionQuerySchema,
    RelatedChangesSchema,
)
from countersign.api.schemas.proposal_requests import ChangeRequestSchema
from countersign.api.schemas.proposals import ProposalDetailSchema
from countersign.campaigns.models import Campaign
from countersign.core.pagination import Page
from countersign.external_changes.models import ExternalChange
from countersign.external_changes.queries import ExternalChangePage, commit_acknowledgement, list_external_changes
from countersign.external_changes.related_changes import RelatedChanges, load_related_changes
from countersign.external_changes.reverts import commit_revert_proposal
from countersign.findings.budget_overruns import commit_stale_projections
from countersign.monthly_budgets.active_budgets import SpendChange
from countersign.monthly_budgets.budgets import list_scope_budgets
from countersign.monthly_budgets.models import MonthlyBudget
from countersign.organizations.access import get_accessible_resource
from countersign.proposals.creation import ChangeRequest
from countersign.proposals.models import Proposal
from countersign.proposals.projections import ChangeProjection, project_change, project_proposals
from countersign.proposals.targets import TargetIds, resolve_target
from countersign.proposals.views import ProposalDetailView

blueprint = create_blueprint("oversight")


@blueprint.get("/external-changes")
@blueprint.arguments(ExternalChangeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ExternalChangePageSchema)
def get_external_changes(org_id: UUID, **query: Any) -> ExternalChangePage:
    """List the changes in the member's scope that no proposal explains, latest first"""
    return list_external_changes(get_request_membership(org_id), **query)


@blueprint.post("/external-changes/<uuid:change_id>/acknowledge")
@blueprint.response(204)
def post_acknowledgement(change_id: UUID) -> None:
    """Mark an external change as reviewed for the whole team"""
    commit_acknowledgement(get_request_user().id, change_id)


@blueprint.post("/external-changes/<uuid:change_id>/revert")
@blueprint.arguments(ChangeRequestSchema)
@blueprint.response(201, ProposalDetailSchema)
def post_external_change_revert(request: ChangeRequest, change_id: UUID) -> ProposalDetailView:
    """Propose a change, linked to the external change that it reverts"""
    return respond_with_proposal(commit_revert_proposal(get_request_user().id, ExternalChange, change_id, request))


@blueprint.post("/proposals/<uuid:proposal_id>/revert")
@blueprint.arguments(ChangeRequestSchema)
@blueprint.response(201, ProposalDetailSchema)
def post_proposal_revert(request: ChangeRequest, proposal_id: UUID) -> ProposalDetailView:
    """Propose a change, linked to the applied proposal that it reverts"""
    return respond_with_proposal(commit_revert_proposal(get_request_user().id, Proposal, proposal_id, request))


@blueprint.get("/proposals/<uuid:proposal_id>/related-changes")
@blueprint.response(200, RelatedChangesSchema)
def get_related_changes(proposal_id: UUID) -> RelatedChanges:
    """Read a proposal's revert, the change that it reverts, and the changes that made it out of date"""
    return load_related_changes(*get_accessible_resource(get_request_user().id, Proposal, proposal_id))


@blueprint.get("/monthly-budgets")
@blueprint.arguments(MonthlyBudgetQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, MonthlyBudgetPageSchema)
def get_monthly_budgets(org_id: UUID, cursor: str | None, limit: int) -> Page[MonthlyBudget]:
    """List the monthly budgets in the member's scope, by descending ratio of projection to budget"""
    membership = get_request_membership(org_id)
    commit_stale_projections(org_id)
    return list_scope_budgets(membership, cursor, limit)


@blueprint.get("/budget-projections")
@blueprint.arguments(ProposalProjectionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChangeProjectionPageSchema)
def get_proposal_projections(org_id: UUID, proposal_ids: list[UUID]) -> Page[ChangeProjection]:
    """Project month-end spend before and after open proposals, for each of their accounts with a monthly budget"""
    return Page(project_proposals(get_request_membership(org_id), proposal_ids))


@blueprint.get("/campaigns/<uuid:campaign_id>/budget-projection")
@blueprint.arguments(CampaignProjectionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChangeProjectionPageSchema)
def get_campaign_projection(campaign_id: UUID, ad_set_id: UUID | None, **after: Any) -> Page[ChangeProjection]:
    """Project month-end spend before and after a new status or daily budget. Empty without a monthly budget"""
    campaign, _ = get_accessible_resource(get_request_user().id, Campaign, campaign_id)
    return Page(project_change(resolve_target(campaign, TargetIds(campaign_id, ad_set_id)), SpendChange(**after)))

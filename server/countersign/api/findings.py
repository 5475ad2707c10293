"""Findings and fired alerts."""

from typing import Any
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.schemas.findings import FindingPageSchema, FindingQuerySchema, SuppressionRequestSchema
from countersign.findings.queries import FindingPage, list_findings
from countersign.findings.suppression import commit_suppression, commit_unsuppression
from countersign.metrics.deliveries import commit_stale_deliveries

blueprint = create_blueprint("findings")


@blueprint.get("/findings")
@blueprint.arguments(FindingQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, FindingPageSchema)
def get_findings(org_id: UUID, **query: Any) -> FindingPage:
    """List the open findings and alerts in the member's scope, most urgent first"""
    membership = get_request_membership(org_id)
    commit_stale_deliveries(org_id)
    return list_findings(membership, **query)


@blueprint.post("/findings/<uuid:finding_id>/suppress")
@blueprint.arguments(SuppressionRequestSchema, as_kwargs=True)
@blueprint.response(204)
def post_suppression(finding_id: UUID, day_count: int) -> None:
    """Hide a finding from the whole team for dayCount days"""
    commit_suppression(get_request_user().id, finding_id, day_count)


@blueprint.post("/findings/<uuid:finding_id>/unsuppress")
@blueprint.response(204)
def post_unsuppression(finding_id: UUID) -> None:
    """End a finding's suppression"""
    commit_unsuppression(get_request_user().id, finding_id)

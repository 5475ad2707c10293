from uuid import UUID

from countersign.api.authentication import (
    create_blueprint,
    get_request_membership,
    get_request_session,
    get_request_user,
)
from countersign.api.schemas.base import OrgQuerySchema
from countersign.api.schemas.batches import (
    BatchPageSchema,
    BatchRequestSchema,
    BatchSchema,
    BatchSelectionSchema,
    BatchSummarySchema,
)
from countersign.core.pagination import Page
from countersign.device_confirmation import require_confirmation_to_decide
from countersign.metrics.rollups import commit_overdue_rollups
from countersign.organizations.models import Permission
from countersign.proposals.batches.creation import commit_batch_start
from countersign.proposals.batches.models import BatchAction
from countersign.proposals.batches.queries import list_recent_batches
from countersign.proposals.batches.summary import BatchSummary, build_summary
from countersign.proposals.batches.views import BatchView, build_batch_view, get_own_batch
from countersign.proposals.expiry import commit_due_expiries

blueprint = create_blueprint("batches")


@blueprint.post("/batches/summary")
@blueprint.arguments(BatchSelectionSchema, as_kwargs=True)
@blueprint.response(200, BatchSummarySchema)
def post_batch_summary(org_id: UUID, action: BatchAction, proposal_ids: list[UUID]) -> BatchSummary:
    """Describe what a batch would do, in execution order. It approves and applies nothing."""
    membership = get_request_membership(org_id)
    commit_due_expiries(org_id)
    commit_overdue_rollups(org_id)
    return build_summary(membership, action, proposal_ids)


@blueprint.post("/batches")
@blueprint.arguments(BatchRequestSchema, as_kwargs=True)
@blueprint.response(201, BatchSchema)
def post_batch(
    batch_id: UUID, org_id: UUID, action: BatchAction, proposal_ids: list[UUID], skipped_proposal_ids: list[UUID]
) -> BatchView:
    """Approve the proposals now, or apply them in the worker. A repeated request returns the stored batch."""
    membership = get_request_membership(org_id)
    counted_ids = [proposal_id for proposal_id in proposal_ids if proposal_id not in skipped_proposal_ids]
    require_confirmation_to_decide(get_request_session(), Permission(action), counted_ids)
    commit_due_expiries(org_id)
    commit_batch_start(membership, batch_id, action, proposal_ids, skipped_proposal_ids)
    return respond_with_batch(batch_id)


@blueprint.get("/batches")
@blueprint.arguments(OrgQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, BatchPageSchema)
def get_batches(org_id: UUID) -> Page[BatchView]:
    """List the user's own latest batches of the last hour."""
    membership = get_request_membership(org_id)
    return Page([build_batch_view(batch, membership) for batch in list_recent_batches(membership)])


@blueprint.get("/batches/<uuid:batch_id>")
@blueprint.response(200, BatchSchema)
def get_batch(batch_id: UUID) -> BatchView:
    """Read the progress and the result of each item. Only the requester can read a batch."""
    return respond_with_batch(batch_id)


def respond_with_batch(batch_id: UUID) -> BatchView:
    batch, membership = get_own_batch(get_request_user().id, batch_id)
    commit_overdue_rollups(batch.org_id)
    return build_batch_view(batch, membership)

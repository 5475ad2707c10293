"""An applier's permission for the assistant to apply one approved proposal that it drafted."""

from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission
from countersign.proposals.apply.write_check import require_write_authorization
from countersign.proposals.expiry import commit_due_expiry
from countersign.proposals.models import Proposal, ProposalEvent, ProposalSource, ProposalState
from countersign.proposals.states import lock_proposal, record_proposal_event, require_state


class NotAssistantProposalError(ApiError):
    status_code, code = 409, "not_assistant_proposal"


def commit_assistant_permission(user_id: UUID, proposal_id: UUID) -> None:
    """Record the permission. No task acts on it later: the caller applies the proposal in the same request."""
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPLY)
    if proposal.source != ProposalSource.ASSISTANT:
        raise NotAssistantProposalError(f"proposal_id={proposal_id} has source={proposal.source}")
    commit_due_expiry(proposal)
    require_state(lock_proposal(proposal_id), ProposalState.APPROVED)
    require_write_authorization(proposal, user_id)
    proposal.assistant_apply_allowed = True
    record_proposal_event(proposal, ProposalEvent.ASSISTANT_APPLY_ALLOWED, user_id)
    db.session.commit()

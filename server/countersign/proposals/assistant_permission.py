"""An applier's permission for the assistant to apply one approved proposal that it drafted."""

from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission
from countersign.proposals.apply_attempts import require_write_authorization
from countersign.proposals.models import Proposal, ProposalSource, ProposalState
from countersign.proposals.states import lock_proposal, record_proposal_event, require_state


class NotAssistantProposalError(ApiError):
    status_code, code = 409, "not_assistant_proposal"


def allow_assistant_apply(user_id: UUID, proposal_id: UUID) -> None:
    """Record the permission. No task acts on it later: the caller applies the proposal in the same request."""
    _, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPLY)
    proposal = lock_proposal(proposal_id)
    if proposal.source != ProposalSource.ASSISTANT:
        raise NotAssistantProposalError(f"proposal_id={proposal_id} has source={proposal.source}")
    require_state(proposal, ProposalState.APPROVED)
    require_write_authorization(proposal, user_id)
    proposal.assistant_apply_allowed = True
    record_proposal_event(proposal, "assistant_apply_allowed", user_id)
    db.session.commit()

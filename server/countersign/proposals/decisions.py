"""Approval, rejection and withdrawal. None of them contacts Meta."""

from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import PermissionDeniedError
from countersign.core.runtime import get_now
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission
from countersign.proposals.authorization import can_approve
from countersign.proposals.errors import SelfApprovalError
from countersign.proposals.models import OPEN_STATES, Proposal, ProposalState
from countersign.proposals.states import lock_proposal, require_state, transition_proposal


def approve_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPROVE)
    if not can_approve(membership, proposal):
        raise SelfApprovalError(f"role={membership.role} may not approve its own proposal_id={proposal_id}")
    require_state(lock_proposal(proposal_id), ProposalState.WAITING)
    return commit_decision(proposal, ProposalState.APPROVED, user_id)


def reject_proposal(user_id: UUID, proposal_id: UUID, note: str) -> Proposal:
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPROVE)
    require_state(lock_proposal(proposal_id), *OPEN_STATES)
    proposal.decision_note = note
    return commit_decision(proposal, ProposalState.REJECTED, user_id)


def withdraw_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    proposal, _ = get_accessible_resource(user_id, Proposal, proposal_id)
    if proposal.proposed_by_id != user_id:
        raise PermissionDeniedError(f"Only the proposer may withdraw proposal_id={proposal_id}")
    require_state(lock_proposal(proposal_id), *OPEN_STATES)
    transition_proposal(proposal, ProposalState.WITHDRAWN, user_id)
    db.session.commit()
    return proposal


def commit_decision(proposal: Proposal, new_state: ProposalState, user_id: UUID) -> Proposal:
    proposal.decided_by_id, proposal.decided_at = user_id, get_now()
    transition_proposal(proposal, new_state, user_id)
    db.session.commit()
    return proposal

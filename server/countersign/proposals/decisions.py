"""Approval, rejection and withdrawal. None of them contacts Meta."""

from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import PermissionDeniedError
from countersign.core.runtime import get_now
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission
from countersign.proposals.approvals import add_approval, lock_membership
from countersign.proposals.errors import SelfApprovalError
from countersign.proposals.expiry import commit_due_expiry
from countersign.proposals.models import OPEN_STATES, Proposal, ProposalEvent, ProposalState
from countersign.proposals.permissions import can_approve
from countersign.proposals.states import lock_proposal, require_state, transition_proposal


def approve_proposal(user_id: UUID, proposal_id: UUID, push_hold_id: UUID | None = None) -> Proposal:
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPROVE)
    if not can_approve(membership, proposal):
        raise SelfApprovalError(f"role={membership.role} may not approve its own proposal_id={proposal_id}")
    commit_due_expiry(proposal)
    require_state(lock_proposal(proposal_id), ProposalState.WAITING)
    if not can_approve(lock_membership(proposal.org_id, user_id), proposal):
        raise PermissionDeniedError(f"user_id={user_id} may no longer approve proposal_id={proposal_id}")
    add_approval(proposal, user_id)
    commit_decision(proposal, ProposalEvent.APPROVED, user_id, push_hold_id)
    return proposal


def reject_proposal(user_id: UUID, proposal_id: UUID, note: str) -> Proposal:
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPROVE)
    commit_due_expiry(proposal)
    require_state(lock_proposal(proposal_id), *OPEN_STATES)
    proposal.decided_by_id, proposal.decided_at, proposal.decision_note = user_id, get_now(), note
    commit_decision(proposal, ProposalEvent.REJECTED, user_id)
    return proposal


def withdraw_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    proposal, _ = get_accessible_resource(user_id, Proposal, proposal_id)
    if proposal.proposed_by_id != user_id:
        raise PermissionDeniedError(f"Only the proposer may withdraw proposal_id={proposal_id}")
    commit_due_expiry(proposal)
    require_state(lock_proposal(proposal_id), *OPEN_STATES)
    commit_decision(proposal, ProposalEvent.WITHDRAWN, user_id)
    return proposal


def commit_decision(proposal: Proposal, event: ProposalEvent, user_id: UUID, push_hold_id: UUID | None = None) -> None:
    transition_proposal(proposal, event, user_id, push_hold_id=push_hold_id)
    db.session.commit()

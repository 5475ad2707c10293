"""Approvals. One whose approver loses the permission, the ad account or the membership is revoked for good."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.organizations.models import Membership
from countersign.proposals.errors import ApprovalRevokedError
from countersign.proposals.models import IS_OPEN, Proposal, ProposalApproval, ProposalEvent, ProposalState, ProposalType
from countersign.proposals.permissions import can_approve
from countersign.proposals.states import transition_proposal

# A change has one write. A plan needs its approval again before each step.
HAS_UNSENT_WRITE = Proposal.state.in_((ProposalState.APPROVED, ProposalState.APPLYING)) & (
    Proposal.write_started_at.is_(None) | (Proposal.type == ProposalType.CAMPAIGN_PLAN)
)
IS_VALID = ProposalApproval.revoked_at.is_(None)
HAS_VALID_APPROVAL = exists().where(ProposalApproval.proposal_id == Proposal.id, IS_VALID)


def add_approval(proposal: Proposal, approver_id: UUID) -> None:
    """The caller holds the proposal's lock, and has checked approver_id under lock_membership."""
    proposal.decided_by_id, proposal.decided_at = approver_id, get_now()
    db.session.add(ProposalApproval(proposal_id=proposal.id, approver_id=approver_id, approved_at=proposal.decided_at))


def lock_membership(org_id: UUID, user_id: UUID | None) -> Membership | None:
    """The share lock keeps the member's rights as they are until the transaction ends."""
    return db.session.get(Membership, (org_id, user_id), with_for_update={"read": True}, populate_existing=True)


def has_valid_approval(proposal: Proposal) -> bool:
    """Lock the approver's membership, so that the result holds until the transaction ends."""
    is_entitled = can_approve(lock_membership(proposal.org_id, proposal.decided_by_id), proposal)
    approvals = select(ProposalApproval).filter_by(proposal_id=proposal.id, approver_id=proposal.decided_by_id)
    return is_entitled and bool(db.session.scalar(select(approvals.where(IS_VALID).exists())))


def revoke_lost_approvals(user_id: UUID) -> None:
    """Run in the transaction that changes or deletes a membership of user_id, after that change."""
    # The flush waits for an approval or a write start that holds the membership's share lock.
    db.session.flush()
    statement = (
        select(ProposalApproval, Proposal, Membership)
        .join(Proposal, Proposal.id == ProposalApproval.proposal_id)
        .outerjoin(Membership, (Membership.org_id == Proposal.org_id) & (Membership.user_id == user_id))
        .where(ProposalApproval.approver_id == user_id, IS_VALID, HAS_UNSENT_WRITE)
    )
    for approval, proposal, membership in db.session.execute(statement).all():
        if not can_approve(membership, proposal):
            approval.revoked_at = get_now()
    reopen_unapproved_proposals(Proposal.decided_by_id == user_id)


def reopen_unapproved_proposals(*conditions: ColumnElement[bool]) -> None:
    """Return the approved proposals without a valid approval to waiting. The caller commits.

    A locked row is skipped: its holder can be waiting for a membership that the caller has locked. An apply finds the
    revocation itself, and a periodic task finds the rest.
    """
    statement = (
        select(Proposal)
        .where(IS_OPEN, Proposal.state == ProposalState.APPROVED, ~HAS_VALID_APPROVAL, *conditions)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    for proposal in db.session.scalars(statement).all():
        reopen_proposal(proposal)


def reopen_proposal(proposal: Proposal) -> None:
    """Return the locked proposal, for which nothing was sent, to waiting. The caller commits."""
    approvals = update(ProposalApproval).filter_by(proposal_id=proposal.id).where(IS_VALID)
    db.session.execute(approvals.values(revoked_at=get_now()))
    details = {"cause": ApprovalRevokedError.code, "approver_id": str(proposal.decided_by_id)}
    proposal.decided_by_id = proposal.decided_at = proposal.reminded_at = None
    proposal.applied_by_id = proposal.apply_attempt_id = None
    proposal.assistant_apply_allowed = False
    transition_proposal(proposal, ProposalEvent.APPROVAL_REVOKED, details=details)

"""The transactions that decide whether one apply attempt may send its write."""

from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from countersign.core.database import db
from countersign.core.errors import ApiError, PermissionDeniedError
from countersign.core.runtime import get_now
from countersign.organizations.emergency_stop import require_writes_allowed
from countersign.organizations.models import Membership
from countersign.proposals.authorization import can_apply, can_approve
from countersign.proposals.errors import ApprovalRevokedError, CampaignBusyError, ProposalStateError
from countersign.proposals.models import Proposal, ProposalState
from countersign.proposals.states import (
    is_past_expiry,
    lock_proposal,
    record_proposal_event,
    require_state,
    transition_proposal,
)


def start_attempt(proposal_id: UUID, applier_id: UUID) -> UUID:
    """Commit the state applying, and return the id of the attempt."""
    proposal = lock_proposal(proposal_id)
    require_state(proposal, ProposalState.APPROVED)
    require_write_authorization(proposal, applier_id)
    attempt_id = uuid4()
    try:
        proposal.applied_by_id, proposal.apply_attempt_id = applier_id, attempt_id
        transition_proposal(proposal, ProposalState.APPLYING, applier_id)
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise CampaignBusyError(f"Another proposal on the campaign of proposal_id={proposal_id} is applying") from None
    return attempt_id


def lock_attempt(proposal_id: UUID, attempt_id: UUID) -> Proposal:
    """Lock the proposal, and raise if attempt_id is no longer its running attempt."""
    proposal = lock_proposal(proposal_id)
    if proposal.state != ProposalState.APPLYING or proposal.apply_attempt_id != attempt_id:
        raise ProposalStateError(f"attempt_id={attempt_id} has ended", state=proposal.state)
    return proposal


def commit_write_start(proposal_id: UUID, attempt_id: UUID) -> None:
    """Repeat every check under locks, then commit write_started_at. Only after this returns may the write be sent."""
    proposal = lock_attempt(proposal_id, attempt_id)
    if proposal.write_started_at is not None:
        raise ProposalStateError(f"The write of proposal_id={proposal_id} has already started", state=proposal.state)
    try:
        require_write_authorization(proposal, proposal.applied_by_id)
    except ApiError as refusal:
        release_attempt(proposal, refusal.code)
        raise
    if is_past_expiry(proposal):
        transition_proposal(proposal, ProposalState.EXPIRED)
        db.session.commit()
        require_state(proposal, ProposalState.APPLYING)
    proposal.write_started_at = get_now()
    record_proposal_event(proposal, "write_started", proposal.applied_by_id)
    db.session.commit()


def release_attempt(proposal: Proposal, cause: str) -> None:
    """Return the locked proposal to approved. Its attempt has sent nothing."""
    proposal.applied_by_id, proposal.apply_attempt_id = None, None
    transition_proposal(proposal, ProposalState.APPROVED, details={"cause": cause})
    db.session.commit()


def require_write_authorization(proposal: Proposal, applier_id: UUID | None) -> None:
    """Check the stop, the applier and the approver. Share locks keep the results true until the transaction ends."""
    require_writes_allowed(proposal.org_id)
    if not can_apply(lock_membership(proposal.org_id, applier_id), proposal):
        raise PermissionDeniedError(f"user_id={applier_id} may not apply proposal_id={proposal.id}")
    if not can_approve(lock_membership(proposal.org_id, proposal.decided_by_id), proposal):
        raise ApprovalRevokedError(f"user_id={proposal.decided_by_id} may no longer approve proposal_id={proposal.id}")


def lock_membership(org_id: UUID, user_id: UUID | None) -> Membership | None:
    return db.session.get(Membership, (org_id, user_id), with_for_update={"read": True}, populate_existing=True)

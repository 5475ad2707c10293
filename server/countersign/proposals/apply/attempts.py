"""The transactions that decide whether one apply attempt may send its write."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.proposals.account_checks import require_unrestricted_status
from countersign.proposals.apply.write_check import require_write_authorization
from countersign.proposals.approvals import reopen_proposal
from countersign.proposals.campaign_lock import require_idle_campaign
from countersign.proposals.errors import (
    ApprovalRevokedError,
    CampaignBusyError,
    ProposalExpiredError,
    ProposalStateError,
)
from countersign.proposals.models import Proposal, ProposalEvent, ProposalState, ProposalType
from countersign.proposals.states import lock_proposal, record_proposal_event, require_state, transition_proposal

# Meta has no conditional write, so an edit between the last read and the write is overwritten. This bounds that gap.
MAX_READ_AGE = timedelta(seconds=2)


@dataclass(frozen=True)
class Attempt:
    id: UUID
    proposal_id: UUID
    # Set in a batch, whose pushes are sent together when it ends.
    push_hold_id: UUID | None = None


def commit_attempt_start(proposal_id: UUID, applier_id: UUID, push_hold_id: UUID | None = None) -> Attempt:
    """Move the proposal to applying."""
    proposal = lock_proposal(proposal_id)
    require_state(proposal, ProposalState.APPROVED)
    try:
        require_write_authorization(proposal, applier_id)
    except ApprovalRevokedError:
        reopen_proposal(proposal)
        db.session.commit()
        raise
    # A change has a read of its ad account before the write, and a plan has none.
    if proposal.type is ProposalType.CAMPAIGN_PLAN:
        require_unrestricted_status(proposal.account.account_status)
    require_idle_campaign(proposal)
    attempt = Attempt(uuid4(), proposal_id, push_hold_id)
    proposal.applied_by_id, proposal.apply_attempt_id = applier_id, attempt.id
    transition_proposal(proposal, ProposalEvent.APPLYING, applier_id)
    db.session.commit()
    return attempt


def lock_attempt(attempt: Attempt) -> Proposal:
    """Lock the proposal, and raise if attempt is no longer its running attempt."""
    proposal = lock_proposal(attempt.proposal_id)
    if proposal.state != ProposalState.APPLYING or proposal.apply_attempt_id != attempt.id:
        raise ProposalStateError(f"attempt_id={attempt.id} has ended", state=proposal.state)
    return proposal


def commit_write_start(attempt: Attempt, read_ended_at: datetime) -> None:
    """Repeat every check under locks, then commit write_started_at. Only after this returns may the write be sent."""
    proposal = lock_attempt(attempt)
    if proposal.write_started_at is not None:
        raise ProposalStateError(f"The write of proposal_id={proposal.id} has already started", state=proposal.state)
    try:
        require_write_authorization(proposal, proposal.applied_by_id)
        if get_now() - read_ended_at > MAX_READ_AGE:
            raise CampaignBusyError(f"The read that ended at {read_ended_at} is too old", retry_after_seconds=1)
    except ApiError as refusal:
        commit_refused_attempt(proposal, refusal)
        raise
    proposal.write_started_at = get_now()
    record_proposal_event(proposal, ProposalEvent.WRITE_STARTED, proposal.applied_by_id)
    db.session.commit()


def commit_refused_attempt(proposal: Proposal, refusal: ApiError) -> None:
    """End the attempt of the locked proposal, which has sent nothing."""
    if isinstance(refusal, ProposalExpiredError):
        transition_proposal(proposal, ProposalEvent.EXPIRED)
    elif isinstance(refusal, ApprovalRevokedError):
        reopen_proposal(proposal)
    else:
        release_attempt(proposal, refusal.code)
    db.session.commit()


def release_attempt(proposal: Proposal, cause: str) -> None:
    """Return the locked proposal to approved. Its attempt has sent nothing."""
    proposal.applied_by_id, proposal.apply_attempt_id = None, None
    transition_proposal(proposal, ProposalEvent.RELEASED, details={"cause": cause})

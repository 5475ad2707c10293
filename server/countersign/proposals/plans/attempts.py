"""The transactions that decide whether a plan's attempt may send its next request, and that store the result."""

from datetime import timedelta
from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.organizations.emergency_stop import WritesStoppedError
from countersign.proposals.apply_attempts import lock_attempt, release_attempt, require_write_authorization
from countersign.proposals.apply_outcomes import fail_proposal
from countersign.proposals.models import FailureCode, Proposal, ProposalState
from countersign.proposals.plans.models import PlanStep
from countersign.proposals.states import is_past_expiry, lock_proposal, record_proposal_event, transition_proposal
from countersign.proposals.stop_changes import has_stop_since

ATTEMPT_DURATION = timedelta(minutes=30)


def commit_step_start(step: PlanStep, attempt_id: UUID) -> bool:
    """Repeat every check under locks, then commit write_started_at. Only after True may the request be sent."""
    proposal = lock_attempt(step.proposal_id, attempt_id)
    db.session.refresh(step)
    if step.write_started_at is not None:
        db.session.rollback()
        return False
    if cause := find_end_cause(proposal):
        end_attempt(proposal, cause)
        return False
    step.write_started_at = get_now()
    proposal.write_started_at = proposal.write_started_at or step.write_started_at
    details = {"step": step.kind, "position": step.position}
    record_proposal_event(proposal, "write_started", proposal.applied_by_id, details)
    db.session.commit()
    return True


def commit_created_id(step: PlanStep, external_id: str) -> None:
    """Store the id even if the attempt has ended, because the object exists."""
    lock_proposal(step.proposal_id)
    db.session.refresh(step)
    step.external_id = step.external_id or external_id
    db.session.commit()


def commit_refusal(step: PlanStep, message: str) -> None:
    lock_proposal(step.proposal_id)
    step.is_refused = True
    fail_proposal(step.proposal_id, FailureCode.PLATFORM_ERROR, message)


def find_end_cause(proposal: Proposal) -> FailureCode | None:
    try:
        require_write_authorization(proposal, proposal.applied_by_id)
    except WritesStoppedError:
        return FailureCode.WRITES_STOPPED
    except ApiError:
        return FailureCode.ACCESS_LOST
    # A stop ends the attempt even if it was lifted before the worker reached the next step.
    if has_stop_since(proposal.org_id, proposal.state_changed_at):
        return FailureCode.WRITES_STOPPED
    if is_past_expiry(proposal) or get_now() > proposal.state_changed_at + ATTEMPT_DURATION:
        return FailureCode.TIMED_OUT
    return None


def end_attempt(proposal: Proposal, cause: FailureCode) -> None:
    """The approval stays usable only if nothing was sent."""
    if proposal.write_started_at is not None:
        fail_proposal(proposal.id, cause)
    elif is_past_expiry(proposal):
        transition_proposal(proposal, ProposalState.EXPIRED)
        db.session.commit()
    else:
        release_attempt(proposal, cause)

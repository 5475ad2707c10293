"""The transactions that decide whether a plan's attempt may send its next request, and that store the result."""

from datetime import timedelta

from sqlalchemy import func, select

from countersign.ad_accounts.quota import SCORE_WINDOW
from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.proposals.apply.attempts import Attempt, commit_refused_attempt, lock_attempt
from countersign.proposals.apply.outcomes import commit_failure
from countersign.proposals.apply.write_check import WritesStoppedError, require_write_authorization
from countersign.proposals.emergency_stop import has_stop_since
from countersign.proposals.errors import ProposalExpiredError
from countersign.proposals.models import FailureCode, Proposal, ProposalEvent
from countersign.proposals.plans.models import PlanStep
from countersign.proposals.plans.steps import PlanProgress, load_progress
from countersign.proposals.states import lock_proposal, record_proposal_event

MIN_ATTEMPT_DURATION = timedelta(minutes=30)


class AttemptTimedOutError(ApiError):
    code = FailureCode.TIMED_OUT


# Every other refusal means that a person or the connection lost its access.
FAILURE_CODES = {
    WritesStoppedError: FailureCode.WRITES_STOPPED,
    ProposalExpiredError: FailureCode.TIMED_OUT,
    AttemptTimedOutError: FailureCode.TIMED_OUT,
}


def commit_progress_read(attempt: Attempt) -> PlanProgress:
    """Load the steps under the attempt's lock, and release it."""
    db.session.expire_all()
    progress = load_progress(lock_attempt(attempt))
    db.session.commit()
    return progress


def commit_step_start(step: PlanStep, attempt: Attempt) -> bool:
    """Repeat every check under locks, then commit write_started_at. Only after True may the request be sent."""
    proposal = lock_attempt(attempt)
    db.session.refresh(step)
    if step.write_started_at is not None:
        db.session.rollback()
        return False
    try:
        require_step_allowed(proposal)
    except ApiError as refusal:
        commit_attempt_end(proposal, refusal)
        return False
    step.write_started_at = get_now()
    proposal.write_started_at = proposal.write_started_at or step.write_started_at
    details = {"step": step.kind, "position": step.position}
    record_proposal_event(proposal, ProposalEvent.WRITE_STARTED, proposal.applied_by_id, details)
    db.session.commit()
    return True


def commit_wait_check(attempt: Attempt) -> None:
    """End an attempt that waits for quota if its next step would be refused."""
    proposal = lock_attempt(attempt)
    try:
        require_step_allowed(proposal)
    except ApiError as refusal:
        commit_attempt_end(proposal, refusal)
    else:
        db.session.commit()


def commit_created_id(step: PlanStep, external_id: str) -> None:
    """Store the id even if the attempt has ended, because the object exists."""
    lock_proposal(step.proposal_id)
    db.session.refresh(step)
    step.external_id = step.external_id or external_id
    db.session.commit()


def commit_refusal(step: PlanStep, code: FailureCode, message: str) -> None:
    lock_proposal(step.proposal_id)
    step.is_refused = True
    commit_failure(step.proposal_id, code, message)


def require_step_allowed(proposal: Proposal) -> None:
    require_write_authorization(proposal, proposal.applied_by_id)
    # A stop ends the attempt even if it was lifted before the worker reached the next step.
    if has_stop_since(proposal.org_id, proposal.state_changed_at):
        raise WritesStoppedError(f"Writes were stopped after {proposal.state_changed_at}")
    if get_now() > proposal.state_changed_at + compute_attempt_duration(proposal):
        raise AttemptTimedOutError(f"The attempt started at {proposal.state_changed_at}")


def compute_attempt_duration(proposal: Proposal) -> timedelta:
    """During an import on the Limited tier, each step may have to wait for the next quota window."""
    step_count = db.session.execute(select(func.count()).where(PlanStep.proposal_id == proposal.id)).scalar_one()
    return max(MIN_ATTEMPT_DURATION, step_count * SCORE_WINDOW)


def commit_attempt_end(proposal: Proposal, refusal: ApiError) -> None:
    """The approval of the locked proposal stays usable only if nothing was sent."""
    if proposal.write_started_at is None:
        commit_refused_attempt(proposal, refusal)
    else:
        commit_failure(proposal.id, FAILURE_CODES.get(type(refusal), FailureCode.ACCESS_LOST))

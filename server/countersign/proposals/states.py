"""The proposal state machine. Every change of state goes through transition_proposal, under the row lock."""

from uuid import UUID

from countersign.audit.events import record_audit_event
from countersign.core.database import JsonObject, db
from countersign.core.runtime import get_now
from countersign.proposals.errors import ProposalExpiredError, ProposalOutOfDateError, ProposalStateError
from countersign.proposals.models import OPEN_STATES, Proposal
from countersign.proposals.models import ProposalState as State
from countersign.proposals.notifications import announce_proposal_event

ALLOWED_TRANSITIONS: dict[State, set[State]] = {
    State.WAITING: {State.APPROVED, State.REJECTED, State.WITHDRAWN, State.EXPIRED, State.OUT_OF_DATE},
    State.APPROVED: {State.APPLYING, State.REJECTED, State.WITHDRAWN, State.EXPIRED, State.OUT_OF_DATE},
    State.APPLYING: {State.APPLIED, State.FAILED, State.APPROVED, State.EXPIRED, State.OUT_OF_DATE},
}


def lock_proposal(proposal_id: UUID) -> Proposal:
    """Select proposal_id FOR NO KEY UPDATE, so that concurrent requests cannot both act on the same state."""
    return db.session.get_one(Proposal, proposal_id, with_for_update={"key_share": True}, populate_existing=True)


def transition_proposal(
    proposal: Proposal, new_state: State, actor_id: UUID | None = None, details: JsonObject | None = None
) -> None:
    """Move the locked proposal to new_state and add its audit event. The caller commits."""
    if new_state not in ALLOWED_TRANSITIONS.get(proposal.state, ()):
        raise ValueError(f"proposal_id={proposal.id} cannot move from state={proposal.state} to {new_state}")
    is_release = (proposal.state, new_state) == (State.APPLYING, State.APPROVED)
    proposal.state, proposal.state_changed_at = new_state, get_now()
    record_proposal_event(proposal, "released" if is_release else new_state, actor_id, details)


def record_proposal_event(
    proposal: Proposal, event_name: str, actor_id: UUID | None, details: JsonObject | None = None
) -> None:
    record_audit_event(
        f"proposal.{event_name}",
        subject_id=proposal.id,
        actor_id=actor_id,
        org_id=proposal.org_id,
        ad_account_id=proposal.ad_account_id,
        details=details,
    )
    announce_proposal_event(proposal, event_name, actor_id)


def is_past_expiry(proposal: Proposal) -> bool:
    return get_now() > proposal.expires_at


def require_state(proposal: Proposal, *expected_states: State) -> None:
    """Raise unless the locked proposal is in one of expected_states. An expiry that is due is committed first."""
    if proposal.state in OPEN_STATES and is_past_expiry(proposal):
        transition_proposal(proposal, State.EXPIRED)
        db.session.commit()
    if proposal.state in expected_states:
        return
    if proposal.state == State.EXPIRED:
        raise ProposalExpiredError(f"proposal_id={proposal.id} has expires_at={proposal.expires_at}")
    if proposal.state == State.OUT_OF_DATE:
        raise ProposalOutOfDateError(f"The target of proposal_id={proposal.id} differs from its baseline")
    raise ProposalStateError(f"proposal_id={proposal.id} has state={proposal.state}", state=proposal.state)

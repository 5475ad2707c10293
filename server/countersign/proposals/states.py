"""The proposal state machine. Every change of state goes through transition_proposal, under the row lock."""

from uuid import UUID

from countersign.audit.events import record_audit_event
from countersign.core.database import JsonObject, db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.proposals.errors import ProposalExpiredError, ProposalOutOfDateError, ProposalStateError
from countersign.proposals.models import OPEN_STATES, Proposal
from countersign.proposals.models import ProposalEvent as Event
from countersign.proposals.models import ProposalState as State
from countersign.proposals.notifications import announce_proposal_event

# For each event that changes the state: the states in which it can occur, and the state after it.
TRANSITIONS: dict[Event, tuple[tuple[State, ...], State]] = {
    Event.APPROVED: ((State.WAITING,), State.APPROVED),
    Event.APPROVAL_REVOKED: ((State.APPROVED, State.APPLYING), State.WAITING),
    Event.REJECTED: (OPEN_STATES, State.REJECTED),
    Event.WITHDRAWN: (OPEN_STATES, State.WITHDRAWN),
    Event.APPLYING: ((State.APPROVED,), State.APPLYING),
    Event.RELEASED: ((State.APPLYING,), State.APPROVED),
    Event.APPLIED: ((State.APPLYING,), State.APPLIED),
    Event.FAILED: ((State.APPLYING,), State.FAILED),
    Event.EXPIRED: ((*OPEN_STATES, State.APPLYING), State.EXPIRED),
    Event.OUT_OF_DATE: ((*OPEN_STATES, State.APPLYING), State.OUT_OF_DATE),
}


def lock_proposal(proposal_id: UUID) -> Proposal:
    """Select proposal_id FOR NO KEY UPDATE, so that concurrent requests cannot both act on the same state."""
    return db.session.get_one(Proposal, proposal_id, with_for_update={"key_share": True}, populate_existing=True)


def transition_proposal(
    proposal: Proposal,
    event: Event,
    actor_id: UUID | None = None,
    details: JsonObject | None = None,
    push_hold_id: UUID | None = None,
) -> None:
    """Move the locked proposal to the state after event, and record the event. The caller commits."""
    source_states, new_state = TRANSITIONS[event]
    if proposal.state not in source_states:
        raise ValueError(f"event={event} cannot occur for proposal_id={proposal.id} with state={proposal.state}")
    proposal.state, proposal.state_changed_at = new_state, get_now()
    record_proposal_event(proposal, event, actor_id, details, push_hold_id)


def record_proposal_event(
    proposal: Proposal,
    event: Event,
    actor_id: UUID | None,
    details: JsonObject | None = None,
    push_hold_id: UUID | None = None,
) -> None:
    """Add the audit event, the live event and the notifications to the caller's transaction."""
    record_audit_event(
        event.audit_kind,
        subject_id=proposal.id,
        actor_id=actor_id,
        org_id=proposal.org_id,
        ad_account_id=proposal.ad_account_id,
        details=details,
    )
    announce_proposal_event(proposal, event, actor_id, push_hold_id)


def require_state(proposal: Proposal, *expected_states: State) -> None:
    """Raise unless the locked proposal is in one of expected_states."""
    if refusal := find_state_refusal(proposal, *expected_states):
        raise refusal


def find_state_refusal(proposal: Proposal, *expected_states: State) -> ApiError | None:
    """An open proposal counts as expired once it is due."""
    if proposal.state == State.EXPIRED or (proposal.state in OPEN_STATES and proposal.is_past_expiry):
        return ProposalExpiredError(f"proposal_id={proposal.id} has expires_at={proposal.expires_at}")
    if proposal.state == State.OUT_OF_DATE:
        return ProposalOutOfDateError(f"The target of proposal_id={proposal.id} differs from its baseline")
    if proposal.state not in expected_states:
        return ProposalStateError(f"proposal_id={proposal.id} has state={proposal.state}", state=proposal.state)
    return None

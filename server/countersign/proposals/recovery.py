"""Resolves proposals that a timeout or a crashed process left in applying. It never sends a write."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.proposals.apply_attempts import release_attempt
from countersign.proposals.apply_outcomes import fail_proposal, verify_write
from countersign.proposals.models import CHANGE_TYPES, IS_APPLYING, FailureCode, Proposal, ProposalState
from countersign.proposals.states import lock_proposal

# Longer than a live apply request, which answers within 15 s.
ATTEMPT_TIMEOUT = timedelta(seconds=30)
VERIFICATION_PERIOD = timedelta(minutes=15)


def list_stalled_proposal_ids() -> list[UUID]:
    statement = select(Proposal.id).where(IS_APPLYING, Proposal.state_changed_at < get_now() - ATTEMPT_TIMEOUT)
    return list(db.session.scalars(statement.where(Proposal.type.in_(CHANGE_TYPES))))


def recover_proposal(proposal_id: UUID) -> None:
    proposal = lock_proposal(proposal_id)
    if proposal.state != ProposalState.APPLYING or get_now() - proposal.state_changed_at < ATTEMPT_TIMEOUT:
        db.session.rollback()
    elif proposal.write_started_at is None:
        release_attempt(proposal, "interrupted")
    else:
        deadline = proposal.write_started_at + VERIFICATION_PERIOD
        verify_write(proposal)
        if get_now() > deadline:
            fail_proposal(proposal_id, FailureCode.OUTCOME_UNKNOWN)

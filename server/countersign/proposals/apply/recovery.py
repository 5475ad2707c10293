"""Resolves proposals that a timeout or a crashed process left in applying. It never sends a write."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.proposals.apply.attempts import release_attempt
from countersign.proposals.apply.outcomes import commit_failure, commit_verification
from countersign.proposals.models import CHANGE_TYPES, IS_APPLYING, FailureCode, Proposal, ProposalState
from countersign.proposals.states import lock_proposal


def list_stalled_proposal_ids() -> list[UUID]:
    statement = select(Proposal.id).where(IS_APPLYING, Proposal.state_changed_at < get_stall_cutoff())
    return list(db.session.scalars(statement.where(Proposal.type.in_(CHANGE_TYPES))))


def recover_proposal(proposal_id: UUID) -> None:
    proposal = lock_proposal(proposal_id)
    if proposal.state != ProposalState.APPLYING or proposal.state_changed_at > get_stall_cutoff():
        db.session.rollback()
    elif proposal.write_started_at is None:
        commit_interruption(proposal)
    else:
        deadline = get_verification_deadline(proposal.write_started_at)
        commit_verification(proposal)
        if get_now() > deadline:
            commit_failure(proposal_id, FailureCode.OUTCOME_UNKNOWN)


def commit_stalled_release(campaign_external_id: str) -> None:
    """Release the campaign's attempt if it stalled before its write, so that no apply depends on a worker doing it."""
    statement = select(Proposal).where(
        IS_APPLYING,
        Proposal.campaign_external_id == campaign_external_id,
        Proposal.write_started_at.is_(None),
        Proposal.state_changed_at < get_stall_cutoff(),
    )
    statement = statement.with_for_update(key_share=True, skip_locked=True).execution_options(populate_existing=True)
    if proposal := db.session.scalar(statement):
        commit_interruption(proposal)


def commit_interruption(proposal: Proposal) -> None:
    release_attempt(proposal, "interrupted")
    db.session.commit()


def get_stall_cutoff() -> datetime:
    """An attempt that started before the returned time counts as stalled."""
    return get_now() - timedelta(seconds=get_settings().apply_recovery_seconds)


def get_verification_deadline(write_started_at: datetime) -> datetime:
    return write_started_at + timedelta(seconds=get_settings().apply_verification_seconds)

"""Expiry of open proposals. Entry points store what is due before they read or decide."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.proposals.models import IS_OPEN, OPEN_STATES, Proposal, ProposalEvent
from countersign.proposals.states import lock_proposal, transition_proposal

IS_DUE = and_(IS_OPEN, Proposal.expires_at < bindparam("now"))
SELECT_ANY_DUE_ID = select(Proposal.id).where(IS_DUE, Proposal.org_id == bindparam("org_id")).limit(1)


def commit_due_expiries(org_id: UUID | None = None) -> int:
    """Expire the open proposals of org_id, or of all organizations, and return their count.

    A locked row is skipped: the transaction that holds it checks the expiry itself, or the next call finds it.
    """
    now = get_now()
    # Every read of proposals calls this, and almost always nothing is due.
    if org_id and db.session.scalar(SELECT_ANY_DUE_ID, {"org_id": org_id, "now": now}) is None:
        return 0
    statement = (
        select(Proposal)
        .where(IS_DUE)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if org_id:
        statement = statement.where(Proposal.org_id == org_id)
    proposals = db.session.scalars(statement, {"now": now}).all()
    for proposal in proposals:
        transition_proposal(proposal, ProposalEvent.EXPIRED)
    if proposals:
        db.session.commit()
    return len(proposals)


def commit_due_expiry(proposal: Proposal) -> None:
    """Expire proposal if it is due. Unlike commit_due_expiries, it waits for the row lock."""
    if proposal.is_past_expiry:
        if lock_proposal(proposal.id).state in OPEN_STATES:
            transition_proposal(proposal, ProposalEvent.EXPIRED)
        db.session.commit()

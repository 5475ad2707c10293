from uuid import UUID

from sqlalchemy import select

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.proposals.models import IS_OPEN, Proposal, ProposalState
from countersign.proposals.states import transition_proposal


def expire_due_proposals(org_id: UUID | None = None) -> int:
    """Expire the open proposals of org_id, or of all organizations, and return their count.

    A locked row is skipped: the transaction that holds it checks the expiry itself, or the next call finds it.
    """
    statement = (
        select(Proposal)
        .where(IS_OPEN, Proposal.expires_at < get_now())
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if org_id:
        statement = statement.where(Proposal.org_id == org_id)
    proposals = db.session.scalars(statement).all()
    for proposal in proposals:
        transition_proposal(proposal, ProposalState.EXPIRED)
    if proposals:
        db.session.commit()
    return len(proposals)

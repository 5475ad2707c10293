"""The first step of an organization's deletion."""

from uuid import UUID

from sqlalchemy import delete, select

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.proposals.models import Proposal, ProposalState


class ApplyInProgressError(ApiError):
    status_code, code = 409, "apply_in_progress"


def delete_proposals(org_id: UUID) -> None:
    """Delete in the caller's transaction, or raise while the result of a write to Meta is still unknown.

    Proposals go first because their references to campaigns and images do not cascade. The row locks stop a new apply.
    """
    is_applicable = Proposal.state.in_([ProposalState.APPROVED, ProposalState.APPLYING])
    statement = select(Proposal.state).filter_by(org_id=org_id).where(is_applicable).order_by(Proposal.id)
    if ProposalState.APPLYING in db.session.scalars(statement.with_for_update()).all():
        raise ApplyInProgressError(f"Organization id={org_id} has a proposal with state=applying")
    db.session.execute(delete(Proposal).filter_by(org_id=org_id))

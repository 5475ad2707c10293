"""Prevents the deletion of an organization while the result of a write to Meta is still unknown."""

from uuid import UUID

from sqlalchemy import select

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.proposals.models import Proposal, ProposalState


class ApplyInProgressError(ApiError):
    status_code, code = 409, "apply_in_progress"


def require_no_running_apply(org_id: UUID) -> None:
    """Raise if a proposal is applying. The row locks delay a new apply until the caller's transaction ends."""
    is_applicable = Proposal.state.in_([ProposalState.APPROVED, ProposalState.APPLYING])
    statement = select(Proposal.state).filter_by(org_id=org_id).where(is_applicable).order_by(Proposal.id)
    if ProposalState.APPLYING in db.session.scalars(statement.with_for_update()).all():
        raise ApplyInProgressError(f"Organization id={org_id} has a proposal with state=applying")

"""The ends of an apply attempt: confirmed by a read, or failed."""

import logging
from uuid import UUID

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.errors import GraphError
from countersign.proposals.baseline import get_target, has_values
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.proposals.live_read import fetch_live_object
from countersign.proposals.models import FailureCode, Proposal, ProposalState
from countersign.proposals.states import lock_proposal, transition_proposal

logger = logging.getLogger(__name__)


def verify_write(proposal: Proposal) -> None:
    """Set applied if Meta shows the approved value. Otherwise the proposal stays in applying for a later read."""
    try:
        live_object = fetch_live_object(get_target(proposal))
    except GraphError as error:
        logger.warning("Verification read failed: proposal_id=%s %s", proposal.id, error)
        return
    # Committed separately, to avoid a deadlock: an apply that starts on the same campaign holds its own row lock while
    # the unique index makes it wait for the transaction that moves this proposal out of applying.
    mark_changed_proposals(proposal.ad_account_id, proposal.campaign_id)
    db.session.commit()
    if has_values(live_object, proposal.after) and lock_proposal(proposal.id).state == ProposalState.APPLYING:
        proposal.applied_at = get_now()
        details = {"confirmed": proposal.after}
        transition_proposal(proposal, ProposalState.APPLIED, proposal.applied_by_id, details)
    db.session.commit()


def fail_proposal(proposal_id: UUID, code: FailureCode, message: str | None = None) -> None:
    proposal = lock_proposal(proposal_id)
    if proposal.state == ProposalState.APPLYING:
        proposal.failure_code, proposal.failure_message = code, message
        transition_proposal(proposal, ProposalState.FAILED, details={"code": code, "message": message})
    db.session.commit()

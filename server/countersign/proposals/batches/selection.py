"""Which proposals a batch may hold, and their order."""

from collections.abc import Sequence
from uuid import UUID

from countersign.core.database import build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.organizations.access import build_access_filter, require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.actions import ProposalAction
from countersign.proposals.batches.models import BatchAction
from countersign.proposals.models import Proposal, ProposalType
from countersign.proposals.queries import PROPOSALS_WITH_NAMES

MAX_BATCH_SIZE = 50


def load_selection(membership: Membership, action: BatchAction, proposal_ids: Sequence[UUID]) -> list[Proposal]:
    """Return the proposals in execution order: pauses first, then by nearest expiry. An inaccessible id raises."""
    statement = PROPOSALS_WITH_NAMES.where(
        build_access_filter(membership, Proposal.org_id, Proposal.ad_account_id),
        build_id_filter(Proposal.id, proposal_ids),
    )
    ordering = (Proposal.type != ProposalType.PAUSE, Proposal.expires_at, Proposal.id)
    proposals = list(db.session.scalars(statement.order_by(*ordering)))
    if unknown_ids := set(proposal_ids).difference(proposal.id for proposal in proposals):
        raise NotFoundError(f"Proposal id={min(unknown_ids)} was not found")
    require_permission(membership, Permission(action))
    return proposals


def get_batch_action(proposal: Proposal, allowed_actions: Sequence[ProposalAction]) -> BatchAction | None:
    """Return the action of the batches that a viewer with allowed_actions may add proposal to."""
    if ProposalAction.APPLY in allowed_actions:
        return BatchAction.APPLY
    if ProposalAction.APPROVE in allowed_actions and proposal.type != ProposalType.CAMPAIGN_PLAN:
        return BatchAction.APPROVE
    return None

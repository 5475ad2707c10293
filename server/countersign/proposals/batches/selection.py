"""Which proposals a batch may hold, and their order."""

from collections.abc import Sequence
from uuid import UUID

from countersign.core.database import build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.organizations.access import build_access_filter, require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.batches.models import BatchAction
from countersign.proposals.changes.registry import stops_delivery
from countersign.proposals.models import Proposal
from countersign.proposals.queries import PROPOSALS_WITH_NAMES

MAX_BATCH_SIZE = 50


def load_selection(membership: Membership, action: BatchAction, proposal_ids: Sequence[UUID]) -> list[Proposal]:
    """Return the proposals in execution order: pauses first, then by nearest expiry. An inaccessible id raises."""
    statement = PROPOSALS_WITH_NAMES.where(
        build_access_filter(membership, Proposal.org_id, Proposal.ad_account_id),
        build_id_filter(Proposal.id, proposal_ids),
    )
    proposals = sorted(
        db.session.scalars(statement),
        key=lambda proposal: (not stops_delivery(proposal.type), proposal.expires_at, proposal.id),
    )
    if unknown_ids := set(proposal_ids).difference(proposal.id for proposal in proposals):
        raise NotFoundError(f"Proposal id={min(unknown_ids)} was not found")
    require_permission(membership, Permission(action))
    return proposals

"""Proposals that restore the value before an applied proposal or an external change."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import QueryableAttribute

from countersign.campaigns.models import ObjectStatus
from countersign.core.database import build_id_filter, db
from countersign.core.runtime import get_now
from countersign.organizations.access import get_accessible_resource
from countersign.organizations.models import Membership
from countersign.oversight.errors import RevertMismatchError
from countersign.oversight.models import ChangeKind, ExternalChange, RevertLink
from countersign.proposals.change_rules import list_allowed_changes
from countersign.proposals.creation import ChangeRequest, create_proposal
from countersign.proposals.models import CHANGE_TYPES, OPEN_STATES, Proposal, ProposalState, ProposalType
from countersign.proposals.states import record_proposal_event

Original = Proposal | ExternalChange

TYPES_BY_RESTORED_STATUS: dict[str, ProposalType] = {
    ObjectStatus.ACTIVE: ProposalType.RESUME,
    ObjectStatus.PAUSED: ProposalType.PAUSE,
}


@dataclass(frozen=True)
class RevertChange:
    type: ProposalType
    daily_budget_minor: int | None = None


@dataclass(frozen=True)
class RevertStatus:
    # The latest revert that is open, applying or applied.
    proposal: Proposal | None
    # What the viewer may propose now.
    suggested_change: RevertChange | None


def get_revert_change(original: Original) -> RevertChange | None:
    """Return None if no proposal can revert original. A new campaign is reverted by pausing it."""
    if isinstance(original, Proposal):
        if original.state is not ProposalState.APPLIED or original.type not in CHANGE_TYPES:
            return None
    elif original.kind is ChangeKind.CREATION:
        return RevertChange(ProposalType.PAUSE)
    if budget_minor := original.before.get("daily_budget_minor"):
        return RevertChange(ProposalType.SET_DAILY_BUDGET, budget_minor)
    proposal_type = TYPES_BY_RESTORED_STATUS.get(original.before.get("status", ""))
    return RevertChange(proposal_type) if proposal_type else None


def build_revert_status(original: Original, revert: Proposal | None, viewer: Membership) -> RevertStatus:
    change, target = get_revert_change(original), original.ad_set or original.campaign
    if revert or change is None or target is None:
        return RevertStatus(revert, None)
    is_restored = (
        change.type is ProposalType.SET_DAILY_BUDGET and change.daily_budget_minor == target.daily_budget_minor
    )
    is_allowed = change.type in list_allowed_changes(viewer, original.account, target)
    return RevertStatus(None, change if is_allowed and not is_restored else None)


def load_revert_proposals(
    original_id_column: QueryableAttribute[UUID | None], original_ids: Sequence[UUID]
) -> dict[UUID | None, Proposal]:
    """Map each original's id to its latest revert that is open, applying or applied."""
    if not original_ids:
        return {}
    is_open = Proposal.state.in_(OPEN_STATES) & (Proposal.expires_at > get_now())
    statement = (
        select(original_id_column, Proposal)
        .join(Proposal, Proposal.id == RevertLink.proposal_id)
        .where(build_id_filter(original_id_column, original_ids))
        .where(is_open | Proposal.state.in_([ProposalState.APPLYING, ProposalState.APPLIED]))
        .order_by(Proposal.created_at)
    )
    return {row[0]: row[1] for row in db.session.execute(statement)}


def propose_revert(user_id: UUID, model: type[Original], original_id: UUID, request: ChangeRequest) -> Proposal:
    """Create an ordinary proposal and link it. A repeated request returns the stored proposal."""
    original: Original = get_accessible_resource(user_id, model, original_id)[0]
    if not _is_revert_of(request, original):
        raise RevertMismatchError(f"after={request.after} does not revert {model.__name__} id={original_id}")
    proposal = create_proposal(user_id, request)
    if proposal.state is not ProposalState.WAITING and db.session.get(RevertLink, proposal.id) is None:
        raise RevertMismatchError(f"Proposal id={proposal.id} has state={proposal.state} and is not a revert")
    column_name = "reverted_proposal_id" if model is Proposal else "external_change_id"
    statement = insert(RevertLink).values({"proposal_id": proposal.id, column_name: original_id})
    if db.session.scalar(statement.on_conflict_do_nothing().returning(RevertLink.proposal_id)):
        record_proposal_event(proposal, "linked_as_revert", user_id, {column_name: str(original_id)})
    db.session.commit()
    return proposal


def _is_revert_of(request: ChangeRequest, original: Original) -> bool:
    """A budget may differ from the original's earlier value, but must move in its direction."""
    change = get_revert_change(original)
    is_same_target = (request.campaign_id, request.ad_set_id) == (original.campaign_id, original.ad_set_id)
    if change is None or change.type != request.type or not is_same_target or request.id == original.id:
        return False
    if change.daily_budget_minor is None:
        return True
    current_minor: int = request.before["daily_budget_minor"]
    new_minor: int = request.after["daily_budget_minor"]
    return (new_minor - current_minor) * (change.daily_budget_minor - current_minor) > 0

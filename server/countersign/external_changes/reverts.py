"""Proposals that restore the value before an applied proposal or an external change."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import QueryableAttribute

from countersign.core.database import build_id_filter, db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.external_changes.models import ExternalChange, RevertLink
from countersign.organizations.access import get_accessible_resource
from countersign.organizations.models import Membership
from countersign.proposals.baseline import has_values
from countersign.proposals.changes.registry import (
    SuggestedChange,
    find_restoring_change,
    get_change_definition,
    list_allowed_changes,
)
from countersign.proposals.changes.status import PAUSE
from countersign.proposals.creation import ChangeRequest, create_proposal
from countersign.proposals.models import OPEN_STATES, Proposal, ProposalEvent, ProposalState
from countersign.proposals.observed_changes import ChangeKind
from countersign.proposals.states import record_proposal_event
from countersign.proposals.targets import get_target, has_target_ids

Original = Proposal | ExternalChange


class RevertMismatchError(ApiError):
    """The request does not move the same value of the same object back towards its value before the original."""

    status_code, code = 422, "revert_mismatch"


@dataclass(frozen=True)
class RevertStatus:
    # The latest revert that is open, applying or applied.
    proposal: Proposal | None
    # What the viewer may propose now.
    suggested_change: SuggestedChange | None


def find_revert_change(original: Original) -> SuggestedChange | None:
    """Return None if no proposal can revert original. A new campaign is reverted by pausing it."""
    if isinstance(original, Proposal):
        return find_restoring_change(original.before) if original.state is ProposalState.APPLIED else None
    return find_restoring_change(PAUSE.after if original.kind is ChangeKind.CREATION else original.before)


def build_revert_status(original: Original, revert: Proposal | None, viewer: Membership) -> RevertStatus:
    change = find_revert_change(original)
    if revert or change is None:
        return RevertStatus(revert, None)
    target = get_target(original)
    is_allowed = change.type in list_allowed_changes(viewer, target)
    return RevertStatus(None, change if is_allowed and not has_values(target.ad_object, change.after) else None)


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


def commit_revert_proposal(user_id: UUID, model: type[Original], original_id: UUID, request: ChangeRequest) -> Proposal:
    """Create an ordinary proposal and link it. A repeated request returns the stored proposal."""
    original: Original = get_accessible_resource(user_id, model, original_id)[0]
    if not is_revert_of(request, original):
        raise RevertMismatchError(f"after={request.after} does not revert {model.__name__} id={original_id}")
    proposal = create_proposal(user_id, request)
    if proposal.state is not ProposalState.WAITING and db.session.get(RevertLink, proposal.id) is None:
        raise RevertMismatchError(f"Proposal id={proposal.id} has state={proposal.state} and is not a revert")
    column_name = "reverted_proposal_id" if model is Proposal else "external_change_id"
    statement = insert(RevertLink).values({"proposal_id": proposal.id, column_name: original_id})
    if db.session.scalar(statement.on_conflict_do_nothing().returning(RevertLink.proposal_id)):
        record_proposal_event(proposal, ProposalEvent.LINKED_AS_REVERT, user_id, {column_name: str(original_id)})
    db.session.commit()
    return proposal


def is_revert_of(request: ChangeRequest, original: Original) -> bool:
    change = find_revert_change(original)
    return (
        change is not None
        and change.type == request.type
        and request.id != original.id
        and has_target_ids(original, request.target_ids)
        and get_change_definition(change.type).is_revert_to(request.before, request.after, change.after)
    )

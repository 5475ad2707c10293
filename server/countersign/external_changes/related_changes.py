"""The changes that a proposal reverts, that revert it, or that made it out of date."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from countersign.core.database import db
from countersign.external_changes.models import ExternalChange, RevertLink
from countersign.external_changes.queries import CHANGES_WITH_NAMES, ExternalChangeView, build_change_views
from countersign.external_changes.reverts import RevertStatus, build_revert_status, load_revert_proposals
from countersign.organizations.models import Membership
from countersign.proposals.models import Proposal, ProposalState
from countersign.proposals.targets import get_target
from countersign.proposals.views import ProposalView, build_views


@dataclass(frozen=True)
class ChangeGroup:
    proposals: list[ProposalView]
    external_changes: list[ExternalChangeView]


@dataclass(frozen=True)
class RelatedChanges:
    revert: RevertStatus
    reverted: ChangeGroup
    invalidated_by: ChangeGroup


def load_related_changes(proposal: Proposal, viewer: Membership) -> RelatedChanges:
    def build_group(proposals: Sequence[Proposal], changes: Sequence[ExternalChange]) -> ChangeGroup:
        return ChangeGroup(build_views(proposals, viewer) if proposals else [], build_change_views(changes, viewer))

    link = db.session.get(RevertLink, proposal.id)
    revert = load_revert_proposals(RevertLink.reverted_proposal_id, [proposal.id]).get(proposal.id)
    return RelatedChanges(
        revert=build_revert_status(proposal, revert, viewer),
        reverted=build_group(
            [link.reverted_proposal] if link and link.reverted_proposal else [],
            [link.external_change] if link and link.external_change else [],
        ),
        invalidated_by=build_group(*list_invalidating_changes(proposal)),
    )


def list_invalidating_changes(proposal: Proposal) -> tuple[list[Proposal], list[ExternalChange]]:
    """Return the changes to a differing object between the baseline's read and the invalidation."""
    if proposal.state is not ProposalState.OUT_OF_DATE:
        return [], []
    external_ids = {difference["external_id"] for difference in proposal.baseline_differences}
    start, end = proposal.baseline_read_at, proposal.state_changed_at
    applied_proposals = select(Proposal).where(
        Proposal.campaign_id == proposal.campaign_id, Proposal.applied_at > start, Proposal.write_started_at <= end
    )
    external_changes = CHANGES_WITH_NAMES.where(
        ExternalChange.campaign_id == proposal.campaign_id,
        ExternalChange.read_at > start,
        ExternalChange.read_at <= end,
    )
    return (
        [
            other
            for other in db.session.scalars(applied_proposals.order_by(Proposal.applied_at))
            if get_target(other).external_id in external_ids
        ],
        [
            change
            for change in db.session.scalars(external_changes.order_by(ExternalChange.changed_at))
            if get_target(change).external_id in external_ids
        ],
    )

"""What a batch would do, for review before it is sent. It does not contact Meta."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from countersign.campaigns.models import build_ads_manager_url
from countersign.organizations.models import Membership
from countersign.proposals.batches.budgets import BudgetChange, compute_budget_changes
from countersign.proposals.batches.models import BatchAction
from countersign.proposals.batches.selection import load_selection
from countersign.proposals.models import Proposal, ProposalType
from countersign.proposals.targets import find_target
from countersign.proposals.views import ProposalView, build_views, may_spend_until_applied


class ItemIssue(StrEnum):
    # Its state or the viewer's permissions do not allow the action.
    UNAVAILABLE = "unavailable"
    # Applying an earlier item makes it out of date.
    CONFLICT = "conflict"


@dataclass(frozen=True)
class SummaryItem:
    proposal: ProposalView
    issue: ItemIssue | None

    @property
    def may_spend_until_applied(self) -> bool:
        return may_spend_until_applied(self.proposal.row)

    @property
    def ads_manager_url(self) -> str:
        return build_ads_manager_url(self.proposal.row.account, self.proposal.row.campaign_external_id)


@dataclass(frozen=True)
class BatchSummary:
    """budget_changes and plan_count cover the items without an issue."""

    items: list[SummaryItem]
    budget_changes: list[BudgetChange]
    plan_count: int


def build_summary(membership: Membership, action: BatchAction, proposal_ids: Sequence[UUID]) -> BatchSummary:
    items = review_proposals(membership, action, load_selection(membership, action, proposal_ids))
    counted_proposals = [item.proposal.row for item in items if item.issue is None]
    plan_count = sum(proposal.type == ProposalType.CAMPAIGN_PLAN for proposal in counted_proposals)
    return BatchSummary(items, compute_budget_changes(counted_proposals), plan_count)


def review_proposals(membership: Membership, action: BatchAction, proposals: Sequence[Proposal]) -> list[SummaryItem]:
    """proposals is in execution order."""
    items: list[SummaryItem] = []
    counted_proposals: list[Proposal] = []
    for view in build_views(proposals, membership):
        if view.batch_action != action.value:
            items.append(SummaryItem(view, ItemIssue.UNAVAILABLE))
        elif any(changes_baseline(earlier, view.row) for earlier in counted_proposals):
            items.append(SummaryItem(view, ItemIssue.CONFLICT))
        else:
            items.append(SummaryItem(view, None))
            counted_proposals.append(view.row)
    return items


def changes_baseline(earlier: Proposal, later: Proposal) -> bool:
    target = find_target(earlier)
    return target is not None and target.external_id in later.baseline

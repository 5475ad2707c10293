"""A batch as its requester sees it."""

from dataclasses import dataclass
from uuid import UUID

from countersign.campaigns.models import build_ads_manager_url
from countersign.core.errors import NotFoundError
from countersign.organizations.access import get_membership
from countersign.organizations.models import Membership
from countersign.proposals.batches.items import get_attempt_result
from countersign.proposals.batches.models import (
    SKIPPED_CODE,
    UNFINISHED_STATUSES,
    Batch,
    BatchAction,
    BatchItem,
    ItemStatus,
)
from countersign.proposals.batches.queries import find_batch
from countersign.proposals.views import ProposalView, build_views, may_still_spend


@dataclass(frozen=True)
class BatchItemView:
    row: BatchItem
    action: BatchAction
    proposal: ProposalView
    status: ItemStatus
    refusal_code: str | None

    @property
    def may_still_spend(self) -> bool:
        is_apply_refused = self.action is BatchAction.APPLY and self.status is ItemStatus.REFUSED
        return may_still_spend(self.row.proposal, is_apply_refused=is_apply_refused)

    @property
    def ads_manager_url(self) -> str:
        return build_ads_manager_url(self.row.proposal.account, self.row.proposal.campaign_external_id)


@dataclass(frozen=True)
class BatchView:
    row: Batch
    items: list[BatchItemView]

    @property
    def item_count(self) -> int:
        return len(self.items)

    @property
    def finished_count(self) -> int:
        return sum(item.status not in UNFINISHED_STATUSES for item in self.items)

    @property
    def succeeded_count(self) -> int:
        return sum(item.status == ItemStatus.SUCCEEDED for item in self.items)

    @property
    def skipped_count(self) -> int:
        return sum(item.refusal_code == SKIPPED_CODE for item in self.items)


def get_own_batch(user_id: UUID, batch_id: UUID) -> tuple[Batch, Membership]:
    batch = find_batch(batch_id)
    if batch is None or batch.requested_by_id != user_id:
        raise NotFoundError(f"Batch id={batch_id} was not found")
    return batch, get_membership(user_id, batch.org_id)


def build_batch_view(batch: Batch, viewer: Membership) -> BatchView:
    """Omit the items of ad accounts that viewer can no longer access."""
    items = [item for item in batch.items if viewer.can_access_account(item.proposal.ad_account_id)]
    proposals = build_views([item.proposal for item in items], viewer)
    views = [
        BatchItemView(item, batch.action, view, *get_result(batch, item))
        for item, view in zip(items, proposals, strict=True)
    ]
    return BatchView(batch, views)


def get_result(batch: Batch, item: BatchItem) -> tuple[ItemStatus, str | None]:
    if item.status == ItemStatus.UNCONFIRMED:
        return get_attempt_result(batch, item)
    return item.status, item.refusal_code

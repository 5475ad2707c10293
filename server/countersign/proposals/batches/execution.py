"""Runs the items of a batch in order. It never sleeps: a periodic task continues a batch whose items must wait."""

from datetime import timedelta
from uuid import UUID

from countersign.audit.events import record_audit_event
from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.runtime import get_now
from countersign.notifications.creation import commit_push_release
from countersign.proposals.apply.write_check import WritesStoppedError
from countersign.proposals.batches.items import (
    attempt_item,
    commit_progress,
    defer_item,
    get_attempt_result,
    set_item_status,
)
from countersign.proposals.batches.models import (
    PAUSE_NOT_APPLIED_CODE,
    SKIPPED_CODE,
    TIMED_OUT_CODE,
    Batch,
    BatchAction,
    BatchItem,
    ItemStatus,
    WaitReason,
)
from countersign.proposals.batches.queries import find_batch
from countersign.proposals.batches.quota import commit_and_fetch_quota_wait
from countersign.proposals.changes.registry import adds_spend, stops_delivery
from countersign.proposals.emergency_stop import has_stop_since
from countersign.proposals.models import Proposal, ProposalState
from countersign.proposals.states import find_state_refusal

PENDING_PAUSE_WAIT = timedelta(seconds=10)


def run_batch(batch_id: UUID) -> None:
    """Run every item that is due. The lock makes a concurrent or redelivered call return at once."""
    with try_advisory_lock(f"batch:{batch_id}") as lock:
        batch = find_batch(batch_id) if lock else None
        if lock is None or batch is None or batch.finished_at is not None:
            return
        resolve_interrupted_items(batch)
        while not (end_code := find_end_code(batch)) and (item := select_next_item(batch)):
            pause = find_unapplied_pause(batch, item)
            # The quota read costs quota, so an item that waits for a pause does not make it.
            quota_wait = None if pause else commit_and_fetch_item_quota_wait(batch, item)
            # Once the lock is lost, another worker may have run the items that this one still sees as pending.
            lock.require_held()
            if pause:
                hold_increase(batch, item, pause)
            elif quota_wait:
                defer_account_items(batch, item.proposal.ad_account_id, quota_wait)
            else:
                attempt_item(batch, item)
        commit_push_release(batch.id)
        if end_code or not list_pending_items(batch):
            lock.require_held()
            finish_batch(batch, end_code)


def resolve_interrupted_items(batch: Batch) -> None:
    """The lock was free, so the process that left an item in running has died."""
    for item in batch.items:
        if item.status == ItemStatus.RUNNING:
            set_item_status(item, *get_attempt_result(batch, item))
            commit_progress(batch)


def list_pending_items(batch: Batch) -> list[BatchItem]:
    return [item for item in batch.items if item.status == ItemStatus.PENDING]


def find_end_code(batch: Batch) -> str | None:
    """A stop ends the batch even if it was lifted before the worker reached the next item."""
    if batch.action == BatchAction.APPLY and has_stop_since(batch.org_id, batch.created_at):
        return WritesStoppedError.code
    return TIMED_OUT_CODE if get_now() > batch.deadline else None


def select_next_item(batch: Batch) -> BatchItem | None:
    """Return the first due item. In one ad account, only a pause may run before a deferred pause."""
    blocked_account_ids: set[UUID] = set()
    for item in list_pending_items(batch):
        is_pause = stops_delivery(item.proposal.type)
        is_due = item.wait_until is None or item.wait_until <= get_now()
        if is_due and (is_pause or item.proposal.ad_account_id not in blocked_account_ids):
            return item
        if is_pause:
            blocked_account_ids.add(item.proposal.ad_account_id)
    return None


def commit_and_fetch_item_quota_wait(batch: Batch, item: BatchItem) -> timedelta | None:
    """Return how long item must wait for its ad account's quota, or None if it may run now."""
    if batch.action != BatchAction.APPLY or item.proposal.state != ProposalState.APPROVED:
        return None
    return commit_and_fetch_quota_wait(item.proposal.account)


def find_unapplied_pause(batch: Batch, item: BatchItem) -> Proposal | None:
    """Return a pause that the review counted, if item would add spend to its campaign without it."""
    if batch.action != BatchAction.APPLY or not adds_spend(item.proposal):
        return None
    for other in batch.items:
        is_counted_pause = stops_delivery(other.proposal.type) and other.refusal_code != SKIPPED_CODE
        is_same_campaign = other.proposal.campaign_id == item.proposal.campaign_id
        if is_counted_pause and is_same_campaign and other.proposal.state != ProposalState.APPLIED:
            return other.proposal
    return None


def hold_increase(batch: Batch, item: BatchItem, pause: Proposal) -> None:
    """The item waits while it is approved and pause can still be applied, by this batch or by a person."""
    if refusal := find_state_refusal(item.proposal, ProposalState.APPROVED):
        set_item_status(item, ItemStatus.REFUSED, refusal.code)
    elif pause.state in (ProposalState.APPROVED, ProposalState.APPLYING):
        defer_item(item, WaitReason.PENDING_PAUSE, PENDING_PAUSE_WAIT)
    else:
        set_item_status(item, ItemStatus.REFUSED, PAUSE_NOT_APPLIED_CODE)
    commit_progress(batch)


def defer_account_items(batch: Batch, ad_account_id: UUID, duration: timedelta) -> None:
    for item in list_pending_items(batch):
        if item.proposal.ad_account_id == ad_account_id:
            defer_item(item, WaitReason.QUOTA, duration)
    commit_progress(batch)


def finish_batch(batch: Batch, end_code: str | None) -> None:
    for item in list_pending_items(batch):
        set_item_status(item, ItemStatus.REFUSED, end_code)
    batch.finished_at = get_now()
    record_audit_event("batch.finished", subject_id=batch.id, actor_id=None, org_id=batch.org_id)
    commit_progress(batch)

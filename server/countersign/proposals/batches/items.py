"""The attempt of each item, and its stored result. It is repeated only after a refusal that sent nothing."""

from datetime import timedelta

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.organizations.live_events import emit_to_user
from countersign.proposals.apply.procedure import apply_proposal
from countersign.proposals.batches.models import (
    INTERRUPTED_CODE,
    Batch,
    BatchAction,
    BatchItem,
    ItemStatus,
    WaitReason,
)
from countersign.proposals.decisions import approve_proposal
from countersign.proposals.errors import CampaignBusyError, EditTooSoonError, MetaRateLimitedError
from countersign.proposals.models import ProposalState, ProposalType

# Nothing was sent after these refusals, and each names the time after which the item can be tried again.
WAIT_REASONS_BY_REFUSAL: dict[type[ApiError], WaitReason] = {
    CampaignBusyError: WaitReason.CAMPAIGN_BUSY,
    EditTooSoonError: WaitReason.EDIT_INTERVAL,
    MetaRateLimitedError: WaitReason.QUOTA,
}
STATUSES_BY_APPLY_STATE = {
    ProposalState.APPLYING: ItemStatus.UNCONFIRMED,
    ProposalState.APPLIED: ItemStatus.SUCCEEDED,
    ProposalState.FAILED: ItemStatus.FAILED,
}


class PlanNeedsReviewError(ApiError):
    """A summary does not show a plan's ads, so a plan is approved only on its own."""

    status_code, code = 409, "plan_needs_review"


def attempt_item(batch: Batch, item: BatchItem) -> None:
    """Commit running before the action, so that no later run repeats it after a crash."""
    set_item_status(item, ItemStatus.RUNNING)
    commit_progress(batch)
    try:
        run_action(batch, item)
    except ApiError as refusal:
        db.session.rollback()
        defer_or_refuse_item(batch, item, refusal)
    else:
        set_item_status(item, *get_attempt_result(batch, item))
    commit_progress(batch)


def defer_or_refuse_item(batch: Batch, item: BatchItem, refusal: ApiError) -> None:
    """An item waits only if the batch can still try it again afterwards."""
    if wait_reason := WAIT_REASONS_BY_REFUSAL.get(type(refusal)):
        duration = timedelta(seconds=refusal.details["retry_after_seconds"])
        if get_now() + duration < batch.deadline:
            defer_item(item, wait_reason, duration)
            return
    set_item_status(item, ItemStatus.REFUSED, refusal.code)


def run_action(batch: Batch, item: BatchItem) -> None:
    if batch.action == BatchAction.APPLY:
        apply_proposal(batch.requested_by_id, item.proposal_id, push_hold_id=batch.id)
    elif item.proposal.type == ProposalType.CAMPAIGN_PLAN:
        raise PlanNeedsReviewError(f"proposal_id={item.proposal_id} is a plan")
    else:
        approve_proposal(batch.requested_by_id, item.proposal_id, push_hold_id=batch.id)


def get_attempt_result(batch: Batch, item: BatchItem) -> tuple[ItemStatus, str | None]:
    """Derive the status and the refusal code of an attempted item from its proposal."""
    proposal = item.proposal
    if batch.action == BatchAction.APPROVE:
        if proposal.decided_by_id == batch.requested_by_id and proposal.state != ProposalState.REJECTED:
            return ItemStatus.SUCCEEDED, None
    elif proposal.applied_by_id == batch.requested_by_id and proposal.state in STATUSES_BY_APPLY_STATE:
        return STATUSES_BY_APPLY_STATE[proposal.state], None
    return ItemStatus.REFUSED, INTERRUPTED_CODE


def set_item_status(item: BatchItem, status: ItemStatus, refusal_code: str | None = None) -> None:
    item.status, item.refusal_code = status, refusal_code
    item.wait_reason, item.wait_until = None, None


def defer_item(item: BatchItem, reason: WaitReason, duration: timedelta) -> None:
    item.status, item.wait_reason, item.wait_until = ItemStatus.PENDING, reason, get_now() + duration


def commit_progress(batch: Batch) -> None:
    emit_to_user("batch.changed", batch.requested_by_id, batch.org_id, batch.id)
    db.session.commit()

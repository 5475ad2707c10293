from collections.abc import Collection, Sequence
from threading import BoundedSemaphore
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.core.tasks import enqueue_task
from countersign.organizations.models import Membership
from countersign.proposals.apply.write_check import require_writes_allowed
from countersign.proposals.batches.execution import run_batch
from countersign.proposals.batches.items import set_item_status
from countersign.proposals.batches.models import SKIPPED_CODE, Batch, BatchAction, BatchItem, ItemStatus
from countersign.proposals.batches.selection import load_selection
from countersign.proposals.batches.summary import ItemIssue, review_proposals
from countersign.proposals.batches.tasks import continue_batch
from countersign.proposals.errors import ApprovalRevokedError
from countersign.proposals.models import Proposal, ProposalState
from countersign.proposals.states import find_state_refusal

# A running batch keeps a connection. The rest of the process's pool stays free for other requests, such as the stop.
APPROVAL_SLOTS = BoundedSemaphore(3)
# Shorter than the app's request timeout.
APPROVAL_SLOT_TIMEOUT_SECONDS = 10


class BatchIdConflictError(ApiError):
    status_code, code = 409, "batch_id_conflict"


def commit_batch_start(
    membership: Membership,
    batch_id: UUID,
    action: BatchAction,
    proposal_ids: Sequence[UUID],
    skipped_ids: Collection[UUID] = (),
) -> None:
    """Store the batch, then approve in this process or queue the applies. A repeated request changes nothing.

    Approvals are queued too if this process stays busy with other batches.
    """
    proposals = load_selection(membership, action, proposal_ids)
    if not insert_batch(membership, batch_id, action):
        require_same_request(db.session.get_one(Batch, batch_id), membership, action, proposal_ids)
        return
    if action == BatchAction.APPLY:
        require_writes_allowed(membership.org_id)
    refusal_codes = dict.fromkeys(skipped_ids, SKIPPED_CODE)
    if action == BatchAction.APPLY:
        refusal_codes |= find_uncounted_items(membership, [row for row in proposals if row.id not in skipped_ids])
    for position, proposal in enumerate(proposals):
        item = BatchItem(batch_id=batch_id, proposal_id=proposal.id, position=position)
        if refusal_code := refusal_codes.get(proposal.id):
            set_item_status(item, ItemStatus.REFUSED, refusal_code)
        db.session.add(item)
    record_audit_event(
        "batch.started",
        subject_id=batch_id,
        actor_id=membership.user_id,
        org_id=membership.org_id,
        details={"action": action, "proposal_count": len(proposals)},
    )
    db.session.commit()

    if action == BatchAction.APPROVE and APPROVAL_SLOTS.acquire(timeout=APPROVAL_SLOT_TIMEOUT_SECONDS):
        try:
            run_batch(batch_id)
        finally:
            APPROVAL_SLOTS.release()
    else:
        enqueue_task(continue_batch, str(batch_id))


def find_uncounted_items(membership: Membership, proposals: Sequence[Proposal]) -> dict[UUID, str]:
    """Return a refusal code for each proposal that a review would not count now, whatever the client saw."""
    refusal_codes = {}
    for item in review_proposals(membership, BatchAction.APPLY, proposals):
        proposal = item.proposal.row
        if item.issue is ItemIssue.CONFLICT:
            refusal_codes[proposal.id] = SKIPPED_CODE
        elif item.issue is ItemIssue.UNAVAILABLE:
            state_refusal = find_state_refusal(proposal, ProposalState.APPROVED)
            refusal_codes[proposal.id] = state_refusal.code if state_refusal else ApprovalRevokedError.code
    return refusal_codes


def insert_batch(membership: Membership, batch_id: UUID, action: BatchAction) -> bool:
    """Return False if batch_id exists. A concurrent insert of the same id is awaited."""
    statement = insert(Batch).values(
        id=batch_id, org_id=membership.org_id, requested_by_id=membership.user_id, action=action, created_at=get_now()
    )
    return db.session.scalar(statement.on_conflict_do_nothing().returning(Batch.id)) is not None


def require_same_request(
    batch: Batch, membership: Membership, action: BatchAction, proposal_ids: Sequence[UUID]
) -> None:
    stored_request = (batch.requested_by_id, batch.action, {item.proposal_id for item in batch.items})
    if stored_request != (membership.user_id, action, set(proposal_ids)):
        raise BatchIdConflictError(f"batch_id={batch.id} was used for a different request")

"""The only entry to the code that creates or changes ad objects in Meta. A plan continues in plans.execution.

Meta has no conditional write and no idempotency key for updates. The procedure therefore compares a read with the
baseline, sends the write at most once, and confirms it with another read.
"""

from uuid import UUID

from countersign.ad_accounts.credentials import commit_and_create_client
from countersign.core.runtime import get_settings
from countersign.core.tasks import enqueue_task
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.meta_api.writes import AdWriteClient, update_ad_object
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission
from countersign.proposals.apply.attempts import (
    Attempt,
    commit_attempt_start,
    commit_release,
    commit_write_start,
    lock_attempt,
)
from countersign.proposals.apply.outcomes import commit_failure, commit_out_of_date, commit_verification
from countersign.proposals.baseline import build_baseline, find_differences
from countersign.proposals.cache_updates import commit_snapshot
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.errors import ProposalOutOfDateError, convert_temporary_error
from countersign.proposals.expiry import commit_due_expiry
from countersign.proposals.invalidation import commit_changed_proposals
from countersign.proposals.models import FailureCode, Proposal, ProposalType
from countersign.proposals.plans.tasks import run_plan
from countersign.proposals.snapshots import fetch_baseline_snapshot
from countersign.proposals.targets import get_target


def apply_proposal(user_id: UUID, proposal_id: UUID, push_hold_id: UUID | None = None) -> Proposal:
    """Return the proposal as applied, as failed, or as applying while the outcome is open. A refusal raises."""
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPLY)
    commit_due_expiry(proposal)
    attempt = commit_attempt_start(proposal_id, user_id, push_hold_id)
    if proposal.type is ProposalType.CAMPAIGN_PLAN:
        enqueue_task(run_plan, str(proposal_id), str(attempt.id))
    else:
        apply_change(proposal, attempt)
    return proposal


def apply_change(proposal: Proposal, attempt: Attempt) -> None:
    target, definition, settings = get_target(proposal), get_change_definition(proposal.type), get_settings()
    try:
        read_client = commit_and_create_client(GraphClient, proposal.account, settings.meta_read_timeout_seconds)
        snapshot = fetch_baseline_snapshot(read_client, target, definition)
        commit_snapshot(target, snapshot)
        if differences := find_differences(proposal.baseline, build_baseline(target, definition, snapshot)):
            commit_changed_proposals(target, attempt.push_hold_id)
            commit_out_of_date(attempt, differences)
            raise ProposalOutOfDateError(f"external_id={target.external_id} differs from the proposal's baseline")
        write_client = commit_and_create_client(AdWriteClient, proposal.account, settings.meta_write_timeout_seconds)
    except GraphError as error:
        # Nothing was sent, so the approval stays usable if the error is temporary.
        proposal = lock_attempt(attempt)
        if refusal := convert_temporary_error(error):
            commit_release(proposal, refusal.code)
            raise refusal from error
        commit_failure(proposal.id, FailureCode.PLATFORM_ERROR, error.user_message, attempt.push_hold_id)
        return

    commit_write_start(attempt)
    try:
        update_ad_object(write_client, target.external_id, definition.build_write_fields(proposal.after))
    except GraphError as error:
        if not error.is_outcome_unknown:
            commit_failure(proposal.id, FailureCode.PLATFORM_ERROR, error.user_message, attempt.push_hold_id)
            return

    commit_verification(proposal, attempt.push_hold_id)

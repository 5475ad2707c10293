"""The only entry to the code that creates or changes ad objects in Meta. A plan continues in plans.execution.

Meta has no conditional write and no idempotency key for updates. The procedure therefore compares a read with the
baseline, sends the write at most once, and confirms it with another read.
"""

from uuid import UUID

from countersign.ad_accounts.credentials import commit_and_create_client, create_graph_client
from countersign.core.errors import ApiError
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
    commit_refused_attempt,
    commit_write_start,
    lock_attempt,
)
from countersign.proposals.apply.meta_limits import require_acceptable_write
from countersign.proposals.apply.outcomes import commit_failure, commit_out_of_date, commit_verification
from countersign.proposals.apply.pre_write_read import (
    fetch_pre_write_read,
    find_baseline_differences,
    store_pre_write_read,
)
from countersign.proposals.apply.recovery import commit_stalled_release
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.errors import ProposalOutOfDateError, convert_temporary_error
from countersign.proposals.expiry import commit_due_expiry
from countersign.proposals.invalidation import commit_changed_proposals
from countersign.proposals.models import FailureCode, Proposal, ProposalType
from countersign.proposals.plans.tasks import run_plan
from countersign.proposals.targets import get_target


def apply_proposal(user_id: UUID, proposal_id: UUID, push_hold_id: UUID | None = None) -> Proposal:
    """Return the proposal as applied, as failed, or as applying while the outcome is open. A refusal raises."""
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPLY)
    commit_due_expiry(proposal)
    if proposal.campaign_external_id:
        commit_stalled_release(proposal.campaign_external_id)
    attempt = commit_attempt_start(proposal_id, user_id, push_hold_id)
    if proposal.type is ProposalType.CAMPAIGN_PLAN:
        enqueue_task(run_plan, str(proposal_id), str(attempt.id))
    else:
        apply_change(proposal, attempt)
    return proposal


def apply_change(proposal: Proposal, attempt: Attempt) -> None:
    """Nothing is stored between the read and the write, because storing can wait for a sync."""
    target, definition, settings = get_target(proposal), get_change_definition(proposal.type), get_settings()
    try:
        read_client = commit_and_create_client(GraphClient, proposal.account, settings.meta_read_timeout_seconds)
        write_client = create_graph_client(
            AdWriteClient, proposal.account.business_manager, settings.meta_write_timeout_seconds
        )
        read = fetch_pre_write_read(read_client, proposal)
    except GraphError as error:
        end_attempt_after_failed_read(attempt, error)
        return

    if differences := find_baseline_differences(proposal, read):
        store_pre_write_read(target, read)
        commit_changed_proposals(target, attempt.push_hold_id)
        commit_out_of_date(attempt, differences)
        raise ProposalOutOfDateError(f"external_id={target.external_id} differs from the proposal's baseline")
    try:
        require_acceptable_write(proposal, read)
    except ApiError as refusal:
        commit_refused_attempt(lock_attempt(attempt), refusal)
        raise

    commit_write_start(attempt, read.ended_at)
    try:
        update_ad_object(write_client, target.external_id, definition.build_write_fields(proposal.after))
    except GraphError as error:
        if not error.is_outcome_unknown:
            commit_failure(proposal.id, FailureCode.PLATFORM_ERROR, error.user_message, attempt.push_hold_id)
            return

    commit_verification(proposal, attempt.push_hold_id)


def end_attempt_after_failed_read(attempt: Attempt, error: GraphError) -> None:
    """Nothing was sent, so the approval stays usable unless Meta refused the read for good."""
    proposal = lock_attempt(attempt)
    if refusal := convert_temporary_error(error):
        commit_refused_attempt(proposal, refusal)
        raise refusal from error
    commit_failure(proposal.id, FailureCode.PLATFORM_ERROR, error.user_message, attempt.push_hold_id)

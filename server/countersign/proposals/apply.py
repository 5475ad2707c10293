"""The only entry to the code that creates or changes ad objects in Meta. A plan continues in plans.execution.

Meta has no conditional write and no idempotency key for updates. The procedure therefore compares a live read with
the baseline, sends the write at most once, and confirms it with another read.
"""

from uuid import UUID

from countersign.core.database import db
from countersign.core.runtime import get_settings
from countersign.core.tasks import enqueue_task
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.writes import update_daily_budget, update_status
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission
from countersign.proposals.apply_attempts import commit_write_start, lock_attempt, release_attempt, start_attempt
from countersign.proposals.apply_outcomes import fail_proposal, verify_write
from countersign.proposals.baseline import Target, build_baseline, find_differences, get_target
from countersign.proposals.errors import MetaRateLimitedError, MetaUnavailableError, ProposalOutOfDateError
from countersign.proposals.invalidation import mark_changed_proposals, mark_out_of_date
from countersign.proposals.live_read import fetch_live_snapshot, prepare_graph_client
from countersign.proposals.models import FailureCode, Proposal, ProposalType
from countersign.proposals.plans.tasks import run_plan


def apply_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    """Return the proposal as applied, as failed, or as applying while the outcome is open. A refusal raises."""
    proposal, membership = get_accessible_resource(user_id, Proposal, proposal_id)
    require_permission(membership, Permission.APPLY)
    attempt_id = start_attempt(proposal_id, user_id)
    if proposal.type == ProposalType.CAMPAIGN_PLAN:
        enqueue_task(run_plan, str(proposal_id), str(attempt_id))
        return proposal

    target = get_target(proposal)
    try:
        require_unchanged_baseline(proposal, target, attempt_id)
        client = prepare_graph_client(target.campaign, get_settings().meta_write_timeout_seconds)
    except GraphError as error:
        end_attempt_after_failed_read(lock_attempt(proposal_id, attempt_id), error)
        return proposal

    commit_write_start(proposal_id, attempt_id)
    try:
        if proposal.type == ProposalType.SET_DAILY_BUDGET:
            update_daily_budget(client, target.external_id, proposal.after["daily_budget_minor"])
        else:
            update_status(client, target.external_id, proposal.after["status"])
    except GraphError as error:
        if not error.is_outcome_unknown:
            fail_proposal(proposal_id, FailureCode.PLATFORM_ERROR, error.user_message)
            return proposal

    verify_write(proposal)
    return proposal


def require_unchanged_baseline(proposal: Proposal, target: Target, attempt_id: UUID) -> None:
    differences = find_differences(proposal.baseline, build_baseline(target, fetch_live_snapshot(target)))
    db.session.commit()
    if differences:
        mark_changed_proposals(proposal.ad_account_id, proposal.campaign_id)
        db.session.commit()
        mark_out_of_date(lock_attempt(proposal.id, attempt_id), differences)
        db.session.commit()
        raise ProposalOutOfDateError(f"external_id={target.external_id} differs from the proposal's baseline")


def end_attempt_after_failed_read(proposal: Proposal, error: GraphError) -> None:
    """Nothing was sent, so the approval stays usable if the error is temporary."""
    if error.kind == GraphErrorKind.RATE_LIMITED:
        release_attempt(proposal, MetaRateLimitedError.code)
        raise MetaRateLimitedError(str(error), retry_after_seconds=error.retry_after_seconds) from error
    if error.kind == GraphErrorKind.UNAVAILABLE:
        release_attempt(proposal, MetaUnavailableError.code)
        raise MetaUnavailableError(str(error)) from error
    fail_proposal(proposal.id, FailureCode.PLATFORM_ERROR, error.user_message)

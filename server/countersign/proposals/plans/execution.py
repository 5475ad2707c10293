"""Runs, in the worker, the attempt that apply_proposal started for a plan.

Any number of workers can run the same attempt: a step is sent only by the one that commits its write_started_at. A
started step without an id is never sent again. A read finds its object, or the plan fails as outcome_unknown.

Every request leaves the quota for two pauses. A step without quota stays unsent until continue_plans runs it again.
"""

import logging
from collections.abc import Callable
from datetime import datetime
from functools import partial

from countersign.ad_accounts.credentials import (
    DisconnectedError,
    commit_and_create_client,
    commit_and_create_guarded_client,
)
from countersign.ad_accounts.quota import FOREGROUND_SHARE, QuotaLedger, QuotaReservedError
from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api import writes
from countersign.meta_api.errors import GraphError
from countersign.meta_api.usage import POINTS_BY_METHOD
from countersign.proposals.apply.attempts import Attempt, lock_attempt
from countersign.proposals.apply.outcomes import commit_failure
from countersign.proposals.apply.recovery import get_verification_deadline
from countersign.proposals.errors import AccountDisconnectedError, ProposalStateError
from countersign.proposals.models import FailureCode
from countersign.proposals.plans.attempts import (
    commit_attempt_end,
    commit_created_id,
    commit_progress_read,
    commit_refusal,
    commit_step_start,
    commit_wait_check,
)
from countersign.proposals.plans.models import PlanStep, StepKind
from countersign.proposals.plans.parameters import build_ad, build_ad_set, build_campaign, build_creative
from countersign.proposals.plans.steps import PlanProgress
from countersign.proposals.plans.verification import commit_plan_verification, find_created_id

# Meta's error for a creative from an app that is not published.
DEVELOPMENT_MODE_CODE = 1885183

logger = logging.getLogger(__name__)


def run_plan_attempt(attempt: Attempt) -> None:
    try:
        while advance_plan(attempt):
            pass
    except ProposalStateError:
        db.session.rollback()
        logger.info("Plan attempt has ended: proposal_id=%s attempt_id=%s", attempt.proposal_id, attempt.id)


def advance_plan(attempt: Attempt) -> bool:
    """Work on the first step without an id. Return whether it has one now."""
    progress = commit_progress_read(attempt)
    step = progress.find_next_step()
    if step is None:
        confirm_plan(progress)
        return False
    if step.write_started_at is None:
        return send_step(progress, step, attempt)
    if (get_now() - step.write_started_at).total_seconds() < get_timeout_seconds():
        return False
    return resolve_step(progress, step)


def send_step(progress: PlanProgress, step: PlanStep, attempt: Attempt) -> bool:
    try:
        client = commit_and_create_client(writes.AdWriteClient, progress.proposal.account, get_timeout_seconds())
    except DisconnectedError as error:
        commit_attempt_end(lock_attempt(attempt), AccountDisconnectedError(str(error)))
        return False
    if not reserve_write_quota(client.credentials.app_id, progress.proposal.account.external_id):
        commit_wait_check(attempt)
        return False
    send_request = prepare_request(client, progress, step)
    if not commit_step_start(step, attempt):
        return False
    try:
        external_id = send_request()
    except GraphError as error:
        if error.is_outcome_unknown:
            return resolve_step(progress, step)
        commit_refusal(step, get_failure_code(error), error.user_message)
        return False
    commit_created_id(step, external_id)
    return True


def reserve_write_quota(app_id: str, account_external_id: str) -> bool:
    """The write client has no share, because a step that has started cannot wait."""
    try:
        QuotaLedger(app_id, account_external_id, FOREGROUND_SHARE).reserve_points(POINTS_BY_METHOD["POST"])
    except QuotaReservedError:
        return False
    return True


def get_failure_code(error: GraphError) -> FailureCode:
    is_app_unpublished = DEVELOPMENT_MODE_CODE in (error.code, error.subcode)
    return FailureCode.APP_NOT_PUBLISHED if is_app_unpublished else FailureCode.PLATFORM_ERROR


def prepare_request(client: writes.AdWriteClient, progress: PlanProgress, step: PlanStep) -> Callable[[], str]:
    """Load everything that the request needs, so that it follows commit_step_start without further queries."""
    account_id = progress.proposal.account.external_id
    key = f"{step.proposal_id}-{step.position}"
    match step.kind:
        case StepKind.IMAGE:
            return partial(writes.upload_image, client, account_id, progress.get_image_content(step))
        case StepKind.CREATIVE:
            return partial(writes.create_creative, client, account_id, build_creative(progress, step), key)
        case StepKind.CAMPAIGN:
            return partial(writes.create_campaign, client, account_id, build_campaign(progress, step), key)
        case StepKind.AD_SET:
            return partial(writes.create_ad_set, client, account_id, build_ad_set(progress, step), key)
        case StepKind.AD:
            return partial(writes.create_ad, client, account_id, build_ad(progress, step), key)


def resolve_step(progress: PlanProgress, step: PlanStep) -> bool:
    try:
        client = commit_and_create_guarded_client(progress.proposal.account, get_timeout_seconds())
        external_id = find_created_id(client, progress, step, get_last_write_time(progress))
    except GraphError as error:
        logger.warning("Lookup failed: proposal_id=%s position=%d %s", step.proposal_id, step.position, error)
        external_id = None
    if external_id is None:
        fail_after_verification_period(progress)
        return False
    commit_created_id(step, external_id)
    return True


def confirm_plan(progress: PlanProgress) -> None:
    try:
        client = commit_and_create_guarded_client(progress.proposal.account, get_timeout_seconds())
        commit_plan_verification(client, progress)
    except GraphError as error:
        logger.warning("Verification read failed: proposal_id=%s %s", progress.proposal.id, error)
    fail_after_verification_period(progress)


def fail_after_verification_period(progress: PlanProgress) -> None:
    if get_now() > get_verification_deadline(get_last_write_time(progress)):
        commit_failure(progress.proposal.id, FailureCode.OUTCOME_UNKNOWN)


def get_last_write_time(progress: PlanProgress) -> datetime:
    return max(step.write_started_at for step in progress.steps if step.write_started_at)


def get_timeout_seconds() -> float:
    return get_settings().meta_plan_timeout_seconds

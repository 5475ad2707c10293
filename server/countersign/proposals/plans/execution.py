"""Runs, in the worker, the attempt that apply_proposal started for a plan.

Any number of workers can run the same attempt: a step is sent only by the one that commits its write_started_at. A
started step without an id is never sent again. A read finds its object, or the plan fails as outcome_unknown.
"""

import logging
from collections.abc import Callable
from datetime import datetime
from functools import partial
from uuid import UUID

from countersign.ad_accounts.graph_client import create_graph_client
from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api import writes
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.proposals.apply_attempts import lock_attempt
from countersign.proposals.apply_outcomes import fail_proposal
from countersign.proposals.errors import ProposalStateError
from countersign.proposals.models import FailureCode
from countersign.proposals.plans.attempts import commit_created_id, commit_refusal, commit_step_start
from countersign.proposals.plans.models import PlanStep, StepKind
from countersign.proposals.plans.parameters import build_ad, build_ad_set, build_campaign, build_creative
from countersign.proposals.plans.steps import PlanProgress, load_progress
from countersign.proposals.plans.verification import find_created_id, verify_plan
from countersign.proposals.recovery import get_verification_deadline

logger = logging.getLogger(__name__)


def run_plan_attempt(proposal_id: UUID, attempt_id: UUID) -> None:
    try:
        while advance_plan(proposal_id, attempt_id):
            pass
    except ProposalStateError:
        db.session.rollback()
        logger.info("Plan attempt has ended: proposal_id=%s attempt_id=%s", proposal_id, attempt_id)


def advance_plan(proposal_id: UUID, attempt_id: UUID) -> bool:
    """Work on the first step without an id. Return whether it has one now."""
    db.session.expire_all()
    progress = load_progress(lock_attempt(proposal_id, attempt_id))
    db.session.commit()
    step = progress.find_next_step()
    if step is None:
        confirm_plan(progress)
        return False
    if step.write_started_at is None:
        return send_step(progress, step, attempt_id)
    if (get_now() - step.write_started_at).total_seconds() < get_settings().meta_plan_timeout_seconds:
        return False
    return resolve_step(progress, step)


def send_step(progress: PlanProgress, step: PlanStep, attempt_id: UUID) -> bool:
    try:
        send_request = prepare_request(progress, step)
    except GraphError as error:
        fail_proposal(step.proposal_id, FailureCode.PLATFORM_ERROR, error.user_message)
        return False
    if not commit_step_start(step, attempt_id):
        return False
    try:
        external_id = send_request()
    except GraphError as error:
        if error.is_outcome_unknown:
            return resolve_step(progress, step)
        commit_refusal(step, error.user_message)
        return False
    commit_created_id(step, external_id)
    return True


def prepare_request(progress: PlanProgress, step: PlanStep) -> Callable[[], str]:
    """Load everything that the request needs, so that it follows commit_step_start without further queries."""
    client, account_id = prepare_client(progress), progress.proposal.account.external_id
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
        external_id = find_created_id(prepare_client(progress), progress, step, get_last_write_time(progress))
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
        verify_plan(prepare_client(progress), progress)
    except GraphError as error:
        logger.warning("Verification read failed: proposal_id=%s %s", progress.proposal.id, error)
    fail_after_verification_period(progress)


def fail_after_verification_period(progress: PlanProgress) -> None:
    if get_now() > get_verification_deadline(get_last_write_time(progress)):
        fail_proposal(progress.proposal.id, FailureCode.OUTCOME_UNKNOWN)


def get_last_write_time(progress: PlanProgress) -> datetime:
    return max(step.write_started_at for step in progress.steps if step.write_started_at)


def prepare_client(progress: PlanProgress) -> GraphClient:
    """Create the client and end the transaction, so that no connection is held while Meta answers."""
    client = create_graph_client(progress.proposal.account.business_manager, get_settings().meta_plan_timeout_seconds)
    db.session.commit()
    return client

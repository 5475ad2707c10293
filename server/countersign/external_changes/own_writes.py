"""Finds the proposal whose write explains an observed change. A write explains at most one."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from countersign.core.database import db
from countersign.proposals.models import FailureCode, Proposal, ProposalState
from countersign.proposals.observed_changes import ChangeKind, ObservedChange
from countersign.proposals.plans.models import PlanStep, StepKind

# A write with an unknown outcome stops explaining changes once a read this much later still shows the old value.
UNKNOWN_OUTCOME_PERIOD = timedelta(hours=24)

IS_UNMATCHED = ~exists().where(ObservedChange.proposal_id == Proposal.id)


def find_explaining_proposal_id(change: ObservedChange) -> UUID | None:
    return find_plan_id(change) if change.kind is ChangeKind.CREATION else find_update_id(change)


def find_update_id(change: ObservedChange) -> UUID | None:
    if change.last_write_started_at is None:
        return None
    is_confirmed_later = Proposal.applied_at > change.previous_read_at
    is_outcome_unknown = (
        (Proposal.failure_code == FailureCode.OUTCOME_UNKNOWN)
        & (Proposal.before == change.before)
        & (Proposal.write_started_at > change.previous_read_at - UNKNOWN_OUTCOME_PERIOD)
    )
    statement = select(Proposal.id).where(
        Proposal.campaign_id == change.campaign_id,
        Proposal.ad_set_id.is_not_distinct_from(change.ad_set_id),
        Proposal.after == change.after,
        Proposal.write_started_at <= change.last_write_started_at,
        (Proposal.state == ProposalState.APPLYING) | is_confirmed_later | is_outcome_unknown,
        IS_UNMATCHED,
    )
    return db.session.scalar(statement.order_by(Proposal.write_started_at.desc()).limit(1))


def find_plan_id(change: ObservedChange) -> UUID | None:
    """A create request without a response has no id yet, so it is matched by the planned name."""
    is_unanswered = (
        PlanStep.external_id.is_(None)
        & ~PlanStep.is_refused
        & (PlanStep.write_started_at > change.previous_read_at - UNKNOWN_OUTCOME_PERIOD)
        & (Proposal.after["name"].astext == change.campaign.name)
    )
    statement = (
        select(Proposal.id)
        .join(PlanStep, PlanStep.proposal_id == Proposal.id)
        .where(Proposal.ad_account_id == change.ad_account_id, PlanStep.kind == StepKind.CAMPAIGN, IS_UNMATCHED)
        .where((PlanStep.external_id == change.campaign.external_id) | is_unanswered)
    )
    return db.session.scalar(statement.order_by(PlanStep.external_id.nulls_last()).limit(1))

from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from countersign.core.database import db
from countersign.core.tasks import enqueue_task
from countersign.organizations.worker_slots import limit_per_organization
from countersign.proposals.apply.attempts import Attempt
from countersign.proposals.models import IS_APPLYING, Proposal, ProposalType
from countersign.proposals.plans.execution import run_plan_attempt


@shared_task(name="plans.run-attempt")
@limit_per_organization(Proposal.org_id)
def run_plan(proposal_id: str, attempt_id: str) -> None:
    run_plan_attempt(Attempt(id=UUID(attempt_id), proposal_id=UUID(proposal_id)))


@shared_task(name="plans.continue-attempts")
def continue_plans() -> None:
    """Queue every running attempt again: its message may be lost, its worker dead, or a step or a read due."""
    statement = select(Proposal.id, Proposal.apply_attempt_id).where(
        IS_APPLYING, Proposal.type == ProposalType.CAMPAIGN_PLAN
    )
    for proposal_id, attempt_id in db.session.execute(statement).all():
        enqueue_task(run_plan, str(proposal_id), str(attempt_id))

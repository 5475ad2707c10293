from uuid import UUID

from celery import shared_task

from countersign.core.database import db
from countersign.core.tasks import enqueue_task
from countersign.impact.capture import capture_apply_totals, list_uncaptured_proposal_ids
from countersign.organizations.worker_slots import limit_per_organization
from countersign.proposals.models import Proposal


@shared_task(name="impact.enqueue-captures")
def enqueue_captures() -> None:
    for proposal_id in list_uncaptured_proposal_ids():
        enqueue_task(run_capture, str(proposal_id))


@shared_task(name="impact.capture")
@limit_per_organization(Proposal.org_id)
def run_capture(proposal_id: str) -> None:
    capture_apply_totals(UUID(proposal_id))
    db.session.commit()

from uuid import UUID

from celery import shared_task

from countersign.core.tasks import enqueue_task
from countersign.organizations.worker_slots import limit_per_organization
from countersign.proposals.batches.execution import run_batch
from countersign.proposals.batches.models import Batch
from countersign.proposals.batches.queries import list_unfinished_batch_ids


@shared_task(name="batches.continue")
@limit_per_organization(Batch.org_id)
def continue_batch(batch_id: str) -> None:
    run_batch(UUID(batch_id))


@shared_task(name="batches.continue-unfinished")
def continue_batches() -> None:
    """Queue every unfinished batch again, in case its message was lost, its worker died or its wait has ended."""
    for batch_id in list_unfinished_batch_ids():
        enqueue_task(continue_batch, str(batch_id))

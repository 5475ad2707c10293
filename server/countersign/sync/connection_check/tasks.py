from uuid import UUID

from celery import shared_task

from countersign.core.tasks import enqueue_task
from countersign.organizations.worker_slots import limit_per_organization
from countersign.sync.connection_check.models import ConnectionCheck
from countersign.sync.connection_check.runs import commit_check_run, list_due_check_ids


@shared_task(name="enqueue-due-connection-checks")
def enqueue_due_checks() -> None:
    for check_id in list_due_check_ids():
        enqueue_task(run_connection_check, str(check_id))


@shared_task(name="sync-connection-check")
@limit_per_organization(ConnectionCheck.org_id)
def run_connection_check(check_id: str) -> None:
    commit_check_run(UUID(check_id))

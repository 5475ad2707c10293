from celery import shared_task

from countersign.operations.queue_heartbeats import commit_heartbeat


@shared_task(name="record-queue-heartbeat")
def record_queue_heartbeat(queue: str) -> None:
    commit_heartbeat(queue)

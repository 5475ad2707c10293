from uuid import UUID

from celery import shared_task

from countersign.core.tasks import enqueue_task, publish_task
from countersign.notifications.digest import commit_digest_delivery, list_due_user_ids
from countersign.notifications.inbox import commit_old_notification_deletion
from countersign.notifications.push import commit_push_deliveries


@shared_task(name="notifications.deliver-pushes")
def deliver_pushes() -> None:
    commit_push_deliveries()


def enqueue_push_delivery() -> None:
    """A callback for run_after_commit."""
    publish_task(deliver_pushes)


@shared_task(name="notifications.enqueue-digests")
def enqueue_digests() -> None:
    for user_id in list_due_user_ids():
        enqueue_task(deliver_digest, str(user_id))


@shared_task(name="notifications.deliver-digest")
def deliver_digest(user_id: str) -> None:
    commit_digest_delivery(UUID(user_id))


@shared_task(name="notifications.prune")
def prune_notifications() -> None:
    commit_old_notification_deletion()

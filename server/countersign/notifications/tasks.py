from uuid import UUID

from celery import shared_task

from countersign.core.tasks import enqueue_task
from countersign.notifications.digest import list_due_user_ids, send_due_digest
from countersign.notifications.inbox import delete_old_notifications
from countersign.notifications.push import send_pending_pushes


@shared_task(name="notifications.deliver-pushes")
def deliver_pushes() -> None:
    send_pending_pushes()


def enqueue_push_delivery() -> None:
    enqueue_task(deliver_pushes)


@shared_task(name="notifications.enqueue-digests")
def enqueue_digests() -> None:
    for user_id in list_due_user_ids():
        enqueue_task(deliver_digest, str(user_id))


@shared_task(name="notifications.deliver-digest")
def deliver_digest(user_id: str) -> None:
    send_due_digest(UUID(user_id))


@shared_task(name="notifications.prune")
def prune_notifications() -> None:
    delete_old_notifications()

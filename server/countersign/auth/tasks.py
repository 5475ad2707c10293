from celery import shared_task

from countersign.auth.email_codes import delete_expired_requests


@shared_task(name="prune-email-codes")
def prune_email_codes() -> None:
    delete_expired_requests()

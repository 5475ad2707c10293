from celery import shared_task

from countersign.auth.email_codes import commit_expired_request_deletion
from countersign.auth.security_notices import commit_notice_deliveries
from countersign.auth.session_retention import commit_ended_session_deletion


@shared_task(name="prune-email-codes")
def prune_email_codes() -> None:
    commit_expired_request_deletion()


@shared_task(name="prune-sessions")
def prune_sessions() -> None:
    commit_ended_session_deletion()


@shared_task(name="deliver-security-notices")
def deliver_security_notices() -> None:
    commit_notice_deliveries()

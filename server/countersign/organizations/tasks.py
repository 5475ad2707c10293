from datetime import timedelta

from celery import shared_task

from countersign.organizations.invitation_mail import send_pending_invitations
from countersign.organizations.invitations import delete_expired_invitations

# An expired invitation stays listed for this long, so that an admin can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


@shared_task(name="deliver-invitations")
def deliver_invitations() -> None:
    send_pending_invitations()


@shared_task(name="prune-invitations")
def prune_invitations() -> None:
    delete_expired_invitations(EXPIRED_INVITATION_RETENTION)

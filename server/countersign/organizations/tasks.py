from datetime import timedelta

from celery import shared_task

from countersign.organizations.invitation_mail import commit_invitation_deliveries
from countersign.organizations.invitations import commit_expired_invitation_deletion

# An expired invitation stays listed for this long, so that an admin can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


@shared_task(name="deliver-invitations")
def deliver_invitations() -> None:
    commit_invitation_deliveries()


@shared_task(name="prune-invitations")
def prune_invitations() -> None:
    commit_expired_invitation_deletion(EXPIRED_INVITATION_RETENTION)

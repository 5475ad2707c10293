"""Delivery of invitation mail. An invitation stays pending until the SMTP server has accepted or rejected it."""

from uuid import UUID

from sqlalchemy import select, update

from countersign.auth.users import find_user_by_email
from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.database import db
from countersign.core.mail import EmailUndeliverableError, MailUnavailableError, send_mail
from countersign.core.runtime import build_console_url, get_now
from countersign.organizations.invitations import INVITATION_LIFETIME
from countersign.organizations.models import Invitation, MailStatus


def commit_invitation_deliveries() -> None:
    """Try each pending invitation once. A concurrent run returns at once, so an outage occupies only one worker."""
    # An advisory lock, because row locks would make an accept or revoke request wait for the SMTP server.
    with try_advisory_lock("invitation-mail") as lock:
        attempted_ids: list[UUID] = []
        while lock and (invitation := find_next_pending_invitation(attempted_ids)):
            attempted_ids.append(invitation.id)
            send_invitation(invitation)
            db.session.commit()


def find_next_pending_invitation(excluded_ids: list[UUID]) -> Invitation | None:
    statement = select(Invitation).filter_by(mail_status=MailStatus.PENDING).where(Invitation.id.not_in(excluded_ids))
    statement = statement.order_by(Invitation.created_at).limit(1)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def send_invitation(invitation: Invitation) -> None:
    """The lifetime restarts when the mail is sent, so that an outage does not shorten it."""
    invitee = find_user_by_email(invitation.email)
    try:
        send_mail(
            "invitation",
            invitation.email,
            (invitee or invitation.invited_by).locale,
            invitation=invitation,
            accept_url=build_console_url(f"/invitations/{invitation.id}"),
            lifetime_days=INVITATION_LIFETIME.days,
        )
        values = {"mail_status": MailStatus.SENT, "expires_at": get_now() + INVITATION_LIFETIME}
    except EmailUndeliverableError:
        values = {"mail_status": MailStatus.UNDELIVERABLE}
    except MailUnavailableError:
        return
    db.session.execute(update(Invitation).filter_by(id=invitation.id).values(values))

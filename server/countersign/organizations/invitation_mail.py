"""Delivery of invitation mail. An invitation stays pending until the SMTP server has accepted or rejected it."""

from sqlalchemy import func, select, update

from countersign.auth.users import find_user_by_email
from countersign.core.console_url import build_console_url
from countersign.core.database import db
from countersign.core.mail import EmailUndeliverableError, MailUnavailableError, send_mail
from countersign.core.runtime import get_now
from countersign.organizations.invitations import INVITATION_LIFETIME
from countersign.organizations.models import Invitation, MailStatus


def send_pending_invitations() -> None:
    is_pending = Invitation.mail_status == MailStatus.PENDING
    for invitation_id in db.session.scalars(
        select(Invitation.id).where(is_pending).order_by(Invitation.created_at)
    ).all():
        # An advisory lock, because a row lock would make an accept or revoke request wait for the SMTP server.
        lock_key = func.hashtextextended(f"invitation:{invitation_id}", 0)
        if db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            statement = select(Invitation).where(Invitation.id == invitation_id, is_pending)
            if invitation := db.session.scalar(statement.execution_options(populate_existing=True)):
                send_invitation(invitation)
        db.session.commit()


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

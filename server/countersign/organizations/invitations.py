"""Invitations. Only the user whose confirmed email is the invited address can accept one, which deletes it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import joinedload

from countersign.audit.events import record_audit_event
from countersign.auth.models import User
from countersign.auth.users import find_user_by_email, normalize_email
from countersign.core.database import db
from countersign.core.errors import ApiError, NotFoundError, PermissionDeniedError
from countersign.core.runtime import get_now
from countersign.organizations.access import find_membership
from countersign.organizations.administration import INVITABLE_ROLES, lock_admin, lock_organization
from countersign.organizations.live_events import emit_to_user
from countersign.organizations.members import add_member, describe_account_ids, resolve_account_ids
from countersign.organizations.models import Invitation, InvitedAddress, MailStatus, Membership, Role

INVITATION_LIFETIME = timedelta(days=7)


class InvitationExpiredError(ApiError):
    status_code, code = 409, "invitation_expired"


@dataclass(frozen=True)
class InvitationResult:
    invited_emails: list[str]
    member_emails: list[str]


def commit_invitations(
    actor: Membership, emails: Sequence[str], role: Role, account_ids: list[UUID] | None
) -> InvitationResult:
    """Commit one invitation per address that is not a member's, replacing an earlier one. A task mails them."""
    actor = lock_admin(actor)
    if role not in INVITABLE_ROLES:
        raise PermissionDeniedError(f"An invitation cannot have role={role}")
    member_emails = set(db.session.scalars(select(User.email).join(Membership).filter_by(org_id=actor.org_id)))
    result = InvitationResult([], [])
    for email in dict.fromkeys(map(normalize_email, emails)):
        if email in member_emails:
            result.member_emails.append(email)
            continue
        invitation = db.session.scalar(select(Invitation).filter_by(org_id=actor.org_id, email=email))
        invitation = invitation or create_invitation(actor.org_id, email)
        invitation.role, invitation.account_ids = role, resolve_account_ids(role, account_ids)
        issue_invitation(invitation, actor, "created")
        result.invited_emails.append(email)
    db.session.commit()
    return result


def commit_invitation_resend(actor: Membership, invitation_id: UUID) -> Invitation:
    """Restart the lifetime of the invitation and make its mail due again."""
    actor = lock_admin(actor)
    invitation = get_invitation(invitation_id, Invitation.org_id == actor.org_id)
    issue_invitation(invitation, actor, "resent")
    db.session.commit()
    return invitation


def commit_invitation_revocation(actor: Membership, invitation_id: UUID) -> Invitation:
    actor = lock_admin(actor)
    invitation = get_invitation(invitation_id, Invitation.org_id == actor.org_id)
    delete_invitation(invitation, "revoked", actor.user_id)
    db.session.commit()
    return invitation


def revoke_invitations(org_id: UUID, condition: ColumnElement[bool], *, actor_id: UUID | None) -> None:
    """Revoke the matching invitations of the locked organization, in the caller's transaction."""
    for invitation in db.session.scalars(select(Invitation).filter_by(org_id=org_id).where(condition)).all():
        delete_invitation(invitation, "revoked", actor_id)


def accept_invitation(user: User, invitation: Invitation) -> Membership:
    """invitation comes from lock_own_invitation. The membership of a user who has one stays as it is."""
    if invitation.expires_at <= get_now():
        raise InvitationExpiredError(f"Invitation id={invitation.id} has expires_at={invitation.expires_at}")
    delete_invitation(invitation, "accepted", user.id)
    if membership := find_membership(user.id, invitation.org_id):
        return membership
    return add_member(
        invitation.organization,
        user,
        invitation.role,
        account_ids=invitation.account_ids,
        actor_id=user.id,
        invited_by_id=invitation.invited_by_id,
    )


def commit_invitation_refusal(user: User, invitation_id: UUID) -> None:
    delete_invitation(lock_own_invitation(user, invitation_id), "declined", user.id)
    db.session.commit()


def get_own_invitation(user: User, invitation_id: UUID) -> Invitation:
    """Return the invitation, expired or not, if it is addressed to user."""
    return get_invitation(invitation_id, Invitation.email == user.email)


def list_pending_invitations(user: User) -> Sequence[Invitation]:
    """List the invitations that user can accept, oldest first."""
    statement = select_invitations().where(Invitation.email == user.email, Invitation.expires_at > get_now())
    return db.session.scalars(statement.order_by(Invitation.created_at)).all()


def list_organization_invitations(org_id: UUID) -> Sequence[Invitation]:
    return db.session.scalars(select_invitations().where(Invitation.org_id == org_id).order_by(Invitation.email)).all()


def list_invited_emails(inviter: Membership) -> Sequence[str]:
    """List the addresses whose invitations are revoked when inviter stops being an admin."""
    statement = select(Invitation.email).filter_by(org_id=inviter.org_id, invited_by_id=inviter.user_id)
    return db.session.scalars(statement.order_by(Invitation.email)).all()


def commit_expired_invitation_deletion(retention: timedelta) -> None:
    is_old = (Invitation.expires_at <= get_now() - retention) & (Invitation.mail_status != MailStatus.PENDING)
    db.session.execute(delete(Invitation).where(is_old))
    db.session.commit()


def select_invitations() -> Select[Invitation]:
    return select(Invitation).options(joinedload(Invitation.organization), joinedload(Invitation.invited_by))


def get_invitation(invitation_id: UUID, condition: ColumnElement[bool]) -> Invitation:
    statement = select_invitations().where(Invitation.id == invitation_id, condition)
    invitation = db.session.scalar(statement.execution_options(populate_existing=True))
    if invitation is None:
        raise NotFoundError(f"Invitation id={invitation_id} was not found")
    return invitation


def lock_own_invitation(user: User, invitation_id: UUID) -> Invitation:
    """Read the invitation again under the organization's lock, because it may have been used or revoked meanwhile."""
    lock_organization(get_own_invitation(user, invitation_id).org_id)
    return get_own_invitation(user, invitation_id)


def create_invitation(org_id: UUID, email: str) -> Invitation:
    address = InvitedAddress(id=uuid4(), org_id=org_id, email=email)
    db.session.add(address)
    return Invitation(id=address.id, org_id=org_id, email=email)


def issue_invitation(invitation: Invitation, actor: Membership, verb: str) -> None:
    invitation.invited_by_id = actor.user_id
    invitation.created_at = get_now()
    invitation.expires_at = invitation.created_at + INVITATION_LIFETIME
    invitation.mail_status = MailStatus.PENDING
    db.session.add(invitation)
    record_event(invitation, verb, actor.user_id)


def delete_invitation(invitation: Invitation, verb: str, actor_id: UUID | None) -> None:
    record_event(invitation, verb, actor_id)
    db.session.delete(invitation)


def record_event(invitation: Invitation, verb: str, actor_id: UUID | None) -> None:
    record_audit_event(
        f"invitation.{verb}",
        subject_id=invitation.id,
        actor_id=actor_id,
        org_id=invitation.org_id,
        details={"role": invitation.role, "account_ids": describe_account_ids(invitation.account_ids)},
    )
    if invitee := find_user_by_email(invitation.email):
        emit_to_user("invitation.changed", invitee.id)

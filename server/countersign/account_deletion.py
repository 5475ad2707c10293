"""Deletion of a user. The users row stays without personal data, because proposals and audit events refer to it.

A table's foreign key to users decides what happens to its rows: with ondelete="CASCADE" they are the user's own
and are deleted, otherwise they are the organization's history and stay.
"""

from uuid import UUID

from sqlalchemy import delete

from countersign.audit.events import record_audit_event
from countersign.auth.devices import revoke_sessions
from countersign.auth.models import EmailCode, User
from countersign.auth.password_changes import require_password
from countersign.core.database import db, list_foreign_keys_to
from countersign.core.settings import DEFAULT_LOCALE
from countersign.images.models import Image
from countersign.images.storage import delete_unreferenced_images
from countersign.notifications.permission_grants import anonymize_grant_notifications
from countersign.organizations.member_changes import leave_all_organizations
from countersign.organizations.models import InvitedAddress
from countersign.proposals.approvals import revoke_lost_approvals


def commit_user_deletion(user: User, password: str) -> None:
    """Raise PasswordIncorrectError, or LastOwnerError with the organizations that user owns alone."""
    require_password(user, password)
    leave_all_organizations(user)
    revoke_lost_approvals(user.id)
    revoke_sessions(user.id, actor_id=user.id)
    delete_owned_rows(user.id)
    delete_unreferenced_images(Image.uploaded_by_id == user.id)
    db.session.execute(delete(EmailCode).filter_by(email=user.email))
    db.session.execute(delete(InvitedAddress).filter_by(email=user.email))
    anonymize_grant_notifications(user.id)
    anonymize_user(user)
    record_audit_event("user.deleted", subject_id=user.id, actor_id=user.id)
    db.session.commit()


def delete_owned_rows(user_id: UUID) -> None:
    for foreign_key in list_foreign_keys_to(User.__tablename__):
        if foreign_key.ondelete == "CASCADE":
            db.session.execute(delete(foreign_key.parent.table).where(foreign_key.parent == user_id))


def anonymize_user(user: User) -> None:
    # Unique, and not a valid address, so that no login, reset or invitation can name it.
    user.email = f"deleted:{user.id}"
    user.email_verified = False
    user.name, user.renamed_at = "", None
    user.password_hash = ""
    user.locale = DEFAULT_LOCALE

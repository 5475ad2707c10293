"""Renaming and deletion of an organization."""

from sqlalchemy import delete

from countersign.audit.events import record_audit_event
from countersign.audit.names import describe_rename, rename_row
from countersign.core.database import db
from countersign.organizations.administration import lock_admin, require_owner
from countersign.organizations.live_events import emit_to_organization
from countersign.organizations.models import Membership, Organization


def commit_organization_name(actor: Membership, name: str) -> None:
    org_id, actor_id = actor.org_id, actor.user_id
    if former_name := rename_row(lock_admin(actor).organization, name, org_id):
        details = describe_rename(former_name)
        record_audit_event("organization.renamed", subject_id=org_id, actor_id=actor_id, org_id=org_id, details=details)
        emit_to_organization("organization.changed", org_id)
    db.session.commit()


def commit_organization_deletion(actor: Membership) -> None:
    """Foreign keys cascade to all of its data, names and Meta credentials included. The audit events stay."""
    require_owner(lock_admin(actor))
    org_id = actor.org_id
    record_audit_event("organization.deleted", subject_id=org_id, actor_id=actor.user_id, org_id=org_id)
    emit_to_organization("membership.changed", org_id)
    db.session.execute(delete(Organization).filter_by(id=org_id))
    db.session.commit()

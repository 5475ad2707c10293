"""Renaming and deletion of an organization."""

from sqlalchemy import delete

from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.organizations.administration import lock_admin, require_owner
from countersign.organizations.live_events import emit_to_organization
from countersign.organizations.models import Membership, Organization


def commit_organization_name(actor: Membership, name: str) -> None:
    organization = lock_admin(actor).organization
    if name != organization.name:
        organization.name = name
        org_id = organization.id
        record_audit_event("organization.renamed", subject_id=org_id, actor_id=actor.user_id, org_id=org_id)
        emit_to_organization("organization.changed", org_id)
    db.session.commit()


def commit_organization_deletion(actor: Membership) -> None:
    """Foreign keys cascade to all of its data, Meta credentials included. The append-only audit events stay."""
    require_owner(lock_admin(actor))
    org_id = actor.org_id
    record_audit_event("organization.deleted", subject_id=org_id, actor_id=actor.user_id, org_id=org_id)
    emit_to_organization("membership.changed", org_id)
    db.session.execute(delete(Organization).filter_by(id=org_id))
    db.session.commit()

"""Setting and lifting the emergency stop."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from countersign.audit.events import record_audit_event
from countersign.audit.models import AuditEvent
from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind
from countersign.organizations.access import require_permission
from countersign.organizations.live_events import emit_to_organization
from countersign.organizations.models import Membership, Organization, Permission

STOPPED_AUDIT_KIND = "organization.writes_stopped"
LIFTED_AUDIT_KIND = "organization.stop_lifted"


class StopChangedError(ApiError):
    status_code, code = 409, "stop_changed"


def commit_stop(membership: Membership) -> None:
    """Set the stop. It waits only for transactions that hold the share lock of require_writes_allowed."""
    organization = lock_for_stop_change(membership)
    if not organization.write_stopped:
        organization.write_stopped, organization.stopped_by = True, membership.user
        organization.stopped_at = get_now()
        record_stop_change(membership, STOPPED_AUDIT_KIND, NotificationKind.WRITES_STOPPED, LIFTED_AUDIT_KIND)
    db.session.commit()


def commit_stop_lift(membership: Membership, stopped_at: datetime | None) -> None:
    """Lift the stop that was set at stopped_at, so that a repeated request cannot lift a newer stop."""
    organization = lock_for_stop_change(membership)
    if organization.write_stopped:
        if organization.stopped_at != stopped_at:
            raise StopChangedError(f"stopped_at={stopped_at} differs from the current {organization.stopped_at}")
        organization.write_stopped, organization.stopped_by, organization.stopped_at = False, None, None
        record_stop_change(membership, LIFTED_AUDIT_KIND, NotificationKind.STOP_LIFTED, STOPPED_AUDIT_KIND)
    db.session.commit()


def has_stop_since(org_id: UUID, since: datetime) -> bool:
    stop_events = select(AuditEvent.id).where(
        AuditEvent.subject_id == org_id, AuditEvent.kind == STOPPED_AUDIT_KIND, AuditEvent.created_at >= since
    )
    return bool(db.session.scalar(select(stop_events.exists())))


def lock_for_stop_change(membership: Membership) -> Organization:
    require_permission(membership, Permission.STOP)
    # FOR NO KEY UPDATE does not wait for the foreign-key locks of a running sync.
    lock_mode = {"key_share": True}
    return db.session.get_one(Organization, membership.org_id, with_for_update=lock_mode, populate_existing=True)


def record_stop_change(
    membership: Membership, audit_kind: str, notification_kind: NotificationKind, opposite_audit_kind: str
) -> None:
    org_id, actor_id = membership.org_id, membership.user_id
    record_audit_event(audit_kind, subject_id=org_id, org_id=org_id, actor_id=actor_id)
    emit_to_organization("organization.changed", org_id)
    notify_members(
        notification_kind,
        org_id=org_id,
        subject_id=org_id,
        actor_id=actor_id,
        resolving_audit_kinds=[opposite_audit_kind],
    )

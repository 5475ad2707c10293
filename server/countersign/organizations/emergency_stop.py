"""The emergency stop, which blocks every write to Meta for one organization."""

from datetime import datetime
from uuid import UUID

from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.core.runtime import get_now
from countersign.organizations.access import require_permission
from countersign.organizations.models import Membership, Organization, Permission


class WritesStoppedError(ApiError):
    status_code, code = 409, "writes_stopped"


class StopChangedError(ApiError):
    status_code, code = 409, "stop_changed"


def stop_writes(membership: Membership) -> None:
    """Set the stop. It waits only for transactions that hold the share lock of require_writes_allowed."""
    organization = lock_for_stop_change(membership)
    if not organization.write_stopped:
        organization.write_stopped, organization.stopped_by = True, membership.user
        organization.stopped_at = get_now()
        record_stop_event("organization.writes_stopped", membership)
    db.session.commit()


def lift_stop(membership: Membership, stopped_at: datetime | None) -> None:
    """Lift the stop that was set at stopped_at, so that a repeated request cannot lift a newer stop."""
    organization = lock_for_stop_change(membership)
    if organization.write_stopped:
        if organization.stopped_at != stopped_at:
            raise StopChangedError(f"stopped_at={stopped_at} differs from the current {organization.stopped_at}")
        organization.write_stopped, organization.stopped_by, organization.stopped_at = False, None, None
        record_stop_event("organization.stop_lifted", membership)
    db.session.commit()


def require_writes_allowed(org_id: UUID) -> None:
    """Raise during a stop. Otherwise the share lock delays a new stop until the caller's transaction ends."""
    organization = db.session.get_one(Organization, org_id, with_for_update={"read": True}, populate_existing=True)
    if organization.write_stopped:
        raise WritesStoppedError("Writes stopped by admin")


def lock_for_stop_change(membership: Membership) -> Organization:
    require_permission(membership, Permission.STOP)
    # FOR NO KEY UPDATE does not wait for the foreign-key locks of a running sync.
    lock_mode = {"key_share": True}
    return db.session.get_one(Organization, membership.org_id, with_for_update=lock_mode, populate_existing=True)


def record_stop_event(kind: str, membership: Membership) -> None:
    record_audit_event(kind, subject_id=membership.org_id, org_id=membership.org_id, actor_id=membership.user_id)

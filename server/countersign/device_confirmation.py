"""The organization setting "Confirm new devices": which actions need a session that a mailed code has confirmed.

A member who lacks the permission passes these checks, and gets the refusal of the action itself.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from countersign.audit.events import record_audit_event
from countersign.auth.models import DeviceSession
from countersign.core.database import build_id_filter, db
from countersign.core.errors import ApiError, NotFoundError
from countersign.organizations.administration import lock_admin
from countersign.organizations.models import Membership, Organization, Permission
from countersign.proposals.changes.registry import stops_delivery
from countersign.proposals.models import Proposal

APP_PERMISSIONS = (Permission.APPROVE, Permission.APPLY, Permission.STOP)
# Exactly the owners and admins have it. Nobody approves or applies in the console.
CONSOLE_PERMISSIONS = (Permission.STOP,)
PROTECTED_MEMBERSHIPS = select(Membership).join(Membership.organization).where(Organization.confirm_new_devices)


class DeviceConfirmationRequiredError(ApiError):
    status_code, code = 403, "device_confirmation_required"

    def __init__(self, device_session: DeviceSession) -> None:
        super().__init__(f"Session id={device_session.id} must first be confirmed by a mailed code")


def commit_confirmation_setting(actor: Membership, *, is_enabled: bool) -> None:
    organization = lock_admin(actor).organization
    if organization.confirm_new_devices != is_enabled:
        organization.confirm_new_devices = is_enabled
        kind = "organization.device_confirmation_enabled" if is_enabled else "organization.device_confirmation_disabled"
        record_audit_event(kind, subject_id=actor.org_id, actor_id=actor.user_id, org_id=actor.org_id)
    db.session.commit()


def should_offer_confirmation(device_session: DeviceSession, permissions: Sequence[Permission]) -> bool:
    """Return whether the user has one of permissions in an organization that would refuse device_session."""
    if device_session.confirmed_at:
        return False
    memberships = db.session.scalars(PROTECTED_MEMBERSHIPS.where(Membership.user_id == device_session.user_id))
    return any(member.has_permission(permission) for member in memberships for permission in permissions)


def require_confirmation_to_decide(
    device_session: DeviceSession, permission: Permission, proposal_ids: Sequence[UUID]
) -> None:
    """permission is APPROVE or APPLY. A selection of only pauses needs no confirmation.

    An unknown id raises NotFoundError here, because a concurrent request could create it before the action reads it.
    """
    if device_session.confirmed_at:
        return
    statement = (
        select(Membership, Organization.confirm_new_devices, Proposal.id, Proposal.type, Proposal.ad_account_id)
        .join(Membership.organization)
        .join(Proposal, Proposal.org_id == Membership.org_id)
        .where(Membership.user_id == device_session.user_id, build_id_filter(Proposal.id, proposal_ids))
    )
    rows = [row for row in db.session.execute(statement) if row.Membership.can_access_account(row.ad_account_id)]
    if unknown_ids := set(proposal_ids).difference(row.id for row in rows):
        raise NotFoundError(f"Proposal id={min(unknown_ids)} was not found")
    for row in rows:
        if row.confirm_new_devices and row.Membership.has_permission(permission) and not stops_delivery(row.type):
            raise DeviceConfirmationRequiredError(device_session)


def is_administration_blocked(device_session: DeviceSession, membership: Membership) -> bool:
    """Administration is lifting the emergency stop, and every change that an owner or admin makes in the console."""
    return membership.is_admin and membership.organization.confirm_new_devices and not device_session.confirmed_at


def require_confirmation_to_administer(device_session: DeviceSession, membership: Membership) -> None:
    if is_administration_blocked(device_session, membership):
        raise DeviceConfirmationRequiredError(device_session)

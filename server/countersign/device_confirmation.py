"""The organization setting "Confirm new devices": which actions need a session that a mailed code has confirmed.

A member who lacks the permission or the ad account passes these checks, and gets the refusal of the action itself.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from countersign.audit.events import record_audit_event
from countersign.auth.models import DeviceSession
from countersign.core.database import build_id_filter, db
from countersign.core.errors import ApiError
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
    """permission is APPROVE or APPLY. A selection of only pauses needs no confirmation."""
    if device_session.confirmed_at:
        return
    statement = (
        PROTECTED_MEMBERSHIPS.add_columns(Proposal.type, Proposal.ad_account_id)
        .join(Proposal, Proposal.org_id == Membership.org_id)
        .where(Membership.user_id == device_session.user_id, build_id_filter(Proposal.id, proposal_ids))
    )
    for member, proposal_type, account_id in db.session.execute(statement).all():
        is_permitted = member.has_permission(permission) and member.can_access_account(account_id)
        if is_permitted and not stops_delivery(proposal_type):
            raise DeviceConfirmationRequiredError(device_session)


def is_administration_blocked(device_session: DeviceSession, membership: Membership) -> bool:
    """Administration is lifting the emergency stop, and every change that an owner or admin makes in the console."""
    return membership.is_admin and membership.organization.confirm_new_devices and not device_session.confirmed_at


def require_confirmation_to_administer(device_session: DeviceSession, membership: Membership) -> None:
    if is_administration_blocked(device_session, membership):
        raise DeviceConfirmationRequiredError(device_session)

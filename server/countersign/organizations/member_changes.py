"""Changes to existing memberships. Requests read the membership anew, so each change applies to the next call.

operations.member_access commits those that can end an approval.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from countersign.audit.events import record_audit_event
from countersign.auth.devices import revoke_sessions
from countersign.auth.models import User
from countersign.core.database import JsonObject, db
from countersign.core.errors import PermissionDeniedError
from countersign.organizations.administration import (
    list_assignable_roles,
    lock_admin,
    lock_managed_member,
    lock_member,
    lock_organization,
    require_owner,
)
from countersign.organizations.invitations import revoke_invitations
from countersign.organizations.live_events import emit_to_organization
from countersign.organizations.members import describe_access, resolve_account_ids
from countersign.organizations.models import (
    ADMIN_ROLES,
    EDITABLE_PERMISSIONS,
    Invitation,
    Membership,
    Permission,
    Role,
)
from countersign.organizations.ownership import require_other_owners


def update_member(
    actor: Membership, user_id: UUID, role: Role, permissions: Collection[Permission], account_ids: list[UUID] | None
) -> Membership:
    """account_ids=None gives access to all accounts. Owners and admins get every permission and account."""
    actor = lock_admin(actor)
    target = lock_managed_member(actor, user_id)
    if role not in list_assignable_roles(actor):
        raise PermissionDeniedError(f"role={actor.role} may not assign role={role}")
    if role != Role.OWNER:
        require_other_owners(user_id, [target.org_id])

    previous_access = describe_access(target)
    set_access(target, role, permissions, account_ids)
    if describe_access(target) != previous_access:
        record_change(target, "updated", actor.user_id, {"before": previous_access, "after": describe_access(target)})
    if not target.is_admin:
        revoke_sent_invitations(target)
    return target


def transfer_ownership(actor: Membership, user_id: UUID) -> Membership:
    """Make user_id an owner, and actor an admin. Return the new owner."""
    actor = lock_member(actor.org_id, actor.user_id)
    require_owner(actor)
    if user_id == actor.user_id:
        raise PermissionDeniedError("The new owner must be another member")
    target = lock_member(actor.org_id, user_id)
    set_access(target, Role.OWNER, [], None)
    set_access(actor, Role.ADMIN, [], None)
    record_change(target, "ownership_transferred", actor.user_id)
    return target


def commit_member_sign_out(actor: Membership, user_id: UUID) -> int:
    """Revoke every device session of user_id, and return their number."""
    target = lock_managed_member(actor, user_id)
    device_count = len(revoke_sessions(user_id, actor_id=actor.user_id))
    record_change(target, "signed_out", actor.user_id, {"device_count": device_count})
    db.session.commit()
    return device_count


def remove_member(actor: Membership, user_id: UUID) -> None:
    target = lock_managed_member(actor, user_id)
    require_other_owners(user_id, [target.org_id])
    delete_membership(target, actor.user_id)


def leave_organization(membership: Membership) -> None:
    membership = lock_member(membership.org_id, membership.user_id)
    require_other_owners(membership.user_id, [membership.org_id])
    delete_membership(membership, membership.user_id)


def leave_all_organizations(user: User) -> None:
    """Delete the user's memberships and the invitations to their email, in the caller's transaction."""
    own_memberships = select(Membership).filter_by(user_id=user.id).order_by(Membership.org_id)
    org_ids = [lock_organization(membership.org_id).id for membership in db.session.scalars(own_memberships).all()]
    require_other_owners(user.id, org_ids)
    for membership in db.session.scalars(own_memberships).all():
        delete_membership(membership, user.id)
    db.session.execute(delete(Invitation).filter_by(email=user.email))


def set_access(
    membership: Membership, role: Role, permissions: Collection[Permission], account_ids: list[UUID] | None
) -> None:
    membership.role = role
    granted = [permission for permission in EDITABLE_PERMISSIONS if permission in permissions]
    membership.perms = [*Permission] if role in ADMIN_ROLES else [*granted]
    membership.account_ids = resolve_account_ids(role, account_ids)
    membership.scope_account_ids = [*filter(membership.can_access_account, membership.scope_account_ids or [])] or None


def delete_membership(membership: Membership, actor_id: UUID) -> None:
    revoke_sent_invitations(membership)
    record_change(membership, "left" if actor_id == membership.user_id else "removed", actor_id)
    db.session.delete(membership)


def revoke_sent_invitations(membership: Membership) -> None:
    """Prevent a former admin from regaining access through an invitation that they sent to another address."""
    revoke_invitations(membership.org_id, Invitation.invited_by_id == membership.user_id, actor_id=None)


def record_change(membership: Membership, verb: str, actor_id: UUID, details: JsonObject | None = None) -> None:
    org_id, user_id = membership.org_id, membership.user_id
    record_audit_event(f"member.{verb}", subject_id=user_id, actor_id=actor_id, org_id=org_id, details=details)
    # Every member refetches: the change can make the member's unapplied approvals unusable.
    emit_to_organization("membership.changed", org_id)

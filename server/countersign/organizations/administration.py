"""Who may manage an organization and its members.

Every change to memberships or invitations first locks the organization row. The rules are therefore checked against
current roles, and two owners cannot demote or remove each other concurrently.
"""

from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import NotFoundError, PermissionDeniedError
from countersign.organizations.models import Membership, Organization, Role

INVITABLE_ROLES: list[Role] = [role for role in Role if role != Role.OWNER]


def require_admin(membership: Membership) -> None:
    if not membership.is_admin:
        raise PermissionDeniedError(f"role={membership.role} may not manage the organization")


def require_owner(membership: Membership) -> None:
    if membership.role != Role.OWNER:
        raise PermissionDeniedError(f"role={membership.role} is not an owner")


def can_manage_member(actor: Membership, target: Membership) -> bool:
    return actor.role == Role.OWNER or (actor.is_admin and target.role != Role.OWNER)


def require_member_management(actor: Membership, target: Membership) -> None:
    if not can_manage_member(actor, target):
        raise PermissionDeniedError(f"role={actor.role} may not manage a member with role={target.role}")


def list_assignable_roles(actor: Membership) -> list[Role]:
    return list(Role) if actor.role == Role.OWNER else INVITABLE_ROLES


def lock_organization(org_id: UUID) -> Organization:
    organization = db.session.get(Organization, org_id, with_for_update={"key_share": True}, populate_existing=True)
    if organization is None:
        raise NotFoundError(f"Organization id={org_id} was not found")
    return organization


def lock_member(org_id: UUID, user_id: UUID) -> Membership:
    """Lock the organization, then return the current values of the membership."""
    lock_organization(org_id)
    membership = db.session.get(Membership, (org_id, user_id), populate_existing=True)
    if membership is None:
        raise NotFoundError(f"User id={user_id} is not a member of organization id={org_id}")
    return membership


def lock_admin(actor: Membership) -> Membership:
    actor = lock_member(actor.org_id, actor.user_id)
    require_admin(actor)
    return actor


def lock_managed_member(actor: Membership, user_id: UUID) -> Membership:
    """Return the membership of user_id, if actor may change it."""
    actor = lock_admin(actor)
    target = lock_member(actor.org_id, user_id)
    require_member_management(actor, target)
    return target

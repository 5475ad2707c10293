"""Changes to a member's access, each committed with the approvals that it ends and the notices that it causes."""

from collections.abc import Collection
from uuid import UUID

from countersign.auth.models import User
from countersign.core.database import db
from countersign.notifications.permission_grants import (
    NO_RIGHTS,
    DecisionRights,
    get_decision_rights,
    notify_owners_of_grant,
)
from countersign.organizations.administration import lock_organization
from countersign.organizations.invitations import accept_invitation, lock_own_invitation
from countersign.organizations.member_changes import (
    leave_organization,
    remove_member,
    transfer_ownership,
    update_member,
)
from countersign.organizations.members import add_member, create_organization
from countersign.organizations.models import Membership, Organization, Permission, Role
from countersign.proposals.approvals import revoke_lost_approvals


def commit_new_organization(name: str, owner: User, *, actor_id: UUID | None = None) -> Organization:
    organization = create_organization(name, owner, actor_id=actor_id)
    db.session.commit()
    return organization


def commit_new_member(organization: Organization, user: User, role: Role, account_ids: list[UUID] | None) -> None:
    """Add a member for an operator, who needs no invitation."""
    membership = add_member(organization, user, role, account_ids=account_ids)
    notify_owners_of_grant(membership, NO_RIGHTS, granted_by_id=None)
    db.session.commit()


def commit_invitation_acceptance(user: User, invitation_id: UUID) -> Membership:
    """An owner who sent the invitation is notified too, because it can be accepted days later."""
    invitation = lock_own_invitation(user, invitation_id)
    previous_rights = lock_decision_rights(invitation.org_id, user.id)
    membership = accept_invitation(user, invitation)
    notify_owners_of_grant(membership, previous_rights, granted_by_id=None)
    db.session.commit()
    return membership


def commit_member_access(
    actor: Membership, user_id: UUID, role: Role, permissions: Collection[Permission], account_ids: list[UUID] | None
) -> Membership:
    previous_rights = lock_decision_rights(actor.org_id, user_id)
    membership = update_member(actor, user_id, role, permissions, account_ids)
    notify_owners_of_grant(membership, previous_rights, actor.user_id)
    commit_access_change(user_id)
    return membership


def commit_ownership_transfer(actor: Membership, user_id: UUID) -> None:
    previous_rights = lock_decision_rights(actor.org_id, user_id)
    notify_owners_of_grant(transfer_ownership(actor, user_id), previous_rights, actor.user_id)
    # Only an owner's approval of their own proposal counts.
    commit_access_change(actor.user_id)


def commit_member_removal(actor: Membership, user_id: UUID) -> None:
    remove_member(actor, user_id)
    commit_access_change(user_id)


def commit_member_departure(membership: Membership) -> None:
    leave_organization(membership)
    commit_access_change(membership.user_id)


def commit_access_change(user_id: UUID) -> None:
    revoke_lost_approvals(user_id)
    db.session.commit()


def lock_decision_rights(org_id: UUID, user_id: UUID) -> DecisionRights:
    """Lock the organization, then return the user's current rights in it."""
    lock_organization(org_id)
    membership = db.session.get(Membership, (org_id, user_id), populate_existing=True)
    return get_decision_rights(membership) if membership else NO_RIGHTS

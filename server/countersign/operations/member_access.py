"""Changes to a member's access, each committed together with the revocation of the approvals that it ends."""

from collections.abc import Collection
from uuid import UUID

from countersign.core.database import db
from countersign.organizations.member_changes import (
    leave_organization,
    remove_member,
    transfer_ownership,
    update_member,
)
from countersign.organizations.models import Membership, Permission, Role
from countersign.proposals.approvals import revoke_lost_approvals


def commit_member_access(
    actor: Membership, user_id: UUID, role: Role, permissions: Collection[Permission], account_ids: list[UUID] | None
) -> Membership:
    membership = update_member(actor, user_id, role, permissions, account_ids)
    commit_access_change(user_id)
    return membership


def commit_ownership_transfer(actor: Membership, user_id: UUID) -> None:
    transfer_ownership(actor, user_id)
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

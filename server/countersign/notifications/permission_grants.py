"""The notice to the owners when a member gains the right to approve or apply."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import update

from countersign.core.database import db
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind
from countersign.notifications.models import Notification
from countersign.organizations.members import format_member_id
from countersign.organizations.models import Membership, Permission, Role

DECISION_PERMISSIONS = frozenset({Permission.APPROVE, Permission.APPLY})


@dataclass(frozen=True)
class DecisionRights:
    permissions: frozenset[Permission]
    # None means all accounts.
    account_ids: frozenset[UUID] | None

    def exceeds(self, other: "DecisionRights") -> bool:
        """Return whether these rights allow a decision, in any ad account, that other does not."""
        has_more_accounts = other.account_ids is not None and (
            self.account_ids is None or not self.account_ids <= other.account_ids
        )
        return bool(self.permissions if has_more_accounts else self.permissions - other.permissions)


NO_RIGHTS = DecisionRights(frozenset(), frozenset())


def get_decision_rights(membership: Membership) -> DecisionRights:
    account_ids = None if membership.account_ids is None else frozenset(membership.account_ids)
    return DecisionRights(DECISION_PERMISSIONS.intersection(membership.permissions), account_ids)


def notify_owners_of_grant(membership: Membership, previous_rights: DecisionRights, granted_by_id: UUID | None) -> None:
    """Notify every owner except the member and granted_by_id, if the member's rights have grown. The caller commits."""
    if get_decision_rights(membership).exceeds(previous_rights):
        notify_members(
            NotificationKind.PERMISSION_GRANTED,
            org_id=membership.org_id,
            subject_id=membership.user_id,
            actor_id=membership.user_id,
            is_recipient=lambda recipient: recipient.role is Role.OWNER and recipient.user_id != granted_by_id,
            parameters={"memberLabel": membership.user.email},
        )


def anonymize_grant_notifications(user_id: UUID) -> None:
    """Replace the email of a deleted user with their id. The notices stay, so that a deletion cannot hide a grant."""
    statement = update(Notification).filter_by(kind=NotificationKind.PERMISSION_GRANTED, subject_id=user_id)
    db.session.execute(statement.values(parameters={"memberLabel": format_member_id(user_id)}))

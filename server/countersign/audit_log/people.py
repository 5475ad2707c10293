"""The users that audit events name."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from countersign.audit.models import AuditEvent
from countersign.audit.names import NameGetter
from countersign.auth.models import User
from countersign.core.database import ANY_ID, db
from countersign.organizations.models import Membership

SELECT_USERS = select(User).where(User.id == ANY_ID)
SELECT_JOIN_EVENTS = (
    select(AuditEvent.id, AuditEvent.subject_id, AuditEvent.details["invited_by_id"].as_string())
    .where(AuditEvent.subject_id == ANY_ID, AuditEvent.org_id == bindparam("org_id"), AuditEvent.kind == "member.added")
    .order_by(AuditEvent.id)
)


@dataclass(frozen=True)
class Person:
    """A user at the time of one event. Of a deleted user, only id and inviter are left."""

    id: UUID
    name: str | None
    email: str | None
    inviter: "Person | None" = None


@dataclass(frozen=True)
class MemberJoin:
    event_id: int
    # None for a member who created the organization, or whom an operator added.
    inviter_id: UUID | None


@dataclass(frozen=True)
class PersonDirectory:
    users: dict[UUID, User]
    # Earliest first. A user who left and was invited again has several.
    joins_by_user_id: dict[UUID, list[MemberJoin]]

    def build_person(self, user_id: UUID, event: AuditEvent, get_name: NameGetter) -> Person:
        joins = self.joins_by_user_id.get(user_id, [])
        # The acceptance of an invitation precedes its join.
        earlier_joins = [join for join in joins if join.event_id <= event.id] or joins[:1]
        inviter_id = earlier_joins[-1].inviter_id if earlier_joins else None
        inviter = describe_user(self.users[inviter_id], get_name) if inviter_id else None
        return describe_user(self.users[user_id], get_name, inviter)


def describe_user(user: User, get_name: NameGetter, inviter: Person | None = None) -> Person:
    if user.is_deleted:
        return Person(user.id, None, None, inviter)
    return Person(user.id, get_name(user), user.email, inviter)


def load_person_directory(org_id: UUID, user_ids: Collection[UUID]) -> PersonDirectory:
    """Load the users with user_ids, and those who invited them to org_id."""
    joins_by_user_id: dict[UUID, list[MemberJoin]] = {}
    for event_id, user_id, inviter_id in db.session.execute(SELECT_JOIN_EVENTS, {"ids": [*user_ids], "org_id": org_id}):
        joins_by_user_id.setdefault(user_id, []).append(MemberJoin(event_id, UUID(inviter_id) if inviter_id else None))
    inviter_ids = {join.inviter_id for joins in joins_by_user_id.values() for join in joins if join.inviter_id}
    users = db.session.scalars(SELECT_USERS, {"ids": [*user_ids, *inviter_ids]})
    return PersonDirectory({user.id: user for user in users}, joins_by_user_id)


def list_people(org_id: UUID) -> Sequence[User]:
    """List the current and former members by name, with deleted users last."""
    current_ids = select(Membership.user_id).filter_by(org_id=org_id)
    former_ids = select(AuditEvent.subject_id).where(
        AuditEvent.org_id == org_id, AuditEvent.kind.in_(["member.removed", "member.left"])
    )
    statement = select(User).where(User.id.in_(current_ids.union(former_ids)))
    return db.session.scalars(statement.order_by(User.name == "", func.lower(User.name), User.id)).all()

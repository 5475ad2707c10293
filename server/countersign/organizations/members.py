"""Creation of organizations and memberships. actor_id is None when an operator acts through the CLI."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from countersign.audit.events import record_audit_event
from countersign.audit.names import describe_rename
from countersign.auth.models import User
from countersign.auth.users import update_profile
from countersign.core.database import JsonObject, db
from countersign.core.errors import ApiError
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.organizations.live_events import emit_to_user
from countersign.organizations.models import ADMIN_ROLES, DEFAULT_PERMISSIONS, Membership, Organization, Role

MAX_NAME_LENGTH = 100
ORGANIZATION_ORDER = SortOrder("organizations", [Organization.name, Organization.id])


class AlreadyMemberError(ApiError):
    status_code, code = 409, "already_member"


def create_organization(name: str, owner: User, *, actor_id: UUID | None = None) -> Organization:
    """Add an organization with its first owner to the caller's transaction."""
    organization = Organization(id=uuid4(), name=name, created_at=get_now())
    db.session.add(organization)
    record_audit_event("organization.created", subject_id=organization.id, actor_id=actor_id, org_id=organization.id)
    add_member(organization, owner, Role.OWNER, actor_id=actor_id)
    return organization


def add_member(
    organization: Organization,
    user: User,
    role: Role,
    *,
    account_ids: list[UUID] | None = None,
    actor_id: UUID | None = None,
    invited_by_id: UUID | None = None,
) -> Membership:
    """Add a membership with the default permissions of role. account_ids=None gives access to all accounts."""
    statement = insert(Membership).values(
        org_id=organization.id,
        user_id=user.id,
        role=role,
        perms=DEFAULT_PERMISSIONS[role],
        account_ids=resolve_account_ids(role, account_ids),
        created_at=get_now(),
    )
    membership = db.session.scalar(statement.on_conflict_do_nothing().returning(Membership))
    if membership is None:
        raise AlreadyMemberError(f"User id={user.id} is already a member of organization id={organization.id}")
    details = describe_access(membership) | {"invited_by_id": invited_by_id and str(invited_by_id)}
    record_audit_event("member.added", subject_id=user.id, actor_id=actor_id, org_id=organization.id, details=details)
    emit_to_user("membership.changed", user.id, organization.id)
    return membership


def commit_profile_update(user: User, name: str | None = None, locale: str | None = None) -> User:
    """Store the values that are not None. A new name is logged in each of the user's organizations."""
    if former_name := update_profile(user, name, locale):
        details = describe_rename(former_name)
        for org_id in db.session.scalars(select(Membership.org_id).filter_by(user_id=user.id)).all():
            record_audit_event("member.renamed", subject_id=user.id, actor_id=user.id, org_id=org_id, details=details)
    db.session.commit()
    return user


def resolve_account_ids(role: Role, account_ids: list[UUID] | None) -> list[UUID] | None:
    """Return the value to store: owners and admins always have every account."""
    return None if role in ADMIN_ROLES or account_ids is None else sorted(set(account_ids))


def describe_access(membership: Membership) -> JsonObject:
    """Return the member's rights as audit event details."""
    account_ids = describe_account_ids(membership.account_ids)
    return {"role": membership.role, "permissions": membership.permissions, "account_ids": account_ids}


def describe_account_ids(account_ids: list[UUID] | None) -> list[str] | None:
    return None if account_ids is None else [*map(str, account_ids)]


def format_member_id(user_id: UUID) -> str:
    """Return the first group of the id. The audit log's CSV file has all of it."""
    return f"ID {user_id.hex[:8]}"


def list_organizations() -> Sequence[Organization]:
    return db.session.scalars(select(Organization).order_by(Organization.name)).all()


def list_members(org_id: UUID) -> Sequence[Membership]:
    statement = select(Membership).filter_by(org_id=org_id).join(Membership.user)
    statement = statement.options(contains_eager(Membership.user)).order_by(func.lower(User.name), User.id)
    return db.session.scalars(statement).all()


def list_memberships(user_id: UUID, cursor: str | None, limit: int) -> Page[Membership]:
    statement = (
        select(Membership)
        .filter_by(user_id=user_id)
        .join(Membership.organization)
        .options(contains_eager(Membership.organization).joinedload(Organization.stopped_by))
    )
    return select_page(statement, ORGANIZATION_ORDER, cursor, limit)

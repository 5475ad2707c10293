"""Tenant isolation: what a member may see and do. An inaccessible object is reported as not found."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, select
from sqlalchemy.orm import QueryableAttribute, joinedload

from countersign.core.database import build_id_filter, db
from countersign.core.errors import NotFoundError, PermissionDeniedError
from countersign.organizations.models import Membership, Permission


class AccountResource(Protocol):
    """A model whose rows belong to one ad account of one organization."""

    @property
    def org_id(self) -> UUID: ...

    @property
    def ad_account_id(self) -> UUID: ...


Resource = TypeVar("Resource", bound=AccountResource)

# Most requests run it, and building a statement takes as long as executing this one.
SELECT_MEMBERSHIP = (
    select(Membership)
    .filter_by(user_id=bindparam("user_id"), org_id=bindparam("org_id"))
    .options(joinedload(Membership.organization, innerjoin=True))
)


def find_membership(user_id: UUID, org_id: UUID) -> Membership | None:
    return db.session.scalar(SELECT_MEMBERSHIP, {"user_id": user_id, "org_id": org_id})


def get_membership(user_id: UUID, org_id: UUID) -> Membership:
    membership = find_membership(user_id, org_id)
    if membership is None:
        raise NotFoundError(f"Organization id={org_id} was not found")
    return membership


def get_accessible_resource(user_id: UUID, model: type[Resource], resource_id: UUID) -> tuple[Resource, Membership]:
    """Return the row of model with resource_id, and the membership through which user_id may access it."""
    resource = db.session.get(model, resource_id)
    membership = find_membership(user_id, resource.org_id) if resource else None
    if resource is None or membership is None or not membership.can_access_account(resource.ad_account_id):
        raise NotFoundError(f"{model.__name__} id={resource_id} was not found")
    return resource, membership


def require_permission(membership: Membership, permission: Permission) -> None:
    if not membership.has_permission(permission):
        raise PermissionDeniedError(f"role={membership.role} lacks permission={permission}", permission=permission)


def build_access_filter(
    membership: Membership, org_id_column: QueryableAttribute[UUID], account_id_column: QueryableAttribute[UUID]
) -> ColumnElement[bool]:
    """Match the rows of every ad account that the member may access."""
    org_filter = org_id_column == membership.org_id
    if membership.account_ids is None:
        return org_filter
    return org_filter & build_id_filter(account_id_column, membership.account_ids)


def build_scope_filter(
    membership: Membership, org_id_column: QueryableAttribute[UUID], account_id_column: QueryableAttribute[UUID]
) -> ColumnElement[bool]:
    """Match the rows of the accessible ad accounts that the member chose in the scope picker."""
    access_filter = build_access_filter(membership, org_id_column, account_id_column)
    if membership.scope_account_ids is None:
        return access_filter
    return access_filter & build_id_filter(account_id_column, membership.scope_account_ids)


def build_member_access_filter(ad_account_id: UUID | QueryableAttribute[UUID | None]) -> ColumnElement[bool]:
    """Match the memberships that may access ad_account_id. The caller also filters by organization."""
    return Membership.account_ids.is_(None) | (any_(Membership.account_ids) == ad_account_id)

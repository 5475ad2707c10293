"""The rule that an organization always has an owner."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.organizations.models import Membership, Organization, Role


class LastOwnerError(ApiError):
    """The change would leave organizations without an owner. details lists their ids and names."""

    status_code, code = 409, "last_owner"


def list_solely_owned_organizations(user_id: UUID) -> Sequence[Organization]:
    other = aliased(Membership)
    has_other_owner = exists().where(
        other.org_id == Organization.id, other.role == Role.OWNER, other.user_id != user_id
    )
    statement = (
        select(Organization)
        .join(Membership)
        .where(Membership.user_id == user_id, Membership.role == Role.OWNER, ~has_other_owner)
    )
    return db.session.scalars(statement.order_by(Organization.name)).all()


def is_last_owner(membership: Membership) -> bool:
    return membership.organization in list_solely_owned_organizations(membership.user_id)


def require_other_owners(user_id: UUID, org_ids: Sequence[UUID]) -> None:
    """Raise if user_id is the only owner of one of org_ids, whose rows the caller has locked."""
    owned = [organization for organization in list_solely_owned_organizations(user_id) if organization.id in org_ids]
    if owned:
        raise LastOwnerError(
            f"User id={user_id} is the only owner of {len(owned)} organizations",
            organizations=[{"id": organization.id, "name": organization.name} for organization in owned],
        )

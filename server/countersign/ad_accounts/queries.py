"""Reads of business managers and ad accounts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.auth.models import User
from countersign.core.database import db
from countersign.core.errors import NotFoundError
from countersign.organizations.access import build_access_filter
from countersign.organizations.models import Membership, Role


def list_business_managers(membership: Membership) -> Sequence[BusinessManager]:
    """A member who is limited to some ad accounts sees only the business managers of those accounts."""
    statement = select(BusinessManager).filter_by(org_id=membership.org_id)
    if membership.account_ids is not None:
        access_filter = build_access_filter(membership, AdAccount.org_id, AdAccount.id)
        statement = statement.where(BusinessManager.id.in_(select(AdAccount.bm_id).where(access_filter)))
    return db.session.scalars(statement.order_by(func.lower(BusinessManager.name), BusinessManager.id)).all()


def list_accounts(membership: Membership) -> Sequence[AdAccount]:
    statement = select(AdAccount).where(build_access_filter(membership, AdAccount.org_id, AdAccount.id))
    return db.session.scalars(statement.order_by(func.lower(AdAccount.name), AdAccount.id)).all()


def list_organization_admins(org_id: UUID) -> Sequence[User]:
    statement = (
        select(User)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.org_id == org_id, Membership.role.in_([Role.OWNER, Role.ADMIN]))
    )
    return db.session.scalars(statement.order_by(User.name, User.id)).all()


def get_accessible_account(membership: Membership, ad_account_id: UUID) -> AdAccount:
    account = db.session.get(AdAccount, ad_account_id)
    if account is None or account.org_id != membership.org_id or not membership.can_access_account(account.id):
        raise NotFoundError(f"AdAccount id={ad_account_id} was not found")
    return account


def find_business_manager(org_id: UUID, external_id: str) -> BusinessManager | None:
    return db.session.scalar(select(BusinessManager).filter_by(org_id=org_id, external_id=external_id))


def find_account_id(org_id: UUID, external_id: str) -> UUID | None:
    return db.session.scalar(select(AdAccount.id).filter_by(org_id=org_id, external_id=external_id))


def list_synced_sources(org_id: UUID) -> list[BusinessManager | AdAccount]:
    """List the organization's business managers, then its ad accounts, for an operator."""
    return [
        *db.session.scalars(select(BusinessManager).filter_by(org_id=org_id).order_by(BusinessManager.name)),
        *db.session.scalars(select(AdAccount).filter_by(org_id=org_id).order_by(AdAccount.name)),
    ]

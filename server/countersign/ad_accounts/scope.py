"""The ad accounts that a member chose to work on."""

from uuid import UUID

from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.audit.events import record_audit_event
from countersign.core.database import build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.organizations.access import build_access_filter
from countersign.organizations.live_events import emit_to_user
from countersign.organizations.models import Membership


def commit_scope(membership: Membership, account_ids: list[UUID] | None) -> Membership:
    """Store account_ids as the member's scope. None selects every accessible account, later ones included."""
    if account_ids is not None:
        account_ids = sorted(set(account_ids))
        require_accessible_accounts(membership, account_ids)
    if account_ids != membership.scope_account_ids:
        membership.scope_account_ids = account_ids
        record_audit_event(
            "member.scope_changed",
            subject_id=membership.user_id,
            actor_id=membership.user_id,
            org_id=membership.org_id,
            details={"account_ids": None if account_ids is None else [*map(str, account_ids)]},
        )
        emit_to_user("membership.changed", membership.user_id, membership.org_id)
        db.session.commit()
    return membership


def require_accessible_accounts(membership: Membership, account_ids: list[UUID]) -> None:
    statement = select(AdAccount.id).where(
        build_access_filter(membership, AdAccount.org_id, AdAccount.id), build_id_filter(AdAccount.id, account_ids)
    )
    if unknown_ids := set(account_ids).difference(db.session.scalars(statement)):
        raise NotFoundError(f"AdAccount id={min(unknown_ids)} was not found")

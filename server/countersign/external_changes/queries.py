"""External changes as one member sees them, and their acknowledgement."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.external_changes.models import IS_UNACKNOWLEDGED, ExternalChange, RevertLink
from countersign.external_changes.reverts import RevertStatus, build_revert_status, load_revert_proposals
from countersign.organizations.access import (
    build_access_filter,
    build_scope_filter,
    get_accessible_resource,
    require_permission,
)
from countersign.organizations.live_events import emit_to_account
from countersign.organizations.models import Membership, Permission

DETECTED_AUDIT_KIND = "external_change.detected"
ACKNOWLEDGED_AUDIT_KIND = "external_change.acknowledged"
ACKNOWLEDGE_PERMISSION = Permission.APPROVE

LATEST_CHANGE_FIRST = SortOrder("external_change", (ExternalChange.changed_at, ExternalChange.id), is_descending=True)
CHANGES_WITH_NAMES = select(ExternalChange).options(
    joinedload(ExternalChange.account, innerjoin=True),
    joinedload(ExternalChange.campaign, innerjoin=True),
    joinedload(ExternalChange.ad_set),
    joinedload(ExternalChange.acknowledged_by),
)


class ChangeFilter(StrEnum):
    OPEN = "open"
    ALL = "all"


@dataclass(frozen=True)
class ExternalChangeView:
    row: ExternalChange
    can_acknowledge: bool
    revert: RevertStatus


@dataclass(frozen=True, kw_only=True)
class ExternalChangePage(Page[ExternalChangeView]):
    open_count: int


def list_external_changes(
    viewer: Membership,
    *,
    campaign_id: UUID | None,
    state: ChangeFilter,
    cursor: str | None,
    limit: int,
    all_accounts: bool = False,
) -> ExternalChangePage:
    """List the member's scope, or whatever the scope one accessible campaign or all accessible accounts."""
    build_filter = build_access_filter if campaign_id or all_accounts else build_scope_filter
    condition = build_filter(viewer, ExternalChange.org_id, ExternalChange.ad_account_id)
    if campaign_id:
        condition &= ExternalChange.campaign_id == campaign_id
    open_count = db.session.scalars(select(func.count(ExternalChange.id)).where(condition, IS_UNACKNOWLEDGED)).one()
    statement = CHANGES_WITH_NAMES.where(condition)
    if state is ChangeFilter.OPEN:
        statement = statement.where(IS_UNACKNOWLEDGED)
    page = select_page(statement, LATEST_CHANGE_FIRST, cursor, limit)
    return ExternalChangePage(build_change_views(page.items, viewer), page.next_cursor, open_count=open_count)


def build_change_views(changes: Sequence[ExternalChange], viewer: Membership) -> list[ExternalChangeView]:
    reverts = load_revert_proposals(RevertLink.external_change_id, [change.id for change in changes])
    return [
        ExternalChangeView(
            row=change,
            can_acknowledge=change.acknowledged_at is None and viewer.has_permission(ACKNOWLEDGE_PERMISSION),
            revert=build_revert_status(change, reverts.get(change.id), viewer),
        )
        for change in changes
    ]


def commit_acknowledgement(user_id: UUID, change_id: UUID) -> None:
    """Only the first acknowledgement is recorded."""
    change, membership = get_accessible_resource(user_id, ExternalChange, change_id)
    require_permission(membership, ACKNOWLEDGE_PERMISSION)
    db.session.refresh(change, with_for_update={"key_share": True})
    if change.acknowledged_at is None:
        change.acknowledged_by_id, change.acknowledged_at = user_id, get_now()
        record_change_event(change, ACKNOWLEDGED_AUDIT_KIND, user_id)
        emit_to_account("account.changed", change.org_id, change.ad_account_id)
    db.session.commit()


def record_change_event(change: ExternalChange, audit_kind: str, actor_id: UUID | None) -> None:
    record_audit_event(
        audit_kind,
        subject_id=change.id,
        actor_id=actor_id,
        org_id=change.org_id,
        ad_account_id=change.ad_account_id,
        details={"campaign_id": str(change.campaign_id), "before": change.before, "after": change.after},
    )

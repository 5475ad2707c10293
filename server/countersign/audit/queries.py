from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from countersign.audit.models import AuditEvent
from countersign.core.pagination import Page, SortOrder, select_page

NEWEST_FIRST = SortOrder("audit_events", [AuditEvent.created_at, AuditEvent.id], is_descending=True)


@dataclass(frozen=True)
class AuditFilter:
    ad_account_id: UUID | None = None
    actor_id: UUID | None = None
    kind_prefixes: tuple[str, ...] = ()
    since: datetime | None = None
    before: datetime | None = None


def list_audit_events(
    visibility_filter: ColumnElement[bool], audit_filter: AuditFilter, cursor: str | None, limit: int
) -> Page[AuditEvent]:
    statement = select(AuditEvent).where(visibility_filter)
    if audit_filter.ad_account_id:
        statement = statement.filter_by(ad_account_id=audit_filter.ad_account_id)
    if audit_filter.actor_id:
        statement = statement.filter_by(actor_id=audit_filter.actor_id)
    if prefixes := audit_filter.kind_prefixes:
        statement = statement.where(or_(*(AuditEvent.kind.startswith(prefix, autoescape=True) for prefix in prefixes)))
    if audit_filter.since:
        statement = statement.where(AuditEvent.created_at >= audit_filter.since)
    if audit_filter.before:
        statement = statement.where(AuditEvent.created_at < audit_filter.before)
    return select_page(statement, NEWEST_FIRST, cursor, limit)

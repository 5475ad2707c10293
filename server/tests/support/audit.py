from uuid import UUID

from sqlalchemy import Text, cast, func, select

from countersign.audit.models import AuditEvent
from countersign.core.database import Base, db
from tests.support.console import sign_in


def list_subject_events(subject_id):
    statement = select(AuditEvent).filter_by(subject_id=UUID(str(subject_id))).order_by(AuditEvent.id)
    return db.session.scalars(statement).all()


def list_event_kinds(subject_id):
    return [event.kind for event in list_subject_events(subject_id)]


def list_audit_rows(reader, kind):
    """List the rows of the CSV export that have kind, earliest first."""
    return [row for row in reversed(sign_in(reader).export_audit_rows()) if row["Kind"] == kind]


def count_rows(table, condition):
    return db.session.scalar(select(func.count()).select_from(table).where(condition))


def list_tables_containing(value):
    tables = Base.metadata.sorted_tables
    return [table.name for table in tables if count_rows(table, cast(table.table_valued(), Text).contains(value))]

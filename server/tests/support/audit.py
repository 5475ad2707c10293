from uuid import UUID

from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.core.database import db


def list_subject_events(subject_id):
    statement = select(AuditEvent).filter_by(subject_id=UUID(str(subject_id))).order_by(AuditEvent.id)
    return db.session.scalars(statement).all()


def list_event_kinds(subject_id):
    return [event.kind for event in list_subject_events(subject_id)]

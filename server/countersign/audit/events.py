from uuid import UUID

from countersign.audit.models import AuditEvent
from countersign.core.database import JsonObject, db
from countersign.core.runtime import get_now


def record_audit_event(
    kind: str,
    *,
    subject_id: UUID,
    actor_id: UUID | None,
    org_id: UUID | None = None,
    ad_account_id: UUID | None = None,
    details: JsonObject | None = None,
) -> None:
    """Add an event to the caller's transaction. kind is "<subject type>.<verb>".

    An event cannot be erased, so details hold only ids, codes and amounts, and never a name, an email or free text.
    """
    db.session.add(
        AuditEvent(
            kind=kind,
            subject_id=subject_id,
            actor_id=actor_id,
            org_id=org_id,
            ad_account_id=ad_account_id,
            details=details or {},
            created_at=get_now(),
        )
    )

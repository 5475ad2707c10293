"""Hides a finding from the whole team for a period."""

from datetime import datetime, timedelta
from uuid import UUID

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.findings.lifecycle import emit_findings_changed, record_finding_event
from countersign.findings.models import Finding
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Permission

MAX_SUPPRESSION_DAYS = 30
SUPPRESSION_PERMISSION = Permission.PROPOSE


def commit_suppression(user_id: UUID, finding_id: UUID, day_count: int) -> None:
    commit_suppressed_until(user_id, finding_id, get_now() + timedelta(days=day_count))


def commit_unsuppression(user_id: UUID, finding_id: UUID) -> None:
    commit_suppressed_until(user_id, finding_id, None)


def commit_suppressed_until(user_id: UUID, finding_id: UUID, until: datetime | None) -> None:
    finding, membership = get_accessible_resource(user_id, Finding, finding_id)
    require_permission(membership, SUPPRESSION_PERMISSION)
    db.session.refresh(finding, with_for_update={"key_share": True})
    if until is not None or finding.is_suppressed(get_now()):
        finding.suppressed_until = until
        action = "suppressed" if until else "unsuppressed"
        record_finding_event(finding, action, user_id, {"until": until and until.isoformat()})
        emit_findings_changed(finding.org_id, finding.ad_account_id)
    db.session.commit()

"""State changes of a finding. Each adds its audit event to the caller's transaction."""

from uuid import UUID

from countersign.audit.events import record_audit_event
from countersign.core.database import JsonObject
from countersign.core.runtime import get_now
from countersign.findings.models import Finding
from countersign.organizations.live_events import emit_to_account


def fire_finding(finding: Finding) -> None:
    finding.fired_at, finding.cleared_at = get_now(), None
    reference_value = None if finding.reference_value is None else float(finding.reference_value)
    record_finding_event(finding, "fired", details={"value": float(finding.value), "reference_value": reference_value})


def clear_finding(finding: Finding, actor_id: UUID | None = None) -> None:
    finding.cleared_at = get_now()
    record_finding_event(finding, "cleared", actor_id)


def record_finding_event(
    finding: Finding, action: str, actor_id: UUID | None = None, details: JsonObject | None = None
) -> None:
    rule_id = finding.rule_id and str(finding.rule_id)
    campaign_id = finding.campaign_id and str(finding.campaign_id)
    record_audit_event(
        f"finding.{action}",
        subject_id=finding.id,
        actor_id=actor_id,
        org_id=finding.org_id,
        ad_account_id=finding.ad_account_id,
        details={"code": finding.code, "campaign_id": campaign_id, "rule_id": rule_id} | (details or {}),
    )


def emit_findings_changed(org_id: UUID, ad_account_id: UUID) -> None:
    emit_to_account("finding.changed", org_id, ad_account_id)

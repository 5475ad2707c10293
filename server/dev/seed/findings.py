"""The seeded alert rule."""

from decimal import Decimal
from uuid import UUID

from countersign.findings.models import AlertComparison, AlertMetric, AlertWindow
from countersign.findings.rule_validation import AlertRuleDraft
from countersign.findings.rules import create_rule
from countersign.organizations.access import get_membership

ALERT_RULE = AlertRuleDraft(
    name="Purchases above target cost",
    metric=AlertMetric.COST_PER_PURCHASE,
    comparison=AlertComparison.ABOVE,
    threshold=Decimal(45),
    window=AlertWindow.LAST_7_DAYS,
    currency="USD",
)


def seed_alert_rule(org_id: UUID, owner_id: UUID) -> None:
    create_rule(get_membership(owner_id, org_id), ALERT_RULE)

"""The change that prefills a proposal for a finding. It follows the campaign's current values."""

from decimal import Decimal

from countersign.findings.models import AlertComparison, Finding, FindingCode
from countersign.metrics.definitions import Metric
from countersign.organizations.models import Membership
from countersign.proposals.changes.daily_budget import get_budget_limits
from countersign.proposals.changes.registry import SuggestedChange, list_allowed_changes
from countersign.proposals.changes.status import PAUSE
from countersign.proposals.models import ProposalType
from countersign.proposals.targets import build_campaign_target

DECREASE_FACTOR = Decimal("0.8")
INCREASE_FACTOR = Decimal("1.2")
BUDGET_FACTORS_BY_ALERT = {
    (Metric.SPEND, AlertComparison.ABOVE): DECREASE_FACTOR,
    (Metric.ROAS, AlertComparison.BELOW): DECREASE_FACTOR,
    (Metric.COST_PER_PURCHASE, AlertComparison.ABOVE): DECREASE_FACTOR,
    (Metric.ROAS, AlertComparison.ABOVE): INCREASE_FACTOR,
    (Metric.COST_PER_PURCHASE, AlertComparison.BELOW): INCREASE_FACTOR,
}


def suggest_change(finding: Finding, viewer: Membership) -> SuggestedChange | None:
    """Return None if no change fits, viewer may not propose it, or the campaign already has an open proposal."""
    campaign, account = finding.campaign, finding.account
    if campaign is None:
        return None
    allowed_changes = [] if finding.open_proposal_id else list_allowed_changes(viewer, build_campaign_target(campaign))
    if finding.code is FindingCode.SPEND_WITHOUT_PURCHASES:
        return SuggestedChange(ProposalType.PAUSE, PAUSE.after) if ProposalType.PAUSE in allowed_changes else None

    current_minor, offset = campaign.daily_budget_minor, account.currency_offset
    if ProposalType.SET_DAILY_BUDGET not in allowed_changes or not current_minor or not offset:
        return None
    current_budget = Decimal(current_minor) / offset
    budget = suggest_budget(finding, current_budget)
    budget_minor = max(round(budget) * offset, get_budget_limits(viewer, account, current_minor).min_minor)
    # Rounding to a whole amount or to the minimum must not reverse or cancel the change.
    if (budget_minor - current_minor) * (budget - current_budget) <= 0:
        return None
    return SuggestedChange(ProposalType.SET_DAILY_BUDGET, {"daily_budget_minor": budget_minor})


def suggest_budget(finding: Finding, current_budget: Decimal) -> Decimal:
    """Amounts are in major units. current_budget is returned if no other budget fits."""
    if finding.rule:
        return current_budget * BUDGET_FACTORS_BY_ALERT.get((finding.rule.metric, finding.rule.comparison), 1)
    if finding.code in (FindingCode.ROAS_DROP, FindingCode.COST_PER_PURCHASE_SPIKE):
        return current_budget * DECREASE_FACTOR
    if finding.code is FindingCode.SPEND_SPIKE and finding.reference_value:
        return min(current_budget, finding.reference_value)
    return current_budget

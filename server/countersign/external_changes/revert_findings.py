"""The finding that suggests a revert after a clearly worse 72-hour impact check."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import exists, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import ObjectStatus
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.external_changes.models import ExternalChange
from countersign.findings.built_in_checks import has_comparable_volume
from countersign.findings.check_results import CheckResult, Measurement
from countersign.findings.evaluation import FindingKey, store_check_results
from countersign.findings.models import FindingCode
from countersign.impact.checks import BASELINE_DAY_COUNT
from countersign.impact.queries import CheckView, list_change_impacts
from countersign.metrics.days import load_campaign_days
from countersign.metrics.definitions import Totals
from countersign.metrics.periods import DayRange, get_local_day
from countersign.metrics.rollups import lock_account_metrics
from countersign.proposals.baseline import has_values
from countersign.proposals.models import Proposal
from countersign.proposals.targets import get_target

CODE = FindingCode.ROAS_DROP_AFTER_CHANGE
MAX_ROAS_FACTOR = Decimal("0.7")
# 3 days of measurement, then 7 days in which a revert is suggested.
MAX_CHANGE_AGE = timedelta(days=10)
MAX_CHANGE_COUNT = 1000


def evaluate_impact_findings(account: AdAccount) -> None:
    """A campaign has at most one, for its latest change that qualifies. The caller commits."""
    lock_account_metrics(account.id)
    condition = (Proposal.ad_account_id == account.id) & (Proposal.applied_at > get_now() - MAX_CHANGE_AGE)
    check_results: dict[FindingKey, CheckResult] = {}
    for impact in list_change_impacts(condition, None, MAX_CHANGE_COUNT).items:
        if measurement := check_impact(impact.row, impact.checks[-1]):
            check_results.setdefault(FindingKey(impact.row.campaign_id, CODE), measurement)
    store_check_results(account, check_results, [CODE])


def check_impact(proposal: Proposal, check: CheckView) -> Measurement | None:
    if check.roas_after is None or not check.roas_baseline or check.roas_after > MAX_ROAS_FACTOR * check.roas_baseline:
        return None
    target, timezone_name = get_target(proposal), proposal.account.timezone_name
    if target.campaign.status != ObjectStatus.ACTIVE or not has_values(target.ad_object, proposal.after):
        return None
    apply_day = get_local_day(timezone_name, proposal.state_changed_at)
    baseline_days = DayRange.ending_on(apply_day - timedelta(days=1), BASELINE_DAY_COUNT)
    baseline = sum((day.totals for day in load_campaign_days(target.campaign, baseline_days).values()), Totals())
    if not has_comparable_volume(Totals(spend=check.spend_after or Decimal(0)), baseline):
        return None
    return Measurement(
        apply_day,
        # A window of whole days ends at midnight, which belongs to the next day.
        get_local_day(timezone_name, check.due_at - timedelta(seconds=1)),
        check.roas_after,
        check.roas_baseline,
        proposal_id=proposal.id,
        has_other_changes=has_other_changes(proposal, check.due_at),
    )


def has_other_changes(proposal: Proposal, window_end: datetime) -> bool:
    window = (proposal.applied_at, window_end)
    has_applied_change = exists().where(
        Proposal.campaign_id == proposal.campaign_id, Proposal.id != proposal.id, Proposal.applied_at.between(*window)
    )
    has_external_change = exists().where(
        ExternalChange.campaign_id == proposal.campaign_id, ExternalChange.changed_at.between(*window)
    )
    return bool(db.session.scalar(select(has_applied_change | has_external_change)))

"""Updates an account's findings from its stored campaigns and metrics. It never calls Meta."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.findings.activity import load_campaign_activities
from countersign.findings.built_in_checks import PAST_DAY_COUNT, run_built_in_checks
from countersign.findings.check_results import CheckResult, ConditionStatus, Measurement
from countersign.findings.lifecycle import clear_finding, emit_findings_changed, fire_finding
from countersign.findings.models import PRIORITIES_BY_CODE, SEPARATELY_EVALUATED_CODES, AlertRule, Finding, FindingCode
from countersign.findings.rule_checks import DAY_COUNTS_BY_WINDOW, check_rule, is_account_covered
from countersign.metrics.rollups import lock_account_metrics
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind


class FindingKey(NamedTuple):
    campaign_id: UUID | None
    code: FindingCode
    rule_id: UUID | None = None


def evaluate_findings(account: AdAccount) -> None:
    """Fire, update and clear the account's findings. A repeated call changes nothing. The caller commits."""
    lock_account_metrics(account.id)
    check_results = collect_check_results(account, lock_enabled_rules(account))
    store_check_results(
        account, check_results, [code for code in FindingCode if code not in SEPARATELY_EVALUATED_CODES]
    )


def store_check_results(
    account: AdAccount, check_results: Mapping[FindingKey, CheckResult], codes: Sequence[FindingCode]
) -> None:
    """Update the account's findings that have one of codes. The caller holds lock_account_metrics, and commits."""
    statement = select(Finding).where(Finding.ad_account_id == account.id, Finding.code.in_(codes))
    statement = statement.execution_options(populate_existing=True)
    findings = {FindingKey(row.campaign_id, row.code, row.rule_id): row for row in db.session.scalars(statement)}

    # A key has no result if its campaign stopped running or its rule no longer covers the account.
    cleared_findings = [
        finding
        for key, finding in findings.items()
        if finding.cleared_at is None and check_results.get(key, ConditionStatus.NOT_MET) is ConditionStatus.NOT_MET
    ]
    for finding in cleared_findings:
        clear_finding(finding)

    fired_findings = []
    for key, check_result in check_results.items():
        if not isinstance(check_result, Measurement):
            continue
        finding = findings.get(key) or add_finding(account, key)
        for name, value in vars(check_result).items():
            setattr(finding, name, value)
        if key not in findings or finding.cleared_at is not None:
            fire_finding(finding)
            fired_findings.append(finding)

    db.session.flush()
    send_alert_notification(account, fired_findings)
    if cleared_findings or fired_findings:
        emit_findings_changed(account.org_id, account.id)


def lock_enabled_rules(account: AdAccount) -> list[AlertRule]:
    """The share lock makes an edit of a rule wait, so that the edit also clears the alerts that fire here."""
    statement = select(AlertRule).filter_by(org_id=account.org_id, is_enabled=True).with_for_update(read=True)
    rules = db.session.scalars(statement.execution_options(populate_existing=True))
    return [rule for rule in rules if is_account_covered(rule, account)]


def collect_check_results(account: AdAccount, rules: Sequence[AlertRule]) -> dict[FindingKey, CheckResult]:
    past_day_count = max([PAST_DAY_COUNT, *(DAY_COUNTS_BY_WINDOW[rule.window] for rule in rules)])
    check_results: dict[FindingKey, CheckResult] = {}
    for activity in load_campaign_activities(account, past_day_count):
        campaign_id = activity.campaign.id
        for code, check_result in run_built_in_checks(activity).items():
            check_results[FindingKey(campaign_id, code)] = check_result
        for rule in rules:
            check_results[FindingKey(campaign_id, FindingCode.ALERT_RULE, rule.id)] = check_rule(rule, activity)
    return check_results


def add_finding(account: AdAccount, key: FindingKey) -> Finding:
    priority = PRIORITIES_BY_CODE[key.code]
    finding = Finding(id=uuid4(), org_id=account.org_id, ad_account_id=account.id, priority=priority, **key._asdict())
    db.session.add(finding)
    return finding


def send_alert_notification(account: AdAccount, fired_findings: Sequence[Finding]) -> None:
    """Send one notification however many alerts fired. It omits the rules' names, which can contain amounts."""
    alerts = [row for row in fired_findings if row.rule_id and not row.is_suppressed(get_now())]
    if not alerts:
        return
    notify_members(
        NotificationKind.ALERT_FIRED,
        org_id=account.org_id,
        ad_account_id=account.id,
        subject_id=alerts[0].id,
        parameters={"accountName": account.name},
        resolving_audit_kinds=["finding.cleared", "finding.suppressed"] if len(alerts) == 1 else [],
    )

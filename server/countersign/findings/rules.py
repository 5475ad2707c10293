"""Alert rules, within the accounts that a member may access. Owners and admins change them."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, func, select

from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.queries import list_accounts
from countersign.audit.events import record_audit_event
from countersign.audit.names import describe_rename, rename_row
from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject, db
from countersign.core.errors import NotFoundError
from countersign.core.runtime import get_now
from countersign.core.tasks import enqueue_task
from countersign.findings.activity import load_campaign_activities
from countersign.findings.check_results import Measurement
from countersign.findings.errors import AlertRuleLimitError
from countersign.findings.lifecycle import clear_finding, emit_findings_changed
from countersign.findings.models import AlertRule, Finding
from countersign.findings.rule_checks import DAY_COUNTS_BY_WINDOW, check_rule, is_account_covered
from countersign.findings.rule_validation import AlertRuleValues, validate_rule
from countersign.findings.tasks import evaluate_organization
from countersign.organizations.administration import require_admin
from countersign.organizations.members import describe_account_ids
from countersign.organizations.models import Membership

MAX_ENABLED_RULE_COUNT = 50


@dataclass(frozen=True)
class RuleMatch:
    account: AdAccount
    campaign: Campaign
    measurement: Measurement


def list_rules(membership: Membership) -> Sequence[AlertRule]:
    statement = select(AlertRule).where(build_rule_access_filter(membership))
    return db.session.scalars(statement.order_by(func.lower(AlertRule.name), AlertRule.id)).all()


def get_rule(membership: Membership, rule_id: UUID) -> AlertRule:
    rule = db.session.scalar(select(AlertRule).where(AlertRule.id == rule_id, build_rule_access_filter(membership)))
    if rule is None:
        raise NotFoundError(f"AlertRule id={rule_id} was not found")
    return rule


def preview_rule(membership: Membership, rule_values: AlertRuleValues) -> list[RuleMatch]:
    """List the campaigns for which rule_values would fire now, by account and campaign name. Nothing is stored."""
    rule = AlertRule(**vars(validate_rule(membership, rule_values)))
    return [
        RuleMatch(account, activity.campaign, check_result)
        for account in list_accounts(membership)
        if account.readable and is_account_covered(rule, account)
        for activity in load_campaign_activities(account, DAY_COUNTS_BY_WINDOW[rule.window])
        if isinstance(check_result := check_rule(rule, activity), Measurement)
    ]


def commit_rule_creation(membership: Membership, rule_values: AlertRuleValues) -> AlertRule:
    require_admin(membership)
    rule_values = validate_rule(membership, rule_values)
    require_rule_capacity(membership.org_id)
    rule = AlertRule(id=uuid4(), org_id=membership.org_id, created_at=get_now(), **vars(rule_values))
    db.session.add(rule)
    return commit_rule_change(membership, rule, "created")


def commit_rule_update(membership: Membership, rule_id: UUID, rule_values: AlertRuleValues) -> AlertRule:
    """A change to anything but the name clears the rule's alerts, which fire again if they meet the new condition."""
    rule = lock_rule(membership, rule_id)
    values = vars(validate_rule(membership, rule_values))
    changed_names = {name for name, value in values.items() if getattr(rule, name) != value}
    if not changed_names:
        return rule
    details = {"before": describe_rule(rule)} | describe_rename(rename_row(rule, values["name"], rule.org_id))
    for name in changed_names:
        setattr(rule, name, values[name])
    if changed_names != {"name"}:
        clear_alerts(membership, rule)
    return commit_rule_change(membership, rule, "updated", details)


def commit_rule_state(membership: Membership, rule_id: UUID, *, is_enabled: bool) -> AlertRule:
    rule = lock_rule(membership, rule_id)
    if rule.is_enabled == is_enabled:
        return rule
    if is_enabled:
        require_rule_capacity(membership.org_id)
    rule.is_enabled = is_enabled
    clear_alerts(membership, rule)
    return commit_rule_change(membership, rule, "enabled" if is_enabled else "disabled")


def build_rule_access_filter(membership: Membership) -> ColumnElement[bool]:
    """A member who is limited to some accounts has access to the rules that cover no other account."""
    org_filter = AlertRule.org_id == membership.org_id
    if membership.account_ids is None:
        return org_filter
    return and_(org_filter, AlertRule.account_ids.contained_by(membership.account_ids))


def require_rule_capacity(org_id: UUID) -> None:
    rule_count = db.session.scalars(select(func.count(AlertRule.id)).filter_by(org_id=org_id, is_enabled=True)).one()
    if rule_count >= MAX_ENABLED_RULE_COUNT:
        raise AlertRuleLimitError(f"org_id={org_id} has {rule_count} enabled rules", max_count=MAX_ENABLED_RULE_COUNT)


def lock_rule(membership: Membership, rule_id: UUID) -> AlertRule:
    rule = get_rule(membership, rule_id)
    require_admin(membership)
    db.session.refresh(rule, with_for_update={"key_share": True})
    return rule


def clear_alerts(membership: Membership, rule: AlertRule) -> None:
    statement = select(Finding).filter_by(rule_id=rule.id, cleared_at=None).execution_options(populate_existing=True)
    alerts = db.session.scalars(statement).all()
    for alert in alerts:
        clear_finding(alert, membership.user_id)
    for ad_account_id in {alert.ad_account_id for alert in alerts}:
        emit_findings_changed(rule.org_id, ad_account_id)


def describe_rule(rule: AlertRule) -> JsonObject:
    """Return the rule's condition and accounts as audit event details."""
    values = {name: getattr(rule, name) for name in ("metric", "comparison", "window", "currency")}
    return values | {"threshold": str(rule.threshold), "account_ids": describe_account_ids(rule.account_ids)}


def commit_rule_change(
    membership: Membership, rule: AlertRule, action: str, extra_details: JsonObject | None = None
) -> AlertRule:
    details = describe_rule(rule) | (extra_details or {})
    record_audit_event(
        f"alert_rule.{action}", subject_id=rule.id, actor_id=membership.user_id, org_id=rule.org_id, details=details
    )
    db.session.commit()
    if rule.is_enabled:
        enqueue_task(evaluate_organization, str(rule.org_id))
    return rule

"""The input of an alert rule and its checks."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from countersign.ad_accounts.queries import list_accounts
from countersign.ad_accounts.scope import require_accessible_accounts
from countersign.findings.errors import InvalidAlertRuleError, RuleViolation
from countersign.findings.models import AlertComparison, AlertWindow
from countersign.metrics.definitions import ADDITIVE_METRICS, METRIC_DEFINITIONS, MONEY_METRICS, Metric, Unit
from countersign.organizations.models import Membership

MAX_NAME_LENGTH = 80
MAX_THRESHOLD = Decimal(10**12)
MAX_PERCENT_THRESHOLD = Decimal(100)
MAX_THRESHOLD_DECIMALS = 2


@dataclass(frozen=True)
class AlertRuleValues:
    """The editable fields of AlertRule. currency may be omitted if all of the rule's accounts share one."""

    name: str
    metric: Metric
    comparison: AlertComparison
    threshold: Decimal
    window: AlertWindow
    account_ids: list[UUID] | None = None
    currency: str | None = None


def validate_rule(membership: Membership, rule_values: AlertRuleValues) -> AlertRuleValues:
    """Return rule_values in its stored form, or raise InvalidAlertRuleError with every invalid field.

    For a member who is limited to some accounts, account_ids=None becomes those accounts.
    """
    accounts = list_accounts(membership)
    account_ids = rule_values.account_ids
    if account_ids is not None:
        account_ids = sorted(set(account_ids))
        require_accessible_accounts(membership, account_ids)
        accounts = [account for account in accounts if account.id in account_ids]
    currencies = sorted({account.currency for account in accounts})
    rule_values = replace(
        rule_values, name=" ".join(rule_values.name.split()), currency=resolve_currency(rule_values, currencies)
    )

    violations = {
        "name": check_name(rule_values.name),
        "threshold": check_threshold(rule_values),
        "window": check_window(rule_values),
        "account_ids": RuleViolation.ACCOUNTS_REQUIRED if account_ids == [] else None,
        "currency": check_currency(rule_values, currencies),
    }
    if found_violations := {field: violation for field, violation in violations.items() if violation}:
        raise InvalidAlertRuleError(found_violations)
    if account_ids is None and membership.account_ids is not None:
        account_ids = sorted(account.id for account in accounts if rule_values.currency in (None, account.currency))
    return replace(rule_values, account_ids=account_ids)


def resolve_currency(rule_values: AlertRuleValues, currencies: Sequence[str]) -> str | None:
    if rule_values.metric not in MONEY_METRICS:
        return None
    return (rule_values.currency or "").strip().upper() or (currencies[0] if len(currencies) == 1 else None)


def check_name(name: str) -> RuleViolation | None:
    if not name:
        return RuleViolation.NAME_REQUIRED
    return RuleViolation.NAME_TOO_LONG if len(name) > MAX_NAME_LENGTH else None


def check_threshold(rule_values: AlertRuleValues) -> RuleViolation | None:
    threshold = rule_values.threshold
    maximum, decimal_count = get_threshold_limits(METRIC_DEFINITIONS[rule_values.metric].unit)
    if not threshold.is_finite() or not 0 <= threshold <= maximum:
        return RuleViolation.THRESHOLD_OUT_OF_RANGE
    # No metric is negative, so such a rule could never fire.
    if threshold == 0 and rule_values.comparison is AlertComparison.BELOW:
        return RuleViolation.THRESHOLD_OUT_OF_RANGE
    return RuleViolation.THRESHOLD_TOO_PRECISE if threshold != round(threshold, decimal_count) else None


def get_threshold_limits(unit: Unit) -> tuple[Decimal, int]:
    """Return the maximum value and the maximum number of decimals."""
    match unit:
        case Unit.COUNT:
            return MAX_THRESHOLD, 0
        case Unit.MONEY | Unit.MULTIPLE:
            return MAX_THRESHOLD, MAX_THRESHOLD_DECIMALS
        case Unit.PERCENT:
            return MAX_PERCENT_THRESHOLD, MAX_THRESHOLD_DECIMALS


def check_window(rule_values: AlertRuleValues) -> RuleViolation | None:
    """A sum only grows during a day, so a partial day is valid only for an additive metric above a threshold."""
    allows_partial_day = rule_values.metric in ADDITIVE_METRICS and rule_values.comparison is AlertComparison.ABOVE
    return (
        RuleViolation.WHOLE_DAYS_REQUIRED
        if rule_values.window is AlertWindow.TODAY and not allows_partial_day
        else None
    )


def check_currency(rule_values: AlertRuleValues, currencies: Sequence[str]) -> RuleViolation | None:
    """Listed accounts must all use the currency. A rule for every account needs at least one that does."""
    if rule_values.metric not in MONEY_METRICS:
        return None
    if rule_values.account_ids is not None and len(currencies) > 1:
        return RuleViolation.CURRENCY_MISMATCH
    if rule_values.currency is None:
        return RuleViolation.CURRENCY_REQUIRED
    return None if rule_values.currency in currencies else RuleViolation.CURRENCY_MISMATCH

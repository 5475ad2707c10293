from enum import StrEnum

from countersign.core.errors import ApiError


class RuleViolation(StrEnum):
    NAME_REQUIRED = "name_required"
    NAME_TOO_LONG = "name_too_long"
    THRESHOLD_OUT_OF_RANGE = "threshold_out_of_range"
    THRESHOLD_TOO_PRECISE = "threshold_too_precise"
    WHOLE_DAYS_REQUIRED = "whole_days_required"
    ACCOUNTS_REQUIRED = "accounts_required"
    CURRENCY_REQUIRED = "currency_required"
    CURRENCY_MISMATCH = "currency_mismatch"


class InvalidAlertRuleError(ApiError):
    """violations maps each invalid field of AlertRuleValues to its violation."""

    status_code, code = 422, "invalid_alert_rule"

    def __init__(self, violations: dict[str, RuleViolation]) -> None:
        super().__init__(f"The alert rule has invalid fields: {', '.join(violations)}", violations=violations)
        self.violations = violations


class AlertRuleLimitError(ApiError):
    status_code, code = 409, "alert_rule_limit_reached"

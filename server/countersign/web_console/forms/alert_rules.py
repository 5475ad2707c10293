from collections.abc import Sequence
from dataclasses import fields

from wtforms import SelectField, StringField, ValidationError

from countersign.ad_accounts.models import AdAccount
from countersign.api.schemas.base import Text
from countersign.findings.errors import RuleViolation
from countersign.findings.models import AlertComparison, AlertMetric, AlertRule, AlertWindow
from countersign.findings.rule_validation import MAX_NAME_LENGTH, AlertRuleDraft
from countersign.web_console.alert_rule_texts import METRIC_LABELS, WINDOW_LABELS
from countersign.web_console.forms.account_selection import ACCOUNTS_REQUIRED_TEXT, AccountSelectionForm
from countersign.web_console.forms.base import SchemaField, build_choices
from countersign.web_console.forms.decimal_input import parse_decimal

NAME_ERROR_TEXT = f"Enter a name of up to {MAX_NAME_LENGTH} characters."
VIOLATION_TEXTS = {
    RuleViolation.NAME_REQUIRED: NAME_ERROR_TEXT,
    RuleViolation.NAME_TOO_LONG: NAME_ERROR_TEXT,
    RuleViolation.THRESHOLD_OUT_OF_RANGE: "This metric can never cross that value.",
    RuleViolation.THRESHOLD_TOO_PRECISE: "Use at most two decimals, and none for purchases.",
    RuleViolation.WHOLE_DAYS_REQUIRED: "Today works only for spend or purchases above a value.",
    RuleViolation.ACCOUNTS_REQUIRED: ACCOUNTS_REQUIRED_TEXT,
    RuleViolation.CURRENCY_REQUIRED: "Choose the currency of the amount.",
    RuleViolation.CURRENCY_MISMATCH: "Every selected account must use this currency.",
}


class AlertRuleForm(AccountSelectionForm):
    """Reads the input. validate_rule checks it, and show_violations reports the result."""

    name = SchemaField(
        "Name",
        Text(min_length=0, max_length=MAX_NAME_LENGTH),
        NAME_ERROR_TEXT,
        description="Shown on the alert in the app.",
    )
    metric = SelectField("Metric", coerce=AlertMetric, choices=build_choices(METRIC_LABELS))
    comparison = SelectField(
        "Condition", coerce=AlertComparison, choices=build_choices({value: f"Is {value}" for value in AlertComparison})
    )
    threshold = StringField("Value")
    window = SelectField("Period", coerce=AlertWindow, choices=build_choices(WINDOW_LABELS))
    currency = SelectField("Currency", description="The rule covers only accounts in this currency.", default="")

    def __init__(self, accounts: Sequence[AdAccount], rule: AlertRule | None) -> None:
        if rule:
            values = {field.name: getattr(rule, field.name) for field in fields(AlertRuleDraft)}
            values["threshold"] = f"{rule.threshold.normalize():f}"
        else:
            values = {"window": AlertWindow.LAST_3_DAYS}
        super().__init__(accounts, **values)
        currencies = sorted({account.currency for account in accounts})
        self.currency.choices = build_choices({"": "Same as the accounts", **{code: code for code in currencies}})

    def validate_threshold(self, field: StringField) -> None:
        try:
            parse_decimal(field.data or "")
        except ValueError as error:
            raise ValidationError(str(error)) from None

    def build_draft(self) -> AlertRuleDraft:
        return AlertRuleDraft(
            name=self.data["name"],
            metric=self.metric.data,
            comparison=self.comparison.data,
            threshold=parse_decimal(self.data["threshold"]),
            window=self.window.data,
            account_ids=self.get_account_ids(),
            currency=self.currency.data or None,
        )

    def show_violations(self, violations: dict[str, RuleViolation]) -> None:
        for field_name, violation in violations.items():
            self[field_name].errors = [VIOLATION_TEXTS[violation]]

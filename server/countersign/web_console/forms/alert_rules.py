from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from wtforms import SelectChoice, SelectField, StringField, ValidationError

from countersign.ad_accounts.models import AdAccount
from countersign.api.schemas.base import Text
from countersign.findings.errors import RuleViolation
from countersign.findings.models import AlertComparison, AlertRule, AlertWindow
from countersign.findings.rule_validation import MAX_NAME_LENGTH, AlertRuleValues
from countersign.metrics.definitions import (
    ADDITIVE_METRICS,
    ALERT_METRICS,
    METRIC_DEFINITIONS,
    MONEY_METRICS,
    Metric,
    Unit,
)
from countersign.web_console.alert_rule_texts import WINDOW_LABELS
from countersign.web_console.forms.account_selection import (
    ACCOUNTS_REQUIRED_TEXT,
    AccountSelectionForm,
    build_selection_values,
)
from countersign.web_console.forms.base import SchemaField, build_choices
from countersign.web_console.forms.decimal_input import NumberInputError, parse_decimal
from countersign.web_console.forms.editing import EditForm

# The stylesheet shows the currency field while an option with data-money is selected.
METRIC_CHOICES = [
    SelectChoice(metric.value, METRIC_DEFINITIONS[metric].label, render_kw={"data-money": metric in MONEY_METRICS})
    for metric in ALERT_METRICS
]
LOWERCASE_LABELS = {metric: METRIC_DEFINITIONS[metric].label.lower() for metric in ALERT_METRICS}
ADDITIVE_LABELS = [label for metric, label in LOWERCASE_LABELS.items() if metric in ADDITIVE_METRICS]
COUNT_LABELS = [label for metric, label in LOWERCASE_LABELS.items() if METRIC_DEFINITIONS[metric].unit is Unit.COUNT]
NAME_ERROR_TEXT = f"Enter a name of up to {MAX_NAME_LENGTH} characters."
VIOLATION_TEXTS = {
    RuleViolation.NAME_REQUIRED: NAME_ERROR_TEXT,
    RuleViolation.NAME_TOO_LONG: NAME_ERROR_TEXT,
    RuleViolation.THRESHOLD_OUT_OF_RANGE: "This metric can never cross that value.",
    RuleViolation.THRESHOLD_TOO_PRECISE: f"Use at most two decimals, and none for {' or '.join(COUNT_LABELS)}.",
    RuleViolation.WHOLE_DAYS_REQUIRED: f"Today works only for {' or '.join(ADDITIVE_LABELS)} above a value.",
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
    metric = SelectField("Metric", coerce=Metric, choices=METRIC_CHOICES)
    comparison = SelectField(
        "Condition", coerce=AlertComparison, choices=build_choices({value: f"Is {value}" for value in AlertComparison})
    )
    threshold = StringField("Value")
    window = SelectField(
        "Period", coerce=AlertWindow, choices=build_choices(WINDOW_LABELS), default=AlertWindow.LAST_3_DAYS
    )
    currency = SelectField("Currency", description="The rule covers only accounts in this currency.", default="")

    def __init__(self, accounts: Sequence[AdAccount], **options: Any) -> None:
        super().__init__(accounts, **options)
        currencies = sorted({account.currency for account in accounts})
        self.currency.choices = build_choices({"": "Same as the accounts", **{code: code for code in currencies}})

    def validate_threshold(self, _field: StringField) -> None:
        try:
            self.parse_threshold()
        except NumberInputError as error:
            raise ValidationError(str(error)) from None

    def parse_threshold(self) -> Decimal:
        """An amount is read in the currency of the rule's accounts, if they share one."""
        account_ids = self.get_account_ids()
        accounts_by_currency = {
            account.currency: account
            for account in self.accounts
            if (account_ids is None or account.id in account_ids) and self.currency.data in ("", account.currency)
        }
        has_currency = self.metric.data in MONEY_METRICS and len(accounts_by_currency) == 1
        return parse_decimal(self.threshold.data or "", accounts_by_currency.popitem()[1] if has_currency else None)

    def build_values(self) -> AlertRuleValues:
        return AlertRuleValues(
            name=self.data["name"],
            metric=self.metric.data,
            comparison=self.comparison.data,
            threshold=self.parse_threshold(),
            window=self.window.data,
            account_ids=self.get_account_ids(),
            currency=self.currency.data or None,
        )

    def show_violations(self, violations: dict[str, RuleViolation]) -> None:
        for field_name, violation in violations.items():
            self[field_name].errors = [VIOLATION_TEXTS[violation]]


class AlertRuleEditForm(AlertRuleForm, EditForm[AlertRule]):
    def read_values(self, row: AlertRule) -> dict[str, Any]:
        return {
            "name": row.name,
            "metric": row.metric,
            "window": row.window,
            "comparison": row.comparison,
            "threshold": f"{row.threshold.normalize():f}",
            "currency": row.currency or "",
            **build_selection_values(row.account_ids),
        }

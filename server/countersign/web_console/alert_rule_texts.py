"""Alert rules and their values in words."""

from decimal import Decimal

from babel.numbers import format_currency, format_decimal

from countersign.findings.models import AlertRule, AlertWindow
from countersign.metrics.definitions import METRIC_DEFINITIONS, Metric, Unit

WINDOW_LABELS = {
    AlertWindow.TODAY: "Today so far",
    AlertWindow.YESTERDAY: "Yesterday",
    AlertWindow.LAST_3_DAYS: "Last 3 days",
    AlertWindow.LAST_7_DAYS: "Last 7 days",
    AlertWindow.LAST_30_DAYS: "Last 30 days",
}


def format_metric(value: Decimal, metric: Metric, currency: str | None) -> str:
    match METRIC_DEFINITIONS[metric].unit:
        case Unit.COUNT:
            return format_decimal(value, locale="en")
        case Unit.MONEY:
            return format_currency(value, currency, locale="en") if currency else format_decimal(value, locale="en")
        case Unit.MULTIPLE:
            return format_decimal(value, "#,##0.00", locale="en") + "×"
        case Unit.PERCENT:
            return format_decimal(value, "#,##0.00", locale="en") + "%"


def describe_condition(rule: AlertRule) -> str:
    threshold = format_metric(rule.threshold, rule.metric, rule.currency)
    return f"{METRIC_DEFINITIONS[rule.metric].label} {rule.comparison} {threshold} · {WINDOW_LABELS[rule.window]}"

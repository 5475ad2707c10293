"""Alert rules and their values in words."""

from decimal import Decimal

from babel.numbers import format_currency, format_decimal

from countersign.findings.models import MONEY_METRICS, AlertMetric, AlertRule, AlertWindow

METRIC_LABELS = {
    AlertMetric.SPEND: "Spend",
    AlertMetric.PURCHASES: "Purchases",
    AlertMetric.ROAS: "Return on ad spend",
    AlertMetric.COST_PER_PURCHASE: "Cost per purchase",
    AlertMetric.CTR: "Click-through rate",
}
WINDOW_LABELS = {
    AlertWindow.TODAY: "Today so far",
    AlertWindow.YESTERDAY: "Yesterday",
    AlertWindow.LAST_3_DAYS: "Last 3 days",
    AlertWindow.LAST_7_DAYS: "Last 7 days",
    AlertWindow.LAST_30_DAYS: "Last 30 days",
}
RATIO_SUFFIXES = {AlertMetric.ROAS: "×", AlertMetric.CTR: "%"}


def format_metric(value: Decimal, metric: AlertMetric, currency: str | None) -> str:
    if metric in MONEY_METRICS and currency:
        return format_currency(value, currency, locale="en")
    if metric in RATIO_SUFFIXES:
        return format_decimal(value, "#,##0.00", locale="en") + RATIO_SUFFIXES[metric]
    return format_decimal(value, locale="en")


def describe_condition(rule: AlertRule) -> str:
    threshold = format_metric(rule.threshold, rule.metric, rule.currency)
    return f"{METRIC_LABELS[rule.metric]} {rule.comparison} {threshold} · {WINDOW_LABELS[rule.window]}"

"""The condition of an alert rule."""

from decimal import Decimal

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery import Delivery
from countersign.findings.activity import CampaignActivity
from countersign.findings.check_results import CheckResult, ConditionStatus, Measurement
from countersign.findings.models import AlertComparison, AlertRule, AlertWindow
from countersign.metrics.definitions import ADDITIVE_METRICS
from countersign.metrics.periods import DayRange

DAY_COUNTS_BY_WINDOW = {
    AlertWindow.TODAY: 1,
    AlertWindow.YESTERDAY: 1,
    AlertWindow.LAST_3_DAYS: 3,
    AlertWindow.LAST_7_DAYS: 7,
    AlertWindow.LAST_30_DAYS: 30,
}
MIN_RATIO_IMPRESSIONS = 1000


def is_account_covered(rule: AlertRule, account: AdAccount) -> bool:
    is_listed = rule.account_ids is None or account.id in rule.account_ids
    return is_listed and rule.currency in (None, account.currency)


def check_rule(rule: AlertRule, activity: CampaignActivity) -> CheckResult:
    if activity.delivery is Delivery.SCHEDULED:
        return ConditionStatus.NOT_MET
    last_day_age = 0 if rule.window is AlertWindow.TODAY else 1
    days = activity.get_past_range(DAY_COUNTS_BY_WINDOW[rule.window], last_day_age=last_day_age)
    if not activity.has_data(days):
        return ConditionStatus.INSUFFICIENT_DATA
    value: Decimal | int | None = getattr(activity.sum_days(days), rule.metric)
    if value is None or not has_minimum_volume(rule, activity, days):
        return ConditionStatus.NOT_MET
    if not is_threshold_crossed(rule, value):
        return ConditionStatus.NOT_MET
    return Measurement(days.first_day, days.last_day, Decimal(value), rule.threshold)


def is_threshold_crossed(rule: AlertRule, value: Decimal | int) -> bool:
    match rule.comparison:
        case AlertComparison.ABOVE:
            return value > rule.threshold
        case AlertComparison.BELOW:
            return value < rule.threshold


def has_minimum_volume(rule: AlertRule, activity: CampaignActivity, days: DayRange) -> bool:
    if rule.metric not in ADDITIVE_METRICS:
        return activity.sum_days(days).impressions >= MIN_RATIO_IMPRESSIONS
    # A low sum means nothing for a campaign that was created or resumed inside the window.
    was_running = activity.last_edit_day < days.first_day or days.first_day in activity.list_delivery_days(days)
    return rule.comparison is AlertComparison.ABOVE or was_running

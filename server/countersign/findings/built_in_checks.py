"""The built-in conditions. Minimum volumes are counts or ratios, never amounts, so they hold in every currency."""

from datetime import timedelta
from decimal import Decimal

from countersign.campaigns.delivery import Delivery
from countersign.findings.activity import CampaignActivity
from countersign.findings.check_results import CheckResult, ConditionStatus, Measurement
from countersign.findings.models import FindingCode
from countersign.metrics.definitions import Totals
from countersign.metrics.periods import DayRange

RECENT_DAY_COUNT = 3
BASELINE_DAY_COUNT = 7
PAST_DAY_COUNT = RECENT_DAY_COUNT + BASELINE_DAY_COUNT

SALES_OBJECTIVES = ("OUTCOME_SALES", "CONVERSIONS", "PRODUCT_CATALOG_SALES")
MIN_CLICKS_WITHOUT_PURCHASE = 100
MIN_EXPECTED_PURCHASES = 3
MIN_COMPARED_PURCHASES = 10
MAX_ROAS_FACTOR = Decimal("0.6")
MIN_COST_FACTOR = Decimal("1.5")
MIN_SPIKE_FACTOR = 2
MIN_SPIKE_BASELINE_DAY_COUNT = 5
MIN_BASELINE_IMPRESSIONS = 3000


def run_built_in_checks(activity: CampaignActivity) -> dict[FindingCode, CheckResult]:
    if activity.delivery is Delivery.SCHEDULED:
        return {FindingCode.REJECTED_ADS: check_rejected_ads(activity)}
    return check_efficiency(activity) | {
        FindingCode.SPEND_SPIKE: check_spend_spike(activity),
        FindingCode.NO_DELIVERY: check_no_delivery(activity),
        FindingCode.REJECTED_ADS: check_rejected_ads(activity),
    }


def check_efficiency(activity: CampaignActivity) -> dict[FindingCode, CheckResult]:
    """These conditions usually have one cause, so only the first that holds is reported.

    They use whole days, because purchases are reported later than the spend that led to them.
    """
    checks = {
        FindingCode.SPEND_WITHOUT_PURCHASES: check_spend_without_purchases,
        FindingCode.ROAS_DROP: check_roas_drop,
        FindingCode.COST_PER_PURCHASE_SPIKE: check_cost_per_purchase_spike,
    }
    recent_days = activity.get_past_range(RECENT_DAY_COUNT)
    baseline_days = activity.get_past_range(BASELINE_DAY_COUNT, last_day_age=RECENT_DAY_COUNT + 1)
    if not activity.has_data(recent_days, baseline_days):
        return dict.fromkeys(checks, ConditionStatus.INSUFFICIENT_DATA)

    check_results: dict[FindingCode, CheckResult] = dict.fromkeys(checks, ConditionStatus.NOT_MET)
    for code, check in checks.items():
        if measurement := check(activity, recent_days, activity.sum_days(baseline_days)):
            return check_results | {code: measurement}
    return check_results


def check_spend_without_purchases(activity: CampaignActivity, days: DayRange, baseline: Totals) -> Measurement | None:
    recent = activity.sum_days(days)
    purchase_count = activity.sum_days(DayRange(days.first_day, activity.today)).purchases
    if purchase_count or not recent.spend or recent.clicks < MIN_CLICKS_WITHOUT_PURCHASE:
        return None
    if baseline.cost_per_purchase:
        is_purchase_expected = recent.spend >= MIN_EXPECTED_PURCHASES * baseline.cost_per_purchase
    else:
        is_purchase_expected = activity.campaign.objective in SALES_OBJECTIVES
    if not is_purchase_expected:
        return None
    return Measurement(days.first_day, days.last_day, recent.spend, baseline.cost_per_purchase)


def check_roas_drop(activity: CampaignActivity, days: DayRange, baseline: Totals) -> Measurement | None:
    recent = activity.sum_days(days)
    if recent.roas is None or not baseline.roas or not has_comparable_volume(recent, baseline):
        return None
    if recent.roas > MAX_ROAS_FACTOR * baseline.roas:
        return None
    return Measurement(days.first_day, days.last_day, recent.roas, baseline.roas)


def check_cost_per_purchase_spike(activity: CampaignActivity, days: DayRange, baseline: Totals) -> Measurement | None:
    recent = activity.sum_days(days)
    if not recent.cost_per_purchase or not baseline.cost_per_purchase or not has_comparable_volume(recent, baseline):
        return None
    if recent.cost_per_purchase < MIN_COST_FACTOR * baseline.cost_per_purchase:
        return None
    return Measurement(days.first_day, days.last_day, recent.cost_per_purchase, baseline.cost_per_purchase)


def has_comparable_volume(recent: Totals, baseline: Totals) -> bool:
    """Whether the baseline has MIN_COMPARED_PURCHASES, and the recent spend would have bought as many at its cost."""
    has_enough_spend = recent.spend * baseline.purchases >= MIN_COMPARED_PURCHASES * baseline.spend
    return baseline.purchases >= MIN_COMPARED_PURCHASES and has_enough_spend


def check_spend_spike(activity: CampaignActivity) -> CheckResult:
    """Today counts although it is partial, because its spend can only grow."""
    spike_days = activity.get_past_range(2, last_day_age=0)
    baseline_days = activity.get_past_range(BASELINE_DAY_COUNT, last_day_age=2)
    if not activity.has_data(spike_days, baseline_days):
        return ConditionStatus.INSUFFICIENT_DATA
    baseline = activity.sum_days(baseline_days)
    delivery_day_count = len(activity.list_delivery_days(baseline_days))
    if delivery_day_count < MIN_SPIKE_BASELINE_DAY_COUNT or baseline.impressions < MIN_BASELINE_IMPRESSIONS:
        return ConditionStatus.NOT_MET
    # The team's own change explains a new level of spend.
    if activity.last_applied_day and activity.last_applied_day >= activity.today - timedelta(days=RECENT_DAY_COUNT):
        return ConditionStatus.NOT_MET

    daily_spend = baseline.spend / delivery_day_count
    spend, day = max((activity.totals_by_day.get(day, Totals()).spend, day) for day in spike_days.list_days())
    is_spike = daily_spend > 0 and spend >= MIN_SPIKE_FACTOR * daily_spend
    return Measurement(day, day, spend, daily_spend) if is_spike else ConditionStatus.NOT_MET


def check_no_delivery(activity: CampaignActivity) -> CheckResult:
    recent_days = activity.get_past_range(2, last_day_age=0)
    baseline_days = activity.get_past_range(PAST_DAY_COUNT - 1, last_day_age=2)
    if activity.list_delivery_days(recent_days):
        return ConditionStatus.NOT_MET
    baseline = activity.sum_days(baseline_days)
    # An open finding stays open after the last delivery has left baseline_days.
    if not activity.has_data(recent_days, baseline_days) or baseline.impressions < MIN_BASELINE_IMPRESSIONS:
        return ConditionStatus.INSUFFICIENT_DATA
    # The campaign may have been paused for a part of recent_days.
    if activity.last_edit_day >= recent_days.first_day:
        return ConditionStatus.INSUFFICIENT_DATA
    delivery_days = activity.list_delivery_days(baseline_days)
    first_day_without_delivery = delivery_days[-1] + timedelta(days=1)
    return Measurement(first_day_without_delivery, activity.today, Decimal(0), baseline.spend / len(delivery_days))


def check_rejected_ads(activity: CampaignActivity) -> CheckResult:
    if not activity.rejected_ads:
        return ConditionStatus.NOT_MET
    first_ad, ad_count = activity.rejected_ads[0], Decimal(len(activity.rejected_ads))
    return Measurement(
        activity.today, activity.today, ad_count, ad_name=first_ad.name, review_feedback=first_ad.review_feedback
    )

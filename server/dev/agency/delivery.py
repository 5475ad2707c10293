"""Deterministic ad delivery. It follows the current budgets and statuses, so an applied change shows in the metrics."""

import math
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from random import Random
from zoneinfo import ZoneInfo

from countersign.meta_api.currencies import get_currency_offset
from dev.agency.profiles import AdAccountProfile, Anomaly, CampaignProfile
from tests.fakes.graph_api.records import Ad, Campaign, Metrics

HISTORY_DAY_COUNT = 90

WEEKDAY_FACTORS = (0.97, 0.92, 0.9, 0.94, 1.0, 1.1, 1.17)
# The anomaly starts this many days before the day on which the agency was loaded.
ANOMALY_DAYS_AGO = {Anomaly.NO_PURCHASES: 7, Anomaly.ROAS_DROP: 3, Anomaly.SPEND_SPIKE: 1, Anomaly.NO_DELIVERY: 3}


@dataclass
class CampaignDelivery:
    """Adds a campaign's metrics to its account, for the time since the previous call."""

    campaign: Campaign
    profile: CampaignProfile
    account_profile: AdAccountProfile
    recorded_until: datetime

    def __post_init__(self) -> None:
        self._time_zone = ZoneInfo(self.account_profile.timezone_name)
        self._offset = get_currency_offset(self.account_profile.currency)
        self._load_date = self.recorded_until.astimezone(self._time_zone).date()

    def record_history(self) -> None:
        first_day = self._load_date - timedelta(days=min(self.profile.started_days_ago, HISTORY_DAY_COUNT))
        stopped_days_ago = 0 if self.profile.is_delivering else self.profile.stopped_days_ago
        ads = [ad for ad_set in self.campaign.ad_sets for ad in ad_set.ads if not ad.review_feedback]
        start = datetime.combine(first_day, time(), self._time_zone)
        self._record_interval(ads, start, self.recorded_until - timedelta(days=stopped_days_ago))

    def record_until(self, now: datetime) -> None:
        ads = [ad for ad_set in self.campaign.ad_sets for ad in ad_set.ads if ad.effective_status == "ACTIVE"]
        if now > self.recorded_until and not self.profile.has_ended:
            self._record_interval(ads, self.recorded_until, now)
            self.recorded_until = now

    def _record_interval(self, ads: list[Ad], start: datetime, end: datetime) -> None:
        start, end = start.astimezone(self._time_zone), end.astimezone(self._time_zone)
        insights = self.campaign.account.insights
        for day_index in range((end.date() - start.date()).days + 1):
            day = start.date() + timedelta(days=day_index)
            start_share = get_elapsed_share(start) if day == start.date() else 0
            end_share = get_elapsed_share(end) if day == end.date() else 1
            for ad, metrics in self._generate_metrics(ads, day, start_share, max(start_share, end_share)).items():
                insights[ad.id, day] = insights.get((ad.id, day), Metrics()) + metrics

    def _generate_metrics(self, ads: list[Ad], day: date, start_share: float, end_share: float) -> dict[Ad, Metrics]:
        def compute_increment(day_total: float) -> int:
            return round(day_total * end_share) - round(day_total * start_share)

        generator = Random(f"{self.campaign.id}/{day}")
        spend_factor, roas_factor = self._get_anomaly_factors(day)
        weekday_factor = WEEKDAY_FACTORS[day.weekday()]
        spend = self._get_daily_amount() * weekday_factor * spend_factor * generator.uniform(0.9, 1.04)
        seasonal_factor = 1 + 0.08 * math.sin(day.toordinal() / 9)
        value = spend * self.profile.roas * roas_factor * seasonal_factor * generator.uniform(0.88, 1.12)
        purchase_count = round(value / self.account_profile.order_value)
        order_value = self._convert_to_major(round(value / max(purchase_count, 1) * self._offset))
        impressions = 1000 * spend / self.account_profile.cost_per_thousand_impressions * generator.uniform(0.9, 1.1)
        clicks = impressions * generator.uniform(0.014, 0.024)

        weights = [1 / (index + 2) for index in range(len(ads))]
        remaining_purchases = compute_increment(purchase_count)
        metrics_by_ad = {}
        for index, ad in enumerate(ads):
            ad_share = weights[index] / sum(weights)
            purchases = round(remaining_purchases * weights[index] / sum(weights[index:]))
            remaining_purchases -= purchases
            metrics_by_ad[ad] = Metrics(
                spend=self._convert_to_major(compute_increment(spend * ad_share * self._offset)),
                impressions=compute_increment(impressions * ad_share),
                clicks=compute_increment(clicks * ad_share),
                link_clicks=compute_increment(clicks * ad_share * 0.7),
                purchases=purchases,
                purchase_value=order_value * purchases,
            )
        return metrics_by_ad

    def _get_daily_amount(self) -> float:
        active_ad_sets = [ad_set for ad_set in self.campaign.ad_sets if ad_set.status == "ACTIVE"]
        budget_minor = self.campaign.daily_budget or sum(ad_set.daily_budget or 0 for ad_set in active_ad_sets)
        return budget_minor / self._offset or self.profile.daily_amount

    def _get_anomaly_factors(self, day: date) -> tuple[float, float]:
        """Return the factors for spend and for ROAS."""
        anomaly = self.profile.anomaly
        if anomaly not in ANOMALY_DAYS_AGO:
            return 1, 1
        if (self._load_date - day).days > ANOMALY_DAYS_AGO[anomaly]:
            return (0.35, 1) if anomaly is Anomaly.SPEND_SPIKE else (1, 1)
        return {
            Anomaly.NO_PURCHASES: (1.0, 0.0),
            Anomaly.ROAS_DROP: (1.0, 0.35),
            Anomaly.SPEND_SPIKE: (1.15, 0.9),
            Anomaly.NO_DELIVERY: (0.0, 0.0),
        }[anomaly]

    def _convert_to_major(self, amount_minor: int) -> Decimal:
        return Decimal(amount_minor) / self._offset


def get_elapsed_share(local_time: datetime) -> float:
    """Return the share of a day's delivery that precedes `local_time`. Delivery is slower at night."""
    day_fraction = (local_time.hour * 60 + local_time.minute) / (24 * 60)
    return day_fraction - 0.09 * math.sin(2 * math.pi * day_fraction)

"""The figures of one period: totals, the comparison with the period before, and the daily trend."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from countersign.campaigns.models import Campaign
from countersign.core.runtime import get_now
from countersign.metrics.ad_figures import AdFigures, load_ad_figures
from countersign.metrics.days import SyncedDay, load_campaign_days, sum_ad_spend, sum_series
from countersign.metrics.definitions import Totals
from countersign.metrics.models import Series
from countersign.metrics.periods import DayRange, Period, get_local_day, get_period_range, get_trend_range


@dataclass(frozen=True)
class Comparison:
    current: Totals
    previous: Totals


@dataclass(frozen=True)
class TrendPoint:
    """The amounts are None for an unsynced day."""

    day: date
    spend: Decimal | None = None
    purchases: int | None = None
    purchase_value: Decimal | None = None
    is_partial: bool = False
    has_unreadable_rows: bool = False


@dataclass(frozen=True)
class PeriodReport:
    period: Period
    first_day: date
    last_day: date
    totals: Totals | None
    comparison: Comparison | None
    trend: list[TrendPoint]
    has_unreadable_rows: bool


@dataclass(frozen=True)
class CampaignReport(PeriodReport):
    read_at: datetime | None
    spend_by_ad_id: dict[UUID, Decimal]
    ad_figures: AdFigures


def build_report(
    period: Period, today: date, sums: Mapping[Series, Totals], points: Mapping[date, TrendPoint]
) -> PeriodReport:
    day_range = get_period_range(period, today)
    comparison = None
    if Series.COMPARED_CURRENT in sums:
        comparison = Comparison(sums[Series.COMPARED_CURRENT], sums[Series.COMPARED_PREVIOUS])
    trend = [points.get(day) or TrendPoint(day) for day in get_trend_range(period, today).list_days()]
    has_unreadable_rows = any(point.has_unreadable_rows for point in trend if point.day in day_range)
    totals = sums.get(Series.CURRENT)
    return PeriodReport(period, day_range.first_day, day_range.last_day, totals, comparison, trend, has_unreadable_rows)


def build_trend_point(day: date, synced_day: SyncedDay) -> TrendPoint:
    totals, is_partial = synced_day.totals, not synced_day.is_complete
    return TrendPoint(
        day, totals.spend, totals.purchases, totals.purchase_value, is_partial, synced_day.has_unreadable_rows
    )


def load_campaign_report(campaign: Campaign, period: Period) -> CampaignReport:
    today = get_local_day(campaign.account.timezone_name, get_now())
    day_range = get_period_range(period, today)
    days = load_campaign_days(campaign, DayRange.ending_on(today, 2 * get_trend_range(period, today).day_count + 1))
    points = {day: build_trend_point(day, synced_day) for day, synced_day in days.items()}
    return CampaignReport(
        **vars(build_report(period, today, sum_series(days, day_range), points)),
        read_at=days[max(days)].read_at if days else None,
        spend_by_ad_id=sum_ad_spend(campaign.id, day_range),
        ad_figures=load_ad_figures(campaign.ad_account_id, day_range, days),
    )

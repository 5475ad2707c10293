"""The figures of one period: totals, the comparison with the period before, and the daily trend."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from countersign.campaigns.models import Campaign
from countersign.core.runtime import get_now
from countersign.metrics.days import load_campaign_days, sum_ad_spend, sum_series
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


@dataclass(frozen=True)
class PeriodReport:
    period: Period
    first_day: date
    last_day: date
    totals: Totals | None
    comparison: Comparison | None
    trend: list[TrendPoint]


@dataclass(frozen=True)
class CampaignReport(PeriodReport):
    read_at: datetime | None
    spend_by_ad_id: dict[UUID, Decimal]


def build_report(
    period: Period, today: date, sums: Mapping[Series, Totals], points: Mapping[date, TrendPoint]
) -> PeriodReport:
    day_range = get_period_range(period, today)
    comparison = None
    if Series.COMPARED_CURRENT in sums:
        comparison = Comparison(sums[Series.COMPARED_CURRENT], sums[Series.COMPARED_PREVIOUS])
    trend = [points.get(day) or TrendPoint(day) for day in get_trend_range(period, today).list_days()]
    return PeriodReport(period, day_range.first_day, day_range.last_day, sums.get(Series.CURRENT), comparison, trend)


def load_campaign_report(campaign: Campaign, period: Period) -> CampaignReport:
    today = get_local_day(campaign.account.timezone_name, get_now())
    day_range = get_period_range(period, today)
    days = load_campaign_days(campaign, DayRange.ending_on(today, 2 * get_trend_range(period, today).day_count + 1))
    points = {
        day: TrendPoint(day, row.totals.spend, row.totals.purchases, row.totals.purchase_value, not row.is_complete)
        for day, row in days.items()
    }
    return CampaignReport(
        **vars(build_report(period, today, sum_series(days, day_range), points)),
        read_at=days[max(days)].read_at if days else None,
        spend_by_ad_id=sum_ad_spend(campaign.id, day_range),
    )

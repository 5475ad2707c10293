"""Month-end spend of an account: the spend so far, plus every running budget until its end or the month's end."""

import calendar
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, load_only

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import AdSet, Campaign, ObjectStatus
from countersign.core.database import build_id_filter, db
from countersign.core.runtime import get_now
from countersign.metrics.days import load_account_days
from countersign.metrics.models import AdSetDayMetrics, CampaignDayMetrics
from countersign.metrics.periods import DayRange, get_day_end, get_local_day
from countersign.monthly_budgets.active_budgets import SpendChanges, get_active_budgets, is_active

SECONDS_PER_DAY = 86_400
AMOUNT_PRECISION = Decimal("0.01")
SELECT_BUDGETS = (
    select(Campaign)
    .options(
        load_only(Campaign.status, Campaign.daily_budget_minor, Campaign.lifetime_budget_minor, Campaign.stop_at),
        joinedload(Campaign.ad_sets).load_only(
            AdSet.status, AdSet.daily_budget_minor, AdSet.lifetime_budget_minor, AdSet.end_at
        ),
    )
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class MonthForecast:
    """The inputs of an account's projection. Amounts are in major units."""

    account: AdAccount
    month_end: datetime
    spend: Decimal
    spend_read_at: datetime
    campaigns: Sequence[Campaign]
    # All stored spend, by the id of the campaign or ad set that owns a lifetime budget.
    lifetime_spend: dict[UUID, Decimal]

    def project_spend(self, changes: SpendChanges) -> Decimal:
        remaining_spend = sum(
            self._project_campaign(campaign, changes) if is_changed(campaign, changes) else unchanged_spend
            for campaign, unchanged_spend in zip(self.campaigns, self._unchanged_spends, strict=True)
        )
        return (self.spend + remaining_spend).quantize(AMOUNT_PRECISION)

    @cached_property
    def _unchanged_spends(self) -> list[Decimal]:
        return [self._project_campaign(campaign, {}) for campaign in self.campaigns]

    def _project_campaign(self, campaign: Campaign, changes: SpendChanges) -> Decimal:
        owners: dict[UUID, Campaign | AdSet] = {campaign.id: campaign, **{item.id: item for item in campaign.ad_sets}}
        remaining_spend = Decimal(0)
        for owner_id, daily_minor in get_active_budgets(campaign, changes).items():
            end = get_delivery_end(campaign, owners[owner_id], changes)
            remaining_spend += self._project_budget(owners[owner_id], daily_minor, end)
        return remaining_spend

    def _project_budget(self, owner: Campaign | AdSet, daily_minor: int | None, end: datetime | None) -> Decimal:
        offset, end = self.account.currency_offset or 1, end or self.month_end
        day_count = self._count_days_until(min(end, self.month_end))
        if daily_minor is not None:
            return Decimal(daily_minor) / offset * day_count
        unspent = Decimal(owner.lifetime_budget_minor or 0) / offset - self.lifetime_spend.get(owner.id, 0)
        return unspent * day_count / self._count_days_until(end) if unspent > 0 and day_count else Decimal(0)

    def _count_days_until(self, end: datetime) -> Decimal:
        """Times in one zone subtract by wall clock, so a day with a daylight-saving change counts as one day."""
        zone = ZoneInfo(self.account.timezone_name)
        duration = end.astimezone(zone) - self.spend_read_at.astimezone(zone)
        return Decimal(max(round(duration.total_seconds()), 0)) / SECONDS_PER_DAY


def get_month(day: date) -> DayRange:
    return DayRange(day.replace(day=1), day.replace(day=calendar.monthrange(day.year, day.month)[1]))


def get_current_month(account: AdAccount) -> DayRange:
    return get_month(get_local_day(account.timezone_name, get_now()))


def get_month_bounds(account: AdAccount, month: DayRange) -> tuple[datetime, datetime]:
    """Return the first instant of month and of the month after it."""
    zone_name = account.timezone_name
    return get_day_end(zone_name, month.first_day - timedelta(days=1)), get_day_end(zone_name, month.last_day)


def load_forecast(account: AdAccount, month: DayRange, changed_ids: Collection[UUID] = ()) -> MonthForecast | None:
    """Return None while days of month are not imported. changed_ids are campaigns to load even if they are paused."""
    month_start, month_end = get_month_bounds(account, month)
    days = load_account_days(account.id, month)
    latest_day = max(days, default=None)
    if (len(days) < latest_day.day) if latest_day else (account.last_synced_at is None):
        return None
    statement = SELECT_BUDGETS.where(
        Campaign.ad_account_id == account.id,
        (Campaign.status == ObjectStatus.ACTIVE) | build_id_filter(Campaign.id, list(changed_ids)),
    )
    campaigns = db.session.scalars(statement).unique().all()
    read_at = min(days[latest_day].read_at, get_day_end(account.timezone_name, latest_day)) if latest_day else None
    spend = sum((day.totals.spend for day in days.values()), Decimal(0))
    return MonthForecast(account, month_end, spend, read_at or month_start, campaigns, load_lifetime_spend(campaigns))


def is_changed(campaign: Campaign, changes: SpendChanges) -> bool:
    return campaign.id in changes or any(ad_set.id in changes for ad_set in campaign.ad_sets)


def get_delivery_end(campaign: Campaign, owner: Campaign | AdSet, changes: SpendChanges) -> datetime | None:
    """A campaign's budget spends until the last of its running ad sets ends."""
    ad_sets = [owner] if isinstance(owner, AdSet) else [item for item in campaign.ad_sets if is_active(item, changes)]
    end_times = [ad_set.end_at for ad_set in ad_sets if ad_set.end_at]
    last_end = max(end_times) if end_times and len(end_times) == len(ad_sets) else None
    return min(filter(None, (campaign.stop_at, last_end)), default=None)


def load_lifetime_spend(campaigns: Sequence[Campaign]) -> dict[UUID, Decimal]:
    campaign_ids = [campaign.id for campaign in campaigns if campaign.lifetime_budget_minor]
    ad_set_ids = [ad_set.id for campaign in campaigns for ad_set in campaign.ad_sets if ad_set.lifetime_budget_minor]
    if not campaign_ids and not ad_set_ids:
        return {}
    campaign_sums = (
        select(CampaignDayMetrics.campaign_id, func.sum(CampaignDayMetrics.spend))
        .where(build_id_filter(CampaignDayMetrics.campaign_id, campaign_ids))
        .group_by(CampaignDayMetrics.campaign_id)
    )
    ad_set_sums = (
        select(AdSet.id, func.sum(AdSetDayMetrics.spend))
        .join(AdSetDayMetrics, AdSetDayMetrics.campaign_id == AdSet.campaign_id)
        .where(build_id_filter(AdSet.id, ad_set_ids), AdSetDayMetrics.external_id == AdSet.external_id)
        .group_by(AdSet.id)
    )
    return {row[0]: row[1] for row in db.session.execute(campaign_sums.union_all(ad_set_sums))}

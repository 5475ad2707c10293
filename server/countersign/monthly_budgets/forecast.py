"""Month-end spend of an account: the spend so far, plus every budget that can spend in the rest of the month."""

import calendar
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload, load_only

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery import DeliveryResolver
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import ANY_ID, build_id_filter, db
from countersign.core.runtime import get_now
from countersign.metrics.days import load_account_days
from countersign.metrics.deliveries import IS_NOT_SWITCHED_OFF, load_delivery_resolver
from countersign.metrics.models import AdSetDayMetrics, CampaignDayMetrics
from countersign.metrics.periods import DayRange, get_day_end, get_local_day
from countersign.monthly_budgets.active_budgets import ActiveBudget, SpendChanges, list_active_budgets

SECONDS_PER_DAY = 86_400
AMOUNT_PRECISION = Decimal("0.01")
SHARED_COLUMN_NAMES = ("status", "effective_status", "start_at", "daily_budget_minor", "lifetime_budget_minor")
SELECT_BUDGETS = (
    select(Campaign)
    .where(Campaign.ad_account_id == bindparam("ad_account_id"), IS_NOT_SWITCHED_OFF | (Campaign.id == ANY_ID))
    .options(
        load_only(
            *(getattr(Campaign, name) for name in SHARED_COLUMN_NAMES),
            Campaign.ad_account_id,
            Campaign.stop_at,
            Campaign.spend_cap_minor,
            Campaign.budget_remaining_minor,
        ),
        joinedload(Campaign.ad_sets).load_only(*(getattr(AdSet, name) for name in SHARED_COLUMN_NAMES), AdSet.end_at),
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
    resolver: DeliveryResolver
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
        budgets = list_active_budgets(campaign, changes, self.resolver)
        return sum((self._project_budget(campaign, budget) for budget in budgets), Decimal(0))

    def _project_budget(self, campaign: Campaign, budget: ActiveBudget) -> Decimal:
        offset, owner = self.account.currency_offset or 1, budget.owner
        start = max(self.spend_read_at, get_delivery_start(campaign, budget.ad_sets) or self.spend_read_at)
        end = get_delivery_end(campaign, budget.ad_sets) or self.month_end
        day_count = self._count_days(start, min(end, self.month_end))
        if budget.daily_minor is not None:
            return Decimal(budget.daily_minor) / offset * day_count
        unspent = Decimal(owner.lifetime_budget_minor or 0) / offset - self.lifetime_spend.get(owner.id, 0)
        return unspent * day_count / self._count_days(start, end) if unspent > 0 and day_count else Decimal(0)

    def _count_days(self, start: datetime, end: datetime) -> Decimal:
        """Times in one zone subtract by wall clock, so a day with a daylight-saving change counts as one day."""
        zone = ZoneInfo(self.account.timezone_name)
        duration = end.astimezone(zone) - start.astimezone(zone)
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
    parameters = {"ad_account_id": account.id, "ids": list(changed_ids)}
    campaigns = db.session.scalars(SELECT_BUDGETS, parameters).unique().all()
    read_at = min(days[latest_day].read_at, get_day_end(account.timezone_name, latest_day)) if latest_day else None
    spend = sum((day.totals.spend for day in days.values()), Decimal(0))
    resolver, lifetime_spend = load_delivery_resolver(campaigns), load_lifetime_spend(campaigns)
    return MonthForecast(account, month_end, spend, read_at or month_start, campaigns, resolver, lifetime_spend)


def is_changed(campaign: Campaign, changes: SpendChanges) -> bool:
    return campaign.id in changes or any(ad_set.id in changes for ad_set in campaign.ad_sets)


def get_delivery_start(campaign: Campaign, ad_sets: Sequence[AdSet]) -> datetime | None:
    """A budget spends from the first start of its ad_sets."""
    start_times = [ad_set.start_at for ad_set in ad_sets if ad_set.start_at]
    first_start = min(start_times) if start_times and len(start_times) == len(ad_sets) else None
    return max(filter(None, (campaign.start_at, first_start)), default=None)


def get_delivery_end(campaign: Campaign, ad_sets: Sequence[AdSet]) -> datetime | None:
    """A budget spends until the last end of its ad_sets."""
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

"""The input of an evaluation: an account's running campaigns and their recent days, loaded in a few queries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import QueryableAttribute

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Ad, AdSet, Campaign, ObjectStatus
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.metrics.days import SyncedDay, load_account_days
from countersign.metrics.definitions import TOTAL_NAMES, Totals
from countersign.metrics.models import CampaignDayMetrics
from countersign.metrics.periods import DayRange, get_local_day
from countersign.proposals.models import Proposal, ProposalState


@dataclass(frozen=True)
class CampaignActivity:
    """A running campaign. Days are account-local."""

    campaign: Campaign
    today: date
    # The account's synced days. Such a day without an entry in totals_by_day had no delivery.
    synced_days: Mapping[date, SyncedDay]
    totals_by_day: Mapping[date, Totals]
    rejected_ads: Sequence[Ad]
    # The last edit in Meta that can have started delivery, such as a resume.
    last_edit_day: date
    last_applied_day: date | None

    def get_past_range(self, day_count: int, *, last_day_age: int = 1) -> DayRange:
        return DayRange.ending_on(self.today - timedelta(days=last_day_age), day_count)

    def has_data(self, *day_ranges: DayRange) -> bool:
        """Whether every day is synced without unreadable rows and, unless it is today, was read after it ended."""
        return all(
            (synced_day := self.synced_days.get(day))
            and not synced_day.has_unreadable_rows
            and (day == self.today or synced_day.is_complete)
            for day_range in day_ranges
            for day in day_range.list_days()
        )

    def sum_days(self, day_range: DayRange) -> Totals:
        return sum((totals for day, totals in self.totals_by_day.items() if day in day_range), Totals())

    def list_delivery_days(self, day_range: DayRange) -> list[date]:
        return sorted(day for day, totals in self.totals_by_day.items() if day in day_range and totals.impressions)


def load_campaign_activities(account: AdAccount, past_day_count: int) -> list[CampaignActivity]:
    """Load today and the past_day_count days before it."""
    today = get_local_day(account.timezone_name, get_now())
    day_range = DayRange.ending_on(today, past_day_count + 1)
    synced_days = load_account_days(account.id, day_range)
    totals = load_daily_totals(account.id, day_range)
    rejected_ads = load_rejected_ads(account.id)
    return [
        CampaignActivity(
            campaign=campaign,
            today=today,
            synced_days=synced_days,
            totals_by_day=totals[campaign.id],
            rejected_ads=rejected_ads[campaign.id],
            last_edit_day=get_local_day(account.timezone_name, last_edit_at),
            last_applied_day=last_applied_at and get_local_day(account.timezone_name, last_applied_at),
        )
        for campaign, last_edit_at, last_applied_at in load_running_campaigns(account.id)
    ]


def build_running_filter(
    model: type[Campaign | AdSet], end: QueryableAttribute[datetime | None]
) -> ColumnElement[bool]:
    """Meta leaves the status ACTIVE after the end of a schedule."""
    return (model.status == ObjectStatus.ACTIVE) & (end.is_(None) | (end > get_now()))


def load_running_campaigns(ad_account_id: UUID) -> Sequence[tuple[Campaign, datetime, datetime | None]]:
    """A campaign runs if it and at least one of its ad sets are active and have not ended."""
    last_edit_at = func.greatest(Campaign.platform_updated_at, func.min(AdSet.platform_updated_at))
    last_applied_at = select(func.max(Proposal.applied_at)).where(
        Proposal.campaign_id == Campaign.id, Proposal.state == ProposalState.APPLIED
    )
    statement = (
        select(Campaign, last_edit_at, last_applied_at.scalar_subquery())
        .join(AdSet, (AdSet.campaign_id == Campaign.id) & build_running_filter(AdSet, AdSet.end_at))
        .where(Campaign.ad_account_id == ad_account_id, build_running_filter(Campaign, Campaign.stop_at))
        .group_by(Campaign.id)
        .order_by(Campaign.name, Campaign.id)
        .execution_options(populate_existing=True)
    )
    return db.session.execute(statement).all()


def load_daily_totals(ad_account_id: UUID, day_range: DayRange) -> defaultdict[UUID, dict[date, Totals]]:
    metrics = CampaignDayMetrics
    statement = select(metrics.campaign_id, metrics.day, *(getattr(metrics, name) for name in TOTAL_NAMES)).where(
        metrics.ad_account_id == ad_account_id, metrics.day.between(day_range.first_day, day_range.last_day)
    )
    totals: defaultdict[UUID, dict[date, Totals]] = defaultdict(dict)
    for campaign_id, day, *values in db.session.execute(statement):
        totals[campaign_id][day] = Totals(*values)
    return totals


def load_rejected_ads(ad_account_id: UUID) -> defaultdict[UUID, list[Ad]]:
    """Only ads that would otherwise deliver."""
    statement = (
        select(Ad)
        .join(AdSet, (AdSet.id == Ad.ad_set_id) & build_running_filter(AdSet, AdSet.end_at))
        .where(
            Ad.ad_account_id == ad_account_id, Ad.status == ObjectStatus.ACTIVE, Ad.effective_status == "DISAPPROVED"
        )
        .order_by(Ad.name, Ad.id)
        .execution_options(populate_existing=True)
    )
    ads: defaultdict[UUID, list[Ad]] = defaultdict(list)
    for ad in db.session.scalars(statement):
        ads[ad.campaign_id].append(ad)
    return ads

"""The input of an evaluation: an account's switched-on campaigns and their recent days, loaded in a few queries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery import Delivery
from countersign.campaigns.models import Ad, Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.metrics.days import SyncedDay, load_account_days
from countersign.metrics.definitions import TOTAL_NAMES, Totals
from countersign.metrics.deliveries import IS_NOT_SWITCHED_OFF, load_campaign_trees, load_delivery_resolver
from countersign.metrics.models import CampaignDayMetrics
from countersign.metrics.periods import DayRange, get_local_day
from countersign.proposals.models import Proposal, ProposalState


@dataclass(frozen=True)
class CampaignActivity:
    """A campaign that is switched on and has not ended. Days are account-local."""

    campaign: Campaign
    delivery: Delivery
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
    campaigns = load_campaign_trees((Campaign.ad_account_id == account.id) & IS_NOT_SWITCHED_OFF)
    resolver = load_delivery_resolver(campaigns)
    disapproved_ads, applied_days = load_disapproved_ads(account.id), load_last_applied_days(account)
    activities = []
    for campaign in campaigns:
        ad_sets = [ad_set for ad_set, delivery in resolver.resolve_ad_sets(campaign).items() if delivery.is_switched_on]
        if not ad_sets:
            continue
        rejected_ads = [
            ad
            for ad_set in ad_sets
            for ad in disapproved_ads[ad_set.id]
            if resolver.resolve_ad(campaign, ad_set, ad) is Delivery.REJECTED
        ]
        last_edit_at = max(campaign.platform_updated_at, min(ad_set.platform_updated_at for ad_set in ad_sets))
        activities.append(
            CampaignActivity(
                campaign=campaign,
                delivery=resolver.resolve_campaign(campaign),
                today=today,
                synced_days=synced_days,
                totals_by_day=totals[campaign.id],
                rejected_ads=rejected_ads,
                last_edit_day=get_local_day(account.timezone_name, last_edit_at),
                last_applied_day=applied_days.get(campaign.id),
            )
        )
    return activities


def load_last_applied_days(account: AdAccount) -> dict[UUID, date]:
    last_applied_at = select(func.max(Proposal.applied_at)).where(
        Proposal.campaign_id == Campaign.id, Proposal.state == ProposalState.APPLIED
    )
    statement = select(Campaign.id, last_applied_at.scalar_subquery()).where(
        Campaign.ad_account_id == account.id, IS_NOT_SWITCHED_OFF
    )
    rows = db.session.execute(statement)
    return {campaign_id: get_local_day(account.timezone_name, time) for campaign_id, time in rows if time}


def load_daily_totals(ad_account_id: UUID, day_range: DayRange) -> defaultdict[UUID, dict[date, Totals]]:
    metrics = CampaignDayMetrics
    statement = select(metrics.campaign_id, metrics.day, *(getattr(metrics, name) for name in TOTAL_NAMES)).where(
        metrics.ad_account_id == ad_account_id, metrics.day.between(day_range.first_day, day_range.last_day)
    )
    totals: defaultdict[UUID, dict[date, Totals]] = defaultdict(dict)
    for campaign_id, day, *values in db.session.execute(statement):
        totals[campaign_id][day] = Totals(*values)
    return totals


def load_disapproved_ads(ad_account_id: UUID) -> defaultdict[UUID, list[Ad]]:
    """Return the ads by ad set id."""
    statement = select(Ad).filter_by(ad_account_id=ad_account_id, effective_status="DISAPPROVED")
    ads: defaultdict[UUID, list[Ad]] = defaultdict(list)
    for ad in db.session.scalars(statement.order_by(Ad.name, Ad.id).execution_options(populate_existing=True)):
        ads[ad.ad_set_id].append(ad)
    return ads

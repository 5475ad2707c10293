"""Computes the impact checks that are due, from the daily rows that a sync has just stored."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta

from sqlalchemy import exists, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.impact.capture import MAX_READ_OFFSET
from countersign.impact.models import HORIZON_HOURS, IS_APPLIED_CHANGE, ApplyTotals, ImpactCheck, ImpactMethod
from countersign.metrics.days import SyncedDay, load_campaign_days
from countersign.metrics.definitions import Totals
from countersign.metrics.periods import DayRange, get_day_end, get_history_range, get_local_day
from countersign.proposals.models import Proposal

BASELINE_DAY_COUNT = 7
HOURS_PER_DAY = 24

Days = Mapping[date, SyncedDay]


def compute_due_checks(account: AdAccount) -> None:
    """The caller holds the account's sync lock, and commits."""
    for horizon_hours in HORIZON_HOURS:
        statement = (
            select(Proposal.id, Proposal.applied_at, Campaign, ApplyTotals)
            .join(Campaign, Campaign.id == Proposal.campaign_id)
            .outerjoin(ApplyTotals, ApplyTotals.proposal_id == Proposal.id)
            .where(
                IS_APPLIED_CHANGE,
                Proposal.ad_account_id == account.id,
                Proposal.applied_at <= get_now() - timedelta(hours=horizon_hours),
                ~exists().where(ImpactCheck.proposal_id == Proposal.id, ImpactCheck.horizon_hours == horizon_hours),
            )
        )
        for proposal_id, applied_at, campaign, apply_totals in db.session.execute(statement).all():
            if applied_at and (check := compute_check(campaign, applied_at, horizon_hours, apply_totals)):
                check.proposal_id = proposal_id
                db.session.add(check)


def get_whole_day_window(timezone_name: str, applied_at: datetime, horizon_hours: int) -> DayRange:
    apply_day = get_local_day(timezone_name, applied_at)
    return DayRange(apply_day + timedelta(days=1), apply_day + timedelta(days=horizon_hours // HOURS_PER_DAY))


def compute_check(
    campaign: Campaign, applied_at: datetime, horizon_hours: int, apply_totals: ApplyTotals | None
) -> ImpactCheck | None:
    """Return None while a later sync can still supply a day that the check needs."""
    timezone_name, due_at = campaign.account.timezone_name, applied_at + timedelta(hours=horizon_hours)
    apply_day, due_day = get_local_day(timezone_name, applied_at), get_local_day(timezone_name, due_at)
    baseline_days = DayRange.ending_on(apply_day - timedelta(days=1), BASELINE_DAY_COUNT)
    whole_days = get_whole_day_window(timezone_name, applied_at, horizon_hours)
    days = load_campaign_days(campaign, DayRange(baseline_days.first_day, max(due_day, whole_days.last_day)))
    is_in_history = baseline_days.first_day in get_history_range(get_local_day(timezone_name, get_now()))
    if is_in_history and (due_day not in days or days[due_day].read_at < due_at):
        return None

    method = ImpactMethod.RUNNING_TOTALS
    after = subtract_apply_totals(days, apply_totals, timezone_name, due_at) if apply_totals else None
    if after is None:
        method, after = ImpactMethod.WHOLE_DAYS, sum_complete_days(days, whole_days)
    baseline = sum_complete_days(days, baseline_days)
    if is_in_history and (after is None or baseline is None):
        return None
    return ImpactCheck(
        horizon_hours=horizon_hours,
        method=method,
        spend_after=after.spend if after else None,
        roas_after=after.roas if after else None,
        spend_baseline=baseline.spend * whole_days.day_count / BASELINE_DAY_COUNT if baseline else None,
        roas_baseline=baseline.roas if baseline else None,
        computed_at=get_now(),
    )


def subtract_apply_totals(days: Days, start: ApplyTotals, timezone_name: str, due_at: datetime) -> Totals | None:
    """Return None unless the running totals of due_at's day were read within MAX_READ_OFFSET of it."""
    due_day = get_local_day(timezone_name, due_at)
    earlier_totals = sum_complete_days(days, DayRange(start.day, due_day - timedelta(days=1)))
    if earlier_totals is None or due_day not in days or days[due_day].has_unreadable_rows:
        return None
    # A read after midnight shows the totals at midnight.
    if abs(min(days[due_day].read_at, get_day_end(timezone_name, due_day)) - due_at) > MAX_READ_OFFSET:
        return None
    difference = earlier_totals + days[due_day].totals - start.totals
    # Meta can restate the apply day to less than its stored running totals.
    return Totals(**{name: max(value, type(value)(0)) for name, value in vars(difference).items()})


def sum_complete_days(days: Days, day_range: DayRange) -> Totals | None:
    if not all(day in days and days[day].is_complete for day in day_range.list_days()):
        return None
    return sum((days[day].totals for day in day_range.list_days()), Totals())

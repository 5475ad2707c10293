"""Rollups per period. They are recomputed after each stored read, and expire at the account's midnight."""

from collections.abc import Collection, Mapping
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, literal, select, tuple_, union_all, update
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery_models import mark_deliveries_stale
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.metrics.days import SyncedDay, build_sum_columns, load_account_days, sum_series
from countersign.metrics.definitions import TOTAL_NAMES
from countersign.metrics.models import (
    AccountPeriodMetrics,
    AccountRollupState,
    CampaignDayMetrics,
    CampaignPeriodMetrics,
)
from countersign.metrics.periods import Period, get_day_end, get_history_range, get_local_day, get_period_range

MAX_REFRESHES_PER_READ = 10
# Four intervals of the periodic task.
MAX_ROLLOVER_DELAY = timedelta(minutes=2)
SELECT_EXPIRY_TIMES = select(AccountRollupState.expires_at).where(
    AccountRollupState.org_id == bindparam("org_id"), AccountRollupState.expires_at <= bindparam("now")
)


def lock_account_metrics(ad_account_id: UUID) -> None:
    """Serialize the writers of one account's metrics until the transaction ends. Readers are not blocked."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"metrics:{ad_account_id}", 0))))


def insert_campaign_rollups(account: AdAccount, campaign_ids: Collection[UUID]) -> None:
    """Give each new campaign an empty row per period and a delivery, so that a page of campaigns omits none."""
    mark_deliveries_stale(campaign_ids)
    shared_values = {"org_id": account.org_id, "ad_account_id": account.id, "currency": account.currency}
    rows = [
        shared_values | {"campaign_id": campaign_id, "period": period}
        for campaign_id in campaign_ids
        for period in Period
    ]
    if rows:
        db.session.execute(insert(CampaignPeriodMetrics).on_conflict_do_nothing(), rows)


def refresh_rollups(account: AdAccount) -> None:
    """Recompute the account's period rollups from its daily rows. The caller commits."""
    lock_account_metrics(account.id)
    today = get_local_day(account.timezone_name, get_now())
    days = load_account_days(account.id, get_history_range(today))
    refresh_account_periods(account, today, days)
    refresh_campaign_periods(account, today, days)
    refresh_rollup_state(account, today, days)


def commit_overdue_rollups(org_id: UUID) -> None:
    """Refresh the organization's expired rollups before a read, so that it does not depend on a task having run.

    When many accounts reach midnight together, the periodic task gets MAX_ROLLOVER_DELAY to do it, and reads keep the
    periods of the day that has just ended.
    """
    now = get_now()
    expiry_times = db.session.scalars(SELECT_EXPIRY_TIMES, {"org_id": org_id, "now": now}).all()
    if expiry_times and (len(expiry_times) <= MAX_REFRESHES_PER_READ or min(expiry_times) < now - MAX_ROLLOVER_DELAY):
        commit_expired_rollups(org_id)


def commit_expired_rollups(org_id: UUID | None = None) -> None:
    """Move the periods forward in accounts whose day has ended. org_id=None selects every organization."""
    statement = select(AccountRollupState.ad_account_id).where(AccountRollupState.expires_at <= get_now())
    if org_id is not None:
        statement = statement.where(AccountRollupState.org_id == org_id)
    for ad_account_id in db.session.scalars(statement).all():
        lock_account_metrics(ad_account_id)
        # Another process may have refreshed the account while this one waited for the lock.
        if db.session.scalar(statement.where(AccountRollupState.ad_account_id == ad_account_id)):
            refresh_rollups(db.session.get_one(AdAccount, ad_account_id))
        db.session.commit()


def refresh_account_periods(account: AdAccount, today: date, days: Mapping[date, SyncedDay]) -> None:
    """The session writes only the rows whose values changed."""
    statement = select(AccountPeriodMetrics).filter_by(ad_account_id=account.id)
    rows = db.session.scalars(statement.execution_options(populate_existing=True))
    stored_rows = {(row.period, row.series): row for row in rows}
    for period in Period:
        for series, totals in sum_series(days, get_period_range(period, today)).items():
            row = stored_rows.pop((period, series), None)
            row = row or AccountPeriodMetrics(ad_account_id=account.id, period=period, series=series)
            row.assign_totals(totals)
            db.session.add(row)
    for row in stored_rows.values():
        db.session.delete(row)


def refresh_campaign_periods(account: AdAccount, today: date, days: Mapping[date, SyncedDay]) -> None:
    """Unchanged rows are not written, because each write updates every sort index."""
    metrics, rollup = CampaignDayMetrics, CampaignPeriodMetrics
    statements = []
    for period in Period:
        day_range = get_period_range(period, today)
        is_in_range = metrics.day.between(day_range.first_day, day_range.last_day)
        period_days = [synced_day for day, synced_day in days.items() if day in day_range]
        statements.append(
            select(
                Campaign.id.label("campaign_id"),
                literal(period.value).label("period"),
                literal(account.currency).label("currency"),
                literal(bool(period_days)).label("is_synced"),
                literal(any(day.has_unreadable_rows for day in period_days)).label("has_unreadable_rows"),
                *build_sum_columns(metrics),
            )
            .outerjoin(
                metrics, (metrics.campaign_id == Campaign.id) & (metrics.ad_account_id == account.id) & is_in_range
            )
            .where(Campaign.ad_account_id == account.id)
            .group_by(Campaign.id)
        )
    # A new account has no statistics, and the planner would then compute the sums again for each rollup row.
    sums = union_all(*statements).cte("sums").prefix_with("MATERIALIZED")
    value_names = ("currency", "is_synced", "has_unreadable_rows", *TOTAL_NAMES)
    values = {getattr(rollup, name): sums.c[name] for name in value_names}
    statement = update(rollup).where(
        rollup.ad_account_id == account.id,
        rollup.campaign_id == sums.c.campaign_id,
        rollup.period == sums.c.period,
        tuple_(*values).is_distinct_from(tuple_(*values.values())),
    )
    db.session.execute(statement.values(values).execution_options(synchronize_session=False))


def refresh_rollup_state(account: AdAccount, today: date, days: Mapping[date, SyncedDay]) -> None:
    state = db.session.get(AccountRollupState, account.id, populate_existing=True)
    state = state or AccountRollupState(ad_account_id=account.id, org_id=account.org_id)
    state.today, state.expires_at = today, get_day_end(account.timezone_name, today)
    if days:
        latest_day = max(days)
        state.read_at = days[latest_day].read_at
        state.backfill_day_count = (latest_day - get_history_range(today).first_day).days + 1 - len(days)
    db.session.add(state)

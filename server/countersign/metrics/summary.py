"""The figures of a member's scope, in one currency."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, bindparam, cast, func, select

from countersign.ad_accounts.models import REPORTED_FAILURE_COUNT, UNKNOWN_CURRENCY, AdAccount
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.metrics.days import build_sum_columns
from countersign.metrics.definitions import Totals
from countersign.metrics.models import AccountDayMetrics, AccountPeriodMetrics, AccountRollupState, Series
from countersign.metrics.periods import HISTORY_DAY_COUNT, DayRange, Period, get_trend_range
from countersign.metrics.reports import PeriodReport, TrendPoint, build_report
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership


@dataclass(frozen=True)
class CurrencyGroup:
    """The accounts in scope that share a currency. An account is covered if it is readable and has stored metrics."""

    currency: str
    currency_offset: int | None
    account_count: int
    updating_count: int
    covered_count: int
    stored_count: int
    backfill_day_count: int
    is_syncing: bool
    oldest_read_at: datetime | None
    earliest_today: date | None


@dataclass(frozen=True)
class Coverage:
    account_count: int
    covered_account_count: int
    as_of: datetime | None
    is_syncing: bool
    backfill_progress: float | None


@dataclass(frozen=True)
class Summary(PeriodReport):
    currency: str | None
    currencies: Sequence[CurrencyGroup]
    coverage: Coverage


def load_summary(membership: Membership, period: Period, currency: str | None) -> Summary:
    """Call commit_overdue_rollups first. A currency that is None or not in scope gives that of the most accounts."""
    all_groups = list_currency_groups(membership)
    groups = [group for group in all_groups if group.currency != UNKNOWN_CURRENCY]
    group = next((group for group in groups if group.currency == currency), groups[0] if groups else None)
    if group is None or group.earliest_today is None:
        report = build_report(period, get_now().date(), {}, {})
    else:
        account_filter = build_account_filter(membership) & (AdAccount.currency == group.currency)
        points = sum_days(account_filter, get_trend_range(period, group.earliest_today), group.stored_count)
        report = build_report(period, group.earliest_today, sum_period(account_filter, period), points)
    selected_currency = group.currency if group else None
    return Summary(**vars(report), currency=selected_currency, currencies=groups, coverage=build_coverage(all_groups))


def list_currency_groups(membership: Membership) -> list[CurrencyGroup]:
    """The currency of the most accounts with stored metrics comes first."""
    statement = build_currency_statement().where(build_account_filter(membership))
    return [CurrencyGroup(**row) for row in db.session.execute(statement, {"now": get_now()}).mappings()]


@cache
def build_currency_statement() -> Select[*tuple[Any, ...]]:
    """Cached, because building the expressions takes longer than executing them."""
    state = AccountRollupState
    is_updating = AdAccount.readable & (AdAccount.sync_failure_count < REPORTED_FAILURE_COUNT)
    backfill_day_count = func.sum(func.coalesce(state.backfill_day_count, HISTORY_DAY_COUNT)).filter(is_updating)
    is_sync_pending = AdAccount.is_sync_running | (AdAccount.next_sync_at <= bindparam("now"))
    return (
        select(
            AdAccount.currency,
            func.min(AdAccount.currency_offset).label("currency_offset"),
            func.count().label("account_count"),
            func.count().filter(is_updating).label("updating_count"),
            func.count(state.today).filter(AdAccount.readable).label("covered_count"),
            func.count(state.today).label("stored_count"),
            cast(func.coalesce(backfill_day_count, 0), BigInteger).label("backfill_day_count"),
            (func.count().filter(is_sync_pending) > 0).label("is_syncing"),
            func.min(state.read_at).filter(AdAccount.readable).label("oldest_read_at"),
            func.min(state.today).label("earliest_today"),
        )
        .outerjoin(state, state.ad_account_id == AdAccount.id)
        .group_by(AdAccount.currency)
        .order_by(func.count(state.today).desc(), func.count().desc(), AdAccount.currency)
    )


def build_account_filter(membership: Membership) -> ColumnElement[bool]:
    return build_scope_filter(membership, AdAccount.org_id, AdAccount.id)


def sum_period(account_filter: ColumnElement[bool], period: Period) -> dict[Series, Totals]:
    rollup = AccountPeriodMetrics
    statement = (
        select(rollup.series, *build_sum_columns(rollup))
        .join(AdAccount, AdAccount.id == rollup.ad_account_id)
        .where(account_filter, rollup.period == period)
        .group_by(rollup.series)
    )
    return {row.series: Totals(*row[1:]) for row in db.session.execute(statement)}


def sum_days(account_filter: ColumnElement[bool], day_range: DayRange, account_count: int) -> dict[date, TrendPoint]:
    metrics = AccountDayMetrics
    statement = (
        select(
            metrics.day,
            func.sum(metrics.spend),
            cast(func.sum(metrics.purchases), BigInteger),
            func.sum(metrics.purchase_value),
            func.count().filter(metrics.is_complete) < account_count,
            func.bool_or(metrics.has_unreadable_rows),
        )
        .join(AdAccount, AdAccount.id == metrics.ad_account_id)
        .where(account_filter, metrics.day.between(day_range.first_day, day_range.last_day))
        .group_by(metrics.day)
    )
    return {row.day: TrendPoint(*row) for row in db.session.execute(statement)}


def build_coverage(groups: Sequence[CurrencyGroup]) -> Coverage:
    backfill_day_count = sum(group.backfill_day_count for group in groups)
    history_day_count = HISTORY_DAY_COUNT * sum(group.updating_count for group in groups)
    return Coverage(
        account_count=sum(group.account_count for group in groups),
        covered_account_count=sum(group.covered_count for group in groups),
        as_of=min((group.oldest_read_at for group in groups if group.oldest_read_at), default=None),
        is_syncing=any(group.is_syncing for group in groups),
        backfill_progress=1 - backfill_day_count / history_day_count if backfill_day_count else None,
    )

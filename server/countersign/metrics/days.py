"""Reads of the daily rows."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, cast, func, select

from countersign.campaigns.models import Ad, Campaign
from countersign.core.database import db
from countersign.metrics.definitions import TOTAL_NAMES, Totals
from countersign.metrics.models import (
    AccountDayMetrics,
    AdDayMetrics,
    CampaignDayMetrics,
    DayRead,
    Series,
    TotalColumns,
)
from countersign.metrics.periods import DayRange


@dataclass(frozen=True)
class SyncedDay:
    totals: Totals
    read_at: datetime
    # Whether the day had ended when it was read, and every row was readable.
    is_complete: bool
    has_unreadable_rows: bool = False


@cache
def build_sum_columns(model: type[TotalColumns]) -> Sequence[ColumnElement[Any]]:
    """Return one labelled sum per field of Totals. An empty sum is zero."""
    columns = [getattr(model, name) for name in TOTAL_NAMES]
    return [cast(func.coalesce(func.sum(column), 0), column.type).label(column.key) for column in columns]


def load_account_days(ad_account_id: UUID, day_range: DayRange) -> dict[date, SyncedDay]:
    """An unsynced day is absent."""
    statement = select_day_reads(ad_account_id, day_range)
    return load_synced_days(statement.add_columns(*(getattr(AccountDayMetrics, name) for name in TOTAL_NAMES)))


def load_campaign_days(campaign: Campaign, day_range: DayRange) -> dict[date, SyncedDay]:
    """An unsynced day is absent. A synced day without delivery has zero totals."""
    metrics = CampaignDayMetrics
    return load_synced_days(
        select_day_reads(campaign.ad_account_id, day_range)
        .add_columns(*(func.coalesce(getattr(metrics, name), 0) for name in TOTAL_NAMES))
        .outerjoin(metrics, (metrics.campaign_id == campaign.id) & (metrics.day == AccountDayMetrics.day))
    )


def select_day_reads(
    ad_account_id: UUID, day_range: DayRange, model: type[DayRead] = AccountDayMetrics
) -> Select[*tuple[Any, ...]]:
    return select(model.day, model.read_at, model.is_complete, model.has_unreadable_rows).where(
        model.ad_account_id == ad_account_id, model.day.between(day_range.first_day, day_range.last_day)
    )


def load_synced_days(statement: Select[*tuple[Any, ...]]) -> dict[date, SyncedDay]:
    """statement has the columns of select_day_reads, and then those of Totals."""
    return {row.day: SyncedDay(Totals(*row[4:]), *row[1:4]) for row in db.session.execute(statement)}


def sum_ad_spend(campaign_id: UUID, day_range: DayRange) -> dict[UUID, Decimal]:
    """Map ad ids to spend. An ad without a row in day_range is absent."""
    statement = (
        select(Ad.id, func.sum(AdDayMetrics.spend))
        .join(AdDayMetrics, (AdDayMetrics.campaign_id == Ad.campaign_id) & (AdDayMetrics.external_id == Ad.external_id))
        .where(Ad.campaign_id == campaign_id, AdDayMetrics.day.between(day_range.first_day, day_range.last_day))
        .group_by(Ad.id)
    )
    return dict(db.session.execute(statement).all())


def sum_series(days: Mapping[date, SyncedDay], day_range: DayRange) -> dict[Series, Totals]:
    """Sum day_range, and pair each of its days with the day one range earlier. A series without a day is absent."""
    sums: dict[Series, Totals] = {}
    for day in day_range.list_days():
        current, previous = days.get(day), days.get(day - timedelta(days=day_range.day_count))
        if current is None:
            continue
        addends = {Series.CURRENT: current.totals}
        if previous is not None and current.is_complete and previous.is_complete:
            addends |= {Series.COMPARED_CURRENT: current.totals, Series.COMPARED_PREVIOUS: previous.totals}
        for series, totals in addends.items():
            sums[series] = sums.get(series, Totals()) + totals
    return sums

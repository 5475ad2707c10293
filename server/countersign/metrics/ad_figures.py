"""How current the ads' figures are. Their rows are read apart from the totals, and less often."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from countersign.core.database import db
from countersign.metrics.days import SyncedDay, select_day_reads
from countersign.metrics.models import AccountAdDay
from countersign.metrics.periods import DayRange

# Within this time, two reads count as part of the same sync.
MAX_READ_LAG = timedelta(minutes=10)


class AdFiguresState(StrEnum):
    CURRENT = "current"
    # A day that was still running has been read again for the totals, but not for the ads.
    OLD = "old"
    # A day of the totals has no ad rows yet, or some were unreadable.
    PARTIAL = "partial"
    MISSING = "missing"


@dataclass(frozen=True)
class AdFigures:
    state: AdFiguresState
    # When the period's latest day was read, or for OLD the day that lags.
    read_at: datetime | None


def load_ad_figures(ad_account_id: UUID, day_range: DayRange, total_days: Mapping[date, SyncedDay]) -> AdFigures:
    """Compare the reads of the ad rows in day_range with total_days, the reads of the totals."""
    reads = {row.day: row for row in db.session.execute(select_day_reads(ad_account_id, day_range, AccountAdDay))}
    if not reads:
        return AdFigures(AdFiguresState.MISSING, None)
    read_at = reads[max(reads)].read_at
    compared_days = [day for day in total_days if day in day_range]
    if any(day not in reads or reads[day].has_unreadable_rows for day in compared_days):
        return AdFigures(AdFiguresState.PARTIAL, read_at)
    old_read_times = [
        reads[day].read_at
        for day in compared_days
        if not reads[day].is_complete and total_days[day].read_at - reads[day].read_at > MAX_READ_LAG
    ]
    if old_read_times:
        return AdFigures(AdFiguresState.OLD, min(old_read_times))
    return AdFigures(AdFiguresState.CURRENT, read_at)

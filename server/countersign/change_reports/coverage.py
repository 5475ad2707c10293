"""The days of a month on which edits in Meta could be detected."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from itertools import groupby

from countersign.ad_accounts.models import AdAccount
from countersign.core.runtime import get_now
from countersign.external_changes.monitoring import MonitoredPeriod, list_monitored_periods
from countersign.metrics.periods import DayRange, get_day_end, get_local_day
from countersign.monthly_budgets.forecast import get_month_bounds


class DayCoverage(StrEnum):
    MONITORED = "monitored"
    PARTLY_MONITORED = "partly_monitored"
    NOT_MONITORED = "not_monitored"


@dataclass(frozen=True)
class MonthCoverage:
    # Consecutive days, earliest first. Days after today are in no range, and today is at most partly monitored.
    day_ranges: dict[DayCoverage, list[DayRange]]

    @property
    def has_monitored_time(self) -> bool:
        return bool(self.day_ranges[DayCoverage.MONITORED] or self.day_ranges[DayCoverage.PARTLY_MONITORED])

    @property
    def is_complete(self) -> bool:
        has_gap = self.day_ranges[DayCoverage.PARTLY_MONITORED] or self.day_ranges[DayCoverage.NOT_MONITORED]
        return self.has_monitored_time and not has_gap


def load_month_coverage(account: AdAccount, month: DayRange) -> MonthCoverage:
    periods = list_monitored_periods(account.id, *get_month_bounds(account, month))
    today = get_local_day(account.timezone_name, get_now())
    days = [day for day in month.list_days() if day <= today]
    day_ranges: dict[DayCoverage, list[DayRange]] = {coverage: [] for coverage in DayCoverage}
    for coverage, group in groupby(days, lambda day: get_day_coverage(day, account.timezone_name, periods)):
        consecutive_days = list(group)
        day_ranges[coverage].append(DayRange(consecutive_days[0], consecutive_days[-1]))
    return MonthCoverage(day_ranges)


def get_day_coverage(day: date, timezone_name: str, periods: Sequence[MonitoredPeriod]) -> DayCoverage:
    start, end = get_day_end(timezone_name, day - timedelta(days=1)), get_day_end(timezone_name, day)
    if any(period.started_at <= start and period.ended_at >= end for period in periods):
        return DayCoverage.MONITORED
    if any(period.started_at < end and period.ended_at >= start for period in periods):
        return DayCoverage.PARTLY_MONITORED
    return DayCoverage.NOT_MONITORED

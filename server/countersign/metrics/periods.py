"""Reporting periods and account-local days."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

HISTORY_DAY_COUNT = 90


class Period(StrEnum):
    """As in Ads Manager, the last 7 and 30 days end yesterday."""

    TODAY = "today"
    LAST_7_DAYS = "7d"
    LAST_30_DAYS = "30d"


@dataclass(frozen=True)
class DayRange:
    """Both ends are inclusive."""

    first_day: date
    last_day: date

    @classmethod
    def ending_on(cls, last_day: date, day_count: int) -> "DayRange":
        return cls(last_day - timedelta(days=day_count - 1), last_day)

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def __contains__(self, day: date) -> bool:
        return self.first_day <= day <= self.last_day

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]


def get_local_day(timezone_name: str, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(timezone_name)).date()


def get_day_end(timezone_name: str, day: date) -> datetime:
    """Return the first instant of the next local day. A day has 23 or 25 hours at a daylight-saving change."""
    return datetime.combine(day + timedelta(days=1), time(), ZoneInfo(timezone_name)).astimezone(UTC)


def get_period_range(period: Period, today: date) -> DayRange:
    yesterday = today - timedelta(days=1)
    match period:
        case Period.TODAY:
            return DayRange(today, today)
        case Period.LAST_7_DAYS:
            return DayRange.ending_on(yesterday, 7)
        case Period.LAST_30_DAYS:
            return DayRange.ending_on(yesterday, 30)


def get_trend_range(period: Period, today: date) -> DayRange:
    """One day has no trend, so today is shown after the 7 days before it."""
    return DayRange.ending_on(today, 8) if period is Period.TODAY else get_period_range(period, today)


def get_history_range(today: date) -> DayRange:
    return DayRange.ending_on(today, HISTORY_DAY_COUNT)

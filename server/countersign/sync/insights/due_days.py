"""Which days a read covers. They follow from when each day was last read."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import func, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Ad, AdSet, ObjectStatus
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.insight_rows import InsightLevel
from countersign.metrics.models import AccountAdDay, AccountDayMetrics, DayRead, RowFormat
from countersign.metrics.periods import HISTORY_DAY_COUNT, DayRange, get_local_day
from countersign.metrics.storage import RangeRows, store_ad_insights, store_ad_set_insights
from countersign.sync.insights.models import DayWindow, InsightLimits, InsightRead

RECENT_DAY_COUNT = 8
# Meta can restate a day for this long.
RESTATEMENT_AGE = timedelta(days=28)
# A refresh of more pages waits for its level's refresh_interval.
MAX_ROUTINE_PAGE_COUNT = 8


@dataclass(frozen=True)
class LevelPolicy:
    level: InsightLevel
    object_model: type[AdSet | Ad]
    day_model: type[DayRead]
    store_rows: Callable[[AdAccount, RangeRows], None]
    history_day_count: int
    # Each refresh reads today and the days up to this age.
    refresh_age: timedelta
    # The pause after a costly refresh, in which the other steps get the quota.
    refresh_interval: timedelta


TOTALS_POLICY = LevelPolicy(
    level=InsightLevel.AD_SET,
    object_model=AdSet,
    day_model=AccountDayMetrics,
    store_rows=store_ad_set_insights,
    history_day_count=HISTORY_DAY_COUNT,
    refresh_age=timedelta(days=3),
    refresh_interval=timedelta(minutes=10),
)
# Ad rows cost most of the requests. Their history is today and the longest period.
AD_POLICY = LevelPolicy(
    level=InsightLevel.AD,
    object_model=Ad,
    day_model=AccountAdDay,
    store_rows=store_ad_insights,
    history_day_count=31,
    refresh_age=timedelta(days=1),
    refresh_interval=timedelta(hours=1),
)


def count_active_objects(account: AdAccount, policy: LevelPolicy) -> int:
    """Return an estimate of the rows per day."""
    statement = select(func.count()).select_from(policy.object_model)
    return db.session.scalar(statement.filter_by(ad_account_id=account.id, effective_status=ObjectStatus.ACTIVE)) or 0


def is_refresh_postponed(read: InsightRead, policy: LevelPolicy, limits: InsightLimits, daily_row_count: int) -> bool:
    page_count = daily_row_count * (policy.refresh_age.days + 1) / limits.page_size
    is_costly = limits.uses_reports or page_count > MAX_ROUTINE_PAGE_COUNT
    was_just_read = read.finished_at is not None and get_now() < read.finished_at + policy.refresh_interval
    return read.day_window is DayWindow.RECENT and is_costly and was_just_read


def list_due_days(account: AdAccount, policy: LevelPolicy, window: DayWindow) -> list[date]:
    """Return the latest day first. A day in the legacy format is due even if it precedes the history."""
    today = get_local_day(account.timezone_name, get_now())
    history, recent_days = (DayRange.ending_on(today, count) for count in (policy.history_day_count, RECENT_DAY_COUNT))
    model = policy.day_model
    statement = select(model.day, model.read_at, model.row_format, model.has_unreadable_rows).where(
        model.ad_account_id == account.id, (model.day >= history.first_day) | (model.row_format == RowFormat.LEGACY)
    )
    due_days = set(history.list_days())
    for day, read_at, row_format, has_unreadable_rows in db.session.execute(statement):
        read_day = get_local_day(account.timezone_name, read_at)
        is_retry_due = has_unreadable_rows and read_day < today
        if row_format is RowFormat.LEGACY or is_retry_due or is_refresh_due(policy, day, read_day, today):
            due_days.add(day)
        else:
            due_days.discard(day)
    is_recent = window is DayWindow.RECENT
    return sorted((day for day in due_days if (day >= recent_days.first_day) is is_recent), reverse=True)


def is_refresh_due(policy: LevelPolicy, day: date, read_day: date, today: date) -> bool:
    """The latest days are due in every read, and a day that Meta may still restate in the first after midnight."""
    return read_day - day <= (RESTATEMENT_AGE if read_day < today else policy.refresh_age)


def get_next_range(pending_days: Sequence[date], max_day_count: int) -> DayRange:
    """Return the consecutive days at the start of pending_days, which has the latest first."""
    last_day = pending_days[0]
    days = [day for age, day in enumerate(pending_days[:max_day_count]) if day == last_day - timedelta(days=age)]
    return DayRange(days[-1], last_day)


def has_only_complete_legacy_days(account: AdAccount, policy: LevelPolicy, day_range: DayRange) -> bool:
    model = policy.day_model
    statement = select(model).where(
        model.ad_account_id == account.id, model.day.between(day_range.first_day, day_range.last_day)
    )
    return sum(row.is_complete_legacy_day for row in db.session.scalars(statement)) == day_range.day_count

"""Sync step: daily insights. The days to read follow from when each was last read, so a stopped sync resumes."""

from collections.abc import Mapping
from datetime import date, timedelta

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.insights import list_ad_insights, list_campaign_insights
from countersign.metrics.days import load_account_days
from countersign.metrics.periods import DayRange, Period, get_history_range, get_local_day, get_period_range
from countersign.metrics.storage import store_ad_insights, store_campaign_insights
from countersign.sync.scheduling import require_quota_headroom

RECENT_AGE = timedelta(days=3)
# Meta can restate a day for this long.
RESTATEMENT_AGE = timedelta(days=28)
# The quota is checked and the progress is committed after each range.
MAX_RANGE_DAY_COUNT = 8


def commit_insights_sync(account: AdAccount, client: GraphClient) -> None:
    """Read the latest days first. A range is stored only after every page of it has been read."""
    today = get_local_day(account.timezone_name, get_now())
    synced_days = load_account_days(account.id, get_history_range(today))
    db.session.commit()
    read_days = {day: get_local_day(account.timezone_name, row.read_at) for day, row in synced_days.items()}
    first_ad_day = get_period_range(Period.LAST_30_DAYS, today).first_day
    for day_range in list_due_ranges(today, read_days):
        sync_range(account, client, day_range, first_ad_day)
        db.session.commit()


def list_due_ranges(today: date, read_days: Mapping[date, date]) -> list[DayRange]:
    """Group the due days into ranges, latest first. read_days maps each synced day to the day of its last read."""
    ranges: list[DayRange] = []
    for day in reversed(get_history_range(today).list_days()):
        if not is_day_due(day, read_days.get(day), today):
            continue
        if ranges and ranges[-1].first_day == day + timedelta(days=1) and ranges[-1].day_count < MAX_RANGE_DAY_COUNT:
            ranges[-1] = DayRange(day, ranges[-1].last_day)
        else:
            ranges.append(DayRange(day, day))
    return ranges


def is_day_due(day: date, read_day: date | None, today: date) -> bool:
    """A recent day is due in every sync, and a day that Meta may still restate in the first sync after midnight."""
    if read_day is None:
        return True
    return read_day - day <= (RESTATEMENT_AGE if read_day < today else RECENT_AGE)


def sync_range(account: AdAccount, client: GraphClient, day_range: DayRange, first_ad_day: date) -> None:
    require_quota_headroom(client)
    read_started_at = get_now()
    campaign_rows = list_campaign_insights(client, account.external_id, day_range.first_day, day_range.last_day)
    # No period shows the ads' spend before first_ad_day, and ad rows cost most of the requests.
    if day_range.last_day >= first_ad_day:
        require_quota_headroom(client)
        ad_range = DayRange(max(day_range.first_day, first_ad_day), day_range.last_day)
        ad_rows = list_ad_insights(client, account.external_id, ad_range.first_day, ad_range.last_day)
        store_ad_insights(account, ad_range, ad_rows)
    store_campaign_insights(account, day_range, campaign_rows, read_started_at)

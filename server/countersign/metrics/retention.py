"""Deletion of old daily rows."""

from datetime import date

from sqlalchemy import delete, select

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.metrics.models import (
    AccountAdDay,
    AccountDayMetrics,
    AdDayMetrics,
    AdSetDayMetrics,
    CampaignDayMetrics,
)
from countersign.metrics.periods import get_local_day
from countersign.metrics.rollups import lock_account_metrics

# Whole months before the current one, so that no monthly report loses a part of its month.
TOTALS_MONTH_COUNT = 25
AD_MONTH_COUNT = 13
MONTH_COUNTS: dict[
    type[AccountDayMetrics | CampaignDayMetrics | AdSetDayMetrics | AccountAdDay | AdDayMetrics], int
] = {
    AccountDayMetrics: TOTALS_MONTH_COUNT,
    CampaignDayMetrics: TOTALS_MONTH_COUNT,
    AdSetDayMetrics: TOTALS_MONTH_COUNT,
    AccountAdDay: AD_MONTH_COUNT,
    AdDayMetrics: AD_MONTH_COUNT,
}


def commit_old_metric_deletion() -> None:
    """Use one transaction per account. Only the first run of a month finds rows to delete."""
    for ad_account_id, timezone_name in db.session.execute(select(AdAccount.id, AdAccount.timezone_name)).all():
        today = get_local_day(timezone_name, get_now())
        lock_account_metrics(ad_account_id)
        for model, month_count in MONTH_COUNTS.items():
            first_kept_day = get_earlier_month_start(today, month_count)
            statement = delete(model).where(model.ad_account_id == ad_account_id, model.day < first_kept_day)
            db.session.execute(statement.execution_options(synchronize_session=False))
        db.session.commit()


def get_earlier_month_start(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 - month_count, 12)
    return date(year, month_index + 1, 1)

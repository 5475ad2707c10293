"""Stores reads of insights. Each replaces a whole range of days, so a row that Meta withdrew is removed."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, field, fields
from datetime import UTC, date, datetime
from operator import add, attrgetter
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import complete_rows, map_external_ids
from countersign.campaigns.models import Campaign, ObjectStatus
from countersign.core.database import db
from countersign.meta_api.insight_rows import InsightRow, InsightTotals
from countersign.metrics.definitions import TOTAL_NAMES, Totals
from countersign.metrics.models import (
    AccountAdDay,
    AccountDayMetrics,
    AdDayMetrics,
    AdSetDayMetrics,
    CampaignDayMetrics,
    DayRead,
    RowFormat,
)
from countersign.metrics.periods import DayRange, get_local_day
from countersign.metrics.records import DayTable, RecordKey, Records
from countersign.metrics.rollups import insert_campaign_rollups, lock_account_metrics, refresh_rollups

Day = TypeVar("Day", bound=DayRead)

INSIGHT_NAMES = tuple(field.name for field in fields(InsightTotals))
OBJECT_VALUE_NAMES = ("campaign_id", "result_type", "result_count", *INSIGHT_NAMES)
AD_SET_TABLE = DayTable(AdSetDayMetrics.__tablename__, "external_id", OBJECT_VALUE_NAMES)
AD_TABLE = DayTable(AdDayMetrics.__tablename__, "external_id", OBJECT_VALUE_NAMES)
CAMPAIGN_TABLE = DayTable(CampaignDayMetrics.__tablename__, "campaign_id", INSIGHT_NAMES)
# Any read of a campaign replaces a placeholder with this synced_at.
PLACEHOLDER_SYNCED_AT = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass
class RangeRows:
    """What Meta returned for day_range. partial_days are the days on which a row or a metric was unreadable."""

    day_range: DayRange
    read_started_at: datetime
    rows: list[InsightRow] = field(default_factory=list)
    partial_days: set[date] = field(default_factory=set)


def store_ad_set_insights(account: AdAccount, range_rows: RangeRows) -> None:
    """Replace the ad sets' rows, their sums per campaign and account, and the rollups. The caller commits."""
    lock_account_metrics(account.id)
    days = record_day_reads(AccountDayMetrics, CAMPAIGN_TABLE, account, range_rows)
    ad_set_records = replace_object_records(AD_SET_TABLE, account, range_rows, days)
    campaign_records = sum_campaign_records(ad_set_records)
    CAMPAIGN_TABLE.write_changes(account.id, CAMPAIGN_TABLE.load_records(account.id, days), campaign_records)
    update_account_totals(days, campaign_records)
    refresh_rollups(account)


def store_ad_insights(account: AdAccount, range_rows: RangeRows) -> None:
    """Replace the ads' rows. The caller commits."""
    lock_account_metrics(account.id)
    days = record_day_reads(AccountAdDay, AD_TABLE, account, range_rows)
    replace_object_records(AD_TABLE, account, range_rows, days)


def record_day_reads(model: type[Day], table: DayTable, account: AdAccount, range_rows: RangeRows) -> dict[date, Day]:
    """Mark each day of the range as read, and return those whose rows are to be replaced.

    A complete day in a legacy format keeps its rows in table if the new read is partial or empty.
    """
    day_range, read_at = range_rows.day_range, range_rows.read_started_at
    statement = select(model).where(
        model.ad_account_id == account.id, model.day.between(day_range.first_day, day_range.last_day)
    )
    stored_days = {row.day: row for row in db.session.scalars(statement.execution_options(populate_existing=True))}
    whole_days = {row.day for row in range_rows.rows} - range_rows.partial_days
    legacy_days = {day for day, row in stored_days.items() if row.is_complete_legacy_day}
    kept_days = {day for day, _ in table.load_records(account.id, legacy_days - whole_days)}
    replaced_days = {}
    for day in day_range.list_days():
        row = stored_days.get(day) or model(ad_account_id=account.id, day=day)
        row.read_at = read_at
        if day in kept_days:
            row.row_format = RowFormat.LEGACY_KEPT
            continue
        row.row_format, row.has_unreadable_rows = RowFormat.CURRENT, day in range_rows.partial_days
        row.is_complete = day < get_local_day(account.timezone_name, read_at) and not row.has_unreadable_rows
        db.session.add(row)
        replaced_days[day] = row
    return replaced_days


def replace_object_records(
    table: DayTable, account: AdAccount, range_rows: RangeRows, days: Collection[date]
) -> Records:
    """Return the rows that days have afterwards. On a partial day, a stored row stands in for an unreadable one."""
    rows = [row for row in range_rows.rows if row.day in days]
    campaign_ids = resolve_campaign_ids(account, rows, range_rows.read_started_at)
    stored_records = table.load_records(account.id, days)
    records = {key: values for key, values in stored_records.items() if key[0] in range_rows.partial_days}
    get_totals = attrgetter(*INSIGHT_NAMES)
    # Meta can repeat a row on two pages when the report changes between the requests. The later one is newer.
    for row in rows:
        result = (row.result.type, row.result.count) if row.result else (None, 0)
        records[row.day, row.external_id] = (campaign_ids[row.campaign_external_id], *result, *get_totals(row.totals))
    table.write_changes(account.id, stored_records, records)
    return records


def resolve_campaign_ids(account: AdAccount, rows: Sequence[InsightRow], read_started_at: datetime) -> dict[str, UUID]:
    """Cache an unknown campaign as deleted. If it is only archived or new, its list replaces that placeholder."""
    names = {row.campaign_external_id: row.campaign_name for row in rows}
    campaign_ids = map_external_ids(Campaign, account, names)
    if unknown_ids := names.keys() - campaign_ids.keys():
        deleted = ObjectStatus.DELETED
        values = {"status": deleted, "effective_status": deleted, "platform_updated_at": read_started_at}
        campaigns = [{"external_id": external_id, "name": names[external_id]} | values for external_id in unknown_ids]
        db.session.execute(
            insert(Campaign).on_conflict_do_nothing(), complete_rows(account, campaigns, PLACEHOLDER_SYNCED_AT)
        )
        new_ids = map_external_ids(Campaign, account, unknown_ids)
        insert_campaign_rollups(account, new_ids.values())
        campaign_ids |= new_ids
    return campaign_ids


def sum_campaign_records(ad_set_records: Records) -> Records:
    return sum_by_key(
        ((day, campaign_id), tuple(totals))
        for (day, _), (campaign_id, _result_type, _result_count, *totals) in ad_set_records.items()
    )


def update_account_totals(days: Mapping[date, AccountDayMetrics], campaign_records: Records) -> None:
    sums = sum_by_key(((day, None), totals) for (day, _), totals in campaign_records.items())
    for day, row in days.items():
        row.assign_totals(convert_insight_totals(InsightTotals(*sums.get((day, None), ()))))


def convert_insight_totals(totals: InsightTotals) -> Totals:
    return Totals(*(getattr(totals, name) for name in TOTAL_NAMES))


def sum_by_key(items: Iterable[tuple[RecordKey, tuple[Any, ...]]]) -> Records:
    sums: Records = {}
    for key, values in items:
        sums[key] = tuple(map(add, sums[key], values)) if key in sums else values
    return sums

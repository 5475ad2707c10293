"""Stores reads of insights. Each replaces a whole range of days, so a row that Meta withdrew is removed."""

from collections.abc import Iterable, Sequence
from dataclasses import fields
from datetime import datetime
from operator import attrgetter
from typing import cast
from uuid import UUID

from psycopg import Connection, sql
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import complete_rows, map_external_ids
from countersign.campaigns.models import Ad, Campaign, ObjectStatus
from countersign.core.database import db
from countersign.meta_api.insights import InsightRow, InsightTotals
from countersign.metrics.days import build_sum_columns
from countersign.metrics.definitions import Totals
from countersign.metrics.models import AccountDayMetrics, AdDayMetrics, CampaignDayMetrics
from countersign.metrics.periods import DayRange, get_local_day
from countersign.metrics.rollups import insert_campaign_rollups, lock_account_metrics, refresh_rollups

DayModel = type[CampaignDayMetrics] | type[AdDayMetrics] | type[AccountDayMetrics]
INSIGHT_NAMES = tuple(field.name for field in fields(InsightTotals))


def store_campaign_insights(
    account: AdAccount, day_range: DayRange, rows: Sequence[InsightRow], read_started_at: datetime
) -> None:
    """Replace day_range with rows, mark its days as synced and refresh the rollups. The caller commits."""
    lock_account_metrics(account.id)
    campaign_ids = resolve_campaign_ids(account, rows, read_started_at)
    # Meta can repeat a row on two pages when the report changes between the requests.
    totals_by_key = {(row.campaign_external_id, row.day): row.totals for row in rows if row.day in day_range}
    get_values = attrgetter(*INSIGHT_NAMES)
    records = (
        (campaign_ids[external_id], day, account.id, *get_values(totals))
        for (external_id, day), totals in totals_by_key.items()
    )
    delete_days(CampaignDayMetrics, account, day_range)
    copy_records(CampaignDayMetrics, ("campaign_id", "day", "ad_account_id", *INSIGHT_NAMES), records)
    replace_account_days(account, day_range, read_started_at)
    refresh_rollups(account)


def store_ad_insights(account: AdAccount, day_range: DayRange, rows: Sequence[InsightRow]) -> None:
    """Replace the ads' spend in day_range. An ad that was deleted before it was cached is skipped."""
    lock_account_metrics(account.id)
    statement = select(Ad.external_id, Ad.id).filter_by(ad_account_id=account.id)
    ad_ids: dict[str | None, UUID] = {ad.external_id: ad.id for ad in db.session.execute(statement)}
    spend_by_key = {
        (ad_ids[row.ad_external_id], row.day): row.totals.spend
        for row in rows
        if row.day in day_range and row.ad_external_id in ad_ids
    }
    delete_days(AdDayMetrics, account, day_range)
    records = ((ad_id, day, account.id, spend) for (ad_id, day), spend in spend_by_key.items())
    copy_records(AdDayMetrics, ("ad_id", "day", "ad_account_id", "spend"), records)


def resolve_campaign_ids(account: AdAccount, rows: Sequence[InsightRow], read_started_at: datetime) -> dict[str, UUID]:
    """Only deleted campaigns are missing from Meta's list, so an unknown campaign is cached as deleted."""
    names = {row.campaign_external_id: row.campaign_name for row in rows}
    campaign_ids = map_external_ids(Campaign, account, names)
    if unknown_ids := names.keys() - campaign_ids.keys():
        deleted = ObjectStatus.DELETED
        values = {"status": deleted, "effective_status": deleted, "platform_updated_at": read_started_at}
        campaigns = [{"external_id": external_id, "name": names[external_id]} | values for external_id in unknown_ids]
        db.session.execute(
            insert(Campaign).on_conflict_do_nothing(), complete_rows(account, campaigns, read_started_at)
        )
        new_ids = map_external_ids(Campaign, account, unknown_ids)
        insert_campaign_rollups(account, new_ids.values())
        campaign_ids |= new_ids
    return campaign_ids


def replace_account_days(account: AdAccount, day_range: DayRange, read_started_at: datetime) -> None:
    metrics = CampaignDayMetrics
    statement = (
        select(metrics.day, *build_sum_columns(metrics))
        .where(metrics.ad_account_id == account.id, metrics.day.between(day_range.first_day, day_range.last_day))
        .group_by(metrics.day)
    )
    totals_by_day = {row.day: Totals(*row[1:]) for row in db.session.execute(statement)}
    read_day = get_local_day(account.timezone_name, read_started_at)
    rows = [
        {"ad_account_id": account.id, "day": day, "read_at": read_started_at, "is_complete": day < read_day}
        | vars(totals_by_day.get(day, Totals()))
        for day in day_range.list_days()
    ]
    delete_days(AccountDayMetrics, account, day_range)
    db.session.execute(insert(AccountDayMetrics), rows)


def delete_days(model: DayModel, account: AdAccount, day_range: DayRange) -> None:
    is_in_range = model.day.between(day_range.first_day, day_range.last_day)
    db.session.execute(delete(model).where(model.ad_account_id == account.id, is_in_range))


def copy_records(model: DayModel, column_names: Sequence[str], records: Iterable[Sequence[object]]) -> None:
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            copy.write_row(record)

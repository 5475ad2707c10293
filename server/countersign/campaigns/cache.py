"""Stores reads from Meta in the caller's transaction. A row is replaced only by a read that started later.

With skips_unchanged, a row whose values are the same is neither locked nor written. Only the read of a whole list may
use it, because the time of that list then stands for the row's own (see compute_read_time).

Campaigns and ad sets are stored through proposals.cache_updates, which acts on the returned updates.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Text, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from countersign.ad_accounts.models import AdAccount
from countersign.audit.names import record_former_name
from countersign.campaigns.delivery_models import mark_deliveries_stale
from countersign.campaigns.models import (
    Ad,
    AdSet,
    BudgetedObject,
    CachedObject,
    Campaign,
    ObjectStatus,
    ReadIssue,
    compute_read_time,
)
from countersign.core.database import JsonObject, db
from countersign.meta_api.objects import PlatformAd, PlatformAdSet, PlatformCampaign

IDENTITY_COLUMN_NAMES = ("id", "org_id", "ad_account_id", "external_id")
OBSERVED_COLUMN_NAMES = ("status", "daily_budget_minor", "lifetime_budget_minor")


@dataclass(frozen=True)
class CacheUpdate:
    """A campaign or ad set that is new, or in which one of OBSERVED_COLUMN_NAMES changed."""

    campaign_id: UUID
    ad_set_id: UUID | None
    after: JsonObject
    # Both are None for a new row.
    before: JsonObject | None
    previous_read_at: datetime | None


def upsert_campaigns(
    account: AdAccount,
    campaigns: Sequence[PlatformCampaign],
    read_started_at: datetime,
    *,
    skips_unchanged: bool = False,
) -> list[CacheUpdate]:
    rows = [
        build_budgeted_row(campaign)
        | {
            "objective": campaign.objective,
            "smart_promotion_type": campaign.smart_promotion_type,
            "budget_remaining_minor": campaign.budget_remaining_minor,
            "spend_cap_minor": campaign.spend_cap_minor,
            "stop_at": campaign.stop_at,
        }
        for campaign in campaigns
    ]
    return upsert_rows(Campaign, account, rows, read_started_at, skips_unchanged=skips_unchanged)


def upsert_ad_sets(
    account: AdAccount, ad_sets: Sequence[PlatformAdSet], read_started_at: datetime, *, skips_unchanged: bool = False
) -> list[CacheUpdate]:
    """An ad set whose campaign is not cached yet is left for the next sync."""
    campaign_ids = map_external_ids(Campaign, account, {ad_set.campaign_external_id for ad_set in ad_sets})
    rows = [
        build_budgeted_row(ad_set) | {"campaign_id": campaign_ids[ad_set.campaign_external_id], "end_at": ad_set.end_at}
        for ad_set in ad_sets
        if ad_set.campaign_external_id in campaign_ids
    ]
    return upsert_rows(AdSet, account, rows, read_started_at, skips_unchanged=skips_unchanged)


def store_ads(
    account: AdAccount, ads: Sequence[PlatformAd], read_started_at: datetime, *, skips_unchanged: bool = False
) -> None:
    """An ad whose ad set is not cached yet is left for the next sync."""
    campaign_ids = map_external_ids(Campaign, account, {ad.campaign_external_id for ad in ads})
    ad_set_ids = map_external_ids(AdSet, account, {ad.ad_set_external_id for ad in ads})
    rows = [
        build_row(ad)
        | {
            "campaign_id": campaign_ids[ad.campaign_external_id],
            "ad_set_id": ad_set_ids[ad.ad_set_external_id],
            "review_feedback": ad.review_feedback,
        }
        for ad in ads
        if ad.ad_set_external_id in ad_set_ids and ad.campaign_external_id in campaign_ids
    ]
    upsert_rows(Ad, account, rows, read_started_at, skips_unchanged=skips_unchanged)


def mark_deleted(
    model: type[CachedObject], account: AdAccount, row_filter: ColumnElement[bool], read_started_at: datetime
) -> list[CacheUpdate]:
    stored_rows, deleted = lock_older_rows(model, account, row_filter, read_started_at), ObjectStatus.DELETED
    values = {"status": deleted, "effective_status": deleted, "read_issue": None, "synced_at": read_started_at}
    update_rows(model, [{"id": stored["id"]} | values for stored in stored_rows])
    mark_deliveries_stale(list_campaign_ids(model, stored_rows))
    return list_updates(model, [(stored, stored | values) for stored in stored_rows])


def mark_archived_with_parent(
    model: type[CachedObject], account: AdAccount, row_filter: ColumnElement[bool], read_started_at: datetime
) -> None:
    """The rows keep their own status until the archive is listed."""
    values = {"effective_status": ObjectStatus.ARCHIVED, "read_issue": None, "synced_at": read_started_at}
    stored_rows = lock_older_rows(model, account, row_filter, read_started_at)
    update_rows(model, [{"id": stored["id"]} | values for stored in stored_rows])
    mark_deliveries_stale(list_campaign_ids(model, stored_rows))


def set_read_issue(
    model: type[CachedObject],
    account: AdAccount,
    external_ids: Collection[str],
    issue: ReadIssue,
    read_started_at: datetime,
) -> None:
    """The time of the account's list no longer applies to such a row, so synced_at takes its read time."""
    row_filter = build_external_id_filter(model, account, external_ids) & model.read_issue.is_distinct_from(issue)
    stored_rows = lock_older_rows(model, account, row_filter, read_started_at) if external_ids else []
    update_rows(model, [{"id": row["id"], "read_issue": issue, "synced_at": row["read_at"]} for row in stored_rows])


def build_row(platform_object: PlatformCampaign | PlatformAdSet | PlatformAd) -> JsonObject:
    return {
        "external_id": platform_object.external_id,
        "name": platform_object.name,
        "status": platform_object.status,
        "effective_status": platform_object.effective_status,
        "read_issue": None,
    }


def build_budgeted_row(platform_object: PlatformCampaign | PlatformAdSet) -> JsonObject:
    return build_row(platform_object) | {
        "daily_budget_minor": platform_object.daily_budget_minor,
        "lifetime_budget_minor": platform_object.lifetime_budget_minor,
        "start_at": platform_object.start_at,
        "platform_updated_at": platform_object.updated_at,
    }


def build_external_id_filter(
    model: type[CachedObject], account: AdAccount, external_ids: Collection[str]
) -> ColumnElement[bool]:
    """The ids are one array parameter, because a statement takes at most 65,535 parameters."""
    return (model.org_id == account.org_id) & (model.external_id == any_(literal(list(external_ids), ARRAY(Text))))


def map_external_ids(model: type[CachedObject], account: AdAccount, external_ids: Collection[str]) -> dict[str, UUID]:
    statement = select(model.external_id, model.id).where(build_external_id_filter(model, account, external_ids))
    return {row.external_id: row.id for row in db.session.execute(statement)}


def upsert_rows(
    model: type[CachedObject],
    account: AdAccount,
    rows: Sequence[JsonObject],
    read_started_at: datetime,
    *,
    skips_unchanged: bool,
) -> list[CacheUpdate]:
    """New rows are inserted first, so that every row exists and is locked while its values are compared."""
    if skips_unchanged and rows:
        rows = list_changed_rows(model, account, rows)
    if not rows:
        return []
    rows = complete_rows(account, rows, read_started_at)
    inserted_ids = set(db.session.scalars(insert(model).on_conflict_do_nothing().returning(model.id), rows))
    inserted_rows = [row for row in rows if row["id"] in inserted_ids]
    known_rows = {row["external_id"]: row for row in rows if row["id"] not in inserted_ids}
    stored_rows = lock_older_rows(model, account, build_external_id_filter(model, account, known_rows), read_started_at)
    for stored in stored_rows:
        if stored["name"] != known_rows[stored["external_id"]]["name"]:
            record_former_name(stored["id"], stored["name"], org_id=account.org_id)
    replacements = [
        (stored, known_rows[stored["external_id"]] | {name: stored[name] for name in IDENTITY_COLUMN_NAMES})
        for stored in stored_rows
    ]
    update_rows(model, [row for _, row in replacements])
    mark_deliveries_stale(list_campaign_ids(model, [*stored_rows, *inserted_rows]))
    return list_updates(model, [*((None, row) for row in inserted_rows), *replacements])


def list_changed_rows(model: type[CachedObject], account: AdAccount, rows: Sequence[JsonObject]) -> list[JsonObject]:
    rows_by_external_id = {row["external_id"]: row for row in rows}
    statement = select(*(getattr(model, name) for name in rows[0]))
    stored_rows = db.session.execute(statement.where(build_external_id_filter(model, account, rows_by_external_id)))
    stored_values = {stored.external_id: stored._asdict() for stored in stored_rows}
    return [row for external_id, row in rows_by_external_id.items() if row != stored_values.get(external_id)]


def lock_older_rows(
    model: type[CachedObject], account: AdAccount, row_filter: ColumnElement[bool], read_started_at: datetime
) -> list[JsonObject]:
    """Lock the rows, and return those that were last read before read_started_at. That time is in "read_at"."""
    # The session's copy of the account can be older than the latest list.
    listed_at = select(getattr(AdAccount, model.list_time_name)).where(AdAccount.id == account.id).scalar_subquery()
    statement = select(model.__table__, listed_at.label("listed_at")).where(row_filter)
    statement = statement.order_by(model.external_id.collate("C")).with_for_update(key_share=True)
    rows = [row._asdict() | {"read_at": compute_read_time(row, row.listed_at)} for row in db.session.execute(statement)]
    return [row for row in rows if row["read_at"] < read_started_at]


def update_rows(model: type[CachedObject], rows: Sequence[JsonObject]) -> None:
    if rows:
        db.session.execute(update(model).execution_options(synchronize_session=False), rows)


def list_campaign_ids(model: type[CachedObject], rows: Sequence[JsonObject]) -> list[UUID]:
    return [row["id" if model is Campaign else "campaign_id"] for row in rows]


def list_updates(
    model: type[CachedObject], row_pairs: Sequence[tuple[JsonObject | None, JsonObject]]
) -> list[CacheUpdate]:
    """Each pair is a stored row, or None for a new one, and the row that replaced it."""
    if not issubclass(model, BudgetedObject):
        return []
    updates = []
    for stored, row in row_pairs:
        before, after = stored and get_observed_values(stored), get_observed_values(row)
        if before != after:
            campaign_id, ad_set_id = (row["campaign_id"], row["id"]) if model is AdSet else (row["id"], None)
            updates.append(CacheUpdate(campaign_id, ad_set_id, after, before, stored["read_at"] if stored else None))
    return updates


def get_observed_values(row: JsonObject) -> JsonObject:
    return {name: row[name] for name in OBSERVED_COLUMN_NAMES}


def complete_rows(account: AdAccount, rows: Sequence[JsonObject], read_started_at: datetime) -> list[JsonObject]:
    """Add the columns that every row has. All writers lock rows in the returned order, so they cannot deadlock."""
    shared_values = {"org_id": account.org_id, "ad_account_id": account.id, "synced_at": read_started_at}
    # Meta can repeat an object on two pages. The later one is newer.
    rows_by_external_id = {row["external_id"]: row for row in rows}
    return [row | shared_values | {"id": uuid4()} for _, row in sorted(rows_by_external_id.items())]

"""Stores reads from Meta in the caller's transaction. A row is replaced only by a read that started later.

Campaigns and ad sets are stored through proposals.cache_updates, which acts on the returned updates.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, null, select, update
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Ad, AdSet, CachedObject, Campaign, ObjectStatus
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
    account: AdAccount, campaigns: Sequence[PlatformCampaign], read_started_at: datetime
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
    return upsert_observed_rows(Campaign, account, rows, read_started_at)


def upsert_ad_sets(
    account: AdAccount, ad_sets: Sequence[PlatformAdSet], read_started_at: datetime
) -> list[CacheUpdate]:
    """An ad set whose campaign is not cached yet is left for the next sync."""
    campaign_ids = map_external_ids(Campaign, account, {ad_set.campaign_external_id for ad_set in ad_sets})
    rows = [
        build_budgeted_row(ad_set) | {"campaign_id": campaign_ids[ad_set.campaign_external_id], "end_at": ad_set.end_at}
        for ad_set in ad_sets
        if ad_set.campaign_external_id in campaign_ids
    ]
    return upsert_observed_rows(AdSet, account, rows, read_started_at)


def store_ads(account: AdAccount, ads: Sequence[PlatformAd], read_started_at: datetime) -> None:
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
        if ad.ad_set_external_id in ad_set_ids
    ]
    upsert_rows(Ad, complete_rows(account, rows, read_started_at))


def mark_deleted(
    model: type[CachedObject], row_filter: ColumnElement[bool], read_started_at: datetime
) -> list[CacheUpdate]:
    row_filter &= model.synced_at < read_started_at
    deleted = ObjectStatus.DELETED
    stored_rows = lock_observed_rows(model, row_filter) if issubclass(model, Campaign | AdSet) else []
    statement = update(model).where(row_filter)
    db.session.execute(statement.values(status=deleted, effective_status=deleted, synced_at=read_started_at))
    return [build_update(stored, get_observed_values(stored) | {"status": deleted}) for stored in stored_rows]


def build_row(platform_object: PlatformCampaign | PlatformAdSet | PlatformAd) -> JsonObject:
    return {
        "external_id": platform_object.external_id,
        "name": platform_object.name,
        "status": platform_object.status,
        "effective_status": platform_object.effective_status,
    }


def build_budgeted_row(platform_object: PlatformCampaign | PlatformAdSet) -> JsonObject:
    return build_row(platform_object) | {
        "daily_budget_minor": platform_object.daily_budget_minor,
        "lifetime_budget_minor": platform_object.lifetime_budget_minor,
        "start_at": platform_object.start_at,
        "platform_updated_at": platform_object.updated_at,
    }


def map_external_ids(model: type[CachedObject], account: AdAccount, external_ids: Collection[str]) -> dict[str, UUID]:
    statement = select(model.external_id, model.id).where(
        model.org_id == account.org_id, model.external_id.in_(external_ids)
    )
    return {row.external_id: row.id for row in db.session.execute(statement)}


def upsert_observed_rows(
    model: type[Campaign | AdSet], account: AdAccount, rows: Sequence[JsonObject], read_started_at: datetime
) -> list[CacheUpdate]:
    """New rows are inserted first, so that every row exists and is locked while its values are compared."""
    if not rows:
        return []
    rows = complete_rows(account, rows, read_started_at)
    rows_by_external_id = {row["external_id"]: row for row in rows}
    inserted_ids = set(db.session.scalars(insert(model).on_conflict_do_nothing().returning(model.id), rows))
    updates = []
    row_filter = (model.org_id == account.org_id) & model.external_id.in_(rows_by_external_id)
    for stored in lock_observed_rows(model, row_filter):
        after = get_observed_values(rows_by_external_id[stored["external_id"]])
        if stored["id"] in inserted_ids:
            updates.append(CacheUpdate(stored["campaign_id"], stored["ad_set_id"], after, None, None))
        elif stored["synced_at"] < read_started_at and after != get_observed_values(stored):
            updates.append(build_update(stored, after))
    upsert_rows(model, [row for row in rows if row["id"] not in inserted_ids])
    return updates


def lock_observed_rows(model: type[Campaign | AdSet], row_filter: ColumnElement[bool]) -> list[JsonObject]:
    campaign_id, ad_set_id = (AdSet.campaign_id, AdSet.id) if model is AdSet else (Campaign.id, null())
    statement = select(
        model.id,
        model.external_id,
        model.synced_at,
        campaign_id.label("campaign_id"),
        ad_set_id.label("ad_set_id"),
        *(getattr(model, name) for name in OBSERVED_COLUMN_NAMES),
    )
    statement = statement.where(row_filter).order_by(model.external_id.collate("C")).with_for_update(key_share=True)
    return [row._asdict() for row in db.session.execute(statement)]


def get_observed_values(row: JsonObject) -> JsonObject:
    return {name: row[name] for name in OBSERVED_COLUMN_NAMES}


def build_update(stored: JsonObject, after: JsonObject) -> CacheUpdate:
    before = get_observed_values(stored)
    return CacheUpdate(stored["campaign_id"], stored["ad_set_id"], after, before, stored["synced_at"])


def complete_rows(account: AdAccount, rows: Sequence[JsonObject], read_started_at: datetime) -> list[JsonObject]:
    """Add the columns that every row has. All writers lock rows in the returned order, so they cannot deadlock."""
    shared_values = {"org_id": account.org_id, "ad_account_id": account.id, "synced_at": read_started_at}
    # Meta can repeat an object on two pages. The later one is newer.
    rows_by_external_id = {row["external_id"]: row for row in rows}
    return [row | shared_values | {"id": uuid4()} for _, row in sorted(rows_by_external_id.items())]


def upsert_rows(model: type[CachedObject], rows: Sequence[JsonObject]) -> None:
    if not rows:
        return
    statement = insert(model)
    statement = statement.on_conflict_do_update(
        index_elements=[model.org_id, model.external_id],
        set_={name: statement.excluded[name] for name in rows[0] if name not in IDENTITY_COLUMN_NAMES},
        where=model.synced_at < statement.excluded.synced_at,
    )
    db.session.execute(statement, rows)

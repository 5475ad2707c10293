"""Stores reads from Meta in the caller's transaction. A row is replaced only by a read that started later."""

from collections.abc import Collection, Sequence
from datetime import datetime
from operator import itemgetter
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Ad, AdSet, CachedObject, Campaign, ObjectStatus
from countersign.core.database import JsonObject, db
from countersign.meta_api.objects import PlatformAd, PlatformAdSet, PlatformCampaign


def store_campaigns(account: AdAccount, campaigns: Sequence[PlatformCampaign], read_started_at: datetime) -> None:
    rows = [
        build_budgeted_row(campaign)
        | {"objective": campaign.objective, "spend_cap_minor": campaign.spend_cap_minor, "stop_at": campaign.stop_at}
        for campaign in campaigns
    ]
    upsert_rows(Campaign, account, rows, read_started_at)


def store_ad_sets(account: AdAccount, ad_sets: Sequence[PlatformAdSet], read_started_at: datetime) -> None:
    """An ad set whose campaign is not cached yet is left for the next sync."""
    campaign_ids = map_external_ids(Campaign, account, {ad_set.campaign_external_id for ad_set in ad_sets})
    rows = [
        build_budgeted_row(ad_set) | {"campaign_id": campaign_ids[ad_set.campaign_external_id], "end_at": ad_set.end_at}
        for ad_set in ad_sets
        if ad_set.campaign_external_id in campaign_ids
    ]
    upsert_rows(AdSet, account, rows, read_started_at)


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
    upsert_rows(Ad, account, rows, read_started_at)


def mark_deleted(model: type[CachedObject], row_filter: ColumnElement[bool], read_started_at: datetime) -> None:
    statement = update(model).where(row_filter, model.synced_at < read_started_at)
    deleted = ObjectStatus.DELETED
    db.session.execute(statement.values(status=deleted, effective_status=deleted, synced_at=read_started_at))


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
        "platform_updated_at": platform_object.updated_at,
    }


def map_external_ids(model: type[CachedObject], account: AdAccount, external_ids: Collection[str]) -> dict[str, UUID]:
    statement = select(model.external_id, model.id).where(
        model.org_id == account.org_id, model.external_id.in_(external_ids)
    )
    return {row.external_id: row.id for row in db.session.execute(statement)}


def upsert_rows(
    model: type[CachedObject], account: AdAccount, rows: Sequence[JsonObject], read_started_at: datetime
) -> None:
    if not rows:
        return
    statement = insert(model)
    statement = statement.on_conflict_do_update(
        index_elements=[model.org_id, model.external_id],
        set_={name: statement.excluded[name] for name in [*rows[0], "synced_at"] if name != "external_id"},
        where=model.synced_at < statement.excluded.synced_at,
    )
    shared_values = {"org_id": account.org_id, "ad_account_id": account.id, "synced_at": read_started_at}
    # Concurrent upserts lock rows in the same order, so they cannot deadlock.
    sorted_rows = sorted(rows, key=itemgetter("external_id"))
    db.session.execute(statement, [row | shared_values | {"id": uuid4()} for row in sorted_rows])

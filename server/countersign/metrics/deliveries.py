"""Loads the inputs of campaigns.delivery, which include spend, and stores its result for each campaign."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, selectinload

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery import Delivery, DeliveryResolver, convert_statuses
from countersign.campaigns.delivery_models import CampaignDelivery, StaleDelivery
from countersign.campaigns.models import Ad, Campaign, ObjectStatus
from countersign.core.database import ANY_ID, JsonObject, build_id_filter, db
from countersign.core.runtime import get_now
from countersign.metrics.models import CampaignDayMetrics

IS_NOT_SWITCHED_OFF = Campaign.status.not_in([ObjectStatus.PAUSED, ObjectStatus.ARCHIVED, ObjectStatus.DELETED])
SELECT_AD_STATUSES = select(Ad.ad_set_id, Ad.status, Ad.effective_status).where(Ad.campaign_id == ANY_ID).distinct()
SELECT_SPEND = (
    select(CampaignDayMetrics.campaign_id, func.sum(CampaignDayMetrics.spend))
    .where(CampaignDayMetrics.campaign_id == ANY_ID)
    .group_by(CampaignDayMetrics.campaign_id)
)
SELECT_STALE_ACCOUNT_IDS = union(
    select(StaleDelivery.ad_account_id).where(StaleDelivery.org_id == bindparam("org_id")),
    select(CampaignDelivery.ad_account_id).where(
        CampaignDelivery.org_id == bindparam("org_id"), CampaignDelivery.expires_at <= bindparam("now")
    ),
)


def load_delivery_resolver(campaigns: Sequence[Campaign]) -> DeliveryResolver:
    ad_deliveries: defaultdict[UUID, set[Delivery]] = defaultdict(set)
    rows = db.session.execute(SELECT_AD_STATUSES, {"ids": [campaign.id for campaign in campaigns]})
    for ad_set_id, status, effective_status in rows:
        ad_deliveries[ad_set_id].add(convert_statuses(status, effective_status))
    return DeliveryResolver(get_now(), ad_deliveries, load_capped_spend(campaigns))


def load_capped_spend(campaigns: Sequence[Campaign]) -> dict[UUID, int]:
    """Spend from before the imported history is missing, so a cap can be reached without this showing it."""
    offsets = {campaign.id: campaign.account.currency_offset or 0 for campaign in campaigns if campaign.spend_cap_minor}
    if not offsets:
        return {}
    rows = db.session.execute(SELECT_SPEND, {"ids": list(offsets)})
    return {campaign_id: int(spend * offsets[campaign_id]) for campaign_id, spend in rows}


def load_campaign_trees(condition: ColumnElement[bool]) -> Sequence[Campaign]:
    """Load the current values of the matching campaigns, their accounts and their ad sets."""
    statement = select(Campaign).where(condition).order_by(Campaign.name, Campaign.id)
    statement = statement.options(joinedload(Campaign.account, innerjoin=True), selectinload(Campaign.ad_sets))
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def commit_stale_deliveries(org_id: UUID) -> None:
    """Run before CampaignDelivery is read: a schedule can have ended, or a change been stored, since the last sync."""
    for ad_account_id in db.session.scalars(SELECT_STALE_ACCOUNT_IDS, {"org_id": org_id, "now": get_now()}).all():
        stale_ids = lock_stale_campaign_ids(org_id, ad_account_id)
        store_deliveries(load_campaign_trees(build_id_filter(Campaign.id, stale_ids)))
        db.session.commit()


def commit_account_deliveries(account: AdAccount) -> None:
    """Run after a sync. The account's standing and the spend affect campaigns whose own rows did not change."""
    is_stale = build_id_filter(Campaign.id, lock_stale_campaign_ids(account.org_id, account.id))
    store_deliveries(load_campaign_trees((Campaign.ad_account_id == account.id) & (IS_NOT_SWITCHED_OFF | is_stale)))
    db.session.commit()


def lock_stale_campaign_ids(org_id: UUID, ad_account_id: UUID) -> list[UUID]:
    """Exclude other refreshes of the account until the transaction ends, and delete its StaleDelivery rows.

    The row of a writer that has not committed yet is not deleted, so the next refresh includes its campaign.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"delivery:{ad_account_id}", 0))))
    filters = {"org_id": org_id, "ad_account_id": ad_account_id}
    changed_ids = db.session.scalars(delete(StaleDelivery).filter_by(**filters).returning(StaleDelivery.campaign_id))
    expired_ids = db.session.scalars(
        select(CampaignDelivery.campaign_id).filter_by(**filters).where(CampaignDelivery.expires_at <= get_now())
    )
    return list({*changed_ids, *expired_ids})


def store_deliveries(campaigns: Sequence[Campaign]) -> None:
    """Unchanged rows are not written."""
    resolver = load_delivery_resolver(campaigns)
    statement = select(CampaignDelivery.campaign_id, CampaignDelivery.delivery, CampaignDelivery.expires_at).where(
        build_id_filter(CampaignDelivery.campaign_id, [campaign.id for campaign in campaigns])
    )
    stored_rows = {tuple(row) for row in db.session.execute(statement)}
    rows: list[JsonObject] = []
    for campaign in campaigns:
        delivery, expires_at = resolver.resolve_campaign(campaign), resolver.find_next_change_time(campaign)
        if (campaign.id, delivery, expires_at) not in stored_rows:
            ids = {"campaign_id": campaign.id, "org_id": campaign.org_id, "ad_account_id": campaign.ad_account_id}
            rows.append(ids | {"delivery": delivery, "expires_at": expires_at})
    if rows:
        upsert = insert(CampaignDelivery).execution_options(render_nulls=True)
        new_values = {"delivery": upsert.excluded.delivery, "expires_at": upsert.excluded.expires_at}
        db.session.execute(upsert.on_conflict_do_update(index_elements=["campaign_id"], set_=new_values), rows)

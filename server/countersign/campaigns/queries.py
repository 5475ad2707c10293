"""Reads of the cached campaigns."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BigInteger, Row, cast, func, select

from countersign.campaigns.delivery import Delivery
from countersign.campaigns.delivery_models import CampaignDelivery
from countersign.campaigns.models import Ad, AdSet, Campaign, ObjectStatus
from countersign.core.database import ANY_ID, db
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership

ACTIVE_DAILY_BUDGET = func.sum(AdSet.daily_budget_minor).filter(AdSet.status == ObjectStatus.ACTIVE)
SELECT_AD_SET_BUDGETS = (
    select(AdSet.campaign_id, cast(ACTIVE_DAILY_BUDGET, BigInteger))
    .where(
        AdSet.campaign_id == ANY_ID, func.coalesce(AdSet.daily_budget_minor, AdSet.lifetime_budget_minor).is_not(None)
    )
    .group_by(AdSet.campaign_id)
)


def list_campaign_index(membership: Membership) -> Sequence[Row[UUID, str, str, UUID, Delivery]]:
    """List every campaign in the member's scope, for the app's search. Call commit_stale_deliveries first."""
    statement = (
        select(Campaign.id, Campaign.name, Campaign.status, Campaign.ad_account_id, CampaignDelivery.delivery)
        .join(CampaignDelivery)
        .where(build_scope_filter(membership, Campaign.org_id, Campaign.ad_account_id))
    )
    return db.session.execute(statement.order_by(func.lower(Campaign.name), Campaign.id)).all()


def sum_ad_set_budgets(campaign_ids: Sequence[UUID]) -> dict[UUID, int | None]:
    """Map each campaign whose ad sets own the budget to the daily total of its active ad sets, or None without any."""
    return dict(db.session.execute(SELECT_AD_SET_BUDGETS, {"ids": list(campaign_ids)}).all())


def list_campaign_ads(campaign_id: UUID) -> Sequence[Ad]:
    return db.session.scalars(select(Ad).filter_by(campaign_id=campaign_id).order_by(Ad.name, Ad.id)).all()

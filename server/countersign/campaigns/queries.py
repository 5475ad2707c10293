"""Reads of the cached campaigns."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BigInteger, Row, cast, func, select

from countersign.campaigns.models import Ad, AdSet, Campaign, ObjectStatus
from countersign.core.database import build_id_filter, db
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership


def list_campaign_index(membership: Membership) -> Sequence[Row[UUID, str, str, UUID]]:
    """Return the id, name, status and account of every campaign in the member's scope, for the app's search."""
    statement = select(Campaign.id, Campaign.name, Campaign.status, Campaign.ad_account_id).where(
        build_scope_filter(membership, Campaign.org_id, Campaign.ad_account_id)
    )
    return db.session.execute(statement.order_by(func.lower(Campaign.name), Campaign.id)).all()


def sum_ad_set_budgets(campaign_ids: Sequence[UUID]) -> dict[UUID, int | None]:
    """Map each campaign whose ad sets own the budget to the daily total of its active ad sets, or None without any."""
    active_total = func.sum(AdSet.daily_budget_minor).filter(AdSet.status == ObjectStatus.ACTIVE)
    statement = (
        select(AdSet.campaign_id, cast(active_total, BigInteger))
        .where(
            build_id_filter(AdSet.campaign_id, campaign_ids),
            func.coalesce(AdSet.daily_budget_minor, AdSet.lifetime_budget_minor).is_not(None),
        )
        .group_by(AdSet.campaign_id)
    )
    return dict(db.session.execute(statement).all())


def list_campaign_ads(campaign_id: UUID) -> Sequence[Ad]:
    return db.session.scalars(select(Ad).filter_by(campaign_id=campaign_id).order_by(Ad.name, Ad.id)).all()

"""Reads of the cached campaigns."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BigInteger, cast, func, select
from sqlalchemy.orm import joinedload

from countersign.campaigns.models import EDITABLE_STATUSES, Ad, AdSet, Campaign, ObjectStatus
from countersign.core.database import build_id_filter, db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership

NAME_ORDER = SortOrder("campaign_name", [func.lower(Campaign.name, type_=Campaign.name.type), Campaign.id])


def list_campaigns(
    membership: Membership, *, account_id: UUID | None, status: ObjectStatus | None, cursor: str | None, limit: int
) -> Page[Campaign]:
    """Return campaigns in the member's scope by name. Archived and deleted ones appear only if status selects them."""
    statement = select(Campaign).where(
        build_scope_filter(membership, Campaign.org_id, Campaign.ad_account_id),
        Campaign.status.in_([status] if status else EDITABLE_STATUSES),
    )
    if account_id is not None:
        statement = statement.where(Campaign.ad_account_id == account_id)
    return select_page(statement.options(joinedload(Campaign.account, innerjoin=True)), NAME_ORDER, cursor, limit)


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

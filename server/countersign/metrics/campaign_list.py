"""Campaigns with their totals for a period, sorted by name or by a metric."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Double, SQLColumnExpression, bindparam, func, literal_column, select
from sqlalchemy.orm import contains_eager, with_expression

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery import DeliveryStatus, list_deliveries
from countersign.campaigns.delivery_models import CampaignDelivery
from countersign.campaigns.models import Campaign, ObjectStatus
from countersign.core.database import ANY_ID, db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.metrics.definitions import (
    MONEY_METRICS,
    RATIOS,
    SORT_METRICS,
    TOTAL_NAMES,
    CampaignSort,
    Metric,
    Totals,
)
from countersign.metrics.models import CampaignPeriodMetrics, build_ratio_sort_key
from countersign.metrics.periods import Period
from countersign.metrics.summary import list_currency_groups
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership


class SortDirection(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


MONEY_SORTS = tuple(CampaignSort(metric) for metric in SORT_METRICS if metric in MONEY_METRICS)
SELECT_ROLLUPS_WITH_CAMPAIGNS = (
    select(CampaignPeriodMetrics)
    .join(CampaignPeriodMetrics.campaign)
    .join(CampaignDelivery, CampaignDelivery.campaign_id == CampaignPeriodMetrics.campaign_id)
    .options(
        with_expression(CampaignPeriodMetrics.delivery, CampaignDelivery.delivery),
        contains_eager(CampaignPeriodMetrics.campaign)
        .joinedload(Campaign.account, innerjoin=True)
        .load_only(
            AdAccount.name,
            AdAccount.currency,
            AdAccount.currency_offset,
            AdAccount.timezone_name,
            AdAccount.readable,
            AdAccount.unreadable_reason,
            AdAccount.campaigns_listed_at,
        ),
    )
    .execution_options(populate_existing=True)
)
SELECT_PERIOD_TOTALS = select(
    CampaignPeriodMetrics.campaign_id, *(getattr(CampaignPeriodMetrics, name) for name in TOTAL_NAMES)
).where(
    CampaignPeriodMetrics.campaign_id == ANY_ID,
    CampaignPeriodMetrics.period == bindparam("period"),
    CampaignPeriodMetrics.is_synced,
)


@dataclass(frozen=True)
class CampaignListQuery:
    period: Period = Period.LAST_7_DAYS
    sort: CampaignSort = CampaignSort.NAME
    direction: SortDirection | None = None
    currency: str | None = None
    account_id: UUID | None = None
    status: ObjectStatus | None = None
    delivery_status: DeliveryStatus | None = None


def list_campaign_metrics(
    membership: Membership, query: CampaignListQuery, cursor: str | None, limit: int
) -> Page[CampaignPeriodMetrics]:
    """Archived and deleted campaigns appear only if a filter selects them. A money sort lists one currency.

    Call commit_overdue_rollups and commit_stale_deliveries first.
    """
    rollup = CampaignPeriodMetrics
    # The filters name the table whose index gives the order.
    indexed = Campaign if query.sort is CampaignSort.NAME else rollup
    statement = SELECT_ROLLUPS_WITH_CAMPAIGNS.where(
        build_scope_filter(membership, indexed.org_id, indexed.ad_account_id),
        rollup.period == query.period,
    )
    if query.status is not None:
        statement = statement.where(Campaign.status == query.status)
    if query.delivery_status is not None:
        statement = statement.where(
            CampaignDelivery.org_id == membership.org_id,
            CampaignDelivery.delivery.in_(list_deliveries(query.delivery_status)),
        )
    if query.status is None and query.delivery_status is None:
        statement = statement.where(Campaign.status.not_in([ObjectStatus.ARCHIVED, ObjectStatus.DELETED]))
    if query.account_id is not None:
        statement = statement.where(indexed.ad_account_id == query.account_id)
    currency = query.currency
    if currency is None and query.sort in MONEY_SORTS:
        currency = get_default_currency(membership, query.account_id)
    if currency is not None:
        statement = statement.where(rollup.currency == currency)
    return select_page(statement, build_sort_order(query), cursor, limit)


def load_period_totals(campaign_ids: Sequence[UUID], period: Period) -> dict[UUID, Totals]:
    """A campaign is absent if no day of the period is synced."""
    if not campaign_ids:
        return {}
    rows = db.session.execute(SELECT_PERIOD_TOTALS, {"ids": list(campaign_ids), "period": period})
    return {row.campaign_id: Totals(*row[1:]) for row in rows}


def get_default_currency(membership: Membership, account_id: UUID | None) -> str | None:
    if account_id is not None:
        return db.session.scalar(select(AdAccount.currency).filter_by(id=account_id, org_id=membership.org_id))
    return next((group.currency for group in list_currency_groups(membership)), None)


def build_sort_order(query: CampaignListQuery) -> SortOrder:
    sort = query.sort
    is_descending = query.direction is SortDirection.DESCENDING if query.direction else sort is not CampaignSort.NAME
    columns: list[SQLColumnExpression[Any]]
    if sort is CampaignSort.NAME:
        columns = [func.lower(Campaign.name, type_=Campaign.name.type), Campaign.id]
    else:
        columns = [build_metric_sort_key(Metric(sort), is_descending=is_descending), CampaignPeriodMetrics.campaign_id]
    return SortOrder(f"campaigns:{sort}:{query.period}:{is_descending}", columns, is_descending)


def build_metric_sort_key(metric: Metric, *, is_descending: bool) -> SQLColumnExpression[Any]:
    if metric in RATIOS:
        return literal_column(build_ratio_sort_key(metric, is_descending=is_descending), Double)
    column: SQLColumnExpression[Any] = getattr(CampaignPeriodMetrics, metric)
    return column

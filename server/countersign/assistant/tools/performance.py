"""Tools that read accounts, campaigns and their figures."""

from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, selectinload

from countersign.ad_accounts.amounts import convert_to_major
from countersign.ad_accounts.queries import list_accounts
from countersign.assistant.tools.base import (
    MAX_ROW_COUNT,
    CurrencyCode,
    RowLimit,
    Text,
    ToolArguments,
    build_scoped_membership,
    get_chat_resource,
)
from countersign.assistant.tools.values import describe_campaign, describe_delivery, describe_report, describe_totals
from countersign.campaigns.delivery import DeliveryResolver, DeliveryStatus
from countersign.campaigns.models import Campaign, ObjectStatus
from countersign.core.database import JsonObject, db
from countersign.findings.queries import MAX_COUNT, FindingFilter, list_findings
from countersign.metrics.campaign_list import CampaignListQuery, SortDirection, list_campaign_metrics
from countersign.metrics.definitions import CampaignSort
from countersign.metrics.deliveries import commit_stale_deliveries, load_delivery_resolver
from countersign.metrics.periods import Period
from countersign.metrics.reports import load_campaign_report
from countersign.metrics.rollups import commit_overdue_rollups
from countersign.metrics.summary import load_summary
from countersign.organizations.access import build_access_filter
from countersign.organizations.models import Membership


class NameSearch(ToolArguments):
    name: Annotated[Text, Field(max_length=200)] | None = None


class SummaryArguments(ToolArguments):
    period: Period = Period.LAST_7_DAYS
    currency: CurrencyCode | None = None
    account_id: UUID | None = None


class RankingArguments(SummaryArguments):
    sort: CampaignSort = CampaignSort.SPEND
    direction: SortDirection = SortDirection.DESCENDING
    status: ObjectStatus | None = None
    delivery_status: DeliveryStatus | None = None
    limit: RowLimit = 10


class ComparisonArguments(ToolArguments):
    campaign_ids: list[UUID] = Field(min_length=1, max_length=5)
    period: Period = Period.LAST_7_DAYS


class FindingArguments(ToolArguments):
    campaign_id: UUID | None = None
    limit: RowLimit = 10


def find_accounts(membership: Membership, arguments: NameSearch) -> JsonObject:
    """Find ad accounts."""
    name = (arguments.name or "").casefold()
    accounts = [account for account in list_accounts(membership) if name in account.name.casefold()]
    rows = [
        {
            "account_id": account.id,
            "name": account.name,
            "currency": account.currency,
            "unreadable_reason": account.unreadable_reason,
            "account_status": account.account_status,
            "sync_error": account.sync_error and account.sync_error.message,
            "last_synced_at": account.last_synced_at,
        }
        for account in accounts[:MAX_ROW_COUNT]
    ]
    return {"accounts": rows, "total_count": len(accounts)}


def find_campaigns(membership: Membership, arguments: NameSearch) -> JsonObject:
    """Find campaigns by name."""
    words = (arguments.name or "").split()
    statement = (
        select(Campaign)
        .options(joinedload(Campaign.account), selectinload(Campaign.ad_sets))
        .where(build_access_filter(membership, Campaign.org_id, Campaign.ad_account_id))
        .where(*(Campaign.name.icontains(word, autoescape=True) for word in words))
        .order_by(func.length(Campaign.name), Campaign.id)
    )
    campaigns = db.session.scalars(statement.limit(MAX_ROW_COUNT + 1)).all()
    resolver = load_delivery_resolver(campaigns)
    rows = [describe_campaign(campaign, resolver.resolve_campaign(campaign)) for campaign in campaigns[:MAX_ROW_COUNT]]
    return {"campaigns": rows, "has_more": len(campaigns) > MAX_ROW_COUNT}


def get_summary(membership: Membership, arguments: SummaryArguments) -> JsonObject:
    """Total account_id, or the selected accounts in one currency. Repeat it for other_currencies."""
    commit_overdue_rollups(membership.org_id)
    scoped_membership = build_scoped_membership(membership, arguments.account_id)
    summary = load_summary(scoped_membership, arguments.period, arguments.currency)
    return describe_report(summary) | {
        "currency": summary.currency,
        "other_currencies": [group.currency for group in summary.currencies if group.currency != summary.currency],
        "account_count": summary.coverage.account_count,
        "accounts_with_current_data": summary.coverage.covered_account_count,
        "as_of": summary.coverage.as_of,
    }


def rank_campaigns(membership: Membership, arguments: RankingArguments) -> JsonObject:
    """Rank campaigns. Amounts rank one currency."""
    query = CampaignListQuery(**arguments.model_dump(exclude={"limit"}))
    commit_overdue_rollups(membership.org_id)
    commit_stale_deliveries(membership.org_id)
    scoped_membership = build_scoped_membership(membership, arguments.account_id)
    page = list_campaign_metrics(scoped_membership, query, cursor=None, limit=arguments.limit)
    rows = [
        describe_campaign(row.campaign, row.delivery) | {"totals": describe_totals(row.synced_totals)}
        for row in page.items
    ]
    return {"campaigns": rows, "has_more": page.next_cursor is not None}


def compare_campaigns(membership: Membership, arguments: ComparisonArguments) -> JsonObject:
    """Read 1-5 campaigns' figures and ad sets."""
    campaigns = [get_chat_resource(membership, Campaign, campaign_id) for campaign_id in arguments.campaign_ids]
    resolver = load_delivery_resolver(campaigns)
    return {"campaigns": [describe_campaign_detail(campaign, arguments.period, resolver) for campaign in campaigns]}


def get_findings(membership: Membership, arguments: FindingArguments) -> JsonObject:
    """List findings and alerts. reference_value is the usual value or the limit."""
    commit_stale_deliveries(membership.org_id)
    page = list_findings(
        membership, campaign_id=arguments.campaign_id, state=FindingFilter.ACTIVE, cursor=None, limit=arguments.limit
    )
    resolver = load_delivery_resolver([view.row.campaign for view in page.items if view.row.campaign])
    rows = [
        {
            "account": finding.account.name,
            "campaign": finding.campaign
            and describe_campaign(finding.campaign, resolver.resolve_campaign(finding.campaign)),
            "code": finding.code,
            "rule": finding.rule and {"name": finding.rule.name, "metric": finding.rule.metric},
            "first_day": finding.first_day,
            "last_day": finding.last_day,
            "value": finding.value,
            "reference_value": finding.reference_value,
            "ad_name": finding.ad_name,
            "review_feedback": finding.review_feedback,
            "measured_proposal_id": finding.proposal_id,
            "has_other_changes_in_window": finding.has_other_changes,
        }
        for finding in (view.row for view in page.items)
    ]
    total_count = page.active_count if page.active_count < MAX_COUNT else f"{MAX_COUNT} or more"
    return {"findings": rows, "total_count": total_count}


def describe_campaign_detail(campaign: Campaign, period: Period, resolver: DeliveryResolver) -> JsonObject:
    ad_sets = [
        {
            "ad_set_id": ad_set.id,
            "name": ad_set.name,
            "status": ad_set.status,
            **describe_delivery(delivery),
            "daily_budget": convert_to_major(campaign.account, ad_set.daily_budget_minor),
        }
        for ad_set, delivery in [*resolver.resolve_ad_sets(campaign).items()][:MAX_ROW_COUNT]
    ]
    return {
        **describe_campaign(campaign, resolver.resolve_campaign(campaign)),
        **describe_report(load_campaign_report(campaign, period)),
        "lifetime_budget": convert_to_major(campaign.account, campaign.lifetime_budget_minor),
        "ad_sets": ad_sets,
        "ad_set_count": len(campaign.ad_sets),
    }

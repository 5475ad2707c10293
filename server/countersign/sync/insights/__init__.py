"""Sync steps that read daily insights: ad set rows for the totals, and ad rows."""

from countersign.ad_accounts.models import AdAccount
from countersign.meta_api.client import GraphClient
from countersign.sync.insights.steps import commit_ad_insights_sync, commit_older_totals_sync, commit_recent_totals_sync


def commit_insights_sync(account: AdAccount, client: GraphClient) -> None:
    commit_recent_totals_sync(account, client)
    commit_older_totals_sync(account, client)
    commit_ad_insights_sync(account, client)

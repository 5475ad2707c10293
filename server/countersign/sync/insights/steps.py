"""Sync steps: the insights of one window of days."""

import logging

from countersign.ad_accounts.models import AdAccount
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.sync.insights.due_days import AD_POLICY, TOTALS_POLICY
from countersign.sync.insights.models import DayWindow
from countersign.sync.insights.reader import WindowReader

logger = logging.getLogger(__name__)


def commit_totals_sync(window: DayWindow, account: AdAccount, client: GraphClient) -> None:
    WindowReader(account, client, TOTALS_POLICY, window).commit_due_days()


def commit_ad_insights_sync(window: DayWindow, account: AdAccount, client: GraphClient) -> None:
    """A failure does not fail the sync: a campaign's report says that its ads' figures are missing or old."""
    try:
        WindowReader(account, client, AD_POLICY, window).commit_due_days()
    except GraphError as error:
        if error.retry_after_seconds is not None:
            raise
        logger.warning("Ad rows of account_id=%s were not read: %s", account.id, error)

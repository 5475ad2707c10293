"""The sync steps, in the order in which they get the quota."""

import logging

from countersign.ad_accounts.models import AdAccount
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.sync.insights.due_days import AD_POLICY, TOTALS_POLICY
from countersign.sync.insights.models import DayWindow
from countersign.sync.insights.reader import WindowReader

logger = logging.getLogger(__name__)


def commit_recent_totals_sync(account: AdAccount, client: GraphClient) -> None:
    WindowReader(account, client, TOTALS_POLICY, DayWindow.RECENT).commit_due_days()


def commit_older_totals_sync(account: AdAccount, client: GraphClient) -> None:
    WindowReader(account, client, TOTALS_POLICY, DayWindow.OLDER).commit_due_days()


def commit_ad_insights_sync(account: AdAccount, client: GraphClient) -> None:
    """A failure does not fail the sync: a campaign's report says that its ads' figures are missing or old."""
    try:
        for window in DayWindow:
            WindowReader(account, client, AD_POLICY, window).commit_due_days()
    except GraphError as error:
        if error.retry_after_seconds is not None:
            raise
        logger.warning("Ad rows of account_id=%s were not read: %s", account.id, error)

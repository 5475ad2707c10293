"""The steps of an ad account's sync, in the order in which they get the quota."""

import logging
from datetime import timedelta
from functools import partial

from countersign.ad_accounts.cache import update_account_details
from countersign.ad_accounts.models import UNKNOWN_CURRENCY, AdAccount
from countersign.external_changes.detection import detect_external_changes
from countersign.meta_api.accounts import fetch_account
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import UnreadableObjectError
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.sync.insights.models import DayWindow
from countersign.sync.insights.steps import commit_ad_insights_sync, commit_totals_sync
from countersign.sync.missing_objects import commit_all_missing_object_sync, commit_missing_object_sync
from countersign.sync.object_lists import AD_SETS, ADS, CAMPAIGNS
from countersign.sync.scheduling import SYNC_INTERVAL
from countersign.sync.steps import SyncStep
from countersign.sync.structure import commit_archive_sync, commit_current_list_sync

AD_LIST_INTERVAL = timedelta(hours=1)

logger = logging.getLogger(__name__)


def sync_account_details(account: AdAccount, client: GraphClient) -> None:
    """The stored details stay if the response is unreadable. Amounts cannot be imported without any."""
    try:
        update_account_details(account, fetch_account(client, account.external_id))
    except UnreadableObjectError as error:
        if account.currency == UNKNOWN_CURRENCY:
            raise
        logger.warning("Kept the details of ad_account_id=%s: %s", account.id, error)


SYNC_STEPS = [
    SyncStep("account", sync_account_details, is_required=True),
    SyncStep("campaigns", partial(commit_current_list_sync, CAMPAIGNS), SYNC_INTERVAL, is_required=True),
    SyncStep("missing_campaigns", partial(commit_missing_object_sync, CAMPAIGNS), SYNC_INTERVAL),
    SyncStep("ad_sets", partial(commit_current_list_sync, AD_SETS), SYNC_INTERVAL, is_required=True),
    SyncStep("missing_ad_sets", partial(commit_missing_object_sync, AD_SETS), SYNC_INTERVAL),
    SyncStep("proposals", lambda account, _client: mark_changed_proposals(account.id)),
    SyncStep("external_changes", detect_external_changes, SYNC_INTERVAL),
    SyncStep("recent_totals", partial(commit_totals_sync, DayWindow.RECENT), SYNC_INTERVAL),
    SyncStep("ads", partial(commit_current_list_sync, ADS), AD_LIST_INTERVAL),
    SyncStep("missing_ads", partial(commit_missing_object_sync, ADS), AD_LIST_INTERVAL),
    SyncStep("archive", commit_archive_sync),
    SyncStep("recent_ad_rows", partial(commit_ad_insights_sync, DayWindow.RECENT), SYNC_INTERVAL),
    SyncStep("older_totals", partial(commit_totals_sync, DayWindow.OLDER)),
    SyncStep("older_ad_rows", partial(commit_ad_insights_sync, DayWindow.OLDER)),
    SyncStep("remaining_missing_objects", commit_all_missing_object_sync),
]

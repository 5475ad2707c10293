"""Backoff that leaves a share of an ad account's quota for single applies."""

from dataclasses import replace
from datetime import timedelta

from countersign.ad_accounts.credentials import commit_and_create_guarded_client
from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.quota import APPLY_POINTS, FOREGROUND_SHARE
from countersign.core.runtime import get_settings
from countersign.meta_api.accounts import fetch_account
from countersign.meta_api.errors import GraphError

ITEM_SHARE = replace(FOREGROUND_SHARE, reserved_points=FOREGROUND_SHARE.reserved_points + APPLY_POINTS)


def commit_and_fetch_quota_wait(account: AdAccount) -> timedelta | None:
    """Read the account for its usage headers. Return how long its items must wait, or None if one may run now."""
    try:
        client = commit_and_create_guarded_client(account, get_settings().meta_read_timeout_seconds, ITEM_SHARE)
        fetch_account(client, account.external_id)
        # The response can show more usage than was known before it.
        client.reserve_quota(0)
    except GraphError as error:
        # Any error other than a rate limit is left to the apply, which stores it with the proposal.
        return timedelta(seconds=error.retry_after_seconds) if error.retry_after_seconds else None
    return None

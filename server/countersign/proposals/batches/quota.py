"""Backoff that leaves a share of an ad account's quota for single applies."""

from datetime import timedelta

from countersign.ad_accounts.credentials import commit_and_create_client
from countersign.ad_accounts.models import AdAccount
from countersign.core.runtime import get_settings
from countersign.meta_api.accounts import fetch_account
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.meta_api.usage import DEFAULT_WAIT_SECONDS

# Above the sync's limit. On Meta's smallest quota, the remainder covers one more item and one single apply.
MAX_USAGE_PERCENT = 80


def commit_and_fetch_quota_wait(account: AdAccount) -> timedelta | None:
    """Read the account for its usage headers. Return how long its items must wait, or None if one may run now."""
    try:
        client = commit_and_create_client(GraphClient, account, get_settings().meta_read_timeout_seconds)
        fetch_account(client, account.external_id)
    except GraphError as error:
        # Any error other than a rate limit is left to the apply, which stores it with the proposal.
        return timedelta(seconds=error.retry_after_seconds) if error.retry_after_seconds else None
    usage = client.last_usage
    if usage is None or usage.percent < MAX_USAGE_PERCENT:
        return None
    return timedelta(seconds=usage.wait_seconds or DEFAULT_WAIT_SECONDS)

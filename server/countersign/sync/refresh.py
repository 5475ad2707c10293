"""Syncs that a person requests ahead of the schedule."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.core.tasks import enqueue_task
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership
from countersign.sync.accounts import sync_account
from countersign.sync.business_managers import commit_business_manager_sync
from countersign.sync.scheduling import MIN_SYNC_INTERVAL, commit_expedited_syncs, list_due_ids
from countersign.sync.tasks import run_account_sync, run_business_manager_sync


def request_scope_sync(membership: Membership) -> Sequence[UUID]:
    """Queue the syncs of the member's scope, and return the ids of the queued ad accounts.

    An account whose last sync started within MIN_SYNC_INTERVAL is synced when that interval ends.
    """
    org_filter = BusinessManager.org_id == membership.org_id
    scope_filter = build_scope_filter(membership, AdAccount.org_id, AdAccount.id)
    commit_expedited_syncs(BusinessManager, org_filter, min_interval=MIN_SYNC_INTERVAL)
    commit_expedited_syncs(AdAccount, scope_filter, min_interval=MIN_SYNC_INTERVAL)

    ad_account_ids = list_due_ids(AdAccount, scope_filter)
    for ad_account_id in ad_account_ids:
        enqueue_task(run_account_sync, str(ad_account_id))
    for business_manager_id in list_due_ids(BusinessManager, org_filter):
        enqueue_task(run_business_manager_sync, str(business_manager_id))
    return ad_account_ids


def sync_organization(org_id: UUID) -> None:
    """Sync the whole organization in this process. Deferred and already running syncs are skipped."""
    for model, sync_source in ((BusinessManager, commit_business_manager_sync), (AdAccount, sync_account)):
        commit_expedited_syncs(model, model.org_id == org_id, min_interval=timedelta(0))
        for source_id in list_due_ids(model, model.org_id == org_id):
            sync_source(source_id)

"""Celery tasks of the sync: one task per business manager and one per ad account."""

from uuid import UUID

from celery import shared_task

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.core.tasks import enqueue_task
from countersign.organizations.worker_slots import limit_per_organization
from countersign.sync.accounts import sync_account
from countersign.sync.business_managers import commit_business_manager_sync
from countersign.sync.scheduling import list_due_ids


@shared_task(name="enqueue-due-syncs")
def enqueue_due_syncs() -> None:
    for business_manager_id in list_due_ids(BusinessManager):
        enqueue_task(run_business_manager_sync, str(business_manager_id))
    for ad_account_id in list_due_ids(AdAccount):
        enqueue_task(run_account_sync, str(ad_account_id))


@shared_task(name="sync-business-manager")
@limit_per_organization(BusinessManager.org_id)
def run_business_manager_sync(business_manager_id: str) -> None:
    commit_business_manager_sync(UUID(business_manager_id))
    is_first_sync = AdAccount.last_sync_started_at.is_(None)
    for ad_account_id in list_due_ids(AdAccount, AdAccount.bm_id == UUID(business_manager_id), is_first_sync):
        enqueue_task(run_account_sync, str(ad_account_id))


@shared_task(name="sync-account")
@limit_per_organization(AdAccount.org_id)
def run_account_sync(ad_account_id: str) -> None:
    sync_account(UUID(ad_account_id))

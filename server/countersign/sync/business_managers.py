"""Sync of one business manager: its name and its list of ad accounts."""

from uuid import UUID

from countersign.ad_accounts.cache import store_accounts
from countersign.ad_accounts.credentials import create_graph_client
from countersign.ad_accounts.health import get_unreadable_reason, set_business_manager_health
from countersign.ad_accounts.models import BusinessManager
from countersign.ad_accounts.quota import delete_old_quota_usages
from countersign.audit.names import rename_row
from countersign.core.database import db
from countersign.core.runtime import get_settings
from countersign.meta_api.accounts import fetch_business, list_business_accounts
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.sync.locking import claim_due_sync
from countersign.sync.scheduling import reschedule_failed_sync


def commit_business_manager_sync(business_manager_id: UUID) -> None:
    """Do nothing unless the sync is due. An account that left the list is kept: its own sync decides its health."""
    with claim_due_sync(BusinessManager, business_manager_id) as business_manager:
        if business_manager is None:
            return
        try:
            import_accounts(business_manager)
        except GraphError as error:
            reschedule_failed_sync(business_manager, error)
            reason = get_unreadable_reason(error)
            if reason is not None and lock_if_connected(business_manager):
                set_business_manager_health(business_manager, reason)
            db.session.commit()
            raise
        db.session.commit()
        delete_old_quota_usages()
        db.session.commit()


def import_accounts(business_manager: BusinessManager) -> None:
    client = create_graph_client(GraphClient, business_manager, get_settings().meta_sync_timeout_seconds)
    business = fetch_business(client, business_manager.external_id)
    platform_accounts = list_business_accounts(client, business_manager.external_id)
    if lock_if_connected(business_manager):
        rename_row(business_manager, business.name, business_manager.org_id)
        business_manager.last_synced_at = business_manager.last_sync_started_at
        set_business_manager_health(business_manager, None)
        store_accounts(business_manager, platform_accounts)


def lock_if_connected(business_manager: BusinessManager) -> bool:
    """Return False if it was disconnected during the requests, whose results are then discarded."""
    db.session.refresh(business_manager, with_for_update={"key_share": True})
    if not business_manager.connected:
        business_manager.next_sync_at = None
    return business_manager.connected

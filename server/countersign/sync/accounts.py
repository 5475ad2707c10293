"""Sync of one ad account."""

from collections.abc import Callable
from uuid import UUID

from countersign.ad_accounts.cache import update_account_details
from countersign.ad_accounts.graph_client import create_graph_client
from countersign.ad_accounts.health import get_unreadable_reason, set_account_health
from countersign.ad_accounts.models import AdAccount, BusinessManager, UnreadableReason
from countersign.core.database import db
from countersign.core.runtime import get_settings
from countersign.findings.evaluation import evaluate_findings
from countersign.impact.checks import compute_due_checks
from countersign.meta_api.accounts import fetch_account
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.oversight.budgets import refresh_projection
from countersign.oversight.detection import detect_external_changes
from countersign.oversight.impact_findings import evaluate_impact_findings
from countersign.sync.failures import reschedule_failed_sync
from countersign.sync.insights import sync_insights
from countersign.sync.locking import claim_due_sync
from countersign.sync.missing_objects import sync_missing_objects
from countersign.sync.quota import require_spare_quota
from countersign.sync.structure import sync_structure


def sync_account_details(account: AdAccount, client: GraphClient) -> None:
    update_account_details(account, fetch_account(client, account.external_id))


# The steps run in this order, and each is committed before the next starts. A step finishes its reads before it
# stores anything, has no transaction open during a request, and raises GraphError to end the sync.
SYNC_STEPS: list[Callable[[AdAccount, GraphClient], None]] = [
    sync_account_details,
    sync_structure,
    sync_missing_objects,
    detect_external_changes,
    sync_insights,
]


def sync_account(ad_account_id: UUID) -> None:
    """Do nothing unless the sync is due, so that a redelivered or duplicate task sends no request."""
    with claim_due_sync(AdAccount, ad_account_id) as account:
        if account is None:
            return
        try:
            _run_steps(account)
        except GraphError as error:
            db.session.rollback()
            reschedule_failed_sync(account, error)
            if reason := get_unreadable_reason(error):
                _record_result(account, reason)
        else:
            _record_result(account, None)
        _analyze_stored_data(account)


def _run_steps(account: AdAccount) -> None:
    business_manager = db.session.get_one(BusinessManager, account.bm_id, populate_existing=True)
    db.session.commit()
    client = create_graph_client(business_manager, get_settings().meta_sync_timeout_seconds)
    for run_step in SYNC_STEPS:
        require_spare_quota(client)
        run_step(account, client)
        db.session.commit()


def _analyze_stored_data(account: AdAccount) -> None:
    """This sends no request and waits for missing days, so it also follows a sync that ended early."""
    if account.readable:
        evaluate_findings(account)
        compute_due_checks(account)
        evaluate_impact_findings(account)
        refresh_projection(account)
        db.session.commit()


def _record_result(account: AdAccount, reason: UnreadableReason | None) -> None:
    db.session.refresh(account, with_for_update={"key_share": True})
    if not db.session.get_one(BusinessManager, account.bm_id, populate_existing=True).connected:
        reason, account.next_sync_at = UnreadableReason.DISCONNECTED, None
    if reason is None:
        account.last_synced_at = account.last_sync_started_at
    set_account_health(account, reason)
    db.session.commit()

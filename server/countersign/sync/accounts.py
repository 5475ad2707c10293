"""Sync of one ad account."""

from collections.abc import Callable
from uuid import UUID

from countersign.ad_accounts.cache import update_account_details
from countersign.ad_accounts.credentials import create_graph_client
from countersign.ad_accounts.health import get_unreadable_reason, set_account_health
from countersign.ad_accounts.models import AdAccount, BusinessManager, UnreadableReason
from countersign.core.database import db
from countersign.core.runtime import get_settings
from countersign.external_changes.detection import detect_external_changes
from countersign.external_changes.revert_findings import evaluate_impact_findings
from countersign.findings.budget_overruns import refresh_projection
from countersign.findings.evaluation import evaluate_findings
from countersign.impact.checks import compute_due_checks
from countersign.meta_api.accounts import fetch_account
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.sync.insights import commit_insights_sync
from countersign.sync.locking import claim_due_sync
from countersign.sync.missing_objects import commit_missing_object_sync
from countersign.sync.scheduling import require_quota_headroom, reschedule_failed_sync
from countersign.sync.structure import commit_structure_sync


def sync_account_details(account: AdAccount, client: GraphClient) -> None:
    update_account_details(account, fetch_account(client, account.external_id))


# The steps run in this order, and each is committed before the next starts. A step finishes its reads before it
# stores anything, has no transaction open during a request, and raises GraphError to end the sync.
SYNC_STEPS: list[Callable[[AdAccount, GraphClient], None]] = [
    sync_account_details,
    commit_structure_sync,
    commit_missing_object_sync,
    detect_external_changes,
    commit_insights_sync,
]


def sync_account(ad_account_id: UUID) -> None:
    """Do nothing unless the sync is due, so that a redelivered or duplicate task sends no request."""
    with claim_due_sync(AdAccount, ad_account_id) as account:
        if account is None:
            return
        try:
            commit_sync_steps(account)
        except GraphError as error:
            db.session.rollback()
            reschedule_failed_sync(account, error)
            if reason := get_unreadable_reason(error):
                commit_sync_result(account, reason)
        else:
            commit_sync_result(account, None)
        commit_analyses(account)


def commit_sync_steps(account: AdAccount) -> None:
    business_manager = db.session.get_one(BusinessManager, account.bm_id, populate_existing=True)
    db.session.commit()
    client = create_graph_client(GraphClient, business_manager, get_settings().meta_sync_timeout_seconds)
    for run_step in SYNC_STEPS:
        require_quota_headroom(client)
        run_step(account, client)
        db.session.commit()


def commit_analyses(account: AdAccount) -> None:
    """This sends no request and waits for missing days, so it also follows a sync that ended early."""
    if account.readable:
        evaluate_findings(account)
        compute_due_checks(account)
        evaluate_impact_findings(account)
        refresh_projection(account)
        db.session.commit()


def commit_sync_result(account: AdAccount, reason: UnreadableReason | None) -> None:
    db.session.refresh(account, with_for_update={"key_share": True})
    if not db.session.get_one(BusinessManager, account.bm_id, populate_existing=True).connected:
        reason, account.next_sync_at = UnreadableReason.DISCONNECTED, None
    if reason is None:
        account.last_synced_at = account.last_sync_started_at
    set_account_health(account, reason)
    db.session.commit()

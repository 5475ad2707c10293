"""Sync of one ad account."""

from uuid import UUID

from countersign.ad_accounts.credentials import commit_and_create_guarded_client
from countersign.ad_accounts.health import get_unreadable_reason, set_account_health
from countersign.ad_accounts.models import AdAccount, BusinessManager, UnreadableReason
from countersign.ad_accounts.quota import SYNC_SHARE
from countersign.core.database import db
from countersign.core.runtime import get_settings
from countersign.external_changes.revert_findings import evaluate_impact_findings
from countersign.findings.budget_overruns import refresh_projection
from countersign.findings.evaluation import evaluate_findings
from countersign.impact.checks import compute_due_checks
from countersign.meta_api.errors import GraphError
from countersign.metrics.deliveries import commit_account_deliveries
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.sync.account_steps import SYNC_STEPS
from countersign.sync.locking import claim_due_sync
from countersign.sync.scheduling import reschedule_failed_sync
from countersign.sync.steps import commit_steps


def sync_account(ad_account_id: UUID) -> None:
    """Do nothing unless the sync is due, so that a redelivered or duplicate task sends no request."""
    with claim_due_sync(AdAccount, ad_account_id) as account:
        if account is None:
            return
        was_never_listed = account.campaigns_listed_at is None
        try:
            commit_sync_steps(account)
        except GraphError as error:
            db.session.rollback()
            reschedule_failed_sync(account, error)
            if reason := get_unreadable_reason(error):
                commit_sync_result(account, reason, is_complete=False)
            elif was_never_listed and account.campaigns_listed_at is not None:
                # An import can take hours. After the first list only a complete sync makes the account readable,
                # so that a later step that Meta refuses does not notify the admins again and again.
                commit_sync_result(account, None, is_complete=False)
            commit_analyses(account)
            raise
        commit_sync_result(account, None, is_complete=True)
        commit_analyses(account)


def commit_sync_steps(account: AdAccount) -> None:
    client = commit_and_create_guarded_client(account, get_settings().meta_sync_timeout_seconds, SYNC_SHARE)
    commit_steps(account, client, SYNC_STEPS)


def commit_analyses(account: AdAccount) -> None:
    """This sends no request and waits for missing days, so it also follows a sync that ended early."""
    mark_changed_proposals(account.id)
    db.session.commit()
    commit_account_deliveries(account)
    if account.readable:
        evaluate_findings(account)
        compute_due_checks(account)
        evaluate_impact_findings(account)
        refresh_projection(account)
        db.session.commit()


def commit_sync_result(account: AdAccount, reason: UnreadableReason | None, *, is_complete: bool) -> None:
    db.session.refresh(account, with_for_update={"key_share": True})
    if not db.session.get_one(BusinessManager, account.bm_id, populate_existing=True).connected:
        reason, account.next_sync_at = UnreadableReason.DISCONNECTED, None
    elif is_complete:
        # A sync that continues after a stop for quota can skip the lists.
        account.last_synced_at = min(filter(None, (account.last_sync_started_at, account.campaigns_listed_at)))
    set_account_health(account, reason)
    db.session.commit()

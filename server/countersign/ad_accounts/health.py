"""Whether an ad account can be read and can run ads, why not, and who can fix it."""

from collections.abc import Sequence

from countersign.ad_accounts.models import (
    RESTRICTED_STATUSES,
    AccountStatus,
    AdAccount,
    BusinessManager,
    FixerRole,
    UnreadableReason,
)
from countersign.audit.events import record_audit_event
from countersign.core.database import JsonObject, db
from countersign.core.runtime import get_now
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind
from countersign.organizations.live_events import emit_to_account

REASONS_BY_ERROR_KIND = {
    GraphErrorKind.TOKEN_EXPIRED: UnreadableReason.TOKEN_EXPIRED,
    GraphErrorKind.TOKEN_INVALID: UnreadableReason.TOKEN_INVALID,
    GraphErrorKind.APP_SECRET_INVALID: UnreadableReason.APP_SECRET_INVALID,
    GraphErrorKind.USER_CHECKPOINT: UnreadableReason.USER_CHECKPOINT,
    GraphErrorKind.PERMISSION_MISSING: UnreadableReason.PERMISSION_MISSING,
    # Meta reports an account that is not assigned to the system user as not found.
    GraphErrorKind.NOT_FOUND: UnreadableReason.PERMISSION_MISSING,
    GraphErrorKind.POLICY_BLOCK: UnreadableReason.POLICY_BLOCK,
    GraphErrorKind.VERSION_EXPIRED: UnreadableReason.VERSION_EXPIRED,
}
FIXERS_BY_REASON = {
    UnreadableReason.TOKEN_EXPIRED: FixerRole.ORGANIZATION_ADMIN,
    UnreadableReason.TOKEN_INVALID: FixerRole.ORGANIZATION_ADMIN,
    UnreadableReason.APP_SECRET_INVALID: FixerRole.ORGANIZATION_ADMIN,
    UnreadableReason.DISCONNECTED: FixerRole.ORGANIZATION_ADMIN,
    UnreadableReason.USER_CHECKPOINT: FixerRole.META_BUSINESS_ADMIN,
    UnreadableReason.PERMISSION_MISSING: FixerRole.META_BUSINESS_ADMIN,
    UnreadableReason.POLICY_BLOCK: FixerRole.META_BUSINESS_ADMIN,
    UnreadableReason.ACCOUNT_DISABLED: FixerRole.META_BUSINESS_ADMIN,
    UnreadableReason.VERSION_EXPIRED: FixerRole.SERVER_OPERATOR,
}


def get_unreadable_reason(error: GraphError) -> UnreadableReason | None:
    """Return None for an error that passes by itself, such as a rate limit or an outage."""
    return REASONS_BY_ERROR_KIND.get(error.kind)


def set_account_health(account: AdAccount, reason: UnreadableReason | None) -> None:
    """Record the result of a read on the locked account; reason=None means readable. The caller commits."""
    is_disabled = account.account_status in (AccountStatus.DISABLED, AccountStatus.CLOSED)
    if reason is UnreadableReason.PERMISSION_MISSING and is_disabled:
        reason = UnreadableReason.ACCOUNT_DISABLED
    if reason == account.unreadable_reason:
        return

    details = {"reason": reason, "previous_reason": account.unreadable_reason}
    record_account_change(account, "became_unreadable" if reason else "became_readable", details)
    # A disconnect is an admin's own action.
    if account.readable and reason not in (None, UnreadableReason.DISCONNECTED):
        notify_admins(NotificationKind.ACCOUNT_UNREADABLE, account, resolving_verbs=["became_readable"])
    if reason in (None, UnreadableReason.DISCONNECTED):
        account.reset_sync_failures()
    account.readable = reason is None
    account.unreadable_reason = reason
    account.fixer_hint = FIXERS_BY_REASON[reason] if reason else None
    account.unreadable_since = (account.unreadable_since or get_now()) if reason else None


def report_status_change(account: AdAccount, status: AccountStatus) -> None:
    """Lock the account and report it if status differs from the stored one. The caller stores status and commits."""
    if status == account.account_status:
        return
    # The syncs of the account and of its business manager can both read the change, and only one may report it.
    db.session.refresh(account, ["account_status"], with_for_update={"key_share": True})
    if status == account.account_status:
        return

    is_restricted = status in RESTRICTED_STATUSES
    verb = "restriction_lifted" if account.is_restricted and not is_restricted else "status_changed"
    record_account_change(account, verb, {"status": status, "previous_status": account.account_status})
    if is_restricted and not account.is_restricted:
        notify_admins_of_restriction(account)


def notify_admins_of_restriction(account: AdAccount) -> None:
    notify_admins(NotificationKind.ACCOUNT_RESTRICTED, account, resolving_verbs=["restriction_lifted"])


def notify_admins(kind: NotificationKind, account: AdAccount, *, resolving_verbs: Sequence[str]) -> None:
    notify_members(
        kind,
        org_id=account.org_id,
        ad_account_id=account.id,
        subject_id=account.id,
        is_recipient=lambda membership: membership.is_admin,
        parameters={"accountName": account.name},
        resolving_audit_kinds=[f"ad_account.{verb}" for verb in resolving_verbs],
    )


def record_account_change(account: AdAccount, verb: str, details: JsonObject) -> None:
    """Add the audit event and the live event of a change of health."""
    record_account_event(account, verb, details)
    emit_to_account("account.changed", account.org_id, account.id, account.id)


def record_account_event(account: AdAccount, verb: str, details: JsonObject) -> None:
    record_audit_event(
        f"ad_account.{verb}",
        subject_id=account.id,
        actor_id=None,
        org_id=account.org_id,
        ad_account_id=account.id,
        details=details,
    )


def set_business_manager_health(business_manager: BusinessManager, reason: UnreadableReason | None) -> None:
    if reason == business_manager.unreadable_reason:
        return
    record_audit_event(
        "business_manager.became_unreadable" if reason else "business_manager.became_readable",
        subject_id=business_manager.id,
        actor_id=None,
        org_id=business_manager.org_id,
        details={"reason": reason, "previous_reason": business_manager.unreadable_reason},
    )
    business_manager.unreadable_reason = reason

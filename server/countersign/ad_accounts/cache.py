"""Storage of the ad accounts that Meta reports. The caller commits."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import func, select

from countersign.ad_accounts.health import (
    notify_admins_of_restriction,
    record_account_event,
    report_status_change,
    set_account_health,
)
from countersign.ad_accounts.models import UNKNOWN_CURRENCY, AccountStatus, AdAccount, BusinessManager, UnreadableReason
from countersign.audit.names import rename_row
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.accounts import IncompleteAdAccount, PlatformAdAccount
from countersign.meta_api.currencies import UnlistedCurrencyError, get_currency_offset

STATUSES_BY_META_CODE: dict[int | None, AccountStatus] = {
    1: AccountStatus.ACTIVE,
    2: AccountStatus.DISABLED,
    3: AccountStatus.UNSETTLED,
    7: AccountStatus.IN_REVIEW,
    # Ads keep running during a pending settlement (8) and a grace period (9).
    8: AccountStatus.ACTIVE,
    9: AccountStatus.ACTIVE,
    100: AccountStatus.CLOSED,
    101: AccountStatus.CLOSED,
}
REASONS_FOR_REASSIGNMENT = (UnreadableReason.DISCONNECTED, UnreadableReason.PERMISSION_MISSING)


def store_accounts(
    business_manager: BusinessManager, platform_accounts: Sequence[PlatformAdAccount | IncompleteAdAccount]
) -> None:
    """Add or update each account. An account that two business managers list is stored once."""
    # Serializes imports within the organization, which could otherwise insert the same shared account.
    lock_key = func.hashtextextended(f"accounts:{business_manager.org_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    statement = select(AdAccount).filter_by(org_id=business_manager.org_id).execution_options(populate_existing=True)
    accounts = {account.external_id: account for account in db.session.scalars(statement)}
    for platform_account in platform_accounts:
        account = accounts.get(platform_account.external_id)
        if isinstance(platform_account, IncompleteAdAccount):
            if account is None:
                add_incomplete_account(business_manager, platform_account)
            continue
        if account is None:
            add_account(business_manager, platform_account)
            continue
        if account.bm_id != business_manager.id and should_reassign(account, platform_account):
            account.bm_id, account.next_sync_at = business_manager.id, get_now()
            record_account_event(account, "reassigned", {"bm_id": str(business_manager.id)})
        update_account_details(account, platform_account)


def update_account_details(account: AdAccount, platform_account: PlatformAdAccount) -> None:
    status = get_account_status(platform_account)
    report_status_change(account, status)
    account.account_status = status
    rename_row(account, platform_account.name, account.org_id)
    account.currency = platform_account.currency
    account.currency_offset = find_currency_offset(platform_account.currency)
    account.timezone_name = platform_account.timezone_name
    account.min_daily_budget_minor = platform_account.min_daily_budget_minor
    account.spend_cap_minor = platform_account.spend_cap_minor
    account.amount_spent_minor = platform_account.amount_spent_minor


def add_account(business_manager: BusinessManager, platform_account: PlatformAdAccount) -> None:
    account = AdAccount(
        id=uuid4(),
        org_id=business_manager.org_id,
        bm_id=business_manager.id,
        external_id=platform_account.external_id,
        next_sync_at=get_now(),
        account_status=get_account_status(platform_account),
    )
    update_account_details(account, platform_account)
    db.session.add(account)
    record_account_event(account, "imported", {"external_id": account.external_id})
    # A business manager also lists the accounts that its owner closed long ago.
    if account.is_restricted and account.account_status is not AccountStatus.CLOSED:
        notify_admins_of_restriction(account)


def get_account_status(platform_account: PlatformAdAccount) -> AccountStatus:
    return STATUSES_BY_META_CODE.get(platform_account.account_status, AccountStatus.UNKNOWN)


def add_incomplete_account(business_manager: BusinessManager, platform_account: IncompleteAdAccount) -> None:
    """It is listed as unreadable until its own sync has read its details."""
    account = AdAccount(
        id=uuid4(),
        org_id=business_manager.org_id,
        bm_id=business_manager.id,
        external_id=platform_account.external_id,
        name=platform_account.name,
        currency=UNKNOWN_CURRENCY,
        timezone_name="UTC",
        account_status=AccountStatus.UNKNOWN,
        readable=True,
        next_sync_at=get_now(),
    )
    db.session.add(account)
    record_account_event(account, "imported", {"external_id": account.external_id})
    set_account_health(account, UnreadableReason.PERMISSION_MISSING)


def should_reassign(account: AdAccount, platform_account: PlatformAdAccount) -> bool:
    """True if the account's own connection has lost it, and the token that listed it has been granted access."""
    return account.unreadable_reason in REASONS_FOR_REASSIGNMENT and bool(platform_account.user_tasks)


def find_currency_offset(currency: str) -> int | None:
    try:
        return get_currency_offset(currency)
    except UnlistedCurrencyError:
        return None

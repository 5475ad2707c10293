"""Refusals of changes that the state of their ad account would make fail. They never apply to a pause."""

from countersign.ad_accounts.models import RESTRICTED_STATUSES, AccountStatus, AdAccount
from countersign.core.errors import ApiError
from countersign.proposals.errors import AccountUnreadableError


class AccountRestrictedError(ApiError):
    """Meta has disabled or closed the ad account, reviews it, or holds it for payment, and so refuses its edits."""

    status_code, code = 409, "account_restricted"


def require_unrestricted_status(status: AccountStatus) -> None:
    if status in RESTRICTED_STATUSES:
        raise AccountRestrictedError(f"The ad account has account_status={status}")


def require_editable_account(account: AdAccount) -> None:
    if not account.readable:
        raise AccountUnreadableError(f"ad_account_id={account.id} is marked as unreadable")
    require_unrestricted_status(account.account_status)

"""What the console shows about a business manager: its import progress and the expiry of its token."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.ad_accounts.queries import list_accounts, list_business_managers
from countersign.core.runtime import get_now
from countersign.organizations.models import Membership

EXPIRY_WARNING_PERIOD = timedelta(days=14)


@dataclass(frozen=True)
class ConnectionStatus:
    business_manager: BusinessManager
    accounts: Sequence[AdAccount]

    @property
    def pending_import_count(self) -> int:
        return sum(account.is_importing for account in self.accounts)

    @property
    def imported_count(self) -> int:
        return sum(
            account.readable and account.last_synced_at is not None and not account.is_importing
            for account in self.accounts
        )

    @property
    def failing_accounts(self) -> list[AdAccount]:
        return [account for account in self.accounts if account.readable and account.sync_error is not None]

    @property
    def needs_attention(self) -> bool:
        manager = self.business_manager
        return bool(manager.unreadable_reason or manager.sync_error or self.is_token_expiring or self.failing_accounts)

    @property
    def unreadable_count(self) -> int:
        return sum(not account.readable for account in self.accounts)

    @property
    def is_token_expiring(self) -> bool:
        """Also true after the expiry."""
        expires_at = self.business_manager.token_expires_at
        return expires_at is not None and expires_at <= get_now() + EXPIRY_WARNING_PERIOD


def list_connection_statuses(membership: Membership) -> list[ConnectionStatus]:
    accounts = list_accounts(membership)
    return [
        ConnectionStatus(business_manager, [account for account in accounts if account.bm_id == business_manager.id])
        for business_manager in list_business_managers(membership)
    ]

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base, UuidPrimaryKey

# ISO 4217's code for "no currency". An account has it until Meta has given its details.
UNKNOWN_CURRENCY = "XXX"
# Fewer consecutive failed syncs are not reported, because Meta's short outages are common.
REPORTED_FAILURE_COUNT = 3


class UnreadableReason(StrEnum):
    TOKEN_EXPIRED = "token_expired"
    TOKEN_INVALID = "token_invalid"
    APP_SECRET_INVALID = "app_secret_invalid"
    USER_CHECKPOINT = "user_checkpoint"
    PERMISSION_MISSING = "permission_missing"
    POLICY_BLOCK = "policy_block"
    ACCOUNT_DISABLED = "account_disabled"
    DISCONNECTED = "disconnected"
    VERSION_EXPIRED = "version_expired"


class FixerRole(StrEnum):
    """Who can make an account readable again."""

    ORGANIZATION_ADMIN = "organization_admin"
    META_BUSINESS_ADMIN = "meta_business_admin"
    SERVER_OPERATOR = "server_operator"


class AccountStatus(StrEnum):
    """The account's standing at Meta. It is independent of whether the account can be read."""

    ACTIVE = "active"
    DISABLED = "disabled"
    UNSETTLED = "unsettled"
    IN_REVIEW = "in_review"
    CLOSED = "closed"
    UNKNOWN = "unknown"


# Meta runs no ads of such an account, and refuses its edits.
RESTRICTED_STATUSES = (AccountStatus.DISABLED, AccountStatus.UNSETTLED, AccountStatus.IN_REVIEW, AccountStatus.CLOSED)


class SyncErrorCause(StrEnum):
    META_ERROR = "meta_error"
    # A timeout, a failed connection or a response that is not in the Graph API's format.
    NO_RESPONSE = "no_response"
    INTERNAL_ERROR = "internal_error"


@dataclass(frozen=True)
class SyncError:
    """The latest of the consecutive failed syncs that began at first_failed_at. code is Meta's error code."""

    cause: SyncErrorCause
    message: str
    code: int | None
    first_failed_at: datetime


class SyncedSource(Base):
    """Something that a background task reads from Meta at intervals."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    # None while the business manager is disconnected.
    next_sync_at: Mapped[datetime | None]
    # Stays true if the worker is killed, which makes the sync due again.
    is_sync_running: Mapped[bool] = mapped_column(default=False, server_default=false())
    last_sync_started_at: Mapped[datetime | None]
    # When the last complete sync started.
    last_synced_at: Mapped[datetime | None]
    # No sync starts before this time, because Meta's quota is used up or reserved for applies.
    sync_deferred_until: Mapped[datetime | None]
    # Why Meta refuses the reads until a person acts.
    unreadable_reason: Mapped[UnreadableReason | None]
    # Failed syncs since the last complete one. The next four columns are None while it is 0.
    sync_failure_count: Mapped[int] = mapped_column(default=0, server_default="0")
    sync_first_failed_at: Mapped[datetime | None]
    sync_error_cause: Mapped[SyncErrorCause | None]
    sync_error_code: Mapped[int | None]
    sync_error_message: Mapped[str | None]

    @property
    def sync_error(self) -> SyncError | None:
        """None before REPORTED_FAILURE_COUNT failures, unless Meta's refusal has made the source unreadable."""
        is_reported = self.sync_failure_count >= REPORTED_FAILURE_COUNT or self.unreadable_reason is not None
        if not is_reported or self.sync_error_cause is None or self.sync_first_failed_at is None:
            return None
        message = self.sync_error_message or ""
        return SyncError(self.sync_error_cause, message, self.sync_error_code, self.sync_first_failed_at)

    def reset_sync_failures(self) -> None:
        self.sync_failure_count = 0
        self.sync_first_failed_at = self.sync_error_cause = self.sync_error_code = self.sync_error_message = None


class BusinessManager(SyncedSource):
    __tablename__ = "business_managers"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    external_id: Mapped[str]
    name: Mapped[str]
    connected: Mapped[bool]
    app_id: Mapped[str]
    # Both are None after a disconnect.
    access_token_ciphertext: Mapped[bytes | None]
    app_secret_ciphertext: Mapped[bytes | None]
    token_expires_at: Mapped[datetime | None]


class AdAccount(SyncedSource):
    __tablename__ = "ad_accounts"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    bm_id: Mapped[UUID] = mapped_column(ForeignKey("business_managers.id", ondelete="CASCADE"), index=True)
    # With Meta's "act_" prefix.
    external_id: Mapped[str]
    name: Mapped[str]
    currency: Mapped[str]
    # Budget units per major unit. None for a currency that Meta's table does not list; its budgets are read-only.
    currency_offset: Mapped[int | None]
    timezone_name: Mapped[str]
    min_daily_budget_minor: Mapped[int | None]
    # Delivery stops when amount_spent_minor reaches the cap.
    spend_cap_minor: Mapped[int | None]
    amount_spent_minor: Mapped[int | None]
    # When the latest complete read of each list started.
    campaigns_listed_at: Mapped[datetime | None]
    ad_sets_listed_at: Mapped[datetime | None]
    ads_listed_at: Mapped[datetime | None]
    archived_campaigns_listed_at: Mapped[datetime | None]
    archived_ad_sets_listed_at: Mapped[datetime | None]
    archived_ads_listed_at: Mapped[datetime | None]
    readable: Mapped[bool] = mapped_column(default=True)
    fixer_hint: Mapped[FixerRole | None]
    unreadable_since: Mapped[datetime | None]
    account_status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE, server_default="active")
    # True from when new credentials are stored until a sync completes or has a sync_error.
    is_reimport_pending: Mapped[bool] = mapped_column(default=False, server_default=false())

    business_manager: Mapped[BusinessManager] = relationship()

    @property
    def is_restricted(self) -> bool:
        return self.account_status in RESTRICTED_STATUSES

    @property
    def is_editable(self) -> bool:
        """False if a change other than a pause can only fail. A pause is always tried."""
        return self.readable and not self.is_restricted

    @property
    def is_importing(self) -> bool:
        return self.is_reimport_pending or (self.readable and self.last_synced_at is None and self.sync_error is None)

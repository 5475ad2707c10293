from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base, UuidPrimaryKey

# ISO 4217's code for "no currency". An account has it until Meta has given its details.
UNKNOWN_CURRENCY = "XXX"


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
    # Why its ad accounts cannot be listed.
    unreadable_reason: Mapped[UnreadableReason | None]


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
    unreadable_reason: Mapped[UnreadableReason | None]
    fixer_hint: Mapped[FixerRole | None]
    unreadable_since: Mapped[datetime | None]
    account_status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.ACTIVE, server_default="active")

    business_manager: Mapped[BusinessManager] = relationship()

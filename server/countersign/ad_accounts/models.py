from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base, UuidPrimaryKey


class BusinessManager(Base):
    __tablename__ = "business_managers"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    name: Mapped[str]
    connected: Mapped[bool]
    app_id: Mapped[str]
    # Both are None after a disconnect.
    access_token_ciphertext: Mapped[bytes | None]
    app_secret_ciphertext: Mapped[bytes | None]
    token_expires_at: Mapped[datetime | None]


class AdAccount(Base):
    __tablename__ = "ad_accounts"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    bm_id: Mapped[UUID] = mapped_column(ForeignKey("business_managers.id", ondelete="CASCADE"), index=True)
    # With Meta's "act_" prefix.
    external_id: Mapped[str]
    name: Mapped[str]
    currency: Mapped[str]
    # Budget units per major unit. None for a currency that Meta's table does not list; its budgets are read-only.
    currency_offset: Mapped[int | None]
    timezone_name: Mapped[str]
    min_daily_budget_minor: Mapped[int | None]
    readable: Mapped[bool] = mapped_column(default=True)
    unreadable_reason: Mapped[str | None]
    fixer_hint: Mapped[str | None]

    business_manager: Mapped[BusinessManager] = relationship()

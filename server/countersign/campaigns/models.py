from datetime import datetime
from enum import StrEnum
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import Base, UuidPrimaryKey


class ObjectStatus(StrEnum):
    """The statuses that Meta documents. The columns are text, so that a new value does not fail a sync."""

    ACTIVE = "ACTIVE"
    PAUSED = "PAUSED"
    ARCHIVED = "ARCHIVED"
    DELETED = "DELETED"


ADS_MANAGER_URL = "https://adsmanager.facebook.com/adsmanager/manage/campaigns"
EDITABLE_STATUSES = (ObjectStatus.ACTIVE, ObjectStatus.PAUSED)


class CachedObject(Base):
    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), index=True)
    external_id: Mapped[str]
    name: Mapped[str]
    status: Mapped[str]
    effective_status: Mapped[str]
    # When the read that gave these values started. Only a later read may replace them.
    synced_at: Mapped[datetime]


class BudgetedObject(CachedObject):
    __abstract__ = True

    daily_budget_minor: Mapped[int | None]
    lifetime_budget_minor: Mapped[int | None]
    start_at: Mapped[datetime | None]
    platform_updated_at: Mapped[datetime]

    @property
    def updated_at(self) -> datetime:
        """The name that meta_api uses, so that a cached row and a read from Meta can be compared by attribute."""
        return self.platform_updated_at


class Campaign(BudgetedObject):
    __tablename__ = "campaigns"
    __table_args__ = (
        UniqueConstraint("org_id", "external_id"),
        Index("ix_campaigns_name", "org_id", text("lower(name)"), "id"),
        Index("ix_campaigns_account_name", "ad_account_id", text("lower(name)"), "id"),
        Index("ix_campaigns_search", "name", postgresql_using="gin", postgresql_ops={"name": "gin_trgm_ops"}),
        Index("ix_campaigns_status", "status", "id"),
    )

    objective: Mapped[str | None]
    # Identifies the legacy Advantage+ campaigns, which Meta no longer lets anyone edit.
    smart_promotion_type: Mapped[str | None]
    # 0 also if the ad sets own the budget.
    budget_remaining_minor: Mapped[int | None]
    spend_cap_minor: Mapped[int | None]
    stop_at: Mapped[datetime | None]

    account: Mapped[AdAccount] = relationship()
    ad_sets: Mapped[list["AdSet"]] = relationship(order_by="AdSet.name", viewonly=True)


class AdSet(BudgetedObject):
    __tablename__ = "ad_sets"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), index=True)
    end_at: Mapped[datetime | None]


class Ad(CachedObject):
    __tablename__ = "ads"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), index=True)
    ad_set_id: Mapped[UUID] = mapped_column(ForeignKey("ad_sets.id", ondelete="CASCADE"), index=True)
    # Meta's explanation of a rejection or delivery issue, one reason per line.
    review_feedback: Mapped[str | None]


def build_ads_manager_url(account: AdAccount, campaign_external_id: str | None) -> str:
    query = {"act": account.external_id.removeprefix("act_")}
    if campaign_external_id:
        query["selected_campaign_ids"] = campaign_external_id
    return f"{ADS_MANAGER_URL}?{urlencode(query)}"

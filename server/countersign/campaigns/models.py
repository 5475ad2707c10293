from datetime import datetime
from enum import StrEnum
from typing import ClassVar, Protocol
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
# The effective statuses that a routine sync does not list.
UNLISTED_STATUSES = (ObjectStatus.ARCHIVED, ObjectStatus.DELETED)


class ReadIssue(StrEnum):
    """Why the latest list did not confirm a cached row."""

    OMITTED = "omitted"
    UNREADABLE = "unreadable"


class CachedObject(Base):
    __abstract__ = True

    # The columns of AdAccount that say when the lists of this type of object were read.
    list_time_name: ClassVar[str]
    archive_time_name: ClassVar[str]

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), index=True)
    external_id: Mapped[str]
    name: Mapped[str]
    status: Mapped[str]
    effective_status: Mapped[str]
    # When the read that wrote this row started. A list writes no unchanged row, so see get_read_time.
    synced_at: Mapped[datetime]
    read_issue: Mapped[ReadIssue | None]

    def get_read_time(self, account: AdAccount) -> datetime:
        return compute_read_time(self, getattr(account, self.list_time_name))


class ReadState(Protocol):
    @property
    def synced_at(self) -> datetime: ...
    @property
    def effective_status(self) -> str: ...
    @property
    def read_issue(self) -> ReadIssue | None: ...


def compute_read_time(row: ReadState, listed_at: datetime | None) -> datetime:
    """Return the start of the latest read known to have shown the row's values. Only a later read may replace them.

    listed_at is the start of the latest complete list of the account's current objects of that type.
    """
    is_listed = row.read_issue is None and row.effective_status not in UNLISTED_STATUSES
    return max(row.synced_at, listed_at) if listed_at and is_listed else row.synced_at


class BudgetedObject(CachedObject):
    __abstract__ = True

    daily_budget_minor: Mapped[int | None]
    lifetime_budget_minor: Mapped[int | None]
    start_at: Mapped[datetime | None]
    platform_updated_at: Mapped[datetime]
    # A budget edit does not advance platform_updated_at. The read that first showed it is the latest time it can have.
    budget_edit_seen_at: Mapped[datetime | None]

    @property
    def updated_at(self) -> datetime:
        """The name that meta_api uses, so that a cached row and a read from Meta can be compared by attribute."""
        return self.platform_updated_at


class Campaign(BudgetedObject):
    __tablename__ = "campaigns"
    list_time_name, archive_time_name = "campaigns_listed_at", "archived_campaigns_listed_at"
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

    @property
    def read_at(self) -> datetime:
        return self.get_read_time(self.account)


class AdSet(BudgetedObject):
    __tablename__ = "ad_sets"
    list_time_name, archive_time_name = "ad_sets_listed_at", "archived_ad_sets_listed_at"
    __table_args__ = (UniqueConstraint("org_id", "external_id"),)

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), index=True)
    end_at: Mapped[datetime | None]


class Ad(CachedObject):
    __tablename__ = "ads"
    list_time_name, archive_time_name = "ads_listed_at", "archived_ads_listed_at"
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

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.auth.models import User
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import Base, JsonObject, UuidPrimaryKey
from countersign.proposals.models import Proposal

# Queries use this predicate verbatim to match the partial index.
IS_UNACKNOWLEDGED = text("acknowledged_at IS NULL")


class ChangeKind(StrEnum):
    """Each value but CREATION names the changed column."""

    STATUS = "status"
    DAILY_BUDGET = "daily_budget_minor"
    LIFETIME_BUDGET = "lifetime_budget_minor"
    CREATION = "creation"


class ValueChange(Base):
    """A change of one value of a campaign or an ad set, or a new campaign."""

    __abstract__ = True

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"))
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    ad_set_id: Mapped[UUID | None] = mapped_column(ForeignKey("ad_sets.id", ondelete="CASCADE"))
    kind: Mapped[ChangeKind]
    # Each is {kind: value}. A creation has an empty before, and its status and budgets in after.
    before: Mapped[JsonObject]
    after: Mapped[JsonObject]
    # When the first read that showed after started.
    read_at: Mapped[datetime]


class ObservedChange(ValueChange):
    """Triggers on campaigns and ad_sets insert a row whenever any read changes the cache.

    Detection sets proposal_id if a write explains the change, and otherwise deletes the row.
    """

    __tablename__ = "observed_changes"
    __table_args__ = (Index(None, "ad_account_id", "proposal_id"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # When the last read that showed before started.
    previous_read_at: Mapped[datetime]
    # The latest write_started_at of the campaign's proposals when the row was inserted.
    last_write_started_at: Mapped[datetime | None]
    proposal_id: Mapped[UUID | None] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), unique=True)

    campaign: Mapped[Campaign] = relationship()
    ad_set: Mapped[AdSet | None] = relationship()


class ExternalChange(ValueChange):
    __tablename__ = "external_changes"
    __table_args__ = (
        Index("ix_external_changes_open", "org_id", "changed_at", "id", postgresql_where=IS_UNACKNOWLEDGED),
        Index(None, "org_id", "changed_at", "id"),
        Index(None, "ad_account_id", "changed_at"),
        Index(None, "campaign_id", "changed_at"),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    # The time in Meta's activity log if is_time_exact, otherwise read_at.
    changed_at: Mapped[datetime]
    is_time_exact: Mapped[bool]
    actor_name: Mapped[str | None]
    acknowledged_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    acknowledged_at: Mapped[datetime | None]

    account: Mapped[AdAccount] = relationship()
    campaign: Mapped[Campaign] = relationship()
    ad_set: Mapped[AdSet | None] = relationship()
    acknowledged_by: Mapped[User | None] = relationship()


class RevertLink(Base):
    """Links a proposal to the applied proposal or the external change that it reverts."""

    __tablename__ = "revert_links"
    __table_args__ = (
        CheckConstraint("(reverted_proposal_id IS NULL) <> (external_change_id IS NULL)", name="one_original"),
    )

    proposal_id: Mapped[UUID] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), primary_key=True)
    reverted_proposal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("proposals.id", ondelete="CASCADE"), index=True
    )
    external_change_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("external_changes.id", ondelete="CASCADE"), index=True
    )

    proposal: Mapped[Proposal] = relationship(foreign_keys=[proposal_id])
    reverted_proposal: Mapped[Proposal | None] = relationship(foreign_keys=[reverted_proposal_id])
    external_change: Mapped[ExternalChange | None] = relationship()


class MonthlyBudget(Base):
    """An account's budget with its stored projection, so that Today reads no campaigns. Amounts are in major units."""

    __tablename__ = "monthly_budgets"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"), index=True)
    amount: Mapped[Decimal]

    first_day: Mapped[date]
    last_day: Mapped[date]
    # All three are None while days of the month are not imported.
    spend: Mapped[Decimal | None]
    spend_read_at: Mapped[datetime | None]
    projected_spend: Mapped[Decimal | None]
    # The sort key: projected_spend / amount, or 0.
    projected_ratio: Mapped[float] = mapped_column(Double)
    computed_at: Mapped[datetime]
    # The end of last_day.
    expires_at: Mapped[datetime]

    account: Mapped[AdAccount] = relationship()

    @property
    def is_overrun(self) -> bool:
        return self.projected_spend is not None and self.projected_spend > self.amount

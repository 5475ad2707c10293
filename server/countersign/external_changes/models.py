from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.auth.models import User, UserReference, find_reference_at
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import Base, UuidPrimaryKey
from countersign.proposals.models import Proposal
from countersign.proposals.observed_changes import ValueChange

# Queries use this predicate verbatim to match the partial index.
IS_UNACKNOWLEDGED = text("acknowledged_at IS NULL")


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

    @property
    def acknowledged_by_reference(self) -> UserReference | None:
        return find_reference_at(self.acknowledged_by, self.acknowledged_at)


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

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.auth.models import User, UserReference, find_reference_at
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import Base, JsonObject, UuidPrimaryKey
from countersign.core.runtime import get_now


class ProposalType(StrEnum):
    PAUSE = "pause"
    RESUME = "resume"
    SET_DAILY_BUDGET = "set_daily_budget"
    CAMPAIGN_PLAN = "campaign_plan"


# The types that change an existing ad object. Each has a ChangeDefinition.
CHANGE_TYPES = tuple(member for member in ProposalType if member is not ProposalType.CAMPAIGN_PLAN)


class ProposalSource(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ProposalState(StrEnum):
    WAITING = "waiting"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    APPLYING = "applying"
    APPLIED = "applied"
    FAILED = "failed"
    EXPIRED = "expired"
    OUT_OF_DATE = "out_of_date"


class ProposalEvent(StrEnum):
    CREATED = "created"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    # The proposal is waiting again.
    APPROVAL_REVOKED = "approval_revoked"
    ASSISTANT_APPLY_ALLOWED = "assistant_apply_allowed"
    APPLYING = "applying"
    WRITE_STARTED = "write_started"
    # An attempt ended without a write, and the proposal is approved again.
    RELEASED = "released"
    APPLIED = "applied"
    FAILED = "failed"
    EXPIRED = "expired"
    OUT_OF_DATE = "out_of_date"
    LINKED_AS_REVERT = "linked_as_revert"

    @property
    def audit_kind(self) -> str:
        return f"proposal.{self}"


class FailureCode(StrEnum):
    PLATFORM_ERROR = "platform_error"
    OUTCOME_UNKNOWN = "outcome_unknown"
    # Meta refused a plan's creative, because the Meta app is in development mode.
    APP_NOT_PUBLISHED = "app_not_published"
    # A plan's attempt ended between two of its steps.
    WRITES_STOPPED = "writes_stopped"
    ACCESS_LOST = "access_lost"
    TIMED_OUT = "timed_out"


OPEN_STATES = (ProposalState.WAITING, ProposalState.APPROVED)
# Queries use these predicates verbatim: the planner cannot match a partial index against bound parameters.
IS_OPEN = text("state IN ('waiting', 'approved')")
IS_DECIDED = text("state NOT IN ('waiting', 'approved')")
IS_APPLYING = text("state = 'applying'")


class Proposal(Base):
    """A trigger makes the target, the change, the baseline, the proposer and the expiry immutable."""

    __tablename__ = "proposals"
    __table_args__ = (
        Index("ix_proposals_open", "org_id", "state", "expires_at", "id", postgresql_where=IS_OPEN),
        Index("ix_proposals_open_expiry", "expires_at", postgresql_where=IS_OPEN),
        Index("ix_proposals_decided", "org_id", "state_changed_at", "id", postgresql_where=IS_DECIDED),
        Index("ix_proposals_campaign", "campaign_id", "state_changed_at"),
        Index("ix_proposals_account", "ad_account_id", "state_changed_at", "id", postgresql_where=IS_DECIDED),
        Index("ix_proposals_type", "org_id", "type", "state_changed_at", "id", postgresql_where=IS_DECIDED),
        Index(
            "ix_proposals_proposer",
            "org_id",
            "proposed_by_id",
            "state_changed_at",
            "id",
            postgresql_include=["ad_account_id"],
        ),
        Index(
            "ix_proposals_search", "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}
        ),
        Index("ix_proposals_applying_campaign", "campaign_external_id", postgresql_where=IS_APPLYING),
        Index(
            "ix_proposals_campaign_writes",
            "campaign_external_id",
            "write_started_at",
            postgresql_where=text("write_started_at IS NOT NULL"),
        ),
        CheckConstraint("(type = 'campaign_plan') = (campaign_id IS NULL)", name="campaign_unless_plan"),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"))
    # Both are None for a plan, also after it is applied.
    campaign_id: Mapped[UUID | None] = mapped_column(ForeignKey("campaigns.id"))
    campaign_external_id: Mapped[str | None]
    ad_set_id: Mapped[UUID | None] = mapped_column(ForeignKey("ad_sets.id"))

    type: Mapped[ProposalType]
    # Each has the field_names of the type's ChangeDefinition. A plan has an empty before and its fields in after.
    before: Mapped[JsonObject]
    after: Mapped[JsonObject]
    reason: Mapped[str]
    # The reason, and a plan's campaign name.
    search_text: Mapped[str] = mapped_column(
        Computed("reason || ' ' || coalesce(after ->> 'name', '')", persisted=True), deferred=True
    )
    proposed_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    source: Mapped[ProposalSource]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]

    # Empty for a plan.
    baseline: Mapped[JsonObject]
    baseline_read_at: Mapped[datetime]
    baseline_differences: Mapped[list[JsonObject]] = mapped_column(default=list)

    state: Mapped[ProposalState]
    state_changed_at: Mapped[datetime]
    decided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
    decision_note: Mapped[str | None]

    applied_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Changes with each move to applying, so that a stalled process cannot continue an attempt that was released.
    apply_attempt_id: Mapped[UUID | None]
    # Set once, by the only process that may send the write.
    write_started_at: Mapped[datetime | None]
    applied_at: Mapped[datetime | None]
    assistant_apply_allowed: Mapped[bool] = mapped_column(default=False, server_default=text("false"))
    failure_code: Mapped[FailureCode | None]
    failure_message: Mapped[str | None]

    account: Mapped[AdAccount] = relationship()
    campaign: Mapped[Campaign | None] = relationship()
    ad_set: Mapped[AdSet | None] = relationship()
    proposed_by: Mapped[User] = relationship(foreign_keys=[proposed_by_id])
    decided_by: Mapped[User | None] = relationship(foreign_keys=[decided_by_id])
    applied_by: Mapped[User | None] = relationship(foreign_keys=[applied_by_id])

    @property
    def campaign_name(self) -> str:
        """The name of the changed campaign, or of the campaign that a plan creates."""
        return self.campaign.name if self.campaign else str(self.after["name"])

    @property
    def proposed_by_reference(self) -> UserReference:
        return self.proposed_by.get_reference_at(self.created_at)

    @property
    def decided_by_reference(self) -> UserReference | None:
        return find_reference_at(self.decided_by, self.decided_at)

    @property
    def applied_by_reference(self) -> UserReference | None:
        return find_reference_at(self.applied_by, self.write_started_at or self.state_changed_at)

    @property
    def is_past_expiry(self) -> bool:
        return get_now() > self.expires_at

    @property
    def expires_in_hours(self) -> int:
        return (self.expires_at - self.created_at) // timedelta(hours=1)


class ProposalApproval(Base):
    __tablename__ = "proposal_approvals"

    id: Mapped[UuidPrimaryKey]
    proposal_id: Mapped[UUID] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), index=True)
    approver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    approved_at: Mapped[datetime]
    # Never cleared: an approver who regains access must approve again.
    revoked_at: Mapped[datetime | None]

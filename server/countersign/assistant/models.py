from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, ForeignKeyConstraint, Identity, Index, exists, false, text, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import Base, JsonObject, UuidPrimaryKey
from countersign.organizations.models import Membership
from countersign.proposals.models import Proposal, ProposalType


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageState(StrEnum):
    QUEUED = "queued"
    STREAMING = "streaming"
    COMPLETE = "complete"
    FAILED = "failed"
    CANCELLED = "cancelled"


class ReplyFailure(StrEnum):
    """Includes every ModelErrorKind."""

    PROVIDER_BUSY = "provider_busy"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    PROVIDER_REFUSED = "provider_refused"
    TIMED_OUT = "timed_out"
    TOO_LONG = "too_long"
    STEP_LIMIT = "step_limit"
    EMPTY = "empty"
    INTERRUPTED = "interrupted"
    ACCESS_CHANGED = "access_changed"


class ReplyActivity(StrEnum):
    """What the running tool looks up or prepares."""

    ACCOUNTS = "accounts"
    PERFORMANCE = "performance"
    CAMPAIGNS = "campaigns"
    FINDINGS = "findings"
    PROPOSALS = "proposals"
    IMPACT = "impact"
    DRAFT = "draft"


class ReplyNotice(StrEnum):
    """A refused tool call, which the app reports whatever the model's text claims."""

    ACTION_UNAVAILABLE = "action_unavailable"
    LOOKUP_REFUSED = "lookup_refused"
    DRAFT_REFUSED = "draft_refused"


# Queries use this predicate verbatim, so that the planner matches the partial index.
IS_UNFINISHED = text("chat_messages.state IN ('queued', 'streaming')")


class AssistantConsent(Base):
    __tablename__ = "assistant_consents"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    provider_name: Mapped[str]
    granted_at: Mapped[datetime]


class ChatMessage(Base):
    """Each membership has one chat, which is deleted with it."""

    __tablename__ = "chat_messages"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "user_id"], ["memberships.org_id", "memberships.user_id"], ondelete="CASCADE"),
        Index("ix_chat_messages_chat", "org_id", "user_id", "sequence_number"),
        Index("uq_chat_messages_unfinished", "user_id", "org_id", unique=True, postgresql_where=IS_UNFINISHED),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    org_id: Mapped[UUID]
    user_id: Mapped[UUID]
    role: Mapped[MessageRole]
    text: Mapped[str] = mapped_column(default="")
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"), index=True)
    locale: Mapped[str]
    state: Mapped[MessageState]
    # Membership.account_ids when the message was written. Its text can concern any of these accounts.
    account_ids: Mapped[list[UUID] | None]
    created_at: Mapped[datetime]

    # The remaining columns concern replies.
    # Changes with each retry, so that the task of an earlier attempt cannot write.
    attempt_id: Mapped[UUID | None]
    # Increases with each update, so that the app can order socket events and responses.
    revision: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]
    activity: Mapped[ReplyActivity | None]
    failure: Mapped[ReplyFailure | None]
    notices: Mapped[list[str]] = mapped_column(default=list)


class Draft(Base):
    """A suggestion. Sending it creates the proposal with the same id, so it is sent at most once."""

    __tablename__ = "assistant_drafts"

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    message_id: Mapped[UUID] = mapped_column(ForeignKey("chat_messages.id", ondelete="CASCADE"), index=True)
    org_id: Mapped[UUID]
    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), index=True)
    campaign_id: Mapped[UUID | None] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), index=True)
    ad_set_id: Mapped[UUID | None] = mapped_column(ForeignKey("ad_sets.id", ondelete="CASCADE"), index=True)
    type: Mapped[ProposalType]
    # As in Proposal.
    before: Mapped[JsonObject]
    after: Mapped[JsonObject]
    reason: Mapped[str]
    # A later reply revised the draft, which can no longer be sent.
    is_replaced: Mapped[bool] = mapped_column(server_default=false())

    proposal: Mapped[Proposal | None] = relationship(primaryjoin="foreign(Draft.id) == Proposal.id", viewonly=True)
    account: Mapped[AdAccount] = relationship()
    campaign: Mapped[Campaign | None] = relationship()
    ad_set: Mapped[AdSet | None] = relationship()


# Model text cannot be attributed to one ad account, so a message needs every account that its user had then.
HAS_UNCHANGED_ACCESS = exists().where(
    Membership.org_id == ChatMessage.org_id,
    Membership.user_id == ChatMessage.user_id,
    Membership.account_ids.is_not_distinct_from(ChatMessage.account_ids),
)


def build_readable_filter(account_ids: list[UUID] | None) -> ColumnElement[bool]:
    """Match the messages that were written with access to account_ids at most. None means every account."""
    return true() if account_ids is None else ChatMessage.account_ids.contained_by(account_ids)

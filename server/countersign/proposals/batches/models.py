from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base, UuidPrimaryKey
from countersign.proposals.models import Proposal


class BatchAction(StrEnum):
    APPROVE = "approve"
    APPLY = "apply"


class ItemStatus(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    # The attempt left the proposal in applying. Its later state decides the result.
    UNCONFIRMED = "unconfirmed"
    # The proposal is failed, and has the details.
    FAILED = "failed"
    # Nothing was approved or sent. refusal_code has the cause.
    REFUSED = "refused"


class WaitReason(StrEnum):
    QUOTA = "quota"
    CAMPAIGN_BUSY = "campaign_busy"
    EDIT_INTERVAL = "edit_interval"
    # The item adds spend to a campaign whose pause in this batch is not applied yet.
    PENDING_PAUSE = "pending_pause"


MAX_DURATION = timedelta(minutes=30)
UNFINISHED_STATUSES = (ItemStatus.PENDING, ItemStatus.RUNNING)
# The refusal codes that no ApiError has.
INTERRUPTED_CODE = "interrupted"
TIMED_OUT_CODE = "batch_timed_out"
SKIPPED_CODE = "batch_item_skipped"
PAUSE_NOT_APPLIED_CODE = "pause_not_applied"
IS_UNFINISHED = text("finished_at IS NULL")


class Batch(Base):
    __tablename__ = "batches"
    __table_args__ = (
        Index("ix_batches_requester", "org_id", "requested_by_id", "created_at"),
        Index("ix_batches_unfinished", "created_at", postgresql_where=IS_UNFINISHED),
    )

    # Chosen by the client, so that a repeated request finds this row.
    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    requested_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[BatchAction]
    created_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    items: Mapped[list["BatchItem"]] = relationship(order_by="BatchItem.position", viewonly=True)

    @property
    def deadline(self) -> datetime:
        """No item is attempted after this time."""
        return self.created_at + MAX_DURATION


class BatchItem(Base):
    __tablename__ = "batch_items"

    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id", ondelete="CASCADE"), primary_key=True)
    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey("proposals.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]
    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.PENDING)
    refusal_code: Mapped[str | None]
    # Both are set while a pending item is deferred.
    wait_reason: Mapped[WaitReason | None]
    wait_until: Mapped[datetime | None]

    proposal: Mapped[Proposal] = relationship()

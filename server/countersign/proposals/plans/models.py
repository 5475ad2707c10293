from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.core.database import Base, JsonObject
from countersign.images.models import Image
from countersign.proposals.models import Proposal


class StepKind(StrEnum):
    IMAGE = "image"
    CREATIVE = "creative"
    CAMPAIGN = "campaign"
    AD_SET = "ad_set"
    AD = "ad"


class PlanStep(Base):
    """One create request of a plan. A trigger makes the columns up to image_id immutable."""

    __tablename__ = "plan_steps"
    __table_args__ = (
        Index("uq_plan_steps_campaign", "external_id", unique=True, postgresql_where=text("kind = 'campaign'")),
    )

    proposal_id: Mapped[UUID] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[StepKind]
    # An index into the plan's ads; for an image, of the first ad that uses it. 0 for the campaign and the ad set.
    ad_index: Mapped[int]
    # Deferred, so that the deletion of an organization can cascade to images and proposals in any order.
    image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", deferrable=True, initially="DEFERRED"), index=True
    )

    # Set once, by the only process that may send the request.
    write_started_at: Mapped[datetime | None]
    # Meta's id of the created object, or the hash of the uploaded image.
    external_id: Mapped[str | None]
    # True if the request is known to have created nothing.
    is_refused: Mapped[bool] = mapped_column(default=False)

    proposal: Mapped[Proposal] = relationship()
    image: Mapped[Image | None] = relationship()


class CachedPlanOptions(Base):
    """The latest read of an ad account's PlanOptions, shared by all processes."""

    __tablename__ = "cached_plan_options"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    options: Mapped[JsonObject]
    read_at: Mapped[datetime]

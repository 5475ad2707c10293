from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base
from countersign.metrics.models import TotalColumns
from countersign.proposals.models import Proposal

HORIZON_HOURS = (24, 72)

# A plan has no campaign, and so no impact checks. Queries use this predicate verbatim to match the partial indexes.
IS_APPLIED_CHANGE = text("proposals.applied_at IS NOT NULL AND proposals.campaign_id IS NOT NULL")
Index("ix_proposals_applied_change", Proposal.applied_at, postgresql_where=IS_APPLIED_CHANGE)
Index(
    "ix_proposals_campaign_applied_change",
    Proposal.campaign_id,
    Proposal.applied_at,
    postgresql_where=IS_APPLIED_CHANGE,
)
Index("ix_proposals_account_applied_change", Proposal.ad_account_id, postgresql_where=IS_APPLIED_CHANGE)


class ApplyTotals(TotalColumns):
    """The campaign's running totals on the account-local day of an apply, as read near the apply."""

    __tablename__ = "apply_totals"

    proposal_id: Mapped[UUID] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date]
    read_at: Mapped[datetime]


class ImpactMethod(StrEnum):
    RUNNING_TOTALS = "running_totals"
    WHOLE_DAYS = "whole_days"


class ImpactCheck(Base):
    """Written once. A check without a row is pending. Amounts are in major units, and None if a day is missing."""

    __tablename__ = "impact_checks"

    proposal_id: Mapped[UUID] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), primary_key=True)
    horizon_hours: Mapped[int] = mapped_column(primary_key=True)
    method: Mapped[ImpactMethod]
    spend_after: Mapped[Decimal | None]
    roas_after: Mapped[Decimal | None]
    spend_baseline: Mapped[Decimal | None]
    roas_baseline: Mapped[Decimal | None]
    computed_at: Mapped[datetime]

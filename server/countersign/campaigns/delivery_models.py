"""The stored delivery of each campaign, by which lists are filtered. metrics.deliveries keeps it current."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, insert, select, text
from sqlalchemy.orm import Mapped, mapped_column

from countersign.campaigns.delivery import Delivery
from countersign.campaigns.models import Campaign
from countersign.core.database import Base, build_id_filter, db


class CampaignDelivery(Base):
    """Not columns of Campaign, because a refresh must not lock a row that an apply or a sync writes."""

    __tablename__ = "campaign_deliveries"
    __table_args__ = (
        Index(None, "org_id", "delivery", "campaign_id"),
        Index(None, "org_id", "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True)
    org_id: Mapped[UUID]
    ad_account_id: Mapped[UUID]
    delivery: Mapped[Delivery]
    # The next start or end in the schedules of the campaign and its ad sets.
    expires_at: Mapped[datetime | None]


class StaleDelivery(Base):
    """A campaign whose rows changed after its CampaignDelivery was computed.

    A campaign can have several, so that inserting one never waits for another transaction.
    """

    __tablename__ = "stale_deliveries"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), index=True)
    org_id: Mapped[UUID] = mapped_column(index=True)
    ad_account_id: Mapped[UUID]


def mark_deliveries_stale(campaign_ids: Collection[UUID]) -> None:
    """Call it in the transaction that inserts or changes the campaigns, their ad sets or their ads."""
    if campaign_ids:
        rows = select(Campaign.id, Campaign.org_id, Campaign.ad_account_id).where(
            build_id_filter(Campaign.id, list(set(campaign_ids)))
        )
        db.session.execute(insert(StaleDelivery).from_select(["campaign_id", "org_id", "ad_account_id"], rows))

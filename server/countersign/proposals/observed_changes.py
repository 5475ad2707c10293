"""Every change of a campaign or ad set that a read from Meta showed. Detection later looks for its write."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy
from sqlalchemy import ForeignKey, Identity, Index, func, select
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import CacheUpdate
from countersign.campaigns.models import AdSet, Campaign, ObjectStatus
from countersign.core.database import Base, JsonObject, build_id_filter, db
from countersign.proposals.models import Proposal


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
    """Detection sets proposal_id if a write explains the change, and otherwise deletes the row."""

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


def record_observed_changes(account: AdAccount, updates: Sequence[CacheUpdate], read_at: datetime) -> None:
    """Add the changes in updates to the caller's transaction."""
    last_write_times = map_last_write_times([update.campaign_id for update in updates if update.before])
    for update in updates:
        # A campaign that only an insights row names is cached as DELETED, so leaving that status is its creation.
        if update.before is not None and update.before["status"] != ObjectStatus.DELETED:
            record_value_changes(account, update, update.before, read_at, last_write_times.get(update.campaign_id))
            record_budget_edit(update, update.before, read_at)
        elif update.ad_set_id is None and update.after["status"] != ObjectStatus.DELETED:
            record_creation(account, update, read_at)


def map_last_write_times(campaign_ids: Sequence[UUID]) -> dict[UUID | None, datetime | None]:
    if not campaign_ids:
        return {}
    statement = select(Proposal.campaign_id, func.max(Proposal.write_started_at)).group_by(Proposal.campaign_id)
    return dict(db.session.execute(statement.where(build_id_filter(Proposal.campaign_id, campaign_ids))).all())


def record_value_changes(
    account: AdAccount,
    update: CacheUpdate,
    before: JsonObject,
    read_at: datetime,
    last_write_started_at: datetime | None,
) -> None:
    db.session.add_all(
        ObservedChange(
            ad_account_id=account.id,
            campaign_id=update.campaign_id,
            ad_set_id=update.ad_set_id,
            kind=ChangeKind(name),
            before={name: before[name]},
            after={name: value},
            previous_read_at=update.previous_read_at,
            read_at=read_at,
            last_write_started_at=last_write_started_at,
        )
        for name, value in update.after.items()
        if value != before[name]
    )


def record_budget_edit(update: CacheUpdate, before: JsonObject, read_at: datetime) -> None:
    if any(update.after[kind] != before[kind] for kind in (ChangeKind.DAILY_BUDGET, ChangeKind.LIFETIME_BUDGET)):
        model = AdSet if update.ad_set_id else Campaign
        statement = sqlalchemy.update(model).filter_by(id=update.ad_set_id or update.campaign_id)
        db.session.execute(statement.values(budget_edit_seen_at=read_at))


def record_creation(account: AdAccount, update: CacheUpdate, read_at: datetime) -> None:
    """A campaign is new only if the list that contains it has been read before."""
    is_archived = update.after["status"] == ObjectStatus.ARCHIVED
    listed_at = account.archived_campaigns_listed_at if is_archived else account.campaigns_listed_at
    if listed_at is not None:
        db.session.add(
            ObservedChange(
                ad_account_id=account.id,
                campaign_id=update.campaign_id,
                kind=ChangeKind.CREATION,
                before={},
                after=update.after,
                previous_read_at=listed_at,
                read_at=read_at,
            )
        )

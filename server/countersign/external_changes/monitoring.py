"""When an ad account was read often enough for its external changes to be detected."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, db
from countersign.core.runtime import get_now

# Longer than a wait for Meta's hourly quota, followed by the regular interval.
MAX_READ_GAP = timedelta(hours=2)


class MonitoredPeriod(Base):
    """A series of complete reads of an account's campaigns and ad sets, at most MAX_READ_GAP apart."""

    __tablename__ = "monitored_periods"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    started_at: Mapped[datetime] = mapped_column(primary_key=True)
    ended_at: Mapped[datetime]


def record_monitored_read(ad_account_id: UUID) -> None:
    """Extend the latest period to now, or start one. The caller holds the account's sync lock, and commits."""
    now = get_now()
    statement = select(MonitoredPeriod).filter_by(ad_account_id=ad_account_id)
    period = db.session.scalar(statement.order_by(MonitoredPeriod.started_at.desc()).limit(1))
    if period and now - period.ended_at <= MAX_READ_GAP:
        period.ended_at = now
    else:
        db.session.add(MonitoredPeriod(ad_account_id=ad_account_id, started_at=now, ended_at=now))


def list_monitored_periods(ad_account_id: UUID, since: datetime, before: datetime) -> Sequence[MonitoredPeriod]:
    statement = select(MonitoredPeriod).filter_by(ad_account_id=ad_account_id)
    return db.session.scalars(
        statement.where(MonitoredPeriod.ended_at >= since, MonitoredPeriod.started_at < before)
    ).all()

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Date, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, JsonObject
from countersign.meta_api.insight_rows import InsightLevel


class DayWindow(StrEnum):
    """The windows are read separately, so that a long import of older days does not delay the recent ones."""

    # Today and the 7 days before it.
    RECENT = "recent"
    OLDER = "older"


class InsightRead(Base):
    """The progress of reading one window at one level. A read can last for several syncs."""

    __tablename__ = "insight_reads"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    level: Mapped[InsightLevel] = mapped_column(primary_key=True)
    day_window: Mapped[DayWindow] = mapped_column(primary_key=True)
    # The days that are not stored yet, latest first. Empty between reads.
    pending_days: Mapped[list[date]] = mapped_column(ARRAY(Date))
    # A serialized RangeProgress, while the first of pending_days are partly read. No screen shows these rows.
    range_progress: Mapped[JsonObject | None]
    # When the last read stored its last day.
    finished_at: Mapped[datetime | None]


class InsightLimits(Base):
    """The largest requests that Meta answers for an account at one level."""

    __tablename__ = "insight_limits"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    level: Mapped[InsightLevel] = mapped_column(primary_key=True)
    page_size: Mapped[int]
    day_count: Mapped[int]
    uses_reports: Mapped[bool]
    # When the default limits are tried again. None while they are in use.
    expires_at: Mapped[datetime | None]

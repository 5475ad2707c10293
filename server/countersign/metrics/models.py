from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Computed, Double, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from countersign.campaigns.delivery import Delivery
from countersign.campaigns.models import Campaign
from countersign.core.database import Base
from countersign.metrics.definitions import MONEY_METRICS, RATIOS, SORT_METRICS, TOTAL_NAMES, Metric, Totals
from countersign.metrics.periods import Period


class TotalColumns(Base):
    """One column per additive metric."""

    __abstract__ = True

    spend: Mapped[Decimal] = mapped_column(server_default="0")
    purchases: Mapped[int] = mapped_column(server_default="0")
    purchase_value: Mapped[Decimal] = mapped_column(server_default="0")
    impressions: Mapped[int] = mapped_column(server_default="0")
    clicks: Mapped[int] = mapped_column(server_default="0")

    @property
    def totals(self) -> Totals:
        return Totals(*[getattr(self, name) for name in TOTAL_NAMES])

    def assign_totals(self, totals: Totals) -> None:
        for name in TOTAL_NAMES:
            setattr(self, name, getattr(totals, name))


class CampaignDayMetrics(TotalColumns):
    """The sum of a campaign's ad sets. No row means no delivery if the day has an AccountDayMetrics row."""

    __tablename__ = "campaign_day_metrics"
    __table_args__ = (Index(None, "ad_account_id", "day"),)

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    ad_account_id: Mapped[UUID]
    link_clicks: Mapped[int] = mapped_column(server_default="0")


class ObjectDayMetrics(TotalColumns):
    """Meta's row for an ad set or ad and a day. It has Meta's id, because a deleted object may never be cached."""

    __abstract__ = True

    ad_account_id: Mapped[UUID] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    link_clicks: Mapped[int] = mapped_column(server_default="0")
    # A value of ResultType or Meta's own indicator; None if it is unknown. Counts of different types are never added.
    result_type: Mapped[str | None]
    result_count: Mapped[int] = mapped_column(server_default="0")


class AdSetDayMetrics(ObjectDayMetrics):
    __tablename__ = "ad_set_day_metrics"
    __table_args__ = (Index(None, "campaign_id", "day"),)


class AdDayMetrics(ObjectDayMetrics):
    __tablename__ = "ad_day_metrics"
    __table_args__ = (Index(None, "campaign_id", "day"),)


class RowFormat(StrEnum):
    """On a day in a legacy format, campaign rows are Meta's own, and ad set and ad rows have only spend."""

    CURRENT = "current"
    # Stored by release 0.1.0, and due to be read again.
    LEGACY = "legacy"
    # Meta did not return the day whole when it was read again.
    LEGACY_KEPT = "legacy_kept"


class DayRead(Base):
    """The last read of an account's day. Every read day has a row, so a day without one is missing, not zero."""

    __abstract__ = True

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    # When the read started.
    read_at: Mapped[datetime]
    # Whether that was after the day had ended, and every row was readable.
    is_complete: Mapped[bool]
    has_unreadable_rows: Mapped[bool] = mapped_column(server_default=false())
    row_format: Mapped[RowFormat] = mapped_column(server_default=RowFormat.CURRENT.value)

    @property
    def is_complete_legacy_day(self) -> bool:
        return self.row_format is not RowFormat.CURRENT and self.is_complete


class AccountDayMetrics(DayRead, TotalColumns):
    """The read of a day's ad set rows, with their sum."""

    __tablename__ = "account_day_metrics"


class AccountAdDay(DayRead):
    """The read of a day's ad rows."""

    __tablename__ = "account_ad_days"


class AccountRollupState(Base):
    """What an account's period rollups were computed for. The row exists from the first stored read."""

    __tablename__ = "account_rollup_states"
    __table_args__ = (Index(None, "org_id", "expires_at"),)

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    org_id: Mapped[UUID]
    today: Mapped[date]
    # The end of `today`, when every period moves forward by a day.
    expires_at: Mapped[datetime]
    # When the read of the latest synced day started.
    read_at: Mapped[datetime]
    # Unsynced days of the history before the latest synced day.
    backfill_day_count: Mapped[int]


class Series(StrEnum):
    """The COMPARED series sum only the days that are complete in both the period and the period before it."""

    CURRENT = "current"
    COMPARED_CURRENT = "compared_current"
    COMPARED_PREVIOUS = "compared_previous"


class AccountPeriodMetrics(TotalColumns):
    """A series without a synced day has no row."""

    __tablename__ = "account_period_metrics"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    period: Mapped[Period] = mapped_column(primary_key=True)
    series: Mapped[Series] = mapped_column(primary_key=True)


def build_ratio_column(metric: Metric) -> Column[float]:
    """Return a generated column for sorting only. Responses take the exact ratio from Totals."""
    ratio = RATIOS[metric]
    quotient = f"{ratio.numerator} / NULLIF({ratio.denominator}, 0)"
    # The decimal point prevents integer division of a count.
    needs_factor = ratio.scale != 1 or ratio.numerator not in MONEY_METRICS
    expression = f"{ratio.scale}.0 * {quotient}" if needs_factor else quotient
    return Column(metric.value, Double, Computed(expression, persisted=True))


def build_ratio_sort_key(metric: Metric, *, is_descending: bool) -> str:
    """Return SQL that sorts an undefined ratio last. A query uses an index only if it repeats this text."""
    return f"COALESCE({metric}, '{'-' if is_descending else ''}Infinity'::double precision)"


def build_sort_indexes(metric: Metric) -> list[Index]:
    """Amounts are sorted within one currency. A ratio has one sort key, and so one index, per direction."""
    name = f"ix_campaign_period_metrics_{metric}"
    filter_columns = ["org_id", "period", "currency"] if metric in MONEY_METRICS else ["org_id", "period"]
    if metric not in RATIOS:
        return [Index(name, *filter_columns, metric.value, "campaign_id")]
    return [
        Index(
            f"{name}_{'desc' if is_descending else 'asc'}",
            *filter_columns,
            text(build_ratio_sort_key(metric, is_descending=is_descending)),
            "campaign_id",
        )
        for is_descending in (False, True)
    ]


class CampaignPeriodMetrics(TotalColumns):
    """Each campaign has one row per period, from insert_campaign_rollups."""

    __tablename__ = "campaign_period_metrics"
    __table_args__ = (
        Index("ix_campaign_period_metrics_account", "ad_account_id", "period"),
        *(build_ratio_column(metric) for metric in SORT_METRICS if metric in RATIOS),
        *(index for metric in SORT_METRICS for index in build_sort_indexes(metric)),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True)
    period: Mapped[Period] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    ad_account_id: Mapped[UUID]
    currency: Mapped[str]
    # False while no day of the period is synced.
    is_synced: Mapped[bool] = mapped_column(server_default=false())
    # Whether a day of the period has them, in any of the account's campaigns.
    has_unreadable_rows: Mapped[bool] = mapped_column(server_default=false())

    campaign: Mapped[Campaign] = relationship()
    # Loaded only by list_campaign_metrics.
    delivery: Mapped[Delivery] = query_expression()

    @property
    def synced_totals(self) -> Totals | None:
        return self.totals if self.is_synced else None

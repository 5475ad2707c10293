from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Campaign
from countersign.core.database import Base, UuidPrimaryKey
from countersign.metrics.definitions import Metric
from countersign.proposals.models import OPEN_STATES, Proposal


class AlertComparison(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class AlertWindow(StrEnum):
    """Every window but TODAY consists of whole days and ends yesterday."""

    TODAY = "today"
    YESTERDAY = "1d"
    LAST_3_DAYS = "3d"
    LAST_7_DAYS = "7d"
    LAST_30_DAYS = "30d"


class AlertRule(Base):
    __tablename__ = "alert_rules"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # One of ALERT_METRICS.
    metric: Mapped[Metric]
    comparison: Mapped[AlertComparison]
    # In the metric's unit.
    threshold: Mapped[Decimal]
    # Set for a money metric, which limits the rule to the accounts in that currency.
    currency: Mapped[str | None]
    window: Mapped[AlertWindow]
    # None means every account, including accounts imported later.
    account_ids: Mapped[list[UUID] | None]
    is_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class FindingCode(StrEnum):
    """In the order of the findings list: the most urgent comes first."""

    SPEND_WITHOUT_PURCHASES = "spend_without_purchases"
    SPEND_SPIKE = "spend_spike"
    ROAS_DROP = "roas_drop"
    COST_PER_PURCHASE_SPIKE = "cost_per_purchase_spike"
    ROAS_DROP_AFTER_CHANGE = "roas_drop_after_change"
    BUDGET_OVERRUN = "budget_overrun"
    ALERT_RULE = "alert_rule"
    REJECTED_ADS = "rejected_ads"
    NO_DELIVERY = "no_delivery"


# budget_overruns and external_changes.revert_findings evaluate these.
SEPARATELY_EVALUATED_CODES = (FindingCode.ROAS_DROP_AFTER_CHANGE, FindingCode.BUDGET_OVERRUN)
PRIORITIES_BY_CODE = {code: priority for priority, code in enumerate(reversed(FindingCode))}


class FindingKind(StrEnum):
    FINDING = "finding"
    ALERT = "alert"


class Finding(Base):
    """One row per campaign and condition. A later firing reuses the row, so a suppression outlasts a clearing."""

    __tablename__ = "findings"
    __table_args__ = (
        Index("uq_findings_condition", "campaign_id", "code", text("COALESCE(rule_id, campaign_id)"), unique=True),
        Index(
            "uq_findings_account", "ad_account_id", "code", unique=True, postgresql_where=text("campaign_id IS NULL")
        ),
        Index("ix_findings_open", "org_id", "priority", "fired_at", "id", postgresql_where=text("cleared_at IS NULL")),
        Index(
            "ix_findings_suppressed",
            "org_id",
            "priority",
            "fired_at",
            "id",
            postgresql_where=text("cleared_at IS NULL AND suppressed_until IS NOT NULL"),
        ),
        CheckConstraint("(code = 'alert_rule') = (rule_id IS NOT NULL)", name="rule_if_alert"),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), index=True)
    # None for a condition of the whole account.
    campaign_id: Mapped[UUID | None] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    code: Mapped[FindingCode]
    rule_id: Mapped[UUID | None] = mapped_column(ForeignKey("alert_rules.id", ondelete="CASCADE"), index=True)
    priority: Mapped[int]
    fired_at: Mapped[datetime]
    cleared_at: Mapped[datetime | None]
    suppressed_until: Mapped[datetime | None]

    # The fields of Measurement, from the latest evaluation in which the condition held.
    first_day: Mapped[date]
    last_day: Mapped[date]
    value: Mapped[Decimal]
    reference_value: Mapped[Decimal | None]
    ad_name: Mapped[str | None]
    review_feedback: Mapped[str | None]
    proposal_id: Mapped[UUID | None] = mapped_column(ForeignKey("proposals.id", ondelete="CASCADE"), index=True)
    has_other_changes: Mapped[bool] = mapped_column(server_default=false())

    open_proposal_id: Mapped[UUID | None] = column_property(
        select(Proposal.id)
        .where(Proposal.campaign_id == campaign_id, Proposal.state.in_(OPEN_STATES))
        .order_by(Proposal.expires_at)
        .limit(1)
        .correlate_except(Proposal)
        .scalar_subquery(),
        deferred=True,
    )

    account: Mapped[AdAccount] = relationship()
    campaign: Mapped[Campaign | None] = relationship()
    rule: Mapped[AlertRule | None] = relationship()

    @property
    def kind(self) -> FindingKind:
        return FindingKind.ALERT if self.rule_id else FindingKind.FINDING

    def is_suppressed(self, now: datetime) -> bool:
        return self.suppressed_until is not None and self.suppressed_until > now

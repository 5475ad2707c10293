from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.core.database import Base, JsonObject, UuidPrimaryKey


class Outcome(StrEnum):
    WORKS = "works"
    # The product works, with the restriction that the result's detail names.
    WARNING = "warning"
    FAILED = "failed"
    SKIPPED = "skipped"


@dataclass(frozen=True)
class ProbeResult:
    label: str
    outcome: Outcome
    detail: str = ""


class ConnectionCheck(Base):
    """The latest check of one ad account, or with ad_account_id=None of the business manager's own reads."""

    __tablename__ = "connection_checks"
    __table_args__ = (Index(None, "next_run_at", postgresql_where=text("next_run_at IS NOT NULL")),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    bm_id: Mapped[UUID] = mapped_column(ForeignKey("business_managers.id", ondelete="CASCADE"), index=True)
    ad_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"))
    requested_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    # None once the check has finished.
    next_run_at: Mapped[datetime | None]
    is_waiting_for_quota: Mapped[bool] = mapped_column(default=False)
    # The fields of one ProbeResult per finished probe.
    results: Mapped[list[JsonObject]] = mapped_column(default=list)
    # What the probes have learned, for later probes and for the report.
    values: Mapped[JsonObject] = mapped_column(default=dict)

    business_manager: Mapped[BusinessManager] = relationship()
    account: Mapped[AdAccount | None] = relationship()

    @property
    def source(self) -> AdAccount | BusinessManager:
        return self.account or self.business_manager

    @property
    def is_finished(self) -> bool:
        return self.next_run_at is None

    def list_results(self) -> list[ProbeResult]:
        return [ProbeResult(row["label"], Outcome(row["outcome"]), row["detail"]) for row in self.results]

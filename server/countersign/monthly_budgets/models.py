from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.ad_accounts.models import AdAccount
from countersign.core.database import Base


class MonthlyBudget(Base):
    """An account's budget with its stored projection, so that Today reads no campaigns. Amounts are in major units."""

    __tablename__ = "monthly_budgets"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"), index=True)
    amount: Mapped[Decimal]

    first_day: Mapped[date]
    last_day: Mapped[date]
    # All three are None while days of the month are not imported.
    spend: Mapped[Decimal | None]
    spend_read_at: Mapped[datetime | None]
    projected_spend: Mapped[Decimal | None]
    # The sort key: projected_spend / amount, or 0.
    projected_ratio: Mapped[float] = mapped_column(Double)
    computed_at: Mapped[datetime]
    # The end of last_day.
    expires_at: Mapped[datetime]

    account: Mapped[AdAccount] = relationship()

    @property
    def is_overrun(self) -> bool:
        return self.projected_spend is not None and self.projected_spend > self.amount

"""Additive metrics, and the ratios that are computed from their sums."""

from dataclasses import dataclass, fields
from decimal import Decimal


@dataclass(frozen=True)
class Totals:
    """Amounts are in major units of one currency. A ratio is None if its denominator is zero."""

    spend: Decimal = Decimal(0)
    purchases: int = 0
    purchase_value: Decimal = Decimal(0)
    impressions: int = 0
    clicks: int = 0

    def __add__(self, other: "Totals") -> "Totals":
        return Totals(*(getattr(self, name) + getattr(other, name) for name in TOTAL_NAMES))

    def __sub__(self, other: "Totals") -> "Totals":
        return Totals(*(getattr(self, name) - getattr(other, name) for name in TOTAL_NAMES))

    @property
    def roas(self) -> Decimal | None:
        return self.purchase_value / self.spend if self.spend else None

    @property
    def cost_per_purchase(self) -> Decimal | None:
        return self.spend / self.purchases if self.purchases else None

    @property
    def ctr(self) -> Decimal | None:
        """In percent."""
        return Decimal(100 * self.clicks) / self.impressions if self.impressions else None


TOTAL_NAMES = tuple(field.name for field in fields(Totals))

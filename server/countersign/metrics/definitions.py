"""The one list of metrics. Sums in SQL, sort keys, alert rules and response schemas derive from it."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, StrEnum, auto


class Metric(StrEnum):
    """Each value names an attribute of Totals. The API sends the values, and alert rules store them."""

    SPEND = "spend"
    PURCHASES = "purchases"
    PURCHASE_VALUE = "purchase_value"
    IMPRESSIONS = "impressions"
    CLICKS = "clicks"
    ROAS = "roas"
    COST_PER_PURCHASE = "cost_per_purchase"
    CTR = "ctr"


class Unit(Enum):
    COUNT = auto()
    # In major units of one currency.
    MONEY = auto()
    MULTIPLE = auto()
    PERCENT = auto()


@dataclass(frozen=True)
class Ratio:
    """scale * numerator / denominator. Both operands are additive metrics."""

    numerator: Metric
    denominator: Metric
    scale: int = 1


@dataclass(frozen=True)
class MetricDefinition:
    # The console's name for the metric.
    label: str
    unit: Unit
    is_alertable: bool
    # None for an additive metric, which is stored per day.
    ratio: Ratio | None = None


METRIC_DEFINITIONS: Mapping[Metric, MetricDefinition] = {
    Metric.SPEND: MetricDefinition("Spend", Unit.MONEY, is_alertable=True),
    Metric.PURCHASES: MetricDefinition("Purchases", Unit.COUNT, is_alertable=True),
    Metric.PURCHASE_VALUE: MetricDefinition("Purchase value", Unit.MONEY, is_alertable=False),
    Metric.IMPRESSIONS: MetricDefinition("Impressions", Unit.COUNT, is_alertable=False),
    Metric.CLICKS: MetricDefinition("Clicks", Unit.COUNT, is_alertable=False),
    Metric.ROAS: MetricDefinition(
        "Return on ad spend", Unit.MULTIPLE, is_alertable=True, ratio=Ratio(Metric.PURCHASE_VALUE, Metric.SPEND)
    ),
    Metric.COST_PER_PURCHASE: MetricDefinition(
        "Cost per purchase", Unit.MONEY, is_alertable=True, ratio=Ratio(Metric.SPEND, Metric.PURCHASES)
    ),
    Metric.CTR: MetricDefinition(
        "Click-through rate", Unit.PERCENT, is_alertable=True, ratio=Ratio(Metric.CLICKS, Metric.IMPRESSIONS, scale=100)
    ),
}


class CampaignSort(StrEnum):
    NAME = "name"
    # Each metric listed here gets an index on CampaignPeriodMetrics.
    SPEND = Metric.SPEND
    PURCHASES = Metric.PURCHASES
    ROAS = Metric.ROAS
    COST_PER_PURCHASE = Metric.COST_PER_PURCHASE
    CTR = Metric.CTR


RATIOS = {metric: ratio for metric in Metric if (ratio := METRIC_DEFINITIONS[metric].ratio)}
ADDITIVE_METRICS = tuple(metric for metric in Metric if metric not in RATIOS)
MONEY_METRICS = tuple(metric for metric in Metric if METRIC_DEFINITIONS[metric].unit is Unit.MONEY)
ALERT_METRICS = tuple(metric for metric in Metric if METRIC_DEFINITIONS[metric].is_alertable)
SORT_METRICS = tuple(Metric(sort) for sort in CampaignSort if sort is not CampaignSort.NAME)
# The fields of Totals, and the columns that store them.
TOTAL_NAMES = tuple(metric.value for metric in ADDITIVE_METRICS)


@dataclass(frozen=True)
class Totals:
    """One field per additive metric, in the order of Metric, and one property per ratio."""

    spend: Decimal = Decimal(0)
    purchases: int = 0
    purchase_value: Decimal = Decimal(0)
    impressions: int = 0
    clicks: int = 0

    @property
    def roas(self) -> Decimal | None:
        return self.compute_ratio(Metric.ROAS)

    @property
    def cost_per_purchase(self) -> Decimal | None:
        return self.compute_ratio(Metric.COST_PER_PURCHASE)

    @property
    def ctr(self) -> Decimal | None:
        return self.compute_ratio(Metric.CTR)

    def compute_ratio(self, metric: Metric) -> Decimal | None:
        """Return None if the denominator is zero."""
        ratio = RATIOS[metric]
        denominator: Decimal | int = getattr(self, ratio.denominator)
        return Decimal(ratio.scale * getattr(self, ratio.numerator)) / denominator if denominator else None

    def __add__(self, other: "Totals") -> "Totals":
        return Totals(*(getattr(self, name) + getattr(other, name) for name in TOTAL_NAMES))

    def __sub__(self, other: "Totals") -> "Totals":
        return Totals(*(getattr(self, name) - getattr(other, name) for name in TOTAL_NAMES))

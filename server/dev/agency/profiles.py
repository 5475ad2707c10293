"""Descriptions of the agency's ad accounts and campaigns. Amounts are in major units."""

from dataclasses import dataclass
from enum import Enum, auto


class BudgetType(Enum):
    CAMPAIGN_DAILY = auto()
    AD_SET_DAILY = auto()
    LIFETIME = auto()


class Anomaly(Enum):
    NO_PURCHASES = auto()
    ROAS_DROP = auto()
    SPEND_SPIKE = auto()
    NO_DELIVERY = auto()
    REJECTED_AD = auto()


@dataclass(frozen=True)
class CampaignProfile:
    """`daily_amount` is the daily budget, its sum over the ad sets, or a lifetime budget's daily share."""

    name: str
    daily_amount: int
    roas: float
    budget_type: BudgetType = BudgetType.CAMPAIGN_DAILY
    anomaly: Anomaly | None = None
    objective: str = "OUTCOME_SALES"
    status: str = "ACTIVE"
    started_days_ago: int = 120
    # Applies when `status` is not ACTIVE, or the campaign has ended.
    stopped_days_ago: int = 12
    # Meta leaves the status ACTIVE after the end of a schedule.
    has_ended: bool = False
    has_mixed_attribution: bool = False
    # A campaign with a fixed id takes none from the fake's sequence, so existing databases keep matching the rest.
    external_id: str | None = None

    @property
    def is_delivering(self) -> bool:
        return self.status == "ACTIVE" and not self.has_ended


@dataclass(frozen=True)
class AdAccountProfile:
    name: str
    currency: str
    timezone_name: str
    order_value: int
    cost_per_thousand_impressions: int
    min_daily_amount: int
    audiences: tuple[str, str]
    campaigns: tuple[CampaignProfile, ...]
    is_owned: bool = False
    is_readable: bool = True

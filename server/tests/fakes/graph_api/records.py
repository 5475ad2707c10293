"""The fake's records. Attributes have Meta's field names, and tests may assign to them directly."""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Any


@dataclass
class Token:
    """`error` is a key of NAMED_ERRORS with which every request fails."""

    app_id: str
    app_secret: str
    scopes: list[str]
    expires_at: datetime | None = None
    error: str | None = None


@dataclass
class Metrics:
    """`results` counts the event that the ad set optimizes for, if no other attribute does."""

    spend: Decimal = Decimal(0)
    impressions: int = 0
    clicks: int = 0
    link_clicks: int = 0
    purchases: int = 0
    purchase_value: Decimal = Decimal(0)
    results: int = 0

    def __add__(self, other: "Metrics") -> "Metrics":
        return Metrics(**{name: value + getattr(other, name) for name, value in vars(self).items()})


@dataclass(eq=False)
class Business:
    id: str
    name: str
    owned_ad_accounts: list["AdAccount"] = field(default_factory=list, repr=False)
    client_ad_accounts: list["AdAccount"] = field(default_factory=list, repr=False)


@dataclass(eq=False)
class AdAccount:
    """`error` is a key of NAMED_ERRORS with which every request for the account or its objects fails."""

    id: str
    name: str
    currency: str = "USD"
    timezone_name: str = "UTC"
    account_status: int = 1
    disable_reason: int = 0
    min_daily_budget: int = 100
    spend_cap: int | None = None
    amount_spent: int = 0
    user_tasks: list[str] = field(default_factory=lambda: ["DRAFT", "ANALYZE", "ADVERTISE", "MANAGE"])
    default_dsa_beneficiary: str | None = None
    default_dsa_payor: str | None = None
    error: str | None = None
    campaigns: list["Campaign"] = field(default_factory=list, repr=False)
    # Keyed by the id of the campaign, ad set or ad, and the day in the account's time zone.
    insights: dict[tuple[str, date], Metrics] = field(default_factory=dict, repr=False)
    activities: list[dict[str, Any]] = field(default_factory=list, repr=False)
    promote_pages: list[dict[str, str]] = field(default_factory=list, repr=False)
    instagram_accounts: list[dict[str, str]] = field(default_factory=list, repr=False)
    connected_instagram_accounts: list[dict[str, str]] = field(default_factory=list, repr=False)
    adspixels: list[dict[str, str]] = field(default_factory=list, repr=False)
    images: dict[str, bytes] = field(default_factory=dict, repr=False)
    creatives: dict[str, dict[str, Any]] = field(default_factory=dict, repr=False)


@dataclass(eq=False)
class Campaign:
    id: str
    account: AdAccount = field(repr=False)
    name: str
    updated_time: datetime
    status: str = "ACTIVE"
    objective: str = "OUTCOME_SALES"
    daily_budget: int | None = None
    lifetime_budget: int | None = None
    spend_cap: int | None = None
    # None reports the whole budget.
    budget_remaining: int | None = None
    smart_promotion_type: str = "GUIDED_CREATION"
    start_time: datetime | None = None
    stop_time: datetime | None = None
    bid_strategy: str | None = None
    special_ad_categories: list[str] = field(default_factory=list)
    ad_sets: list["AdSet"] = field(default_factory=list, repr=False)
    # The effective_status while it is active, such as WITH_ISSUES. Schedules and children never affect it.
    active_status: str = "ACTIVE"

    @property
    def effective_status(self) -> str:
        return self.active_status if self.status == "ACTIVE" else self.status


@dataclass(eq=False)
class AdSet:
    id: str
    campaign: Campaign = field(repr=False)
    name: str
    updated_time: datetime
    status: str = "ACTIVE"
    daily_budget: int | None = None
    lifetime_budget: int | None = None
    start_time: datetime | None = None
    end_time: datetime | None = None
    pixel_id: str | None = None
    optimization_goal: str = "OFFSITE_CONVERSIONS"
    custom_event_type: str = "PURCHASE"
    attribution_setting: str = "7d_click_1d_view"
    targeting: dict[str, Any] = field(default_factory=dict)
    dsa_beneficiary: str | None = None
    dsa_payor: str | None = None
    ads: list["Ad"] = field(default_factory=list, repr=False)
    # As in Campaign.
    active_status: str = "ACTIVE"

    @property
    def account(self) -> AdAccount:
        return self.campaign.account

    @property
    def effective_status(self) -> str:
        if self.campaign.status in ("ARCHIVED", "DELETED"):
            return self.campaign.status
        if self.status != "ACTIVE":
            return self.status
        return "CAMPAIGN_PAUSED" if self.campaign.status == "PAUSED" else self.active_status


@dataclass(eq=False)
class Ad:
    """An ad with `review_feedback` (policy name to explanation) is DISAPPROVED."""

    id: str
    ad_set: AdSet = field(repr=False)
    name: str
    updated_time: datetime
    status: str = "ACTIVE"
    review_feedback: dict[str, str] | None = None
    creative_id: str | None = None
    # As in Campaign. An ad can also be PENDING_REVIEW, PREAPPROVED or PENDING_BILLING_INFO.
    active_status: str = "ACTIVE"

    @property
    def account(self) -> AdAccount:
        return self.ad_set.account

    @property
    def campaign(self) -> Campaign:
        return self.ad_set.campaign

    @property
    def effective_status(self) -> str:
        parent_status = self.ad_set.effective_status
        if parent_status in ("ARCHIVED", "DELETED"):
            return parent_status
        if self.status != "ACTIVE":
            return self.status
        if self.review_feedback:
            return "DISAPPROVED"
        if parent_status == "PAUSED":
            return "ADSET_PAUSED"
        return parent_status if parent_status == "CAMPAIGN_PAUSED" else self.active_status


@dataclass(eq=False)
class ReportRun:
    id: str
    account: AdAccount = field(repr=False)
    rows: list[dict[str, Any]] = field(repr=False)
    ends_at: datetime
    final_status: str


AdObject = Campaign | AdSet | Ad
Node = Business | AdAccount | AdObject


@dataclass
class RecordedRequest:
    """A request as received, whether or not it was accepted.

    `path` has no version and `parameters` no proof. `handled_at` and `response` are None until it has been handled.
    """

    method: str
    path: str
    parameters: dict[str, str]
    idempotency_key: str | None
    received_at: datetime
    handled_at: datetime | None = None
    response: dict[str, Any] | None = None

    @property
    def object_id(self) -> str:
        return self.path.partition("/")[0]

"""The delivery status of campaigns, ad sets and ads: what the Delivery column of Ads Manager would say.

Meta's status stays ACTIVE after a schedule ends, and ignores an object's children and its account.
"""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

from countersign.ad_accounts.models import AccountStatus, AdAccount
from countersign.campaigns.models import Ad, AdSet, Campaign, ObjectStatus


class DeliveryStatus(StrEnum):
    DELIVERING = "delivering"
    SCHEDULED = "scheduled"
    COMPLETED = "completed"
    PAUSED = "paused"
    IN_REVIEW = "in_review"
    REJECTED = "rejected"
    NOT_DELIVERING = "not_delivering"
    ARCHIVED = "archived"
    DELETED = "deleted"


class Delivery(StrEnum):
    """A DeliveryStatus, or the cause of one. The order is the rule: from furthest from delivering to delivering.

    An object has the lowest of its own value, its ancestors' and its account's, and the highest of its children's.
    """

    DELETED = "deleted"
    ARCHIVED = "archived"
    PAUSED = "paused"
    AD_SET_PAUSED = "ad_set_paused"
    CAMPAIGN_PAUSED = "campaign_paused"
    COMPLETED = "completed"
    NO_ACTIVE_AD_SET = "no_active_ad_set"
    NO_ACTIVE_AD = "no_active_ad"
    REJECTED = "rejected"
    ACCOUNT_DISABLED = "account_disabled"
    ACCOUNT_UNPAID = "account_unpaid"
    ACCOUNT_CAP_REACHED = "account_cap_reached"
    CAMPAIGN_CAP_REACHED = "campaign_cap_reached"
    # Its ads may have been created since the last read of the ads.
    NO_ADS = "no_ads"
    # Meta sent a value that this version does not know.
    UNKNOWN = "unknown"
    HAS_ISSUES = "has_issues"
    SCHEDULED = "scheduled"
    IN_REVIEW = "in_review"
    DELIVERING = "delivering"

    @property
    def status(self) -> DeliveryStatus:
        if self.cause is None:
            return DeliveryStatus(self)
        return DeliveryStatus.PAUSED if self in PAUSED_BY_ANCESTOR else DeliveryStatus.NOT_DELIVERING

    @property
    def cause(self) -> "Delivery | None":
        return None if self.name in DeliveryStatus.__members__ else self

    @property
    def is_switched_on(self) -> bool:
        """False if the team has paused or removed it, or its schedule has ended."""
        return RANKS[self] >= RANKS[Delivery.REJECTED]

    @property
    def can_spend(self) -> bool:
        """True unless it is known not to spend, now or once it starts."""
        return RANKS[self] >= RANKS[Delivery.NO_ADS]


RANKS = {delivery: rank for rank, delivery in enumerate(Delivery)}
PAUSED_BY_ANCESTOR = (Delivery.AD_SET_PAUSED, Delivery.CAMPAIGN_PAUSED)
REMOVED_DELIVERIES = (Delivery.ARCHIVED, Delivery.DELETED)
DELIVERIES_BY_STATUS: dict[str, Delivery] = {
    ObjectStatus.ACTIVE: Delivery.DELIVERING,
    ObjectStatus.PAUSED: Delivery.PAUSED,
    ObjectStatus.ARCHIVED: Delivery.ARCHIVED,
    ObjectStatus.DELETED: Delivery.DELETED,
}
DELIVERIES_BY_EFFECTIVE_STATUS = DELIVERIES_BY_STATUS | {
    # An ancestor's pause is taken from the ancestor, whose cached row is newer after an applied change.
    "CAMPAIGN_PAUSED": Delivery.DELIVERING,
    "ADSET_PAUSED": Delivery.DELIVERING,
    "IN_PROCESS": Delivery.IN_REVIEW,
    "PENDING_REVIEW": Delivery.IN_REVIEW,
    "PREAPPROVED": Delivery.IN_REVIEW,
    "DISAPPROVED": Delivery.REJECTED,
    "PENDING_BILLING_INFO": Delivery.ACCOUNT_UNPAID,
    "WITH_ISSUES": Delivery.HAS_ISSUES,
}
DELIVERIES_BY_ACCOUNT_STATUS = {
    AccountStatus.ACTIVE: Delivery.DELIVERING,
    AccountStatus.DISABLED: Delivery.ACCOUNT_DISABLED,
    AccountStatus.IN_REVIEW: Delivery.ACCOUNT_DISABLED,
    AccountStatus.CLOSED: Delivery.ACCOUNT_DISABLED,
    AccountStatus.UNSETTLED: Delivery.ACCOUNT_UNPAID,
    AccountStatus.UNKNOWN: Delivery.UNKNOWN,
}


@dataclass(frozen=True)
class DeliveryResolver:
    """Computes deliveries at now, for the campaigns that load_delivery_resolver was given."""

    now: datetime
    # By ad set id, the distinct results of convert_statuses for its ads.
    ad_deliveries: Mapping[UUID, Collection[Delivery]]
    # The stored spend of the campaigns that have a spend cap, in the unit of the cap.
    spend_minor_by_campaign_id: Mapping[UUID, int]
    # By campaign or ad set id, a status that a proposed change would set.
    proposed_statuses: Mapping[UUID, str] = field(default_factory=dict)

    def resolve(self, campaign: Campaign, ad_object: Campaign | AdSet) -> Delivery:
        """ad_object is campaign or one of its ad sets."""
        match ad_object:
            case Campaign():
                return self.resolve_campaign(campaign)
            case AdSet():
                return self.resolve_ad_sets(campaign)[ad_object]

    def resolve_campaign(self, campaign: Campaign) -> Delivery:
        own_delivery = self._resolve_campaign_row(campaign)
        if not own_delivery.is_switched_on:
            return own_delivery
        ad_sets = [(ad_set, self._resolve_ad_set_with_ads(campaign, ad_set)) for ad_set in campaign.ad_sets]
        end_times = [ad_set.end_at for ad_set, delivery in ad_sets if delivery not in REMOVED_DELIVERIES]
        if end_times and all(end_at and end_at <= self.now for end_at in end_times):
            return Delivery.COMPLETED
        if not end_times and not (campaign.account.ad_sets_listed_at or campaign.account.last_synced_at):
            # Its ad sets have not been read yet.
            return own_delivery
        child_deliveries = [delivery for _, delivery in ad_sets]
        return select_lowest(own_delivery, combine_children(child_deliveries, Delivery.NO_ACTIVE_AD_SET))

    def resolve_ad_sets(self, campaign: Campaign) -> dict[AdSet, Delivery]:
        inherited = self._inherit_from_campaign(campaign)
        return {
            ad_set: select_lowest(inherited, self._resolve_ad_set_with_ads(campaign, ad_set))
            for ad_set in campaign.ad_sets
        }

    def resolve_ad(self, campaign: Campaign, ad_set: AdSet, ad: Ad) -> Delivery:
        ad_set_delivery = self._resolve_row(ad_set, ad_set.end_at)
        return select_lowest(
            self._inherit_from_campaign(campaign),
            Delivery.AD_SET_PAUSED if ad_set_delivery is Delivery.PAUSED else ad_set_delivery,
            convert_statuses(ad.status, ad.effective_status),
        )

    def find_next_change_time(self, campaign: Campaign) -> datetime | None:
        """Return the first time after now at which resolve_campaign can give another result for the same rows."""
        times = [campaign.start_at, campaign.stop_at]
        times += [time for ad_set in campaign.ad_sets for time in (ad_set.start_at, ad_set.end_at)]
        return min((time for time in times if time and time > self.now), default=None)

    def _inherit_from_campaign(self, campaign: Campaign) -> Delivery:
        delivery = self._resolve_campaign_row(campaign)
        return Delivery.CAMPAIGN_PAUSED if delivery is Delivery.PAUSED else delivery

    def _resolve_campaign_row(self, campaign: Campaign) -> Delivery:
        is_capped = is_cap_reached(campaign.spend_cap_minor, self.spend_minor_by_campaign_id.get(campaign.id))
        is_budget_spent = bool(campaign.lifetime_budget_minor) and campaign.budget_remaining_minor == 0
        return select_lowest(
            self._resolve_row(campaign, campaign.stop_at),
            resolve_account(campaign.account),
            Delivery.CAMPAIGN_CAP_REACHED if is_capped or is_budget_spent else Delivery.DELIVERING,
        )

    def _resolve_ad_set_with_ads(self, campaign: Campaign, ad_set: AdSet) -> Delivery:
        own_delivery = self._resolve_row(ad_set, ad_set.end_at)
        if not (campaign.account.ads_listed_at or campaign.account.last_synced_at):
            # The cached ads are only a part of the list, so an active one can be missing.
            return own_delivery
        ads_delivery = combine_children(self.ad_deliveries.get(ad_set.id, ()), Delivery.NO_ACTIVE_AD)
        return select_lowest(own_delivery, ads_delivery)

    def _resolve_row(self, row: Campaign | AdSet, end_at: datetime | None) -> Delivery:
        proposed_status = self.proposed_statuses.get(row.id)
        delivery = convert_statuses(proposed_status or row.status, proposed_status or row.effective_status)
        if end_at and end_at <= self.now:
            return select_lowest(delivery, Delivery.COMPLETED)
        if row.start_at and row.start_at > self.now:
            return select_lowest(delivery, Delivery.SCHEDULED)
        return delivery


@lru_cache
def convert_statuses(status: str, effective_status: str) -> Delivery:
    return select_lowest(
        DELIVERIES_BY_STATUS.get(status, Delivery.UNKNOWN),
        DELIVERIES_BY_EFFECTIVE_STATUS.get(effective_status, Delivery.UNKNOWN),
    )


def resolve_account(account: AdAccount) -> Delivery:
    delivery = DELIVERIES_BY_ACCOUNT_STATUS[account.account_status]
    is_capped = is_cap_reached(account.spend_cap_minor, account.amount_spent_minor)
    return select_lowest(delivery, Delivery.ACCOUNT_CAP_REACHED) if is_capped else delivery


def combine_children(deliveries: Collection[Delivery], none_active: Delivery) -> Delivery:
    highest = max(deliveries, key=RANKS.__getitem__, default=Delivery.NO_ADS)
    return highest if highest.is_switched_on or highest is Delivery.NO_ACTIVE_AD else none_active


def is_cap_reached(cap_minor: int | None, spend_minor: int | None) -> bool:
    return cap_minor is not None and spend_minor is not None and 0 < cap_minor <= spend_minor


def select_lowest(*deliveries: Delivery) -> Delivery:
    return min(deliveries, key=RANKS.__getitem__)


def list_deliveries(status: DeliveryStatus) -> Sequence[Delivery]:
    return [delivery for delivery in Delivery if delivery.status is status]

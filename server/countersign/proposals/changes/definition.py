"""What every type of change must define.

`before` and `after` map attribute names of the cached ad object to values, as Proposal stores them.
"""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass, field

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import JsonObject
from countersign.meta_api.objects import PlatformAdSet, PlatformCampaign
from countersign.monthly_budgets.active_budgets import SpendChange
from countersign.organizations.models import Membership
from countersign.proposals.targets import TargetKind

# An ad object in the cache or in a read from Meta. Both name their attributes alike.
AdObjectValues = Campaign | AdSet | PlatformCampaign | PlatformAdSet


@dataclass(frozen=True, kw_only=True)
class ChangeDefinition(ABC):
    target_kinds: tuple[TargetKind, ...]
    # The keys of before and after. A read that shows all of after confirms the write.
    field_names: tuple[str, ...]
    # Such a change runs first in a batch, and its target keeps spending if it is not applied.
    stops_delivery: bool
    # Such a change starts the spending of a campaign's ad sets, so its baseline includes them.
    starts_delivery: bool
    # How many writes of this type Meta accepts for one object in an hour. Other kinds of target have no such limit.
    hourly_write_limits: Mapping[TargetKind, int] = field(default_factory=dict)

    @abstractmethod
    def is_available(self, account: AdAccount, ad_object: AdObjectValues) -> bool:
        """Return whether the change applies to the current values of an editable ad_object."""

    @abstractmethod
    def can_write(self, values: JsonObject) -> bool:
        """Return whether values can be this type's after. The type that can write a change's before reverts it."""

    @abstractmethod
    def find_shape_error(self, before: JsonObject, after: JsonObject) -> str | None:
        """Return the API's validation message if before and after are not values of this type."""

    @abstractmethod
    def validate_limits(self, proposer: Membership, account: AdAccount, before: JsonObject, after: JsonObject) -> None:
        """Raise an ApiError if after is outside the limits of proposer or account."""

    @abstractmethod
    def adds_spend(self, before: JsonObject, after: JsonObject) -> bool:
        """Return whether the target can spend more after the change."""

    @abstractmethod
    def needs_confirmation(self, before: JsonObject, after: JsonObject) -> bool:
        """Return whether the proposer is asked again before the change is sent for approval."""

    @abstractmethod
    def build_write_fields(self, after: JsonObject) -> dict[str, str | int]:
        """Return the parameters of the request to Meta."""

    @abstractmethod
    def get_spend_change(self, after: JsonObject) -> SpendChange:
        """Return what the change does to daily spend, for projections and batch summaries."""

    @abstractmethod
    def is_revert_to(self, before: JsonObject, after: JsonObject, restored_values: JsonObject) -> bool:
        """Return whether the change counts as a revert to restored_values."""

    @abstractmethod
    def describe_for_audit(self, account: AdAccount, before: JsonObject, after: JsonObject, target_text: str) -> str:
        """Return an English noun phrase, such as "the pause of <target_text>"."""

    def read_values(self, ad_object: AdObjectValues) -> JsonObject:
        """Return the current values of ad_object in the form of before and after."""
        return {name: getattr(ad_object, name) for name in self.field_names}

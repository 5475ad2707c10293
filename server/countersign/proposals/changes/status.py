"""The pause and the resume."""

from dataclasses import dataclass

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import ObjectStatus
from countersign.core.database import JsonObject
from countersign.monthly_budgets.active_budgets import SpendChange
from countersign.organizations.models import Membership
from countersign.proposals.changes.definition import AdObjectValues, ChangeDefinition
from countersign.proposals.targets import TargetKind


@dataclass(frozen=True, kw_only=True)
class StatusChange(ChangeDefinition):
    old_status: ObjectStatus
    new_status: ObjectStatus
    audit_noun: str

    @property
    def after(self) -> JsonObject:
        return {"status": self.new_status}

    def is_available(self, account: AdAccount, ad_object: AdObjectValues) -> bool:
        return ad_object.status == self.old_status

    def can_write(self, values: JsonObject) -> bool:
        return values == self.after

    def find_shape_error(self, before: JsonObject, after: JsonObject) -> str | None:
        if before == {"status": self.old_status} and after == self.after:
            return None
        return f"before and after must have only the statuses {self.old_status} and {self.new_status}."

    def validate_limits(self, proposer: Membership, account: AdAccount, before: JsonObject, after: JsonObject) -> None:
        """A status has no limits."""

    def adds_spend(self, before: JsonObject, after: JsonObject) -> bool:
        return self.starts_delivery

    def needs_confirmation(self, before: JsonObject, after: JsonObject) -> bool:
        return False

    def build_write_fields(self, after: JsonObject) -> dict[str, str | int]:
        return {"status": after["status"]}

    def get_spend_change(self, after: JsonObject) -> SpendChange:
        return SpendChange(status=after["status"])

    def is_revert_to(self, before: JsonObject, after: JsonObject, restored_values: JsonObject) -> bool:
        return after == restored_values

    def describe_for_audit(self, account: AdAccount, before: JsonObject, after: JsonObject, target_text: str) -> str:
        return f"the {self.audit_noun} of {target_text}"


PAUSE = StatusChange(
    target_kinds=(TargetKind.CAMPAIGN, TargetKind.AD_SET),
    field_names=("status",),
    stops_delivery=True,
    starts_delivery=False,
    old_status=ObjectStatus.ACTIVE,
    new_status=ObjectStatus.PAUSED,
    audit_noun="pause",
)
RESUME = StatusChange(
    target_kinds=(TargetKind.CAMPAIGN, TargetKind.AD_SET),
    field_names=("status",),
    stops_delivery=False,
    starts_delivery=True,
    old_status=ObjectStatus.PAUSED,
    new_status=ObjectStatus.ACTIVE,
    audit_noun="resumption",
)

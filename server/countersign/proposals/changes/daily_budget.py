"""A new daily budget, and its limits."""

from dataclasses import dataclass

from countersign.ad_accounts.amounts import format_budget
from countersign.ad_accounts.models import AdAccount
from countersign.core.database import JsonObject
from countersign.monthly_budgets.active_budgets import SpendChange
from countersign.organizations.models import Membership
from countersign.proposals.changes.definition import AdObjectValues, ChangeDefinition
from countersign.proposals.errors import BudgetTooHighError, BudgetTooLowError, BudgetUnchangedError
from countersign.proposals.targets import TargetKind

FIELD_NAME = "daily_budget_minor"
MAX_BUDGET_FACTOR = 10
# A budget that is multiplied or divided by at least this factor may be a typing error.
CONFIRMATION_FACTOR = 2


@dataclass(frozen=True)
class BudgetLimits:
    min_minor: int
    # None for admins and owners, who have no upper limit.
    max_minor: int | None
    confirm_at_or_above_minor: int
    confirm_at_or_below_minor: int
    spend_floor_minor: int | None


def get_budget_limits(
    proposer: Membership, account: AdAccount, current_minor: int, spend_floor_minor: int | None = None
) -> BudgetLimits:
    return BudgetLimits(
        min_minor=account.min_daily_budget_minor or 1,
        max_minor=None if proposer.is_admin else current_minor * MAX_BUDGET_FACTOR,
        confirm_at_or_above_minor=current_minor * CONFIRMATION_FACTOR,
        confirm_at_or_below_minor=current_minor // CONFIRMATION_FACTOR,
        spend_floor_minor=spend_floor_minor,
    )


class DailyBudgetChange(ChangeDefinition):
    def is_available(self, account: AdAccount, ad_object: AdObjectValues) -> bool:
        return ad_object.daily_budget_minor is not None and account.currency_offset is not None

    def can_write(self, values: JsonObject) -> bool:
        return set(values) == {FIELD_NAME} and bool(values[FIELD_NAME])

    def find_shape_error(self, before: JsonObject, after: JsonObject) -> str | None:
        if self.can_write(before) and self.can_write(after):
            return None
        return "before and after must each have only dailyBudgetMinor."

    def validate_limits(self, proposer: Membership, account: AdAccount, before: JsonObject, after: JsonObject) -> None:
        current_minor, new_minor = before[FIELD_NAME], after[FIELD_NAME]
        limits = get_budget_limits(proposer, account, current_minor)
        if new_minor == current_minor:
            raise BudgetUnchangedError(f"daily_budget_minor={new_minor} is the current value")
        if new_minor < limits.min_minor:
            raise BudgetTooLowError(
                f"daily_budget_minor={new_minor} is below min_minor={limits.min_minor}", min_minor=limits.min_minor
            )
        if limits.max_minor is not None and new_minor > limits.max_minor:
            raise BudgetTooHighError(
                f"daily_budget_minor={new_minor} is above max_minor={limits.max_minor}", max_minor=limits.max_minor
            )

    def adds_spend(self, before: JsonObject, after: JsonObject) -> bool:
        return bool(after[FIELD_NAME] > before[FIELD_NAME])

    def needs_confirmation(self, before: JsonObject, after: JsonObject) -> bool:
        lower_minor, higher_minor = sorted((before[FIELD_NAME], after[FIELD_NAME]))
        return bool(higher_minor >= lower_minor * CONFIRMATION_FACTOR)

    def build_write_fields(self, after: JsonObject) -> dict[str, str | int]:
        return {"daily_budget": after[FIELD_NAME]}

    def get_spend_change(self, after: JsonObject) -> SpendChange:
        return SpendChange(daily_budget_minor=after[FIELD_NAME])

    def is_revert_to(self, before: JsonObject, after: JsonObject, restored_values: JsonObject) -> bool:
        """The new budget may differ from the restored one, but must lie in its direction."""
        current_minor: int = before[FIELD_NAME]
        return bool((after[FIELD_NAME] - current_minor) * (restored_values[FIELD_NAME] - current_minor) > 0)

    def describe_for_audit(self, account: AdAccount, before: JsonObject, after: JsonObject, target_text: str) -> str:
        old_budget, new_budget = format_budget(before[FIELD_NAME], account), format_budget(after[FIELD_NAME], account)
        return f"the daily budget change from {old_budget} to {new_budget} for {target_text}"


SET_DAILY_BUDGET = DailyBudgetChange(
    target_kinds=(TargetKind.CAMPAIGN, TargetKind.AD_SET),
    field_names=(FIELD_NAME,),
    stops_delivery=False,
    starts_delivery=False,
    hourly_write_limits={TargetKind.AD_SET: 4},
)

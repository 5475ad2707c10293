"""Which changes may be proposed for a campaign or an ad set."""

from dataclasses import dataclass

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import EDITABLE_STATUSES, ObjectStatus
from countersign.organizations.models import Membership, Permission
from countersign.proposals.baseline import AdSetValues, CampaignValues
from countersign.proposals.errors import BudgetTooHighError, BudgetTooLowError, BudgetUnchangedError
from countersign.proposals.models import ProposalType

MAX_BUDGET_FACTOR = 10


@dataclass(frozen=True)
class BudgetLimits:
    min_minor: int
    # None for admins and owners, who have no upper limit.
    max_minor: int | None


def list_allowed_changes(
    membership: Membership, account: AdAccount, item: CampaignValues | AdSetValues
) -> list[ProposalType]:
    if not (membership.has_permission(Permission.PROPOSE) and account.readable and item.status in EDITABLE_STATUSES):
        return []
    changes = [ProposalType.PAUSE if item.status == ObjectStatus.ACTIVE else ProposalType.RESUME]
    if item.daily_budget_minor is not None and account.currency_offset is not None:
        changes.append(ProposalType.SET_DAILY_BUDGET)
    return changes


def get_budget_limits(membership: Membership, account: AdAccount, current_minor: int) -> BudgetLimits:
    max_minor = None if membership.is_admin else current_minor * MAX_BUDGET_FACTOR
    return BudgetLimits(account.min_daily_budget_minor or 1, max_minor)


def validate_budget(membership: Membership, account: AdAccount, current_minor: int, new_minor: int) -> None:
    limits = get_budget_limits(membership, account, current_minor)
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

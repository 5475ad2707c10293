"""What a member may propose on a target, and why its daily budget cannot be changed."""

from dataclasses import dataclass
from enum import StrEnum

from countersign.campaigns.models import EDITABLE_STATUSES, ObjectStatus
from countersign.organizations.models import Membership
from countersign.proposals.changes.daily_budget import BudgetLimits, get_budget_limits
from countersign.proposals.changes.registry import is_legacy_advantage_plus, list_allowed_changes
from countersign.proposals.models import ProposalType
from countersign.proposals.targets import Target, TargetKind


class BudgetReadOnlyReason(StrEnum):
    LIFETIME_BUDGET = "lifetime_budget"
    OWNED_BY_AD_SETS = "owned_by_ad_sets"
    OWNED_BY_CAMPAIGN = "owned_by_campaign"
    ARCHIVED_OR_DELETED = "archived_or_deleted"
    LEGACY_ADVANTAGE_PLUS = "legacy_advantage_plus"
    UNLISTED_CURRENCY = "unlisted_currency"
    ACCOUNT_UNREADABLE = "account_unreadable"
    ACCOUNT_RESTRICTED = "account_restricted"
    PERMISSION_DENIED = "permission_denied"


# The reason for a target of each kind that has no budget of its own.
REASONS_WITHOUT_BUDGET = {
    TargetKind.CAMPAIGN: BudgetReadOnlyReason.OWNED_BY_AD_SETS,
    TargetKind.AD_SET: BudgetReadOnlyReason.OWNED_BY_CAMPAIGN,
}


@dataclass(frozen=True)
class ChangeOptions:
    allowed_actions: list[ProposalType]
    budget_limits: BudgetLimits | None
    budget_read_only_reason: BudgetReadOnlyReason | None


def get_change_options(viewer: Membership, target: Target, spend_floor_minor: int | None = None) -> ChangeOptions:
    actions, budget_minor = list_allowed_changes(viewer, target), target.ad_object.daily_budget_minor
    if budget_minor and ProposalType.SET_DAILY_BUDGET in actions:
        limits = get_budget_limits(viewer, target.campaign.account, budget_minor, spend_floor_minor)
        return ChangeOptions(actions, limits, None)
    return ChangeOptions(actions, None, get_read_only_reason(target))


def get_read_only_reason(target: Target) -> BudgetReadOnlyReason:
    account, ad_object = target.campaign.account, target.ad_object
    is_removed = ad_object.effective_status in (ObjectStatus.ARCHIVED, ObjectStatus.DELETED)
    if is_removed or ad_object.status not in EDITABLE_STATUSES:
        return BudgetReadOnlyReason.ARCHIVED_OR_DELETED
    if is_legacy_advantage_plus(target.campaign):
        return BudgetReadOnlyReason.LEGACY_ADVANTAGE_PLUS
    if not account.readable:
        return BudgetReadOnlyReason.ACCOUNT_UNREADABLE
    if account.is_restricted:
        return BudgetReadOnlyReason.ACCOUNT_RESTRICTED
    if ad_object.lifetime_budget_minor:
        return BudgetReadOnlyReason.LIFETIME_BUDGET
    if not ad_object.daily_budget_minor:
        return REASONS_WITHOUT_BUDGET[target.kind]
    if account.currency_offset is None:
        return BudgetReadOnlyReason.UNLISTED_CURRENCY
    return BudgetReadOnlyReason.PERMISSION_DENIED

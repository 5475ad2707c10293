"""Tools that draft a pause, a resume or a budget. The before value comes from the cache, never from the model."""

from dataclasses import asdict
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from countersign.ad_accounts.amounts import convert_to_major
from countersign.assistant.errors import ToolRefusedError
from countersign.assistant.models import Draft
from countersign.assistant.tools.base import Text, ToolArguments, get_chat_resource
from countersign.assistant.tools.values import Amount, convert_to_minor
from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject
from countersign.organizations.access import require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.changes.daily_budget import get_budget_limits
from countersign.proposals.changes.registry import get_change_definition, list_allowed_changes
from countersign.proposals.changes.status import PAUSE, RESUME
from countersign.proposals.errors import BudgetTooHighError, BudgetTooLowError, ChangeNotAvailableError
from countersign.proposals.models import ProposalType
from countersign.proposals.targets import Target, TargetIds, get_target_ids, resolve_target

STATUS_CHANGES = {"pause": PAUSE, "resume": RESUME}

Reason = Annotated[Text, Field(max_length=500)]


class ChangeArguments(ToolArguments):
    campaign_id: UUID
    ad_set_id: UUID | None = None
    reason: Reason


class StatusArguments(ChangeArguments):
    type: Literal["pause", "resume"]


class BudgetArguments(ChangeArguments):
    daily_budget: Amount


def draft_status_change(membership: Membership, arguments: StatusArguments) -> Draft:
    """Draft the pause or resume of a campaign or one of its ad sets."""
    change_type = ProposalType(arguments.type)
    target = get_available_target(membership, arguments, change_type)
    return build_draft(membership, target, change_type, STATUS_CHANGES[arguments.type].after, arguments.reason)


def draft_budget_change(membership: Membership, arguments: BudgetArguments) -> Draft:
    """Draft a daily budget for the campaign or ad set that has one."""
    target = get_available_target(membership, arguments, ProposalType.SET_DAILY_BUDGET)
    account = target.campaign.account
    after = {"daily_budget_minor": convert_to_minor(account, arguments.daily_budget)}
    try:
        return build_draft(membership, target, ProposalType.SET_DAILY_BUDGET, after, arguments.reason)
    except (BudgetTooLowError, BudgetTooHighError) as error:
        limits = get_budget_limits(membership, account, target.ad_object.daily_budget_minor or 0)
        raise ToolRefusedError(
            f"daily_budget={arguments.daily_budget} is outside the limits for this user",
            minimum=convert_to_major(account, limits.min_minor),
            maximum=convert_to_major(account, limits.max_minor),
        ) from error


def get_available_target(membership: Membership, arguments: ChangeArguments, change_type: ProposalType) -> Target:
    campaign = get_chat_resource(membership, Campaign, arguments.campaign_id)
    require_permission(membership, Permission.PROPOSE)
    target = resolve_target(campaign, TargetIds(arguments.campaign_id, arguments.ad_set_id))
    allowed_changes = list_allowed_changes(membership, target)
    if change_type not in allowed_changes:
        raise ChangeNotAvailableError(
            f"type={change_type} is not available. Without a daily_budget, the budget is on ad sets or is lifetime",
            status=target.ad_object.status,
            allowed_changes=allowed_changes,
            is_account_readable=campaign.account.readable,
            account_status=campaign.account.account_status,
        )
    return target


def build_draft(
    membership: Membership, target: Target, change_type: ProposalType, after: JsonObject, reason: str
) -> Draft:
    account, definition = target.campaign.account, get_change_definition(change_type)
    before = definition.read_values(target.ad_object)
    definition.validate_limits(membership, account, before, after)
    target_columns = asdict(get_target_ids(target))
    return Draft(
        ad_account_id=account.id, type=change_type, before=before, after=after, reason=reason, **target_columns
    )

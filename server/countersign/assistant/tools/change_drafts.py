"""Tools that draft a pause, a resume or a budget. The before value comes from the cache, never from the model."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from countersign.assistant.errors import ToolRefusedError
from countersign.assistant.models import Draft
from countersign.assistant.tools.base import Text, ToolArguments, get_chat_resource
from countersign.assistant.tools.values import Amount, convert_to_major, convert_to_minor
from countersign.campaigns.models import AdSet, Campaign, ObjectStatus
from countersign.core.database import JsonObject
from countersign.core.errors import NotFoundError
from countersign.organizations.access import require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.change_rules import get_budget_limits, list_allowed_changes, validate_budget
from countersign.proposals.errors import BudgetTooHighError, BudgetTooLowError, ChangeNotAvailableError
from countersign.proposals.models import ProposalType

Reason = Annotated[Text, Field(max_length=500, description="For the approver, in the language of the reply")]


class ChangeArguments(ToolArguments):
    campaign_id: UUID
    ad_set_id: UUID | None = Field(default=None, description="To change one ad set of the campaign")
    reason: Reason


class StatusArguments(ChangeArguments):
    type: Literal["pause", "resume"]


class BudgetArguments(ChangeArguments):
    daily_budget: Amount


def draft_status_change(membership: Membership, arguments: StatusArguments) -> Draft:
    """Draft the pause or resume of a campaign or ad set. Nothing changes until people send, approve and apply it."""
    change_type = ProposalType(arguments.type)
    campaign, item = _get_target(membership, arguments, change_type)
    new_status = ObjectStatus.PAUSED if change_type == ProposalType.PAUSE else ObjectStatus.ACTIVE
    return _build_draft(campaign, arguments, change_type, {"status": item.status}, {"status": new_status})


def draft_budget_change(membership: Membership, arguments: BudgetArguments) -> Draft:
    """Draft a new daily budget for the campaign or ad set that has one. Nothing changes until people apply it."""
    campaign, item = _get_target(membership, arguments, ProposalType.SET_DAILY_BUDGET)
    account, current_minor = campaign.account, item.daily_budget_minor or 0
    new_minor = convert_to_minor(account, arguments.daily_budget)
    try:
        validate_budget(membership, account, current_minor, new_minor)
    except (BudgetTooLowError, BudgetTooHighError) as error:
        limits = get_budget_limits(membership, account, current_minor)
        raise ToolRefusedError(
            f"daily_budget={arguments.daily_budget} is outside the limits for this user",
            minimum=convert_to_major(account, limits.min_minor),
            maximum=convert_to_major(account, limits.max_minor),
        ) from error
    before, after = {"daily_budget_minor": current_minor}, {"daily_budget_minor": new_minor}
    return _build_draft(campaign, arguments, ProposalType.SET_DAILY_BUDGET, before, after)


def _get_target(
    membership: Membership, arguments: ChangeArguments, change_type: ProposalType
) -> tuple[Campaign, Campaign | AdSet]:
    campaign = get_chat_resource(membership, Campaign, arguments.campaign_id)
    require_permission(membership, Permission.PROPOSE)
    ad_set = get_chat_resource(membership, AdSet, arguments.ad_set_id) if arguments.ad_set_id else None
    if ad_set and ad_set.campaign_id != campaign.id:
        raise NotFoundError(f"AdSet id={ad_set.id} was not found in campaign_id={campaign.id}")
    item = ad_set or campaign
    allowed_changes = list_allowed_changes(membership, campaign.account, item)
    if change_type not in allowed_changes:
        raise ChangeNotAvailableError(
            f"type={change_type} is not available. Without a daily_budget, the budget is on ad sets or is lifetime",
            status=item.status,
            allowed_changes=allowed_changes,
            is_account_readable=campaign.account.readable,
        )
    return campaign, item


def _build_draft(
    campaign: Campaign, arguments: ChangeArguments, change_type: ProposalType, before: JsonObject, after: JsonObject
) -> Draft:
    return Draft(
        ad_account_id=campaign.ad_account_id,
        campaign_id=campaign.id,
        ad_set_id=arguments.ad_set_id,
        type=change_type,
        before=before,
        after=after,
        reason=arguments.reason,
    )

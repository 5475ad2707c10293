"""Tools that draft a campaign plan."""

from dataclasses import asdict
from uuid import UUID

from countersign.ad_accounts.amounts import convert_to_major
from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.scope import require_accessible_accounts
from countersign.assistant.models import Draft
from countersign.assistant.tools.base import ToolArguments
from countersign.assistant.tools.change_drafts import Reason
from countersign.assistant.tools.values import Amount, convert_to_minor
from countersign.core.database import JsonObject
from countersign.organizations.models import Membership
from countersign.proposals.models import ProposalType
from countersign.proposals.plans.options import commit_and_fetch_plan_options, get_account_for_plan
from countersign.proposals.plans.plan import (
    PlanContent,
    parse_plan,
    serialize_plan,
)
from countersign.proposals.plans.validation import validate_plan


class AccountArguments(ToolArguments):
    account_id: UUID


class PlanArguments(PlanContent, AccountArguments):
    reason: Reason
    daily_budget: Amount
    # The name identifies a plan's earlier draft, unless the revision changes it.
    replaces: UUID | None = None


def get_plan_options(membership: Membership, arguments: AccountArguments) -> JsonObject:
    """List pages, pixels and minimum budget."""
    account = get_account(membership, arguments.account_id)
    options = asdict(commit_and_fetch_plan_options(account, membership))
    min_daily_budget = convert_to_major(account, options.pop("min_daily_budget_minor"))
    return options | {"currency": account.currency, "min_daily_budget": min_daily_budget}


def draft_campaign_plan(membership: Membership, arguments: PlanArguments) -> Draft:
    """Draft a paused campaign with 1-5 ads. Call get_plan_options first.

    image_id is an attached photo. Only sales take pixel_id. The EU requires dsa_beneficiary and dsa_payor.
    """
    account = get_account(membership, arguments.account_id)
    options = commit_and_fetch_plan_options(account, membership)
    plan = parse_plan(
        arguments.model_dump()
        | {
            "daily_budget_minor": convert_to_minor(account, arguments.daily_budget),
            "countries": [*dict.fromkeys(arguments.countries)],
            "special_ad_categories": [*dict.fromkeys(arguments.special_ad_categories)],
        }
    )
    validate_plan(plan, account.id, options, membership)
    return Draft(
        ad_account_id=account.id,
        type=ProposalType.CAMPAIGN_PLAN,
        before={},
        after=serialize_plan(plan),
        reason=arguments.reason,
    )


def get_account(membership: Membership, account_id: UUID) -> AdAccount:
    require_accessible_accounts(membership, [account_id])
    return get_account_for_plan(membership.user_id, account_id)[0]

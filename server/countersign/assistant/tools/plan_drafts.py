"""Tools that draft a campaign plan."""

from dataclasses import asdict
from typing import Annotated
from uuid import UUID

from pydantic import Field

from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.scope import require_accessible_accounts
from countersign.assistant.models import Draft
from countersign.assistant.tools.base import Text, ToolArguments
from countersign.assistant.tools.change_drafts import Reason
from countersign.assistant.tools.values import Amount, convert_to_major, convert_to_minor
from countersign.core.database import JsonObject
from countersign.organizations.models import Membership
from countersign.proposals.models import ProposalType
from countersign.proposals.plans.options import fetch_plan_options, get_account_for_plan
from countersign.proposals.plans.plan import (
    MAX_AD_COUNT,
    MAX_AD_TEXT_LENGTH,
    MAX_AGE,
    MAX_LINK_LENGTH,
    MAX_NAME_LENGTH,
    MIN_AGE,
    CallToAction,
    Objective,
    SpecialAdCategory,
    parse_plan,
    serialize_plan,
)
from countersign.proposals.plans.validation import validate_plan

Name = Annotated[Text, Field(max_length=MAX_NAME_LENGTH)]
Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_AGE)]


class AccountArguments(ToolArguments):
    account_id: UUID


class AdArguments(ToolArguments):
    image_id: UUID = Field(description="A photo that the user attached to the chat")
    text: Annotated[Text, Field(max_length=MAX_AD_TEXT_LENGTH)]
    headline: Name
    link: Annotated[Text, Field(max_length=MAX_LINK_LENGTH)]
    call_to_action: CallToAction


class PlanArguments(AccountArguments):
    reason: Reason
    name: Name
    objective: Objective
    special_ad_categories: list[SpecialAdCategory]
    daily_budget: Amount
    countries: list[str] = Field(min_length=1, description="Upper-case ISO 3166-1 alpha-2 codes")
    age_min: Age = MIN_AGE
    age_max: Age = MAX_AGE
    page_id: str
    instagram_user_id: str | None = None
    pixel_id: str | None = Field(default=None, description="Required for sales; not allowed for traffic")
    dsa_beneficiary: Name | None = Field(default=None, description="Who benefits from the ads; required in the EU")
    dsa_payor: Name | None = Field(default=None, description="Who pays for the ads; required in the EU")
    ads: list[AdArguments] = Field(min_length=1, max_length=MAX_AD_COUNT)


def get_plan_options(membership: Membership, arguments: AccountArguments) -> JsonObject:
    """Read the pages, Instagram profiles, pixels and minimum budget that a new campaign in the account can use."""
    account = _get_account(membership, arguments.account_id)
    options = asdict(fetch_plan_options(account))
    min_daily_budget = convert_to_major(account, options.pop("min_daily_budget_minor"))
    return options | {"currency": account.currency, "min_daily_budget": min_daily_budget}


def draft_campaign_plan(membership: Membership, arguments: PlanArguments) -> Draft:
    """Draft a new campaign with one to five ads. Call get_plan_options first. If applied, it is created paused."""
    account = _get_account(membership, arguments.account_id)
    options = fetch_plan_options(account)
    plan = parse_plan(
        arguments.model_dump()
        | {
            "daily_budget_minor": convert_to_minor(account, arguments.daily_budget),
            "countries": [*dict.fromkeys(arguments.countries)],
            "special_ad_categories": [*dict.fromkeys(arguments.special_ad_categories)],
        }
    )
    validate_plan(plan, options, membership)
    return Draft(
        ad_account_id=account.id,
        type=ProposalType.CAMPAIGN_PLAN,
        before={},
        after=serialize_plan(plan),
        reason=arguments.reason,
    )


def _get_account(membership: Membership, account_id: UUID) -> AdAccount:
    require_accessible_accounts(membership, [account_id])
    return get_account_for_plan(membership.user_id, account_id)[0]

"""The fields of a campaign plan with their limits, and their stored form in Proposal.after.

The API's schemas and the assistant's tool derive from these declarations.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated
from urllib.parse import urlsplit
from uuid import UUID

from marshmallow import ValidationError, validate
from publicsuffixlist import PublicSuffixList
from pydantic import BaseModel, ConfigDict, Field

from countersign.ad_accounts.amounts import MAX_BUDGET_MINOR
from countersign.core.database import JsonObject
from countersign.proposals.plans.countries import COUNTRY_CODES

MIN_AGE = 18
# Meta reads this maximum as "65 and over".
MAX_AGE = 65
MAX_AD_COUNT = 5
MAX_NAME_LENGTH = 200
MAX_AD_TEXT_LENGTH = 2000
MAX_LINK_LENGTH = 1000
MAX_META_ID_LENGTH = 40
PUBLIC_SUFFIXES = PublicSuffixList(accept_unknown=False)

# PostgreSQL cannot store NUL.
PlanText = Annotated[str, Field(min_length=1, pattern=r"^[^\x00]*$")]
Name = Annotated[PlanText, Field(max_length=MAX_NAME_LENGTH)]
MetaId = Annotated[PlanText, Field(max_length=MAX_META_ID_LENGTH)]
CountryCode = Annotated[str, Field(min_length=2, max_length=2)]
Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_AGE)]


class Objective(StrEnum):
    SALES = "OUTCOME_SALES"
    TRAFFIC = "OUTCOME_TRAFFIC"


class SpecialAdCategory(StrEnum):
    """Political ads are omitted: they need an authorization and a disclaimer, which a plan does not carry."""

    HOUSING = "HOUSING"
    EMPLOYMENT = "EMPLOYMENT"
    FINANCIAL_PRODUCTS_SERVICES = "FINANCIAL_PRODUCTS_SERVICES"
    ONLINE_GAMBLING_AND_GAMING = "ONLINE_GAMBLING_AND_GAMING"


class CallToAction(StrEnum):
    SHOP_NOW = "SHOP_NOW"
    LEARN_MORE = "LEARN_MORE"
    SIGN_UP = "SIGN_UP"
    ORDER_NOW = "ORDER_NOW"
    GET_OFFER = "GET_OFFER"
    SUBSCRIBE = "SUBSCRIBE"
    APPLY_NOW = "APPLY_NOW"
    CONTACT_US = "CONTACT_US"


@dataclass(frozen=True, kw_only=True)
class PlannedAd:
    image_id: UUID
    text: Annotated[PlanText, Field(max_length=MAX_AD_TEXT_LENGTH)]
    headline: Name
    link: Annotated[PlanText, Field(max_length=MAX_LINK_LENGTH)]
    call_to_action: CallToAction


class PlanContent(BaseModel):
    """A plan without its budget, whose unit differs between the API and the assistant."""

    model_config = ConfigDict(frozen=True)

    name: Name
    objective: Objective
    special_ad_categories: tuple[SpecialAdCategory, ...]
    countries: tuple[CountryCode, ...] = Field(
        min_length=1, max_length=len(COUNTRY_CODES), description="Upper-case ISO 3166-1 alpha-2 codes."
    )
    age_min: Age = MIN_AGE
    age_max: Age = Field(default=MAX_AGE, description="65 means 65 and over.")
    page_id: MetaId
    instagram_user_id: MetaId | None = None
    pixel_id: MetaId | None = None
    # The EU disclosure.
    dsa_beneficiary: Name | None = None
    dsa_payor: Name | None = None
    ads: tuple[PlannedAd, ...] = Field(min_length=1, max_length=MAX_AD_COUNT)


class CampaignPlan(PlanContent):
    daily_budget_minor: int = Field(ge=1, le=MAX_BUDGET_MINOR)


def serialize_plan(plan: CampaignPlan) -> JsonObject:
    return plan.model_dump(mode="json")


def parse_plan(values: JsonObject) -> CampaignPlan:
    """Keys that are not fields of CampaignPlan are ignored."""
    return CampaignPlan.model_validate(values)


def find_link_domain(link: str) -> str | None:
    """Return the registrable domain, such as example.co.uk, or None unless link is a public https URL."""
    try:
        url = urlsplit(validate.URL(schemes={"https"})(link))
    except (ValidationError, ValueError):
        return None
    # User information would let https://brand.com@other.com pass for the brand's link in a review.
    if url.hostname is None or url.username is not None:
        return None
    domain: str | None = PUBLIC_SUFFIXES.privatesuffix(url.hostname)
    return domain

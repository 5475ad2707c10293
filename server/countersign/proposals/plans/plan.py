"""The fields of a campaign plan, and their stored form in Proposal.after."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter

from countersign.core.database import JsonObject

MIN_AGE = 18
# Meta reads this maximum as "65 and over".
MAX_AGE = 65
MAX_AD_COUNT = 5
MAX_NAME_LENGTH = 200
MAX_AD_TEXT_LENGTH = 2000
MAX_LINK_LENGTH = 1000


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
    text: str
    headline: str
    link: str
    call_to_action: CallToAction


@dataclass(frozen=True, kw_only=True)
class CampaignPlan:
    """page_id, instagram_user_id and pixel_id are Meta ids. The dsa_ fields are the EU disclosure."""

    name: str
    objective: Objective
    daily_budget_minor: int
    countries: tuple[str, ...]
    page_id: str
    ads: tuple[PlannedAd, ...]
    special_ad_categories: tuple[SpecialAdCategory, ...] = ()
    age_min: int = MIN_AGE
    age_max: int = MAX_AGE
    instagram_user_id: str | None = None
    pixel_id: str | None = None
    dsa_beneficiary: str | None = None
    dsa_payor: str | None = None


PLAN_ADAPTER = TypeAdapter(CampaignPlan)


def serialize_plan(plan: CampaignPlan) -> JsonObject:
    values: JsonObject = PLAN_ADAPTER.dump_python(plan, mode="json")
    return values


def parse_plan(values: JsonObject) -> CampaignPlan:
    """Keys that are not fields of CampaignPlan are ignored."""
    return PLAN_ADAPTER.validate_python(values)

"""The rules of a plan that depend on several fields or on its account. The API schema checks types and lengths."""

from collections.abc import Iterator
from dataclasses import asdict, dataclass
from enum import StrEnum
from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.images.models import Image
from countersign.meta_api.assets import PlatformAsset
from countersign.organizations.models import Membership
from countersign.proposals.plans.budget_limits import get_plan_budget_limits
from countersign.proposals.plans.countries import (
    COUNTRY_CODES,
    DECLARATION_COUNTRIES,
    DISCLOSURE_COUNTRIES,
    FINANCIAL_DECLARATION_COUNTRIES,
)
from countersign.proposals.plans.image_access import can_view_image
from countersign.proposals.plans.options import PlanOptions
from countersign.proposals.plans.plan import (
    MAX_AGE,
    MIN_AGE,
    CampaignPlan,
    Objective,
    SpecialAdCategory,
    find_link_domain,
)

# Meta forbids age targeting in these categories.
ALL_AGES_CATEGORIES = frozenset(
    {SpecialAdCategory.HOUSING, SpecialAdCategory.EMPLOYMENT, SpecialAdCategory.FINANCIAL_PRODUCTS_SERVICES}
)
# Meta requires 600 pixels of width after it has cropped a wider image to 1.91:1.
MIN_IMAGE_WIDTH, MIN_IMAGE_HEIGHT = 600, 315


class PlanInvalidError(ApiError):
    """details.issues lists every PlanIssue."""

    status_code, code = 422, "plan_invalid"


class IssueCode(StrEnum):
    BUDGET_TOO_LOW = "budget_too_low"
    BUDGET_TOO_HIGH = "budget_too_high"
    PIXEL_REQUIRED = "pixel_required"
    PIXEL_NOT_USED = "pixel_not_used"
    ASSET_UNAVAILABLE = "asset_unavailable"
    COUNTRY_UNAVAILABLE = "country_unavailable"
    REGIONAL_DECLARATION_REQUIRED = "regional_declaration_required"
    AGE_RANGE_REVERSED = "age_range_reversed"
    AGE_RANGE_RESTRICTED = "age_range_restricted"
    DISCLOSURE_REQUIRED = "disclosure_required"
    LINK_INVALID = "link_invalid"
    IMAGE_UNAVAILABLE = "image_unavailable"
    IMAGE_TOO_SMALL = "image_too_small"


@dataclass(frozen=True)
class PlanIssue:
    # The path in the API's plan object, such as "ads.0.link".
    field: str
    code: IssueCode
    limit: int | None = None


def validate_plan(plan: CampaignPlan, ad_account_id: UUID, options: PlanOptions, membership: Membership) -> None:
    max_minor = get_plan_budget_limits(membership, ad_account_id).max_minor
    issues = [
        *find_budget_issues(plan, options.min_daily_budget_minor, max_minor),
        *find_account_issues(plan, options),
        *find_audience_issues(plan),
        *find_ad_issues(plan, membership),
    ]
    if issues:
        summary = ", ".join(f"{issue.field}={issue.code}" for issue in issues)
        raise PlanInvalidError(f"Invalid plan: {summary}", issues=[*map(asdict, issues)])


def find_budget_issues(plan: CampaignPlan, min_minor: int, max_minor: int | None) -> Iterator[PlanIssue]:
    if plan.daily_budget_minor < min_minor:
        yield PlanIssue("dailyBudgetMinor", IssueCode.BUDGET_TOO_LOW, min_minor)
    elif max_minor is not None and plan.daily_budget_minor > max_minor:
        yield PlanIssue("dailyBudgetMinor", IssueCode.BUDGET_TOO_HIGH, max_minor)


def find_account_issues(plan: CampaignPlan, options: PlanOptions) -> Iterator[PlanIssue]:
    if plan.objective == Objective.SALES and plan.pixel_id is None:
        yield PlanIssue("pixelId", IssueCode.PIXEL_REQUIRED)
    if plan.objective == Objective.TRAFFIC and plan.pixel_id is not None:
        yield PlanIssue("pixelId", IssueCode.PIXEL_NOT_USED)
    yield from find_asset_issues("pageId", plan.page_id, options.pages)
    yield from find_asset_issues("instagramUserId", plan.instagram_user_id, options.instagram_profiles)
    yield from find_asset_issues("pixelId", plan.pixel_id, options.pixels)


def find_asset_issues(field: str, external_id: str | None, assets: list[PlatformAsset]) -> Iterator[PlanIssue]:
    if external_id is not None and all(asset.external_id != external_id for asset in assets):
        yield PlanIssue(field, IssueCode.ASSET_UNAVAILABLE)


def find_audience_issues(plan: CampaignPlan) -> Iterator[PlanIssue]:
    if not COUNTRY_CODES.issuperset(plan.countries):
        yield PlanIssue("countries", IssueCode.COUNTRY_UNAVAILABLE)
    elif needs_regional_declaration(plan):
        yield PlanIssue("countries", IssueCode.REGIONAL_DECLARATION_REQUIRED)
    if plan.age_min > plan.age_max:
        yield PlanIssue("ageMax", IssueCode.AGE_RANGE_REVERSED)
    elif ALL_AGES_CATEGORIES.intersection(plan.special_ad_categories):
        if plan.age_min != MIN_AGE:
            yield PlanIssue("ageMin", IssueCode.AGE_RANGE_RESTRICTED)
        if plan.age_max != MAX_AGE:
            yield PlanIssue("ageMax", IssueCode.AGE_RANGE_RESTRICTED)
    if DISCLOSURE_COUNTRIES.intersection(plan.countries):
        if not plan.dsa_beneficiary:
            yield PlanIssue("dsaBeneficiary", IssueCode.DISCLOSURE_REQUIRED)
        if not plan.dsa_payor:
            yield PlanIssue("dsaPayor", IssueCode.DISCLOSURE_REQUIRED)


def needs_regional_declaration(plan: CampaignPlan) -> bool:
    is_financial = SpecialAdCategory.FINANCIAL_PRODUCTS_SERVICES in plan.special_ad_categories
    regulated_countries = FINANCIAL_DECLARATION_COUNTRIES if is_financial else DECLARATION_COUNTRIES
    return not regulated_countries.isdisjoint(plan.countries)


def find_ad_issues(plan: CampaignPlan, membership: Membership) -> Iterator[PlanIssue]:
    for index, ad in enumerate(plan.ads):
        if not can_view_image(membership, ad.image_id):
            yield PlanIssue(f"ads.{index}.imageId", IssueCode.IMAGE_UNAVAILABLE)
        elif is_image_too_small(db.session.get_one(Image, ad.image_id)):
            yield PlanIssue(f"ads.{index}.imageId", IssueCode.IMAGE_TOO_SMALL)
        if find_link_domain(ad.link) is None:
            yield PlanIssue(f"ads.{index}.link", IssueCode.LINK_INVALID)


def is_image_too_small(image: Image) -> bool:
    return image.width < MIN_IMAGE_WIDTH or image.height < MIN_IMAGE_HEIGHT

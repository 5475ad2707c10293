from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from countersign.api.schemas.base import PageSchema, RequestSchema, ResponseSchema, Text, ViewSchema
from countersign.api.schemas.proposal_requests import MAX_BUDGET_MINOR, ProposalRequestSchema
from countersign.core.database import JsonObject
from countersign.core.locales import DEFAULT_LOCALE, SUPPORTED_LOCALES
from countersign.proposals.models import ProposalType
from countersign.proposals.plans.countries import COUNTRY_CODES
from countersign.proposals.plans.creation import PlanRequest
from countersign.proposals.plans.models import StepKind
from countersign.proposals.plans.plan import (
    MAX_AD_COUNT,
    MAX_AD_TEXT_LENGTH,
    MAX_AGE,
    MAX_LINK_LENGTH,
    MAX_NAME_LENGTH,
    MIN_AGE,
    CallToAction,
    CampaignPlan,
    Objective,
    SpecialAdCategory,
    parse_plan,
)
from countersign.proposals.plans.views import StepStatus

MAX_META_ID_LENGTH = 40
AGE_RANGE = validate.Range(min=MIN_AGE, max=MAX_AGE)


def validate_unique(values: list[str]) -> None:
    if len(set(values)) != len(values):
        raise ValidationError("Must not contain a value twice.")


class PlannedAdSchema(RequestSchema):
    image_id = fields.UUID(required=True)
    text = Text(max_length=MAX_AD_TEXT_LENGTH, required=True)
    headline = Text(max_length=MAX_NAME_LENGTH, required=True)
    link = Text(max_length=MAX_LINK_LENGTH, required=True)
    call_to_action = fields.Enum(CallToAction, by_value=True, required=True)


class CampaignPlanSchema(RequestSchema):
    name = Text(max_length=MAX_NAME_LENGTH, required=True)
    objective = fields.Enum(Objective, by_value=True, required=True)
    special_ad_categories = fields.List(
        fields.Enum(SpecialAdCategory, by_value=True), required=True, validate=validate_unique
    )
    daily_budget_minor = fields.Integer(
        strict=True, required=True, validate=validate.Range(min=1, max=MAX_BUDGET_MINOR)
    )
    countries = fields.List(
        Text(min_length=2, max_length=2),
        required=True,
        validate=[validate.Length(min=1, max=len(COUNTRY_CODES)), validate_unique],
        metadata={"description": "Upper-case ISO 3166-1 alpha-2 codes."},
    )
    age_min = fields.Integer(strict=True, required=True, validate=AGE_RANGE)
    age_max = fields.Integer(
        strict=True, required=True, validate=AGE_RANGE, metadata={"description": "65 means 65 and over."}
    )
    page_id = Text(max_length=MAX_META_ID_LENGTH, required=True)
    instagram_user_id = Text(max_length=MAX_META_ID_LENGTH, load_default=None)
    pixel_id = Text(max_length=MAX_META_ID_LENGTH, load_default=None)
    dsa_beneficiary = Text(max_length=MAX_NAME_LENGTH, load_default=None)
    dsa_payor = Text(max_length=MAX_NAME_LENGTH, load_default=None)
    ads = fields.List(fields.Nested(PlannedAdSchema), required=True, validate=validate.Length(min=1, max=MAX_AD_COUNT))

    @post_load
    def create_plan(self, data: JsonObject, **_options: Any) -> CampaignPlan:
        return parse_plan(data)


class PlanRequestSchema(ProposalRequestSchema):
    """A broken rule gives 422 plan_invalid, with details.issues as a list of {field, code, limit}."""

    type = fields.String(required=True, validate=validate.OneOf([str(ProposalType.CAMPAIGN_PLAN)]))
    ad_account_id = fields.UUID(required=True)
    after = fields.Nested(CampaignPlanSchema, required=True)

    @post_load
    def create_request(self, data: JsonObject, **_options: Any) -> PlanRequest:
        del data["type"]
        return PlanRequest(**data)


class PlanStepSchema(ViewSchema):
    kind = fields.Enum(StepKind, by_value=True)
    ad_index = fields.Integer()
    status = fields.Enum(StepStatus, by_value=True)
    external_id = fields.String(allow_none=True)


class PlanDetailSchema(ResponseSchema):
    values = fields.Nested(CampaignPlanSchema)
    page_name = fields.String()
    instagram_name = fields.String(allow_none=True)
    pixel_name = fields.String(allow_none=True)
    steps = fields.List(fields.Nested(PlanStepSchema))
    created_campaign_id = fields.UUID(allow_none=True)
    can_propose_resume = fields.Boolean()


class PlanAssetSchema(ResponseSchema):
    external_id = fields.String()
    name = fields.String()


class PlanOptionsSchema(ResponseSchema):
    pages = fields.List(fields.Nested(PlanAssetSchema))
    instagram_profiles = fields.List(fields.Nested(PlanAssetSchema))
    pixels = fields.List(fields.Nested(PlanAssetSchema))
    min_daily_budget_minor = fields.Integer()
    default_dsa_beneficiary = fields.String(allow_none=True)
    default_dsa_payor = fields.String(allow_none=True)


class CountryQuerySchema(RequestSchema):
    locale = fields.String(load_default=DEFAULT_LOCALE, validate=validate.OneOf(SUPPORTED_LOCALES))


class CountrySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()
    requires_disclosure = fields.Boolean()


class CountryPageSchema(PageSchema):
    items = fields.List(fields.Nested(CountrySchema))

from typing import Any

from marshmallow import fields, post_load, validate

from countersign.api.schemas.base import PageSchema, RequestSchema, ResponseSchema, ViewSchema
from countersign.api.schemas.derived_fields import derive_fields
from countersign.api.schemas.proposal_requests import ProposalRequestSchema
from countersign.core.database import JsonObject
from countersign.core.settings import DEFAULT_LOCALE, SUPPORTED_LOCALES
from countersign.proposals.models import ProposalType
from countersign.proposals.plans.creation import PlanRequest
from countersign.proposals.plans.models import StepKind
from countersign.proposals.plans.plan import (
    CampaignPlan,
    PlannedAd,
    parse_plan,
)
from countersign.proposals.plans.views import StepStatus


class PlannedAdSchema(RequestSchema):
    class Meta:
        include = derive_fields(PlannedAd, nested_schemas={})


class CampaignPlanSchema(RequestSchema):
    class Meta:
        include = derive_fields(CampaignPlan, nested_schemas={PlannedAd: PlannedAdSchema})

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


class PlanBudgetLimitsSchema(ResponseSchema):
    largest_minor = fields.Integer(allow_none=True, metadata={"description": "The account's largest daily budget."})
    max_minor = fields.Integer(allow_none=True)
    confirm_at_or_above_minor = fields.Integer()


class PlanOptionsSchema(ResponseSchema):
    pages = fields.List(fields.Nested(PlanAssetSchema))
    instagram_profiles = fields.List(fields.Nested(PlanAssetSchema))
    pixels = fields.List(fields.Nested(PlanAssetSchema))
    min_daily_budget_minor = fields.Integer()
    budget_limits = fields.Nested(PlanBudgetLimitsSchema)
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

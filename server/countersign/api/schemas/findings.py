from marshmallow import fields, validate

from countersign.api.schemas.base import (
    OrgQuerySchema,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
    ViewSchema,
)
from countersign.api.schemas.proposals import ProposalAccountSchema, ProposalObjectSchema
from countersign.findings.models import AlertComparison, AlertWindow, FindingCode, FindingKind
from countersign.findings.queries import MAX_COUNT, FindingAction, FindingFilter
from countersign.findings.suppression import MAX_SUPPRESSION_DAYS
from countersign.metrics.definitions import ALERT_METRICS
from countersign.proposals.models import ProposalType


class FindingQuerySchema(OrgQuerySchema, PageQuerySchema):
    campaign_id = fields.UUID(load_default=None, metadata={"description": "Lists one campaign, whatever the scope."})
    all_accounts = fields.Boolean(
        load_default=False, metadata={"description": "Include accessible accounts outside the stored scope."}
    )
    state = fields.Enum(FindingFilter, by_value=True, load_default=FindingFilter.ACTIVE)


class SuppressionRequestSchema(RequestSchema):
    day_count = fields.Integer(required=True, strict=True, validate=validate.Range(min=1, max=MAX_SUPPRESSION_DAYS))


class FindingRuleSchema(ResponseSchema):
    name = fields.String()
    metric = fields.Raw(validate=validate.OneOf([*map(str, ALERT_METRICS)]))
    comparison = fields.Enum(AlertComparison, by_value=True)
    window = fields.Enum(AlertWindow, by_value=True)


class SuggestedChangeSchema(ResponseSchema):
    type = fields.String(validate=validate.OneOf([ProposalType.PAUSE.value, ProposalType.SET_DAILY_BUDGET.value]))
    daily_budget_minor = fields.Integer(allow_none=True)


class FindingSchema(ViewSchema):
    id = fields.UUID()
    ad_account_id = fields.UUID()
    campaign_id = fields.UUID(allow_none=True, metadata={"description": "Null for a finding on the whole account."})
    account = fields.Nested(ProposalAccountSchema)
    campaign = fields.Nested(ProposalObjectSchema, allow_none=True)
    kind = fields.Enum(FindingKind, by_value=True)
    code = fields.Enum(FindingCode, by_value=True)
    rule = fields.Nested(FindingRuleSchema, allow_none=True)
    fired_at = fields.DateTime()
    suppressed_until = fields.DateTime(allow_none=True)

    first_day = fields.Date()
    last_day = fields.Date()
    value = fields.Float(metadata={"description": "Measured from firstDay to lastDay. Amounts are in major units."})
    reference_value = fields.Float(allow_none=True, metadata={"description": "The baseline or the rule's threshold."})
    ad_name = fields.String(allow_none=True)
    review_feedback = fields.String(allow_none=True)

    proposal_id = fields.UUID(allow_none=True, metadata={"description": "The applied change that was measured."})
    has_other_changes = fields.Boolean()
    open_proposal_id = fields.UUID(allow_none=True)
    daily_budget_minor = fields.Integer(
        allow_none=True, metadata={"description": "The campaign's budget, from which suggestedChange was computed."}
    )
    suggested_change = fields.Nested(SuggestedChangeSchema, allow_none=True)
    allowed_actions = fields.List(fields.Enum(FindingAction, by_value=True))


class FindingPageSchema(PageSchema):
    items = fields.List(fields.Nested(FindingSchema))
    active_count = fields.Integer(metadata={"description": f"At most {MAX_COUNT}."})
    suppressed_count = fields.Integer(metadata={"description": f"At most {MAX_COUNT}."})

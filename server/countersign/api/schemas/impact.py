from marshmallow import fields, validate

from countersign.api.schemas.base import PageSchema, ResponseSchema, ViewSchema
from countersign.api.schemas.proposal_requests import ChangeValueSchema
from countersign.api.schemas.proposals import ProposalAccountSchema, ProposalObjectSchema
from countersign.impact.models import HORIZON_HOURS, ImpactMethod
from countersign.impact.queries import ImpactState
from countersign.proposals.models import ProposalType


class ImpactCheckSchema(ResponseSchema):
    """Amounts are in major units. The baseline is the daily mean of the 7 days before, scaled to the horizon."""

    horizon_hours = fields.Integer(validate=validate.OneOf(HORIZON_HOURS))
    state = fields.Enum(ImpactState, by_value=True)
    method = fields.Enum(ImpactMethod, by_value=True)
    due_at = fields.DateTime(metadata={"description": "The end of the measured window."})
    spend_after = fields.Float(allow_none=True)
    roas_after = fields.Float(allow_none=True)
    spend_baseline = fields.Float(allow_none=True)
    roas_baseline = fields.Float(allow_none=True)
    computed_at = fields.DateTime(allow_none=True)


class ChangeImpactSchema(ViewSchema):
    proposal_id = fields.UUID(attribute="id")
    account = fields.Nested(ProposalAccountSchema)
    ad_set_id = fields.UUID(allow_none=True)
    ad_set = fields.Nested(ProposalObjectSchema, allow_none=True)
    type = fields.Enum(ProposalType, by_value=True)
    before = fields.Nested(ChangeValueSchema)
    after = fields.Nested(ChangeValueSchema)
    applied_at = fields.DateTime()
    checks = fields.List(fields.Nested(ImpactCheckSchema))


class ChangeImpactPageSchema(PageSchema):
    items = fields.List(fields.Nested(ChangeImpactSchema))

from marshmallow import fields, validate
from webargs.fields import DelimitedList

from countersign.ad_accounts.amounts import MAX_BUDGET_MINOR
from countersign.api.schemas.base import (
    OrgQuerySchema,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
    UserReferenceSchema,
    ViewSchema,
)
from countersign.api.schemas.proposal_requests import ChangeValueSchema
from countersign.api.schemas.proposals import ProposalAccountSchema, ProposalObjectSchema, ProposalSchema
from countersign.external_changes.queries import ChangeFilter
from countersign.proposals.batches.selection import MAX_BATCH_SIZE
from countersign.proposals.models import CHANGE_TYPES, ProposalState
from countersign.proposals.observed_changes import ChangeKind


class ExternalChangeQuerySchema(OrgQuerySchema, PageQuerySchema):
    campaign_id = fields.UUID(load_default=None, metadata={"description": "Lists one campaign, whatever the scope."})
    state = fields.Enum(ChangeFilter, by_value=True, load_default=ChangeFilter.OPEN)
    all_accounts = fields.Boolean(
        load_default=False, metadata={"description": "Include accessible accounts outside the stored scope."}
    )


class MonthlyBudgetQuerySchema(OrgQuerySchema, PageQuerySchema):
    pass


class ProposalProjectionQuerySchema(OrgQuerySchema):
    proposal_ids = DelimitedList(fields.UUID(), required=True, validate=validate.Length(min=1, max=MAX_BATCH_SIZE))


class CampaignProjectionQuerySchema(ChangeValueSchema):
    ad_set_id = fields.UUID(load_default=None)
    daily_budget_minor = fields.Integer(validate=validate.Range(min=1, max=MAX_BUDGET_MINOR))


class ExternalValueSchema(RequestSchema):
    """Has the changed value. A null budget means that the object had none of that type."""

    status = fields.String()
    daily_budget_minor = fields.Integer(allow_none=True)
    lifetime_budget_minor = fields.Integer(allow_none=True)


class RevertChangeSchema(ResponseSchema):
    type = fields.String(validate=validate.OneOf([*map(str, CHANGE_TYPES)]))
    daily_budget_minor = fields.Integer(allow_none=True)


class RevertProposalSchema(ResponseSchema):
    id = fields.UUID()
    state = fields.Enum(ProposalState, by_value=True)


class RevertStatusSchema(ResponseSchema):
    proposal = fields.Nested(RevertProposalSchema, allow_none=True)
    suggested_change = fields.Nested(RevertChangeSchema, allow_none=True)


class ExternalChangeSchema(ViewSchema):
    id = fields.UUID()
    campaign_id = fields.UUID()
    ad_set_id = fields.UUID(allow_none=True)
    account = fields.Nested(ProposalAccountSchema)
    campaign = fields.Nested(ProposalObjectSchema)
    ad_set = fields.Nested(ProposalObjectSchema, allow_none=True)
    kind = fields.Enum(ChangeKind, by_value=True)
    before = fields.Nested(ExternalValueSchema)
    after = fields.Nested(ExternalValueSchema)
    actor_name = fields.String(allow_none=True)
    changed_at = fields.DateTime()
    is_time_exact = fields.Boolean(metadata={"description": "If false, changedAt is when the change was first read."})
    acknowledged_by = fields.Nested(UserReferenceSchema, attribute="acknowledged_by_reference", allow_none=True)
    can_acknowledge = fields.Boolean()
    revert = fields.Nested(RevertStatusSchema)


class ExternalChangePageSchema(PageSchema):
    items = fields.List(fields.Nested(ExternalChangeSchema))
    open_count = fields.Integer()


class ChangeGroupSchema(ResponseSchema):
    proposals = fields.List(fields.Nested(ProposalSchema))
    external_changes = fields.List(fields.Nested(ExternalChangeSchema))


class RelatedChangesSchema(ResponseSchema):
    revert = fields.Nested(RevertStatusSchema)
    reverted = fields.Nested(ChangeGroupSchema)
    invalidated_by = fields.Nested(ChangeGroupSchema)


class MonthlyBudgetSchema(ResponseSchema):
    """Amounts are in major units. The spend fields are null while the month is being imported."""

    ad_account_id = fields.UUID()
    account = fields.Nested(ProposalAccountSchema)
    amount = fields.Float()
    last_day = fields.Date()
    spend = fields.Float(allow_none=True)
    spend_read_at = fields.DateTime(allow_none=True)
    projected_spend = fields.Float(allow_none=True)
    is_overrun = fields.Boolean()


class MonthlyBudgetPageSchema(PageSchema):
    items = fields.List(fields.Nested(MonthlyBudgetSchema))


class ChangeProjectionSchema(ResponseSchema):
    """Month-end spend in major units. before and after both count approvedCount other approved proposals."""

    ad_account_id = fields.UUID(attribute="account.id")
    account = fields.Nested(ProposalAccountSchema)
    amount = fields.Float()
    before = fields.Float()
    after = fields.Float()
    approved_count = fields.Integer()
    is_overrun = fields.Boolean()


class ChangeProjectionPageSchema(PageSchema):
    items = fields.List(fields.Nested(ChangeProjectionSchema))

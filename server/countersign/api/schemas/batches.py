from marshmallow import fields, validate

from countersign.api.schemas.base import OrgQuerySchema, PageSchema, ResponseSchema, ViewSchema
from countersign.api.schemas.proposals import ProposalSchema
from countersign.proposals.batches.models import BatchAction, ItemStatus, WaitReason
from countersign.proposals.batches.selection import MAX_BATCH_SIZE
from countersign.proposals.batches.summary import ItemIssue


class BatchSelectionSchema(OrgQuerySchema):
    action = fields.Enum(BatchAction, by_value=True, required=True)
    proposal_ids = fields.List(fields.UUID(), required=True, validate=validate.Length(min=1, max=MAX_BATCH_SIZE))


class BatchRequestSchema(BatchSelectionSchema):
    id = fields.UUID(required=True, attribute="batch_id")
    skipped_proposal_ids = fields.List(
        fields.UUID(),
        load_default=list,
        validate=validate.Length(max=MAX_BATCH_SIZE),
        metadata={"description": "Those of proposalIds that the review did not count. They are listed, never run."},
    )


class BatchSummaryItemSchema(ResponseSchema):
    proposal = fields.Nested(ProposalSchema)
    issue = fields.Enum(ItemIssue, by_value=True, allow_none=True)
    ads_manager_url = fields.String()
    may_spend_until_applied = fields.Boolean(metadata={"description": "As in ProposalDetail."})


class BudgetChangeSchema(ResponseSchema):
    """The daily budgets that can spend in the affected campaigns of one currency."""

    currency = fields.String()
    currency_offset = fields.Integer(allow_none=True)
    before_minor = fields.Integer()
    after_minor = fields.Integer()
    net_minor = fields.Integer()
    lifetime_budget_count = fields.Integer(
        metadata={"description": "Lifetime budgets that start or stop spending. The amounts omit them."}
    )


class BatchSummarySchema(ResponseSchema):
    items = fields.List(fields.Nested(BatchSummaryItemSchema))
    budget_changes = fields.List(fields.Nested(BudgetChangeSchema))
    plan_count = fields.Integer()


class BatchItemSchema(ViewSchema):
    proposal = fields.Nested(ProposalSchema)
    status = fields.Enum(ItemStatus, by_value=True)
    refusal_code = fields.String(
        allow_none=True,
        metadata={
            "description": "For status refused: an error code, interrupted, batch_timed_out, batch_item_skipped or "
            "pause_not_applied."
        },
    )
    wait_reason = fields.Enum(WaitReason, by_value=True, allow_none=True)
    wait_until = fields.DateTime(allow_none=True)
    ads_manager_url = fields.String()
    may_still_spend = fields.Boolean(metadata={"description": "True for a pause that could not be applied."})


class BatchProgressSchema(ViewSchema):
    id = fields.UUID()
    action = fields.Enum(BatchAction, by_value=True)
    created_at = fields.DateTime()
    finished_at = fields.DateTime(allow_none=True)
    item_count = fields.Integer()
    finished_count = fields.Integer()
    succeeded_count = fields.Integer()
    skipped_count = fields.Integer(metadata={"description": "itemCount and finishedCount include these."})


class BatchSchema(BatchProgressSchema):
    items = fields.List(fields.Nested(BatchItemSchema))


class BatchPageSchema(PageSchema):
    items = fields.List(fields.Nested(BatchProgressSchema))

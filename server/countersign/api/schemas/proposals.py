from marshmallow import fields, validate

from countersign.api.schemas.base import PageSchema, ResponseSchema, UserReferenceSchema, ViewSchema
from countersign.api.schemas.metrics import TotalsSchema
from countersign.api.schemas.plans import PlanDetailSchema
from countersign.api.schemas.proposal_requests import ChangeValueSchema
from countersign.proposals.baseline import ACCOUNT_TYPE, TARGET_CAMPAIGN_FIELDS
from countersign.proposals.batches.models import BatchAction
from countersign.proposals.models import FailureCode, ProposalSource, ProposalState, ProposalType
from countersign.proposals.permissions import ProposalAction, WaitingFor
from countersign.proposals.targets import TargetKind
from countersign.proposals.views import TIMELINE_EVENTS


class ProposalAccountSchema(ResponseSchema):
    name = fields.String()
    currency = fields.String()
    currency_offset = fields.Integer(allow_none=True)


class ProposalObjectSchema(ResponseSchema):
    name = fields.String()
    external_id = fields.String()


class ProposalCampaignSchema(ResponseSchema):
    """For a plan, name is the planned name and externalId is null."""

    name = fields.String()
    external_id = fields.String(allow_none=True)


class ProposedChangeSchema(ViewSchema):
    """The fields that a proposal shares with an assistant's draft."""

    id = fields.UUID()
    ad_account_id = fields.UUID()
    campaign_id = fields.UUID(allow_none=True)
    ad_set_id = fields.UUID(allow_none=True)
    account = fields.Nested(ProposalAccountSchema)
    campaign = fields.Nested(ProposalCampaignSchema)
    ad_set = fields.Nested(ProposalObjectSchema, allow_none=True)

    type = fields.Enum(ProposalType, by_value=True)
    before = fields.Nested(ChangeValueSchema)
    after = fields.Nested(ChangeValueSchema)
    reason = fields.String()


class ProposalSchema(ProposedChangeSchema):
    org_id = fields.UUID()
    proposed_by = fields.Nested(UserReferenceSchema)
    source = fields.Enum(ProposalSource, by_value=True)
    created_at = fields.DateTime()
    expires_at = fields.DateTime()

    state = fields.Enum(ProposalState, by_value=True)
    state_changed_at = fields.DateTime()
    decided_by = fields.Nested(UserReferenceSchema, allow_none=True)
    decided_at = fields.DateTime(allow_none=True)
    decision_note = fields.String(allow_none=True)
    is_self_approved = fields.Boolean()
    applied_by = fields.Nested(UserReferenceSchema, allow_none=True)
    applied_at = fields.DateTime(allow_none=True)
    assistant_apply_allowed = fields.Boolean()
    failure_code = fields.Enum(FailureCode, by_value=True, allow_none=True)
    failure_message = fields.String(allow_none=True)

    allowed_actions = fields.List(fields.Enum(ProposalAction, by_value=True))
    batch_action = fields.String(
        allow_none=True,
        validate=validate.OneOf([*map(str, BatchAction)]),
        metadata={"description": "The action of the batches that the viewer may add this proposal to."},
    )
    waiting_for = fields.Enum(WaitingFor, by_value=True, allow_none=True)
    campaign_week = fields.Nested(
        TotalsSchema, allow_none=True, metadata={"description": "The campaign's last 7 days, for an open proposal."}
    )


class BaselineDifferenceSchema(ResponseSchema):
    """A value that changed in Meta. It is a status, a currency, a budget integer or an ISO time; null means absent."""

    object_type = fields.String(validate=validate.OneOf([*map(str, TargetKind), ACCOUNT_TYPE]))
    object_name = fields.String()
    field = fields.String(validate=validate.OneOf([*TARGET_CAMPAIGN_FIELDS, "currency"]))
    before = fields.Raw(metadata={"type": ["string", "integer", "null"]})
    after = fields.Raw(metadata={"type": ["string", "integer", "null"]})


class TimelineEventSchema(ResponseSchema):
    kind = fields.Raw(validate=validate.OneOf([*map(str, TIMELINE_EVENTS)]))
    actor = fields.Nested(UserReferenceSchema, allow_none=True)
    cause = fields.String(
        allow_none=True, metadata={"description": "For kind released: the refusal's error code, or interrupted."}
    )
    created_at = fields.DateTime()


class ProposalDetailSchema(ProposalSchema):
    ads_manager_url = fields.String()
    can_propose_again = fields.Boolean()
    may_still_spend = fields.Boolean(metadata={"description": "maySpendUntilApplied, once it could not be applied."})
    may_spend_until_applied = fields.Boolean(
        metadata={"description": "True for an unapplied pause, unless its target is known to be inactive."}
    )
    plan = fields.Nested(PlanDetailSchema, allow_none=True)
    baseline_differences = fields.List(fields.Nested(BaselineDifferenceSchema))
    timeline = fields.List(fields.Nested(TimelineEventSchema))


class ProposalPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProposalSchema))


class ProposerPageSchema(PageSchema):
    items = fields.List(fields.Nested(UserReferenceSchema))


class ProposalCountsSchema(ResponseSchema):
    waiting = fields.Integer()
    to_apply = fields.Integer()
    waiting_in_other_accounts = fields.Integer()
    to_apply_in_other_accounts = fields.Integer()

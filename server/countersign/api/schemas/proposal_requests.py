from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from countersign.ad_accounts.amounts import MAX_BUDGET_MINOR
from countersign.api.schemas.base import MAX_NOTE_LENGTH, OrgQuerySchema, PageQuerySchema, RequestSchema, Text
from countersign.campaigns.models import EDITABLE_STATUSES
from countersign.core.database import JsonObject
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.creation import DEFAULT_EXPIRY_HOURS, MAX_EXPIRY_HOURS, ChangeRequest
from countersign.proposals.models import CHANGE_TYPES, ProposalType
from countersign.proposals.queries import StateGroup
from countersign.proposals.targets import TargetIds

MAX_SEARCH_LENGTH = 100


class ChangeValueSchema(RequestSchema):
    """Has status for a pause or resume, and dailyBudgetMinor for a budget change or as a plan's after."""

    status = fields.String(validate=validate.OneOf([str(status) for status in EDITABLE_STATUSES]))
    daily_budget_minor = fields.Integer(strict=True, validate=validate.Range(min=1, max=MAX_BUDGET_MINOR))


class ProposalRequestSchema(RequestSchema):
    id = fields.UUID(required=True)
    reason = Text(max_length=MAX_NOTE_LENGTH, required=True)
    expires_in_hours = fields.Integer(
        strict=True, load_default=DEFAULT_EXPIRY_HOURS, validate=validate.Range(min=1, max=MAX_EXPIRY_HOURS)
    )


class ChangeRequestSchema(ProposalRequestSchema):
    type = fields.String(required=True, validate=validate.OneOf([*map(str, CHANGE_TYPES)]))
    campaign_id = fields.UUID(required=True)
    ad_set_id = fields.UUID(load_default=None)
    before = fields.Nested(ChangeValueSchema, required=True)
    after = fields.Nested(ChangeValueSchema, required=True)

    @validates_schema
    def validate_values_match_type(self, data: JsonObject, **_options: Any) -> None:
        definition = get_change_definition(ProposalType(data["type"]))
        if message := definition.find_shape_error(data["before"], data["after"]):
            raise ValidationError(message, "after")

    @post_load
    def create_request(self, data: JsonObject, **_options: Any) -> ChangeRequest:
        target_ids = TargetIds(data.pop("campaign_id"), data.pop("ad_set_id"))
        return ChangeRequest(type=ProposalType(data.pop("type")), target_ids=target_ids, **data)


class RejectionSchema(RequestSchema):
    note = Text(max_length=MAX_NOTE_LENGTH, required=True)


class ProposalListQuerySchema(OrgQuerySchema, PageQuerySchema):
    state_group = fields.Enum(StateGroup, by_value=True, required=True)
    all_accounts = fields.Boolean(
        load_default=False, metadata={"description": "Include accessible accounts outside the stored scope."}
    )
    account_id = fields.UUID()
    proposed_by_id = fields.UUID()
    type = fields.Enum(ProposalType, by_value=True)
    search = Text(
        min_length=0,
        max_length=MAX_SEARCH_LENGTH,
        metadata={"description": "Words that must each occur in the campaign's name or the reason, in any case."},
    )

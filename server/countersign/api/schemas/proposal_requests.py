from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from countersign.api.schemas.base import MAX_NOTE_LENGTH, OrgQuerySchema, PageQuerySchema, RequestSchema, Text
from countersign.campaigns.models import EDITABLE_STATUSES, ObjectStatus
from countersign.core.database import JsonObject
from countersign.proposals.creation import DEFAULT_EXPIRY_HOURS, MAX_EXPIRY_HOURS, ChangeRequest
from countersign.proposals.models import CHANGE_TYPES, ProposalType
from countersign.proposals.queries import StateGroup

# Ten times this value is still an exact integer in JavaScript.
MAX_BUDGET_MINOR = 10**14
MAX_SEARCH_LENGTH = 100

STATUS_CHANGES = {
    ProposalType.PAUSE: ({"status": ObjectStatus.ACTIVE}, {"status": ObjectStatus.PAUSED}),
    ProposalType.RESUME: ({"status": ObjectStatus.PAUSED}, {"status": ObjectStatus.ACTIVE}),
}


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
        if data["type"] == ProposalType.SET_DAILY_BUDGET:
            if not set(data["before"]) == set(data["after"]) == {"daily_budget_minor"}:
                raise ValidationError("before and after must each have only dailyBudgetMinor.", "after")
        elif (data["before"], data["after"]) != STATUS_CHANGES[data["type"]]:
            raise ValidationError(f"before and after must be the statuses of type={data['type']}.", "after")

    @post_load
    def create_request(self, data: JsonObject, **_options: Any) -> ChangeRequest:
        return ChangeRequest(type=ProposalType(data.pop("type")), **data)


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

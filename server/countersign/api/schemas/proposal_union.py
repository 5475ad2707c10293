"""The body of POST /proposals: a union on type. marshmallow has no union schema, so the request selects one."""

from flask import Request
from marshmallow import Schema

from countersign.api.schemas.plans import PlanRequestSchema
from countersign.api.schemas.proposal_requests import ChangeRequestSchema
from countersign.proposals.models import CHANGE_TYPES, ProposalType

SCHEMA_REFERENCES = {
    **{str(change_type): "#/components/schemas/ChangeRequest" for change_type in CHANGE_TYPES},
    str(ProposalType.CAMPAIGN_PLAN): "#/components/schemas/PlanRequest",
}
PROPOSAL_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {
            "schema": {
                "oneOf": [ChangeRequestSchema, PlanRequestSchema],
                "discriminator": {"propertyName": "type", "mapping": SCHEMA_REFERENCES},
            }
        }
    },
}


def select_proposal_schema(request: Request) -> Schema:
    body = request.get_json(silent=True)
    is_plan = isinstance(body, dict) and body.get("type") == ProposalType.CAMPAIGN_PLAN
    return PlanRequestSchema() if is_plan else ChangeRequestSchema()

from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from countersign.api.schemas.base import RequestSchema
from countersign.api.schemas.organizations import OrganizationSchema
from countersign.api.schemas.proposals import ProposalSchema
from countersign.core.database import JsonObject


class StopRequestSchema(RequestSchema):
    write_stopped = fields.Boolean(required=True)
    stopped_at = fields.AwareDateTime(
        load_default=None, metadata={"description": "Required to lift: the unchanged stoppedAt of the current stop."}
    )

    @validates_schema
    def validate_lift_names_stop(self, data: JsonObject, **_options: Any) -> None:
        if not data["write_stopped"] and data["stopped_at"] is None:
            raise ValidationError("Required when writeStopped is false.", "stopped_at")


class StopResultSchema(OrganizationSchema):
    """The organization, with the writes that had started before the stop and are not confirmed yet."""

    writes_in_flight = fields.List(fields.Nested(ProposalSchema))

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        return super().get_attribute(obj if attr == "writes_in_flight" else obj.membership, attr, default)

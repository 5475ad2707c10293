from marshmallow import fields

from countersign.api.schemas.base import ResponseSchema, UserReferenceSchema
from countersign.api.schemas.organizations import OrganizationReferenceSchema
from countersign.organizations.models import Role


class InvitationSchema(ResponseSchema):
    id = fields.UUID()
    organization = fields.Nested(OrganizationReferenceSchema)
    invited_by = fields.Nested(UserReferenceSchema)
    role = fields.Enum(Role, by_value=True)
    expires_at = fields.DateTime()


class InvitationListSchema(ResponseSchema):
    items = fields.List(fields.Nested(InvitationSchema))

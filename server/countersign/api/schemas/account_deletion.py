from marshmallow import fields

from countersign.api.schemas.auth import CurrentPassword
from countersign.api.schemas.base import RequestSchema, ResponseSchema
from countersign.api.schemas.organizations import OrganizationReferenceSchema


class AccountDeletionCheckSchema(ResponseSchema):
    solely_owned_organizations = fields.List(fields.Nested(OrganizationReferenceSchema))


class AccountDeletionRequestSchema(RequestSchema):
    password = CurrentPassword(required=True)

from marshmallow import fields, validate

from countersign.api.schemas.base import PageSchema, RequestSchema, ResponseSchema, UserReferenceSchema
from countersign.organizations.models import Permission, Role


class OrganizationReferenceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class OrganizationSchema(ResponseSchema):
    """An organization as one member sees it. Dumps a Membership."""

    id = fields.UUID(attribute="org_id")
    name = fields.String(attribute="organization.name")
    write_stopped = fields.Boolean(attribute="organization.write_stopped")
    stopped_by = fields.Nested(UserReferenceSchema, attribute="organization.stopped_by_reference", allow_none=True)
    stopped_at = fields.DateTime(attribute="organization.stopped_at", allow_none=True)
    role = fields.Enum(Role, by_value=True)
    perms = fields.List(fields.Enum(Permission, by_value=True), attribute="permissions")
    scope_account_ids = fields.List(fields.UUID(), allow_none=True)


class OrganizationPageSchema(PageSchema):
    items = fields.List(fields.Nested(OrganizationSchema))


class ScopeRequestSchema(RequestSchema):
    account_ids = fields.List(
        fields.UUID(),
        required=True,
        allow_none=True,
        validate=validate.Length(min=1),
        metadata={"description": "null selects every accessible ad account."},
    )


class InvitationSchema(ResponseSchema):
    id = fields.UUID()
    organization = fields.Nested(OrganizationReferenceSchema)
    invited_by = fields.Nested(UserReferenceSchema)
    role = fields.Enum(Role, by_value=True)
    expires_at = fields.DateTime()


class InvitationListSchema(ResponseSchema):
    items = fields.List(fields.Nested(InvitationSchema))

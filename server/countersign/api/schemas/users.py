from functools import partial

from marshmallow import fields, validate

from countersign.api.authentication import get_request_session
from countersign.api.schemas.base import PageSchema, RequestSchema, ResponseSchema, Text
from countersign.api.schemas.organizations import OrganizationReferenceSchema
from countersign.auth.models import DeviceSession
from countersign.core.settings import SUPPORTED_LOCALES

UserName = partial(Text, max_length=100)
Locale = partial(fields.String, validate=validate.OneOf(SUPPORTED_LOCALES))


class UserSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    email = fields.String()
    email_verified = fields.Boolean()
    locale = Locale()
    created_at = fields.DateTime()


class UserUpdateSchema(RequestSchema):
    name = UserName()
    locale = Locale()


class DeviceSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    device_name = fields.String()
    platform = fields.String()
    created_at = fields.DateTime()
    last_seen_at = fields.DateTime()
    current = fields.Method("is_current", metadata={"type": "boolean"})

    def is_current(self, device_session: DeviceSession) -> bool:
        return device_session.id == get_request_session().id


class DevicePageSchema(PageSchema):
    items = fields.List(fields.Nested(DeviceSchema))


class SignOutResultSchema(ResponseSchema):
    signed_out_count = fields.Integer()


class AccountDeletionCheckSchema(ResponseSchema):
    solely_owned_organizations = fields.List(fields.Nested(OrganizationReferenceSchema))

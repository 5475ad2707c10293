from marshmallow import fields

from countersign.api.schemas.auth import (
    Code,
    CurrentPassword,
    DeviceRequestSchema,
    EmailAddress,
    NewPassword,
    PendingCodeSchema,
)
from countersign.api.schemas.base import RequestSchema
from countersign.api.schemas.users import Locale
from countersign.auth.models import CODE_LENGTH, LONG_CODE_LENGTH
from countersign.core.settings import DEFAULT_LOCALE


class PasswordResetRequestSchema(RequestSchema):
    email = EmailAddress(required=True)
    locale = Locale(load_default=DEFAULT_LOCALE)


class PasswordResetResendRequestSchema(RequestSchema):
    reset_id = fields.UUID(required=True)


class PasswordResetConfirmRequestSchema(DeviceRequestSchema):
    reset_id = fields.UUID(required=True)
    code = Code((CODE_LENGTH, LONG_CODE_LENGTH), required=True)
    new_password = NewPassword(required=True)


class PendingPasswordResetSchema(PendingCodeSchema):
    reset_id = fields.UUID(attribute="id")
    code_length = fields.Integer(metadata={"description": "6, or 12 after many requests for the email."})


class PasswordChangeRequestSchema(RequestSchema):
    current_password = CurrentPassword(required=True)
    new_password = NewPassword(required=True)


class AccountDeletionRequestSchema(RequestSchema):
    password = CurrentPassword(required=True)

import unicodedata
from functools import partial
from typing import Any

from marshmallow import fields, validate

from countersign.api.schemas.base import RequestSchema, ResponseSchema, Text
from countersign.api.schemas.users import Locale, UserName, UserSchema
from countersign.auth.email_codes import get_resend_wait_seconds
from countersign.auth.models import CODE_LENGTH
from countersign.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from countersign.auth.users import normalize_email
from countersign.core.settings import DEFAULT_LOCALE

MAX_EMAIL_LENGTH = 254
# Spaces, dashes, line breaks, and the invisible direction marks that come with text copied from a mail.
SEPARATOR_CATEGORIES = {"Zs", "Pd", "Cc", "Cf"}

NewPassword = partial(fields.String, validate=validate.Length(min=MIN_PASSWORD_LENGTH, max=MAX_PASSWORD_LENGTH))
CurrentPassword = partial(fields.String, validate=validate.Length(min=1, max=MAX_PASSWORD_LENGTH))


class EmailAddress(Text):
    """ASCII only: Flask-Mail cannot encode other local parts, and maps some other domains to a different domain."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **options)
        self.validators += [validate.Email(), validate.Predicate("isascii", error="Must have only ASCII characters.")]

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return normalize_email(super()._deserialize(value, attr, data, **kwargs))


class Code(fields.String):
    """An emailed code in the digits of any script, with optional separators. Loads as ASCII digits."""

    def __init__(self, lengths: tuple[int, ...] = (CODE_LENGTH,), **options: Any) -> None:
        message = f"Must have {' or '.join(map(str, lengths))} digits."
        super().__init__(error_messages={"invalid_code": message}, **options)
        self.lengths = lengths

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        digits = [character for character in text if unicodedata.category(character) not in SEPARATOR_CATEGORIES]
        if len(digits) not in self.lengths or not all(digit.isdecimal() for digit in digits):
            raise self.make_error("invalid_code")
        return "".join(str(unicodedata.decimal(digit)) for digit in digits)


class SignUpRequestSchema(RequestSchema):
    name = UserName(required=True)
    email = EmailAddress(required=True)
    password = NewPassword(required=True)
    locale = Locale(load_default=DEFAULT_LOCALE)


class ResendRequestSchema(RequestSchema):
    sign_up_id = fields.UUID(required=True)


class DeviceRequestSchema(RequestSchema):
    device_name = Text(max_length=200, required=True)
    platform = Text(max_length=20, required=True)


class VerifyRequestSchema(DeviceRequestSchema):
    sign_up_id = fields.UUID(required=True)
    code = Code(required=True)


class LoginRequestSchema(DeviceRequestSchema):
    email = EmailAddress(required=True)
    password = CurrentPassword(required=True)


class DeviceConfirmationRequestSchema(RequestSchema):
    code = Code(required=True)


class PendingCodeSchema(ResponseSchema):
    """An operation that waits for its code. Dumps an EmailCode."""

    email = fields.String()
    code_expires_at = fields.DateTime(attribute="expires_at")
    # A duration, so that the app's countdown does not depend on the phone's clock.
    resend_in_seconds = fields.Function(get_resend_wait_seconds, metadata={"type": "integer"})


class PendingSignUpSchema(PendingCodeSchema):
    sign_up_id = fields.UUID(attribute="id")


class SessionSchema(ResponseSchema):
    access_token = fields.String()
    sign_out_token = fields.String(metadata={"description": "A bearer token that only POST /auth/logout accepts."})
    should_confirm_device = fields.Boolean(
        metadata={"description": "Some of the user's actions need POST /me/device-confirmation first."}
    )
    user = fields.Nested(UserSchema)

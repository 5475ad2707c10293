"""Password reset by emailed code. The routes take no access token, and answer the same for an unknown email."""

from uuid import UUID

from countersign.api.auth import sign_in_device
from countersign.api.authentication import create_blueprint
from countersign.api.schemas.auth import SessionSchema
from countersign.api.schemas.passwords import (
    PasswordResetConfirmRequestSchema,
    PasswordResetRequestSchema,
    PasswordResetResendRequestSchema,
    PendingPasswordResetSchema,
)
from countersign.api.sign_in_limits import limit_reset_checks, limit_reset_mails, limit_reset_resends
from countersign.auth.models import EmailCode
from countersign.auth.password_changes import (
    commit_password_reset_start,
    complete_password_reset,
    send_password_reset_code,
)

blueprint = create_blueprint("password_reset", is_public=True)


@blueprint.post("/auth/password-reset")
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetRequestSchema, as_kwargs=True)
@blueprint.response(201, PendingPasswordResetSchema)
def post_password_reset(email: str, locale: str) -> EmailCode:
    """Start a password reset and mail its code."""
    with limit_reset_mails(email):
        return commit_password_reset_start(email, locale)


@blueprint.post("/auth/password-reset/resend")
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetResendRequestSchema, as_kwargs=True)
@blueprint.response(200, PendingPasswordResetSchema)
def post_password_reset_resend(reset_id: UUID) -> EmailCode:
    """Mail a new code, which replaces the previous one."""
    with limit_reset_resends(reset_id):
        return send_password_reset_code(reset_id)


@blueprint.post("/auth/password-reset/confirm")
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetConfirmRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def post_password_reset_confirm(
    reset_id: UUID, code: str, new_password: str, device_name: str, platform: str
) -> dict[str, object]:
    """Store the new password, sign out every device and sign this one in."""
    with limit_reset_checks(reset_id):
        user = complete_password_reset(reset_id, code, new_password, device_name)
        return sign_in_device(user, device_name, platform, is_confirmed=True)

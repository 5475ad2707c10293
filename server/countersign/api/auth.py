"""Routes that create an account or a device session. They take no access token."""

from uuid import UUID

from countersign.api import rate_limits
from countersign.api.blueprint import create_blueprint
from countersign.api.schemas.auth import (
    LoginRequestSchema,
    PendingSignUpSchema,
    ResendRequestSchema,
    SessionSchema,
    SignUpRequestSchema,
    VerifyRequestSchema,
)
from countersign.auth.login import authenticate_user
from countersign.auth.models import EmailCode, User
from countersign.auth.sessions import create_device_session, create_session_token
from countersign.auth.sign_up import complete_sign_up, send_sign_up_code, start_sign_up

blueprint = create_blueprint("auth", is_public=True)


@blueprint.post("/auth/signup")
@blueprint.doc(security=[])
@blueprint.arguments(SignUpRequestSchema, as_kwargs=True)
@blueprint.response(201, PendingSignUpSchema)
@rate_limits.limit_bursts_per_email
@rate_limits.limit_sent_codes_per_email
@rate_limits.limit_code_requests_per_address
def post_sign_up(name: str, email: str, password: str, locale: str) -> EmailCode:
    """Start a sign-up and mail its code."""
    return start_sign_up(name, email, password, locale)


@blueprint.post("/auth/resend")
@blueprint.doc(security=[])
@blueprint.arguments(ResendRequestSchema, as_kwargs=True)
@blueprint.response(200, PendingSignUpSchema)
@rate_limits.limit_bursts_per_email
@rate_limits.limit_sent_codes_per_email
@rate_limits.limit_code_requests_per_address
def post_resend(sign_up_id: UUID) -> EmailCode:
    """Mail a new code, which replaces the previous one."""
    return send_sign_up_code(sign_up_id)


@blueprint.post("/auth/verify")
@blueprint.doc(security=[])
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@rate_limits.limit_bursts_per_email
@rate_limits.limit_failed_codes_per_email
@rate_limits.limit_failed_codes_per_address
def post_verify(sign_up_id: UUID, code: str, device_name: str, platform: str) -> dict[str, object]:
    """Confirm the code of a sign-up, create the account and sign in."""
    return sign_in_device(complete_sign_up(sign_up_id, code), device_name, platform)


@blueprint.post("/auth/login")
@blueprint.doc(security=[])
@blueprint.arguments(LoginRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@rate_limits.limit_bursts_per_email
@rate_limits.limit_failed_logins_per_email_and_address
@rate_limits.limit_failed_logins_per_email
@rate_limits.limit_failed_logins_per_address
def post_login(email: str, password: str, device_name: str, platform: str) -> dict[str, object]:
    """Sign in.

    The password of an unconfirmed sign-up gives 403 email_not_verified, with signUpId, email and resendInSeconds.
    """
    return sign_in_device(authenticate_user(email, password), device_name, platform)


def sign_in_device(user: User, device_name: str, platform: str) -> dict[str, object]:
    return {"access_token": create_session_token(create_device_session(user, device_name, platform)), "user": user}

"""Routes that create a user or a device session. They take no access token."""

from uuid import UUID

from countersign.api.authentication import create_blueprint
from countersign.api.rate_limits import get_client_network
from countersign.api.schemas.auth import (
    LoginRequestSchema,
    PendingSignUpSchema,
    ResendRequestSchema,
    SessionSchema,
    SignUpRequestSchema,
    VerifyRequestSchema,
)
from countersign.api.sign_in_limits import (
    limit_logins,
    limit_sign_up_checks,
    limit_sign_up_mails,
    limit_sign_up_resends,
)
from countersign.auth.login import authenticate_user
from countersign.auth.models import EmailCode, User
from countersign.auth.sessions import commit_new_session, create_session_token, create_sign_out_token
from countersign.auth.sign_up import commit_sign_up_completion, commit_sign_up_start, send_sign_up_code
from countersign.device_confirmation import APP_PERMISSIONS, should_offer_confirmation

blueprint = create_blueprint("auth", is_public=True)


@blueprint.post("/auth/signup")
@blueprint.doc(security=[])
@blueprint.arguments(SignUpRequestSchema, as_kwargs=True)
@blueprint.response(201, PendingSignUpSchema)
def post_sign_up(name: str, email: str, password: str, locale: str) -> EmailCode:
    """Start a sign-up and mail its code."""
    with limit_sign_up_mails(email):
        return commit_sign_up_start(name, email, password, locale)


@blueprint.post("/auth/resend")
@blueprint.doc(security=[])
@blueprint.arguments(ResendRequestSchema, as_kwargs=True)
@blueprint.response(200, PendingSignUpSchema)
def post_resend(sign_up_id: UUID) -> EmailCode:
    """Mail a new code, which replaces the previous one."""
    with limit_sign_up_resends(sign_up_id):
        return send_sign_up_code(sign_up_id)


@blueprint.post("/auth/verify")
@blueprint.doc(security=[])
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def post_verify(sign_up_id: UUID, code: str, device_name: str, platform: str) -> dict[str, object]:
    """Confirm the code of a sign-up, create the account and sign in."""
    with limit_sign_up_checks(sign_up_id):
        return sign_in_device(commit_sign_up_completion(sign_up_id, code), device_name, platform, is_confirmed=True)


@blueprint.post("/auth/login")
@blueprint.doc(security=[])
@blueprint.arguments(LoginRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def post_login(email: str, password: str, device_name: str, platform: str) -> dict[str, object]:
    """Sign in.

    The password of an unconfirmed sign-up gives 403 email_not_verified, with signUpId, email and resendInSeconds.
    If its code was never mailed, this request mails it first.
    """
    with limit_logins(email):
        return sign_in_device(authenticate_user(email, password), device_name, platform, is_confirmed=False)


def sign_in_device(user: User, device_name: str, platform: str, *, is_confirmed: bool) -> dict[str, object]:
    session = commit_new_session(user, device_name, platform, network=get_client_network(), is_confirmed=is_confirmed)
    return {
        "access_token": create_session_token(session),
        "sign_out_token": create_sign_out_token(session),
        "should_confirm_device": should_offer_confirmation(session, APP_PERMISSIONS),
        "user": user,
    }
